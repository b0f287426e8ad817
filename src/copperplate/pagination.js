import { takeWhile } from 'es-toolkit';
import { isRightToLeft, needsShaping } from './fallbackType.js';
import { layoutNormalizedText } from './layoutText.js';
import { LINE_HEIGHT_EM } from './metrics.js';

const layoutSheetLines = (text, startIndex, { width, height, fontSize }) => {
  const maxLines = Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_EM)));
  return layoutNormalizedText(text, { width, fontSize, maxLines, startIndex, isIndented: true });
};

// Appended text can wrap the last word, reshape a fallback run in it, or shift a right-to-left span.
const takeStableWords = ({ words }, textLength) => {
  const closedWords = takeWhile(words, (word) => word.endIndex < textLength && !word.letters.some(isRightToLeft));
  if (closedWords.length > 0) {
    return closedWords;
  }
  // The first word of a line cannot wrap, so it is drawn before it is complete.
  const letters = takeWhile(words[0].letters, (letter) => !needsShaping(letter));
  return letters.length > 0 ? [{ ...words[0], letters, isOpen: true }] : [];
};

/** Returns `text` as NFC, without a trailing high surrogate whose pair has not arrived yet. */
export const normalizeStreamedText = (text) => text.replace(/[\ud800-\udbff]$/, '').normalize('NFC');

/**
 * Lays out the sheet of NFC `text` that begins at `startIndex`. `format` is `{ width, height, fontSize }`.
 * Unless `isTextComplete`, words that appended text could still move are left out of `words`, and the last word
 * has `isOpen` if it may gain letters. `nextStartIndex` is null if no text is left over.
 */
export const layoutSheet = ({ text, isTextComplete, startIndex, format }) => {
  const { lines, endIndex, hasOverflow } = layoutSheetLines(text, startIndex, format);
  const isFinal = isTextComplete || hasOverflow;
  const words = lines.flatMap((line) => (
    isFinal || line !== lines.at(-1) ? line.words : takeStableWords(line, text.length)
  ));
  return {
    text: text.slice(startIndex, endIndex).trim(),
    words,
    isFinal,
    nextStartIndex: hasOverflow ? endIndex : null,
  };
};

/** Returns the `startIndex` of every sheet of NFC `text`. */
export const getSheetStartIndexes = (text, format) => {
  const startIndexes = [0];
  let layout = layoutSheetLines(text, 0, format);
  while (layout.hasOverflow) {
    startIndexes.push(layout.endIndex);
    layout = layoutSheetLines(text, layout.endIndex, format);
  }
  return startIndexes;
};
