import { ApiError } from '../errors.js';
import { selectContext } from './context.js';
import { describeAge, formatLocalTime } from './dates.js';
import { INSTRUCTIONS, OUTPUT_FORMATS } from './instructions.js';
import { serializeJson } from './serializeJson.js';
import { estimateDataTokens, estimateTokenCount } from './tokenCounts.js';

const MAX_OUTPUT_TOKENS = { reply: 400, firstLine: 200, drawing: 200 };
// The chat template, the data's fixed keys and the task sentences.
const FRAMING_TOKENS = 200;
const NOTABLE_STREAK_DAYS = [3, 5, 7, 10, 14, 21, 30, 50, 100, 365];

const TASKS = {
  reply: 'Reply to what "page" says, in character.',
  firstLine: 'The keeper has just opened the diary after some time away. Write first, with a warm greeting and no reproach.',
  drawing: 'Say what you see in this sketch, in character. If unsure, say what it resembles.',
};

/** The task follows the data, where a small model attends to it best. It never quotes diary text. */
const describeTask = (kind, { streakDays }, { askAboutAlias }) => {
  const sentences = [TASKS[kind]];
  if (kind === 'reply' && NOTABLE_STREAK_DAYS.includes(streakDays)) {
    sentences.push(`Unless "recent" shows that you did, remark that they have written ${streakDays} days running.`);
  }
  if (askAboutAlias) {
    sentences.push(`Unless they are in distress, end with one question about the fact in memory ${askAboutAlias}, and set "asked" to "${askAboutAlias}".`);
  } else {
    sentences.push('If a memory is relevant, mention it.');
  }
  return [...sentences, 'Never write an id in "text".'].join(' ');
};

const serializeData = (request, context) => {
  const now = request.localTime ?? new Date().toISOString();
  const data = {
    now: request.localTime && formatLocalTime(request.localTime),
    trustLevel: request.trustLevel,
    streakDays: request.streakDays,
    summary: context.summary,
    memories: context.memories.map(({ alias, fact, createdAt }) => ({
      id: alias,
      fact,
      written: describeAge(createdAt, now),
    })),
    recent: context.exchanges.map(({ text, reply }) => ({ keeper: text, you: reply })),
    askAbout: context.askAboutAlias,
    openQuestion: context.openQuestionAlias,
    page: request.text,
  };
  return serializeJson(data);
};

const buildTextMessages = (kind, request, context) => {
  const story = context.storyLines.map((line) => `- ${line}`).join('\n');
  return [
    { role: 'system', content: `${INSTRUCTIONS[kind]}\n\nYour story:\n${story}` },
    { role: 'user', content: `${serializeData(request, context)}\n\n${describeTask(kind, request, context)}` },
  ];
};

const buildDrawingMessages = (png) => [
  { role: 'system', content: INSTRUCTIONS.drawing },
  {
    role: 'user',
    content: [
      { type: 'image_url', image_url: { url: `data:image/png;base64,${png}` } },
      { type: 'text', text: TASKS.drawing },
    ],
  },
];

/**
 * Builds the prompt for a request of `kind` ('reply', 'firstLine' or 'drawing') within `contextTokens`. Context is
 * dropped to make room for the page. The page is never cut: if it cannot fit, this throws `context_exceeded`.
 */
export const buildPrompt = (kind, request, contextTokens) => {
  const output = { outputFormat: OUTPUT_FORMATS[kind], maxOutputTokens: MAX_OUTPUT_TOKENS[kind] };
  if (kind === 'drawing') {
    return { ...output, hasImage: true, messages: buildDrawingMessages(request.png), context: { memories: [] } };
  }

  const requiredTokens = estimateTokenCount(INSTRUCTIONS[kind]) + estimateDataTokens(request.text ?? '');
  const tokenBudget = contextTokens - output.maxOutputTokens - FRAMING_TOKENS - requiredTokens;
  if (tokenBudget < 0) {
    throw new ApiError('context_exceeded');
  }
  const context = selectContext(request, tokenBudget);
  return { ...output, hasImage: false, messages: buildTextMessages(kind, request, context), context };
};
