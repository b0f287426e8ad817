import { getPointBounds } from './bounds.js';

// Above the median, because dots and crossbars can make up two thirds of the strokes, as in "I".
const LETTER_HEIGHT_QUANTILE = 0.75;

export const MIN_LETTER_HEIGHT_PIXELS = 4;
// In letter heights.
export const MAX_MARK_HEIGHT = 0.38;

/** Returns the mean y weighted by arc length, which ascenders and descenders move less than the bounds' centre. */
const getCentroidY = (points) => {
  let totalLength = 0;
  let weightedSum = 0;
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const length = Math.abs(end[0] - start[0]) + Math.abs(end[1] - start[1]);
    totalLength += length;
    weightedSum += length * (start[1] + end[1]) / 2;
  }
  return totalLength > 0 ? weightedSum / totalLength : points[0][1];
};

/** Measures one stroke. `index` is its index in the page. A stroke with no points counts as a dot at the origin. */
export const measureStroke = (strokePoints, index) => {
  const points = strokePoints.length > 0 ? strokePoints : [[0, 0]];
  const bounds = getPointBounds(points);
  return {
    index,
    points,
    bounds,
    width: bounds.maxX - bounds.minX,
    height: bounds.maxY - bounds.minY,
    centreX: (bounds.minX + bounds.maxX) / 2,
    centreY: getCentroidY(points),
  };
};

/** Returns the height of a typical letter among measured `strokes`: between the x-height and the capital height. */
export const estimateLetterHeight = (strokes) => {
  const heights = strokes.map((stroke) => stroke.height).sort((first, second) => first - second);
  return Math.max(MIN_LETTER_HEIGHT_PIXELS, heights[Math.floor(heights.length * LETTER_HEIGHT_QUANTILE)]);
};
