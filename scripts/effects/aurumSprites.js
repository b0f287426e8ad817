import { createFractalNoise, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';

const VELLUM_GRADIENT = [[0, [84, 24, 58, 1]], [0.7, [56, 14, 44, 1]], [1.5, [28, 7, 28, 1]]];
const GOLD_GRADIENT = [[-1, [150, 100, 30, 1]], [0, [228, 182, 84, 1]], [1, [255, 246, 200, 1]]];
const getNoise = createFractalNoise('aurum');

const getVellumColor = (x, y) => {
  const shade = Math.hypot(x, y) + 0.1 * getNoise(2 * x, 2 * y) + 0.05 * getNoise(16 * x, 16 * y);
  const edgeDistance = (x ** 40 + y ** 40) ** (1 / 40) + 0.007 * getNoise(9 * x, 9 * y);
  const alpha = 0.85 * smoothstep(0.965, 0.955, edgeDistance) + 0.15 * smoothstep(0.99, 0.955, edgeDistance);
  return [...sampleGradient(VELLUM_GRADIENT, shade).slice(0, 3), alpha];
};

const getFlakeColor = (x, y, seed) => {
  const edgeDistance = Math.abs(x) + Math.abs(y) + 0.22 * getNoise(x + seed, y);
  const color = sampleGradient(GOLD_GRADIENT, 0.7 * getNoise(1.2 * x, 1.2 * y + seed) - 0.6 * y);
  return [...color.slice(0, 3), smoothstep(0.84, 0.78, edgeDistance)];
};

const getGlintColor = (x, y) => {
  const falloff = Math.max(0, 1 - Math.hypot(x, y));
  const alpha = Math.min(1, Math.exp(-Math.min(Math.abs(x), Math.abs(y)) * 40) * falloff + falloff ** 5);
  return [255, 205 + 50 * alpha, 110 + 130 * alpha, alpha];
};

export const drawAurumSprites = () => ({
  vellum: renderSquarePng(320, getVellumColor),
  flake0: renderSquarePng(28, (x, y) => getFlakeColor(x, y, 3)),
  flake1: renderSquarePng(28, (x, y) => getFlakeColor(x, y, 11)),
  glint: renderSquarePng(48, getGlintColor),
});
