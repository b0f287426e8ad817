import bindersDaughter from './bindersDaughter.js';
import binding from './binding.js';
import eveningBell from './eveningBell.js';
import fireInTheStacks from './fireInTheStacks.js';
import lateSubscriber from './lateSubscriber.js';
import lowWater from './lowWater.js';
import nightDesk from './nightDesk.js';
import otherKeepers from './otherKeepers.js';
import returnedVolume from './returnedVolume.js';
import thirteenWords from './thirteenWords.js';
import turnipLantern from './turnipLantern.js';
import whatTheBookAsked from './whatTheBookAsked.js';

/** In reading order. */
export const STORY_CHAPTERS = [
  nightDesk,
  returnedVolume,
  bindersDaughter,
  lowWater,
  thirteenWords,
  whatTheBookAsked,
  fireInTheStacks,
  binding,
  otherKeepers,
];

export const SEASONAL_CHAPTERS = [turnipLantern, lateSubscriber, eveningBell];

export const ALL_CHAPTERS = [...STORY_CHAPTERS, ...SEASONAL_CHAPTERS];

export const getChapter = (chapterNo) => {
  const chapter = ALL_CHAPTERS.find((candidate) => candidate.chapterNo === chapterNo);
  if (!chapter) {
    throw new RangeError(`Unknown chapterNo: ${chapterNo}`);
  }
  return chapter;
};
