import { getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress } from './easing.js';

const CROSS_FADE_MS = 400;
const BURN_START_MS = 200;
const BURN_END_MS = 5800;

/** An early exit burns the rest of the sheet. */
export const getBurnProgress = (elapsedMs, exitProgress) => {
  'worklet';
  return lerp(getProgress(elapsedMs, BURN_START_MS, BURN_END_MS), 1, exitProgress);
};

/** The burning sheet is a copy of the page, and fades in over it. */
export const getSheetPose = (_motion, { elapsedMs }) => {
  'worklet';
  return { opacity: getProgress(elapsedMs, 0, CROSS_FADE_MS) };
};

export const getOriginalInkPose = (_motion, { elapsedMs }) => {
  'worklet';
  return { opacity: elapsedMs < CROSS_FADE_MS ? 1 : 0 };
};

/** The fresh page starts dark, for contrast with the flames, and brightens as the sheet over it burns away. */
export const getShadowPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  const darkness = lerp(0.92, 0.45, getEasedProgress(elapsedMs, BURN_END_MS / 2, BURN_END_MS + 600));
  return { opacity: elapsedMs < CROSS_FADE_MS ? 0 : darkness * intensity };
};
