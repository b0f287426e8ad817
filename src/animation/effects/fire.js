import { getProgress, lerp } from '../../utils/math.js';
import { getClipY, getFrontGeometry } from '../burn/frontGeometry.js';

const BURN_START_MS = 200;
const BURN_END_MS = 6200;
const SHADOW_HEIGHT = 360;
const SHADOW_OVERLAP = 4;

/** An early exit burns the rest of the sheet. */
export const getBurnProgress = (elapsedMs, exitProgress) => {
  'worklet';
  return lerp(getProgress(elapsedMs, BURN_START_MS, BURN_END_MS), 1, exitProgress);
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
