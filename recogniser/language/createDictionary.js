import { foldText } from '../../src/utils/text.js';
import { createPrefixIndex } from './prefixIndex.js';

export const WORD_PATTERN = /[a-z]+(?:'[a-z]+)*/g;

const VOCABULARY_WORD_PATTERN = /[A-Za-zÀ-ž]+(?:['’][A-Za-zÀ-ž]+)*/g;

export const removePossessive = (word) => word.replace(/'s$/, '');

/** Maps the lower-case, unaccented form of each word in `vocabulary` to its original spelling. */
const indexSpellings = (vocabulary) => new Map(
  (vocabulary.join(' ').normalize().match(VOCABULARY_WORD_PATTERN) ?? [])
    .map((spelling) => [foldText(spelling).replace(/’/g, '\''), spelling]),
);

/** Combines the bundled `lexicon` with the caller's `vocabulary`. Equal vocabularies have equal `key`s. */
export const createDictionary = (lexicon, vocabulary) => {
  const vocabularySpellings = indexSpellings(vocabulary);
  const vocabularyIndex = createPrefixIndex();
  for (const word of [...vocabularySpellings.keys()].sort()) {
    vocabularyIndex.addWord(word, 1);
  }

  const isKnownWord = (word) => {
    const stem = removePossessive(word);
    return vocabularySpellings.has(stem) || lexicon.wordIndex.getWordWeight(stem) > 0;
  };

  return { ...lexicon, vocabularyIndex, vocabularySpellings, isKnownWord, key: vocabulary.join(' ') };
};
