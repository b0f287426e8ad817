import { getEasedProgress } from './easing.js';

const BACKDROP_ENTRANCE_MS = 1100;
export const BACKDROP_EXIT_START = 0.4;

export const getBackdropPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  const entrance = getEasedProgress(elapsedMs, 0, BACKDROP_ENTRANCE_MS);
  return { opacity: entrance * (1 - getEasedProgress(exitProgress, BACKDROP_EXIT_START, 1)) };
};

/** The base colour comes and goes while the backdrop is at almost full strength, which hides the change. */
export const getBaseColorPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  const entrance = getEasedProgress(elapsedMs - BACKDROP_ENTRANCE_MS, -250, 0);
  return { opacity: entrance * (1 - getEasedProgress(exitProgress - BACKDROP_EXIT_START, 0, 0.2)) };
};
