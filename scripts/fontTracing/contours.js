import { chunk } from 'es-toolkit';

const COMMAND_LETTERS = { moveTo: 'm', lineTo: 'l', quadraticCurveTo: 'q' };

/** Returns a fontkit glyph's contours, each an array of `{ command, points }` in the TTF's units with y down. */
export const getContours = (glyph) => {
  const contours = [];
  for (const { command, args } of glyph.path.commands) {
    if (command === 'moveTo') {
      contours.push([]);
    }
    if (command !== 'closePath') {
      const points = chunk(args, 2).map(([x, y]) => ({ x, y: -y }));
      contours.at(-1).push({ command: COMMAND_LETTERS[command], points });
    }
  }
  return contours;
};

export const getStartPoint = (contour) => contour[0].points[0];

export const mapPoints = (contours, transform) => contours.map((contour) => (
  contour.map(({ command, points }) => ({ command, points: points.map(transform) }))
));

/** Returns `[left, top, right, bottom]` of all points of `contours`, control points included. */
export const getBounds = (contours) => {
  const points = contours.flat().flatMap((segment) => segment.points);
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
};

/** Returns SVG path data made only of relative commands, the first of which is relative to `origin`. */
export const getRelativePathData = (contours, origin = { x: 0, y: 0 }) => {
  let current = origin;
  let pathData = '';
  for (const contour of contours) {
    for (const { command, points } of contour) {
      pathData += command + points.flatMap(({ x, y }) => [x - current.x, y - current.y]).join(' ');
      current = points.at(-1);
    }
    pathData += 'z';
    current = getStartPoint(contour);
  }
  return pathData.replaceAll(' -', '-');
};
