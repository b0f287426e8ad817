import { clamp, median, sumBy } from 'es-toolkit';
import { attachInsertions } from './attachInsertions.js';
import { mergeBounds } from './bounds.js';
import { estimatePageSlope, fitCentreLine, getCentreLineY } from './centreLine.js';
import { estimateLetterHeight, measureStroke } from './strokeMetrics.js';
import { isSimilarSize, separateMarks, splitIntoRuns } from './strokeRuns.js';

// Distances are in letter heights. A fragment is a run too narrow to be a word: a quote or part of a letter.
const MAX_RUN_DISTANCE = 0.8;
const MAX_FRAGMENT_WIDTH = 1.5;
const MAX_FRAGMENT_DISTANCE = 1.3;
const MAX_MARK_DISTANCE = 1.7;
// Most marks are dots and crossbars, which lie above the centre line.
const MARK_RISE = 0.25;
const HORIZONTAL_DISTANCE_WEIGHT = 0.25;
const MAX_FRAGMENT_STROKE_COUNT = 2;

const createLine = (bodies, priorSlope) => {
  const letterHeight = estimateLetterHeight(bodies);
  return {
    strokes: bodies,
    letterHeight,
    bounds: mergeBounds(bodies.map((stroke) => stroke.bounds)),
    centreLine: fitCentreLine(bodies, letterHeight, priorSlope),
  };
};

/** Returns the line with the least finite distance, or null. */
const findNearestLine = (lines, getDistance) => {
  let nearestLine = null;
  let nearestDistance = Infinity;
  for (const line of lines) {
    const distance = getDistance(line);
    if (distance < nearestDistance) {
      nearestLine = line;
      nearestDistance = distance;
    }
  }
  return nearestLine;
};

const getHorizontalGap = (first, second) => Math.max(0, first.minX - second.maxX, second.minX - first.maxX);

const getRunDistance = (line, run) => {
  const nearestLineX = clamp(run.centreLine.x, line.bounds.minX, line.bounds.maxX);
  const x = clamp(nearestLineX, run.bounds.minX, run.bounds.maxX);
  const distance = Math.abs(getCentreLineY(line.centreLine, x) - getCentreLineY(run.centreLine, x));
  const isFragment = run.strokes.length <= MAX_FRAGMENT_STROKE_COUNT
    && run.inkWidth < MAX_FRAGMENT_WIDTH * line.letterHeight
    && getHorizontalGap(line.bounds, run.bounds) < line.letterHeight;
  const maxDistance = isFragment
    ? MAX_FRAGMENT_DISTANCE * line.letterHeight
    : MAX_RUN_DISTANCE * Math.sqrt(line.letterHeight * run.letterHeight);
  return distance < maxDistance && isSimilarSize(line.letterHeight, run.letterHeight) ? distance : Infinity;
};

const getMarkDistance = (line, mark) => {
  const expectedY = getCentreLineY(line.centreLine, mark.centreX) - MARK_RISE * line.letterHeight;
  const distance = Math.abs(mark.centreY - expectedY)
    + HORIZONTAL_DISTANCE_WEIGHT * getHorizontalGap(line.bounds, mark.bounds);
  return distance < MAX_MARK_DISTANCE * line.letterHeight ? distance : Infinity;
};

function* groupBodies(bodies) {
  const pageSlope = estimatePageSlope(bodies);
  yield;
  const runs = [];
  for (const strokes of splitIntoRuns(bodies, pageSlope)) {
    yield;
    runs.push({ ...createLine(strokes, pageSlope), inkWidth: sumBy(strokes, (stroke) => stroke.width) });
  }
  const lines = [];
  for (const run of runs.sort((first, second) => second.inkWidth - first.inkWidth)) {
    yield;
    const line = findNearestLine(lines, (candidate) => getRunDistance(candidate, run));
    if (!line) {
      lines.push(run);
    } else if (run.bounds.minX < line.bounds.minX || run.bounds.maxX > line.bounds.maxX) {
      Object.assign(line, createLine([...line.strokes, ...run.strokes], pageSlope));
    } else {
      line.strokes.push(...run.strokes);
    }
  }
  return lines;
}

function* groupStrokes(strokes) {
  if (strokes.length === 0) {
    return [];
  }
  const [bodies, marks] = separateMarks(strokes);
  yield;
  const lines = yield* groupBodies(bodies);
  const unassignedMarks = [];
  for (const mark of marks) {
    yield;
    const line = findNearestLine(lines, (candidate) => getMarkDistance(candidate, mark));
    (line ? line.strokes : unassignedMarks).push(mark);
  }
  // Marks far from every line may be much smaller writing, so they are grouped again at their own scale.
  return [...lines, ...yield* groupStrokes(unassignedMarks)];
}

/**
 * Does the work of findLines on results of measureStroke. It is a generator so that a background caller can pause
 * between steps. The generator's return value is the list of lines.
 */
export function* findLinesInSteps(strokes) {
  const lines = yield* groupStrokes(strokes);
  for (const line of lines) {
    line.strokes.sort((first, second) => first.index - second.index);
  }
  const pageSlope = median(lines.map((line) => line.centreLine.slope));
  const getIntercept = ({ centreLine }) => centreLine.y - pageSlope * centreLine.x;
  return attachInsertions(lines.sort((first, second) => getIntercept(first) - getIntercept(second)));
}

/**
 * Finds the text lines of a page, top to bottom.
 * @returns {{strokes: object[], letterHeight: number, centreLine: object, insertions: object[]}[]}
 *   `strokes` are results of measureStroke, in pen order. `insertions` are the short lines added above this one.
 */
export const findLines = (pointLists) => {
  const steps = findLinesInSteps(pointLists.map(measureStroke));
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};

/** Returns the strokes of a line from findLines, with those of its insertions. */
export const getLineStrokes = (line) => [line, ...line.insertions].flatMap((part) => part.strokes);
