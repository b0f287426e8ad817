import { minBy, sumBy } from 'es-toolkit';
import { getInkIndexes, UNITS_PER_PIXEL } from './rasterize.js';
import { thinBitmap } from './thin.js';

const SPUR_RADIUS_RATIO = 1.3;

export const getDistance = (first, second) => Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);

const getPathLength = (nodes) => sumBy(nodes.slice(1), (node, index) => getDistance(nodes[index], node));

// A diagonal counts only if no orthogonal neighbour bridges it, so that a staircase has no false junctions.
const getNeighborIndexes = (index, width, nodesByIndex) => {
  const hasNode = (offset) => nodesByIndex.has(index + offset);
  const diagonalOffsets = [[-1, -width], [1, -width], [-1, width], [1, width]]
    .filter(([column, row]) => !hasNode(column) && !hasNode(row))
    .map(([column, row]) => column + row);
  return [-1, 1, -width, width, ...diagonalOffsets].filter(hasNode).map((offset) => index + offset);
};

const walkBranch = (start, firstStep) => {
  const branch = [start, firstStep];
  while (branch.at(-1).neighbors.length === 2 && branch.at(-1) !== start) {
    branch.push(branch.at(-1).neighbors.find((neighbor) => neighbor !== branch.at(-2)));
  }
  return branch;
};

/** Splits skeleton `nodes` into branches: paths between ends and junctions, closed loops, and isolated nodes. */
export const getBranches = (nodes) => {
  const branches = nodes.filter((node) => node.neighbors.length === 0).map((node) => [node]);
  for (const node of nodes.filter(({ neighbors }) => neighbors.length !== 2)) {
    for (const neighbor of node.neighbors) {
      if (!branches.some((branch) => branch.at(-1) === node && branch.at(-2) === neighbor)) {
        branches.push(walkBranch(node, neighbor));
      }
    }
  }
  for (const node of nodes) {
    if (!branches.some((branch) => branch.includes(node))) {
      branches.push(walkBranch(node, minBy(node.neighbors, ({ x }) => x)));
    }
  }
  return branches;
};

/** Returns a copy of the graph that holds only `nodes` and the links between them. */
export const getSubgraph = (nodes) => {
  const copies = new Map(nodes.map((node) => [node, { ...node }]));
  for (const copy of copies.values()) {
    copy.neighbors = copy.neighbors.filter((neighbor) => copies.has(neighbor)).map((neighbor) => copies.get(neighbor));
  }
  return [...copies.values()];
};

const pruneSpurs = (nodes) => {
  const spurNodes = new Set(getBranches(nodes)
    .map((branch) => (branch[0].neighbors.length === 1 ? branch.toReversed() : branch))
    .filter((branch) => branch[0].neighbors.length > 2 && branch.at(-1).neighbors.length === 1)
    .filter((branch) => getPathLength(branch) < SPUR_RADIUS_RATIO * branch[0].radius)
    .flatMap((branch) => branch.slice(1)));
  return getSubgraph(nodes.filter((node) => !spurNodes.has(node)));
};

/** Returns the centre line of `bitmap` as graph nodes `{ x, y, radius, neighbors }` in font units, top row first. */
export const buildSkeleton = (bitmap) => {
  const { pixels, width, left, top } = bitmap;
  const getPoint = (index) => ({
    x: left + ((index % width) + 0.5) * UNITS_PER_PIXEL,
    y: top + (Math.floor(index / width) + 0.5) * UNITS_PER_PIXEL,
  });
  const edgePoints = getInkIndexes(pixels)
    .filter((index) => [-1, 1, -width, width].some((offset) => pixels[index + offset] === 0))
    .map(getPoint);

  const nodesByIndex = new Map(thinBitmap(bitmap).map((index) => {
    const point = getPoint(index);
    const nearestEdgePoint = minBy(edgePoints, (edgePoint) => getDistance(point, edgePoint));
    return [index, { ...point, radius: getDistance(point, nearestEdgePoint) + UNITS_PER_PIXEL }];
  }));
  for (const [index, node] of nodesByIndex) {
    node.neighbors = getNeighborIndexes(index, width, nodesByIndex).map((neighbor) => nodesByIndex.get(neighbor));
  }
  return pruneSpurs([...nodesByIndex.values()]);
};
