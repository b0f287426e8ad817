import { range } from 'es-toolkit';
import { getDistance, getProgress, lerp } from '../../utils/math.js';
import { getEasedProgress, getEaseOutProgress, getPulse } from './easing.js';
import { getInkRect, partitionStrokes } from './inkGroups.js';
import { getCentredRect, getPageRect, getRectCentre } from './placement.js';
import { createInkRandom } from './random.js';

const MAX_GROUP_COUNT = 72;
const RIPPLE_COUNT = 3;
const SINK_MS = 2600;
const SINK_ANGLE = 2.2 * Math.PI;
const SPIRAL_START_DEPTH = 0.3;
const VORTEX_CLOSE_START_MS = 4000;
const VORTEX_CLOSE_END_MS = 5000;

export const createHidePlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const centre = getRectCentre(getPageRect(layout));
  const maxRadius = Math.hypot(centre.x, centre.y);
  const vortexRect = getCentredRect(centre, Math.min(540, layout.width, layout.height));
  return {
    vortex: { rect: vortexRect },
    escutcheon: { rect: getCentredRect(centre, 280) },
    ripples: range(RIPPLE_COUNT).map((index) => ({ rect: vortexRect, startMs: 4700 + 750 * index })),
    groups: partitionStrokes(strokes, MAX_GROUP_COUNT).map((groupStrokes) => {
      const rect = getInkRect(groupStrokes);
      const origin = getRectCentre(rect);
      const radius = getDistance(origin, centre);
      const bearing = Math.atan2(origin.y - centre.y, origin.x - centre.x);
      const startMs = 300 + (1500 * radius) / maxRadius + random(0, 260);
      return { strokes: groupStrokes, motion: { rect, radius, bearing, startMs } };
    }),
  };
};

/** Ink is drawn towards the page's centre, and then spirals into it. The exit runs the spiral backwards. */
export const getSinkingInkPose = ({ radius, bearing, startMs }, { elapsedMs, intensity }) => {
  'worklet';
  const depth = getProgress(elapsedMs - startMs, 0, SINK_MS) * intensity;
  const angle = SINK_ANGLE * getProgress(depth, SPIRAL_START_DEPTH, 1) ** 1.7;
  const currentRadius = radius * (1 - getEasedProgress(depth, 0, 1.1));
  return {
    opacity: getProgress(depth, 1, 0.85),
    x: currentRadius * Math.cos(bearing + angle) - radius * Math.cos(bearing),
    y: currentRadius * Math.sin(bearing + angle) - radius * Math.sin(bearing),
    angle,
    scale: lerp(1, 0.15, depth ** 1.3),
  };
};

export const getVortexPose = (_motion, { elapsedMs, intensity }) => {
  'worklet';
  const opening = getEaseOutProgress(elapsedMs, 0, 2000)
    - getEasedProgress(elapsedMs, VORTEX_CLOSE_START_MS, VORTEX_CLOSE_END_MS);
  return { opacity: Math.min(1, 3 * opening) * intensity, angle: (elapsedMs / 800) ** 1.4, scale: opening };
};

export const getRipplePose = ({ startMs }, { elapsedMs, intensity }) => {
  'worklet';
  const spread = getProgress(elapsedMs - startMs, 0, 2200) ** 0.7;
  return { opacity: getPulse(spread, 0, 1) * intensity, scale: spread };
};

export const getEscutcheonPose = (_motion, { elapsedMs, intensity, exitProgress }) => {
  'worklet';
  const entrance = getEaseOutProgress(elapsedMs - VORTEX_CLOSE_END_MS, -350, 900);
  return {
    opacity: entrance * intensity,
    angle: (entrance - 1 - exitProgress) * (Math.PI / 2),
    scale: lerp(0.4, 1, entrance),
  };
};
