import { deleteMemory } from '../services/memories.js';
import { readRecord } from '../services/storage/database.js';
import { RECORDS } from '../services/storage/records.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useMemoryStore = createStorageStore(
  () => ({ memoryState: readRecord(RECORDS.memory) }),
  { deleteMemory: reportStorageFailure(deleteMemory) },
);

export default useMemoryStore;
