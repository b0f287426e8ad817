import { clamp, lerp } from '../utils/math.js';
import { memoizeByObject } from '../utils/memoizeByObject.js';
import { getPointBounds, mergeBounds } from './bounds.js';

const FIT_MARGIN_FRACTION = 0.06;

export const getStrokeBounds = memoizeByObject((stroke) => getPointBounds(stroke.points));

export const getInkBounds = (strokes) => mergeBounds(strokes.map((stroke) => getStrokeBounds(stroke)));

/** Returns the uniform scale, at most 1, at which all `strokes` are visible in a window of the given size. */
export const getFitScale = (strokes, { width, height }) => {
  const { maxX, maxY } = getInkBounds(strokes);
  const getAxisScale = (extent, size) => (extent > size ? (size * (1 - FIT_MARGIN_FRACTION)) / extent : 1);
  return Math.min(getAxisScale(maxX, width), getAxisScale(maxY, height));
};

export const scalePoints = (points, scale) => points.map(([x, y, pressure]) => [x * scale, y * scale, pressure]);

/** Returns `strokes` in window coordinates. */
export const fitStrokes = (strokes, windowSize) => {
  const scale = getFitScale(strokes, windowSize);
  return scale === 1 ? strokes : strokes.map((stroke) => ({ ...stroke, points: scalePoints(stroke.points, scale) }));
};

/** Returns the distance between two [x, y] points. */
export const getSegmentLength = (start, end) => Math.hypot(end[0] - start[0], end[1] - start[1]);

const getDistanceToSegment = ([x, y], [startX, startY], [endX, endY]) => {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
  const fraction = clamp(((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength, 0, 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
};

const isStrokeNearPoint = (stroke, target, radius) => {
  const { minX, minY, maxX, maxY } = getStrokeBounds(stroke);
  if (
    target[0] < minX - radius
    || target[0] > maxX + radius
    || target[1] < minY - radius
    || target[1] > maxY + radius
  ) {
    return false;
  }
  const { points } = stroke;
  return points.some((point, index) => getDistanceToSegment(target, point, points[index + 1] ?? point) <= radius);
};

/** Returns the strokes within `radius` of the straight line from `start` to `end`. */
export const findStrokesAlongSegment = (strokes, [start, end], radius) => {
  const stepCount = Math.max(1, Math.ceil(getSegmentLength(start, end) / radius));
  const samples = Array.from({ length: stepCount + 1 }, (_value, step) => [
    lerp(start[0], end[0], step / stepCount),
    lerp(start[1], end[1], step / stepCount),
  ]);
  return strokes.filter((stroke) => samples.some((sample) => isStrokeNearPoint(stroke, sample, radius)));
};
