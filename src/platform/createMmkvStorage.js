import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

// MMKV's default strategy discards the whole file on a CRC or length error.
const openInstance = (id) => createMMKV({ id, recoveryStrategy: 'recover-on-error' });

const getBackupId = (storeId) => `${storeId}.backup`;

// importAllFrom() is not used because it reports failed writes as copied. set() throws.
const copyItems = (source, target) => {
  for (const key of source.getAllKeys()) {
    // getString returns undefined for a corrupt value.
    target.set(key, source.getString(key) ?? '');
  }
  // trim() is the only call that flushes a file to disk. It skips files of one memory page.
  target.trim();
};

/** @returns {import('../services/adapters.js').KeyValueStorage} */
export const createMmkvStorage = () => {
  const openStores = new Map();

  const openStore = (storeId) => {
    const store = openInstance(storeId);
    const backupId = getBackupId(storeId);
    if (existsMMKV(backupId)) {
      copyItems(openInstance(backupId), store);
      deleteMMKV(backupId);
    }
    openStores.set(storeId, store);
    return store;
  };

  const getStore = (storeId) => openStores.get(storeId) ?? openStore(storeId);

  // deleteMMKV frees the native instance, so its handle must never be used again.
  const deleteStoreFile = (storeId) => {
    openStores.delete(storeId);
    deleteMMKV(storeId);
  };

  /**
   * MMKV's trim() and clearAll() leave removed values readable in the file, so the file is replaced. The store and its
   * backup together hold every item at each step, and openStore finishes a compaction that was interrupted.
   */
  const compactStore = (storeId) => {
    const store = getStore(storeId);
    try {
      copyItems(store, openInstance(getBackupId(storeId)));
    } catch (error) {
      deleteMMKV(getBackupId(storeId));
      throw error;
    }
    deleteStoreFile(storeId);
    openStore(storeId);
  };

  const deleteStore = (storeId) => {
    deleteMMKV(getBackupId(storeId));
    deleteStoreFile(storeId);
  };

  return {
    getItem: (storeId, key) => getStore(storeId).getString(key),
    setItem: (storeId, key, value) => getStore(storeId).set(key, value),
    removeItem: (storeId, key) => getStore(storeId).remove(key),
    listKeys: (storeId) => getStore(storeId).getAllKeys(),
    compactStore,
    deleteStore,
  };
};
