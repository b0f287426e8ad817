import { convertBoundsToRect, mergeBounds } from '../../ink/bounds.js';
import { getCentreLineY } from '../../ink/centreLine.js';
import { findLines } from '../../ink/groupLines.js';
import { splitLineIntoWords } from '../../ink/groupWords.js';
import { getInkBounds } from '../../ink/strokeGeometry.js';

// A placement is {strokes, x, y, scale}: a point [px, py] of `strokes` is drawn at [x + px * scale, y + py * scale].

// More than a thumbnail can show, so that a full page costs no more than a short one.
const MAX_STROKE_COUNT = 120;
const PADDING = 1;
const LETTER_HEIGHT_PER_LINE = 0.42;
const WORD_GAP_PER_LINE = 0.3;

const listWords = (strokes) => findLines(strokes.map(({ points }) => points)).flatMap((line) =>
  splitLineIntoWords(line).map((measuredStrokes) => {
    const { left, width } = convertBoundsToRect(mergeBounds(measuredStrokes.map(({ bounds }) => bounds)), PADDING);
    return {
      strokes: measuredStrokes.map(({ index }) => strokes[index]),
      left,
      width,
      centreY: getCentreLineY(line.centreLine, left + width / 2),
      letterHeight: line.letterHeight,
    };
  }));

/** Wraps the first handwritten words into the box at a legible size, and returns one placement a word. */
export const layoutHandwriting = (strokes, { width, height, lineCount }) => {
  const lineHeight = height / lineCount;
  const placements = [];
  let lineIndex = 0;
  let cursorX = 0;
  for (const word of listWords(strokes.slice(0, MAX_STROKE_COUNT))) {
    const scale = Math.min(lineHeight * LETTER_HEIGHT_PER_LINE / word.letterHeight, width / word.width);
    if (cursorX > 0 && cursorX + word.width * scale > width) {
      lineIndex += 1;
      cursorX = 0;
    }
    if (lineIndex === lineCount) {
      break;
    }
    const y = (lineIndex + 0.5) * lineHeight - word.centreY * scale;
    placements.push({ strokes: word.strokes, x: cursorX - word.left * scale, y, scale });
    cursorX += word.width * scale + lineHeight * WORD_GAP_PER_LINE;
  }
  return placements;
};

/** Returns the placement that centres the whole sketch in the box. */
export const layoutSketch = (strokes, { width, height }) => {
  const rect = convertBoundsToRect(getInkBounds(strokes), PADDING);
  const scale = Math.min(1, width / rect.width, height / rect.height);
  return {
    strokes,
    x: width / 2 - (rect.left + rect.width / 2) * scale,
    y: height / 2 - (rect.top + rect.height / 2) * scale,
    scale,
  };
};
