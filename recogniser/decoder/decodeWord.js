import { meanBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { createLanguageModel } from '../language/createLanguageModel.js';
import { scoreText } from './frames.js';
import { getInkRatio } from './inkDensity.js';
import { LANGUAGE_WEIGHT, searchCandidates } from './searchCandidates.js';

const VOCABULARY_PROBABILITY = 1e-4;
const LONE_VOCABULARY_PROBABILITY = 1e-2;
const MIN_COMMON_WORD_COUNT = 80;

// Scores and margins are natural logarithms.
const COMMON_WORD_MARGIN = 0.25;
const RARE_WORD_MARGIN = -1;
const UNLISTED_MARGIN_PER_CHARACTER = -1.8;
const INK_RATIO_WEIGHT = 25;
const SPLIT_LETTER_PENALTY = 2.5;
const MISSING_PUNCTUATION_PENALTY = 4;

// A letter written with a gap in it, and the pair that the model reads instead.
const SPLIT_LETTERS = [['b', 'lo'], ['d', 'cl'], ['d', 'ol'], ['k', 'lc'], ['m', 'rn'], ['w', 'vv']];

const trimPunctuation = (text) => text.replace(/^[^a-z0-9]+|[^a-z0-9]+$/g, '');

/** Scores how well `text` fits the ink: the mean over the renders, less penalties from the stroke geometry. */
const getOpticalScore = (text, { renders, crossingCount, endsWithDot }) => (
  meanBy(renders, ({ foldedFrames }) => scoreText(foldedFrames, text))
  - INK_RATIO_WEIGHT * Math.log(getInkRatio(text, crossingCount)) ** 2
  - (endsWithDot && /\w$/.test(text) ? MISSING_PUNCTUATION_PENALTY : 0)
);

const mergeSplitLetters = ({ text, opticalScore }, dictionary) => {
  if (dictionary.isKnownWord(trimPunctuation(text))) {
    return [];
  }
  return SPLIT_LETTERS
    .filter(([, pair]) => text.includes(pair))
    .map(([letter, pair]) => ({ text: text.replace(pair, letter), opticalScore: opticalScore - SPLIT_LETTER_PENALTY }))
    .filter((candidate) => dictionary.isKnownWord(trimPunctuation(candidate.text)));
};

/** Adds `score` to each candidate and sorts them from best to worst, without duplicates. */
const rankCandidates = (candidates, languageModel) => {
  const scoredCandidates = candidates.map(({ text, opticalScore }) => (
    { text, opticalScore, score: opticalScore + LANGUAGE_WEIGHT * languageModel.getTextScore(text) }
  ));
  return uniqBy(scoredCandidates.sort((first, second) => second.score - first.score), ({ text }) => text);
};

/** Returns the least optical score by which a lone vocabulary word must exceed `competitor`. */
const getMinMargin = (competitor, wordIndex) => {
  const count = wordIndex.getWordWeight(competitor);
  if (count === 0) {
    return UNLISTED_MARGIN_PER_CHARACTER * competitor.length;
  }
  return count >= MIN_COMMON_WORD_COUNT ? COMMON_WORD_MARGIN : RARE_WORD_MARGIN;
};

/**
 * A vocabulary word alone on its line casts a spell or confirms a deletion, so word probabilities may not choose it
 * over a word that fits the ink better: "barn" must not become "burn".
 */
const isAmbiguousCommand = (candidate, candidates, { vocabularySpellings, wordIndex }) => (
  vocabularySpellings.has(trimPunctuation(candidate.text)) && candidates.some(({ text, opticalScore }) => {
    const word = trimPunctuation(text);
    return !vocabularySpellings.has(word) && candidate.opticalScore - opticalScore < getMinMargin(word, wordIndex);
  })
);

/**
 * Finds the lower-case text that best fits all renders of `word`. The text has spaces where the ink holds several
 * closely spaced words. `posterior` is its probability among the candidates.
 * @returns {Promise<{text: string, posterior: number}>}
 */
export const decodeWord = async (word, { dictionary, isAlone, yieldIfDue }) => {
  const languageModel = createLanguageModel(dictionary, isAlone ? LONE_VOCABULARY_PROBABILITY : VOCABULARY_PROBABILITY);
  const texts = [];
  for (const { foldedFrames } of word.renders) {
    texts.push(...await searchCandidates(foldedFrames, languageModel, yieldIfDue));
  }
  const proposals = uniq(texts)
    .map((text) => ({ text, opticalScore: getOpticalScore(text, word) }))
    .flatMap((proposal) => [proposal, ...mergeSplitLetters(proposal, dictionary)]);
  const candidates = rankCandidates(proposals, languageModel);
  const best = candidates.find((candidate) => !isAlone || !isAmbiguousCommand(candidate, candidates, dictionary));
  return { text: best.text, posterior: 1 / sumBy(candidates, ({ score }) => Math.exp(score - best.score)) };
};
