import { z } from 'zod';
import {
  CHAPTER_COUNT,
  MAX_EXCHANGE_CHARACTERS,
  MAX_FACT_CHARACTERS,
  MAX_FACTS_PER_REPLY,
  MAX_MEMORIES_PER_REQUEST,
  MAX_PAGE_CHARACTERS,
  MAX_RECENT_EXCHANGES,
  MAX_REPLY_CHARACTERS,
  MAX_SUMMARY_CHARACTERS,
  MAX_TRUST_LEVEL,
} from '../constants/limits.js';

// The wire format. The app and the server both import it.

export const NDJSON_CONTENT_TYPE = 'application/x-ndjson';

const recordIdSchema = z.string().min(1).max(64);
const summarySchema = z.string().max(MAX_SUMMARY_CHARACTERS);
const exchangeTextSchema = z.string().max(MAX_EXCHANGE_CHARACTERS);

const installIdSchema = z.guid();
export const factSchema = z.string().trim().min(1).max(MAX_FACT_CHARACTERS);

export const firstLineRequestSchema = z.object({
  installId: installIdSchema,
  memories: z
    .array(z.object({ id: recordIdSchema, fact: factSchema, createdAt: z.iso.datetime({ offset: true }) }))
    .max(MAX_MEMORIES_PER_REQUEST)
    .describe('Most relevant first.'),
  summary: summarySchema,
  trustLevel: z.int().min(0).max(MAX_TRUST_LEVEL),
  recent: z
    .array(z.object({ text: exchangeTextSchema, reply: exchangeTextSchema }))
    .max(MAX_RECENT_EXCHANGES)
    .optional()
    .describe('The latest exchanges, oldest first. `text` is empty for a first line.'),
  askAbout: recordIdSchema.nullish().describe('Id of the memory that is due for a follow-up question.'),
  openQuestion: recordIdSchema.nullish().describe('Id of the memory that the previous reply asked about.'),
  localTime: z.iso.datetime({ offset: true, local: true }).optional(),
  streakDays: z.int().min(0).optional(),
  chapters: z
    .array(z.object({ chapterNo: z.int().min(1).max(CHAPTER_COUNT), choices: z.array(z.int().min(0).max(2)).max(10) }))
    .max(CHAPTER_COUNT)
    .optional()
    .describe('Completed chapters and the index of each choice made in them.'),
  replyId: recordIdSchema.optional().describe('Idempotency key: a retry with the same id is counted once.'),
});

export const replyRequestSchema = firstLineRequestSchema.extend({
  text: z.string().trim().min(1).max(MAX_PAGE_CHARACTERS),
});

export const drawingRequestSchema = z.object({
  installId: installIdSchema,
  png: z.base64().min(1),
  replyId: recordIdSchema.optional(),
});

export const answerSchema = z.object({
  text: z.string().trim().min(1).max(MAX_REPLY_CHARACTERS),
  facts: z.array(factSchema).max(MAX_FACTS_PER_REPLY),
  summary: summarySchema.optional(),
  replaces: z.array(recordIdSchema).optional().describe('Ids of memories that are no longer true.'),
  asked: recordIdSchema.optional().describe('Id of the memory that this reply asks about.'),
  answered: z.boolean().optional().describe('Whether the page answered `openQuestion`.'),
});
