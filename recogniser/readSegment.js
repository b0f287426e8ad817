import { createGapFrame, foldFrame } from './decoder/frames.js';
import { readWord } from './decoder/readWord.js';
import { renderWords } from './image/renderWords.js';

// The first style draws the whole segment. The others draw one uncertain word at a time.
const RENDER_STYLES = [
  { crossingSpacing: 9, maxCoreHeight: 24, extenderScale: 0.8, penWidth: 2.5, slant: 0 },
  { crossingSpacing: 8, maxCoreHeight: 20, extenderScale: 1, penWidth: 2.7, slant: 0.15 },
  { crossingSpacing: 11, maxCoreHeight: 24, extenderScale: 0.8, penWidth: 3.2, slant: 0 },
  { crossingSpacing: 10, maxCoreHeight: 17, extenderScale: 1, penWidth: 2.2, slant: 0.25 },
  { crossingSpacing: 9.5, maxCoreHeight: 30, extenderScale: 0.55, penWidth: 2.8, slant: 0.1 },
];
// A word alone on its line may be a spell and has no context, so only it can use every style.
const MAX_RENDERS_IN_SENTENCE = 2;

/** Returns the frames between `startX` and `endX`, with a gap frame added at each of `possibleSpaces`. */
const extractRender = (segmentFrames, getFrameIndex, { startX, endX, possibleSpaces }) => {
  const startIndex = Math.max(0, getFrameIndex(startX));
  const frames = segmentFrames.slice(startIndex, getFrameIndex(endX));
  const foldedFrames = frames.map(foldFrame);
  for (const { x, probability } of [...possibleSpaces].reverse()) {
    const gapFrame = createGapFrame(probability);
    frames.splice(getFrameIndex(x) - startIndex, 0, gapFrame);
    foldedFrames.splice(getFrameIndex(x) - startIndex, 0, gapFrame);
  }
  return { frames, foldedFrames };
};

/** Runs the model once on an image of `words`, and appends each word's share of the output to its `renders`. */
const addRenders = async (words, coreBand, { ocrModel, yieldIfDue }) => {
  const style = RENDER_STYLES[words[0].renders.length];
  const { image, getImageX } = await renderWords(words, coreBand, style, yieldIfDue);
  const frames = await ocrModel.inferFrames(image);
  const getFrameIndex = (x) => Math.round(getImageX(x) / image.width * frames.length);
  const gapCentres = words.slice(1).map((word, index) => (words[index].bounds.maxX + word.bounds.minX) / 2);
  words.forEach(({ renders, possibleSpaces }, index) => {
    const startX = gapCentres[index - 1] ?? -Infinity;
    const endX = gapCentres[index] ?? Infinity;
    renders.push(extractRender(frames, getFrameIndex, { startX, endX, possibleSpaces }));
  });
};

/**
 * Sets `reading` on each word of `segment`. Model output is stored as soon as it arrives, so a call after an abort
 * or with another vocabulary repeats no inference.
 */
export const readSegment = async ({ words, coreBand }, context) => {
  if (words[0].renders.length === 0) {
    await addRenders(words, coreBand, context);
  }
  const { isAlone, dictionary: { key: dictionaryKey } } = context;
  const maxRenderCount = isAlone ? RENDER_STYLES.length : MAX_RENDERS_IN_SENTENCE;
  const isUnread = ({ reading }) => reading?.dictionaryKey !== dictionaryKey || reading.isAlone !== isAlone;
  for (const word of words.filter(isUnread)) {
    let reading = await readWord(word, context);
    while (!reading.isCertain && word.renders.length < maxRenderCount) {
      await addRenders([word], coreBand, context);
      reading = await readWord(word, context);
    }
    word.reading = { ...reading, dictionaryKey, isAlone };
  }
};
