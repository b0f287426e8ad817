import { range } from 'es-toolkit';
import { findStrokesAlongSegment } from '../../ink/strokeGeometry.js';
import { getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getEaseOutProgress } from './easing.js';
import { getCoarsePath } from './inkGroups.js';
import { getCentredRect, getPageRect, sampleInkPoints, scatterPoints } from './placement.js';
import { createInkRandom, shuffleItems } from './random.js';

const DROP_COUNT = 13;
const MAX_INK_DROP_COUNT = 10;
const SPATTER_COUNT = 6;
const STREAK_GROUP_COUNT = 7;
const FIRST_DROP_MS = 500;
const LAST_DROP_MS = 4200;
const SHOWER_END_MS = 5800;
const DRY_MS = 8200;
const OVERCAST_HEIGHT_RATIO = 0.5;
const STREAK_SIZE = { width: 180, height: 300 };
const STREAK_SLOPE = -0.2;

const createDrop = ({ point, radius, landingMs, strokes, random }) => {
  const runLength = Math.round(random(130, 380));
  const centre = [point.x, point.y];
  const wetStrokes = findStrokesAlongSegment(strokes, [centre, centre], 0.7 * radius);
  const timing = { landingMs, runLength, runMs: random(2000, 3200) };
  return {
    bleedPath: getCoarsePath(wetStrokes),
    stain: { ...timing, rect: getCentredRect(point, 2 * radius) },
    splash: { ...timing, rect: getCentredRect(point, 3 * radius) },
    bead: { ...timing, rect: getCentredRect(point, 30) },
    trail: {
      ...timing,
      rect: { left: point.x - 0.65 * radius, top: point.y, width: 1.3 * radius, height: runLength },
      pivot: { x: 0.65 * radius, y: 0 },
      scaleX: random(0, 1) < 0.5 ? -1 : 1,
    },
  };
};

export const createRainPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const pageRect = getPageRect(layout);
  const inkDropCount = Math.min(MAX_INK_DROP_COUNT, Math.ceil(strokes.length / 3));
  const inkPoints = shuffleItems(sampleInkPoints({ strokes, layout, count: inkDropCount, random }), random);
  const points = [...inkPoints, ...scatterPoints(pageRect, DROP_COUNT - inkDropCount, random)];
  const getLandingMs = (index, count) => lerp(FIRST_DROP_MS, LAST_DROP_MS, (index / count) ** 0.8);
  return {
    overcast: { rect: { ...pageRect, height: Math.round(OVERCAST_HEIGHT_RATIO * layout.height) } },
    drops: points.map((point, index) => {
      const radius = Math.round(index < inkDropCount ? random(42, 66) : random(18, 44));
      return createDrop({ point, radius, landingMs: getLandingMs(index, DROP_COUNT), strokes, random });
    }),
    spatters: scatterPoints(pageRect, SPATTER_COUNT, random).map((point, index) => ({
      rect: getCentredRect(point, Math.round(random(210, 270))),
      landingMs: getLandingMs(index + 0.5, SPATTER_COUNT),
    })),
    streakGroups: range(STREAK_GROUP_COUNT).map((index) => ({
      rect: { left: Math.round((index * layout.width) / STREAK_GROUP_COUNT), top: -STREAK_SIZE.height, ...STREAK_SIZE },
      fallDistance: layout.height + STREAK_SIZE.height,
      periodMs: random(480, 760),
      phase: random(0, 1),
    })),
  };
};

const getWetness = (landingMs, { elapsedMs, intensity }) => {
  'worklet';
  const dryness = getEasedProgress(elapsedMs, SHOWER_END_MS + landingMs / 4, DRY_MS);
  return getProgress(elapsedMs, landingMs, landingMs + 120) * (1 - dryness) * intensity;
};

// The sine term makes a drop pause and then slip, as it does on paper.
const getRunProgress = ({ landingMs, runMs }, elapsedMs) => {
  'worklet';
  const progress = getProgress(elapsedMs - landingMs, 200, runMs);
  return progress - 0.04 * Math.sin(6 * Math.PI * progress);
};

export const getSpatterPose = ({ landingMs }, time) => {
  'worklet';
  return { opacity: getWetness(landingMs, time) };
};

export const getStainPose = ({ landingMs }, time) => {
  'worklet';
  const spread = getEaseOutProgress(time.elapsedMs - landingMs, 0, 700);
  return { opacity: spread * getWetness(landingMs, time), scale: lerp(0.6, 1, spread) };
};

export const getSplashPose = ({ landingMs }, { elapsedMs, intensity }) => {
  'worklet';
  const ageMs = elapsedMs - landingMs;
  return {
    opacity: ageMs < 0 ? 0 : getProgress(ageMs, 600, 200) * intensity,
    scale: lerp(0.1, 1, getEaseOutProgress(ageMs, 0, 600)),
  };
};

export const getTrailPose = (trail, time) => {
  'worklet';
  const scaleY = getRunProgress(trail, time.elapsedMs);
  return { opacity: getWetness(trail.landingMs, time), scaleX: trail.scaleX, scaleY };
};

export const getBeadPose = (bead, time) => {
  'worklet';
  const progress = getRunProgress(bead, time.elapsedMs);
  const opacity = getWetness(bead.landingMs, time);
  return { opacity, y: progress * bead.runLength, scaleX: lerp(1.15, 0.8, progress), scaleY: lerp(1.15, 1, progress) };
};

export const getStreakPose = ({ fallDistance, periodMs, phase }, { elapsedMs, intensity }) => {
  'worklet';
  const y = ((elapsedMs / periodMs + phase) % 1) * fallDistance;
  const opacity = intensity * getProgress(elapsedMs, SHOWER_END_MS, LAST_DROP_MS);
  return { opacity, x: Math.round(STREAK_SLOPE * y), y: Math.round(y) };
};
