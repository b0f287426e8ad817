import { delay } from 'es-toolkit';
import { createSearchIndex } from '../../rules/archive/createSearchIndex.js';
import { getEntryText } from '../../rules/archive/entrySummary.js';
import { events } from '../events.js';
import { listMonthKeys, readMonthIndex } from '../storage/entryIndex.js';
import { readEntry } from '../storage/entryStorage.js';

const TIME_SLICE_MS = 6;
const PARTIAL_RESULTS_INTERVAL_MS = 250;

// The index, with the months and index items that are not in it yet. Null until the first search.
let indexState = null;

export const discardSearchIndex = () => {
  indexState = null;
};

// Discarding at every write guarantees that no term of a deleted or corrected page stays in memory.
events.on('storageChanged', discardSearchIndex);

/** Indexes pages, newest first, for one time slice. Returns true when none is left. */
const extendIndex = () => {
  indexState ??= { index: createSearchIndex(), pendingMonthKeys: listMonthKeys(), pendingItems: [] };
  const { index, pendingMonthKeys, pendingItems } = indexState;
  const isComplete = () => pendingItems.length === 0 && pendingMonthKeys.length === 0;
  const deadline = performance.now() + TIME_SLICE_MS;
  while (!isComplete() && performance.now() < deadline) {
    if (pendingItems.length === 0) {
      pendingItems.push(...readMonthIndex(pendingMonthKeys.pop()));
    } else {
      const item = pendingItems.pop();
      const entry = readEntry(item.id);
      if (entry?.type === 'page') {
        index.addItem(item, getEntryText(entry));
      }
    }
  }
  return isComplete();
};

/**
 * Calls `onResults({query, exactItems, nearItems, isComplete})` with index items, newest first: synchronously, then
 * at intervals while the index is being built, and last with `isComplete`. No call follows an abort of `signal`.
 */
export const searchArchive = async (query, { signal, onResults }) => {
  let lastReportTime = -Infinity;
  while (!signal?.aborted) {
    const isComplete = extendIndex();
    if (isComplete || performance.now() - lastReportTime >= PARTIAL_RESULTS_INTERVAL_MS) {
      onResults({ ...indexState.index.findItems(query), query, isComplete });
      lastReportTime = performance.now();
    }
    if (isComplete) {
      return;
    }
    await delay(0);
  }
};
