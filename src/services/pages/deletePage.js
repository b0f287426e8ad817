import { addMonths, parseISO } from 'date-fns';
import { EXPORT_DIRECTORY, QUARANTINE_KEY_PREFIX, STORE_IDS } from '../../constants/storageKeys.js';
import { updateReply } from '../../rules/entries.js';
import { composeMemoriaText } from '../../rules/memoria.js';
import { getLocalDate, getMonthKey } from '../../utils/dates.js';
import { logFailure } from '../../utils/logger.js';
import { getAdapters } from '../adapters.js';
import { createPageFactsRemoval } from '../memories.js';
import { cancelActiveRequest } from '../replies/replyQueue.js';
import { commitChanges, compactStores, readRecord, writeRecord } from '../storage/database.js';
import { discardSealedDrafts } from '../storage/draftStorage.js';
import { readMonthIndex } from '../storage/entryIndex.js';
import { createMembershipChange, listEntryRemoveChanges, readEntry } from '../storage/entryStorage.js';
import { deleteInk } from '../storage/inkStorage.js';
import { getEntryRecord, RECORDS } from '../storage/records.js';
import { runWithStorageLock } from '../storage/storageLock.js';

// Memoria looks back one month or 30 days, so a page can be quoted in its own month or the two after it.
const QUOTING_MONTH_OFFSETS = [0, 1, 2];

const listQuotationRemovals = ({ id: pageId, localDate }) =>
  QUOTING_MONTH_OFFSETS.flatMap((offset) =>
    readMonthIndex(getMonthKey(getLocalDate(addMonths(parseISO(localDate), offset))))).flatMap(({ id }) => {
    const entry = readEntry(id);
    const reply = entry?.replies.find(({ quotedPageIds }) => quotedPageIds?.includes(pageId));
    if (!reply) {
      return [];
    }
    const quotedPageIds = reply.quotedPageIds.filter((quotedId) => quotedId !== pageId);
    const text = composeMemoriaText(quotedPageIds.map(readEntry).filter(Boolean));
    return [[getEntryRecord(id), updateReply(entry, reply.id, { text, quotedPageIds })]];
  });

/** Removes the files and stale bytes of deleted pages. Launch repeats it if it was interrupted. */
export const purgeDeletedPages = async () => {
  const pageIds = readRecord(RECORDS.deletedPageIds);
  if (pageIds.length === 0) {
    return;
  }
  for (const pageId of pageIds) {
    getAdapters().keyValueStorage.removeItem(STORE_IDS.archive, QUARANTINE_KEY_PREFIX + getEntryRecord(pageId).key);
    await deleteInk(pageId);
  }
  await getAdapters().files.deletePath(EXPORT_DIRECTORY);
  await compactStores([STORE_IDS.archive, STORE_IDS.profile]);
  writeRecord(RECORDS.deletedPageIds, []);
};

/**
 * Deletes a page with its replies, ink, facts and quotations. Takes an index item, so that it works on damaged
 * pages.
 */
export const deletePage = ({ id, localDate }) =>
  runWithStorageLock(async () => {
    await discardSealedDrafts();
    commitChanges([
      ...listEntryRemoveChanges({ id, localDate }),
      ...listQuotationRemovals({ id, localDate }),
      createPageFactsRemoval(id),
      createMembershipChange(RECORDS.deletedPageIds, id, true),
    ]);
    cancelActiveRequest();
    await purgeDeletedPages().catch((error) => logFailure('purgeDeletedPages', error));
  });
