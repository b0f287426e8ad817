import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { CHARACTER_LIST_FILE_NAME, MODEL_FILE_NAME } from '../../recogniser/modelFiles.js';

// The files that react-native-dotenv reads for a release bundle, highest precedence first.
const ENV_FILE_NAMES = ['.env.production.local', '.env.local', '.env.production', '.env'];

const httpsUrlSchema = z.url({ protocol: /^https$/ }).startsWith('https://');

const readBackendUrl = (projectDirectory, environment) => {
  const fileEnvironments = ENV_FILE_NAMES
    .map((fileName) => path.join(projectDirectory, fileName))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => parseEnv(readFileSync(filePath, 'utf8')));
  return [environment, ...fileEnvironments].map((variables) => variables.BACKEND_URL).find(Boolean);
};

/** Returns one line for each input that a native release build needs and lacks. */
export const findReleaseInputErrors = (projectDirectory, environment) => {
  const errors = [];

  const backendUrl = readBackendUrl(projectDirectory, environment);
  if (!backendUrl) {
    errors.push('BACKEND_URL is not set in the environment or in .env.');
  } else if (!httpsUrlSchema.safeParse(backendUrl).success) {
    errors.push(`BACKEND_URL must be an https:// URL, but is "${backendUrl}".`);
  }

  const missingFileNames = [MODEL_FILE_NAME, CHARACTER_LIST_FILE_NAME]
    .filter((fileName) => !existsSync(path.join(projectDirectory, 'recogniser/model', fileName)));
  if (missingFileNames.length > 0) {
    errors.push(`recogniser/model/ is missing ${missingFileNames.join(' and ')}.`);
  }

  return errors;
};
