import { clamp, medianBy, sumBy } from 'es-toolkit';
import { MIN_RECOGNITION_CONFIDENCE } from '../src/constants/limits.js';

const MIN_TEXT_CONFIDENCE = 0.15;
const MAX_TEXT_SIZE_RATIO = 2;
const MAX_DRAWING_WORD_COUNT = 2;

// Weights are in ink crossings, of which a letter has about two.
const MIN_WORD_WEIGHT = 1;
const MAX_WORD_WEIGHT = 30;
const DRAWING_WEIGHT = 1;
const ILLEGIBLE_WEIGHT_FACTOR = 0.4;

/** Circles, hatching and loops are read as "o", "lll" and "eee" with high probability, so they prove nothing. */
const isWordLike = ({ reading }) => {
  const characters = reading.text.toLowerCase().match(/[a-z0-9]/g) ?? [];
  return new Set(characters).size >= (characters.length > 4 ? 3 : 2);
};

const getMaxConfidence = (words) => Math.max(0, ...words.map(({ reading }) => reading.confidence));

const hasLegibleWord = ({ words }) => getMaxConfidence(words.filter(isWordLike)) >= MIN_RECOGNITION_CONFIDENCE;

const isOverlapping = (first, second) => first.minX <= second.maxX && second.minX <= first.maxX
  && first.minY <= second.maxY && second.minY <= first.maxY;

const isIllegible = ({ words }) => (
  getMaxConfidence(words) < (words.some(isWordLike) ? MIN_TEXT_CONFIDENCE : MIN_RECOGNITION_CONFIDENCE)
);

// Parts of a drawing often look like two characters, but rarely like more.
const isEvidentWriting = (segment) => (
  hasLegibleWord(segment) && sumBy(segment.words, ({ reading }) => reading.text.length) > 2
);

/**
 * A drawing is a segment with no legible word that is illegible or much larger than the page's writing. A segment that
 * overlaps a drawing is part of it, unless it is evident writing, or legible and the size of such writing.
 */
const selectTextSegments = (segments) => {
  const writing = segments.filter(isEvidentWriting);
  const letterHeight = writing.length > 0 ? medianBy(writing, (segment) => segment.letterHeight) : Infinity;
  const isOversized = (segment) => segment.letterHeight > MAX_TEXT_SIZE_RATIO * letterHeight;
  const drawings = segments.filter((segment) => (
    !hasLegibleWord(segment) && (isOversized(segment) || isIllegible(segment))
  ));
  const isCertainText = (segment) => (
    isEvidentWriting(segment) || (hasLegibleWord(segment) && writing.length > 0 && !isOversized(segment))
  );
  const overlapsDrawing = ({ bounds }) => drawings.some((drawing) => isOverlapping(drawing.bounds, bounds));
  return new Set(segments.filter((segment) => isCertainText(segment) || !overlapsDrawing(segment)));
};

const joinWords = (words) => words.reduce((text, { reading }) => {
  const isSentenceStart = /(^|[.!?]["')]?)$/.test(text);
  return `${text} ${isSentenceStart ? reading.sentenceStartText : reading.text}`.trim();
}, '');

/** Removes the spaces that a wide gap puts before closing punctuation and inside quotation marks. */
const attachPunctuation = (text) => text
  .replace(/ (?=[.,!?;:]+( |$))/g, '')
  .replace(/(^| )" ?([^"]*?) ?"(?!\w)/g, '$1"$2"');

const getWordWeight = ({ crossingCount, reading }) => clamp(crossingCount, MIN_WORD_WEIGHT, MAX_WORD_WEIGHT)
  * (reading.confidence < MIN_RECOGNITION_CONFIDENCE ? ILLEGIBLE_WEIGHT_FACTOR : 1);

const getOmittedWeight = ({ words }) => (
  words.length > MAX_DRAWING_WORD_COUNT ? sumBy(words, getWordWeight) : DRAWING_WEIGHT
);

/** Returns the weighted mean confidence. Omitted ink counts as zero, and the best word-like word is the upper limit. */
const getPageConfidence = (words, omittedSegments) => {
  if (words.length === 0) {
    return 0;
  }
  const totalWeight = sumBy(words, getWordWeight) + sumBy(omittedSegments, getOmittedWeight);
  const meanConfidence = sumBy(words, (word) => getWordWeight(word) * word.reading.confidence) / totalWeight;
  return Math.min(meanConfidence, getMaxConfidence(words.filter(isWordLike)));
};

/** Combines the segments of `lines`, which must all have been read, into {text, confidence}. */
export const assemblePage = (lines) => {
  const segments = lines.flatMap((line) => line.segments);
  const textSegments = selectTextSegments(segments);
  const wordsByLine = lines.map((line) => (
    line.segments.filter((segment) => textSegments.has(segment)).flatMap((segment) => segment.words)
  ));
  return {
    text: wordsByLine.map(joinWords).map(attachPunctuation).filter((text) => text !== '').join('\n'),
    confidence: getPageConfidence(wordsByLine.flat(), segments.filter((segment) => !textSegments.has(segment))),
  };
};
