import { mapValues, pickBy } from 'es-toolkit';
import { UNITS_PER_EM } from '../../src/copperplate/metrics.js';
import { getContours, getRelativePathData, mapPoints } from './contours.js';
import { splitGlyph } from './splitGlyph.js';
import { traceShape } from './traceShape.js';

const TRACED_CHARACTER = /[\p{L}\p{N}\p{P}\p{S} ]/u;
// "i" and "j" precede their dotless forms, which they contain.
const BASE_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyzıȷÆæØøƠơƯư';
const PAIR_FEATURES = { calt: false, ccmp: false, liga: false };

const toFontUnits = (font, value) => Math.round((value * UNITS_PER_EM) / font.unitsPerEm);

const getFontGlyph = (font, character) => font.glyphForCodePoint(character.codePointAt(0));

const getTracedCharacters = (font) => font.characterSet
  .map((codePoint) => String.fromCodePoint(codePoint))
  .filter((character) => TRACED_CHARACTER.test(character));

const getPairKerning = (font, pair) => {
  const { glyphs, positions } = font.layout(pair, { ...PAIR_FEATURES });
  return toFontUnits(font, positions[0].xAdvance - glyphs[0].advanceWidth);
};

/** Returns the non-zero kerning of every pair of unaccented `characters`, as one record per left character. */
const buildKerning = (font, characters) => {
  const unaccented = characters.filter((character) => character.normalize('NFD') === character);
  const rows = Object.fromEntries(unaccented.map((left) => [
    left,
    unaccented.map((right) => [right, getPairKerning(font, left + right)]).filter(([, kerning]) => kerning !== 0),
  ]));
  return mapValues(pickBy(rows, (row) => row.length > 0), (row) => JSON.stringify(Object.fromEntries(row)));
};

/** Traces `characters` of a fontkit `font` into the data that src/copperplate/glyphs.js reads. */
export const buildFontData = (font, waypoints, characters = getTracedCharacters(font)) => {
  const readGlyph = (character) => ({ character, contours: getContours(getFontGlyph(font, character)) });
  const baseLetters = [...BASE_LETTERS].map(readGlyph);
  const shapes = [];

  const addShape = (component) => {
    const contours = mapPoints(component.contours, (point) => mapValues(point, (value) => toFontUnits(font, value)));
    const outline = getRelativePathData(contours);
    if (!shapes.some((shape) => shape.outline === outline)) {
      const { character } = component;
      shapes.push(traceShape(contours, character && (waypoints[character] ?? waypoints[character.normalize('NFD')[0]])));
    }
    return shapes.findIndex((shape) => shape.outline === outline);
  };

  const glyphs = Object.fromEntries(characters.map((character) => {
    const advance = toFontUnits(font, getFontGlyph(font, character).advanceWidth);
    const components = splitGlyph(readGlyph(character), baseLetters).map((component) => (
      [addShape(component), toFontUnits(font, component.x), toFontUnits(font, component.y), component.isMark]
    ));
    return [character, JSON.stringify([advance, ...components])];
  }));

  return { glyphs, shapes: shapes.map((shape) => JSON.stringify(shape)), kerning: buildKerning(font, characters) };
};
