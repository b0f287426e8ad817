import { createRasterImage, drawPolyline } from '../../src/ink/rasterImage.js';

export const IMAGE_HEIGHT = 48;

/** Draws `pointLists` on a new image, IMAGE_HEIGHT by `width`, yielding between strokes. */
export const rasteriseStrokes = async (pointLists, { width, penWidth }, yieldIfDue) => {
  const image = createRasterImage(width, IMAGE_HEIGHT);
  for (const points of pointLists) {
    drawPolyline(image, points, penWidth);
    await yieldIfDue();
  }
  return image;
};
