import { layoutLine } from './layoutLine.js';
import { BASELINE_EM, DEFAULT_FONT_SIZE, LINE_HEIGHT_EM, PARAGRAPH_INDENT_EM } from './metrics.js';

const LEADING_BLANKS = /^[\s\p{Cc}\p{Cf}]*/u;
const BLANK_LINE = /\n\s*\n/;
const ELLIPSIS_WIDTH_EM = 0.9;

const getBlanksAt = (text, index) => text.slice(index).match(LEADING_BLANKS)[0];

/** Like layoutText, for `text` that is already NFC. Layout begins at `startIndex` and stops after `maxLines`. */
export const layoutNormalizedText = (text, options) => {
  const { width, fontSize = DEFAULT_FONT_SIZE, maxLines = Infinity, isIndented = false, startIndex = 0 } = options;
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const lines = [];
  let endIndex = startIndex;
  let blanks = getBlanksAt(text, endIndex);
  while (endIndex + blanks.length < text.length && lines.length < maxLines) {
    const isParagraphStart = endIndex === 0 || BLANK_LINE.test(blanks);
    const line = layoutLine(text, endIndex + blanks.length, {
      left: isIndented && isParagraphStart ? PARAGRAPH_INDENT_EM * fontSize : 0,
      right: width,
      baseline: lines.length * lineHeight + BASELINE_EM * fontSize,
      fontSize,
    });
    lines.push(line);
    endIndex = line.endIndex;
    blanks = getBlanksAt(text, endIndex);
  }
  return { lines, height: lines.length * lineHeight, endIndex, hasOverflow: endIndex + blanks.length < text.length };
};

/**
 * Wraps `text` to `options.width` and returns `{ lines, height, endIndex, hasOverflow }`, in points from the top left.
 * The other options are `fontSize`, `maxLines` and `isIndented`. A line is `{ words, width, baseline }`, a word is
 * `{ letters }`, and a letter is `{ text, glyph, x, y, width, fontSize }`, where `glyph` is null for fallback type.
 */
export const layoutText = (text, options) => layoutNormalizedText(text.normalize('NFC'), options);

/** Like layoutText, but ends the last line with an ellipsis if `text` needs more than `maxLines`. */
export const layoutTruncatedText = (text, { width, fontSize = DEFAULT_FONT_SIZE, maxLines }) => {
  const normalizedText = text.normalize('NFC');
  const layout = layoutNormalizedText(normalizedText, { width, fontSize, maxLines });
  if (!layout.hasOverflow || layout.lines.length === 0) {
    return layout;
  }
  const { startIndex, baseline } = layout.lines.at(-1);
  const right = width - ELLIPSIS_WIDTH_EM * fontSize;
  const { endIndex } = layoutLine(normalizedText, startIndex, { left: 0, right, baseline, fontSize });
  const visibleText = normalizedText.slice(0, endIndex).replace(/[.,;:]$/, '');
  return layoutNormalizedText(`${visibleText}…`, { width, fontSize, maxLines });
};

export const getLineLetters = (line) => line.words.flatMap((word) => word.letters);
