import { deleteBoundWord, readBoundWords, saveBoundWord } from '../services/boundWords.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useSpellStore = createStorageStore(
  () => ({ boundWords: readBoundWords() }),
  {
    saveBoundWord: reportStorageFailure(saveBoundWord),
    deleteBoundWord: reportStorageFailure(deleteBoundWord),
  },
);

export default useSpellStore;
