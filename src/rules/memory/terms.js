import { deburr } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { CALENDAR_WORDS, GENERIC_WORDS, NEGATION_WORDS, STOP_WORDS } from '../../content/stopWords.js';

const NEGATION_TERM = 'not';
const GENERIC_TERMS = new Set([NEGATION_TERM, ...GENERIC_WORDS, ...CALENDAR_WORDS].map((word) => stemmer(word)));

/** Splits `text` into folded words. Possessive endings and other apostrophes are removed. */
export const splitWords = (text) =>
  deburr(text).toLowerCase().replace(/['’]s\b|['’]/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];

/** Returns the stems of the content words of `text`, in order. Every negation becomes "not". */
export const extractTerms = (text) =>
  splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => (NEGATION_WORDS.has(word) ? NEGATION_TERM : stemmer(word)));

/** Returns the distinct terms that identify the subject of `text`. */
export const extractKeyTerms = (text) => [...new Set(extractTerms(text))].filter((term) => !GENERIC_TERMS.has(term));
