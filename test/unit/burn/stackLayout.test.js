import fc from 'fast-check';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { layoutPage, PAGE_SIZE } from '../../../src/animation/burn/pageLayout.js';
import { getSheetProgress, getStackLayout } from '../../../src/animation/burn/stackLayout.js';

const createPage = (fields) => ({ strokes: [], text: '', replyText: '', ...fields });

describe('getStackLayout', () => {
  it('keeps the sheet inside the stage', () => {
    const sideArbitrary = fc.integer({ min: 100, max: 2000 });
    fc.assert(fc.property(sideArbitrary, sideArbitrary, (stageWidth, stageHeight) => {
      const { left, top, width, height } = getStackLayout({ width: stageWidth, height: stageHeight }).sheetBox;
      expect(Math.min(left, top, stageWidth - left - width, stageHeight - top - height)).toBeGreaterThan(0);
    }));
  });
});

describe('getSheetProgress', () => {
  it.each([1, 2, 3])('finishes every sheet of a stack of %d', (sheetCount) => {
    expect(range(sheetCount).map((index) => getSheetProgress(1, index, sheetCount))).toEqual(Array(sheetCount).fill(1));
  });

  it('burns an upper sheet ahead of the one below it', () => {
    expect(getSheetProgress(0.5, 0, 3)).toBeGreaterThan(getSheetProgress(0.5, 1, 3));
  });
});

describe('layoutPage', () => {
  it('wraps typed text at spaces', () => {
    const { typedLines } = layoutPage(createPage({ text: 'The interview is on Friday morning and\nstill I cannot sleep' }));
    expect(typedLines).toEqual(['The interview is on Friday morning and', 'still I cannot sleep']);
  });

  it('splits a word that is longer than a line', () => {
    expect(layoutPage(createPage({ text: 'a'.repeat(50) })).typedLines).toEqual(['a'.repeat(42), 'a'.repeat(8)]);
  });

  it('shows no text for a page that has ink', () => {
    const strokes = [{ points: [[0, 0, 0.5], [10, 10, 0.5]] }];
    expect(layoutPage(createPage({ strokes, text: 'hello' })).typedLines).toEqual([]);
  });

  it('keeps a long reply to a long entry on the page', () => {
    const longText = 'word '.repeat(800);
    const { replyTop, replyWords } = layoutPage(createPage({ text: longText, replyText: longText }));
    expect(replyTop + replyWords.at(-1).letters[0].y).toBeLessThan(PAGE_SIZE.height);
  });
});
