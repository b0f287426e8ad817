import { CHAPTER_COUNT } from '../constants/limits.js';
import { getChapter, STORY_CHAPTERS } from '../content/chapters/index.js';
import { getDecisions, getSelectedOptions } from './chapterScript.js';
import { TIERS } from './tiers.js';

export const isSeasonalChapter = (chapterNo) => chapterNo > CHAPTER_COUNT;

/** Returns the lowest tier that includes the story chapter `chapterNo`. */
export const getRequiredTier = (chapterNo) => Object.keys(TIERS).find((tier) => chapterNo <= TIERS[tier].chapterCount);

export const findProgress = (progressRecords, chapterNo) =>
  progressRecords.find((progress) => progress.chapterNo === chapterNo);

export const isChapterComplete = (progressRecords, chapterNo) =>
  findProgress(progressRecords, chapterNo)?.state === 'complete';

/** Returns the first story chapter that is not complete, or undefined when all are. */
export const findNextChapter = (progressRecords) =>
  STORY_CHAPTERS.find(({ chapterNo }) => !isChapterComplete(progressRecords, chapterNo));

/** Returns 'lockedByTier', 'lockedByPriorChapter', 'available', 'inProgress' or 'complete'. */
export const getChapterState = (progressRecords, chapterNo, tier) => {
  const unlockedState = findProgress(progressRecords, chapterNo)?.state ?? 'available';
  if (isSeasonalChapter(chapterNo)) {
    return unlockedState;
  }
  if (chapterNo > TIERS[tier].chapterCount) {
    return 'lockedByTier';
  }
  if (chapterNo > 1 && !isChapterComplete(progressRecords, chapterNo - 1)) {
    return 'lockedByPriorChapter';
  }
  return unlockedState;
};

/** Returns the ids of the options selected in the chapters before `chapterNo`. */
export const getPriorOptionIds = (progressRecords, chapterNo) =>
  STORY_CHAPTERS
    .filter((chapter) => chapter.chapterNo < chapterNo)
    .flatMap((chapter) => getSelectedOptions(chapter, findProgress(progressRecords, chapter.chapterNo)?.choices ?? []))
    .map((option) => option.id);

/**
 * While a complete chapter is reread, new choices go to `rereadChoices`, and replace `choices` only at the last
 * decision. Later chapters therefore always see a full set of choices.
 */
export const createProgress = (chapterNo) =>
  ({ chapterNo, state: 'inProgress', choices: [], rereadChoices: null, scrollIndex: 0 });

export const getActiveChoices = (progress) => progress.rereadChoices ?? progress.choices;

export const resetProgress = (progress) => (progress.state === 'complete'
  ? { ...progress, rereadChoices: [], scrollIndex: 0 }
  : createProgress(progress.chapterNo));

/** Returns `progress` unchanged unless `decisionIndex` is the first unanswered decision, so a double tap is a no-op. */
export const applyChoice = (progress, decisionIndex, optionIndex) => {
  const decisions = getDecisions(getChapter(progress.chapterNo));
  if (!decisions[decisionIndex]?.options[optionIndex]) {
    throw new RangeError(`Chapter ${progress.chapterNo} has no optionIndex ${optionIndex} at decisionIndex ${decisionIndex}`);
  }
  const activeChoices = getActiveChoices(progress);
  if (decisionIndex !== activeChoices.length) {
    return progress;
  }

  const choices = [...activeChoices, optionIndex];
  if (choices.length === decisions.length) {
    return { ...progress, state: 'complete', choices, rereadChoices: null };
  }
  return progress.state === 'complete' ? { ...progress, rereadChoices: choices } : { ...progress, choices };
};
