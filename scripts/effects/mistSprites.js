import { createFractalNoise, renderPng, sampleGradient, smoothstep } from '../burn/raster.js';

const FOG_SHADES = [[0, [168, 180, 192]], [0.5, [222, 228, 232]], [1, [255, 255, 255]]];

const drawFogBank = (seed) => {
  const getNoise = createFractalNoise(seed);
  const getDensity = (x, y) =>
    getNoise(2.3 * x + 0.16 * getNoise(3 * x + 9, 3 * y), 2.7 * y + 0.16 * getNoise(4 * x, 2 * y + 5));
  return renderPng({ width: 600, height: 300, pixelRatio: 1 }, (column, row) => {
    const [x, y] = [column / 600, row / 300];
    const density = getDensity(x, y);
    const lighting = 0.62 + 0.55 * (density - getDensity(x - 0.008, y - 0.04));
    const edgeFade = smoothstep(0.5, 0.3 + 0.08 * density, Math.abs(x - 0.5));
    return [...sampleGradient(FOG_SHADES, lighting), 0.9 * smoothstep(-0.42, 0.75, density) * edgeFade];
  });
};

const drawWisp = () => {
  const getNoise = createFractalNoise('wisp');
  return renderPng({ width: 1, height: 2, pixelRatio: 140 }, (x, y) => {
    const rise = 1 - y / 2;
    const alphas = [0, 1, 2].map((index) => {
      const centreX = 0.5 + rise * (0.2 * Math.sin(9 * rise + 1.3 * index) + 0.07 * getNoise(index, 0.5 * rise));
      return Math.exp(-(((x - centreX) / (0.012 + 0.09 * rise ** 1.6)) ** 2));
    });
    const endFade = smoothstep(0, 0.1, rise) * smoothstep(1, 0.15, rise);
    return [44, 60, 116, 0.3 * (alphas[0] + alphas[1] + alphas[2]) * endFade];
  });
};

export const drawMistSprites = () => ({
  fogBank0: drawFogBank('far'),
  fogBank1: drawFogBank('near'),
  wisp: drawWisp(),
  clearing: renderPng({ width: 2, height: 2, pixelRatio: 60 }, (x, y) =>
    [242, 230, 204, 0.92 * smoothstep(1, 0.15, Math.hypot(x - 1, y - 1))]),
});
