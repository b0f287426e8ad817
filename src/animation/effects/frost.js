import { range } from 'es-toolkit';
import { lerp } from '../../utils/math.js';
import { BACKDROP_EXIT_START } from './backdrop.js';
import { getEasedProgress, getEaseOutProgress } from './easing.js';
import { decimatePoints, getCoarsePath, getInkRect } from './inkGroups.js';
import { getBottomAnchoredBox, getCentredRect, getPageRect, getRectCentre, scatterPoints } from './placement.js';
import { createInkRandom } from './random.js';

const FERN_COUNT = 10;
const CRYSTAL_COUNT = 20;
const FERN_ASPECT_RATIO = 0.38;
const FIRST_FERN_MS = 700;
const FERN_GROWTH_MS = 1100;
const FERN_INTERVAL_MS = 340;
const NEEDLE_LENGTH = 7;
const DENSE_PAGE_STROKE_COUNT = 120;

/** Returns the point at which a ray from the page's centre, in unit-square direction `angle`, leaves the page. */
const getEdgePoint = (centre, angle) => {
  const extent = Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
  return { x: centre.x * (1 + Math.cos(angle) / extent), y: centre.y * (1 + Math.sin(angle) / extent) };
};

const createFern = (index, layout, random) => {
  const centre = getRectCentre(getPageRect(layout));
  const base = getEdgePoint(centre, (2 * Math.PI * (index + random(0.3, 0.7))) / FERN_COUNT);
  const length = Math.sqrt(layout.width * layout.height) * random(0.29, 0.38);
  return {
    ...getBottomAnchoredBox(base, FERN_ASPECT_RATIO * length, length),
    heading: Math.atan2(centre.x - base.x, base.y - centre.y) + random(-0.4, 0.4),
    startMs: FIRST_FERN_MS + FERN_INTERVAL_MS * index,
  };
};

/** Returns path data for ice needles that cross `strokes` at random angles. */
const getNeedlePath = (strokes, random) => {
  const spacing = strokes.length > DENSE_PAGE_STROKE_COUNT ? 7 : 2;
  return strokes.flatMap(({ points }) => decimatePoints(points, spacing)).map(([x, y]) => {
    const deltaX = Math.round(random(-NEEDLE_LENGTH, NEEDLE_LENGTH));
    const deltaY = Math.round(random(-NEEDLE_LENGTH, NEEDLE_LENGTH));
    return `M${Math.round(x) - deltaX} ${Math.round(y) - deltaY}l${2 * deltaX} ${2 * deltaY}`;
  }).join('');
};

export const createFrostPlan = (strokes, layout) => {
  const random = createInkRandom(strokes);
  const pageRect = getPageRect(layout);
  return {
    pageRect,
    inkArea: { rect: strokes.length > 0 ? getInkRect(strokes, NEEDLE_LENGTH + 1) : pageRect },
    glazePath: getCoarsePath(strokes),
    needlePath: getNeedlePath(strokes, random),
    ferns: range(FERN_COUNT).map((index) => createFern(index, layout, random)),
    crystals: scatterPoints(pageRect, CRYSTAL_COUNT, random).map((point) => ({
      rect: getCentredRect(point, Math.round(random(22, 62))),
      startMs: lerp(5000, 6900, point.x / layout.width),
    })),
  };
};

/** Returns 1 until the exit, and 0 by the time that the rime begins to fade. */
const getIceStrength = (exitProgress) => {
  'worklet';
  return 1 - getEasedProgress(exitProgress, 0, BACKDROP_EXIT_START);
};

export const getInkFrostPose = (_motion, { elapsedMs, exitProgress }) => {
  'worklet';
  return { opacity: getEasedProgress(elapsedMs, 4600, 5300) * getIceStrength(exitProgress) };
};

export const getFernPose = ({ startMs }, { elapsedMs, exitProgress }) => {
  'worklet';
  const ageMs = elapsedMs - startMs;
  return {
    opacity: getEasedProgress(ageMs, 0, 400) * getIceStrength(exitProgress),
    scale: getEaseOutProgress(ageMs, 0, FERN_GROWTH_MS),
  };
};

/** A crystal turns as it grows and then stays still, so only one band of the page changes in a frame. */
export const getCrystalPose = ({ startMs }, { elapsedMs, exitProgress }) => {
  'worklet';
  const growth = getEaseOutProgress(elapsedMs - startMs, 0, 900);
  return { opacity: growth * getIceStrength(exitProgress), scale: growth, angle: growth - 1 };
};
