import { meanBy, median, partition } from 'es-toolkit';
import { clamp } from '../utils/math.js';
import { mergeBounds } from './bounds.js';
import { fitCentreLine, getCentreLineY } from './centreLine.js';
import { estimateLetterHeight, measureStroke } from './strokeMetrics.js';

// Distances are in letter heights. A mark is a flat or tiny stroke: a dot, crossbar, comma or dash.
const MAX_MARK_HEIGHT = 0.4;
const MAX_MARK_DISTANCE = 1.5;
const MARK_RISE = 0.25;
const MAX_RUN_OFFSET = 0.85;
const MAX_RUN_GAP = 3;
const MAX_RUN_BACKTRACK = 1;
const MAX_LINE_OFFSET = 0.75;

const RECENT_STROKE_COUNT = 4;
const MAX_SIZE_RATIO = 3.5;
const MIN_SLOPE_STROKE_COUNT = 8;
const MIN_LETTER_HEIGHT_PIXELS = 4;

const getLetterHeight = (strokes) => Math.max(MIN_LETTER_HEIGHT_PIXELS, estimateLetterHeight(strokes));

const isSimilarSize = (first, second) => Math.max(first, second) <= MAX_SIZE_RATIO * Math.min(first, second);

const isRunContinuation = (run, stroke) => {
  const recentStrokes = run.slice(-RECENT_STROKE_COUNT);
  const letterHeight = getLetterHeight(recentStrokes);
  const previousBounds = run[run.length - 1].bounds;
  return isSimilarSize(letterHeight, stroke.height)
    && Math.abs(stroke.centreY - meanBy(recentStrokes, (recent) => recent.centreY)) < MAX_RUN_OFFSET * letterHeight
    && stroke.bounds.minX - previousBounds.maxX < MAX_RUN_GAP * letterHeight
    && previousBounds.minX - stroke.bounds.maxX < MAX_RUN_BACKTRACK * letterHeight;
};

/** A run is a sequence of strokes written one after another from left to right. */
const splitIntoRuns = (strokes) => {
  const runs = [];
  for (const stroke of strokes) {
    const currentRun = runs[runs.length - 1];
    if (currentRun && isRunContinuation(currentRun, stroke)) {
      currentRun.push(stroke);
    } else {
      runs.push([stroke]);
    }
  }
  return runs;
};

const createLine = (bodies, priorSlope) => {
  const letterHeight = getLetterHeight(bodies);
  return {
    bodies,
    marks: [],
    letterHeight,
    bounds: mergeBounds(bodies.map((stroke) => stroke.bounds)),
    centreLine: fitCentreLine(bodies, letterHeight, priorSlope),
  };
};

const estimatePageSlope = (runs) => {
  const longRuns = runs.filter((run) => run.length >= MIN_SLOPE_STROKE_COUNT);
  return longRuns.length > 0 ? median(longRuns.map((run) => createLine(run, 0).centreLine.slope)) : 0;
};

const findNearestLine = (lines, getDistance, maxDistance) => {
  let nearestLine = null;
  let nearestDistance = maxDistance;
  for (const line of lines) {
    const distance = getDistance(line);
    if (distance < nearestDistance) {
      nearestLine = line;
      nearestDistance = distance;
    }
  }
  return nearestLine;
};

const getRunDistance = (line, run) => {
  if (!isSimilarSize(line.letterHeight, run.letterHeight)) {
    return Infinity;
  }
  const nearestLineX = clamp(run.centreLine.x, line.bounds.minX, line.bounds.maxX);
  const x = clamp(nearestLineX, run.bounds.minX, run.bounds.maxX);
  const offset = getCentreLineY(line.centreLine, x) - getCentreLineY(run.centreLine, x);
  return Math.abs(offset) / Math.max(line.letterHeight, run.letterHeight);
};

const getMarkDistance = (line, mark) => {
  const expectedY = getCentreLineY(line.centreLine, mark.centreX) - MARK_RISE * line.letterHeight;
  const gapX = Math.max(0, line.bounds.minX - mark.bounds.maxX, mark.bounds.minX - line.bounds.maxX);
  return (Math.abs(mark.centreY - expectedY) + gapX / 4) / line.letterHeight;
};

const getWidth = ({ bounds }) => bounds.maxX - bounds.minX;

const mergeRunsIntoLines = (strokeRuns) => {
  const pageSlope = estimatePageSlope(strokeRuns);
  const runs = strokeRuns.map((strokes) => createLine(strokes, pageSlope));
  const lines = [];
  for (const run of runs.sort((first, second) => getWidth(second) - getWidth(first))) {
    const line = findNearestLine(lines, (candidate) => getRunDistance(candidate, run), MAX_LINE_OFFSET);
    if (!line) {
      lines.push(run);
    } else if (run.bounds.minX < line.bounds.minX || run.bounds.maxX > line.bounds.maxX) {
      Object.assign(line, createLine([...line.bodies, ...run.bodies], pageSlope));
    } else {
      line.bodies.push(...run.bodies);
    }
  }
  return lines;
};

const groupStrokes = (strokes) => {
  if (strokes.length === 0) {
    return [];
  }
  const maxMarkHeight = MAX_MARK_HEIGHT * estimateLetterHeight(strokes);
  const [marks, bodies] = partition(strokes, (stroke) => stroke.height < maxMarkHeight);
  const lines = mergeRunsIntoLines(splitIntoRuns(bodies));
  const unassignedMarks = [];
  for (const mark of marks) {
    const line = findNearestLine(lines, (candidate) => getMarkDistance(candidate, mark), MAX_MARK_DISTANCE);
    (line ? line.marks : unassignedMarks).push(mark);
  }
  // Marks far from every line may be much smaller writing, so they are grouped again at their own scale.
  return [...lines, ...groupStrokes(unassignedMarks)];
};

/**
 * Finds the text lines of a page, top to bottom.
 * @returns {{strokes: object[], letterHeight: number, centreLine: {x: number, y: number, slope: number}}[]}
 *   `strokes` are results of measureStroke, in pen order.
 */
export const findLines = (pointLists) => {
  const lines = groupStrokes(pointLists.map(measureStroke));
  const pageSlope = median(lines.map((line) => line.centreLine.slope));
  const getIntercept = ({ centreLine }) => centreLine.y - pageSlope * centreLine.x;
  return lines
    .sort((first, second) => getIntercept(first) - getIntercept(second))
    .map(({ bodies, marks, letterHeight, centreLine }) => ({
      strokes: [...bodies, ...marks].sort((first, second) => first.index - second.index),
      letterHeight,
      centreLine,
    }));
};

/** Returns the stroke indexes of each text line, top to bottom. Every stroke is in exactly one line. */
export const groupIntoLines = (pointLists) => (
  findLines(pointLists).map((line) => line.strokes.map((stroke) => stroke.index))
);
