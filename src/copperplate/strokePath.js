import { getProgress, lerp } from '../utils/math.js';

const clipStroke = (points, time) => {
  'worklet';
  const nextIndex = points.findIndex((point) => point.time > time);
  if (nextIndex === -1) {
    return points;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const fraction = getProgress(time, previous.time, next.time);
  return points.slice(0, nextIndex).concat({
    x: lerp(previous.x, next.x, fraction),
    y: lerp(previous.y, next.y, fraction),
    radius: lerp(previous.radius, next.radius, fraction),
    time,
  });
};

/** Returns the part of timed `strokes` that the pen has drawn by `time`. */
export const clipStrokes = (strokes, time) => {
  'worklet';
  return strokes.filter((points) => points[0].time <= time).map((points) => clipStroke(points, time));
};

// A cubic Bézier curve with handles of 4/3 of the radius approximates a semicircle.
const SEMICIRCLE_HANDLE = 4 / 3;

const getCapPathData = ({ x, y, radius }, angle) => {
  'worklet';
  const forwardX = radius * Math.cos(angle);
  const forwardY = radius * Math.sin(angle);
  const formatPoint = (forward, side) => (
    `${Math.round(x + forwardX * forward + forwardY * side)} ${Math.round(y + forwardY * forward - forwardX * side)}`
  );
  return `${formatPoint(0, 1)}C${formatPoint(SEMICIRCLE_HANDLE, 1)} ${formatPoint(SEMICIRCLE_HANDLE, -1)} ${formatPoint(0, -1)}`;
};

// Every capsule winds clockwise, so overlaps stay filled under the nonzero rule.
const getCapsulePathData = (start, end) => {
  'worklet';
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return `M${getCapPathData(end, angle)}L${getCapPathData(start, angle + Math.PI)}Z`;
};

/** Returns SVG path data, in font units, of one tapered capsule per segment of `strokes` drawn by `time`. */
export const getStrokePathData = (strokes, time) => {
  'worklet';
  return clipStrokes(strokes, time)
    .flatMap((points) => points.map((point, index) => getCapsulePathData(points[Math.max(0, index - 1)], point)))
    .join('');
};
