import { range } from 'es-toolkit';
import { convertBoundsToRect, getPointBounds } from '../../ink/bounds.js';
import { lerp } from '../../utils/math.js';

// Stem coordinates have their origin at the root, and the tip at (0, -length).
const SAMPLE_COUNT = 24;
const LEAF_SPACING = 34;
const PADDING = 2;

export const getStemPoint = ({ length, bend, wave }, fraction) => ({
  x: bend * Math.sin(Math.PI * fraction) + wave * Math.sin(2 * Math.PI * fraction),
  y: -length * fraction,
});

const getEdgePoints = (curve, side) => range(SAMPLE_COUNT + 1).map((index) => {
  const { x, y } = getStemPoint(curve, index / SAMPLE_COUNT);
  return [x + side * lerp(0.6, 1.6, Math.sin((Math.PI * index) / SAMPLE_COUNT)), y];
});

/** Returns the outline, leaves and bounds of a stem. `curve` is { length, bend, wave } in points. */
export const createStem = (curve, random) => {
  const outlinePoints = [...getEdgePoints(curve, -1), ...getEdgePoints(curve, 1).reverse()];
  const leafCount = Math.max(3, Math.round((0.6 * curve.length) / LEAF_SPACING));
  const leaves = range(leafCount).map((index) => ({
    ...getStemPoint(curve, lerp(0.26, 0.9, (index + random(0, 0.5)) / leafCount)),
    side: index % 2 === 0 ? 1 : -1,
    size: random(28, 44),
    isTendril: index % 5 === 2,
  }));
  const leafTips = leaves.map(({ x, y, side, size }) => [x + side * size, y - size]);
  return {
    path: `M${outlinePoints.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`,
    leaves,
    rect: convertBoundsToRect(getPointBounds([...outlinePoints, ...leafTips]), PADDING),
  };
};
