import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../../server/main.js', import.meta.url));

/** Runs server/main.js with only the variables in `env`. `stopProcess` sends SIGTERM and returns the exit code. */
export const spawnServer = async (env) => {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], { env: { PORT: '0', ...env }, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitPromise = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(line.match(/http:[^"]+/)[0]));
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before listening`)));
  });

  const stopProcess = async () => {
    child.kill('SIGTERM');
    const [exitCode] = await exitPromise;
    return exitCode;
  };
  return { url, pid: child.pid, stopProcess };
};
