import { maxBy, minBy, range, sortBy } from 'es-toolkit';
import { MAX_MARK_HEIGHT, MIN_LETTER_HEIGHT_PIXELS } from '../../src/ink/strokeMetrics.js';
import { measureGaps, splitAtGaps } from '../../src/ink/wordGaps.js';
import { findCaret, isUnderline } from './editingMarks.js';

// Widths are in letter heights.
const MIN_SEGMENT_WIDTH = 8;
const MAX_SEGMENT_WIDTH = 18;

// Gap ratios are defined by measureGaps.
const MIN_SPLIT_GAP_RATIO = 0.8;
const LATE_WORD_GAP_RATIO = 0.8;
const SEPARATE_INK_GAP_RATIO = 6;

// Neighbouring letters further apart than this in pen order were written at different times.
const MAX_PEN_ORDER_STEP = 5;

/** Each split depends only on nearby ink, so the earlier segments keep their strokes while the line grows. */
const splitByWidth = (entries, letterHeight) => {
  const getOffset = (index) => (entries[index].stroke.bounds.minX - entries[0].stroke.bounds.minX) / letterHeight;
  const gapIndexes = range(entries.length).filter((index) => entries[index].gapRatio > MIN_SPLIT_GAP_RATIO
    && entries[index].stroke.height > MAX_MARK_HEIGHT * letterHeight
    && getOffset(index) > MIN_SEGMENT_WIDTH);
  if (gapIndexes.length === 0 || getOffset(entries.length - 1) <= MAX_SEGMENT_WIDTH) {
    return [entries];
  }
  const nearGapIndexes = gapIndexes.filter((index) => getOffset(index) <= MAX_SEGMENT_WIDTH);
  const splitIndex = maxBy(nearGapIndexes, (index) => entries[index].gapRatio) ?? gapIndexes[0];
  return [entries.slice(0, splitIndex), ...splitByWidth(entries.slice(splitIndex), letterHeight)];
};

/** A word added later between two others has narrow gaps, so a jump in pen order also suggests a space. */
const widenLateWordGaps = (entries, letterHeight) => {
  const bodyEntries = entries.filter(({ stroke }) => stroke.height > MAX_MARK_HEIGHT * letterHeight);
  bodyEntries.slice(1).forEach((entry, index) => {
    if (entry.gapRatio > 0 && Math.abs(entry.stroke.index - bodyEntries[index].stroke.index) > MAX_PEN_ORDER_STEP) {
      entry.gapRatio = Math.max(entry.gapRatio, LATE_WORD_GAP_RATIO);
    }
  });
};

const findNearestWordStart = (entries, x) => minBy(
  entries.filter((entry) => entry.gapRatio > MIN_SPLIT_GAP_RATIO),
  ({ stroke }) => Math.abs(stroke.bounds.minX - x),
);

/**
 * Splits a line from findLines into spans of a few words, in reading order, without underlines, carets or stray dots.
 * @returns {{entries: {stroke: object, gapRatio: number}[], line: object, x: number}[]}
 *   `line` is the line or insertion that the span belongs to, and `x` is its position in the reading order.
 */
export const splitLine = (line) => {
  const carets = line.insertions.map((insertion) => findCaret(line, insertion));
  const strokes = line.strokes.filter((stroke) => !carets.includes(stroke) && !isUnderline(stroke, line));
  const entries = strokes.length > 0 ? measureGaps({ ...line, strokes }) : [];
  widenLateWordGaps(entries, line.letterHeight);

  const insertedSpans = [];
  line.insertions.forEach((insertion, index) => {
    const nextEntry = findNearestWordStart(entries, carets[index]?.centreX ?? insertion.centreLine.x);
    if (nextEntry) {
      nextEntry.gapRatio = Infinity;
    }
    const x = nextEntry?.stroke.bounds.minX ?? insertion.centreLine.x;
    insertedSpans.push(...splitLine({ ...insertion, insertions: [] }).map((span) => ({ ...span, x })));
  });

  const spans = splitAtGaps(entries, SEPARATE_INK_GAP_RATIO)
    .filter((group) => group.some(({ stroke }) => stroke.height >= MIN_LETTER_HEIGHT_PIXELS))
    .flatMap((group) => splitByWidth(group, line.letterHeight))
    .map((group) => ({ entries: group, line, x: group[0].stroke.bounds.minX }));
  // The sort is stable, so an insertion precedes the span that has the same x.
  return sortBy([...insertedSpans, ...spans], ['x']);
};
