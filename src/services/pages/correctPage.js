import { difference } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { MAX_PAGE_CHARACTERS } from '../../constants/limits.js';
import { createReply } from '../../rules/entries.js';
import { getNow } from '../adapters.js';
import { createPageFactsRemoval } from '../memories.js';
import { scheduleReply } from '../replies/replyActions.js';
import { cancelActiveRequest, processReplyQueue } from '../replies/replyQueue.js';
import { commitChanges } from '../storage/database.js';
import { listEntryUpdateChanges, readEntry } from '../storage/entryStorage.js';
import { applySpells, listAnimationChanges, loadCasts } from './castSpells.js';

// The previous text stays until the new answer arrives, unless the user hid it. Only the first correction of a page is
// free of quota.
const rescheduleProseReply = ({ replies, isCorrected }) => {
  const reply = replies.find(({ kind }) => kind === 'reply');
  if (!reply) {
    return scheduleReply(createReply({ id: createId(), kind: 'reply' }, getNow()));
  }
  const visibleReply = reply.isHidden ? { ...reply, text: '', isHidden: false } : reply;
  return reply.status === 'pending'
    ? visibleReply
    : scheduleReply({ ...visibleReply, isCounted: reply.isCounted && !isCorrected });
};

/** Replaces the page's text and the facts taken from it, and requests its reply again. Resolves like sealPage. */
export const correctPage = async (pageId, correctedText) => {
  const text = correctedText.trim();
  if (!text || text.length > MAX_PAGE_CHARACTERS) {
    return { rejection: text ? 'tooLong' : 'empty', text };
  }
  const storedPage = readEntry(pageId);
  const { page: parsedPage, animateBlocker } = applySpells({
    ...storedPage,
    recognizedText: text,
    isCorrected: true,
  });
  const otherReplies = parsedPage.replies.filter(({ kind }) => kind !== 'reply');
  const replies = parsedPage.prose ? [...otherReplies, rescheduleProseReply(storedPage)] : otherReplies;
  const page = { ...parsedPage, replies };

  commitChanges([...listEntryUpdateChanges(page), ...listAnimationChanges(page), createPageFactsRemoval(pageId)]);
  cancelActiveRequest();
  processReplyQueue();
  return {
    page,
    animateBlocker,
    casts: await loadCasts(page, difference(page.effectsApplied, storedPage.effectsApplied)),
  };
};
