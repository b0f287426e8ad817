import { blendColors, createFractalNoise, renderPng, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';

const SKY_GRADIENT = [[0, [4, 8, 26, 1]], [0.55, [11, 20, 54, 1]], [0.86, [28, 40, 88, 1]], [1, [78, 72, 116, 1]]];
const GALAXY_GRADIENT = [[0, [60, 70, 170, 0]], [0.4, [92, 92, 190, 0.2]], [1, [226, 190, 214, 0.42]]];
const getNoise = createFractalNoise('stars');

// The galaxy runs from the bottom left to the top right, as the dense band of stars in skyPlan.js does.
const getSkyColor = (x, y) => {
  const offset = y - (0.85 - 0.75 * x) + 0.04 * getNoise(2 * x, 2 * y);
  const cloud = Math.exp(-((offset / 0.2) ** 2)) * (0.66 + 0.22 * getNoise(5 * x + 9, 4 * y));
  const dustLane = Math.exp(-(((offset + 0.035 * getNoise(6 * x, 5 * y + 4)) / 0.04) ** 2));
  return blendColors(sampleGradient(GALAXY_GRADIENT, cloud * (1 - 0.5 * dustLane)), sampleGradient(SKY_GRADIENT, y));
};

const getBlotColor = (x, y) => {
  const distance = Math.hypot(x, y) + 0.07 * getNoise(2.5 * x, 2.5 * y) + 0.015 * getNoise(14 * x, 14 * y);
  return sampleGradient([[0.66, [9, 16, 46, 1]], [0.78, [31, 47, 92, 0.95]], [0.88, [102, 112, 159, 0]]], distance);
};

const getStarColor = (x, y) => {
  const distance = Math.hypot(x, y);
  const spikes = Math.exp(-Math.min(Math.abs(x), Math.abs(y)) * 55) * Math.max(0, 1 - distance) ** 1.4;
  const core = 1 - smoothstep(0.04, 0.15, distance);
  const halo = 0.7 * Math.max(0, 1 - distance) ** 4;
  return blendColors([255, 252, 240, Math.min(1, core + spikes)], [160, 190, 255, halo]);
};

const getMeteorColor = (x, y) =>
  [200 + 55 * x, 220 + 30 * x, 255, x ** 2 * smoothstep(1, 0.98, x) * Math.exp(-((y / (0.08 + 0.25 * x)) ** 2))];

export const drawStarsSprites = () => ({
  sky: renderPng({ width: 1, height: 1, pixelRatio: 640 }, getSkyColor),
  blot: renderSquarePng(280, getBlotColor),
  star: renderSquarePng(64, getStarColor),
  meteor: renderPng({ width: 20, height: 1, pixelRatio: 16 }, (x, y) => getMeteorColor(x / 20, 2 * y - 1)),
});
