import { clamp, getDistance, lerp } from '../../utils/math.js';
import { getEasedProgress, getPulse } from './easing.js';
import { getCoarsePath, getInkRect, partitionStrokes } from './inkGroups.js';
import { getCentredRect, getPageRect, getRectCentre, sampleInkPoints } from './placement.js';
import { createInkRandom } from './random.js';

const MAX_GROUP_COUNT = 20;
const MOTE_COUNT = 40;
const HALO_PADDING = 26;
const FIRST_IGNITION_MS = 600;
const LAST_IGNITION_MS = 2400;
const IGNITION_MS = 700;

export const createGlowPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const inkRect = strokes.length > 0 ? getInkRect(strokes) : getPageRect(layout);
  const inkDiagonal = Math.hypot(inkRect.width, inkRect.height);
  const getIgnitionMs = (point) =>
    lerp(FIRST_IGNITION_MS, LAST_IGNITION_MS, getDistance(point, { x: inkRect.left, y: inkRect.top }) / inkDiagonal);
  // Motes travel further from a small patch of ink, so that they still fill the page.
  const moteRange = clamp(layout.width / 2 - inkDiagonal / 2, 150, 520);
  return {
    rays: { rect: getCentredRect(getRectCentre(inkRect), Math.round(1.1 * Math.max(layout.width, layout.height))) },
    groups: partitionStrokes(strokes, MAX_GROUP_COUNT).map((groupStrokes) => {
      const rect = getInkRect(groupStrokes, HALO_PADDING);
      const motion = { rect, ignitionMs: getIgnitionMs(getRectCentre(rect)) };
      return { strokes: groupStrokes, haloPath: getCoarsePath(groupStrokes), motion };
    }),
    motes: sampleInkPoints({ strokes, layout, count: MOTE_COUNT, random }).map((point) => ({
      rect: getCentredRect(point, Math.round(random(16, 52))),
      startMs: getIgnitionMs(point) + random(0, 1800),
      lifetimeMs: random(2600, 4600),
      driftX: moteRange * (random(-1, 1) + 1 - (2 * point.x) / layout.width),
      driftY: moteRange * (random(-0.9, 0.5) + 1 - (2 * point.y) / layout.height),
      phase: random(0, 2 * Math.PI),
    })),
  };
};

export const getLitInkPose = ({ ignitionMs }, { elapsedMs, intensity }) => {
  'worklet';
  const ageMs = elapsedMs - ignitionMs;
  const brightness = 0.88 + 0.12 * Math.cos((ageMs - IGNITION_MS) / 320);
  return { opacity: getEasedProgress(ageMs, 0, IGNITION_MS) * brightness * intensity };
};

export const getRaysPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  const brightness = 0.85 + 0.15 * Math.sin(elapsedMs / 520);
  const ignition = getEasedProgress(elapsedMs, FIRST_IGNITION_MS, LAST_IGNITION_MS + IGNITION_MS);
  return { opacity: ignition * brightness * intensity };
};

export const getMotePose = ({ startMs, lifetimeMs, driftX, driftY, phase }, { elapsedMs, intensity }) => {
  'worklet';
  const age = (Math.max(0, elapsedMs - startMs) / lifetimeMs) % 1;
  const brightness = 0.8 + 0.2 * Math.sin(elapsedMs / 130 + phase);
  return {
    opacity: Math.sqrt(getPulse(age, 0, 1)) * brightness * intensity,
    x: age * (driftX + 26 * Math.sin(7 * age + phase)),
    y: age * (driftY - 70 * age),
  };
};
