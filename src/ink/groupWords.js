import { meanBy, sortBy } from 'es-toolkit';
import { mergeBounds } from './bounds.js';
import { findLines } from './groupLines.js';
import { measureGaps, splitAtGaps } from './wordGaps.js';

/** Splits a line from findLines into lists of measured strokes, one for each word, from left to right. */
export const splitLineIntoWords = (line) => {
  const words = [line, ...line.insertions]
    .flatMap((part) => splitAtGaps(measureGaps(part), 1))
    .map((entries) => entries.map((entry) => entry.stroke));
  return sortBy(words, [(strokes) => meanBy(strokes, (stroke) => stroke.centreX)]);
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
