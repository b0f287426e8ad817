import { sortBy } from 'es-toolkit';
import { convertBoundsToRect, getPointBounds } from '../../ink/bounds.js';
import { getInkBounds, getSegmentLength, getStrokeBounds } from '../../ink/strokeGeometry.js';
import { joinCentreLinePaths } from '../../ink/strokePaths.js';

const MIN_COARSE_SEGMENT_LENGTH = 7;

/** Returns the bounds of `strokes` plus `padding`, in whole points so that ink at rest is not resampled. */
export const getInkRect = (strokes, padding = 4) => {
  const { left, top, width, height } = convertBoundsToRect(getInkBounds(strokes), padding);
  return { left: Math.floor(left), top: Math.floor(top), width: Math.ceil(width), height: Math.ceil(height) };
};

const getStrokeCentre = (stroke) => {
  const { minX, minY, maxX, maxY } = getStrokeBounds(stroke);
  return [(minX + maxX) / 2, (minY + maxY) / 2];
};

/** Splits `strokes` into at most `maxGroupCount` compact groups, by recursive bisection along the longer axis. */
export const partitionStrokes = (strokes, maxGroupCount) => {
  if (strokes.length <= maxGroupCount) {
    return strokes.map((stroke) => [stroke]);
  }
  if (maxGroupCount === 1) {
    return [strokes];
  }
  const { width, height } = convertBoundsToRect(getPointBounds(strokes.map(getStrokeCentre)));
  const axis = width > height ? 0 : 1;
  const sortedStrokes = sortBy(strokes, [(stroke) => getStrokeCentre(stroke)[axis]]);
  const firstGroupCount = Math.floor(maxGroupCount / 2);
  const splitIndex = Math.round((strokes.length * firstGroupCount) / maxGroupCount);
  return [
    ...partitionStrokes(sortedStrokes.slice(0, splitIndex), firstGroupCount),
    ...partitionStrokes(sortedStrokes.slice(splitIndex), maxGroupCount - firstGroupCount),
  ];
};

/** Drops every point that is nearer than `minDistance` to the previous kept point. The end points are kept. */
export const decimatePoints = (points, minDistance) => {
  const keptPoints = [points[0]];
  for (const point of points) {
    if (getSegmentLength(keptPoints.at(-1), point) >= minDistance) {
      keptPoints.push(point);
    }
  }
  return [...keptPoints, points.at(-1)];
};

/** Returns centre-line path data with few segments, which is much cheaper to stroke with a wide pen. */
export const getCoarsePath = (strokes) =>
  joinCentreLinePaths(strokes.map(({ points }) => ({ points: decimatePoints(points, MIN_COARSE_SEGMENT_LENGTH) })));
