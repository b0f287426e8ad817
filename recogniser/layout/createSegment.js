import { mergeBounds } from '../../src/ink/bounds.js';
import { fitCentreLine } from '../../src/ink/centreLine.js';
import { estimateSlant, levelStrokes } from '../../src/ink/straightenStrokes.js';
import { MAX_MARK_HEIGHT } from '../../src/ink/strokeMetrics.js';
import { splitAtGaps } from '../../src/ink/wordGaps.js';
import { countCrossings, findCoreBand } from '../image/coreBand.js';
import { spreadNarrowLetters } from './spreadNarrowLetters.js';

// A gap above CERTAIN_GAP_RATIO is a space. Between the two ratios, the decoder decides.
const POSSIBLE_GAP_RATIO = 0.5;
const CERTAIN_GAP_RATIO = 1.5;
// A segment with few letters has too few gaps to estimate its word gap well.
const SHORT_SEGMENT_CERTAIN_GAP_RATIO = 2.5;
const MAX_SHORT_SEGMENT_CROSSING_COUNT = 20;
const MAX_SPACE_PROBABILITY = 0.97;
const EVEN_ODDS_GAP_RATIO = 0.95;
const GAP_STEEPNESS = 8;
// In letter heights.
const MIN_CORE_HEIGHT = 0.4;

const getSpaceProbability = (gapRatio) => (
  MAX_SPACE_PROBABILITY / (1 + Math.exp(GAP_STEEPNESS * (EVEN_ODDS_GAP_RATIO - gapRatio)))
);

/** Levels and deslants measured `strokes`. The slope is fitted again because a long line may curve. */
const straightenStrokes = (strokes, { letterHeight, centreLine }) => {
  const bodies = strokes.filter((stroke) => stroke.height >= MAX_MARK_HEIGHT * letterHeight);
  const { slope } = bodies.length > 0 ? fitCentreLine(bodies, letterHeight, centreLine.slope) : centreLine;
  const pointLists = levelStrokes(strokes.map((stroke) => stroke.points), slope);
  const slant = estimateSlant(pointLists, letterHeight);
  return pointLists.map((points) => points.map((point) => [point[0] - slant * point[1], point[1]]));
};

const findPossibleSpaces = (entries) => {
  const possibleSpaces = [];
  let inkEnd = entries[0].bounds.maxX;
  for (const { bounds, gapRatio } of entries.slice(1)) {
    if (gapRatio > POSSIBLE_GAP_RATIO) {
      possibleSpaces.push({ x: (inkEnd + bounds.minX) / 2, probability: getSpaceProbability(gapRatio) });
    }
    inkEnd = Math.max(inkEnd, bounds.maxX);
  }
  return possibleSpaces;
};

/** A full stop or comma is narrow and starts in the lower half of the core band. */
const isLowMark = ({ minX, minY, maxX }, { top, bottom }) => (
  minY > (top + bottom) / 2 && maxX - minX < (bottom - top) / 3
);

const createWord = (entries, coreBand) => {
  const pointLists = entries.map((entry) => entry.points);
  const bounds = mergeBounds(entries.map((entry) => entry.bounds));
  return {
    pointLists,
    bounds,
    aspectRatio: (bounds.maxX - bounds.minX) / (coreBand.bottom - coreBand.top),
    crossingCount: countCrossings(pointLists, coreBand),
    endsWithDot: isLowMark(entries[entries.length - 1].bounds, coreBand),
    possibleSpaces: findPossibleSpaces(entries),
    renders: [],
    reading: null,
  };
};

/**
 * Straightens a span from splitLine and divides it into words. A segment is the unit of inference and caching.
 * Its `bounds` are in page coordinates, and everything else is in straightened coordinates.
 * readSegment fills in each word's `renders` and `reading`.
 */
export const createSegment = ({ entries, line }) => {
  const pointLists = straightenStrokes(entries.map((entry) => entry.stroke), line);
  const coreBand = findCoreBand(pointLists, MIN_CORE_HEIGHT * line.letterHeight);
  const straightEntries = spreadNarrowLetters(
    entries.map(({ gapRatio }, index) => ({ gapRatio, points: pointLists[index] })),
    coreBand.bottom - coreBand.top,
  );
  const isShort = countCrossings(pointLists, coreBand) < MAX_SHORT_SEGMENT_CROSSING_COUNT;
  const certainGapRatio = isShort ? SHORT_SEGMENT_CERTAIN_GAP_RATIO : CERTAIN_GAP_RATIO;
  const words = splitAtGaps(straightEntries, certainGapRatio).map((group) => createWord(group, coreBand));
  const bounds = mergeBounds(entries.map((entry) => entry.stroke.bounds));
  return { bounds, letterHeight: line.letterHeight, coreBand, words };
};
