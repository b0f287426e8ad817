import { fileURLToPath } from 'node:url';
import { Resvg } from '@resvg/resvg-js';
import { range } from 'es-toolkit';
import { getGlyph } from '../../src/copperplate/glyphs.js';
import { UNITS_PER_EM } from '../../src/copperplate/metrics.js';
import { getGlyphPathData, getOutlineFrame } from '../../src/copperplate/outlinePath.js';
import { getStrokePathData } from '../../src/copperplate/strokePath.js';
import { UNITS_PER_WAYPOINT_STEP } from './waypointStrokes.js';

const LABEL_FONT_PATH = fileURLToPath(new URL('../../src/assets/fonts/Manrope-Bold.ttf', import.meta.url));
const STROKE_COLORS = ['#6aa5ff', '#ff7078', '#4fd088', '#ffb733', '#c890f5', '#45d5e3'];
const SHEET_WIDTH = 1800;
const GRID_STEP = 100;
const POINTS_PER_ARROW = 7;

const renderGrid = (left, top, size) => {
  const getTicks = (start) => range(Math.ceil(start / GRID_STEP) * GRID_STEP, start + size, GRID_STEP);
  const columns = getTicks(left).map((x) => `<path d="M${x} ${top}v${size}" stroke="#ddd" stroke-width="2"/>
    <text x="${x}" y="${top + size * 0.98}" text-anchor="middle">${x / UNITS_PER_WAYPOINT_STEP}</text>`);
  const rows = getTicks(top).map((y) => `<path d="M${left} ${y}h${size}" stroke="#ddd" stroke-width="2"/>
    <text x="${left}" y="${y}" dominant-baseline="middle">${-y / UNITS_PER_WAYPOINT_STEP}</text>`);
  return `<g fill="#777">${[...columns, ...rows].join('')}</g>`;
};

const renderArrow = (start, end, size) => {
  const degrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return `<path d="M1 0L-1 0.6V-0.6Z" transform="translate(${end.x} ${end.y}) rotate(${degrees}) scale(${size})"/>`;
};

const renderStroke = (points, label, color, labelSize) => {
  const { x, y } = points[0];
  const arrows = range(2, points.length, POINTS_PER_ARROW)
    .map((index) => renderArrow(points[index - 1], points[index], labelSize / 2));
  return `<path d="${getStrokePathData([points], Infinity)}" fill="${color}" opacity="0.85"/>${arrows.join('')}
    <circle cx="${x}" cy="${y}" r="${labelSize / 4}" fill="white" stroke="black" stroke-width="${labelSize / 9}"/>
    <text x="${x + labelSize / 3}" y="${y - labelSize / 3}" font-size="${labelSize * 1.3}">${label}</text>`;
};

const renderCell = (character, cellSize) => {
  const glyph = getGlyph(character);
  const letter = { glyph, x: 0, y: 0, fontSize: UNITS_PER_EM };
  const frame = getOutlineFrame([letter]);
  if (!frame) {
    throw new Error(`Character "${character}" has no traced outline.`);
  }
  const size = Math.max(frame.width, frame.height, 3 * GRID_STEP) * 1.2;
  const left = frame.left + (frame.width - size) / 2;
  const top = frame.top + (frame.height - size) / 2;
  const labelSize = (12 * size) / cellSize;
  const strokes = [...glyph.strokes, ...glyph.deferredStrokes].map((points, index) => {
    const label = index < glyph.strokes.length ? index + 1 : `${index + 1}*`;
    return renderStroke(points, label, STROKE_COLORS[index % STROKE_COLORS.length], labelSize);
  });
  return `<svg width="${cellSize}" height="${cellSize}" viewBox="${left} ${top} ${size} ${size}" font-size="${labelSize}">
    ${renderGrid(left, top, size)}<path d="${getGlyphPathData(letter)}" fill="#999"/>${strokes.join('')}
  </svg>`;
};

/** Returns a PNG of `characters` on the waypoint grid, with one colour per stroke, numbers and arrows. */
export const renderContactSheet = (characters) => {
  const columnCount = Math.ceil(Math.sqrt(characters.length));
  const cellSize = Math.floor(SHEET_WIDTH / columnCount);
  const height = Math.ceil(characters.length / columnCount) * cellSize;
  const cells = characters.map((character, index) => {
    const offset = [(index % columnCount) * cellSize, Math.floor(index / columnCount) * cellSize];
    return `<g transform="translate(${offset})">${renderCell(character, cellSize)}</g>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH}" height="${height}">${cells.join('')}</svg>`;
  const font = { loadSystemFonts: false, fontFiles: [LABEL_FONT_PATH] };
  return new Resvg(svg, { background: 'white', font }).render().asPng();
};
