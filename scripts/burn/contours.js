import alea from 'alea';
import { contours } from 'd3-contour';
import { meanBy, range, sumBy } from 'es-toolkit';
import { createNoise3D } from 'simplex-noise';
import { BAND, HOLE } from '../../src/animation/burn/assetMetrics.js';
import { createFractalNoise, smoothstep } from '../sprites/raster.js';

const HOLE_FRAME_COUNT = 32;
const LOOP_DISTANCE = BAND.frameCount * BAND.frameDistance;
const EDGE_OCTAVES = [
  { wavelength: 170, amplitude: 17 },
  { wavelength: 52, amplitude: 13 },
  { wavelength: 19, amplitude: 6 },
];
// Contours close along the border of the grid, so the grid extends this far beyond the visible area.
const GRID_MARGIN = 20;

const getEdgeNoise = createNoise3D(alea('edge'));
const getHoleNoise = createFractalNoise('hole');

/** Returns the y, behind the clip line, at which the paper is fully charred. */
export const getCharY = (x) => 28 + 15 * Math.sin(x / 71) + 9 * Math.sin(x / 37 + 2) + 4 * Math.sin(x / 17 + 1);

/** Positive where char remains. The noise is fixed to the paper and wraps around a cylinder, so the frames loop. */
const getEdgeField = (x, y, frameIndex) => {
  const angle = ((y - frameIndex * BAND.frameDistance) / LOOP_DISTANCE) * 2 * Math.PI;
  const radius = LOOP_DISTANCE / (2 * Math.PI);
  const point = [x, radius * Math.cos(angle), radius * Math.sin(angle)];
  const noise = sumBy(EDGE_OCTAVES, ({ wavelength, amplitude }) => (
    amplitude * getEdgeNoise(...point.map((coordinate) => coordinate / wavelength))
  ));
  const charDistance = y - getCharY(x);
  return 26 - charDistance + noise * 1.5 * smoothstep(-8, 36, charDistance);
};

// The cost of stroking a path grows with its point count, so every other point and all level runs are dropped.
const simplifyRing = (points) => points
  .filter((_point, index) => index % 2 === 0)
  .filter(([, y], index, ring) => y !== ring[index - 1]?.[1] || y !== ring[index + 1]?.[1]);

const formatRing = (points) => {
  const steps = points.slice(1).map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`);
  return `M${points[0].join(' ')}l${steps.filter((step) => step !== '0 0').join(' ')}z`.replaceAll(' -', '-');
};

/** Returns SVG path data, with integer coordinates, for the region where `getValue(x, y)` is positive. */
const traceContour = ({ left, top, right, bottom, cellSize }, getValue) => {
  const xs = range(left, right, cellSize);
  const ys = range(top, bottom, cellSize);
  const values = ys.flatMap((y) => xs.map((x) => getValue(x, y)));
  const toAssetPoint = ([column, row]) => (
    [Math.round(left + (column - 0.5) * cellSize), Math.round(top + (row - 0.5) * cellSize)]
  );
  const rings = contours().size([xs.length, ys.length]).contour(values, 0).coordinates.flat();
  return rings
    .filter((ring) => ring.length > 9)
    .map((ring) => formatRing(simplifyRing(ring).map(toAssetPoint)))
    .join('');
};

const traceEdge = (frameIndex) => traceContour(
  { left: -GRID_MARGIN, top: -GRID_MARGIN, right: BAND.length + GRID_MARGIN, bottom: BAND.charDepth, cellSize: 5 },
  (x, y) => getEdgeField(x, y, frameIndex),
);

const traceHole = (frameIndex) => {
  const extent = HOLE.charRadius + GRID_MARGIN;
  const radius = (HOLE.cutoutRadius - 12) * (frameIndex / (HOLE_FRAME_COUNT - 1)) ** 0.6;
  return traceContour(
    { left: -extent, top: -extent, right: extent, bottom: extent, cellSize: 3 },
    (x, y) => Math.hypot(x, y) * (1 + 0.36 * getHoleNoise(x / 60, y / 60)) - radius,
  );
};

const findEdgeY = (x, frameIndex) => range(BAND.charDepth).find((y) => getEdgeField(x, y, frameIndex) < 0);

/** Averages the edge over neighbouring columns and frames, so that a flame follows it without jumping. */
const getFlameAnchorY = (x, frameIndex) => Math.round(
  meanBy(range(-4, 5), (offset) => findEdgeY(x + offset * 4, frameIndex + (offset % 3))),
);

export const createContours = () => ({
  edgePaths: range(BAND.frameCount).map(traceEdge),
  holePaths: range(HOLE_FRAME_COUNT).map(traceHole),
  flameAnchorYs: range(0, BAND.length, BAND.flameSpacing).map((x) => (
    range(BAND.frameCount).map((frameIndex) => getFlameAnchorY(x, frameIndex))
  )),
});
