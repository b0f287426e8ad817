import { partition } from 'es-toolkit';
import fc from 'fast-check';
import { getPointBounds } from '../../src/ink/bounds.js';

const coordinateArbitrary = fc.integer({ min: -50, max: 1200 });

/** Any page, including empty strokes, single points and tiny or page-sized strokes. */
export const pageArbitrary = fc.array(
  fc.tuple(fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary)), fc.constantFrom(0.001, 0.03, 1))
    .map(([points, scale]) => points.map(([x, y]) => [points[0][0] + scale * x, points[0][1] + scale * y])),
  { maxLength: 25 },
);

export const rotateStrokes = (strokes, degrees) => {
  const cosine = Math.cos(degrees * Math.PI / 180);
  const sine = Math.sin(degrees * Math.PI / 180);
  return strokes.map((points) => points.map(([x, y]) => [x * cosine - y * sine, x * sine + y * cosine]));
};

/** Moves dots and crossbars to the end of the pen order. */
export const deferMarks = (strokes) => partition(strokes, (points) => {
  const { minY, maxY } = getPointBounds(points);
  return maxY - minY > 5;
}).flat();
