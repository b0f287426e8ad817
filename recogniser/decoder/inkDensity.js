import { sumBy } from 'es-toolkit';
import { getProgress } from '../../src/utils/math.js';

// How often a horizontal line through the middle of a character crosses its ink.
const CHARACTERS_BY_CROSSING_COUNT = [
  [0, ' .,\'"-:;='],
  [1.1, 'cijlt17()!?/+'],
  [1.4, 'frsz235'],
  [3.2, 'mw'],
];
const DEFAULT_CROSSING_COUNT = 2;
// Added to both counts, so that the ratio of a one-letter word is not extreme.
const SMOOTHING_COUNT = 2;

// Each range maps to a factor from 0 to 1. Spacing is in heights of the core band.
const INK_RATIO_RANGE = [2.1, 1.35];
const CROSSING_SPACING_RANGE = [2, 1.3];

const CROSSING_COUNTS = new Map(CHARACTERS_BY_CROSSING_COUNT.flatMap(([count, characters]) => (
  [...characters].map((character) => [character, count])
)));

/** Returns the measured `crossingCount` over the count expected for `text`. */
export const getInkRatio = (text, crossingCount) => {
  const expectedCount = sumBy([...text], (character) => CROSSING_COUNTS.get(character) ?? DEFAULT_CROSSING_COUNT);
  return (crossingCount + SMOOTHING_COUNT) / (expectedCount + SMOOTHING_COUNT);
};

/** Returns a confidence factor that is 0 for ink far denser than `text` (a scribble) or far sparser (a wavy line). */
export const getInkPlausibility = (text, { crossingCount, aspectRatio }) => (
  getProgress(getInkRatio(text, crossingCount), ...INK_RATIO_RANGE)
  * getProgress(aspectRatio / (crossingCount + SMOOTHING_COUNT), ...CROSSING_SPACING_RANGE)
);
