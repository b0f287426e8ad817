import { getPointBounds, mergeBounds } from '../../src/ink/bounds.js';
import { splitAtGaps } from '../../src/ink/wordGaps.js';

// In heights of the core band.
const MIN_LETTER_PITCH = 0.6;
const MIN_LETTER_HEIGHT = 0.5;

/**
 * Moves separate letters apart until their centres are at least MIN_LETTER_PITCH from each other. The model emits one
 * character for each 8 px column, so it would merge the letters of a closely written "ill".
 * `entries` are {points, gapRatio} from left to right. The results also have `bounds`.
 */
export const spreadNarrowLetters = (entries, coreHeight) => {
  const spreadEntries = [];
  let offsetX = 0;
  let previousCentreX = -Infinity;
  for (const letterEntries of splitAtGaps(entries, 0)) {
    const { minX, minY, maxX, maxY } = mergeBounds(letterEntries.map((entry) => getPointBounds(entry.points)));
    if (maxY - minY >= MIN_LETTER_HEIGHT * coreHeight) {
      const centreX = (minX + maxX) / 2;
      offsetX += Math.max(0, MIN_LETTER_PITCH * coreHeight - (centreX - previousCentreX));
      previousCentreX = centreX;
    }
    for (const entry of letterEntries) {
      const points = entry.points.map((point) => [point[0] + offsetX, point[1]]);
      spreadEntries.push({ ...entry, points, bounds: getPointBounds(points) });
    }
  }
  return spreadEntries;
};
