import { maxBy } from 'es-toolkit';
import { collapseWhitespace, truncateText } from '../../utils/text.js';
import { getMatchQuality, listSearchTerms, listTokens, MATCH_QUALITY } from './searchTerms.js';

const MAX_EXCERPT_LENGTH = 200;

/** Returns the tokens that match `queryTerm` exactly or, if there are none, nearly. */
const findBestTokens = (tokens, queryTerm) => {
  const findTokens = (quality) => tokens.filter(({ term }) => getMatchQuality(queryTerm, term) === quality);
  const exactTokens = findTokens(MATCH_QUALITY.exact);
  return exactTokens.length > 0 ? exactTokens : findTokens(MATCH_QUALITY.near);
};

/** Splits `text` into {text, isMatch} segments, which join to `text` again. */
export const splitAtMatches = (text, query) => {
  const queryTerms = listSearchTerms(query);
  const tokens = queryTerms.length > 0 ? listTokens(text) : [];
  const matches = new Set(queryTerms.flatMap((queryTerm) => findBestTokens(tokens, queryTerm)));
  const segments = [];
  let offset = 0;
  for (const { start, end } of tokens.filter((token) => matches.has(token))) {
    segments.push({ text: text.slice(offset, start), isMatch: false }, { text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text);
};

const findExcerptStart = (text, query, contextLength) => {
  const longestTerm = maxBy(listSearchTerms(query), (term) => term.length);
  const tokens = longestTerm ? listTokens(text) : [];
  const [match] = findBestTokens(tokens, longestTerm);
  const minStart = Math.min((match?.start ?? 0) - contextLength, text.length - 2 * contextLength);
  return minStart > 0 ? tokens.find(({ start }) => start >= minStart).start : 0;
};

/** Returns one line of `text` whose first 2 * `contextLength` characters are centred on the match. */
export const buildExcerpt = (text, query = '', contextLength = 0) => {
  const line = collapseWhitespace(text);
  const start = findExcerptStart(line, query, contextLength);
  const excerpt = truncateText(line.slice(start), MAX_EXCERPT_LENGTH);
  const prefix = start > 0 ? '…' : '';
  const suffix = start + excerpt.length < line.length ? '…' : '';
  return prefix + excerpt + suffix;
};
