import { stemmer } from 'stemmer';
import {
  CALENDAR_WORDS,
  GENERIC_WORDS,
  NEGATION_WORDS,
  OTHER_RELATIONSHIP_WORDS,
  STOP_WORDS,
} from '../../content/wordLists.js';
import { foldText } from '../../utils/text.js';
import { listTopics } from './listTopics.js';

const CAPITALISED_WORD_PATTERN = /\p{Lu}[\p{L}\p{M}]+/gu;
const SENTENCE_START_PATTERN = /(^|(?<!\b(Mrs?|Ms|Dr|St))[.!?])\s*$/;
const INTRODUCTION_PATTERN = /\b(called|named|name is) $/i;
const PREDICATE_START_PATTERN = /^(['’]s|\s(is|has|was|will|lives|works|likes|loves))\b/;
const TITLES = new Set(['mr', 'mrs', 'ms', 'dr', 'st']);
const NON_NAME_WORD_SETS = [STOP_WORDS, NEGATION_WORDS, CALENDAR_WORDS, OTHER_RELATIONSHIP_WORDS, TITLES];

const isCommonWord = (word) => GENERIC_WORDS.has(word) || listTopics(stemmer(word)).length > 0;

const isName = (fact, match) => {
  const word = foldText(match[0]);
  const textBefore = fact.slice(0, match.index);
  const textAfter = fact.slice(match.index + match[0].length);
  if (INTRODUCTION_PATTERN.test(textBefore) && !TITLES.has(word)) {
    return true;
  }
  if (NON_NAME_WORD_SETS.some((wordSet) => wordSet.has(word))) {
    return false;
  }
  // Every sentence starts with a capital, so a word there must also be an uncommon grammatical subject.
  if (SENTENCE_START_PATTERN.test(textBefore)) {
    return PREDICATE_START_PATTERN.test(textAfter) && !isCommonWord(word);
  }
  return true;
};

/** Returns the proper nouns in `fact`, one word each, in their original spelling. */
export const extractNames = (fact) =>
  [...fact.matchAll(CAPITALISED_WORD_PATTERN)].filter((match) => isName(fact, match)).map(([name]) => name);
