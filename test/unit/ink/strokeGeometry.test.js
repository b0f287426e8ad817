import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findStrokesAlongSegment, fitStrokes, getFitScale, getInkBounds } from '../../../src/ink/strokeGeometry.js';

const VERTICAL_STROKE = { points: [[100, 0, 0.5], [100, 200, 0.5]] };

test('case 5: fitted strokes lie inside any window', () => {
  const side = fc.integer({ min: 300, max: 1400 });
  const pointList = fc.array(fc.tuple(fc.nat(3000), fc.nat(3000)), { minLength: 1 });
  fc.assert(fc.property(pointList, side, side, (points, width, height) => {
    const { maxX, maxY } = getInkBounds(fitStrokes([{ points }], { width, height }));
    expect(maxX).toBeLessThanOrEqual(width);
    expect(maxY).toBeLessThanOrEqual(height);
  }));
});

test('strokes that already fit are not scaled', () => {
  expect(getFitScale([VERTICAL_STROKE], { width: 100, height: 200 })).toBe(1);
});

test('a fast eraser movement hits a stroke between its two samples', () => {
  expect(findStrokesAlongSegment([VERTICAL_STROKE], [[0, 100], [300, 100]], 12)).toEqual([VERTICAL_STROKE]);
});

test('the eraser misses a stroke outside its radius', () => {
  expect(findStrokesAlongSegment([VERTICAL_STROKE], [[113, 0], [113, 200]], 12)).toEqual([]);
});
