import { stemmer } from 'stemmer';
import { CALENDAR_WORDS, GENERIC_WORDS, NEGATION_WORDS, STOP_WORDS } from '../../content/wordLists.js';
import { foldText } from '../../utils/text.js';

const GENERIC_TERMS = new Set([...GENERIC_WORDS, ...CALENDAR_WORDS, ...NEGATION_WORDS].map((word) => stemmer(word)));

/** Splits `text` into folded words. Possessive endings and other apostrophes are removed. */
export const splitWords = (text) => foldText(text).replace(/['’]s\b|['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const selectTerms = (words) => words.filter((word) => !STOP_WORDS.has(word)).map((word) => stemmer(word));

export const selectKeyTerms = (words) => selectTerms(words).filter((term) => !GENERIC_TERMS.has(term));

/** Returns the stems of the content words of `text`, in order. */
export const extractTerms = (text) => selectTerms(splitWords(text));

/** Returns the terms that identify the subject of `text`, in order. */
export const extractKeyTerms = (text) => selectKeyTerms(splitWords(text));
