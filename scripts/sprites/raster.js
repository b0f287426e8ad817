import alea from 'alea';
import { encode } from 'fast-png';
import { createNoise2D } from 'simplex-noise';
import { getProgress, lerp } from '../../src/utils/math.js';

export const smoothstep = (start, end, value) => {
  const fraction = getProgress(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
};

/** Returns a four-octave noise function with values in about -1..1. */
export const createFractalNoise = (seed) => {
  const getNoise = createNoise2D(alea(seed));
  return (x, y) => [1, 2, 4, 8].reduce((sum, octave) => sum + getNoise(x * octave, y * octave) / octave, 0) / 1.5;
};

/** Interpolates `stops`, an ascending list of [position, [red, green, blue, alpha]]. */
export const sampleGradient = (stops, position) => {
  const index = Math.max(0, stops.slice(0, -1).findLastIndex(([stopPosition]) => stopPosition <= position));
  const [[start, startColor], [end, endColor]] = stops.slice(index);
  return startColor.map((value, channel) => lerp(value, endColor[channel], getProgress(position, start, end)));
};

/** Source-over compositing of two [red, green, blue, alpha] colours with straight alpha. */
export const blendColors = (top, bottom) => {
  const alpha = top[3] + bottom[3] * (1 - top[3]);
  const topWeight = alpha === 0 ? 1 : top[3] / alpha;
  return [...[0, 1, 2].map((channel) => lerp(bottom[channel], top[channel], topWeight)), alpha];
};

/** Encodes a PNG from `getColor(x, y)`, which takes asset units and returns RGB in 0..255 and alpha in 0..1. */
export const renderPng = ({ width, height, pixelRatio }, getColor) => {
  const columnCount = Math.round(width * pixelRatio);
  const rowCount = Math.round(height * pixelRatio);
  const data = new Uint8ClampedArray(columnCount * rowCount * 4);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const [red, green, blue, alpha] = getColor((column + 0.5) / pixelRatio, (row + 0.5) / pixelRatio);
      data.set([red, green, blue, alpha * 255], (row * columnCount + column) * 4);
    }
  }
  return encode({ width: columnCount, height: rowCount, data }, { zlib: { level: 9 } });
};

/** Encodes a square PNG of `2 * pixelRatio` pixels a side, in which `x` and `y` run from -1 to 1. */
export const renderSquarePng = (pixelRatio, getColor) =>
  renderPng({ width: 2, height: 2, pixelRatio }, (x, y) => getColor(x - 1, y - 1));
