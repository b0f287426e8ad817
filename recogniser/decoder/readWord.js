import { meanBy } from 'es-toolkit';
import { getProgress } from '../../src/utils/math.js';
import { WORD_PATTERN } from '../language/createDictionary.js';
import { alignText } from './alignText.js';
import { decodeWord } from './decodeWord.js';
import { getProbability } from './frames.js';
import { getInkPlausibility } from './inkDensity.js';
import { restoreCase } from './restoreCase.js';

// Above both of these, a reading is certain.
const SENTENCE_WORD_THRESHOLDS = { posterior: 0.9, probability: 0.6 };
const LONE_WORD_THRESHOLDS = { posterior: 0.97, probability: 0.85 };

// Each range maps to a confidence factor from 0 to 1.
const KNOWN_WORD_PROBABILITY_RANGE = [0.1, 0.78];
const UNKNOWN_WORD_PROBABILITY_RANGE = [0.4, 1.2];

const EMPTY_READING = { text: '', sentenceStartText: '', confidence: 0, isCertain: false };

const alignRender = ({ frames, foldedFrames }, text) => alignText(foldedFrames, text).map((frameIndex, index) => ({
  frame: frames[frameIndex],
  probability: getProbability(foldedFrames[frameIndex], text[index]),
}));

/**
 * Reads a word of a segment from the renders that it has so far.
 * `sentenceStartText` is the spelling to use if the word starts a sentence. `isCertain` means that another render is
 * unlikely to change the text.
 * @returns {Promise<{text: string, sentenceStartText: string, confidence: number, isCertain: boolean}>}
 */
export const readWord = async (word, context) => {
  const { dictionary, isAlone } = context;
  const decoded = await decodeWord(word, context);
  const text = decoded.text.trim();
  if (text === '') {
    return EMPTY_READING;
  }
  const alignments = word.renders
    .filter(({ frames }) => frames.length >= text.length)
    .map((render) => alignRender(render, text));
  const probability = meanBy(alignments.flat(), (character) => character.probability);
  const isKnown = (text.match(WORD_PATTERN) ?? []).every(dictionary.isKnownWord);
  const probabilityRange = isKnown ? KNOWN_WORD_PROBABILITY_RANGE : UNKNOWN_WORD_PROBABILITY_RANGE;
  const thresholds = isAlone ? LONE_WORD_THRESHOLDS : SENTENCE_WORD_THRESHOLDS;
  // The first render shows the neighbouring words, so it is the best guide to case.
  const characterFrames = alignments[0].map(({ frame }) => frame);
  return {
    text: restoreCase(text, characterFrames, dictionary, false),
    sentenceStartText: restoreCase(text, characterFrames, dictionary, true),
    confidence: getProgress(probability, ...probabilityRange) * getInkPlausibility(text, word),
    isCertain: isKnown && decoded.posterior > thresholds.posterior && probability > thresholds.probability,
  };
};
