// Xcode and Gradle run this at the start of a release build.
import { fileURLToPath } from 'node:url';
import { findReleaseInputErrors } from './release/findReleaseInputErrors.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

for (const message of findReleaseInputErrors(PROJECT_DIRECTORY, process.env)) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${message} See docs/native.md.`);
  process.exitCode = 1;
}
