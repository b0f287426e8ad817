import { expect, test } from 'vitest';
import { extendTrail, getTrailCoverage, MAX_MARK_COUNT } from '../../../src/animation/effects/wipeTrail.js';

const ORIGIN = { x: 0, y: 0 };
const options = { spacing: 50, elapsedMs: 0, isDragStart: false };
const startedTrail = extendTrail([], ORIGIN, options);

test('a fast drag leaves evenly spaced marks', () => {
  const trail = extendTrail(startedTrail, { x: 160, y: 0 }, options);
  expect(trail.map(({ x }) => Math.round(x))).toEqual([150, 100, 50, 0]);
});

test('a new drag is not joined to the previous one', () => {
  expect(extendTrail(startedTrail, { x: 500, y: 0 }, { ...options, isDragStart: true })).toHaveLength(2);
});

test('the number of marks is bounded', () => {
  expect(extendTrail(startedTrail, { x: 9000, y: 0 }, options)).toHaveLength(MAX_MARK_COUNT);
});

test.each([
  ['under a new mark', ORIGIN, 0, 1],
  ['outside the radius', { x: 101, y: 0 }, 0, 0],
  ['under an expired mark', ORIGIN, 10_000, 0],
])('coverage %s', (_description, point, elapsedMs, expectedCoverage) => {
  expect(getTrailCoverage(startedTrail, point, 100, elapsedMs)).toBe(expectedCoverage);
});
