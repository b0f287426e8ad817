import { chunk, sumBy } from 'es-toolkit';
import { getLineLetters, layoutText } from '../../copperplate/layoutText.js';
import { LINE_HEIGHT_EM } from '../../copperplate/metrics.js';

const FONT_SIZES = [104, 88, 76, 66, 56, 48, 40, 34];
const TARGET_GROUP_COUNT = 40;
// More characters than any page holds at the smallest size.
const MAX_CHARACTER_COUNT = 1200;
const TRUNCATION_RATIO = 0.92;

const layoutInRect = (text, { width, height }, fontSize) => {
  const maxLines = Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_EM)));
  return { ...layoutText(text, { width, fontSize, maxLines }), fontSize, text };
};

/** Returns an ellipsis and at most the last `maxLength` code points of `text`, from a word boundary if one is near. */
const truncateStart = (text, maxLength) => `…${[...text].slice(-maxLength).join('').replace(/^\S{0,20}\s+/u, '')}`;

/** Lays out `text` at the largest size that fits `rect`. If no size fits, the start of `text` is dropped. */
const fitText = (text, rect) => {
  let layout;
  for (const fontSize of FONT_SIZES) {
    layout = layoutInRect(text, rect, fontSize);
    const hasBrokenWord = sumBy(layout.lines, ({ words }) => words.length) > text.split(/\s+/).length;
    if (!layout.hasOverflow && !hasBrokenWord) {
      return layout;
    }
  }
  let maxLength = Math.min(text.length, MAX_CHARACTER_COUNT);
  while (layout.hasOverflow && maxLength > 1) {
    maxLength = Math.floor(maxLength * TRUNCATION_RATIO);
    layout = layoutInRect(truncateStart(text, maxLength), rect, FONT_SIZES.at(-1));
  }
  return layout;
};

/** Centres `text` in `rect`. Returns the `visibleText` and its `letterGroups`, each a short run within one line. */
export const layoutInscription = (text, rect) => {
  const { lines, height, text: visibleText } = fitText(text, rect);
  const top = rect.top + (rect.height - height) / 2;
  const lineLetters = lines.map((line) => getLineLetters(line).map((letter) => (
    { ...letter, x: rect.left + (rect.width - line.width) / 2 + letter.x, y: top + letter.y }
  )));
  const groupSize = Math.max(1, Math.ceil(lineLetters.flat().length / TARGET_GROUP_COUNT));
  return { visibleText, letterGroups: lineLetters.flatMap((letters) => chunk(letters, groupSize)) };
};
