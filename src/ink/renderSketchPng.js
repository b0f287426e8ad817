import { convertBoundsToRect } from './bounds.js';
import { encodeGreyscalePng } from './encodeGreyscalePng.js';
import { createRasterImage, drawPolyline } from './rasterImage.js';
import { getInkBounds } from './strokeGeometry.js';

const IMAGE_SIDE = 640;
const MARGIN = 32;
const PEN_WIDTH = 4;

/** Renders `strokes` centred in a square PNG, black on opaque white. */
export const renderSketchPng = (strokes) => {
  const { left, top, width, height } = convertBoundsToRect(getInkBounds(strokes));
  const scale = (IMAGE_SIDE - 2 * MARGIN) / Math.max(width, height, 1);
  const pointLists = strokes.map(({ points }) => points.map(([x, y]) => [
    IMAGE_SIDE / 2 + (x - left - width / 2) * scale,
    IMAGE_SIDE / 2 + (y - top - height / 2) * scale,
  ]));
  const image = createRasterImage(IMAGE_SIDE, IMAGE_SIDE);
  pointLists.forEach((points) => drawPolyline(image, points, PEN_WIDTH));
  const greyLevels = new Uint8Array(image.pixels.map((value) => (255 * (value + 1)) / 2));
  return encodeGreyscalePng(greyLevels, IMAGE_SIDE, IMAGE_SIDE);
};
