import { getPointBounds, mergeBounds } from '../src/ink/bounds.js';

export const IMAGE_HEIGHT = 48;
const PADDING = 3;
const PEN_RADIUS = 1.25;

const drawSegment = (image, startX, startY, endX, endY) => {
  const { pixels, width } = image;
  const reach = PEN_RADIUS + 0.5;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  for (let y = Math.ceil(Math.min(startY, endY) - reach); y <= Math.max(startY, endY) + reach; y += 1) {
    for (let x = Math.ceil(Math.min(startX, endX) - reach); x <= Math.max(startX, endX) + reach; x += 1) {
      const fraction = Math.min(1, Math.max(0, ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength));
      const coverage = Math.min(1, reach - Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY));
      pixels[y * width + x] = Math.min(pixels[y * width + x], 1 - 2 * coverage);
    }
  }
};

/** Draws `pointLists` as a greyscale image IMAGE_HEIGHT tall. Background is 1 and ink is -1. */
export const rasteriseStrokes = (pointLists) => {
  const { minX, minY, maxX, maxY } = mergeBounds(pointLists.map(getPointBounds));
  const scale = (IMAGE_HEIGHT - 2 * PADDING) / Math.max(maxY - minY, (maxX - minX) / 40, 1);
  const width = Math.ceil((maxX - minX) * scale) + 6 * PADDING;
  const image = { width, pixels: new Float32Array(width * IMAGE_HEIGHT).fill(1) };
  for (const points of pointLists) {
    const scaled = points.map(([x, y]) => [(x - minX) * scale + 2 * PADDING, (y - minY) * scale + PADDING]);
    scaled.forEach((point, index) => drawSegment(image, ...scaled[Math.max(0, index - 1)], ...point));
  }
  return image;
};
