import { maxBy, sortBy, sumBy } from 'es-toolkit';
import { getPointBounds } from '../../ink/bounds.js';
import { getSegmentLength } from '../../ink/strokeGeometry.js';
import { getGroupBox } from './strokeGraph.js';

const X_AXIS = 0;
const Y_AXIS = 1;

const getPathLength = (points) => sumBy(points.slice(1), (point, index) => getSegmentLength(points[index], point));

/** Counts the changes of direction along `axis`, ignoring movements shorter than `minTravel`. */
const countReversals = (points, axis, minTravel) => {
  let extreme = points[0][axis];
  let direction = 0;
  let runCount = 0;
  for (const point of points) {
    const travel = point[axis] - extreme;
    if (travel * direction > 0) {
      extreme = point[axis];
    } else if (Math.abs(travel) > minTravel) {
      direction = Math.sign(travel);
      extreme = point[axis];
      runCount += 1;
    }
  }
  return Math.max(0, runCount - 1);
};

export const getEndPoints = ({ stroke: { points } }) => [points[0], points.at(-1)];

export const getLowestPoint = ({ stroke }) => maxBy(stroke.points, (point) => point[Y_AXIS]);

/** An open line runs from one end of its bounds to the other, unlike a loop or a scribble. */
export const isOpenLine = (node) =>
  getSegmentLength(...getEndPoints(node)) > 0.8 * node.box.size
  && getPathLength(node.stroke.points) < 2.2 * node.box.size;

export const isHorizontalWave = (node) => isOpenLine(node)
  && node.box.width > 3 * node.box.height
  && countReversals(node.stroke.points, Y_AXIS, 0.015 * node.box.width) >= 4;

export const isVerticalWave = (node) => isOpenLine(node)
  && node.box.height > 1.3 * node.box.width
  && countReversals(node.stroke.points, X_AXIS, 0.04 * node.box.height) >= 2;

const joinLeftToRight = (nodes) => sortBy(nodes, [({ box }) => box.minX]).flatMap(({ stroke: { points } }) =>
  (points[0][X_AXIS] <= points.at(-1)[X_AXIS] ? points : [...points].reverse()));

/** If one or two `nodes` form a V or a pair of arches, returns their `points` and the index of the notch. */
export const findWings = (nodes) => {
  const box = getGroupBox(nodes);
  if (nodes.length > 2 || box.width < 1.2 * box.height) {
    return null;
  }
  const points = joinLeftToRight(nodes);
  const centralPoints = points.slice(1, -1).filter(([x]) => Math.abs(x - box.centre[X_AXIS]) < 0.2 * box.width);
  if (centralPoints.length === 0 || getPathLength(points) > 2.2 * box.width) {
    return null;
  }
  const notch = maxBy(centralPoints, (point) => point[Y_AXIS]);
  const notchIndex = points.indexOf(notch, 1);
  const isRaised = (wingPoints) => notch[Y_AXIS] - getPointBounds(wingPoints).minY > 0.12 * box.width;
  return isRaised(points.slice(0, notchIndex)) && isRaised(points.slice(notchIndex)) ? { points, notchIndex } : null;
};
