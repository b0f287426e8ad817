import { getProgress, lerp } from '../../utils/math.js';
import { getClipY, getFrontGeometry } from '../burn/frontGeometry.js';

const CROSS_FADE_MS = 400;
const BURN_START_MS = 200;
const BURN_END_MS = 6200;
const SHADOW_HEIGHT = 480;
const SHADOW_OVERLAP = 4;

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

/** Returns the motion of a dark band behind the fire front, which makes the flames stand out from the fresh page. */
export const createShadow = ({ width, height }) => ({
  rect: { left: 0, top: -SHADOW_OVERLAP, width, height: SHADOW_HEIGHT },
  geometry: getFrontGeometry({ width, height }),
});

export const getShadowPose = ({ geometry }, { elapsedMs, exitProgress, intensity }) => {
  'worklet';
  return { opacity: intensity, y: Math.round(getClipY(geometry, getBurnProgress(elapsedMs, exitProgress))) };
};
