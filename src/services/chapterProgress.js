import { applyChoice, createProgress, findProgress, getChapterState, resetProgress } from '../rules/chapters.js';
import { getNow } from './adapters.js';
import { readActiveTier } from './profile.js';
import { readRecord, writeRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

export const readProgressRecords = () => readRecord(RECORDS.chapterProgress);

export const readChapterState = (chapterNo) => getChapterState(readProgressRecords(), chapterNo, readActiveTier());

const readProgress = (chapterNo) => findProgress(readProgressRecords(), chapterNo) ?? createProgress(chapterNo);

const writeProgress = (progress) => {
  const otherRecords = readProgressRecords().filter(({ chapterNo }) => chapterNo !== progress.chapterNo);
  writeRecord(RECORDS.chapterProgress, [...otherRecords, { ...progress, updatedAt: getNow().toISOString() }]);
};

// The writes do not check the tier, so a chapter that is open when the entitlement expires can be finished.

export const saveChoice = (chapterNo, decisionIndex, optionIndex) =>
  writeProgress(applyChoice(readProgress(chapterNo), decisionIndex, optionIndex));

/** `scrollIndex` is the index of the paragraph or decision at the top of the reader. */
export const saveScrollIndex = (chapterNo, scrollIndex) => writeProgress({ ...readProgress(chapterNo), scrollIndex });

export const restartChapter = (chapterNo) => writeProgress(resetProgress(readProgress(chapterNo)));
