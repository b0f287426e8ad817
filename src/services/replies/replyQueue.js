import PQueue from 'p-queue';
import { REQUEST_TIMEOUT_MS } from '../../constants/limits.js';
import { findReplyByStatus, updateReply } from '../../rules/entries.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters } from '../adapters.js';
import { events } from '../events.js';
import { readRemainingQuota } from '../profile.js';
import { commitChanges, readRecord } from '../storage/database.js';
import { createMembershipChange, readEntry, saveEntry } from '../storage/entryStorage.js';
import { RECORDS } from '../storage/records.js';
import { buildRequest } from './buildRequest.js';
import { commitAnswer } from './commitAnswer.js';

const FAILURE_REASON_BY_STATUS = { 422: 'refused', 429: 'serverLimit' };

const drainTasks = new PQueue({ concurrency: 1 });
let activeRequest = null;

/**
 * Aborts the request in flight and discards its answer. If its reply is still pending, the queue builds a new request.
 * Every removal of memories must call it, because any answer can restore them through the rewritten summary.
 */
export const cancelActiveRequest = () => {
  if (activeRequest) {
    activeRequest.isCancelled = true;
    activeRequest.controller.abort();
  }
};

/** Resolves to {answer} or {failureReason}. */
const fetchAnswer = async (entry, reply, controller) => {
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const reportText = (text) => {
    if (activeRequest?.controller === controller) {
      events.emit('replyProgress', { replyId: reply.id, text });
    }
  };
  try {
    reportText('');
    const body = await buildRequest(entry, reply);
    const options = { signal: controller.signal, onText: reportText };
    return { answer: await getAdapters().backend.requestAnswer(reply.kind, body, options) };
  } catch (error) {
    return {
      failureReason: controller.signal.aborted
        ? 'timeout'
        : (FAILURE_REASON_BY_STATUS[error.status] ?? 'unavailable'),
    };
  } finally {
    clearTimeout(timer);
  }
};

const failReply = (entry, reply, failureReason) => {
  saveEntry(updateReply(entry, reply.id, { status: 'failed', failureReason }));
  if (failureReason === 'serverLimit') {
    events.emit('serverLimitReached', entry.id);
  }
};

const sendReply = async (entry, reply) => {
  const request = { controller: new AbortController(), isCancelled: false };
  activeRequest = request;
  try {
    const { answer, failureReason } = await fetchAnswer(entry, reply, request.controller);
    const latestEntry = readEntry(entry.id);
    if (request.isCancelled || !latestEntry) {
      return;
    }
    if (answer) {
      commitAnswer(latestEntry, reply, answer);
    } else if (getAdapters().network.isOnline()) {
      failReply(latestEntry, reply, failureReason);
    }
  } finally {
    activeRequest = null;
    events.emit('replyProgress', null);
  }
};

const processEntry = async (entryId) => {
  const entry = readEntry(entryId);
  const reply = entry && findReplyByStatus(entry, 'pending');
  if (!reply) {
    commitChanges([createMembershipChange(RECORDS.replyQueue, entryId, false)]);
  } else if (!reply.isCounted && readRemainingQuota(reply.kind) === 0) {
    failReply(entry, reply, 'quota');
  } else {
    await sendReply(entry, reply);
  }
};

const canSendNextReply = () =>
  getAdapters().network.isOnline()
  && !readRecord(RECORDS.pendingErasure)
  && readRecord(RECORDS.replyQueue).length > 0;

/** Sends pending replies oldest first, one at a time. Resolves when none can be sent, and never rejects. */
export const processReplyQueue = () =>
  drainTasks.add(async () => {
    try {
      while (canSendNextReply()) {
        await processEntry(readRecord(RECORDS.replyQueue)[0]);
      }
    } catch (error) {
      logFailure('processReplyQueue', error);
      events.emit('storageFailed');
    }
  });
