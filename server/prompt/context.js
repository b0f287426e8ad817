import { partition } from 'es-toolkit';
import { describeChapterChoices, getBackstory } from '../../src/content/story.js';
import { estimateDataTokens, estimateTokenCount } from './tokenCounts.js';

const PRIORITY_MEMORY_COUNT = 5;
// The keys, punctuation, alias and age around one entry.
const MEMORY_OVERHEAD_TOKENS = 34;
const EXCHANGE_OVERHEAD_TOKENS = 15;

const estimateMemoryTokens = ({ fact }) => estimateDataTokens(fact) + MEMORY_OVERHEAD_TOKENS;

const estimateExchangeTokens = ({ text, reply }) => estimateDataTokens(text + reply) + EXCHANGE_OVERHEAD_TOKENS;

const estimateStoryLineTokens = (line) => estimateTokenCount(`- ${line}\n`);

/**
 * Selects the parts of `request`, other than its page, that fit in `tokenBudget`. Parts are taken whole and in order
 * of importance. Each memory gets a short alias, which a small model copies more reliably than a UUID.
 */
export const selectContext = (request, tokenBudget) => {
  let remainingTokens = tokenBudget;
  const takeWithinBudget = (items, estimateTokens) => {
    const takenItems = [];
    for (const item of items) {
      const tokenCount = estimateTokens(item);
      if (tokenCount > remainingTokens) {
        break;
      }
      remainingTokens -= tokenCount;
      takenItems.push(item);
    }
    return takenItems;
  };

  const { askAbout, openQuestion, trustLevel, recent = [], chapters = [] } = request;
  const [referenced, unreferenced] = partition(request.memories, ({ id }) => id === askAbout || id === openQuestion);
  const rankedMemories = [...referenced, ...unreferenced].map((memory, index) => ({ ...memory, alias: `m${index + 1}` }));

  const [summary] = takeWithinBudget([request.summary], estimateDataTokens);
  const priorityMemories = takeWithinBudget(rankedMemories.slice(0, PRIORITY_MEMORY_COUNT), estimateMemoryTokens);
  const backstory = takeWithinBudget(getBackstory(trustLevel), estimateStoryLineTokens);
  const exchanges = takeWithinBudget(recent.toReversed(), estimateExchangeTokens).toReversed();
  const otherMemories = takeWithinBudget(rankedMemories.slice(PRIORITY_MEMORY_COUNT), estimateMemoryTokens);
  const chapterChoices = takeWithinBudget(describeChapterChoices(chapters, trustLevel), estimateStoryLineTokens);

  const memories = [...priorityMemories, ...otherMemories];
  const findAlias = (memoryId) => memories.find(({ id }) => id === memoryId)?.alias;
  return {
    summary,
    memories,
    exchanges,
    storyLines: [...backstory, ...chapterChoices],
    askAboutAlias: findAlias(askAbout),
    openQuestionAlias: findAlias(openQuestion),
  };
};
