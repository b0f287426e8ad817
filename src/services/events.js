import { createNanoEvents } from 'nanoevents';

/**
 * Notifications from services to stores.
 *
 * - storageChanged()
 * - storageFailed(): a background write failed.
 * - replyProgress({replyId, text} | null): the request in flight and its text so far.
 * - serverLimitReached(entryId): the server answered 429.
 */
export const events = createNanoEvents();
