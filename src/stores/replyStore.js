import { events } from '../services/events.js';
import { retryReplies, setReplyHidden } from '../services/replies/replyActions.js';
import { readRecord } from '../services/storage/database.js';
import { markEntryRead } from '../services/storage/entryStorage.js';
import { RECORDS } from '../services/storage/records.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useReplyStore = createStorageStore(
  () => ({ unreadEntryIds: readRecord(RECORDS.unreadEntryIds), queuedEntryIds: readRecord(RECORDS.replyQueue) }),
  {
    queuedEntryIds: [],
    streamingReply: null,
    /** True after a storage failure stopped the queue, until the next request starts. */
    isQueueStalled: false,
    retryReplies: reportStorageFailure(retryReplies),
    setReplyHidden: reportStorageFailure(setReplyHidden),
    markEntryRead: reportStorageFailure(markEntryRead),
  },
);

events.on('replyProgress', (streamingReply) => useReplyStore.setState({ streamingReply, isQueueStalled: false }));
events.on('storageFailed', () => useReplyStore.setState({ isQueueStalled: true }));

export default useReplyStore;
