import { difference } from 'es-toolkit';
import { removeSentences } from './sentences.js';
import { extractKeyTerms, extractTerms } from './terms.js';

const containsSequence = (terms, sequence) => sequence.length > 0 && ` ${terms.join(' ')} `.includes(` ${sequence.join(' ')} `);

/** A sentence is outdated if it restates `oldFact`, or covers its subject with no term that only the new facts have. */
const isOutdated = (sentence, oldFact, newTerms) => {
  const sentenceTerms = extractTerms(sentence);
  const oldTerms = extractTerms(oldFact);
  if (containsSequence(sentenceTerms, oldTerms)) {
    return true;
  }
  const isInSentence = (term) => sentenceTerms.includes(term);
  const oldKeyTerms = extractKeyTerms(oldFact);
  const coversOldSubject = oldKeyTerms.length > 0 && oldKeyTerms.every(isInSentence);
  return coversOldSubject && !difference(newTerms, oldTerms).some(isInSentence);
};

/** Returns `summary` without the sentences that still assert one of `oldFacts`, which `newFacts` replace. */
export const removeOutdatedSentences = (summary, oldFacts, newFacts) => {
  const newTerms = newFacts.flatMap(extractTerms);
  return removeSentences(summary, (sentence) => oldFacts.some((oldFact) => isOutdated(sentence, oldFact, newTerms)));
};
