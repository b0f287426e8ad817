import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layoutPage, PAGE_SIZE } from '../../../src/animation/burn/pageLayout.js';
import { getStackLayout, SHEET_ROTATIONS } from '../../../src/animation/burn/stackLayout.js';
import { getStackOutline } from '../../../src/animation/burn/stackOutline.js';

const createPage = (fields) => ({ strokes: [], text: '', replyText: '', ...fields });

describe('getStackLayout', () => {
  it('keeps the sheet inside the stage', () => {
    const sideArbitrary = fc.integer({ min: 100, max: 2000 });
    fc.assert(fc.property(sideArbitrary, sideArbitrary, (stageWidth, stageHeight) => {
      const { left, top, width, height } = getStackLayout({ width: stageWidth, height: stageHeight }).sheetBox;
      expect(Math.min(left, top, stageWidth - left - width, stageHeight - top - height)).toBeGreaterThan(0);
    }));
  });

  it.each(SHEET_ROTATIONS)('leaves an overhang that contains a sheet rotated by %d degrees', (degrees) => {
    const { sheetBox: { width, height }, overhang } = getStackLayout({ width: 774, height: 834 });
    const angle = (Math.abs(degrees) * Math.PI) / 180;
    expect(width * Math.cos(angle) + height * Math.sin(angle)).toBeLessThan(width + 2 * overhang);
    expect(width * Math.sin(angle) + height * Math.cos(angle)).toBeLessThan(height + 2 * overhang);
  });
});

describe('getStackOutline', () => {
  const layout = getStackLayout({ width: 774, height: 834 });
  const { width, height } = layout.sheetBox;
  const listRadii = (sheetCount) =>
    getStackOutline(layout, sheetCount).map(([x, y]) => Math.hypot(x - width / 2, y - height / 2));

  it('follows the edge of a single rotated sheet', () => {
    expect(listRadii(1)[0]).toBeCloseTo(width / 2 / Math.cos((SHEET_ROTATIONS[0] * Math.PI) / 180), 1);
  });

  it('rounds the corners', () => {
    const expectedRadius = Math.hypot(width / 2, height / 2) - (Math.SQRT2 - 1) * layout.cornerRadius;
    expect(Math.max(...listRadii(1))).toBeCloseTo(expectedRadius, 0);
  });

  it('never cuts into the top sheet', () => {
    const topRadii = listRadii(1);
    expect(listRadii(3).filter((radius, index) => radius < topRadii[index] - 0.1)).toEqual([]);
  });

  it('includes the corners of the lower sheets', () => {
    const topRadii = listRadii(1);
    expect(Math.max(...listRadii(3).map((radius, index) => radius - topRadii[index]))).toBeGreaterThan(40);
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
