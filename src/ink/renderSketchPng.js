import { convertBoundsToRect } from './bounds.js';
import { encodeGreyscalePng } from './encodeGreyscalePng.js';
import { rasterisePolylines } from './rasterisePolylines.js';
import { getInkBounds } from './strokeGeometry.js';

const IMAGE_SIDE = 640;
const MARGIN = 32;
const PEN_RADIUS = 2;

/** Renders `strokes` centred in a square PNG, black on opaque white. */
export const renderSketchPng = (strokes) => {
  const { left, top, width, height } = convertBoundsToRect(getInkBounds(strokes));
  const scale = (IMAGE_SIDE - 2 * MARGIN) / Math.max(width, height, 1);
  const pointLists = strokes.map(({ points }) => points.map(([x, y]) => [
    IMAGE_SIDE / 2 + (x - left - width / 2) * scale,
    IMAGE_SIDE / 2 + (y - top - height / 2) * scale,
  ]));
  const coverage = rasterisePolylines(pointLists, { width: IMAGE_SIDE, height: IMAGE_SIDE, radius: PEN_RADIUS });
  return encodeGreyscalePng(new Uint8Array(coverage.map((value) => 255 * (1 - value))), IMAGE_SIDE, IMAGE_SIDE);
};
