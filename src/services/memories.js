import { STORE_IDS } from '../constants/storageKeys.js';
import { removeMemories } from '../rules/memory/removeMemories.js';
import { cancelActiveRequest } from './replies/replyQueue.js';
import { commitChanges, compactStores, readRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

const createMemoryRemoval = (predicate) => [RECORDS.memory, removeMemories(readRecord(RECORDS.memory), predicate)];

export const createPageFactsRemoval = (pageId) => createMemoryRemoval(({ sourcePageId }) => sourcePageId === pageId);

/**
 * Deletes one memory. The recent exchanges and any request in flight may repeat the fact, so the former are cleared
 * and the latter is restarted.
 */
export const deleteMemory = async (memoryId) => {
  commitChanges([createMemoryRemoval(({ id }) => id === memoryId), [RECORDS.recentEntryIds, []]]);
  cancelActiveRequest();
  await compactStores([STORE_IDS.profile]);
};
