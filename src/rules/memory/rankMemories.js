import { intersection, memoize, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { memoizeByObject } from '../../utils/memoizeByObject.js';
import { listTopics } from './listTopics.js';
import { selectKeyTerms, splitWords } from './terms.js';

const TOPIC_PREFIX = '#';

/** Returns the key term of `word` and one prefixed token for each of its topics. */
const listWordTokens = (word) =>
  selectKeyTerms([word]).flatMap((term) => [term, ...listTopics(term).map((topic) => TOPIC_PREFIX + topic)]);

const getMemoryTokens = memoizeByObject(({ fact }) => splitWords(fact).flatMap(listWordTokens));

const countTokens = (text) => {
  // A long page repeats most of its words, and stemming is the main cost.
  const getWordTokens = memoize(listWordTokens);
  const tokenCounts = new Map();
  for (const word of splitWords(text)) {
    for (const token of getWordTokens(word)) {
      tokenCounts.set(token, (tokenCounts.get(token) ?? 0) + 1);
    }
  }
  return tokenCounts;
};

const searchMemories = (memories, pageText) => {
  const pageTokenCounts = countTokens(pageText);
  const searchIndex = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    // The index serves one query, so it omits every token that the query lacks.
    processTerm: (token) => (pageTokenCounts.has(token) ? token : null),
  });
  searchIndex.addAll(memories.map((memory, index) => ({ id: index, text: getMemoryTokens(memory).join(' ') })));
  const query = intersection([...pageTokenCounts.keys()], memories.flatMap(getMemoryTokens)).join(' ');
  return searchIndex
    .search(query, { boostTerm: (token) => 1 + Math.log(pageTokenCounts.get(token)) })
    .sort((first, second) => second.score - first.score || second.id - first.id)
    .map(({ id }) => memories[id]);
};

/** Sorts `memories` (oldest first) by relevance to `pageText`, then newest first. */
export const rankMemories = (memories, pageText) =>
  uniq([...searchMemories(memories, pageText), ...[...memories].reverse()]);
