import alea from 'alea';
import { sumBy } from 'es-toolkit';
import { FLAME } from '../../src/animation/burn/assetMetrics.js';
import { lerp } from '../../src/utils/math.js';
import { blendColors, createFractalNoise, renderPng, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';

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
const SPARKS = [{ x: 0, y: 0, radius: 0.7 }, { x: 0.62, y: -0.62, radius: 0.38 }, { x: -0.72, y: 0.6, radius: 0.28 }];
const GLOW_RGB = [255, 100, 18];
const TALLEST_PEAKS = [76, 26, 58, 16, 38];

/** A pointed flame with a smaller one beside it, on a rounded base that suits any slope of the ember edge. */
export const drawFlame = (variant) => {
  const random = alea(`flame ${variant}`);
  const getNoise = createFractalNoise(`flame ${variant}`);
  const side = variant % 2 === 0 ? 1 : -1;
  const peaks = [
    { x: -5 * side, height: TALLEST_PEAKS[variant], width: 10 },
    { x: 17 * side, height: lerp(10, 26, random()), width: 5 },
  ];
  const height = FLAME.heights[variant];
  const baseY = height - FLAME.baseDepth;
  return renderPng({ width: FLAME.width, height, pixelRatio: 2 }, (column, row) => {
    const x = column - FLAME.width / 2;
    const altitude = baseY - 11 - x ** 2 / 170 - row;
    const warpedX = x + 0.3 * altitude * getNoise(x / 260, row / 190);
    const sideFade = smoothstep(FLAME.width / 2, FLAME.width / 6, Math.abs(x));
    const outline = 10 + 16 * sideFade + sumBy(peaks, (peak) => (
      peak.height * Math.exp(-((Math.abs(warpedX - peak.x) / peak.width) ** 1.4))
    ));
    const position = 0.06 + (altitude > 0 ? altitude / outline : -altitude / 24);
    const [red, green, blue, alpha] = sampleGradient(FLAME_GRADIENT, Math.hypot(position, 0.5 * (1 - sideFade)));
    const flameAlpha = alpha * sideFade * smoothstep(-16, 0, altitude);
    const glowDistance = Math.hypot(x / (FLAME.width / 2), (baseY - 32 - row) / 40);
    return blendColors([red, green, blue, flameAlpha], [...GLOW_RGB, 0.3 * smoothstep(1, 0, glowDistance)]);
  });
};

/** One spark with a trail and two small ones. */
export const drawSparks = () => renderSquarePng(56, (x, y) => {
  const trailAlpha = y > 0 ? 0.6 * smoothstep(0.04, 0.01, Math.abs(x + 0.35 * y ** 2)) * smoothstep(0.9, 0.2, y) : 0;
  return SPARKS.reduce((color, spark) => (
    blendColors(sampleGradient(SPARK_GRADIENT, Math.hypot(x - spark.x, y - spark.y) / spark.radius), color)
  ), [255, 140, 44, trailAlpha]);
});
