import { getCentreLineY } from './centreLine.js';
import { estimateSlant } from './straightenStrokes.js';

// Widths are in letter heights.
const LETTER_WIDTH = 0.7;
const MIN_WORD_GAP = 0.27;
const WORD_GAP_MARGIN = 0.18;
const LETTER_GAP_RATIO = 1.4;
const LETTER_GAP_QUANTILE = 0.4;

/** Projects `stroke` along `slant` onto the centre line, so that leaning letters do not hide a gap. */
const projectStroke = (stroke, centreLine, slant) => {
  let start = Infinity;
  let end = -Infinity;
  for (const point of stroke.points) {
    const x = point[0] - slant * (point[1] - getCentreLineY(centreLine, point[0]));
    start = Math.min(start, x);
    end = Math.max(end, x);
  }
  return { stroke, start, end };
};

/** Returns the typical gap between letters. Letters that touch or join count as gaps of zero. */
const estimateLetterGap = (gaps, minLetterCount) => {
  const descendingGaps = gaps.filter((gap) => gap > 0).sort((first, second) => second - first);
  const gapCount = Math.max(descendingGaps.length, minLetterCount - 1);
  return descendingGaps[Math.floor(gapCount * (1 - LETTER_GAP_QUANTILE))] ?? 0;
};

/**
 * Returns the strokes of a line from left to right as {stroke, gapRatio}. `gapRatio` is the blank width before the
 * stroke divided by the line's word gap threshold, so a value above 1 suggests that a word starts there.
 */
export const measureGaps = ({ strokes, letterHeight, centreLine }) => {
  const slant = estimateSlant(strokes.map((stroke) => stroke.points), letterHeight);
  const intervals = strokes
    .map((stroke) => projectStroke(stroke, centreLine, slant))
    .sort((first, second) => first.start - second.start);
  const gaps = [];
  let inkEnd = intervals[0].start;
  let inkWidth = 0;
  for (const { start, end } of intervals) {
    gaps.push(start - inkEnd);
    inkWidth += Math.max(0, end - Math.max(start, inkEnd));
    inkEnd = Math.max(inkEnd, end);
  }
  const letterGap = estimateLetterGap(gaps, inkWidth / (LETTER_WIDTH * letterHeight)) / letterHeight;
  const threshold = letterHeight * Math.max(MIN_WORD_GAP, WORD_GAP_MARGIN + LETTER_GAP_RATIO * letterGap);
  return intervals.map(({ stroke }, index) => ({ stroke, gapRatio: gaps[index] / threshold }));
};

/** Splits the result of measureGaps before every entry whose gapRatio exceeds `minGapRatio`. */
export const splitAtGaps = (entries, minGapRatio) => {
  const groups = [];
  for (const entry of entries) {
    if (groups.length === 0 || entry.gapRatio > minGapRatio) {
      groups.push([]);
    }
    groups[groups.length - 1].push(entry);
  }
  return groups;
};
