import { subDays } from 'date-fns';
import { maxBy } from 'es-toolkit';
import { getEventEnd } from './eventDate.js';
import { parseFact } from './parseFact.js';

const MAX_EVENT_AGE_DAYS = 21;
const MIN_UNDATED_AGE_DAYS = 3;
const UNDATED_QUESTION_INTERVAL_DAYS = 2;
const REPEAT_QUESTION_INTERVAL_DAYS = 30;

const wasAskedAfter = (memory, date) => memory.lastAskedAt !== null && new Date(memory.lastAskedAt) > date;

const findDueEvent = (memories, now) => {
  const earliestEventEnd = subDays(now, MAX_EVENT_AGE_DAYS);
  const dueMemories = memories.filter((memory) => {
    const eventEnd = getEventEnd(memory);
    return eventEnd !== null && eventEnd > earliestEventEnd && eventEnd < now && !wasAskedAfter(memory, eventEnd);
  });
  return maxBy(dueMemories, (memory) => getEventEnd(memory).getTime());
};

const findDueUndatedMemory = (memories, now) => {
  const askedMemories = memories.filter(({ lastAskedAt }) => lastAskedAt !== null);
  const lastAskedMemory = maxBy(askedMemories, ({ lastAskedAt }) => Date.parse(lastAskedAt));
  if (lastAskedMemory && wasAskedAfter(lastAskedMemory, subDays(now, UNDATED_QUESTION_INTERVAL_DAYS))) {
    return undefined;
  }
  const latestCreationDate = subDays(now, MIN_UNDATED_AGE_DAYS);
  const latestQuestionDate = subDays(now, REPEAT_QUESTION_INTERVAL_DAYS);
  return memories.find(
    (memory) =>
      memory !== lastAskedMemory
      && new Date(memory.createdAt) <= latestCreationDate
      && !wasAskedAfter(memory, latestQuestionDate)
      && getEventEnd(memory) === null
      && parseFact(memory.fact).claim?.attribute !== 'name',
  );
};

/**
 * Returns the memory that is due for a follow-up question, or undefined. The most recently ended event takes
 * precedence over the first eligible undated memory in `rankedMemories`.
 */
export const selectFollowUp = (rankedMemories, now) =>
  findDueEvent(rankedMemories, now) ?? findDueUndatedMemory(rankedMemories, now);
