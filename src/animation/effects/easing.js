import { getProgress } from '../../utils/math.js';

/** Like getProgress, with smoothstep easing. */
export const getEasedProgress = (value, start, end) => {
  'worklet';
  const progress = getProgress(value, start, end);
  return progress * progress * (3 - 2 * progress);
};

/** Like getProgress, with cubic ease-out. */
export const getEaseOutProgress = (value, start, end) => {
  'worklet';
  return 1 - (1 - getProgress(value, start, end)) ** 3;
};

/** Returns 0 outside `start`..`end`, rising smoothly to 1 at the midpoint. */
export const getPulse = (value, start, end) => {
  'worklet';
  const midpoint = (start + end) / 2;
  return getEasedProgress(value, start, midpoint) - getEasedProgress(value, midpoint, end);
};
