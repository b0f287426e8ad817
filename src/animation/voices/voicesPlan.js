import { VOICES } from '../../content/voices.js';
import { getProgress } from '../../utils/math.js';
import { getEasedProgress } from '../effects/easing.js';
import { getCentredRect } from '../effects/placement.js';

export const UNITS_PER_EM = 120;
export const ALL_WRITTEN_MS = 8600;
export const CLOSING_LINE_MS = 11_600;

const FIRST_NOTE_MS = 700;
const NOTE_INTERVAL_MS = 760;
const WRITING_MS = 2500;
const FIRST_FADE_MS = 9600;
const FADE_INTERVAL_MS = 130;
const FADE_MS = 1000;
const PADDING = 4;

// One slot for each of VOICES. `x`, `y` and `maxWidth` are fractions of the content rectangle.
const MARGIN_SLOTS = [
  { x: 0.5, y: 0.99, maxWidth: 0.8, degrees: 0 },
  { x: 0.23, y: 0.07, maxWidth: 0.52, degrees: -6 },
  { x: 0.79, y: 0.1, maxWidth: 0.38, degrees: 4 },
  { x: 0.01, y: 0.46, maxWidth: 0.5, degrees: -86 },
  { x: 0.23, y: 0.79, maxWidth: 0.46, degrees: 7 },
  { x: 0.97, y: 0.46, maxWidth: 0.5, degrees: 84 },
  { x: 0.8, y: 0.78, maxWidth: 0.36, degrees: -11 },
  { x: 0.55, y: 0.26, maxWidth: 0.55, degrees: -2 },
];
const COMPACT_SLOTS = [
  { x: 0.52, y: 1, maxWidth: 1.05, degrees: 0 },
  { x: 0.42, y: 0.06, maxWidth: 0.85, degrees: -5 },
  { x: 0.66, y: 0.33, maxWidth: 0.55, degrees: 4 },
  { x: 0.3, y: 0.47, maxWidth: 0.6, degrees: -4 },
  { x: 0.35, y: 0.71, maxWidth: 0.68, degrees: 5 },
  { x: 0.64, y: 0.58, maxWidth: 0.62, degrees: 2 },
  { x: 0.76, y: 0.86, maxWidth: 0.42, degrees: -9 },
  { x: 0.45, y: 0.2, maxWidth: 0.75, degrees: -2 },
];

/** Positions and schedules each of VOICES. `penPaths` is the output of scripts/traceVoices.js. */
export const createVoicesPlan = (penPaths, { contentRect, isCompact }) => VOICES.map(({ ink }, index) => {
  const penPath = penPaths[index];
  const slot = (isCompact ? COMPACT_SLOTS : MARGIN_SLOTS)[index];
  const naturalScale = ink.fontSize / UNITS_PER_EM;
  const scale = Math.min(naturalScale, slot.maxWidth * contentRect.width / penPath.width);
  const centre = { x: contentRect.left + slot.x * contentRect.width, y: contentRect.top + slot.y * contentRect.height };
  const rect = getCentredRect(centre, penPath.width * scale + 2 * PADDING, penPath.height * scale + 2 * PADDING);
  const motion = {
    rect,
    angle: slot.degrees * Math.PI / 180,
    startMs: FIRST_NOTE_MS + index * NOTE_INTERVAL_MS,
    fadeMs: FIRST_FADE_MS + index * FADE_INTERVAL_MS,
  };
  return {
    pathData: penPath.pathData,
    viewBox: [-PADDING, -PADDING, rect.width, rect.height].map((length) => length / scale).join(' '),
    color: ink.color,
    // The line thins less than the letters shrink, so that a small note keeps its contrast.
    strokeWidth: ink.width / Math.sqrt(naturalScale * scale),
    motion,
    stainMotion: { ...motion, rect: getCentredRect(centre, 1.3 * rect.width + 50, 1.4 * rect.height + 60) },
  };
});

/** Returns the prefix of `pathData` that is written at `elapsedMs`. It always ends with a whole command. */
export const getWrittenPath = (pathData, startMs, elapsedMs) => {
  'worklet';
  const progress = getProgress(elapsedMs, startMs, startMs + WRITING_MS);
  const endIndex = pathData.indexOf('l', Math.floor(progress * pathData.length));
  return endIndex === -1 ? pathData : pathData.slice(0, endIndex);
};

export const getNotePose = ({ angle, fadeMs }, { elapsedMs, intensity }) => {
  'worklet';
  return { angle, opacity: intensity * (1 - getEasedProgress(elapsedMs, fadeMs, fadeMs + FADE_MS)) };
};

export const getStainPose = ({ startMs, fadeMs }, { elapsedMs, intensity }) => {
  'worklet';
  const spread = getEasedProgress(elapsedMs, startMs - 500, startMs + 1100);
  const fade = getEasedProgress(elapsedMs, fadeMs, fadeMs + 2 * FADE_MS);
  return { scale: 0.7 + 0.3 * spread, opacity: intensity * spread * (1 - fade) };
};

export const getDimmedInkPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  const dimming = 0.91 + 0.04 * getEasedProgress(elapsedMs, FIRST_FADE_MS, CLOSING_LINE_MS);
  return { opacity: 1 - dimming * intensity };
};
