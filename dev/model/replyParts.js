import { maxBy } from 'es-toolkit';
import { MAX_TRUST_LEVEL } from '../../src/constants/limits.js';
import { getBackstory } from '../../src/content/story.js';
import { checkIsCasual, checkSupersedes, convertToSecondPerson, countSharedKeywords } from './facts.js';
import * as conversationLines from './lines/conversationLines.js';
import * as factLines from './lines/factLines.js';

// Each function takes `{ request, page, selector }` and returns a part of the reply, or undefined if it has none.

const MAX_LISTED_MEMORIES = 3;
const MAX_LISTED_FACT_CHARACTERS = 70;
const MIN_STREAK_DAYS = 3;
const STORY_PROBABILITY = 0.4;
const QUOTABLE_SENTENCE = /^[\p{L}\d ,']{3,50}(?=[.!]*$)/u;

const listMemories = ({ relevantMemory, otherMemories, asksForAnyMemory }) => {
  if (relevantMemory) {
    return `I have it here in my index: ${convertToSecondPerson(relevantMemory.fact)}.`;
  }
  if (!asksForAnyMemory || otherMemories.length === 0) {
    return conversationLines.NO_MEMORY_REMARK;
  }
  const clauses = otherMemories
    .filter(({ fact }, index) => index === 0 || fact.length <= MAX_LISTED_FACT_CHARACTERS)
    .slice(0, MAX_LISTED_MEMORIES)
    .map(({ fact }) => convertToSecondPerson(fact));
  return `I remember that ${clauses.join(', and that ')}.`;
};

const tellStory = ({ request, page, selector }) => {
  const newestFirst = getBackstory(request.trustLevel).reverse();
  const untoldLines = newestFirst.filter((line) => !selector.checkSaidRecently(line));
  const storyLine = maxBy(untoldLines, (line) => countSharedKeywords(line, page.text)) ?? newestFirst[0];
  const hasMore = request.trustLevel < MAX_TRUST_LEVEL;
  return hasMore ? `${storyLine} ${selector.selectLine(conversationLines.STORY_DEFERRALS)}` : storyLine;
};

export const answerDirectly = ({ request, page, selector }) => {
  if (page.asksForAnyMemory || page.asksForOneMemory) {
    return listMemories(page);
  }
  if (page.directAnswer) {
    return selector.selectLine(page.directAnswer.remarks);
  }
  if (page.asksForStory) {
    return tellStory({ request, page, selector });
  }
  if (page.isGreeting) {
    const hasMet = request.recent?.length > 0 || request.memories.length > 0;
    return hasMet ? selector.selectLine(conversationLines.GREETINGS) : conversationLines.INTRODUCTION;
  }
  return undefined;
};

export const acknowledgeFact = ({ request, page, selector }, fact) => {
  if (page.replacedMemories.some((memory) => checkSupersedes(fact, memory.fact))) {
    return selector.selectFactLine(factLines.CHANGED_FACT_LINES, fact);
  }
  const isKnown = request.memories.some((memory) => memory.fact === fact);
  return selector.selectFactLine(isKnown ? factLines.REPEATED_FACT_LINES : factLines.NEW_FACT_LINES, fact);
};

/** Always returns a line: it is the opening for a page in which no mood, fact or known question was found. */
export const composeGeneralRemark = ({ page, selector }) => {
  if (page.isQuestion) {
    return selector.selectLine(conversationLines.UNKNOWN_ANSWERS);
  }
  if (page.topic) {
    return selector.selectLine(page.topic.remarks);
  }
  const quote = page.sentences[0]?.match(QUOTABLE_SENTENCE)?.[0];
  return selector.selectLine(quote ? conversationLines.QUOTING_REMARKS : conversationLines.GENERAL_REMARKS, { quote });
};

export const recallMemory = ({ page, selector }) => {
  if (page.asksForAnyMemory || page.asksForOneMemory) {
    return undefined;
  }
  if (page.relevantMemory && page.relevantMemory !== page.followUpMemory) {
    return selector.selectFactLine(factLines.RELEVANT_MEMORY_LINES, page.relevantMemory.fact);
  }
  if (page.followUpMemory || page.isAnswer || page.mood?.isSombre || page.otherMemories.length === 0) {
    return undefined;
  }
  if (factLines.UNRELATED_MEMORY_LINES.some((line) => selector.checkSaidRecently(line.split('{')[0]))) {
    return undefined;
  }
  const facts = page.otherMemories.map(({ fact }) => fact);
  const casualFacts = facts.filter(checkIsCasual);
  const recalledFact = selector.selectItem(casualFacts.length > 0 ? casualFacts : facts, convertToSecondPerson);
  return selector.selectFactLine(factLines.UNRELATED_MEMORY_LINES, recalledFact);
};

export const mentionStreak = ({ request, selector }) => {
  const dayCount = request.streakDays ?? 0;
  const isDue = dayCount >= MIN_STREAK_DAYS && !selector.checkSaidRecently('days running');
  return isDue ? selector.selectLine(conversationLines.STREAK_REMARKS, { dayCount }) : undefined;
};

export const volunteerStory = ({ request, page, selector }) => {
  const newestLine = getBackstory(request.trustLevel).at(-1);
  const isUntold = request.trustLevel > 0 && !page.asksForStory && !selector.checkSaidRecently(newestLine);
  return isUntold && selector.getRandom() < STORY_PROBABILITY ? `A confidence in return: ${newestLine}` : undefined;
};
