import { chunk, memoize } from 'es-toolkit';
import fontData from '../assets/copperplate/pinyonScript.json' with { type: 'json' };
import { addStrokeTimes } from './strokeTiming.js';

// Each record of fontData is a JSON string, so loading the module parses no glyph.

const parseComponent = ([shapeIndex, x, y, isMark]) => {
  const shape = JSON.parse(fontData.shapes[shapeIndex]);
  const parseStroke = (values) => (
    chunk(values, 3).map(([pointX, pointY, radius]) => ({ x: x + pointX, y: y + pointY, radius }))
  );
  const strokes = shape.strokes.map(parseStroke);
  const deferredStrokes = shape.deferredStrokes.map(parseStroke);
  const [left, top, right, bottom] = shape.bounds;
  return {
    outline: { x, y, relativePathData: shape.outline },
    bounds: { left: x + left, top: y + top, right: x + right, bottom: y + bottom },
    strokes: isMark ? [] : strokes,
    deferredStrokes: isMark ? [...strokes, ...deferredStrokes] : deferredStrokes,
  };
};

const parseGlyph = memoize((character) => {
  const [advance, ...componentRecords] = JSON.parse(fontData.glyphs[character]);
  const components = componentRecords.map(parseComponent);
  return {
    advance,
    outlines: components.map((component) => component.outline),
    componentBounds: components.map((component) => component.bounds),
    strokes: addStrokeTimes(components.flatMap((component) => component.strokes)),
    deferredStrokes: addStrokeTimes(components.flatMap((component) => component.deferredStrokes)),
  };
});

const parseKerningRow = memoize((character) => JSON.parse(fontData.kerning[character] ?? '{}'));

const getBaseCharacter = memoize((character) => character.normalize('NFD')[0]);

const hasGlyph = (grapheme) => Object.hasOwn(fontData.glyphs, grapheme);

/**
 * Returns the traced glyph of an NFC `grapheme` in font units, or null if there is none.
 * `deferredStrokes` (dots, crossbars and accents) are drawn after the last letter of the word.
 */
export const getGlyph = (grapheme) => (hasGlyph(grapheme) ? parseGlyph(grapheme) : null);

/** Returns the adjustment between two graphemes in font units. An accented letter kerns like its base letter. */
export const getKerning = (leftGrapheme, rightGrapheme) => {
  if (!hasGlyph(leftGrapheme) || !hasGlyph(rightGrapheme)) {
    return 0;
  }
  return parseKerningRow(getBaseCharacter(leftGrapheme))[getBaseCharacter(rightGrapheme)] ?? 0;
};
