import { getDistance } from '../utils/math.js';

// A segment costs length × (HAIRLINE_COST + radius / SHADE_RADIUS) font units, so shaded strokes are slower.
const HAIRLINE_COST = 0.7;
const SHADE_RADIUS = 35;
const PEN_LIFT_COST = 90;
const COST_PER_MS = 30;

const getSegmentCost = (start, end) => (
  getDistance(start, end) * (HAIRLINE_COST + (start.radius + end.radius) / 2 / SHADE_RADIUS)
);

/** Adds to each point of `strokes` the `time`, in milliseconds, at which the pen reaches it. */
export const addStrokeTimes = (strokes) => {
  let cost = 0;
  return strokes.map((points) => points.map((point, index) => {
    cost += index === 0 ? PEN_LIFT_COST : getSegmentCost(points[index - 1], point);
    return { ...point, time: cost / COST_PER_MS };
  }));
};

export const getStrokesDuration = (timedStrokes) => timedStrokes.at(-1)?.at(-1).time ?? 0;
