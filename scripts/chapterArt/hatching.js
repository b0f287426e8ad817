import { clamp } from '../../src/utils/math.js';
import { createPolygon, getPathBounds, rotatePoint, transformPath } from './paths.js';

const SAMPLE_STEP = 5;

/**
 * Returns parallel lines of varying width that cover `path`'s bounds at `angle` degrees.
 * `getCoverage(x, y)` is the line width as a fraction of `spacing`; `getOffset(x, y)` displaces the line sideways.
 */
export const createHatching = (path, { angle, spacing, getCoverage, getOffset }) => {
  const { left, right, top, bottom } = getPathBounds(transformPath(path, { rotation: -angle }));
  const lines = [];
  for (let row = top; row <= bottom + spacing; row += spacing) {
    const upperEdge = [];
    const lowerEdge = [];
    for (let column = left; column <= right + SAMPLE_STEP; column += SAMPLE_STEP) {
      const [x, y] = rotatePoint([column, row], angle);
      const halfWidth = (clamp(getCoverage(x, y), 0, 1.05) * spacing) / 2;
      const centre = row + getOffset(x, y);
      upperEdge.push(rotatePoint([column, centre - halfWidth], angle));
      lowerEdge.unshift(rotatePoint([column, centre + halfWidth], angle));
    }
    lines.push(createPolygon([...upperEdge, ...lowerEdge]));
  }
  return lines.join('');
};
