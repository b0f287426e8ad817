import { collapseWhitespace, splitLines } from '../utils/text.js';

const SENTENCE_END = /[.!?…。]["'”’)]*$/u;
const ABBREVIATION = /^(?:[Mm]rs?|[Mm]s|[Dd]r|[Ss]t|[Pp]rof|e\.g|i\.e|[A-HJ-Z])\.$/u;
const CONNECTIVE
  = /^(?:a|an|and|as|at|because|but|by|called|for|from|if|in|is|my|of|on|or|our|so|than|that|the|to|was|when|with)$|[,;:–—-]$/iu;
const CAPITALISED = /^["'“‘(]?\p{Lu}/u;
const HAS_CONTENT = /[\p{L}\p{N}]/u;

const listWords = (text) =>
  splitLines(text)
    .map(collapseWhitespace)
    .filter(Boolean)
    .flatMap((line) => line.split(' ').map((value, index) => ({ value, isLineStart: index === 0 })));

// Handwriting often has no full stops, so a capitalised line also starts a sentence unless
// the previous word leads into it.
const startsSentence = (word, previousWord) => {
  if (!HAS_CONTENT.test(word.value) || ABBREVIATION.test(previousWord.value)) {
    return false;
  }
  return (
    SENTENCE_END.test(previousWord.value)
    || (word.isLineStart && CAPITALISED.test(word.value) && !CONNECTIVE.test(previousWord.value))
  );
};

export const findLastSentence = (text) => {
  const words = listWords(text);
  const startIndex = words.findLastIndex((word, index) => index === 0 || startsSentence(word, words[index - 1]));
  return words
    .slice(startIndex)
    .map(({ value }) => value)
    .join(' ');
};
