import { meanBy, partition } from 'es-toolkit';
import { estimateLetterHeight, MAX_MARK_HEIGHT, MIN_LETTER_HEIGHT_PIXELS } from './strokeMetrics.js';

// Distances are in letter heights.
const MAX_RUN_OFFSET = 0.85;
const MAX_RUN_GAP = 3;
const MAX_RUN_BACKTRACK = 1;

const MAX_SIZE_RATIO = 4;
const RECENT_STROKE_COUNT = 4;
const MIN_SMALL_WORD_STROKE_COUNT = 3;

export const isSimilarSize = (first, second) => Math.max(first, second) <= MAX_SIZE_RATIO * Math.min(first, second);

const isRunContinuation = (run, stroke, slope) => {
  const recentStrokes = run.slice(-RECENT_STROKE_COUNT);
  const letterHeight = estimateLetterHeight(recentStrokes);
  const getIntercept = ({ centreX, centreY }) => centreY - slope * centreX;
  const offset = Math.abs(getIntercept(stroke) - meanBy(recentStrokes, getIntercept));
  const previousBounds = run[run.length - 1].bounds;
  return isSimilarSize(letterHeight, stroke.height)
    && offset < MAX_RUN_OFFSET * Math.max(letterHeight, (letterHeight + stroke.height) / 2)
    && stroke.bounds.minX - previousBounds.maxX < MAX_RUN_GAP * letterHeight
    && previousBounds.minX - stroke.bounds.maxX < MAX_RUN_BACKTRACK * letterHeight;
};

/** Splits measured `strokes` into runs: strokes of similar size, written one after another from left to right. */
export const splitIntoRuns = (strokes, slope = 0) => {
  const runs = [];
  for (const stroke of strokes) {
    const currentRun = runs[runs.length - 1];
    if (currentRun && isRunContinuation(currentRun, stroke, slope)) {
      currentRun.push(stroke);
    } else {
      runs.push([stroke]);
    }
  }
  return runs;
};

/**
 * Divides measured `strokes` into [bodies, marks]. A mark is a flat or tiny stroke: a dot, crossbar, comma or dash.
 * Small strokes that form a run are bodies, because they are small writing beside larger ink.
 */
export const separateMarks = (strokes) => {
  const maxMarkHeight = MAX_MARK_HEIGHT * estimateLetterHeight(strokes);
  const smallStrokes = strokes.filter(({ height }) => height < maxMarkHeight && height > MIN_LETTER_HEIGHT_PIXELS);
  const smallRuns = splitIntoRuns(smallStrokes).filter((run) => run.length >= MIN_SMALL_WORD_STROKE_COUNT);
  const smallLetters = new Set(smallRuns.flat());
  const [bodies, marks] = partition(strokes, (stroke) => stroke.height >= maxMarkHeight || smallLetters.has(stroke));
  // If there are only dots, they are the bodies.
  return bodies.length > 0 ? [bodies, marks] : [marks, []];
};
