import { z } from 'zod';
import { JOURNAL_KEY, QUARANTINE_KEY_PREFIX, STORE_IDS } from '../../constants/storageKeys.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters } from '../adapters.js';
import { events } from '../events.js';
import { RECORDS } from './records.js';

const JOURNAL_RECORD = {
  storeId: STORE_IDS.journal,
  key: JOURNAL_KEY,
  schema: z.array(z.object({ storeId: z.string(), key: z.string(), json: z.string().nullable() })),
  defaultValue: [],
};

// Entries and month indexes are not cached, so memory use does not grow with the archive.
const CACHED_RECORDS = new Set(Object.values(RECORDS));
const recordCache = new Map();

// Writes that are durable in the journal but not yet in their own stores. Reads see them.
let journalledWrites = [];

const getStorage = () => getAdapters().keyValueStorage;

const quarantineRecord = ({ storeId, key }, json) => {
  try {
    getStorage().setItem(storeId, QUARANTINE_KEY_PREFIX + key, json);
    getStorage().removeItem(storeId, key);
  } catch (error) {
    logFailure('quarantineRecord', error);
  }
};

const loadRecord = (record) => {
  const write = journalledWrites.findLast(({ storeId, key }) => storeId === record.storeId && key === record.key);
  const json = write ? write.json : getStorage().getItem(record.storeId, record.key);
  if (!json) {
    return record.defaultValue;
  }
  try {
    return record.schema.parse(JSON.parse(json));
  } catch (error) {
    logFailure('loadRecord', error);
    quarantineRecord(record, json);
    return record.defaultValue;
  }
};

/** Returns the record's value, or its default when it is missing or damaged. */
export const readRecord = (record) => {
  if (!CACHED_RECORDS.has(record)) {
    return loadRecord(record);
  }
  if (!recordCache.has(record)) {
    recordCache.set(record, loadRecord(record));
  }
  return recordCache.get(record);
};

const serialiseChange = ([{ storeId, key }, value]) => ({
  storeId,
  key,
  json: value === null ? null : JSON.stringify(value),
});

const applyWrite = ({ storeId, key, json }) =>
  json === null ? getStorage().removeItem(storeId, key) : getStorage().setItem(storeId, key, json);

const flushJournal = () => {
  if (journalledWrites.length > 0) {
    journalledWrites.forEach(applyWrite);
    getStorage().removeItem(STORE_IDS.journal, JOURNAL_KEY);
    journalledWrites = [];
  }
};

// A journalled transaction is already durable, so a failed flush is left for the next commit or launch.
const tryFlushJournal = () => {
  try {
    flushJournal();
  } catch (error) {
    logFailure('flushJournal', error);
  }
};

/**
 * Writes all `changes` or, by throwing, none of them.
 * @param {[record: object, value: unknown][]} changes A null value removes the record.
 */
export const commitChanges = (changes) => {
  flushJournal();
  changes.filter(([, value]) => value !== null).forEach(([record, value]) => record.schema.parse(value));
  const writes = changes.map(serialiseChange);
  applyWrite(serialiseChange([JOURNAL_RECORD, writes]));
  journalledWrites = writes;
  changes
    .filter(([record]) => CACHED_RECORDS.has(record))
    .forEach(([record, value]) => recordCache.set(record, value ?? record.defaultValue));
  tryFlushJournal();
  events.emit('storageChanged');
};

export const writeRecord = (record, value) => commitChanges([[record, value]]);

/** Writes a record of the system store directly, so that erasure and migration never depend on the journal. */
export const writeSystemRecord = (record, value) => {
  applyWrite(serialiseChange([record, value]));
  recordCache.delete(record);
};

/** Deletes the files of `storeIds`, and the journal's file, which holds stale copies of their values. */
export const deleteStores = async (storeIds) => {
  journalledWrites.filter(({ storeId }) => !storeIds.includes(storeId)).forEach(applyWrite);
  const deletions = [STORE_IDS.journal, ...storeIds].map((storeId) => getStorage().deleteStore(storeId));
  journalledWrites = [];
  recordCache.clear();
  await Promise.all(deletions);
  events.emit('storageChanged');
};

/** Drops overwritten and removed values from the files of `storeIds` and of the journal. */
export const compactStores = async (storeIds) => {
  flushJournal();
  await Promise.all([STORE_IDS.journal, ...storeIds].map((storeId) => getStorage().compactStore(storeId)));
};

export const resetDatabaseState = () => {
  recordCache.clear();
  journalledWrites = [];
};

export const replayJournal = () => {
  journalledWrites = loadRecord(JOURNAL_RECORD);
  tryFlushJournal();
};
