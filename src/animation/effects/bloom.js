import { minBy } from 'es-toolkit';
import { clamp, getDistance, getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getEaseOutProgress, getPulse } from './easing.js';
import { getCentredRect, sampleInkPoints, scatterPoints } from './placement.js';
import { createInkRandom } from './random.js';
import { createStem, getStemPoint } from './stemGeometry.js';

const PLANT_COUNT = 12;
const ROOT_CANDIDATE_COUNT = 60;
const PREFERRED_STEM_LENGTH = 170;
const MIN_STEM_LENGTH = 90;
const MAX_STEM_LENGTH = 520;
// Growth and then a breeze cross the page. These are their [left edge, right edge] arrival times.
const GROWTH_ARRIVAL_MS = [0, 2000];
const BREEZE_ARRIVAL_MS = [3800, 6700];
const SWAY_MS = 1600;
const PETAL_FALL_MS = 2000;

const createFlower = ({ curve, stemRect, fraction, size, openingMs }) => {
  const { x, y } = getStemPoint(curve, fraction);
  return { rect: getCentredRect({ x: x - stemRect.left, y: y - stemRect.top }, Math.round(size)), openingMs };
};

const createPlant = ({ root, target, pageWidth, random }) => {
  const startMs = lerp(...GROWTH_ARRIVAL_MS, target.x / pageWidth);
  const length = clamp(getDistance(root, target), MIN_STEM_LENGTH, MAX_STEM_LENGTH);
  const curve = { length, bend: random(-1.9, 1.9) * Math.sqrt(length), wave: random(-1, 1) * Math.sqrt(length) };
  const stem = createStem(curve, random);
  const stemRect = stem.rect;
  const growthMs = 1400 + 1.5 * length;
  const openingMs = startMs + 0.6 * growthMs;
  const heading = Math.atan2(target.x - root.x, root.y - target.y);
  return {
    stem,
    tip: { x: root.x + length * Math.sin(heading), y: root.y - length * Math.cos(heading) },
    motion: {
      rect: { ...stemRect, left: root.x + stemRect.left, top: root.y + stemRect.top },
      pivot: { x: -stemRect.left, y: -stemRect.top },
      heading,
      startMs,
      growthMs,
      curlAngle: 0.7 * Math.sign(curve.bend),
      breezeMs: lerp(...BREEZE_ARRIVAL_MS, target.x / pageWidth),
      swayAngle: (26 * Math.cos(heading)) / length,
    },
    flowers: [
      createFlower({ curve, stemRect, fraction: random(0.5, 0.7), size: random(32, 50), openingMs: openingMs + 600 }),
      createFlower({ curve, stemRect, fraction: 1, size: random(66, 104) + length / 18, openingMs }),
    ],
  };
};

/** Flower heads are spread over the page, and each stem starts from the ink nearest to the point below its head. */
export const createBloomPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const { width, height } = layout;
  const targetRect = { left: 0.09 * width, top: 0.05 * height, width: 0.8 * width, height: 0.72 * height };
  const plants = scatterPoints(targetRect, PLANT_COUNT, random).map((target) => {
    const idealRoot = { x: target.x + random(-70, 70), y: target.y + PREFERRED_STEM_LENGTH };
    const candidates = sampleInkPoints({ strokes, layout, count: ROOT_CANDIDATE_COUNT, random });
    // The random factor stops all the stems of a single word from sharing one root.
    const root = minBy(candidates, (candidate) => getDistance(candidate, idealRoot) * random(1, 4));
    return createPlant({ root, target, pageWidth: width, random });
  });
  const petals = plants.map(({ tip, motion }) => ({
    rect: getCentredRect(tip, Math.round(random(18, 28))),
    startMs: motion.breezeMs,
    driftX: random(30, 170),
    phase: random(0, 2 * Math.PI),
  }));
  return { plants, petals };
};

/** Returns a lean with the breeze, up to 1, followed by a smaller recoil. It is 0 outside 0..SWAY_MS. */
const getSway = (ageMs) => {
  'worklet';
  return getPulse(ageMs, 0, 0.7 * SWAY_MS) - 0.4 * getPulse(ageMs, 0.4 * SWAY_MS, SWAY_MS);
};

export const getPlantPose = (motion, { elapsedMs, intensity }) => {
  'worklet';
  const { heading, startMs, growthMs, curlAngle, breezeMs, swayAngle } = motion;
  const growth = getEasedProgress(elapsedMs - startMs, 0, growthMs) * intensity;
  const sway = swayAngle * getSway(elapsedMs - breezeMs);
  return { opacity: growth > 0 ? 1 : 0, angle: heading + curlAngle * (1 - growth) + sway, scale: growth };
};

export const getFlowerPose = ({ openingMs }, { elapsedMs }) => {
  'worklet';
  const opening = getEaseOutProgress(elapsedMs - openingMs, 0, 1600);
  return { angle: 1.2 * opening, scaleX: lerp(0.12, 1, opening), scaleY: lerp(0.22, 0.94, opening) };
};

export const getPetalPose = ({ startMs, driftX, phase }, { elapsedMs, intensity }) => {
  'worklet';
  const age = getProgress(elapsedMs - startMs, 0, PETAL_FALL_MS);
  return {
    opacity: Math.min(1, 5 * getPulse(age, 0, 1)) * intensity,
    x: age * (driftX + 36 * Math.sin(9 * age + phase)),
    y: 260 * age ** 1.3,
    angle: phase + 5 * age,
    scaleX: 0.7 + 0.3 * Math.cos(14 * age),
  };
};
