import { findProgress, getChapterState, getRequiredTier } from '../../rules/chapters.js';

const TIER_REQUIREMENTS = { pact: 'with either pact', deeper: 'with the Deeper Pact' };

const UNLOCKED_STATUSES = {
  available: { isLocked: false, icon: 'book-open-page-variant', label: 'Ready to be told' },
  inProgress: { isLocked: false, icon: 'bookmark', label: 'Carry on reading' },
  complete: { isLocked: false, icon: 'check', label: 'Told' },
};

/** Returns the `{ isLocked, icon, label }` that a chapter's card displays. */
export const getChapterStatus = (progressRecords, chapterNo, tier) => {
  const state = getChapterState(progressRecords, chapterNo, tier);
  if (state === 'lockedByTier') {
    const verb = findProgress(progressRecords, chapterNo) ? 'Resumes' : 'Opens';
    return { isLocked: true, icon: 'lock', label: `${verb} ${TIER_REQUIREMENTS[getRequiredTier(chapterNo)]}` };
  }
  if (state === 'lockedByPriorChapter') {
    return { isLocked: true, icon: 'timer-sand', label: `Opens after chapter ${chapterNo - 1}` };
  }
  return UNLOCKED_STATUSES[state];
};
