import { clamp } from '../utils/math.js';

const MAX_TILT_RADIANS = 0.34;
const MIN_TILT_RADIANS = 0.14;
const PROGRESS_PER_WIDTH = 0.62;
const COMPLETION_PROGRESS = 0.16;
const FLICK_VELOCITY = 500;

/** The fold moves at a little over half the finger's speed, so that the sheet's edge keeps up with the finger. */
export const getTurnProgress = (swipeDistance, pageWidth) => {
  'worklet';
  return clamp((swipeDistance / pageWidth) * PROGRESS_PER_WIDTH, 0, 1);
};

/** `velocity` is in points a second, positive in the direction of the turn. */
export const shouldCompleteTurn = (progress, velocity) => {
  'worklet';
  return Math.abs(velocity) > FLICK_VELOCITY ? velocity > 0 && progress > 0 : progress > COMPLETION_PROGRESS;
};

/** A forward turn (`step` 1) moves the fold from the right edge to the left, and a backward turn the other way. */
export const getFold = ({ progress, step, grabY, width, height }) => {
  'worklet';
  const liftedFraction = step > 0 ? progress : 1 - progress;
  const tilt = MIN_TILT_RADIANS + MAX_TILT_RADIANS * ((2 * grabY) / height - 1);
  return {
    x: width * (1 - liftedFraction),
    y: height / 2,
    angle: tilt * Math.sqrt(Math.sin(Math.PI * liftedFraction)),
  };
};
