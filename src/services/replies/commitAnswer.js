import { without } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { MAX_RECENT_EXCHANGES } from '../../constants/limits.js';
import { updateReply } from '../../rules/entries.js';
import { applyAnswer } from '../../rules/memory/applyAnswer.js';
import { incrementUsage } from '../../rules/quota.js';
import { applyAnsweredQuestion } from '../../rules/trust.js';
import { getNow } from '../adapters.js';
import { commitChanges, readRecord } from '../storage/database.js';
import { createMembershipChange, listEntryUpdateChanges } from '../storage/entryStorage.js';
import { RECORDS } from '../storage/records.js';

/** Stores the reply text, memories, usage and trust in one transaction. */
export const commitAnswer = (entry, reply, answer) => {
  const now = getNow();
  const memoryState = readRecord(RECORDS.memory);
  const recentEntryIds = [...without(readRecord(RECORDS.recentEntryIds), entry.id), entry.id];
  const changes = [
    ...listEntryUpdateChanges(updateReply(entry, reply.id, { status: 'written', text: answer.text, isCounted: true })),
    createMembershipChange(RECORDS.unreadEntryIds, entry.id, true),
    [RECORDS.recentEntryIds, recentEntryIds.slice(-MAX_RECENT_EXCHANGES)],
  ];
  // A drawing request carries no memory context, so its answer must not close the open question.
  if (reply.kind !== 'drawingComment') {
    changes.push([RECORDS.memory, applyAnswer(memoryState, answer, { pageId: entry.id, now, createId })]);
  }
  if (!reply.isCounted) {
    changes.push([RECORDS.usage, incrementUsage(readRecord(RECORDS.usage), reply.kind, now)]);
  }
  if (!reply.isCounted && reply.kind === 'reply' && answer.answered && memoryState.openQuestionId) {
    changes.push([RECORDS.trust, applyAnsweredQuestion(readRecord(RECORDS.trust))]);
  }
  commitChanges(changes);
};
