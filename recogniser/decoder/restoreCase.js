import { capitalize, maxBy, sum } from 'es-toolkit';
import { removePossessive, WORD_PATTERN } from '../language/createDictionary.js';
import { getProbability } from './frames.js';

// Prior probabilities, relative to lower case.
const CAPITALISED_PRIOR = 0.02;
const CAPITALISED_NAME_PRIOR = 2;
const CAPITALISED_SENTENCE_START_PRIOR = 2;
const UPPER_CASE_PRIOR = 0.003;

// The two cases of these letters differ mainly in size, so the model's choice between them counts for less.
const SIMILAR_CASE_LETTERS = 'cjkmopstuvwxyz';
const SIMILAR_CASE_CONFUSION = 0.05;
const DISTINCT_CASE_CONFUSION = 0.002;

const scoreSpelling = (spelling, characterFrames) => sum([...spelling].map((character, index) => {
  const frame = characterFrames[index];
  const letter = character.toLowerCase();
  const share = getProbability(frame, character)
    / (getProbability(frame, letter) + getProbability(frame, letter.toUpperCase()));
  return Math.log(share + (SIMILAR_CASE_LETTERS.includes(letter) ? SIMILAR_CASE_CONFUSION : DISTINCT_CASE_CONFUSION));
}));

const getCapitalisedPrior = (word, dictionary, isSentenceStart) => {
  if (isSentenceStart) {
    return CAPITALISED_SENTENCE_START_PRIOR;
  }
  const isName = dictionary.names.has(removePossessive(word)) || !dictionary.isKnownWord(word);
  return isName ? CAPITALISED_NAME_PRIOR : CAPITALISED_PRIOR;
};

const restoreWordCase = (word, characterFrames, dictionary, isSentenceStart) => {
  if (/^i($|')/.test(word)) {
    return capitalize(word);
  }
  const stem = removePossessive(word);
  const vocabularySpelling = dictionary.vocabularySpellings.get(stem) ?? stem;
  const isVocabularyName = vocabularySpelling !== stem;
  const { spelling } = maxBy([
    { spelling: word, prior: 1 },
    { spelling: capitalize(word), prior: getCapitalisedPrior(word, dictionary, isSentenceStart || isVocabularyName) },
    { spelling: word.toUpperCase(), prior: UPPER_CASE_PRIOR },
  ], (variant) => Math.log(variant.prior) + scoreSpelling(variant.spelling, characterFrames));
  // The vocabulary supplies accents and inner capitals: "Zoë", "McKay".
  return isVocabularyName && spelling === capitalize(word) ? vocabularySpelling + word.slice(stem.length) : spelling;
};

/**
 * Makes each word of lower-case `text` lower case, capitalised or upper case.
 * `characterFrames` holds the model frame of each character.
 */
export const restoreCase = (text, characterFrames, dictionary, isSentenceStart) => (
  text.replace(WORD_PATTERN, (word, offset) => {
    const precedingText = text.slice(0, offset);
    const startsSentence = /[.!?] $/.test(precedingText) || (isSentenceStart && !/\w/.test(precedingText));
    return restoreWordCase(word, characterFrames.slice(offset), dictionary, startsSentence);
  })
);
