import { deburr, memoize } from 'es-toolkit';
import hersheyFonts from 'hersheytext/hersheytext.min.json' with { type: 'json' };
import { getPointBounds } from '../../src/ink/bounds.js';

// Lengths are in Hershey font units.
export const CAPITAL_HEIGHT = 21;
export const BASELINE_Y = 22;
const LETTER_GAP = 4;
const FIRST_CHARACTER_CODE = 33;

// Replacements for glyphs that a pen writes differently from a plotter.
const PUNCTUATION_PATHS = {
  '.': 'M0,21 L1,22 0,22',
  ',': 'M2,20 L2,23 0,27',
  '\'': 'M2,0 L2,3 0,7',
};
const PRINT_PATHS = {
  ...PUNCTUATION_PATHS,
  I: 'M5,1 L5,22 M0,1 L10,1 M0,22 L10,22',
  i: 'M4,9 L4,22 M4,1 L4,2',
  j: 'M6,9 L6,25 5,28 3,29 1,29 M6,1 L6,2',
};

const STYLES = {
  print: { font: hersheyFonts.futural, pathOverrides: PRINT_PATHS },
  joined: { font: hersheyFonts.scripts, pathOverrides: PUNCTUATION_PATHS },
};

const parsePath = (path) => path.split('M').slice(1).map((subpath) => (
  subpath.replace('L', '').trim().split(/\s+/).map((pair) => pair.split(',').map(Number))
));

const createGlyph = (character, style) => {
  const { font, pathOverrides } = STYLES[style];
  const path = pathOverrides[character] ?? font.chars[character.charCodeAt(0) - FIRST_CHARACTER_CODE]?.d;
  if (!path) {
    throw new RangeError(`text contains ${JSON.stringify(character)}, which has no glyph in style "${style}"`);
  }
  const polylines = parsePath(path);
  const vertices = polylines.flat();
  if (style === 'joined' && /[a-z]/.test(character)) {
    // Joined letters start at x = 0 and end with an exit stroke at their right edge.
    return { polylines, advance: getPointBounds(vertices.filter(([, y]) => y === 17)).maxX };
  }
  const { minX, maxX } = getPointBounds(vertices);
  return {
    polylines: polylines.map((polyline) => polyline.map(([x, y]) => [x - minX + LETTER_GAP / 2, y])),
    advance: maxX - minX + LETTER_GAP,
  };
};

/** Returns a function from a character to {polylines, advance}. Accented letters use their base letter. */
export const createGlyphLookup = (style) => {
  if (!STYLES[style]) {
    throw new RangeError(`style must be "print" or "joined", received ${JSON.stringify(style)}`);
  }
  return memoize((character) => createGlyph(deburr(character).replace(/[‘’]/, '\'').replace(/[–—]/, '-'), style));
};
