import nightDesk from './nightDesk.js';

/** In reading order. */
export const STORY_CHAPTERS = [
  nightDesk,
];
