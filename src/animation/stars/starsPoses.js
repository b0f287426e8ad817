import { getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getPulse } from '../effects/easing.js';

const BLOT_END_MS = 1100;
const SKY_END_MS = 1900;
const ASCENT_START_MS = 1000;
const ASCENT_END_MS = 2700;
const LINES_START_MS = 3300;
const LINES_END_MS = 4700;
const IGNITION_MS = 600;
const METEOR_MS = 900;

// The sky and its stars fade in the first half of the exit, and the darkness in the second.
const getStarlight = (exitProgress) => {
  'worklet';
  return 1 - getEasedProgress(exitProgress, 0, 0.5);
};

const getDarkness = (exitProgress) => {
  'worklet';
  return 1 - getEasedProgress(exitProgress, 0.5, 1);
};

export const getBlotPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  return {
    scale: lerp(0.001, 1, getProgress(elapsedMs, 0, BLOT_END_MS) ** 2.5),
    opacity: elapsedMs < BLOT_END_MS ? getDarkness(exitProgress) : 0,
  };
};

/** A plain tint replaces the blot once the blot covers the page. */
export const getDarknessPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  return { opacity: elapsedMs < BLOT_END_MS ? 0 : getDarkness(exitProgress) };
};

export const getSkyPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  return { opacity: getStarlight(exitProgress) * getEasedProgress(elapsedMs, BLOT_END_MS, SKY_END_MS) };
};

export const getAscentPose = ({ offsetX, offsetY, magnification }, { elapsedMs, intensity }) => {
  'worklet';
  const progress = intensity * getEasedProgress(elapsedMs, ASCENT_START_MS, ASCENT_END_MS);
  return { x: offsetX * (1 - progress), y: offsetY * (1 - progress), scale: lerp(1 / magnification, 1, progress) };
};

export const getSilverInkPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  return { opacity: intensity * (1 - getEasedProgress(elapsedMs, ASCENT_END_MS, LINES_START_MS + IGNITION_MS)) };
};

export const getLinesPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  return { opacity: getStarlight(exitProgress) * getEasedProgress(elapsedMs, LINES_START_MS, LINES_END_MS) };
};

export const getIgnitionPose = ({ ignitionMs }, { elapsedMs, exitProgress }) => {
  'worklet';
  return { opacity: getStarlight(exitProgress) * getEasedProgress(elapsedMs, ignitionMs, ignitionMs + IGNITION_MS) };
};

export const getTwinklePose = (motion, time) => {
  'worklet';
  const flare = getPulse(time.elapsedMs, motion.ignitionMs, motion.ignitionMs + 2 * IGNITION_MS);
  const twinkle = Math.sin(time.elapsedMs / (260 + 40 * motion.phase) + motion.phase);
  const { opacity } = getIgnitionPose(motion, time);
  return { opacity: opacity * (0.85 + 0.15 * twinkle), scale: 1 + 0.2 * twinkle + flare / 2 };
};

export const getMeteorPose = ({ startMs, angle, distance }, { elapsedMs, intensity }) => {
  'worklet';
  const travel = distance * getProgress(elapsedMs, startMs, startMs + METEOR_MS);
  const opacity = intensity * getPulse(elapsedMs, startMs, startMs + METEOR_MS);
  return { x: travel * Math.cos(angle), y: travel * Math.sin(angle), angle, opacity };
};
