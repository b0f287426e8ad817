import { range } from 'es-toolkit';

// SVG path data restricted to absolute M, L, Q, C and Z, so that every pair of numbers is a point.
const POINT_PATTERN = /(-?[\d.]+)[ ,](-?[\d.]+)/g;

const formatPoint = ([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const rotatePoint = ([x, y], degrees) => {
  const angle = toRadians(degrees);
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
};

export const mapPathPoints = (path, mapPoint) =>
  path.replace(POINT_PATTERN, (_match, x, y) => formatPoint(mapPoint([Number(x), Number(y)])));

/** Applies mirror, `scale`, `rotation` (degrees) and translation, in that order. */
export const transformPath = (path, { x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false }) =>
  mapPathPoints(path, ([pointX, pointY]) => {
    const [offsetX, offsetY] = rotatePoint([pointX * (isMirrored ? -scale : scale), pointY * scale], rotation);
    return [x + offsetX, y + offsetY];
  });

/** Returns the bounds of the path's points, control points included. */
export const getPathBounds = (path) => {
  const matches = [...path.matchAll(POINT_PATTERN)];
  const xs = matches.map((match) => Number(match[1]));
  const ys = matches.map((match) => Number(match[2]));
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
};

export const createPolyline = (points) => `M${points.map(formatPoint).join('L')}`;

export const createPolygon = (points) => `${createPolyline(points)}Z`;

export const createLine = (startX, startY, endX, endY) =>
  createPolyline([
    [startX, startY],
    [endX, endY],
  ]);

export const createRect = (x, y, width, height) =>
  createPolygon([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);

export const createEllipse = (x, y, radiusX, radiusY = radiusX) =>
  createPolygon(
    range(0, 360, 6)
      .map(toRadians)
      .map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]),
  );

/** A rectangle with a semicircular top. */
export const createArch = (x, y, width, height) => {
  const radius = width / 2;
  const arc = range(180, 361, 5)
    .map(toRadians)
    .map((angle) => [x + radius * (1 + Math.cos(angle)), y + radius * (1 + Math.sin(angle))]);
  return createPolygon([...arc, [x + width, y + height], [x, y + height]]);
};
