import { getLocalDate, getLocalTime } from '../utils/dates.js';

// An entry is a sealed page with its replies, or a first line, which is a reply without a page.

export const createEntry = (fields, now) => ({
  type: 'page',
  createdAt: now.toISOString(),
  localDate: getLocalDate(now),
  localTime: getLocalTime(now),
  recognizedText: '',
  prose: '',
  strokeCount: 0,
  drawing: false,
  isAnimated: false,
  isCorrected: false,
  effectsApplied: [],
  replies: [],
  ...fields,
});

export const createReply = (fields, now) => ({
  status: 'pending',
  text: '',
  createdAt: now.toISOString(),
  failureReason: null,
  isCounted: false,
  isHidden: false,
  ...fields,
});

export const updateReply = (entry, replyId, fields) => ({
  ...entry,
  replies: entry.replies.map((reply) => (reply.id === replyId ? { ...reply, ...fields } : reply)),
});

export const findReplyByStatus = (entry, status) => entry.replies.find((reply) => reply.status === status);

/** Returns the text of the replies that the user has not hidden, one paragraph each. */
export const joinVisibleReplies = (replies) =>
  replies.filter(({ text, isHidden }) => text && !isHidden).map(({ text }) => text).join('\n');
