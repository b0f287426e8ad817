import { getStroke } from 'perfect-freehand';
import { memoizeByObject } from '../utils/memoizeByObject.js';

const PEN_OPTIONS = { size: 3, thinning: 0.62, smoothing: 0.4, streamline: 0.2, simulatePressure: false, last: true };

const formatPoint = (x, y) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** Returns SVG path data for the pressure-sensitive outline of `points`, to be filled. */
export const buildOutlinePath = (points) =>
  `M${getStroke(points, PEN_OPTIONS).map((point) => formatPoint(point[0], point[1])).join('L')}Z`;

export const getOutlinePath = memoizeByObject((stroke) => buildOutlinePath(stroke.points));

/** Returns SVG path data for the centre line, to be stroked. The first point repeats so that a dot is drawn. */
const getCentreLinePath = memoizeByObject(({ points }) =>
  `M${[points[0], ...points].map((point) => formatPoint(point[0], point[1])).join('L')}`);

export const joinOutlinePaths = (strokes) => strokes.map((stroke) => getOutlinePath(stroke)).join('');

export const joinCentreLinePaths = (strokes) => strokes.map((stroke) => getCentreLinePath(stroke)).join('');
