import { getEasedProgress, getPulse } from '../effects/easing.js';
import { getCentredRect, sampleInkPoints } from '../effects/placement.js';
import { createInkRandom } from '../effects/random.js';

const SPARK_COUNT = 36;
const TRACE_MS = 1300;
const SPARK_LIFETIME_MS = 1300;

/** Returns sparks that run along `strokes` in the order in which they were drawn. */
export const createSparks = (strokes, layout) => {
  const random = createInkRandom(strokes);
  return sampleInkPoints({ strokes, layout, count: SPARK_COUNT, random }).map((point, index) => ({
    rect: getCentredRect(point, Math.round(random(12, 30))),
    startMs: TRACE_MS * index / SPARK_COUNT,
    driftX: random(-30, 30),
    driftY: random(-70, -20),
  }));
};

export const getSparkPose = ({ startMs, driftX, driftY }, { elapsedMs, exitProgress }) => {
  'worklet';
  const endMs = startMs + SPARK_LIFETIME_MS;
  const drift = getEasedProgress(elapsedMs, startMs, endMs) ** 2;
  const brightness = getPulse(elapsedMs, startMs, endMs);
  const opacity = brightness * (1 - exitProgress);
  return { x: driftX * drift, y: driftY * drift, scale: 0.4 + 0.6 * brightness, opacity };
};

export const getHandwritingPose = (_motion, { intensity }) => {
  'worklet';
  return { opacity: 1 - 0.86 * intensity };
};
