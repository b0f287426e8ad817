import { clamp } from 'es-toolkit';
import { getPointBounds, mergeBounds } from '../../src/ink/bounds.js';
import { getSegmentLength } from '../../src/ink/strokeGeometry.js';

const BIN_COUNT = 64;
const TOP_QUANTILE = 0.15;
const BOTTOM_QUANTILE = 0.9;

const forEachSegment = (pointLists, visitSegment) => {
  for (const points of pointLists) {
    for (let index = 1; index < points.length; index += 1) {
      visitSegment(points[index - 1], points[index]);
    }
  }
};

/**
 * Finds the horizontal band that holds most of the ink of level `pointLists`: about the x-height in lower-case writing.
 * It is at least `minHeight` tall.
 */
export const findCoreBand = (pointLists, minHeight) => {
  const { minY, maxY } = mergeBounds(pointLists.map(getPointBounds));
  const binHeight = Math.max(maxY - minY, minHeight) / BIN_COUNT;
  const cumulativeLengths = new Float64Array(BIN_COUNT + 1);
  forEachSegment(pointLists, (start, end) => {
    const firstBin = Math.round((Math.min(start[1], end[1]) - minY) / binHeight);
    const lastBin = Math.round((Math.max(start[1], end[1]) - minY) / binHeight);
    const lengthPerBin = getSegmentLength(start, end) / (lastBin - firstBin + 1);
    for (let bin = firstBin; bin <= lastBin; bin += 1) {
      cumulativeLengths[bin] += lengthPerBin;
    }
  });
  for (let bin = 1; bin <= BIN_COUNT; bin += 1) {
    cumulativeLengths[bin] += cumulativeLengths[bin - 1];
  }
  const getQuantileY = (quantile) => (
    minY + binHeight * cumulativeLengths.findIndex((length) => length >= quantile * cumulativeLengths[BIN_COUNT])
  );
  const top = getQuantileY(TOP_QUANTILE);
  return { top, bottom: Math.max(top + minHeight, getQuantileY(BOTTOM_QUANTILE)) };
};

/** Returns the mean number of times that a horizontal line within the band crosses ink: about two for each letter. */
export const countCrossings = (pointLists, { top, bottom }) => {
  let verticalLength = 0;
  forEachSegment(pointLists, (start, end) => {
    verticalLength += Math.abs(clamp(end[1], top, bottom) - clamp(start[1], top, bottom));
  });
  return verticalLength / (bottom - top);
};
