import { readProgressRecords, restartChapter, saveChoice, saveScrollIndex } from '../services/chapterProgress.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useChapterStore = createStorageStore(
  () => ({ progressRecords: readProgressRecords() }),
  {
    saveChoice: reportStorageFailure(saveChoice),
    saveScrollIndex: reportStorageFailure(saveScrollIndex),
    restartChapter: reportStorageFailure(restartChapter),
  },
);

export default useChapterStore;
