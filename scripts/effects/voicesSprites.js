import { createFractalNoise, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';

const STAIN_GRADIENT = [
  [0, [196, 150, 76, 0.1]],
  [0.66, [176, 126, 56, 0.15]],
  [0.79, [140, 92, 36, 0.24]],
  [0.83, [140, 92, 36, 0]],
];
const getNoise = createFractalNoise('voices');

const getStainColor = (x, y) => {
  const distance = Math.cbrt(Math.abs(x) ** 3 + Math.abs(y) ** 3) + 0.11 * getNoise(2 * x, y);
  const color = sampleGradient(STAIN_GRADIENT, distance);
  return [...color.slice(0, 3), color[3] * (0.7 + 0.5 * getNoise(x + 7, y))];
};

const getAgedEdgeColor = (x, y) => {
  const edgeDistance = (x ** 4 + y ** 4) ** 0.25 + 0.09 * getNoise(3 * x, 3 * y);
  const foxing = smoothstep(0.68, 0.95, getNoise(13 * x, 10 * y));
  return [132, 78, 24, (0.34 + 0.25 * foxing) * smoothstep(0.45, 1.15, edgeDistance)];
};

export const drawVoicesSprites = () => ({
  stain: renderSquarePng(160, getStainColor),
  agedEdge: renderSquarePng(260, getAgedEdgeColor),
});
