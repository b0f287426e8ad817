import { spawnSync } from 'node:child_process';
import { checkPrerequisites } from './support/checkPrerequisites.js';

await checkPrerequisites();

for (const command of ['vitest run', 'playwright test']) {
  if (spawnSync(command, { stdio: 'inherit', shell: true }).status !== 0) {
    process.exit(1);
  }
}
