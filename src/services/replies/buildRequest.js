import base64 from 'base64-js';
import { formatISO } from 'date-fns';
import { CHAPTER_COUNT, MAX_EXCHANGE_CHARACTERS } from '../../constants/limits.js';
import { renderSketchPng } from '../../ink/renderSketchPng.js';
import { joinVisibleReplies } from '../../rules/entries.js';
import { buildMemoryContext } from '../../rules/memory/buildMemoryContext.js';
import { getCurrentStreak, getTrustLevel } from '../../rules/trust.js';
import { truncateText } from '../../utils/text.js';
import { getNow } from '../adapters.js';
import { readRecord } from '../storage/database.js';
import { readEntry } from '../storage/entryStorage.js';
import { readInk } from '../storage/inkStorage.js';
import { RECORDS } from '../storage/records.js';

const listRecentExchanges = (excludedEntryId) => readRecord(RECORDS.recentEntryIds)
  .filter((entryId) => entryId !== excludedEntryId)
  .map(readEntry)
  .filter(Boolean)
  .map(({ prose, replies }) => ({
    text: truncateText(prose, MAX_EXCHANGE_CHARACTERS),
    // A memoria reply quotes old pages, which must not be sent again.
    reply: truncateText(joinVisibleReplies(replies.filter(({ kind }) => kind !== 'memoria')), MAX_EXCHANGE_CHARACTERS),
  }));

const listCompletedChapters = () => readRecord(RECORDS.chapterProgress)
  .filter(({ chapterNo, state }) => state === 'complete' && chapterNo <= CHAPTER_COUNT)
  .map(({ chapterNo, choices }) => ({ chapterNo, choices }));

const buildConversationContext = (entry) => {
  const now = getNow();
  const trust = readRecord(RECORDS.trust);
  return {
    ...buildMemoryContext(readRecord(RECORDS.memory), entry.prose, now),
    trustLevel: getTrustLevel(trust),
    streakDays: getCurrentStreak(trust, now),
    localTime: formatISO(now),
    recent: listRecentExchanges(entry.id),
    chapters: listCompletedChapters(),
  };
};

const encodeSketch = async (entry) => {
  const strokes = await readInk(entry);
  if (!strokes) {
    throw new Error(`The ink file of entry ${entry.id} is unreadable.`);
  }
  return base64.fromByteArray(renderSketchPng(strokes.filter(({ isSketch }) => isSketch)));
};

export const buildRequest = async (entry, reply) => {
  const ids = { installId: readRecord(RECORDS.installId), replyId: reply.id };
  if (reply.kind === 'drawingComment') {
    return { ...ids, png: await encodeSketch(entry) };
  }
  const context = { ...ids, ...buildConversationContext(entry) };
  return reply.kind === 'reply' ? { ...context, text: entry.prose } : context;
};
