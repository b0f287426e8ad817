import { listAllMemories, omitMemories } from './memoryState.js';
import { mentionsFact } from './mentionsFact.js';
import { removeSentences } from './sentences.js';

/** Removes the memories that match `predicate` from both lists, and each summary sentence that mentions one. */
export const removeMemories = (state, predicate) => {
  const removedMemories = listAllMemories(state).filter(predicate);
  if (removedMemories.length === 0) {
    return state;
  }
  const mentionsRemovedFact = (sentence) => removedMemories.some(({ fact }) => mentionsFact(sentence, fact));
  return { ...omitMemories(state, removedMemories), summary: removeSentences(state.summary, mentionsRemovedFact) };
};
