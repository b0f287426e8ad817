// Builds the iOS and Android release bundles, compiles them to Hermes bytecode, and checks what they contain.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentSources } from './release/findDevelopmentSources.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');
const ENTRY_PATH = path.join(PROJECT_DIRECTORY, 'index.js');
const CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_BINARIES = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMESC_BINARIES[process.platform]);

// hermes-compiler's Linux binary is x64 only.
const isHermescAvailable = process.platform !== 'linux' || process.arch === 'x64';

const runCommand = (command, commandArguments) => (
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
);

const buildBundle = (platform, bundlePath) => runCommand(process.execPath, [
  CLI_PATH,
  'bundle',
  `--platform=${platform}`,
  '--dev=false',
  '--minify=false',
  `--entry-file=${ENTRY_PATH}`,
  `--bundle-output=${bundlePath}`,
  `--sourcemap-output=${bundlePath}.map`,
  `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
]);

const checkSources = (bundlePath) => {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`${bundlePath}.map does not list the entry file ${ENTRY_PATH}`);
  }
  const developmentSources = findDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development modules:\n${developmentSources.join('\n')}`);
  }
  console.log(`${path.basename(bundlePath)}: ${sources.length} modules, none for development`);
};

const compileBytecode = (bundlePath) => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${path.basename(bytecodePath)}: ${statSync(bytecodePath).size} bytes`);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  if (isHermescAvailable) {
    compileBytecode(bundlePath);
  } else {
    console.warn(`Bytecode was not compiled: hermes-compiler has no binary for ${process.platform}-${process.arch}`);
  }
}
