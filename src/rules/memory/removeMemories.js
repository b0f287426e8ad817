import { mentionsFact } from './mentionsFact.js';
import { removeSentences } from './summary.js';

/** Removes the memories that match `predicate` from both lists, and each summary sentence that mentions one. */
export const removeMemories = (state, predicate) => {
  const removedMemories = [...state.memories, ...state.retainedMemories].filter(predicate);
  if (removedMemories.length === 0) {
    return state;
  }
  const isKept = (memory) => !removedMemories.includes(memory);
  const mentionsRemovedFact = (sentence) => removedMemories.some(({ fact }) => mentionsFact(sentence, fact));
  return {
    memories: state.memories.filter(isKept),
    retainedMemories: state.retainedMemories.filter(isKept),
    summary: removeSentences(state.summary, mentionsRemovedFact),
    openQuestionId: removedMemories.some(({ id }) => id === state.openQuestionId) ? null : state.openQuestionId,
  };
};
