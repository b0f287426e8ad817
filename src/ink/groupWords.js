import { median } from 'es-toolkit';
import { clamp } from '../utils/math.js';
import { mergeBounds } from './bounds.js';
import { getCentreLineY } from './centreLine.js';
import { findLines } from './groupLines.js';
import { estimateSlant } from './straightenStrokes.js';

// A word gap is WORD_GAP_RATIO times the line's median gap, within limits given in letter heights.
const WORD_GAP_RATIO = 2;
const MIN_WORD_GAP = 0.35;
const MAX_WORD_GAP = 0.6;

/** Projects `stroke` along `slant` onto the centre line, so that leaning letters do not hide a gap. */
const projectStroke = (stroke, centreLine, slant) => {
  let start = Infinity;
  let end = -Infinity;
  for (const point of stroke.points) {
    const x = point[0] - slant * (point[1] - getCentreLineY(centreLine, point[0]));
    start = Math.min(start, x);
    end = Math.max(end, x);
  }
  return { stroke, start, end };
};

/** Returns the strokes of `line` from left to right, each with the blank width before it (negative on overlap). */
export const measureGaps = ({ strokes, letterHeight, centreLine }) => {
  const slant = estimateSlant(strokes.map((stroke) => stroke.points), letterHeight);
  const intervals = strokes
    .map((stroke) => projectStroke(stroke, centreLine, slant))
    .sort((first, second) => first.start - second.start);
  let inkEnd = intervals[0].start;
  return intervals.map(({ stroke, start, end }) => {
    const gap = start - inkEnd;
    inkEnd = Math.max(inkEnd, end);
    return { stroke, gap };
  });
};

/** Splits a line from findLines into lists of measured strokes, one for each word, from left to right. */
export const splitLineIntoWords = (line) => {
  const entries = measureGaps(line);
  const gaps = entries.map((entry) => entry.gap).filter((gap) => gap > 0);
  const relativeGap = gaps.length > 0 ? WORD_GAP_RATIO * median(gaps) / line.letterHeight : 0;
  const minWordGap = clamp(relativeGap, MIN_WORD_GAP, MAX_WORD_GAP) * line.letterHeight;
  const words = [[]];
  for (const { stroke, gap } of entries) {
    if (gap > minWordGap) {
      words.push([]);
    }
    words[words.length - 1].push(stroke);
  }
  return words;
};

/**
 * Returns the words of a page in reading order. Every stroke is in exactly one word.
 * @returns {{strokeIndexes: number[], lineIndex: number, bounds: object}[]}
 */
export const groupIntoWords = (pointLists) => findLines(pointLists).flatMap((line, lineIndex) => (
  splitLineIntoWords(line).map((strokes) => ({
    strokeIndexes: strokes.map((stroke) => stroke.index).sort((first, second) => first - second),
    lineIndex,
    bounds: mergeBounds(strokes.map((stroke) => stroke.bounds)),
  }))
));
