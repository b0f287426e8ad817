import { memoize, partition } from 'es-toolkit';
import { MAX_MEMORIES } from '../../constants/limits.js';
import { isContradiction, isDuplicate } from './compareFacts.js';
import { findUserName, selectIdentityMemories } from './identity.js';
import { listAllMemories, omitMemories } from './memoryState.js';
import { parseFact } from './parseFact.js';
import { removeOutdatedSentences } from './removeOutdatedSentences.js';

/** Stores `answer.facts`, and omits the memories that they contradict or that `answer.replaces` lists. */
const storeFacts = (state, { facts, replaces = [] }, { pageId, now, createId }) => {
  const userName = findUserName(listAllMemories(state));
  const getParsedFact = memoize((fact) => parseFact(fact, userName));
  const filterMemories = (memoryState, fact, compareFacts) =>
    listAllMemories(memoryState).filter((memory) => compareFacts(getParsedFact(memory.fact), getParsedFact(fact)));

  // Repeated facts are stored first, so that a model's echo of an old fact cannot overwrite its correction.
  const [repeatedFacts, newFacts] = partition(facts, (fact) => filterMemories(state, fact, isDuplicate).length > 0);
  let nextState = omitMemories(state, listAllMemories(state).filter(({ id }) => replaces.includes(id)));
  for (const fact of [...repeatedFacts, ...newFacts]) {
    const duplicates = filterMemories(nextState, fact, isDuplicate);
    const contradictions = filterMemories(nextState, fact, isContradiction);
    const baseMemory = duplicates[0] ?? { id: createId(), sourcePageId: pageId, lastAskedAt: null };
    const memory = { ...baseMemory, fact, createdAt: now.toISOString() };
    const remainingState = omitMemories(nextState, [...duplicates, ...contradictions]);
    nextState = { ...remainingState, memories: [...remainingState.memories, memory] };
  }
  return nextState;
};

const listRemovedFacts = (previousState, nextState) => {
  const remainingIds = new Set(listAllMemories(nextState).map(({ id }) => id));
  return listAllMemories(previousState)
    .filter(({ id }) => !remainingIds.has(id))
    .map(({ fact }) => fact);
};

const evictOldestMemories = (state) => {
  const evictedMemories = state.memories.slice(0, -MAX_MEMORIES);
  return {
    ...state,
    memories: state.memories.slice(-MAX_MEMORIES),
    retainedMemories: selectIdentityMemories([...state.retainedMemories, ...evictedMemories]),
  };
};

const recordQuestion = (state, askedId, now) => {
  const markAsked = (memory) => (memory.id === askedId ? { ...memory, lastAskedAt: now.toISOString() } : memory);
  return {
    ...state,
    memories: state.memories.map(markAsked),
    retainedMemories: state.retainedMemories.map(markAsked),
    openQuestionId: listAllMemories(state).some(({ id }) => id === askedId) ? askedId : null,
  };
};

/**
 * @param {import('./memoryState.js').MemoryState} state
 * @param {object} answer A value of answerSchema.
 * @param {{pageId: string, now: Date, createId: () => string}} context
 * @returns {import('./memoryState.js').MemoryState}
 */
export const applyAnswer = (state, answer, context) => {
  const nextState = storeFacts(state, answer, context);
  const latestSummary = answer.summary?.trim() || state.summary;
  const summary = removeOutdatedSentences(latestSummary, listRemovedFacts(state, nextState), answer.facts);
  return recordQuestion(evictOldestMemories({ ...nextState, summary }), answer.asked, context.now);
};
