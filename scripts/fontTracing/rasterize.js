import { Resvg } from '@resvg/resvg-js';
import { UNITS_PER_EM } from '../../src/copperplate/metrics.js';

const PIXELS_PER_EM = 500;
const PADDING_PIXELS = 2;

export const UNITS_PER_PIXEL = UNITS_PER_EM / PIXELS_PER_EM;

/** Returns a bitmap of `outline` whose `pixels` are 1 for ink. `left` and `top` locate it in font units. */
export const rasterizeOutline = (outline, bounds) => {
  const left = bounds[0] - PADDING_PIXELS * UNITS_PER_PIXEL;
  const top = bounds[1] - PADDING_PIXELS * UNITS_PER_PIXEL;
  const width = Math.ceil((bounds[2] - left) / UNITS_PER_PIXEL) + PADDING_PIXELS;
  const height = Math.ceil((bounds[3] - top) / UNITS_PER_PIXEL) + PADDING_PIXELS;
  const viewBox = [left, top, width * UNITS_PER_PIXEL, height * UNITS_PER_PIXEL].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">
    <path d="${outline}"/>
  </svg>`;
  const rgba = new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels;
  const pixels = new Uint8Array(width * height).map((_value, index) => (rgba[index * 4 + 3] > 127 ? 1 : 0));
  return { pixels, width, left, top };
};

export const getInkIndexes = (pixels) => [...pixels.keys()].filter((index) => pixels[index] === 1);
