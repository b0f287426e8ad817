import { minBy } from 'es-toolkit';
import { UNITS_PER_EM } from '../../src/copperplate/metrics.js';
import { getDistance } from './skeleton.js';

export const UNITS_PER_WAYPOINT_STEP = UNITS_PER_EM / 100;

const parseWaypoint = (waypoint) => {
  if (!/^-?\d+,-?\d+$/.test(waypoint)) {
    throw new Error(`Invalid waypoint "${waypoint}": expected two integers as "x,y".`);
  }
  const [x, y] = waypoint.split(',').map(Number);
  return { x: x * UNITS_PER_WAYPOINT_STEP, y: -y * UNITS_PER_WAYPOINT_STEP };
};

/**
 * Parses an entry of waypoints.json. A waypoint is "x,y" in hundredths of an em with y up, "|" separates strokes,
 * and a leading "*" defers a stroke to the end of the word.
 */
export const parseWaypoints = (notation) => notation.split('|').map((stroke) => ({
  isDeferred: stroke.startsWith('*'),
  waypoints: stroke.replace(/^\*/, '').trim().split(/\s+/).map(parseWaypoint),
}));

/** Breadth-first search. The result excludes `start`. */
const findPath = (start, end) => {
  const parents = new Map([[start, null]]);
  for (const node of parents.keys()) {
    for (const neighbor of node.neighbors.filter((candidate) => !parents.has(candidate))) {
      parents.set(neighbor, node);
    }
  }
  if (!parents.has(end)) {
    throw new Error(`The skeleton has no path from (${start.x}, ${start.y}) to (${end.x}, ${end.y}).`);
  }
  const path = [];
  for (let node = end; node !== start; node = parents.get(node)) {
    path.unshift(node);
  }
  return path;
};

/** Returns the strokes `{ path, isDeferred }` that follow the skeleton `nodes` through the waypoints of `notation`. */
export const getWaypointStrokes = (nodes, notation) => parseWaypoints(notation).map(({ waypoints, isDeferred }) => {
  const stops = waypoints.map((waypoint) => minBy(nodes, (node) => getDistance(node, waypoint)));
  const path = stops.flatMap((stop, index) => (index === 0 ? [stop] : findPath(stops[index - 1], stop)));
  return { path, isDeferred };
});
