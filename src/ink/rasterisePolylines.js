const drawSegment = ({ coverage, width }, start, end, radius) => {
  const reach = radius + 0.5;
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  for (let y = Math.ceil(Math.min(start[1], end[1]) - reach); y <= Math.max(start[1], end[1]) + reach; y++) {
    for (let x = Math.ceil(Math.min(start[0], end[0]) - reach); x <= Math.max(start[0], end[0]) + reach; x++) {
      const fraction = Math.min(1, Math.max(0, ((x - start[0]) * deltaX + (y - start[1]) * deltaY) / squaredLength));
      const distance = Math.hypot(x - start[0] - fraction * deltaX, y - start[1] - fraction * deltaY);
      coverage[y * width + x] = Math.max(coverage[y * width + x], Math.min(1, reach - distance));
    }
  }
};

/** Returns anti-aliased ink coverage, 0 to 1, row by row. Points must lie more than `radius` + 0.5 inside the image. */
export const rasterisePolylines = (pointLists, { width, height, radius }) => {
  const image = { width, coverage: new Float32Array(width * height) };
  for (const points of pointLists) {
    points.forEach((point, index) => drawSegment(image, points[Math.max(0, index - 1)], point, radius));
  }
  return image.coverage;
};
