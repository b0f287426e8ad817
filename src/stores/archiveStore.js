import { create } from 'zustand';
import { readArchiveSize } from '../services/archive/readArchive.js';
import { discardSearchIndex, searchArchive } from '../services/archive/searchArchive.js';
import { events } from '../services/events.js';
import { deletePage } from '../services/pages/deletePage.js';
import { readEntry } from '../services/storage/entryStorage.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const ITEM_LIMIT_STEP = 40;

let searchController = null;

const useArchiveStore = create((set, get) => {
  const restartSearch = (onResults) => {
    searchController?.abort();
    searchController = new AbortController();
    if (get().query.trim()) {
      searchArchive(get().query, { signal: searchController.signal, onResults });
    } else {
      set({ results: null });
    }
  };

  const filterStoredItems = (items) => items.slice(0, get().itemLimit).filter(({ id }) => readEntry(id));

  return {
    /** Increments at every storage change. The list is read only while it is on screen, so launch pays nothing. */
    revision: 0,
    archiveSize: { pageCount: 0 },
    query: '',
    /** The last results of searchArchive, or null while `query` is blank. */
    results: null,
    itemLimit: ITEM_LIMIT_STEP,

    setQuery: (query) => {
      set({ query, itemLimit: ITEM_LIMIT_STEP });
      restartSearch((results) => set({ results }));
    },

    loadMoreItems: (loadedItemCount) => set({ itemLimit: loadedItemCount + ITEM_LIMIT_STEP }),

    /** Keeps the listed results until the new ones are complete, which preserves the scroll position. */
    refreshArchive: () => {
      const { revision, results, setQuery } = get();
      const archiveSize = readArchiveSize();
      set({ revision: revision + 1, archiveSize });
      if (results && archiveSize.pageCount === 0) {
        setQuery('');
      } else if (results) {
        const [exactItems, nearItems] = [results.exactItems, results.nearItems].map(filterStoredItems);
        set({ results: { ...results, exactItems, nearItems, isComplete: false } });
        restartSearch((nextResults) => nextResults.isComplete && set({ results: nextResults }));
      }
    },

    closeArchive: () => {
      get().setQuery('');
      discardSearchIndex();
    },

    /** Resolves to true, or to undefined when storage failed. */
    deletePage: reportStorageFailure(async (item) => {
      await deletePage(item);
      return true;
    }),
  };
});

events.on('storageChanged', () => useArchiveStore.getState().refreshArchive());

export default useArchiveStore;
