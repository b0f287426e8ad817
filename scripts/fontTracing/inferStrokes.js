import { minBy, sortBy, sumBy } from 'es-toolkit';
import { getBranches, getDistance } from './skeleton.js';

const SLANT = 0.72;
const DIRECTION_NODE_COUNT = 20;
const MIN_JOIN_COSINE = 0.3;
const SHADE_MIN_RADIUS = 16;

const getUnslantedX = ({ x, y }) => x + SLANT * y;

/** Returns the cosine of the turn from the end of `incoming` into the start of `outgoing`. */
const getTurnCosine = (incoming, outgoing) => {
  const junction = outgoing[0];
  const before = incoming.at(-DIRECTION_NODE_COUNT) ?? incoming[0];
  const after = outgoing[DIRECTION_NODE_COUNT] ?? outgoing.at(-1);
  const dot = (junction.x - before.x) * (after.x - junction.x) + (junction.y - before.y) * (after.y - junction.y);
  return dot / (getDistance(before, junction) * getDistance(junction, after));
};

const findStraightestJoin = (paths) => {
  const directedPaths = paths.flatMap((path) => [{ path, nodes: path }, { path, nodes: path.toReversed() }]);
  const joins = directedPaths.flatMap((incoming) => directedPaths
    .filter((outgoing) => outgoing.path !== incoming.path && outgoing.nodes[0] === incoming.nodes.at(-1))
    .map((outgoing) => ({ incoming, outgoing, cosine: getTurnCosine(incoming.nodes, outgoing.nodes) })));
  return minBy(joins.filter(({ cosine }) => cosine >= MIN_JOIN_COSINE), ({ cosine }) => -cosine);
};

const joinPaths = (paths) => {
  const join = findStraightestJoin(paths);
  if (!join) {
    return paths;
  }
  const otherPaths = paths.filter((path) => path !== join.incoming.path && path !== join.outgoing.path);
  return joinPaths([...otherPaths, [...join.incoming.nodes, ...join.outgoing.nodes.slice(1)]]);
};

// A pointed nib spreads only on a downstroke, so shaded strokes run down. Hairlines run left to right.
const orientPath = (path) => {
  const shadedDescent = sumBy(path.slice(1), (node, index) => (
    node.radius >= SHADE_MIN_RADIUS ? node.y - path[index].y : 0
  ));
  const direction = Math.abs(shadedDescent) > SHADE_MIN_RADIUS ? shadedDescent : path.at(-1).x - path[0].x;
  return direction >= 0 ? path : path.toReversed();
};

/** Returns paths that cover the skeleton `nodes`, in the order and direction that a pen most likely took. */
export const inferStrokePaths = (nodes) => sortBy(
  joinPaths(getBranches(nodes)).map(orientPath),
  [(path) => Math.min(...path.map(getUnslantedX))],
);
