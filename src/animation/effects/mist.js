import { lerp } from '../../utils/math.js';
import { getEasedProgress, getPulse } from './easing.js';
import { getInkRect, partitionStrokes } from './inkGroups.js';
import { getBottomAnchoredBox, getCentredRect, getRectCentre, sampleInkPoints } from './placement.js';
import { createInkRandom } from './random.js';

const MAX_GROUP_COUNT = 44;
const MAX_WISP_COUNT = 5;
const FOG_WIDTH_RATIO = 2;
const FOG_HEIGHT_RATIO = 0.54;
const LANDSCAPE_ASPECT_RATIO = 1200 / 840;
const FOG_ARRIVAL_MS = 3600;

// A bank is wider than the page, enters from the side opposite to `direction`, and drifts `speed` page widths a second.
// During the exit the banks part, each by `exitYRatio` page heights.
const FOG_BANKS = [
  { direction: -1, speed: 0.018, centreYRatio: 0.3, exitYRatio: -0.6 },
  { direction: 1, speed: 0.034, centreYRatio: 0.66, exitYRatio: 0.6 },
];

export const createMistPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const { width, height } = layout;
  const fogHeight = Math.round(FOG_HEIGHT_RATIO * height);
  const wispCount = Math.min(MAX_WISP_COUNT, strokes.length);
  const landscapeWidth = Math.max(width, Math.round(LANDSCAPE_ASPECT_RATIO * height));
  return {
    landscapeRect: getCentredRect({ x: width / 2, y: height / 2 }, landscapeWidth, height),
    fogBanks: FOG_BANKS.map(({ direction, speed, centreYRatio, exitYRatio }) => ({
      rect: getCentredRect({ x: width / 2, y: centreYRatio * height }, FOG_WIDTH_RATIO * width, fogHeight),
      direction,
      speed,
      pageWidth: width,
      exitY: exitYRatio * height,
    })),
    groups: partitionStrokes(strokes, MAX_GROUP_COUNT).map((groupStrokes) => {
      const rect = getInkRect(groupStrokes);
      return { strokes: groupStrokes, rect, centre: getRectCentre(rect) };
    }),
    wisps: sampleInkPoints({ strokes, layout, count: wispCount, random }).map((point) => ({
      ...getBottomAnchoredBox(point, 60, Math.round(random(150, 220))),
      startMs: random(400, 2800),
      scaleX: random(0, 1) < 0.5 ? -1 : 1,
    })),
  };
};

export const getFogBankPose = ({ direction, speed, pageWidth, exitY }, { elapsedMs, intensity, exitProgress }) => {
  'worklet';
  const offset = lerp(-1.3, -0.15, getEasedProgress(elapsedMs, 0, FOG_ARRIVAL_MS)) + (speed * elapsedMs) / 1000;
  // Whole points avoid resampling a full-screen image.
  return { opacity: intensity, x: Math.round(direction * offset * pageWidth), y: Math.round(exitY * exitProgress) };
};

/** Returns the opacity of ink at `point` as thicker and thinner fog passes over it. */
export const getInkVisibility = (point, elapsedMs, intensity) => {
  'worklet';
  const density = Math.min(1, 1 + 0.22 * Math.sin(point.x / 170 + point.y / 110 - elapsedMs / 700));
  return 1 - density * getEasedProgress(elapsedMs - point.x, 700, 2600) * intensity;
};

export const getWispPose = ({ startMs, scaleX }, { elapsedMs, intensity }) => {
  'worklet';
  const age = (Math.max(0, elapsedMs - startMs) / 3600) % 1;
  return {
    opacity: 0.8 * getPulse(age, 0, 1) * intensity,
    x: 30 * age ** 2,
    angle: 0.7 * age,
    scaleX: scaleX * lerp(0.5, 1.3, age),
    scaleY: lerp(0.3, 1.3, age),
  };
};
