import { attempt, range } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { createMmkvStorage } from '../../../src/platform/createMmkvStorage.js';
import { fakeDisk } from '../../support/fakeMmkv.js';

vi.mock('react-native-mmkv', () => import('../../support/fakeMmkv.js'));

const STORE_ID = 'archive';
const ITEMS = { first: 'Żółć café', second: '' };
const COMPACTION_OPERATION_COUNT = 11;

let storage;

const readItems = () => (
  Object.fromEntries(storage.listKeys(STORE_ID).map((key) => [key, storage.getItem(STORE_ID, key)]))
);

const relaunchApp = () => {
  fakeDisk.crashAfterOperations(Infinity);
  storage = createMmkvStorage();
};

const interruptCompaction = (operationCount) => {
  fakeDisk.crashAfterOperations(operationCount);
  expect(() => storage.compactStore(STORE_ID)).toThrow('crashed');
  relaunchApp();
};

beforeEach(() => {
  fakeDisk.reset();
  storage = createMmkvStorage();
  Object.entries(ITEMS).forEach(([key, value]) => storage.setItem(STORE_ID, key, value));
});

test('compaction erases a removed value from the disk', () => {
  storage.setItem(STORE_ID, 'removed', 'secret');
  storage.removeItem(STORE_ID, 'removed');
  storage.compactStore(STORE_ID);
  expect(fakeDisk.readRawContents()).not.toContain('secret');
});

test('a completed compaction keeps every item', () => {
  fakeDisk.crashAfterOperations(COMPACTION_OPERATION_COUNT);
  storage.compactStore(STORE_ID);
  expect(readItems()).toEqual(ITEMS);
});

test.each(range(COMPACTION_OPERATION_COUNT))('a crash after %i compaction operations keeps every item', (operationCount) => {
  interruptCompaction(operationCount);
  expect(readItems()).toEqual(ITEMS);
});

test('compaction on a full disk keeps every item readable', () => {
  fakeDisk.setFull(true);
  attempt(() => storage.compactStore(STORE_ID));
  relaunchApp();
  expect(readItems()).toEqual(ITEMS);
});

test('compaction on a full disk throws', () => {
  fakeDisk.setFull(true);
  expect(() => storage.compactStore(STORE_ID)).toThrow('Failed to set value');
});

test('deleting a store also erases the backup of an interrupted compaction', () => {
  interruptCompaction(COMPACTION_OPERATION_COUNT - 1);
  storage.deleteStore(STORE_ID);
  expect(fakeDisk.readRawContents()).toBe('');
});

test('a deleted store accepts new items', () => {
  storage.deleteStore(STORE_ID);
  storage.setItem(STORE_ID, 'key', 'value');
  expect(readItems()).toEqual({ key: 'value' });
});
