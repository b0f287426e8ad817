import { MOON_FRAME_COUNT } from '../../src/animation/memoria/memoriaPlan.js';
import { blendColors, createFractalNoise, renderPng, smoothstep } from '../sprites/raster.js';

const DISC_RADIUS = 0.94;
const EARTHSHINE_COLOR = [34, 42, 76, 1];
const getNoise = createFractalNoise('moon');

const getMoonColor = (x, y, phase) => {
  const distance = Math.hypot(x, y);
  const depth = Math.sqrt(Math.max(0, 1 - distance ** 2));
  const roughness = getNoise(5 * x, 5 * y);
  const illumination = x * Math.sin(2 * Math.PI * phase) - depth * Math.cos(2 * Math.PI * phase) + 0.04 * roughness;
  const albedo = 0.92 + 0.08 * depth - 0.2 * smoothstep(-0.1, 0.5, getNoise(x + 3, y)) + 0.04 * roughness;
  const litColor = [255 * albedo, 246 * albedo, 30 + 194 * albedo, smoothstep(-0.04, 0.2, illumination)];
  return [...blendColors(litColor, EARTHSHINE_COLOR).slice(0, 3), smoothstep(1.01, 0.98, distance)];
};

/** `moons` is a horizontal strip of square frames, from new moon through full moon to new moon. */
export const drawMemoriaSprites = () => ({
  moons: renderPng({ width: MOON_FRAME_COUNT, height: 1, pixelRatio: 128 }, (x, y) => getMoonColor(
    (2 * (x % 1) - 1) / DISC_RADIUS,
    (2 * y - 1) / DISC_RADIUS,
    (Math.floor(x) + 1) / (MOON_FRAME_COUNT + 1),
  )),
});
