import { FALLBACK_FONT_SIZE_EM } from './metrics.js';

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\u20e3/u;
const FULL_WIDTH = /[\p{Script=Han}\p{Script=Hangul}\u3001-\u30ff\uff01-\uff60]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const INDIC = /[\u0900-\u0dff]/u;
const SPACING_CODE_POINTS = /[^\p{Mn}\p{Cf}]/gu;
const UPPER_CASE = /\p{Lu}/u;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;

export const isRightToLeft = (letter) => !letter.glyph && RIGHT_TO_LEFT.test(letter.text);

export const isFullWidth = (letter) => !letter.glyph && (FULL_WIDTH.test(letter.text) || EMOJI.test(letter.text));

/** Whether the platform's rendering of `letter` depends on the letters next to it. */
export const needsShaping = (letter) => !letter.glyph && !isFullWidth(letter);

const estimateAdvanceEm = (grapheme) => {
  if (EMOJI.test(grapheme)) {
    return 1.35;
  }
  if (FULL_WIDTH.test(grapheme)) {
    return 1.05;
  }
  if (RIGHT_TO_LEFT.test(grapheme)) {
    return 0.53;
  }
  if (INDIC.test(grapheme)) {
    return 0.35 + 0.4 * (grapheme.match(SPACING_CODE_POINTS)?.length ?? 0);
  }
  return UPPER_CASE.test(grapheme) ? 0.72 : 0.6;
};

/** Layout cannot measure system fonts, so the width in points of a fallback `grapheme` is estimated by script. */
export const estimateFallbackWidth = (grapheme, fontSize) => (
  estimateAdvanceEm(grapheme) * FALLBACK_FONT_SIZE_EM * fontSize
);

/** Joins adjacent fallback letters of one word, so that the platform shapes them as a single run. */
export const mergeFallbackRuns = (letters) => {
  const merged = [];
  for (const letter of letters) {
    const previous = merged.at(-1);
    if (previous && needsShaping(previous) && needsShaping(letter)) {
      merged.pop();
      merged.push({ ...previous, text: previous.text + letter.text, width: previous.width + letter.width });
    } else {
      merged.push(letter);
    }
  }
  return merged;
};

const findRightToLeftSpans = (letters) => {
  const spans = [];
  let isSpanOpen = false;
  for (const letter of letters) {
    if (isRightToLeft(letter)) {
      const first = isSpanOpen ? spans.pop().first : letter;
      spans.push({ first, last: letter });
      isSpanOpen = true;
    } else if (isSpanOpen && ALPHANUMERIC.test(letter.text)) {
      isSpanOpen = false;
    }
  }
  return spans;
};

/** Mirrors the positions within each right-to-left span of one line's `words`, punctuation included. */
export const reorderRightToLeft = (words) => {
  const spans = findRightToLeftSpans(words.flatMap((word) => word.letters));
  const mirrorLetter = (letter) => {
    const span = spans.find(({ first, last }) => letter.x >= first.x && letter.x <= last.x);
    return span ? { ...letter, x: span.first.x + span.last.x + span.last.width - letter.x - letter.width } : letter;
  };
  return words.map((word) => ({ ...word, letters: word.letters.map(mirrorLetter) }));
};
