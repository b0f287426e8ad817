import { readRecord, writeSystemRecord } from './database.js';
import { RECORDS } from './records.js';

const FIRST_STORAGE_VERSION = 1;

/** MIGRATIONS[i] upgrades version i + 1 to i + 2. Each is a numbered file, and must be safe to run twice. */
const MIGRATIONS = [];

export class NewerStorageError extends Error {
  name = 'NewerStorageError';
}

export const assertStorageIsSupported = () => {
  const storedVersion = readRecord(RECORDS.storageVersion);
  const currentVersion = FIRST_STORAGE_VERSION + MIGRATIONS.length;
  if (storedVersion > currentVersion) {
    throw new NewerStorageError(`storageVersion is ${storedVersion}; this build supports up to ${currentVersion}.`);
  }
};

export const migrateStorage = async (migrations = MIGRATIONS) => {
  const currentVersion = FIRST_STORAGE_VERSION + migrations.length;
  if (readRecord(RECORDS.storageVersion) === null) {
    writeSystemRecord(RECORDS.storageVersion, currentVersion);
  }
  for (let version = readRecord(RECORDS.storageVersion); version < currentVersion; version++) {
    await migrations[version - FIRST_STORAGE_VERSION]();
    writeSystemRecord(RECORDS.storageVersion, version + 1);
  }
};
