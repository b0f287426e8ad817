import { difference, range } from 'es-toolkit';
import { groupIntoWords } from '../../ink/groupWords.js';
import { clamp, getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getEaseOutProgress } from './easing.js';
import { getInkRect, partitionStrokes } from './inkGroups.js';
import { getCentredRect, getPageRect, getRectCentre } from './placement.js';
import { createInkRandom, shuffleItems } from './random.js';

const MIN_MOTH_COUNT = 16;
const MAX_MOTH_COUNT = 24;
const MIN_WORD_COUNT = 5;
const FOLD_MS = 500;
const OUTBOUND_MS = 2000;
const RETURN_MS = 1500;
const HEADING_SAMPLE_MS = 120;
const LANTERN = { width: 240, height: 380, flameY: 260 };

/** Returns the stroke groups that become moths: words, or parts of words on a page that has few. */
const selectGroups = (strokes, random) => {
  const words = groupIntoWords(strokes.map(({ points }) => points))
    .map(({ strokeIndexes }) => strokeIndexes.map((index) => strokes[index]));
  return words.length < MIN_WORD_COUNT
    ? partitionStrokes(strokes, MIN_MOTH_COUNT)
    : shuffleItems(words, random).slice(0, MAX_MOTH_COUNT);
};

export const createMothsPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const pageRect = getPageRect(layout);
  const light = { x: Math.round(0.6 * layout.width), y: LANTERN.flameY - 10 };
  const groups = selectGroups(strokes, random);
  const mothCount = Math.max(MIN_MOTH_COUNT, groups.length);
  const moths = range(mothCount).map((index) => {
    const groupStrokes = groups.length > 0 ? groups[index % groups.length] : [];
    const origin = getRectCentre(groupStrokes.length > 0 ? getInkRect(groupStrokes) : pageRect);
    const motion = {
      rect: getCentredRect(origin, Math.round(random(78, 128) * layout.objectScale)),
      departureMs: lerp(900, 3000, index / mothCount),
      arrivalMs: lerp(8000, 7200, index / mothCount),
      lightOffset: { x: light.x - origin.x, y: light.y - origin.y },
      orbitRadius: random(0.11, 0.36) * layout.width,
      orbitSpeed: (index % 3 === 0 ? -1 : 1) * random(0.001, 0.0017),
      phase: random(0, 2 * Math.PI),
    };
    return { strokes: groupStrokes, motion };
  });
  return {
    light,
    moths,
    page: { rect: pageRect },
    lantern: {
      rect: { left: light.x - LANTERN.width / 2, top: -10, width: LANTERN.width, height: LANTERN.height },
      pivot: { x: LANTERN.width / 2, y: 0 },
    },
    words: groups.map((groupStrokes, index) =>
      ({ strokes: groupStrokes, motion: { ...moths[index].motion, rect: getInkRect(groupStrokes) } })),
    staticStrokes: difference(strokes, groups.flat()),
  };
};

/** Returns 0 for a flat word, 0.5 when it is folded edge-on, and 1 for an open moth. */
const getFoldProgress = ({ departureMs, arrivalMs }, elapsedMs) => {
  'worklet';
  return getProgress(elapsedMs - departureMs, -FOLD_MS, 0) - getProgress(elapsedMs - arrivalMs, -FOLD_MS, 0);
};

const getFlightOffset = (motion, elapsedMs) => {
  'worklet';
  const { departureMs, arrivalMs, lightOffset, orbitRadius, orbitSpeed, phase } = motion;
  const progress = getEasedProgress(elapsedMs - departureMs, 0, OUTBOUND_MS)
    - getEasedProgress(elapsedMs - arrivalMs + FOLD_MS / 2, -RETURN_MS, 0);
  const angle = phase + orbitSpeed * elapsedMs;
  const radius = orbitRadius + 12 * Math.sin(elapsedMs / 230 + phase);
  return {
    progress,
    x: progress * (lightOffset.x + radius * Math.cos(angle)),
    y: progress * (lightOffset.y + radius * (0.2 + 0.66 * Math.sin(angle))),
  };
};

export const getWordPose = (motion, { elapsedMs, intensity }) => {
  'worklet';
  const fold = getEasedProgress(getFoldProgress(motion, elapsedMs), 0, 0.6) * Math.min(1, 2 * intensity);
  return { opacity: fold < 1 ? 1 : 0, scaleX: 1 - fold, scaleY: 1 + 0.3 * fold };
};

export const getMothPose = (motion, { elapsedMs, intensity }) => {
  'worklet';
  const { x, y, progress } = getFlightOffset(motion, elapsedMs);
  // At rest there is no direction of travel, so the heading is sampled just inside the flight.
  const sampleMs = clamp(elapsedMs, motion.departureMs, motion.arrivalMs - FOLD_MS);
  const previous = getFlightOffset(motion, sampleMs - HEADING_SAMPLE_MS);
  const next = getFlightOffset(motion, sampleMs + HEADING_SAMPLE_MS);
  const opening = getEasedProgress(getFoldProgress(motion, elapsedMs), 0.4, 1) * Math.min(1, 2 * intensity);
  const scale = lerp(1, 0.8, progress);
  return {
    opacity: opening > 0 ? 1 : 0,
    x: x * intensity,
    y: y * intensity,
    angle: Math.atan2(next.x - previous.x, previous.y - next.y),
    scaleX: scale * opening,
    scaleY: scale * lerp(0.5, 1, opening),
  };
};

export const getWingsPose = ({ phase }, { elapsedMs }) => {
  'worklet';
  return { scaleX: 1 - 0.68 * Math.sin(elapsedMs / (70 + 4 * phase) + phase) ** 4 };
};

export const getLanternPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  const descent = getEaseOutProgress(elapsedMs, 0, 1400) * intensity;
  return { opacity: intensity, y: (descent - 1) * LANTERN.height, angle: 0.035 * Math.sin(elapsedMs / 480) };
};
