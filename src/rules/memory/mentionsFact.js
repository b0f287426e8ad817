import { extractKeyTerms, extractTerms } from './terms.js';

const MIN_MATCH_RATIO = 0.5;

/**
 * Returns whether `text` contains at least half of the key terms of `fact`. It is used for deletion, so it favours
 * recall over precision.
 */
export const mentionsFact = (text, fact) => {
  const textTerms = new Set(extractTerms(text));
  const keyTerms = extractKeyTerms(fact);
  if (keyTerms.length === 0) {
    const factTerms = extractTerms(fact);
    return factTerms.length === 0 ? text.includes(fact) : factTerms.every((term) => textTerms.has(term));
  }
  const matchCount = keyTerms.filter((term) => textTerms.has(term)).length;
  return matchCount / keyTerms.length >= MIN_MATCH_RATIO;
};
