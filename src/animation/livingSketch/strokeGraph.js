import { getPointBounds, mergeBounds } from '../../ink/bounds.js';
import { getSegmentLength } from '../../ink/strokeGeometry.js';
import { lerp } from '../../utils/math.js';

// Bounds the number of comparisons in densely shaded areas.
const MAX_SAMPLES_PER_CELL = 12;
const GRID_STRIDE = 1024;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * GRID_STRIDE + column));

/** Adds `width`, `height`, `size` (the longer side) and `centre` to `bounds`. */
export const createBox = (bounds) => {
  const width = bounds.maxX - bounds.minX;
  const height = bounds.maxY - bounds.minY;
  const centre = [bounds.minX + width / 2, bounds.minY + height / 2];
  return { ...bounds, width, height, size: Math.max(width, height, 1), centre };
};

export const getGroupBox = (nodes) => createBox(mergeBounds(nodes.map(({ box }) => box)));

export const createNode = (stroke) => ({ stroke, box: createBox(getPointBounds(stroke.points)), contacts: new Map() });

/** Returns points `spacing` apart along the polyline `points`, with both of its ends. */
const resamplePoints = (points, spacing) => {
  const samples = [points[0]];
  for (const point of points) {
    while (getSegmentLength(samples.at(-1), point) >= spacing) {
      const previous = samples.at(-1);
      const fraction = spacing / getSegmentLength(previous, point);
      samples.push([lerp(previous[0], point[0], fraction), lerp(previous[1], point[1], fraction)]);
    }
  }
  return [...samples, points.at(-1)];
};

const addContact = (first, second) => {
  const x = (first.point[0] + second.point[0]) / 2;
  const y = (first.point[1] + second.point[1]) / 2;
  const bounds = first.node.contacts.get(second.node) ?? { minX: x, minY: y, maxX: x, maxY: y };
  bounds.minX = Math.min(bounds.minX, x);
  bounds.minY = Math.min(bounds.minY, y);
  bounds.maxX = Math.max(bounds.maxX, x);
  bounds.maxY = Math.max(bounds.maxY, y);
  first.node.contacts.set(second.node, bounds);
  second.node.contacts.set(first.node, bounds);
};

/** Fills `node.contacts`, which maps each node within `tolerance` to the bounds of the area where the two touch. */
export const connectNodes = (nodes, tolerance) => {
  const samplesByCell = new Map();
  for (const node of nodes) {
    for (const point of resamplePoints(node.stroke.points, tolerance / 2)) {
      const sample = { node, point };
      const cell = Math.floor(point[1] / tolerance) * GRID_STRIDE + Math.floor(point[0] / tolerance);
      for (const offset of NEIGHBOUR_OFFSETS) {
        for (const other of samplesByCell.get(cell + offset) ?? []) {
          if (other.node !== node && getSegmentLength(point, other.point) <= tolerance) {
            addContact(sample, other);
          }
        }
      }
      const cellSamples = samplesByCell.get(cell) ?? [];
      if (cellSamples.length < MAX_SAMPLES_PER_CELL) {
        samplesByCell.set(cell, [...cellSamples, sample]);
      }
    }
  }
};

/** Returns the connected components of the subgraph of `nodes`. */
export const findConnectedGroups = (nodes) => {
  const unvisitedNodes = new Set(nodes);
  const groups = [];
  for (const startNode of nodes) {
    if (unvisitedNodes.delete(startNode)) {
      const group = [startNode];
      for (let index = 0; index < group.length; index += 1) {
        const neighbours = [...group[index].contacts.keys()].filter((node) => unvisitedNodes.has(node));
        neighbours.forEach((node) => unvisitedNodes.delete(node));
        group.push(...neighbours);
      }
      groups.push(group);
    }
  }
  return groups;
};

/** Returns the bounds of each contact between `node` and a neighbour that satisfies `predicate`. */
export const listContacts = (node, predicate) =>
  [...node.contacts].filter(([neighbour]) => predicate(neighbour)).map(([, bounds]) => bounds);
