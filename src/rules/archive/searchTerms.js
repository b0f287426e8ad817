import { uniq } from 'es-toolkit';
import { foldText } from '../../utils/text.js';

// Symbols, emoji and the characters of scripts without word spaces are one token each.
const STANDALONE_CHARACTER = '[\\p{S}\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}]';
const LETTER = `(?!${STANDALONE_CHARACTER})[\\p{L}\\p{N}]\\p{M}*`;
const TOKEN = new RegExp(`${STANDALONE_CHARACTER}\\p{M}*|${LETTER}(?:['’]?${LETTER})*`, 'gu');
const IGNORED_CHARACTERS = /['’]|\uFE0F/g;
const GREEK_OR_CYRILLIC = /[\p{sc=Greek}\p{sc=Cyrillic}]/u;

// Shorter terms are within one edit of too many unrelated words.
const MIN_NEAR_WORD_LENGTH = 4;
const MIN_NEAR_PREFIX_LENGTH = 6;

/** Ordered, so that qualities can be compared. */
export const MATCH_QUALITY = { none: 0, near: 1, exact: 2 };

// foldText decomposes only Latin letters, and lower-cases the last sigma of a prefix to its word-final form.
const foldToken = (token) =>
  (GREEK_OR_CYRILLIC.test(token) ? foldText(token.normalize('NFD')).replace(/ς/g, 'σ') : foldText(token));

const normaliseToken = (token) => foldToken(token).replace(IGNORED_CHARACTERS, '');

/** Returns the distinct search terms of `text`. */
export const listSearchTerms = (text) => uniq((text.match(TOKEN) ?? []).map(normaliseToken));

/** Returns {term, start, end} for each token, with offsets into the original `text`. */
export const listTokens = (text) => [...text.matchAll(TOKEN)].map((match) => ({
  term: normaliseToken(match[0]),
  start: match.index,
  end: match.index + match[0].length,
}));

const isWithinOneEdit = (first, second) => {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const firstRemainder = first.slice(first.length < second.length ? index : index + 1);
  const secondRemainder = second.slice(second.length < first.length ? index : index + 1);
  return firstRemainder === secondRemainder;
};

/** A prefix is an exact match. A near match has one letter substituted, inserted or deleted. */
export const getMatchQuality = (queryTerm, term) => {
  if (term.startsWith(queryTerm)) {
    return MATCH_QUALITY.exact;
  }
  const { length } = queryTerm;
  const isNearWord = length >= MIN_NEAR_WORD_LENGTH && isWithinOneEdit(queryTerm, term);
  const isNearPrefix = length >= MIN_NEAR_PREFIX_LENGTH && isWithinOneEdit(queryTerm, term.slice(0, length));
  return isNearWord || isNearPrefix ? MATCH_QUALITY.near : MATCH_QUALITY.none;
};
