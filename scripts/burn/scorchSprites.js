import { BAND, HOLE } from '../../src/animation/burn/assetMetrics.js';
import { getCharY } from './contours.js';
import { blendColors, createFractalNoise, renderPng, sampleGradient, smoothstep } from './raster.js';

// From char (0) to untouched paper (1).
const SCORCH_GRADIENT = [
  [0, [20, 11, 8, 1]],
  [0.14, [40, 17, 8, 0.97]],
  [0.32, [78, 36, 12, 0.82]],
  [0.52, [122, 70, 22, 0.5]],
  [0.75, [176, 116, 40, 0.2]],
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
    const [red, green, blue, alpha] = blendColors(scorch, [...PAPER_RGB, smoothstep(-22, -4, y)]);
    return [red, green, blue, alpha * smoothstep(-10, 0, distance) * smoothstep(0, 30, row)];
  },
);

/** The scorch around a hole. Its centre is transparent, and the hole's contour shows through it. */
export const drawScorchRing = () => renderPng(
  { width: HOLE.scorchRadius * 2, height: HOLE.scorchRadius * 2, pixelRatio: 1.5 },
  (x, y) => {
    const radius = Math.hypot(x - HOLE.scorchRadius, y - HOLE.scorchRadius);
    const position = ((radius - HOLE.charRadius) / 52) * (1 + 0.5 * getNoise(x / 60, y / 60));
    const [red, green, blue, alpha] = sampleGradient(SCORCH_GRADIENT, position);
    const innerFade = smoothstep(HOLE.cutoutRadius - 3, HOLE.charRadius - 2, radius);
    return [red, green, blue, alpha * innerFade * smoothstep(HOLE.scorchRadius, HOLE.scorchRadius - 20, radius)];
  },
);
