import { createStore, del, get, set } from 'idb-keyval';
import PQueue from 'p-queue';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { STORE_IDS } from '../../src/constants/storageKeys.js';

const SNAPSHOT_THRESHOLD_CHARACTERS = 500_000;
const TOMBSTONE = '\u0000removed';

/**
 * MMKV is localStorage in a browser, which holds only a few megabytes. So the archive store is a snapshot in IndexedDB
 * plus, in MMKV, the writes made since that snapshot. Writes stay synchronous and durable, as on a device.
 */
export const createBrowserKeyValueStorage = async () => {
  const snapshots = createStore('inkwake-snapshots', 'snapshots');
  const snapshotTasks = new PQueue({ concurrency: 1 });
  const openStore = (storeId) => createMMKV({ id: storeId });
  const recentWrites = openStore(STORE_IDS.archive);
  const archive = (await get(STORE_IDS.archive, snapshots)) ?? new Map();
  let recentCharacterCount = 0;

  const listRecentWrites = () => recentWrites.getAllKeys().map((key) => [key, recentWrites.getString(key)]);

  const applyWrite = (key, value) => {
    recentCharacterCount += value.length;
    if (value === TOMBSTONE) {
      archive.delete(key);
    } else {
      archive.set(key, value);
    }
  };

  const saveSnapshot = () => {
    recentCharacterCount = 0;
    return snapshotTasks.add(async () => {
      const savedWrites = listRecentWrites();
      await set(STORE_IDS.archive, archive, snapshots);
      savedWrites
        .filter(([key, value]) => recentWrites.getString(key) === value)
        .forEach(([key]) => recentWrites.remove(key));
    });
  };

  const writeArchiveItem = (key, value) => {
    recentWrites.set(key, value);
    applyWrite(key, value);
    if (recentCharacterCount > SNAPSHOT_THRESHOLD_CHARACTERS && snapshotTasks.size === 0) {
      saveSnapshot();
    }
  };

  listRecentWrites().forEach(([key, value]) => applyWrite(key, value));
  const isArchive = (storeId) => storeId === STORE_IDS.archive;

  return {
    getItem: (storeId, key) => (isArchive(storeId) ? archive.get(key) : openStore(storeId).getString(key)),
    setItem: (storeId, key, value) =>
      isArchive(storeId) ? writeArchiveItem(key, value) : openStore(storeId).set(key, value),
    removeItem: (storeId, key) =>
      isArchive(storeId) ? writeArchiveItem(key, TOMBSTONE) : openStore(storeId).remove(key),
    listKeys: (storeId) => (isArchive(storeId) ? [...archive.keys()] : openStore(storeId).getAllKeys()),
    compactStore: (storeId) => isArchive(storeId) && saveSnapshot(),
    deleteStore: async (storeId) => {
      deleteMMKV(storeId);
      if (isArchive(storeId)) {
        archive.clear();
        await snapshotTasks.add(() => del(STORE_IDS.archive, snapshots));
      }
    },
  };
};
