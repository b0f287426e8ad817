const BACKGROUND = 1;
// Points closer together than this, in px, add no visible detail.
const MIN_SEGMENT_LENGTH = 2;

const drawSegment = ({ pixels, width, height }, start, end, penWidth) => {
  const reach = penWidth / 2 + 0.5;
  const startX = start[0];
  const startY = start[1];
  const deltaX = end[0] - startX;
  const deltaY = end[1] - startY;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const minX = Math.max(0, Math.ceil(Math.min(startX, end[0]) - reach));
  const maxX = Math.min(width - 1, Math.max(startX, end[0]) + reach);
  const minY = Math.max(0, Math.ceil(Math.min(startY, end[1]) - reach));
  const maxY = Math.min(height - 1, Math.max(startY, end[1]) + reach);
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) {
      const fraction = Math.min(1, Math.max(0, ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength));
      const offsetX = x - startX - fraction * deltaX;
      const offsetY = y - startY - fraction * deltaY;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (squaredDistance < reach * reach) {
        const coverage = Math.min(1, reach - Math.sqrt(squaredDistance));
        pixels[y * width + x] = Math.min(pixels[y * width + x], BACKGROUND - 2 * coverage);
      }
    }
  }
};

/** Returns a blank greyscale image, stored row by row. Background is 1 and ink is -1. */
export const createRasterImage = (width, height) => ({
  width,
  height,
  pixels: new Float32Array(width * height).fill(BACKGROUND),
});

/** Draws `points` on `image` as an antialiased line. */
export const drawPolyline = (image, points, penWidth) => {
  let start = points[0];
  for (const point of points) {
    if (Math.abs(point[0] - start[0]) + Math.abs(point[1] - start[1]) >= MIN_SEGMENT_LENGTH) {
      drawSegment(image, start, point, penWidth);
      start = point;
    }
  }
  drawSegment(image, start, points[points.length - 1], penWidth);
};
