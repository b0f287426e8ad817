import { BAND, HOLE } from '../../src/animation/burn/assetMetrics.js';
import { getCharY } from './contours.js';
import { blendColors, createFractalNoise, renderPng, sampleGradient, smoothstep } from '../sprites/raster.js';

// From char (0) to untouched paper (1).
const SCORCH_GRADIENT = [
  [0, [20, 11, 8, 1]],
  [0.12, [48, 18, 6, 0.97]],
  [0.3, [88, 38, 8, 0.82]],
  [0.52, [136, 76, 16, 0.5]],
  [0.75, [190, 124, 34, 0.22]],
  [1, [214, 150, 60, 0]],
];
const PAPER_RGB = [226, 200, 152];

const getNoise = createFractalNoise('scorch');

/** The scorch ahead of the ember edge. It is opaque at y = 0, where it hides the straight clip line. */
export const drawScorchBand = () => renderPng(
  { width: BAND.length, height: BAND.scorchDepth + BAND.charDepth / 2, pixelRatio: 1 },
  (x, row) => {
    const y = row - BAND.scorchDepth;
    const distance = getCharY(x) - y;
    const scorch = sampleGradient(SCORCH_GRADIENT, (distance / 112) * (1 + 0.42 * getNoise(x / 85, y / 85)));
    const paperAlpha = smoothstep(-30 + 20 * getNoise(x / 70, 7), -3, y);
    const [red, green, blue, alpha] = blendColors(scorch, [...PAPER_RGB, paperAlpha]);
    return [red, green, blue, alpha * smoothstep(-10, 0, distance) * smoothstep(0, 30, row)];
  },
);

/** The scorch around a hole. Its centre is transparent, and the hole's contour shows through it. */
export const drawScorchRing = () => renderPng(
  { width: HOLE.scorchRadius * 2, height: HOLE.scorchRadius * 2, pixelRatio: 1.5 },
  (x, y) => {
    const radius = Math.hypot(x - HOLE.scorchRadius, y - HOLE.scorchRadius);
    const position = (radius * (1 + 0.2 * getNoise(x / 70, y / 70)) - HOLE.cutoutRadius + 8) / 58;
    const paperAlpha = smoothstep(HOLE.charRadius + 8, HOLE.charRadius + 1, radius);
    const scorch = sampleGradient(SCORCH_GRADIENT, position);
    const [red, green, blue, alpha] = blendColors(scorch, [...PAPER_RGB, paperAlpha]);
    const innerFade = smoothstep(HOLE.cutoutRadius - 9, HOLE.charRadius, radius);
    return [red, green, blue, alpha * innerFade * smoothstep(HOLE.scorchRadius, HOLE.scorchRadius - 20, radius)];
  },
);
