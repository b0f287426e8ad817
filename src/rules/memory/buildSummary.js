import { MAX_SUMMARY_CHARACTERS } from '../../constants/limits.js';
import { getIdentity, selectIdentityMemories } from './identity.js';
import { listAllMemories } from './memoryState.js';
import { joinSentences, truncateSentences } from './sentences.js';
import { splitWords } from './terms.js';

const prependFacts = (memories, summary) => `${joinSentences(memories.map(({ fact }) => fact))} ${summary}`.trim();

/** Returns the summary to send: the model's summary, preceded by each identity fact whose name it lacks. */
export const buildSummary = (state) => {
  const identityMemories = selectIdentityMemories(listAllMemories(state));
  const summaryWords = new Set(splitWords(state.summary));
  const missingMemories = identityMemories.filter((memory) => !summaryWords.has(getIdentity(memory).name));
  const summary = prependFacts(missingMemories, state.summary);
  if (summary.length <= MAX_SUMMARY_CHARACTERS) {
    return summary;
  }
  // Truncation can remove any name from the model's summary, so every identity fact is prepended.
  return truncateSentences(prependFacts(identityMemories, state.summary), MAX_SUMMARY_CHARACTERS);
};
