import Alea from 'alea';
import { range } from 'es-toolkit';
import { createNoise2D } from 'simplex-noise';
import { lerp } from '../../src/utils/math.js';
import { createPenStroke } from './penStroke.js';

// Shapes are drawn in a square of GRID_SIZE units.
const GRID_SIZE = 100;
const NOISE_AMPLITUDE = 0.6;
const NOISE_WAVELENGTH = 30;
const FULL_TURN = 2 * Math.PI;

const sampleCurve = (stepCount, getPoint) => range(stepCount + 1).map((step) => getPoint(step / stepCount));

const createCircle = (centreX, centreY, radius) => sampleCurve(24, (fraction) => (
  [centreX + radius * Math.cos(fraction * FULL_TURN), centreY + radius * Math.sin(fraction * FULL_TURN)]
));

const createWave = (startX, endX, y, crestCount) => sampleCurve(12 * crestCount, (fraction) => (
  [lerp(startX, endX, fraction), y + 1.8 * Math.sin(fraction * crestCount * FULL_TURN)]
));

const createPetal = (angle) => sampleCurve(20, (fraction) => {
  const radius = 6 + 17 * Math.sqrt(Math.sin(fraction * Math.PI));
  const direction = angle + fraction * FULL_TURN / 6;
  return [50 + radius * Math.cos(direction), 28 + radius * Math.sin(direction)];
});

const createSmoke = (startX) => sampleCurve(30, (fraction) => (
  [startX + 8 * fraction + 2.5 * Math.sin(2 * fraction * FULL_TURN), lerp(29, 3, fraction)]
));

const drawPolylines = (polylines, { left = 0, top = 0, size = 400, seed = 1 } = {}) => {
  const random = new Alea(seed);
  const getNoise = createNoise2D(random);
  const scale = size / GRID_SIZE;
  const getOffset = (x, y) => NOISE_AMPLITUDE * getNoise(x / NOISE_WAVELENGTH, y / NOISE_WAVELENGTH);
  const distortVertex = ([x, y]) => [left + scale * (x + getOffset(x, y)), top + scale * (y + getOffset(y, -x))];
  return polylines.map((polyline) => createPenStroke(polyline.map(distortVertex), scale, random));
};

// Each function takes {left, top, size, seed}, where `size` is the side of the sketch's square in px,
// and returns one list of [x, y, pressure] for each stroke.

export const drawSailingBoat = (options) => drawPolylines([
  [[18, 66], [82, 66], [70, 79], [29, 79], [18, 66]],
  [[49, 66], [49, 12]],
  [[52, 16], [66, 36], [77, 60], [52, 60], [52, 16]],
  [[46, 24], [25, 60], [46, 60]],
  [[49, 12], [40, 15], [49, 18]],
  createWave(3, 97, 85, 6),
  createWave(16, 84, 94, 4),
  [[76, 15], [80, 11], [84, 12], [86, 16], [88, 12], [92, 10], [97, 13]],
], options);

export const drawFlower = (options) => drawPolylines([
  createCircle(50, 28, 6),
  ...range(6).map((index) => createPetal((index + 0.5) * FULL_TURN / 6)),
  sampleCurve(16, (fraction) => [50 + 3 * Math.sin(fraction * Math.PI), lerp(38, 97, fraction)]),
  [[53, 76], [60, 65], [75, 60], [68, 73], [53, 76]],
  [[52, 85], [44, 74], [29, 70], [36, 83], [52, 85]],
], options);

export const drawHouse = (options) => drawPolylines([
  [[22, 58], [22, 95], [78, 95], [78, 58]],
  [[14, 59], [50, 32], [86, 59], [14, 59]],
  [[64, 42], [64, 32], [72, 32], [72, 48]],
  [[32, 95], [32, 72], [45, 72], [45, 95]],
  [[55, 68], [70, 68], [70, 82], [55, 82], [55, 68]],
  [[62.5, 68], [62.5, 82]],
  [[55, 75], [70, 75]],
  createSmoke(66),
  createSmoke(71),
], options);

export const drawScribble = (options = {}) => {
  const getNoise = createNoise2D(new Alea(options.seed ?? 1));
  return drawPolylines([sampleCurve(300, (fraction) => (
    [lerp(25, 75, fraction) + 24 * getNoise(12 * fraction, 0), 50 + 30 * getNoise(12 * fraction, 10)]
  ))], options);
};
