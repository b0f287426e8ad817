import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { exportArchive } from '../services/export/exportArchive.js';
import { listMonthKeys } from '../services/storage/entryIndex.js';

const EMPTY_ARCHIVE_TOAST = { type: 'info', text1: 'Nothing to export yet', text2: 'Seal a page, and it will be here.' };

const TOAST_BY_RESULT = {
  cancelled: { type: 'info', text1: 'Export cancelled', text2: 'No file was kept.' },
  writeFailed: {
    type: 'error',
    text1: 'The export could not be saved',
    text2: 'Your pages are safe. This device may be out of space: free some and try again.',
  },
  shareFailed: { type: 'error', text1: 'The export could not be shared', text2: 'Your pages are safe. Try again.' },
};

const useExportStore = create((set, get) => ({
  /** Null unless an export is being written or shared. */
  abortController: null,
  /** The fraction of the file that has been written. */
  progress: 0,

  startExport: async () => {
    if (get().abortController) {
      return;
    }
    if (listMonthKeys().length === 0) {
      Toast.show(EMPTY_ARCHIVE_TOAST);
      return;
    }
    const abortController = new AbortController();
    set({ abortController, progress: 0 });
    const result = await exportArchive({ signal: abortController.signal, onProgress: (progress) => set({ progress }) });
    set({ abortController: null });
    if (result !== 'shared') {
      Toast.show(TOAST_BY_RESULT[result]);
    }
  },

  cancelExport: () => get().abortController?.abort(),
}));

export const selectIsWritingExport = ({ abortController, progress }) => abortController !== null && progress < 1;

export default useExportStore;
