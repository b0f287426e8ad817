import { meanBy, partition, range, sortBy } from 'es-toolkit';
import { getBounds, getRelativePathData } from './contours.js';
import { inferStrokePaths } from './inferStrokes.js';
import { rasterizeOutline } from './rasterize.js';
import { buildSkeleton, getDistance, getSubgraph } from './skeleton.js';
import { getWaypointStrokes } from './waypointStrokes.js';

const NODES_PER_SEGMENT = 12;
const SMOOTHING_RADIUS = 2;
const COVERAGE_TOLERANCE = 24;

const isCovered = (node, paths) => paths.some((path) => (
  path.some((other) => getDistance(node, other) <= other.radius + COVERAGE_TOLERANCE)
));

/** Removes the short paths, such as the corners of a flat terminal, that longer ones already cover. */
const removeCoveredPaths = (paths, existingPaths) => {
  const keptPaths = [...existingPaths];
  for (const path of sortBy(paths, [({ length }) => -length])) {
    if (!path.every((node) => isCovered(node, keptPaths))) {
      keptPaths.push(path);
    }
  }
  return paths.filter((path) => keptPaths.includes(path));
};

/** Returns evenly spaced, smoothed samples of `path` as a flat array of x, y and radius. */
const samplePath = (path) => {
  const segmentCount = Math.ceil(path.length / NODES_PER_SEGMENT);
  return range(segmentCount + 1).flatMap((sampleIndex) => {
    const index = Math.round((sampleIndex / segmentCount) * (path.length - 1));
    const nearbyNodes = path.slice(Math.max(0, index - SMOOTHING_RADIUS), index + SMOOTHING_RADIUS + 1);
    return ['x', 'y', 'radius'].map((key) => Math.round(meanBy(nearbyNodes, (node) => node[key])));
  });
};

/**
 * Traces `contours` into a shape record. Strokes follow `waypointNotation` if there is one, and whatever it leaves
 * out, such as a cedilla, is inferred and deferred. Without it, all strokes are inferred.
 */
export const traceShape = (contours, waypointNotation) => {
  const outline = getRelativePathData(contours);
  const bounds = getBounds(contours);
  const nodes = buildSkeleton(rasterizeOutline(outline, bounds));

  const waypointStrokes = waypointNotation ? getWaypointStrokes(nodes, waypointNotation) : [];
  const waypointPaths = waypointStrokes.map((stroke) => stroke.path);
  const visitedNodes = new Set(waypointPaths.flat());
  const remainingPaths = inferStrokePaths(getSubgraph(nodes.filter((node) => !visitedNodes.has(node))));
  const inferredStrokes = removeCoveredPaths(remainingPaths, waypointPaths)
    .map((path) => ({ path, isDeferred: waypointStrokes.length > 0 }));

  const [deferredStrokes, strokes] = partition([...waypointStrokes, ...inferredStrokes], (stroke) => stroke.isDeferred);
  return {
    outline,
    bounds,
    strokes: strokes.map((stroke) => samplePath(stroke.path)),
    deferredStrokes: deferredStrokes.map((stroke) => samplePath(stroke.path)),
  };
};
