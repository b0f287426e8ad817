import { lerp } from '../../src/utils/math.js';

const SMOOTHING_PASS_COUNT = 2;

const resamplePolyline = (vertices, spacing) => [
  vertices[0],
  ...vertices.slice(1).flatMap(([endX, endY], index) => {
    const [startX, startY] = vertices[index];
    const stepCount = Math.max(1, Math.round(Math.hypot(endX - startX, endY - startY) / spacing));
    return Array.from({ length: stepCount }, (_, step) => (
      [lerp(startX, endX, (step + 1) / stepCount), lerp(startY, endY, (step + 1) / stepCount)]
    ));
  }),
];

const smoothPoints = (points) => points.map((point, index) => {
  const isEndpoint = index === 0 || index === points.length - 1;
  return isEndpoint
    ? point
    : point.map((value, axis) => (points[index - 1][axis] + 2 * value + points[index + 1][axis]) / 4);
});

const roundToHundredths = (value) => Math.round(value * 100) / 100;

/**
 * Converts a polyline to stylus samples [x, y, pressure] about `spacing` px apart, with rounded corners and a
 * pressure that rises and falls. `random` returns a number in 0..1.
 */
export const createPenStroke = (vertices, spacing, random) => {
  let points = resamplePolyline(vertices, spacing);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) {
    points = smoothPoints(points);
  }
  const peakPressure = lerp(0.55, 0.75, random());
  return points.map(([x, y], index) => {
    const pressure = lerp(0.35, peakPressure, Math.sin(Math.PI * (index + 0.5) / points.length));
    return [x, y, pressure].map(roundToHundredths);
  });
};
