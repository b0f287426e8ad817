import { randomUUID } from 'node:crypto';
import { addDays, formatISO } from 'date-fns';
import { attemptAsync } from 'es-toolkit';
import { generateAnswer } from '../../server/answerService.js';
import { createModelClient } from '../../server/modelClient.js';
import { buildPrompt } from '../../server/prompt/buildPrompt.js';
import { MAX_RECENT_EXCHANGES } from '../../src/constants/limits.js';
import { applyAnswer } from '../../src/rules/memory/applyAnswer.js';
import { buildMemoryContext } from '../../src/rules/memory/buildMemoryContext.js';
import { applyAnsweredQuestion, applySeal, getTrustLevel, INITIAL_TRUST } from '../../src/rules/trust.js';

// A Monday evening: the diary's weekdays depend on it.
const START_TIME = new Date(2027, 1, 1, 20, 0);
const EMPTY_MEMORY_STATE = { memories: [], retainedMemories: [], summary: '', openQuestionId: null };

const requestReply = async (modelClient, prompt) => {
  const startTime = performance.now();
  let firstWordMs;
  const onDelta = () => {
    firstWordMs ??= performance.now() - startTime;
  };
  const { signal } = new AbortController();
  const [error, answer] = await attemptAsync(() => generateAnswer(modelClient, 'reply', prompt, { signal, onDelta }));
  return { error, answer, firstWordMs };
};

/**
 * Sends one page a day through the server's prompt and output checks, keeping memory and trust with the app's rules.
 * Yields `{ day, dayNumber, request, answer, error, firstWordMs }` for each; `answer` is null if `error` is set.
 */
export async function* playDiary(days, modelSettings) {
  const modelClient = createModelClient(modelSettings);
  let memoryState = EMPTY_MEMORY_STATE;
  let trust = INITIAL_TRUST;
  let recent = [];

  for (const [index, day] of days.entries()) {
    const now = addDays(START_TIME, index);
    trust = applySeal(trust, now);
    const request = {
      ...buildMemoryContext(memoryState, day.text, now),
      text: day.text,
      recent,
      trustLevel: getTrustLevel(trust),
      streakDays: trust.streakDays,
      localTime: formatISO(now),
    };
    const result = await requestReply(modelClient, buildPrompt('reply', request, modelSettings.contextTokens));
    if (result.answer) {
      memoryState = applyAnswer(memoryState, result.answer, { pageId: randomUUID(), now, createId: randomUUID });
      trust = result.answer.answered ? applyAnsweredQuestion(trust) : trust;
      recent = [...recent, { text: day.text, reply: result.answer.text }].slice(-MAX_RECENT_EXCHANGES);
    }
    yield { day, dayNumber: index + 1, request, ...result };
  }
}
