import { clamp } from '../utils/math.js';

const MAX_SLANT = 0.7;
// Chords of this length, in letter heights, ignore the jitter between neighbouring points.
const CHORD_LENGTH = 0.25;

/** Returns the mean dx/dy of the near-vertical chords in `pointLists`. Writing that leans right is negative. */
export const estimateSlant = (pointLists, letterHeight) => {
  const minSquaredLength = (CHORD_LENGTH * letterHeight) ** 2;
  let totalX = 0;
  let totalY = 0;
  for (const points of pointLists) {
    let chordStart = points[0];
    for (const point of points) {
      const deltaX = point[0] - chordStart[0];
      const deltaY = point[1] - chordStart[1];
      if (deltaX * deltaX + deltaY * deltaY >= minSquaredLength) {
        // Only downstrokes count: the upstrokes that join letters lean further than the letters do.
        if (deltaY > Math.abs(deltaX)) {
          totalX += deltaX;
          totalY += deltaY;
        }
        chordStart = point;
      }
    }
  }
  return totalY > 0 ? clamp(totalX / totalY, -MAX_SLANT, MAX_SLANT) : 0;
};

/** Rotates `pointLists` about the origin so that a line with `slope` (dy/dx) becomes horizontal. */
export const levelStrokes = (pointLists, slope) => {
  const cosine = 1 / Math.hypot(1, slope);
  const sine = slope * cosine;
  return pointLists.map((points) => points.map((point) => (
    [point[0] * cosine + point[1] * sine, point[1] * cosine - point[0] * sine]
  )));
};
