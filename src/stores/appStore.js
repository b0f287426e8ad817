import { create } from 'zustand';
import { getAdapters } from '../services/adapters.js';
import { eraseAllData } from '../services/erasure.js';
import { openStorage, resumeBackgroundWork } from '../services/lifecycle.js';
import { NewerStorageError } from '../services/storage/migrations.js';
import { logFailure } from '../utils/logger.js';
import useClockStore from './clockStore.js';
import useDraftStore from './draftStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';
import useSheetStore from './sheetStore.js';

const useAppStore = create((set, get) => ({
  /** @type {'starting' | 'ready' | 'storageFailed' | 'storageTooNew'} */
  status: 'starting',
  /** Changes at every launch. The navigator is keyed by it, so that a relaunch resets every screen. */
  launchCount: 0,
  isOnline: true,

  launchApp: async () => {
    set({ status: 'starting' });
    try {
      await openStorage();
      useDraftStore.getState().loadDraft();
      get().resumeApp();
      useSheetStore.getState().showInitialSheet();
      set({ status: 'ready', launchCount: get().launchCount + 1 });
    } catch (error) {
      logFailure('launchApp', error);
      set({ status: error instanceof NewerStorageError ? 'storageTooNew' : 'storageFailed' });
    }
  },

  resumeApp: () => {
    set({ isOnline: getAdapters().network.isOnline() });
    useClockStore.getState().refreshClock();
    resumeBackgroundWork();
  },

  eraseAllData: async () => {
    await reportStorageFailure(eraseAllData)();
    await get().launchApp();
  },
}));

export default useAppStore;
