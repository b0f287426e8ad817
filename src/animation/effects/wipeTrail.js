import { getDistance, lerp } from '../../utils/math.js';
import { getEasedProgress } from './easing.js';

// A trail is the recent path of a drag, as a list of marks { x, y, createdMs }, newest first.
export const MAX_MARK_COUNT = 20;
const MARK_HOLD_MS = 1800;
const MARK_LIFETIME_MS = 4000;
const TAPERED_MARK_COUNT = 5;

/** Returns `trail` with a mark for every `spacing` points between its newest mark and `point`. */
export const extendTrail = (trail, point, { spacing, elapsedMs, isDragStart }) => {
  'worklet';
  const marks = [...trail];
  if (isDragStart || marks.length === 0) {
    marks.unshift({ x: point.x, y: point.y, createdMs: elapsedMs });
  }
  while (getDistance(marks[0], point) >= spacing) {
    const { x, y } = marks[0];
    const fraction = spacing / getDistance(marks[0], point);
    marks.unshift({ x: lerp(x, point.x, fraction), y: lerp(y, point.y, fraction), createdMs: elapsedMs });
  }
  return marks.slice(0, MAX_MARK_COUNT);
};

/** Returns 1 for a new mark, falling to 0 as it ages or nears the end of the trail. */
export const getMarkStrength = (trail, markIndex, elapsedMs) => {
  'worklet';
  if (markIndex >= trail.length) {
    return 0;
  }
  const ageFade = getEasedProgress(elapsedMs - trail[markIndex].createdMs, MARK_LIFETIME_MS, MARK_HOLD_MS);
  return ageFade * getEasedProgress(markIndex, MAX_MARK_COUNT, MAX_MARK_COUNT - TAPERED_MARK_COUNT);
};

/** Returns how strongly `trail` covers `point`, from 0 to 1. A mark has no effect beyond `radius`. */
export const getTrailCoverage = (trail, point, radius, elapsedMs) => {
  'worklet';
  return trail.reduce((coverage, mark, markIndex) => {
    const proximity = getEasedProgress(getDistance(mark, point), radius, radius / 2);
    return Math.max(coverage, proximity * getMarkStrength(trail, markIndex, elapsedMs));
  }, 0);
};
