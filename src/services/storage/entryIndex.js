import { groupBy, mapValues, omit, pick, sortBy, sum } from 'es-toolkit';
import { ENTRY_KEY_PREFIX, STORE_IDS } from '../../constants/storageKeys.js';
import { getMonthKey } from '../../utils/dates.js';
import { getAdapters } from '../adapters.js';
import { readRecord } from './database.js';
import { getEntryRecord, getMonthIndexRecord, RECORDS } from './records.js';

const createIndexItem = (entry) => pick(entry, ['id', 'type', 'createdAt', 'localDate', 'drawing']);

const sortIndexItems = (items) => sortBy(items, ['localDate', 'createdAt']);

const countPageItems = (items) => items.filter(({ type }) => type === 'page').length;

// Reads every entry, so it runs only when an index record is missing or damaged.
const rebuildMonthIndexes = () => {
  const entries = getAdapters().keyValueStorage.listKeys(STORE_IDS.archive)
    .filter((key) => key.startsWith(ENTRY_KEY_PREFIX))
    .map((key) => readRecord(getEntryRecord(key.slice(ENTRY_KEY_PREFIX.length))))
    .filter(Boolean);
  return groupBy(sortIndexItems(entries.map(createIndexItem)), ({ localDate }) => getMonthKey(localDate));
};

const readPageCounts = () => readRecord(RECORDS.pageCountByMonth) ?? mapValues(rebuildMonthIndexes(), countPageItems);

/** Returns the yyyy-MM keys of the months that have entries, oldest first. */
export const listMonthKeys = () => Object.keys(readPageCounts()).sort();

export const countPages = () => sum(Object.values(readPageCounts()));

/** Returns {id, type, createdAt, localDate, drawing} for each entry of the month, oldest first. */
export const readMonthIndex = (monthKey) => {
  if (!(monthKey in readPageCounts())) {
    return [];
  }
  return readRecord(getMonthIndexRecord(monthKey)) ?? rebuildMonthIndexes()[monthKey] ?? [];
};

/** Returns the newest index item that satisfies `predicate`, reading only as many months as it needs. */
export const findLatestIndexItem = (predicate) => {
  for (const monthKey of listMonthKeys().reverse()) {
    const item = readMonthIndex(monthKey).findLast(predicate);
    if (item) {
      return item;
    }
  }
  return null;
};

const listMonthChanges = (monthKey, items) => {
  const otherMonths = omit(readPageCounts(), [monthKey]);
  if (items.length === 0) {
    return [[getMonthIndexRecord(monthKey), null], [RECORDS.pageCountByMonth, otherMonths]];
  }
  return [
    [getMonthIndexRecord(monthKey), items],
    [RECORDS.pageCountByMonth, { ...otherMonths, [monthKey]: countPageItems(items) }],
  ];
};

export const listIndexInsertChanges = (entry) => {
  const monthKey = getMonthKey(entry.localDate);
  return listMonthChanges(monthKey, sortIndexItems([...readMonthIndex(monthKey), createIndexItem(entry)]));
};

export const listIndexRemoveChanges = ({ id, localDate }) => {
  const monthKey = getMonthKey(localDate);
  return listMonthChanges(monthKey, readMonthIndex(monthKey).filter((item) => item.id !== id));
};

/** Returns the id of the readable entry before (`step` -1) or after (`step` 1) the given one, or null at either end. */
export const findAdjacentEntryId = ({ id, localDate }, step) => {
  const monthKeys = listMonthKeys();
  const monthIndex = monthKeys.indexOf(getMonthKey(localDate));
  const items = monthKeys.slice(Math.max(0, monthIndex - 1), monthIndex + 2).flatMap(readMonthIndex);
  const position = items.findIndex((item) => item.id === id);
  const candidates = step > 0 ? items.slice(position + 1) : items.slice(0, position).reverse();
  return candidates.find((item) => readRecord(getEntryRecord(item.id)))?.id ?? null;
};
