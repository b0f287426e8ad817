import { clamp } from '../utils/math.js';

const MIN_DURATION_MS = 900;
const MAX_DURATION_MS = 2500;
const DURATION_PER_WORD_MS = 150;
const WORD_FADE_MS = 900;
const MIN_REPLY_HEIGHT_EM = 6;
const REPLY_GAP = 28;

/** The fraction of a word's fade after which its dark core is gone and the paper can be written on. */
export const CORE_FADE_FRACTION = 0.6;

/** Returns the total duration, and the interval in which each word fades, in reading order. */
export const planAbsorption = (wordCount) => {
  const durationMs = clamp(MIN_DURATION_MS + DURATION_PER_WORD_MS * (wordCount - 1), MIN_DURATION_MS, MAX_DURATION_MS);
  const staggerMs = (durationMs - WORD_FADE_MS) / Math.max(1, wordCount - 1);
  const intervals = Array.from({ length: wordCount }, (_value, index) => ({
    startMs: index * staggerMs,
    endMs: index * staggerMs + WORD_FADE_MS,
  }));
  return { durationMs, intervals };
};

/** Places the reply below the ink if there is room, else at the top, as soon as the first words have faded. */
export const planReplyPlacement = ({ contentRect, fontSize }, inkBottom) => {
  const top = Math.max(contentRect.top, inkBottom + REPLY_GAP);
  const height = contentRect.top + contentRect.height - top;
  if (top === contentRect.top || height >= MIN_REPLY_HEIGHT_EM * fontSize) {
    return { rect: { ...contentRect, top, height }, delayMs: 0, overlapsInk: false };
  }
  return { rect: contentRect, delayMs: WORD_FADE_MS * CORE_FADE_FRACTION, overlapsInk: true };
};
