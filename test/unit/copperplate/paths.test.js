import { Resvg } from '@resvg/resvg-js';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import fontData from '../../../src/assets/copperplate/pinyonScript.json' with { type: 'json' };
import { getGlyph } from '../../../src/copperplate/glyphs.js';
import { getLineLetters, layoutText } from '../../../src/copperplate/layoutText.js';
import { UNITS_PER_EM } from '../../../src/copperplate/metrics.js';
import { getGlyphPathData, getLettersPathData, getOutlineFrame } from '../../../src/copperplate/outlinePath.js';
import { clipStrokes, getStrokePathData } from '../../../src/copperplate/strokePath.js';

const VISIBLE_CHARACTERS = Object.keys(fontData.glyphs).filter((character) => character !== ' ');

const createRenderer = (pathData, { left, top, width, height }) => new Resvg(
  `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="${left} ${top} ${width} ${height}"><path d="${pathData}"/></svg>`,
  { font: { loadSystemFonts: false } },
);

/** Returns the intersection over union of a glyph's finished strokes and its outline. */
const getStrokeOverlap = (character) => {
  const glyph = getGlyph(character);
  const letter = { glyph, x: 0, y: 0, fontSize: UNITS_PER_EM };
  const images = [getGlyphPathData(letter), getStrokePathData([...glyph.strokes, ...glyph.deferredStrokes], Infinity)]
    .map((pathData) => createRenderer(pathData, getOutlineFrame([letter])).render().pixels);
  const alphaIndexes = range(3, images[0].length, 4);
  const intersection = alphaIndexes.filter((index) => images.every((pixels) => pixels[index] > 127));
  const union = alphaIndexes.filter((index) => images.some((pixels) => pixels[index] > 127));
  return intersection.length / union.length;
};

describe('stroke paths', () => {
  const stroke = [{ x: 0, y: 0, radius: 2, time: 10 }, { x: 100, y: 0, radius: 10, time: 20 }];

  it('are empty before the pen lands', () => {
    expect(getStrokePathData([stroke], 9)).toBe('');
  });

  it('end at an interpolated point partway through a segment', () => {
    expect(clipStrokes([stroke], 15)[0].at(-1)).toEqual({ x: 50, y: 0, radius: 6, time: 15 });
  });

  it('show ink within one frame for every glyph', () => {
    expect(VISIBLE_CHARACTERS.filter((character) => !getStrokePathData(getGlyph(character).strokes, 16))).toEqual([]);
  });

  it('match the outline of every glyph once finished', () => {
    expect(VISIBLE_CHARACTERS.filter((character) => getStrokeOverlap(character) < 0.75)).toEqual([]);
  });
});

describe('getOutlineFrame', () => {
  it('contains the swashes, accents and descenders of a line', () => {
    const letters = getLineLetters(layoutText('jolly Ǻ N', { width: 800 }).lines[0]);
    const frame = getOutlineFrame(letters);
    const ink = createRenderer(getLettersPathData(letters), frame).getBBox();
    const margins = [
      ink.x - frame.left,
      ink.y - frame.top,
      frame.left + frame.width - ink.x - ink.width,
      frame.top + frame.height - ink.y - ink.height,
    ];
    expect(Math.min(...margins)).toBeGreaterThan(0);
  });
});
