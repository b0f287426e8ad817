import { getProgress } from '../utils/math.js';
import { UNITS_PER_EM } from './metrics.js';
import { getStrokesDuration } from './strokeTiming.js';
import { clipStrokes } from './strokePath.js';

const WORD_GAP_MS = 20;
const PUNCTUATION_PAUSE_MS = { ',': 70, ';': 90, ':': 90, '.': 160, '!': 160, '?': 160 };
const FALLBACK_FADE_MS = 200;
const FALLBACK_PEN_HEIGHT_EM = 0.2;

const getBodyDuration = ({ glyph }) => (glyph ? getStrokesDuration(glyph.strokes) : FALLBACK_FADE_MS);

const getDeferredDuration = ({ glyph }) => (glyph ? getStrokesDuration(glyph.deferredStrokes) : 0);

const scheduleWord = (word, startTime) => {
  let time = startTime;
  const bodies = word.letters.map((letter) => {
    const bodyStartTime = time;
    time += getBodyDuration(letter);
    return { ...letter, startTime: bodyStartTime, deferredStartTime: Infinity, endTime: time };
  });
  const letters = bodies.map((letter) => {
    if (getDeferredDuration(letter) === 0) {
      return letter;
    }
    if (word.isOpen) {
      return { ...letter, endTime: Infinity };
    }
    const deferredStartTime = time;
    time += getDeferredDuration(letter);
    return { ...letter, deferredStartTime, endTime: time };
  });
  return { ...word, letters, startTime, endTime: time };
};

/**
 * Returns the `words` of a sheet with a `startTime` and `endTime` in milliseconds on each word and letter, and a
 * `deferredStartTime` on each letter. The deferred strokes of a word with `isOpen` are scheduled at Infinity.
 */
export const scheduleWords = (words) => {
  let time = 0;
  return words.map((word) => {
    const scheduledWord = scheduleWord(word, time);
    time = scheduledWord.endTime + WORD_GAP_MS + (PUNCTUATION_PAUSE_MS[word.letters.at(-1).text] ?? 0);
    return scheduledWord;
  });
};

/** Returns the pen's passes over scheduled `words` in time order: the input of getPenPosition. */
export const getPenPasses = (words) => words
  .flatMap((word) => word.letters)
  .flatMap(({ glyph, x, y, width, fontSize, startTime, deferredStartTime }) => [
    { x, y, width, fontSize, startTime, strokes: glyph?.strokes ?? null },
    { x, y, width, fontSize, startTime: deferredStartTime, strokes: glyph?.deferredStrokes ?? null },
  ])
  .filter((pass) => pass.startTime < Infinity)
  .sort((first, second) => first.startTime - second.startTime);

const getPositionInPass = ({ x, y, width, fontSize, startTime, strokes }, time) => {
  'worklet';
  if (time < startTime) {
    return null;
  }
  if (!strokes) {
    const progress = getProgress(time, startTime, startTime + FALLBACK_FADE_MS);
    return { x: x + width * progress, y: y - FALLBACK_PEN_HEIGHT_EM * fontSize };
  }
  const point = clipStrokes(strokes, time - startTime).at(-1)?.at(-1);
  const scale = fontSize / UNITS_PER_EM;
  return point ? { x: x + point.x * scale, y: y + point.y * scale } : null;
};

/** Returns the last point that the pen touched by `time`, in points, or null before its first stroke. */
export const getPenPosition = (passes, time) => {
  'worklet';
  for (let index = passes.length - 1; index >= 0; index -= 1) {
    const position = getPositionInPass(passes[index], time);
    if (position) {
      return position;
    }
  }
  return null;
};
