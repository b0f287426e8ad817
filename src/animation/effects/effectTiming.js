import { getProgress } from '../../utils/math.js';
import { getEasedProgress } from './easing.js';

const ENTRANCE_MS = 900;
const EXIT_MS = 1200;
export const QUICK_EXIT_MS = 600;

export const getTimedExitProgress = (elapsedMs, durationMs) => {
  'worklet';
  return getProgress(elapsedMs, durationMs - EXIT_MS, durationMs);
};

export const getIntensity = (elapsedMs, exitProgress) => {
  'worklet';
  return getEasedProgress(elapsedMs, 0, ENTRANCE_MS) * (1 - getEasedProgress(exitProgress, 0, 1));
};
