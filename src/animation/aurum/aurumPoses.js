import { getEasedProgress } from '../effects/easing.js';

export const GILDING_START_MS = 1900;
export const GILDING_END_MS = 4300;

const INK_GILDED_MS = 700;
const VELLUM_END_MS = 1500;
const INK_DISSOLVED_MS = 2200;
const FLIGHT_MS = 1500;
const GLEAM_PERIOD_MS = 3400;

export const getVellumPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  return { opacity: intensity * getEasedProgress(elapsedMs, 200, VELLUM_END_MS) };
};

export const getPlainInkPose = (_motion, { intensity }) => {
  'worklet';
  return { opacity: 1 - intensity };
};

export const getGildedInkPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  return { opacity: intensity * (1 - getEasedProgress(elapsedMs, INK_GILDED_MS + 400, INK_DISSOLVED_MS)) };
};

export const getLetterPose = ({ landingMs }, { elapsedMs, intensity }) => {
  'worklet';
  return { opacity: intensity * getEasedProgress(elapsedMs, landingMs - 150, landingMs + 250) };
};

/** Returns the brightness, 0 to 1, that the travelling gleam of half-width `spread` has at `gleamPosition`. */
const getGleam = (gleamPosition, elapsedMs, spread) => {
  'worklet';
  const sweep = (Math.max(0, elapsedMs - GILDING_END_MS) / GLEAM_PERIOD_MS) % 1;
  return 1 - getEasedProgress(Math.abs(1.6 * sweep - 0.3 - gleamPosition), 0, spread);
};

export const getGleamPose = ({ gleamPosition }, { elapsedMs, intensity }) => {
  'worklet';
  return { opacity: intensity * getGleam(gleamPosition, elapsedMs, 0.16) };
};

export const getGlintPose = ({ gleamPosition }, { elapsedMs, intensity }) => {
  'worklet';
  const gleam = getGleam(gleamPosition, elapsedMs, 0.1);
  return { opacity: intensity * gleam, scale: 0.3 + 0.7 * gleam, angle: elapsedMs / 1400 };
};

export const getLandingFlakePose = ({ landingMs, offsetX, offsetY, phase }, { elapsedMs, intensity }) => {
  'worklet';
  const takeoffMs = Math.min(landingMs - FLIGHT_MS, INK_GILDED_MS + 150 * phase);
  const remaining = 1 - getEasedProgress(elapsedMs, takeoffMs, landingMs);
  const swirl = 90 * Math.sin(Math.PI * remaining);
  const visibility = getEasedProgress(elapsedMs, takeoffMs, takeoffMs + 300)
    - getEasedProgress(elapsedMs, landingMs - 100, landingMs + 250);
  return {
    x: offsetX * remaining + swirl * Math.cos(phase + 3 * remaining),
    y: offsetY * remaining + swirl * Math.sin(phase + 3 * remaining),
    angle: phase + 5 * remaining,
    scaleX: 0.65 + 0.35 * Math.cos((10 + phase) * remaining),
    opacity: intensity * visibility,
  };
};

export const getDriftingFlakePose = ({ lifetimeMs, phase }, { elapsedMs, intensity }) => {
  'worklet';
  const age = (elapsedMs / lifetimeMs + phase) % 1;
  const facing = Math.abs(Math.cos(9 * age + phase));
  const visibility = getEasedProgress(elapsedMs, GILDING_START_MS, GILDING_END_MS) * Math.sin(Math.PI * age);
  return {
    x: 22 * Math.sin(7 * age + phase),
    y: 150 * (age - 0.5),
    angle: phase + 4 * age,
    scaleX: 0.2 + 0.8 * facing,
    opacity: intensity * visibility * (0.5 + 0.5 * facing),
  };
};
