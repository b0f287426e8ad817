const GRID_SIZE = 64;
const EMPTY_BOUNDS = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };

export const getPointBounds = (points) => {
  const bounds = { ...EMPTY_BOUNDS };
  for (const point of points) {
    bounds.minX = Math.min(bounds.minX, point[0]);
    bounds.minY = Math.min(bounds.minY, point[1]);
    bounds.maxX = Math.max(bounds.maxX, point[0]);
    bounds.maxY = Math.max(bounds.maxY, point[1]);
  }
  return bounds;
};

export const mergeBounds = (boundsList) => boundsList.reduce((merged, bounds) => ({
  minX: Math.min(merged.minX, bounds.minX),
  minY: Math.min(merged.minY, bounds.minY),
  maxX: Math.max(merged.maxX, bounds.maxX),
  maxY: Math.max(merged.maxY, bounds.maxY),
}), EMPTY_BOUNDS);

/** Converts bounds to {left, top, width, height}, grown by `padding` on every side. */
export const convertBoundsToRect = ({ minX, minY, maxX, maxY }, padding = 0) => ({
  left: minX - padding,
  top: minY - padding,
  width: maxX - minX + 2 * padding,
  height: maxY - minY + 2 * padding,
});

/** Like convertBoundsToRect, but grown to whole grid cells, so that the result seldom changes as ink is added. */
export const snapBoundsToGrid = ({ minX, minY, maxX, maxY }, padding) => {
  const snapDown = (value) => Math.floor((value - padding) / GRID_SIZE) * GRID_SIZE;
  const snapUp = (value) => Math.ceil((value + padding) / GRID_SIZE) * GRID_SIZE;
  return convertBoundsToRect({ minX: snapDown(minX), minY: snapDown(minY), maxX: snapUp(maxX), maxY: snapUp(maxY) });
};
