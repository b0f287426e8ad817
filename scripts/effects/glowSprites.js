import { createFractalNoise, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';

const MOTE_GRADIENT = [
  [0, [255, 255, 240, 1]],
  [0.12, [255, 240, 190, 1]],
  [0.24, [255, 196, 96, 0.42]],
  [0.55, [255, 160, 50, 0.1]],
  [1, [255, 150, 40, 0]],
];
const getNoise = createFractalNoise('glow');

const getRayColor = (x, y) => {
  const distance = Math.hypot(x, y);
  const rayStrength = smoothstep(-0.35, 0.9, getNoise((2.6 * x) / distance, (2.6 * y) / distance));
  const falloff = Math.max(0, 1 - distance);
  const alpha = 0.36 * falloff ** 2.4 + 0.4 * rayStrength * falloff ** 1.5 * smoothstep(0, 0.3, distance);
  return [255, 160 + 50 * falloff, 60 + 50 * falloff, alpha];
};

export const drawGlowSprites = () => ({
  mote: renderSquarePng(40, (x, y) => sampleGradient(MOTE_GRADIENT, Math.hypot(x, y))),
  rays: renderSquarePng(320, getRayColor),
});
