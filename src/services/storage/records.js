import { z } from 'zod';
import { ENTRY_KEY_PREFIX, MONTH_KEY_PREFIX, STORE_IDS } from '../../constants/storageKeys.js';
import { FREE_ENTITLEMENT, TIERS } from '../../rules/tiers.js';
import { INITIAL_TRUST } from '../../rules/trust.js';

const stringList = z.array(z.string());
const nullableString = z.string().nullable();

const replySchema = z.object({
  id: z.string(),
  kind: z.enum(['reply', 'firstLine', 'drawingComment', 'memoria']),
  status: z.enum(['pending', 'written', 'failed']),
  text: z.string(),
  createdAt: z.string(),
  failureReason: z.enum(['unavailable', 'timeout', 'refused', 'quota', 'serverLimit']).nullable(),
  isCounted: z.boolean(),
  isHidden: z.boolean(),
  quotedPageIds: stringList.optional(),
});

const entrySchema = z.object({
  id: z.string(),
  type: z.enum(['page', 'firstLine']),
  createdAt: z.string(),
  localDate: z.iso.date(),
  localTime: z.iso.time(),
  recognizedText: z.string(),
  prose: z.string(),
  strokeCount: z.int(),
  drawing: z.boolean(),
  isAnimated: z.boolean(),
  isCorrected: z.boolean(),
  effectsApplied: stringList,
  replies: z.array(replySchema),
});

const monthIndexSchema = z.array(
  entrySchema.pick({ id: true, type: true, createdAt: true, localDate: true, drawing: true }),
);

const memoryListSchema = z.array(z.looseObject({ id: z.string(), fact: z.string(), createdAt: z.string() }));

const defineRecord = (storeId, key, schema, defaultValue) => ({ storeId, key, schema, defaultValue });

export const RECORDS = {
  storageVersion: defineRecord(STORE_IDS.system, 'storageVersion', z.int(), null),
  pendingErasure: defineRecord(STORE_IDS.system, 'pendingErasure', z.enum(['archive', 'all']), null),
  installIdsToDelete: defineRecord(STORE_IDS.system, 'installIdsToDelete', stringList, []),

  installId: defineRecord(STORE_IDS.profile, 'installId', z.uuid(), null),
  settings: defineRecord(
    STORE_IDS.profile,
    'settings',
    z.object({
      hand: z.enum(['left', 'right']),
      sound: z.boolean(),
      isPlainType: z.boolean(),
      isCandleLitByDefault: z.boolean(),
      candleHeldDate: nullableString,
      candleLitDate: nullableString,
    }),
    {
      hand: 'right',
      sound: true,
      isPlainType: false,
      isCandleLitByDefault: true,
      candleHeldDate: null,
      candleLitDate: null,
    },
  ),
  trust: defineRecord(
    STORE_IDS.profile,
    'trust',
    z.object({
      points: z.int(),
      streakDays: z.int(),
      lastWriteDate: nullableString,
      lastSealedAt: nullableString,
      isFirstLineRequested: z.boolean(),
    }),
    INITIAL_TRUST,
  ),
  announcedTrustLevel: defineRecord(STORE_IDS.profile, 'announcedTrustLevel', z.int(), 0),
  usage: defineRecord(
    STORE_IDS.profile,
    'usage',
    z.object({
      date: nullableString,
      replies: z.int(),
      drawings: z.int(),
    }),
    { date: null, replies: 0, drawings: 0 },
  ),
  entitlement: defineRecord(
    STORE_IDS.profile,
    'entitlement',
    z.object({
      tier: z.enum(Object.keys(TIERS)),
      expiresAt: nullableString,
      trial: z.boolean(),
    }),
    FREE_ENTITLEMENT,
  ),
  memory: defineRecord(
    STORE_IDS.profile,
    'memory',
    z.looseObject({
      memories: memoryListSchema,
      retainedMemories: memoryListSchema,
      summary: z.string(),
      openQuestionId: nullableString,
    }),
    { memories: [], retainedMemories: [], summary: '', openQuestionId: null },
  ),
  boundWords: defineRecord(
    STORE_IDS.profile,
    'boundWords',
    z.array(
      z.object({
        id: z.string(),
        word: z.string(),
        effect: z.string(),
      }),
    ),
    [],
  ),
  chapterProgress: defineRecord(
    STORE_IDS.profile,
    'chapterProgress',
    z.array(
      z.looseObject({
        chapterNo: z.int(),
        state: z.enum(['inProgress', 'complete']),
        choices: z.array(z.int()),
        rereadChoices: z.array(z.int()).nullish(),
        scrollIndex: z.int().optional(),
        updatedAt: z.string(),
      }),
    ),
    [],
  ),

  pageCountByMonth: defineRecord(STORE_IDS.archive, 'pageCountByMonth', z.record(z.string(), z.int()), null),
  replyQueue: defineRecord(STORE_IDS.archive, 'replyQueue', stringList, []),
  unreadEntryIds: defineRecord(STORE_IDS.archive, 'unreadEntryIds', stringList, []),
  deletedPageIds: defineRecord(STORE_IDS.archive, 'deletedPageIds', stringList, []),
  recentEntryIds: defineRecord(STORE_IDS.archive, 'recentEntryIds', stringList, []),
};

export const getEntryRecord = (entryId) =>
  defineRecord(STORE_IDS.archive, ENTRY_KEY_PREFIX + entryId, entrySchema, null);

export const getMonthIndexRecord = (monthKey) =>
  defineRecord(STORE_IDS.archive, MONTH_KEY_PREFIX + monthKey, monthIndexSchema, null);
