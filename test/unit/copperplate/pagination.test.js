import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getSheetStartIndexes, layoutSheet, normalizeStreamedText } from '../../../src/copperplate/pagination.js';
import { lineWidth, mixedText } from './arbitraries.js';

const FORMAT = { width: 880, height: 320, fontSize: 48 };

const createSheet = (text, options) => layoutSheet({
  text: normalizeStreamedText(text),
  isTextComplete: false,
  startIndex: 0,
  format: FORMAT,
  ...options,
});
const getWordTexts = ({ words }) => words.map((word) => word.letters.map((letter) => letter.text).join(''));
const getPositions = ({ words }) => words.flatMap((word) => word.letters.map(({ text, x, y }) => ({ text, x, y })));

describe('a streamed sheet', () => {
  it('includes the first word before it is complete', () => {
    expect(getWordTexts(createSheet('Ha'))).toEqual(['Ha']);
  });

  it('leaves out a later word that could still wrap', () => {
    expect(getWordTexts(createSheet('A harb'))).toEqual(['A']);
  });

  it('includes the last word once the text is complete', () => {
    expect(getWordTexts(createSheet('A harbour', { isTextComplete: true }))).toEqual(['A', 'harbour']);
  });

  it('leaves out half of a surrogate pair', () => {
    expect(createSheet('🙂'.slice(0, 1)).words).toEqual([]);
  });

  it('never moves or removes a letter when text is appended', () => {
    fc.assert(fc.property(mixedText, lineWidth, fc.nat(60), fc.nat(20), (text, width, length, chunkLength) => {
      const format = { ...FORMAT, width };
      const before = getPositions(createSheet(text.slice(0, length), { format }));
      const after = getPositions(createSheet(text.slice(0, length + chunkLength), { format }));
      expect(after.slice(0, before.length)).toEqual(before);
    }), { numRuns: 1000 });
  });
});

describe('pagination', () => {
  it('lays out only the lines that fit the height', () => {
    const baselines = getPositions(createSheet('word '.repeat(6000))).map(({ y }) => y);
    expect(new Set(baselines).size).toBe(4);
  });

  it('adds no sheet for trailing blank lines', () => {
    expect(getSheetStartIndexes('a\nb\nc\nd\n\n', FORMAT)).toEqual([0]);
  });

  it('keeps one line per sheet when the height is less than a line', () => {
    expect(getSheetStartIndexes('a\nb', { ...FORMAT, height: 0 })).toHaveLength(2);
  });

  it('puts every character on exactly one sheet', () => {
    fc.assert(fc.property(mixedText, lineWidth, (text, width) => {
      const format = { ...FORMAT, width, height: 160 };
      const wordTexts = getSheetStartIndexes(text, format)
        .flatMap((startIndex) => getWordTexts(createSheet(text, { isTextComplete: true, startIndex, format })));
      expect(wordTexts.join('')).toBe(text.replace(/[\s\p{Cf}]/gu, ''));
    }));
  });
});
