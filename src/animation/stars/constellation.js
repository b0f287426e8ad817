import { maxBy, median, range, round } from 'es-toolkit';
import { convertBoundsToRect } from '../../ink/bounds.js';
import { getStrokeBounds } from '../../ink/strokeGeometry.js';
import { clamp } from '../../utils/math.js';
import { getInkRect, partitionStrokes } from '../effects/inkGroups.js';
import { getCentredRect, getRectCentre, sampleInkPoints } from '../effects/placement.js';
import { getCirclePath } from '../../utils/circlePath.js';

const MAX_MAGNIFICATION = 5;
const MAX_GROUP_COUNT = 12;
const MAX_BRIGHT_STAR_COUNT = 30;
const PADDING = 14;
const FIRST_IGNITION_MS = 2500;
const IGNITION_SPAN_MS = 1300;

const getDeviation = ([x, y], [startX, startY], [endX, endY]) => {
  const chordLength = Math.hypot(endX - startX, endY - startY);
  return chordLength < 1
    ? Math.hypot(x - startX, y - startY)
    : Math.abs((endX - startX) * (y - startY) - (endY - startY) * (x - startX)) / chordLength;
};

/** Douglas-Peucker simplification: keeps the ends and the corners that deviate by more than `tolerance`. */
export const simplifyPolyline = (points, tolerance) => {
  if (points.length <= 2) {
    return points;
  }
  const getDeviationAt = (index) => getDeviation(points[index], points[0], points.at(-1));
  const cornerIndex = maxBy(range(1, points.length - 1), getDeviationAt);
  if (getDeviationAt(cornerIndex) <= tolerance) {
    return [points[0], points.at(-1)];
  }
  return [
    ...simplifyPolyline(points.slice(0, cornerIndex + 1), tolerance),
    ...simplifyPolyline(points.slice(cornerIndex), tolerance).slice(1),
  ];
};

/** Enlarges and centres `strokes`. `ascent` is the motion from their position on the paper to that one. */
const projectOntoSky = (strokes, { contentRect }) => {
  const inkRect = getInkRect(strokes);
  const fitScale = Math.min(0.8 * contentRect.width / inkRect.width, 0.8 * contentRect.height / inkRect.height);
  const magnification = clamp(fitScale, 1, MAX_MAGNIFICATION);
  const source = getRectCentre(inkRect);
  const target = magnification > 1 ? getRectCentre(contentRect) : source;
  const projectPoint = ([x, y, pressure]) =>
    [target.x + (x - source.x) * magnification, target.y + (y - source.y) * magnification, pressure];
  return {
    skyStrokes: strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(projectPoint) })),
    ascent: { pivot: target, offsetX: source.x - target.x, offsetY: source.y - target.y, magnification },
  };
};

/** Turns non-empty `strokes` into straight lines, with a star at each end and corner. */
export const createConstellation = (strokes, layout, random) => {
  const { skyStrokes, ascent } = projectOntoSky(strokes, layout);
  const strokeSize = median(skyStrokes.map((stroke) => {
    const { width, height } = convertBoundsToRect(getStrokeBounds(stroke));
    return Math.max(width, height);
  }));
  const tolerance = clamp(0.11 * strokeSize, 2, 11);
  const starRadius = clamp(0.035 * strokeSize, 1, 2.6);
  const lines = skyStrokes.map(({ points }) => ({ points: simplifyPolyline(points, tolerance) }));
  const rect = getInkRect(skyStrokes, PADDING);
  const getIgnitionMs = ({ x }) => FIRST_IGNITION_MS + IGNITION_SPAN_MS * (x - rect.left) / rect.width;

  const starGroups = partitionStrokes(lines, MAX_GROUP_COUNT).map((groupLines) => {
    const groupRect = getInkRect(groupLines, PADDING);
    const stars = groupLines.flatMap(({ points }) => points)
      .map(([x, y]) => ({ x: Math.round(x), y: Math.round(y), radius: starRadius * (0.6 + random(0, 1) ** 3) }));
    const getPath = (scale) => stars.map(({ x, y, radius }) => getCirclePath(x, y, round(scale * radius, 1))).join('');
    return {
      corePath: getPath(1),
      haloPaths: [getPath(1.9), getPath(3.2)],
      motion: { rect: groupRect, ignitionMs: getIgnitionMs(getRectCentre(groupRect)) },
    };
  });
  const count = Math.min(MAX_BRIGHT_STAR_COUNT, lines.length + 3);
  const brightStars = sampleInkPoints({ strokes: lines, layout, count, random }).map((point) => ({
    rect: getCentredRect(point, 2 * Math.round(random(14, 24) * Math.sqrt(starRadius))),
    ignitionMs: getIgnitionMs(point),
    phase: random(0, 2 * Math.PI),
  }));
  return { skyStrokes, lines, rect, ascent, starGroups, brightStars };
};
