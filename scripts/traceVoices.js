// Regenerates the pen paths of src/content/voices.js. The output is deterministic. Usage: node scripts/traceVoices.js
import { readFileSync, writeFileSync } from 'node:fs';
import alea from 'alea';
import { chunk } from 'es-toolkit';
import { createNoise2D } from 'simplex-noise';
import { UNITS_PER_EM } from '../src/animation/voices/voicesPlan.js';
import { VOICES } from '../src/content/voices.js';
import { getPointBounds } from '../src/ink/bounds.js';
import { lerp } from '../src/utils/math.js';

const OUTPUT_URL = new URL('../src/assets/effects/voices/penPaths.json', import.meta.url);
const FONT_UNITS_PER_EM = 1000;
const LINE_HEIGHT_EM = 1.15;
const LINE_INDENT_EM = 0.7;
const MAX_CORNER_CUT_EM = 0.04;
const GLYPH_ELEMENT = /<glyph unicode="([^"]+)"[^>]*? horiz-adv-x="([\d.]+)"(?: d="([^"]*)")?/g;

const parsePolylines = (pathData) => pathData.split('M').slice(1).map((subpath) =>
  chunk(subpath.match(/-?[\d.]+/g), 2).map(([x, y]) => [x / FONT_UNITS_PER_EM, -y / FONT_UNITS_PER_EM]));

const readGlyphs = (fontName) => {
  const markup = readFileSync(new URL(import.meta.resolve(`hersheytext/svg_fonts/${fontName}.svg`)), 'utf8');
  return new Map([...markup.matchAll(GLYPH_ELEMENT)].map(([, character, advance, pathData = '']) => [
    character.replace('&apos;', '\''),
    { advance: advance / FONT_UNITS_PER_EM, polylines: parsePolylines(pathData) },
  ]));
};

/** One pass of corner cutting, which rounds the font's straight segments. */
const smoothPolyline = (points) => {
  const innerPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const cut = Math.min(0.25, MAX_CORNER_CUT_EM / Math.hypot(end[0] - start[0], end[1] - start[1]));
    return [cut, 1 - cut].map((fraction) => [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction)]);
  });
  return [points[0], ...innerPoints, points.at(-1)];
};

const layoutPolylines = (text, fontName) => {
  const glyphs = readGlyphs(fontName);
  return text.split('\n').flatMap((line, lineIndex) => {
    let nextX = lineIndex * LINE_INDENT_EM;
    return [...line].flatMap((character) => {
      const glyph = glyphs.get(character);
      if (!glyph) {
        throw new RangeError(`Font "${fontName}" has no glyph for ${JSON.stringify(character)}.`);
      }
      const left = nextX;
      nextX += glyph.advance;
      return glyph.polylines.map((points) => points.map(([x, y]) => [left + x, lineIndex * LINE_HEIGHT_EM + y]));
    });
  });
};

const traceVoice = ({ text, hand: { font, slant, unsteadiness } }) => {
  const getNoise = createNoise2D(alea(text));
  const distortPoint = ([x, y]) => [
    Math.round(UNITS_PER_EM * (x - slant * y + unsteadiness * getNoise(1.1 * x, 1.1 * y))),
    Math.round(UNITS_PER_EM * (y + 1.3 * unsteadiness * getNoise(0.7 * x + 50, 0.7 * y))),
  ];
  const polylines = layoutPolylines(text, font).map((points) => smoothPolyline(points).map(distortPoint));
  const { minX, minY, maxX, maxY } = getPointBounds(polylines.flat());
  const formatCommand = ([x, y], index, points) =>
    (index === 0 ? `M${x - minX} ${y - minY}` : `l${x - points[index - 1][0]} ${y - points[index - 1][1]}`);
  const pathData = polylines.flatMap((points) => points.map(formatCommand)).join('').replaceAll(' -', '-');
  return { text, width: maxX - minX, height: maxY - minY, pathData };
};

writeFileSync(OUTPUT_URL, `${JSON.stringify(VOICES.map(traceVoice), null, 2)}\n`);
