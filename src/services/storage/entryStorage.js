import { union, without } from 'es-toolkit';
import { findReplyByStatus } from '../../rules/entries.js';
import { commitChanges, readRecord } from './database.js';
import { listIndexInsertChanges, listIndexRemoveChanges } from './entryIndex.js';
import { getEntryRecord, RECORDS } from './records.js';

/** Returns null when the entry is missing or damaged. */
export const readEntry = (entryId) => readRecord(getEntryRecord(entryId));

/** Returns the change that adds `entryId` to, or removes it from, a record that is a list of ids. */
export const createMembershipChange = (record, entryId, isMember) => {
  const entryIds = readRecord(record);
  return [record, isMember ? union(entryIds, [entryId]) : without(entryIds, entryId)];
};

/** An entry is in the reply queue exactly while it has a pending reply. */
export const listEntryUpdateChanges = (entry) => [
  [getEntryRecord(entry.id), entry],
  createMembershipChange(RECORDS.replyQueue, entry.id, Boolean(findReplyByStatus(entry, 'pending'))),
];

export const listEntryInsertChanges = (entry) => [
  ...listEntryUpdateChanges(entry),
  ...listIndexInsertChanges(entry),
  createMembershipChange(RECORDS.unreadEntryIds, entry.id, entry.replies.length > 0),
];

export const listEntryRemoveChanges = ({ id, localDate }) => [
  [getEntryRecord(id), null],
  ...listIndexRemoveChanges({ id, localDate }),
  createMembershipChange(RECORDS.replyQueue, id, false),
  createMembershipChange(RECORDS.unreadEntryIds, id, false),
  // The replies to later entries may repeat this one.
  [RECORDS.recentEntryIds, []],
];

export const saveEntry = (entry) => commitChanges(listEntryUpdateChanges(entry));

export const markEntryRead = (entryId) => {
  if (readRecord(RECORDS.unreadEntryIds).includes(entryId)) {
    commitChanges([createMembershipChange(RECORDS.unreadEntryIds, entryId, false)]);
  }
};
