/**
 * @typedef {{id: string, fact: string, sourcePageId: string, createdAt: string, lastAskedAt: string | null}} Memory
 *
 * @typedef {object} MemoryState
 * @property {Memory[]} memories Oldest first.
 * @property {Memory[]} retainedMemories Evicted memories that name the user or a person close to them. Oldest first.
 * @property {string} summary
 * @property {string | null} openQuestionId Id of the memory that the latest reply asked about.
 */

/** Returns the memories of both lists, oldest first. */
export const listAllMemories = (state) => [...state.retainedMemories, ...state.memories];

/** Returns `state` with `omittedMemories` in neither list. The summary is unchanged. */
export const omitMemories = (state, omittedMemories) => {
  const omittedIds = new Set(omittedMemories.map(({ id }) => id));
  return {
    ...state,
    memories: state.memories.filter(({ id }) => !omittedIds.has(id)),
    retainedMemories: state.retainedMemories.filter(({ id }) => !omittedIds.has(id)),
    openQuestionId: omittedIds.has(state.openQuestionId) ? null : state.openQuestionId,
  };
};
