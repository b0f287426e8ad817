import { uniq } from 'es-toolkit';
import { foldText } from '../../utils/text.js';
import { extractNames } from './extractNames.js';
import { extractKeyTerms, extractTerms, splitWords } from './terms.js';

const MIN_MATCH_RATIO = 0.5;

const containsName = (text, fact) => {
  const textWords = new Set(splitWords(text));
  return extractNames(fact).some((name) => textWords.has(foldText(name)));
};

const containsTerms = (text, fact) => {
  const textTerms = new Set(extractTerms(text));
  const keyTerms = uniq(extractKeyTerms(fact));
  if (keyTerms.length === 0) {
    const genericTerms = extractTerms(fact);
    return genericTerms.length > 0 && genericTerms.every((term) => textTerms.has(term));
  }
  const matchCount = keyTerms.filter((term) => textTerms.has(term)).length;
  return matchCount / keyTerms.length >= MIN_MATCH_RATIO;
};

/**
 * Returns whether `text` contains `fact`, one of its proper nouns, or at least half of its key terms. It selects text
 * for deletion, so it favours recall over precision.
 */
export const mentionsFact = (text, fact) =>
  foldText(text).includes(foldText(fact)) || containsName(text, fact) || containsTerms(text, fact);
