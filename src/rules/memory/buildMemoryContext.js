import { compact, pick, uniq } from 'es-toolkit';
import { MAX_MEMORIES_PER_REQUEST } from '../../constants/limits.js';
import { buildSummary } from './buildSummary.js';
import { listAllMemories } from './memoryState.js';
import { rankMemories } from './rankMemories.js';
import { selectFollowUp } from './selectFollowUp.js';

/** Returns the memory fields of a request body. `pageText` is empty for a first line. */
export const buildMemoryContext = (state, pageText, now) => {
  const rankedMemories = rankMemories(listAllMemories(state), pageText);
  const openQuestionMemory = rankedMemories.find(({ id }) => id === state.openQuestionId);
  // Two consecutive replies never both get a follow-up question.
  const followUpMemory = openQuestionMemory ? undefined : selectFollowUp(rankedMemories, now);
  const requiredMemories = compact([openQuestionMemory, followUpMemory]);
  const selectedMemories = new Set(uniq([...requiredMemories, ...rankedMemories]).slice(0, MAX_MEMORIES_PER_REQUEST));
  return {
    memories: rankedMemories
      .filter((memory) => selectedMemories.has(memory))
      .map((memory) => pick(memory, ['id', 'fact', 'createdAt'])),
    summary: buildSummary(state),
    askAbout: followUpMemory?.id ?? null,
    openQuestion: openQuestionMemory?.id ?? null,
  };
};
