import { v4 as createId } from 'uuid';
import { logFailure } from '../utils/logger.js';
import { syncEntitlement } from './billing.js';
import { finishPendingErasure, sendInstallDeletions } from './erasure.js';
import { events } from './events.js';
import { deletePartialExport } from './export/exportArchive.js';
import { purgeDeletedPages } from './pages/deletePage.js';
import { queueFirstLineIfDue } from './replies/replyActions.js';
import { processReplyQueue } from './replies/replyQueue.js';
import { readRecord, replayJournal, resetDatabaseState, writeRecord } from './storage/database.js';
import { discardSealedDrafts } from './storage/draftStorage.js';
import { assertStorageIsSupported, migrateStorage } from './storage/migrations.js';
import { RECORDS } from './storage/records.js';
import { runWithStorageLock } from './storage/storageLock.js';

/** Brings storage to a consistent state, finishing whatever the last run left incomplete. */
export const openStorage = async () => {
  resetDatabaseState();
  assertStorageIsSupported();
  replayJournal();
  await migrateStorage();
  await finishPendingErasure();
  await discardSealedDrafts();
  await purgeDeletedPages().catch((error) => logFailure('purgeDeletedPages', error));
  if (!readRecord(RECORDS.installId)) {
    writeRecord(RECORDS.installId, createId());
  }
  events.emit('storageChanged');
  runWithStorageLock(deletePartialExport);
};

/** Runs at launch, on return to the foreground and on reconnection. Never rejects. */
export const resumeBackgroundWork = async () => {
  try {
    queueFirstLineIfDue();
  } catch (error) {
    logFailure('queueFirstLineIfDue', error);
  }
  await Promise.all([syncEntitlement(), processReplyQueue(), sendInstallDeletions()]);
};
