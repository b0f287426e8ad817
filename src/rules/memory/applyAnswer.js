import { MAX_MEMORIES } from '../../constants/limits.js';
import { removeMemories } from './removeMemories.js';
import { extractTerms } from './terms.js';

const getFactKey = (fact) => extractTerms(fact).join(' ');

/** Returns the memory state after `answer`. `memories` is ordered oldest first. */
export const applyAnswer = (state, answer, { pageId, now, createId }) => {
  const timestamp = now.toISOString();
  const currentState = removeMemories(state, ({ id }) => answer.replaces?.includes(id));
  let memories = currentState.memories;
  for (const fact of answer.facts) {
    const duplicate = memories.find((memory) => getFactKey(memory.fact) === getFactKey(fact));
    const { id, lastAskedAt } = duplicate ?? { id: createId(), lastAskedAt: null };
    memories = [
      ...memories.filter((memory) => memory !== duplicate),
      { id, fact, sourcePageId: pageId, createdAt: timestamp, lastAskedAt },
    ];
  }
  memories = memories
    .slice(-MAX_MEMORIES)
    .map((memory) => (memory.id === answer.asked ? { ...memory, lastAskedAt: timestamp } : memory));
  return {
    memories,
    retainedMemories: currentState.retainedMemories,
    summary: answer.summary || currentState.summary,
    openQuestionId: memories.some(({ id }) => id === answer.asked) ? answer.asked : null,
  };
};
