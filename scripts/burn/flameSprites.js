import alea from 'alea';
import { sumBy } from 'es-toolkit';
import { FLAME, FRONT_ANGLE } from '../../src/animation/burn/assetMetrics.js';
import { lerp } from '../../src/utils/math.js';
import { blendColors, createFractalNoise, renderPng, sampleGradient, smoothstep } from './raster.js';

// From the base of a flame (0) to its outline (1).
const FLAME_GRADIENT = [
  [0, [255, 240, 178, 1]],
  [0.2, [255, 208, 104, 0.97]],
  [0.45, [255, 152, 46, 0.86]],
  [0.75, [246, 98, 20, 0.56]],
  [1, [214, 56, 10, 0]],
];
const SPARK_GRADIENT = [
  [0, [255, 246, 208, 1]],
  [0.12, [255, 214, 130, 1]],
  [0.2, [255, 128, 30, 0.62]],
  [0.5, [255, 96, 16, 0.16]],
  [1, [255, 96, 16, 0]],
];
const GLOW_RGB = [255, 100, 18];
const TALLEST_PEAKS = [92, 46, 70, 36];

/** Three pointed flames on a base that is slanted like the fire front. */
export const drawFlame = (variant) => {
  const random = alea(`flame ${variant}`);
  const getNoise = createFractalNoise(`flame ${variant}`);
  const peaks = [
    { x: lerp(-36, -24, random()), height: lerp(14, 34, random()), width: 7 },
    { x: lerp(-8, 8, random()), height: TALLEST_PEAKS[variant], width: 11 },
    { x: lerp(24, 36, random()), height: lerp(16, 44, random()), width: 7 },
  ];
  return renderPng({ ...FLAME, pixelRatio: 1.5 }, (column, row) => {
    const x = column - FLAME.width / 2;
    const altitude = FLAME.baseY + x * Math.tan(FRONT_ANGLE) + 3 * getNoise(x / 50, 9) - row;
    const warpedX = x + 0.16 * altitude * getNoise(x / 190, row / 150);
    const sideFade = smoothstep(FLAME.width / 2, FLAME.width / 4, Math.abs(x));
    const outline = 8 + 16 * sideFade + sumBy(peaks, (peak) => (
      peak.height * Math.exp(-((Math.abs(warpedX - peak.x) / peak.width) ** 1.4))
    ));
    const [red, green, blue, alpha] = sampleGradient(FLAME_GRADIENT, altitude > 0 ? altitude / outline : -altitude / 8);
    const glowDistance = Math.hypot(x / (FLAME.width / 2), (altitude - 14) / 44);
    return blendColors([red, green, blue, alpha * sideFade], [...GLOW_RGB, 0.26 * smoothstep(1, 0, glowDistance)]);
  });
};

export const drawSpark = () => renderPng({ width: 2, height: 2, pixelRatio: 32 }, (x, y) => {
  const trailOffset = Math.abs(x - 1 + 0.25 * (y - 1) ** 2);
  const trailAlpha = y > 1 ? 0.6 * smoothstep(0.06, 0.01, trailOffset) * smoothstep(2, 1.2, y) : 0;
  return blendColors(sampleGradient(SPARK_GRADIENT, Math.hypot(x - 1, y - 1)), [255, 140, 44, trailAlpha]);
});
