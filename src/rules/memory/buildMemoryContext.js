import { pick, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { MAX_MEMORIES_PER_REQUEST } from '../../constants/limits.js';
import { extractKeyTerms } from './terms.js';

/** Returns the memory fields of a request body. `pageText` is empty for a first line. */
export const buildMemoryContext = (state, pageText, _now) => {
  const memoriesById = new Map(state.memories.map((memory) => [memory.id, memory]));
  const index = new MiniSearch({ fields: ['fact'], tokenize: extractKeyTerms });
  index.addAll(state.memories);
  const openQuestion = memoriesById.has(state.openQuestionId) ? state.openQuestionId : null;
  const rankedIds = [...index.search(pageText), ...[...state.memories].reverse()].map(({ id }) => id);
  const memories = uniq(openQuestion ? [openQuestion, ...rankedIds] : rankedIds)
    .slice(0, MAX_MEMORIES_PER_REQUEST)
    .map((id) => pick(memoriesById.get(id), ['id', 'fact', 'createdAt']));
  return { memories, summary: state.summary, askAbout: null, openQuestion };
};
