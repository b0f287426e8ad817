import { partition, range } from 'es-toolkit';
import { getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getPulse } from './easing.js';
import { getInkRect, partitionStrokes } from './inkGroups.js';
import { getCentredRect, getRectCentre } from './placement.js';
import { createInkRandom } from './random.js';

const MAX_CELL_COUNT = 12;
const MAX_TUMBLING_STROKE_COUNT = 24;
const MIN_AIRBORNE_GROUP_COUNT = 36;
const LEAF_COUNT = 8;
const GUST_COUNT = 3;
const WIND_END_MS = 5600;
const LIFT_MS = 1100;
const SETTLE_MS = 2000;

/** Neighbouring strokes go to different groups, so that letters separate although the number of views is bounded. */
const splitIntoInterleavedGroups = (strokes) => partitionStrokes(strokes, MAX_CELL_COUNT)
  .flatMap((cell) => partition(cell, (stroke) => cell.indexOf(stroke) % 2 === 0))
  .filter((group) => group.length > 0);

/** Some strokes, evenly spaced in writing order, fly alone. */
const splitIntoAirborneGroups = (strokes) => {
  const stride = Math.ceil(strokes.length / MAX_TUMBLING_STROKE_COUNT);
  const singleStrokes = strokes.filter((_stroke, index) => index % stride === 0);
  const groupedStrokes = strokes.filter((_stroke, index) => index % stride !== 0);
  return [...singleStrokes.map((stroke) => [stroke]), ...splitIntoInterleavedGroups(groupedStrokes)];
};

/** Only a single stroke tumbles. A group is mostly empty space, which is costly to draw rotated. */
const createInkMotion = (strokes, { width, height }, random) => {
  const isTumbling = strokes.length === 1;
  const rect = getInkRect(strokes);
  const origin = getRectCentre(rect);
  return {
    rect,
    liftMs: 800 + (900 * origin.x) / width + random(0, 400),
    landingMs: 5800 + (700 * origin.x) / width + random(0, 400),
    driftX: lerp(origin.x, width * random(0.3, 0.88), 0.75) - origin.x,
    driftY: lerp(origin.y, height * random(0.15, 0.85), 0.7) - origin.y,
    loopRadius: random(0.07, 0.22) * width,
    loopSpeed: random(0.0016, 0.003),
    spinSpeed: isTumbling ? random(-0.003, 0.003) : 0,
    midFlightAngle: isTumbling ? random(-Math.PI, Math.PI) : 0,
    airborneScale: isTumbling ? 1.8 : random(0.4, 0.6),
    phase: random(0, 2 * Math.PI),
  };
};

export const createGalePlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  // A crossing is a sprite that starts left of the page and crosses it once every `periodMs`.
  const createCrossing = ({ y, width, height, periodMs }) => ({
    rect: getCentredRect({ x: -width / 2, y }, Math.round(width), Math.round(height)),
    distance: layout.width + width,
    startMs: random(0, periodMs),
    periodMs,
    phase: random(0, 2 * Math.PI),
  });
  const getRowY = (index, count) => ((index + random(0.2, 0.8)) * layout.height) / count;
  const addMotion = (group) => ({ strokes: group, motion: createInkMotion(group, layout, random) });
  const groups = splitIntoAirborneGroups(strokes);
  // Faint copies of the strokes fill the air on a page that has little ink.
  const copyCount = groups.length > 0 ? Math.max(0, MIN_AIRBORNE_GROUP_COUNT - groups.length) : 0;
  return {
    groups: groups.map(addMotion),
    copies: range(copyCount).map((index) => addMotion(groups[index % groups.length])),
    paperWave: createCrossing({ y: layout.height / 2, width: 280, height: layout.height, periodMs: 1000 }),
    gusts: range(GUST_COUNT).map((index) =>
      createCrossing({ y: getRowY(index, GUST_COUNT), width: 460, height: 128, periodMs: random(1100, 1700) })),
    leaves: range(LEAF_COUNT).map((index) => {
      const size = random(46, 92);
      return createCrossing({ y: getRowY(index, LEAF_COUNT), width: size, height: size, periodMs: random(1400, 2400) });
    }),
  };
};

const getLift = ({ liftMs, landingMs }, elapsedMs) => {
  'worklet';
  return getEasedProgress(elapsedMs - liftMs, 0, LIFT_MS) - getEasedProgress(elapsedMs - landingMs, -SETTLE_MS, 0);
};

export const getBlownInkPose = (motion, { elapsedMs, intensity }) => {
  'worklet';
  const { liftMs, landingMs, driftX, driftY, loopRadius, loopSpeed, spinSpeed, airborneScale, phase } = motion;
  const lift = getLift(motion, elapsedMs) * intensity;
  const jitter = intensity * getPulse(elapsedMs - liftMs, -900, 500) * Math.sin(elapsedMs / 34 + phase);
  const loopAngle = phase - loopSpeed * elapsedMs;
  return {
    x: lift * (driftX + loopRadius * Math.cos(loopAngle)) + 2 * jitter,
    y: lift * (driftY + 0.7 * loopRadius * Math.sin(loopAngle)),
    angle: lift * (motion.midFlightAngle + spinSpeed * (elapsedMs - (liftMs + landingMs) / 2)),
    scale: lerp(1, airborneScale, lift),
  };
};

export const getInkCopyPose = (motion, time) => {
  'worklet';
  const opacity = 0.4 * getLift(motion, time.elapsedMs) * time.intensity;
  return { ...getBlownInkPose(motion, time), opacity, scale: 1 };
};

/** Returns the 0..1 position within the current crossing, or 0 after the last crossing that starts in the wind. */
const getCrossingProgress = ({ startMs, periodMs }, elapsedMs) => {
  'worklet';
  const crossingCount = Math.round((WIND_END_MS - startMs) / periodMs);
  return (crossingCount * getProgress(elapsedMs - startMs, 0, crossingCount * periodMs)) % 1;
};

export const getGustPose = (crossing, { elapsedMs, intensity }) => {
  'worklet';
  const progress = getCrossingProgress(crossing, elapsedMs);
  const opacity = Math.min(1, 2 * getPulse(progress, 0, 1)) * intensity;
  return { opacity, x: Math.round(progress * crossing.distance) };
};

export const getLeafPose = (crossing, { elapsedMs, intensity }) => {
  'worklet';
  const progress = getCrossingProgress(crossing, elapsedMs);
  return {
    opacity: progress > 0 ? intensity : 0,
    x: progress * crossing.distance,
    y: 80 * Math.sin(elapsedMs / 330 + crossing.phase),
    angle: elapsedMs / 210 + crossing.phase,
    scaleX: 0.65 + 0.35 * Math.cos(elapsedMs / 120 + crossing.phase),
  };
};
