import { v4 as createId } from 'uuid';
import { createEntry, createReply, updateReply } from '../../rules/entries.js';
import { isFirstLineDue } from '../../rules/trust.js';
import { getNow } from '../adapters.js';
import { readRemainingQuota } from '../profile.js';
import { commitChanges, readRecord } from '../storage/database.js';
import { listEntryInsertChanges, readEntry, saveEntry } from '../storage/entryStorage.js';
import { RECORDS } from '../storage/records.js';
import { processReplyQueue } from './replyQueue.js';

const countQueuedReplies = (replyKind) =>
  readRecord(RECORDS.replyQueue)
    .flatMap((entryId) => readEntry(entryId)?.replies ?? [])
    .filter(({ kind, status, isCounted }) => kind === replyKind && status === 'pending' && !isCounted).length;

/** Queued replies reserve quota, so that pages sealed offline cannot exceed the daily limit. */
export const hasUnreservedQuota = (replyKind) => readRemainingQuota(replyKind) > countQueuedReplies(replyKind);

/** Returns `reply` as pending or, without quota, as failed, so that it is sent only when the user asks again. */
export const scheduleReply = (reply) =>
  reply.isCounted || hasUnreservedQuota(reply.kind)
    ? { ...reply, status: 'pending', failureReason: null }
    : { ...reply, status: 'failed', failureReason: 'quota' };

/** Queues the entry's failed replies again and returns the updated entry. */
export const retryReplies = (entryId) => {
  const entry = readEntry(entryId);
  const replies = entry.replies.map((reply) => (reply.status === 'failed' ? scheduleReply(reply) : reply));
  const updatedEntry = { ...entry, replies };
  saveEntry(updatedEntry);
  processReplyQueue();
  return updatedEntry;
};

export const setReplyHidden = (entryId, replyId, isHidden) =>
  saveEntry(updateReply(readEntry(entryId), replyId, { isHidden }));

/**
 * Stores one pending first line per absence. The flag and the entry are one transaction, so a crash cannot repeat
 * it.
 */
export const queueFirstLineIfDue = () => {
  const now = getNow();
  const trust = readRecord(RECORDS.trust);
  if (isFirstLineDue(trust, now)) {
    const reply = createReply({ id: createId(), kind: 'firstLine' }, now);
    commitChanges([
      ...listEntryInsertChanges(createEntry({ id: createId(), type: 'firstLine', replies: [reply] }, now)),
      [RECORDS.trust, { ...trust, isFirstLineRequested: true }],
    ]);
  }
};
