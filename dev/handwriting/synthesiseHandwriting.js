import Alea from 'alea';
import { sumBy } from 'es-toolkit';
import { createNoise2D } from 'simplex-noise';
import { lerp } from '../../src/utils/math.js';
import { BASELINE_Y, CAPITAL_HEIGHT, createGlyphLookup } from './glyphs.js';
import { createPenStroke } from './penStroke.js';

// Lengths are in font units.
const WORD_GAP = 14;
const LINE_HEIGHT = 2 * CAPITAL_HEIGHT;
const POINT_SPACING = 1.5;
const SHAPE_NOISE = { amplitude: 0.55, wavelength: 24 };
const BASELINE_NOISE = { amplitude: 1.2, wavelength: 220 };

/** Returns {glyph, x, y} for each character, wrapping between words at `maxWidth` font units. */
const layOutGlyphs = (text, getGlyph, maxWidth) => {
  const placements = [];
  let y = 0;
  for (const paragraph of text.split('\n')) {
    let x = 0;
    for (const word of paragraph.match(/\S+/g) ?? []) {
      const glyphs = [...word.normalize()].map((character) => getGlyph(character));
      if (x > 0 && x + sumBy(glyphs, (glyph) => glyph.advance) > maxWidth) {
        x = 0;
        y += LINE_HEIGHT;
      }
      for (const glyph of glyphs) {
        placements.push({ glyph, x, y });
        x += glyph.advance;
      }
      x += WORD_GAP;
    }
    y += LINE_HEIGHT;
  }
  return placements;
};

/** Concatenates each polyline that starts where the previous one ends. */
const joinPolylines = (polylines) => {
  const joined = [];
  for (const polyline of polylines) {
    const previousEnd = joined.at(-1)?.at(-1);
    if (previousEnd?.[0] === polyline[0][0] && previousEnd[1] === polyline[0][1]) {
      joined.at(-1).push(...polyline.slice(1));
    } else {
      joined.push([...polyline]);
    }
  }
  return joined;
};

/**
 * Writes `text` as pen strokes. Equal arguments give equal strokes.
 *
 * @param {string} text Printable ASCII and accented Latin letters. "\n" starts a line.
 * @param {object} [options]
 * @param {number} [options.left] Left edge, in px.
 * @param {number} [options.top] Top of the first line's capitals, in px.
 * @param {number} [options.size] Capital height, in px. Lines are 2 * size apart, and a character averages 0.7 * size.
 * @param {number | string} [options.seed]
 * @param {number} [options.maxWidth] Lines wrap between words at this width, in px.
 * @param {'print' | 'joined'} [options.style]
 * @returns {number[][][]} One list of [x, y, pressure] for each stroke.
 */
export const synthesiseHandwriting = (text, options = {}) => {
  const { left = 0, top = 0, size = 32, seed = 1, maxWidth = Infinity, style = 'print' } = options;
  const random = new Alea(seed);
  const getNoise = createNoise2D(random);
  const slant = lerp(0.04, 0.2, random());
  const scale = size / CAPITAL_HEIGHT;

  const getOffset = ({ amplitude, wavelength }, x, y) => amplitude * getNoise(x / wavelength, y / wavelength);
  const distortVertex = ([x, y], lineY) => [
    left + scale * (x + slant * (BASELINE_Y - y) + getOffset(SHAPE_NOISE, x, lineY + y)),
    top + scale * (lineY + y + getOffset(SHAPE_NOISE, lineY + y, -x) + getOffset(BASELINE_NOISE, x, 9 * lineY)),
  ];

  const polylines = layOutGlyphs(text, createGlyphLookup(style), maxWidth / scale).flatMap((placement) => (
    placement.glyph.polylines.map((polyline) => (
      polyline.map(([x, y]) => distortVertex([placement.x + x, y], placement.y))
    ))
  ));
  return joinPolylines(polylines).map((polyline) => createPenStroke(polyline, POINT_SPACING * scale, random));
};
