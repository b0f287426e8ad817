import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { synthesiseHandwriting } from '../../../dev/handwriting/synthesiseHandwriting.js';
import { findLines, getLineStrokes } from '../../../src/ink/groupLines.js';
import { groupIntoWords } from '../../../src/ink/groupWords.js';
import { deferMarks, pageArbitrary, rotateStrokes } from '../../support/strokeFixtures.js';

const TEXTS = ['My sister is visiting today', 'I kept putting it off', 'rain', 'Then the little dog jumped'];

const writeLines = (lineSpacing) => TEXTS.map((text, index) => (
  synthesiseHandwriting(text, { top: index * lineSpacing, seed: index })
));

const groupIntoLines = (strokes) => findLines(strokes).map((line) => getLineStrokes(line).map(({ index }) => index));

const getStrokeSets = (strokes) => groupIntoLines(strokes).map((line) => new Set(line.map((index) => strokes[index])));

const convertToSets = (lines) => lines.map((strokes) => new Set(strokes));

const sortNumbers = (numbers) => numbers.toSorted((first, second) => first - second);

describe('findLines', () => {
  it('puts every stroke in exactly one line', () => {
    fc.assert(fc.property(pageArbitrary, (strokes) => {
      expect(sortNumbers(groupIntoLines(strokes).flat())).toEqual(range(strokes.length));
    }));
  });

  it('orders lines from the top whatever the pen order', () => {
    const lines = writeLines(64);
    expect(getStrokeSets(lines.toReversed().flat())).toEqual(convertToSets(lines));
  });

  it('separates lines whose descenders reach the next line', () => {
    const lines = writeLines(42);
    expect(getStrokeSets(lines.flat())).toEqual(convertToSets(lines));
  });

  it.each([-15, 15])('follows lines that slope by %d degrees', (degrees) => {
    const lines = writeLines(56).map((strokes) => rotateStrokes(strokes, degrees));
    expect(getStrokeSets(lines.flat())).toEqual(convertToSets(lines));
  });

  it('assigns late dots and crossbars to their own lines', () => {
    const lines = writeLines(50);
    expect(getStrokeSets(deferMarks(lines.flat()))).toEqual(convertToSets(lines));
  });

  it('separates small writing from a large heading', () => {
    const lines = [synthesiseHandwriting('Wednesday', { size: 90 }), synthesiseHandwriting('cold', { top: 115, size: 16 })];
    expect(getStrokeSets(lines.flat())).toEqual(convertToSets(lines));
  });
});

describe('groupIntoWords', () => {
  it('puts every stroke in exactly one word', () => {
    fc.assert(fc.property(pageArbitrary, (strokes) => {
      const indexes = groupIntoWords(strokes).flatMap((word) => word.strokeIndexes);
      expect(sortNumbers(indexes)).toEqual(range(strokes.length));
    }));
  });

  it.each(['print', 'joined'])('finds the words of each line in %s writing', (style) => {
    const words = groupIntoWords(synthesiseHandwriting('we walked home\nvery slowly', { style }));
    expect(words.map((word) => word.lineIndex)).toEqual([0, 0, 0, 1, 1]);
  });

  it('orders words from the left whatever the pen order', () => {
    const rightWord = synthesiseHandwriting('home', { left: 120 });
    const words = groupIntoWords([...rightWord, ...synthesiseHandwriting('went')]);
    expect(words[1].strokeIndexes).toEqual(range(rightWord.length));
  });
});
