import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { estimateFallbackWidth, isFullWidth, mergeFallbackRuns, reorderRightToLeft } from './fallbackType.js';
import { getGlyph, getKerning } from './glyphs.js';
import { EXTRA_WORD_SPACING_EM, UNITS_PER_EM } from './metrics.js';

const SPACE = /^[\s\p{Cc}\u200b]+$/u;
const FORMAT_CONTROL = /^\p{Cf}+$/u;
const PUNCTUATION = /^\p{P}/u;
const DASHES = ['-', '–', '—'];

const createLetter = (grapheme, previous, { left, baseline, fontSize }) => {
  const text = SPACE.test(grapheme) ? ' ' : grapheme;
  const glyph = getGlyph(text);
  const scale = fontSize / UNITS_PER_EM;
  const advance = glyph ? glyph.advance * scale : estimateFallbackWidth(text, fontSize);
  return {
    text,
    glyph,
    x: previous ? previous.x + previous.width + getKerning(previous.text, text) * scale : left,
    y: baseline,
    width: text === ' ' ? advance + EXTRA_WORD_SPACING_EM * fontSize : advance,
    fontSize,
  };
};

const canBreakBetween = (previous, letter) => {
  if (previous.text === ' ') {
    return true;
  }
  const isBoundary = DASHES.includes(previous.text) || isFullWidth(previous) || isFullWidth(letter);
  return isBoundary && !PUNCTUATION.test(letter.text);
};

const takeFittingWords = (text, startIndex, options) => {
  const words = [];
  let previous = null;
  for (const { segment, index } of graphemeSegments(text.slice(startIndex))) {
    if (segment.includes('\n')) {
      break;
    }
    const letter = createLetter(segment, previous, options);
    if (letter.text === ' ') {
      // Consecutive spaces collapse into the first.
      previous = previous.text === ' ' ? previous : letter;
    } else if (FORMAT_CONTROL.test(segment)) {
      // Invisible characters, such as a soft hyphen, do not end the word.
      words.at(-1).endIndex = startIndex + index + segment.length;
    } else {
      if (!previous || canBreakBetween(previous, letter)) {
        words.push({ startIndex: startIndex + index, letters: [] });
      }
      if (previous && letter.x + letter.width > options.right) {
        // The overflowing word wraps, unless it is the line's only word, which is split here.
        return words.length > 1 ? words.slice(0, -1) : words;
      }
      const word = words.at(-1);
      word.letters.push(letter);
      word.endIndex = startIndex + index + segment.length;
      previous = letter;
    }
  }
  return words;
};

/**
 * Lays out one line of NFC `text`, beginning with the visible character at `startIndex`.
 * `options` is `{ left, right, baseline, fontSize }` in points. A line always holds at least one grapheme.
 */
export const layoutLine = (text, startIndex, options) => {
  const words = takeFittingWords(text, startIndex, options)
    .map((word) => ({ ...word, letters: mergeFallbackRuns(word.letters) }));
  const lastLetter = words.at(-1).letters.at(-1);
  return {
    startIndex,
    endIndex: words.at(-1).endIndex,
    baseline: options.baseline,
    width: lastLetter.x + lastLetter.width,
    words: reorderRightToLeft(words),
  };
};
