import { compact, union, without } from 'es-toolkit';
import { EXPORT_DIRECTORY, INK_DIRECTORY, STORE_IDS } from '../constants/storageKeys.js';
import { logFailure } from '../utils/logger.js';
import { getAdapters } from './adapters.js';
import { cancelActiveRequest } from './replies/replyQueue.js';
import { deleteStores, readRecord, writeSystemRecord } from './storage/database.js';
import { discardSealedDrafts } from './storage/draftStorage.js';
import { RECORDS } from './storage/records.js';
import { runWithStorageLock } from './storage/storageLock.js';

const STORE_IDS_BY_SCOPE = {
  archive: [STORE_IDS.archive],
  all: [STORE_IDS.archive, STORE_IDS.draft, STORE_IDS.profile],
};

/** Carries out the erasure whose marker is stored, if any. Every step is idempotent. */
export const finishPendingErasure = async () => {
  const scope = readRecord(RECORDS.pendingErasure);
  if (!scope) {
    return;
  }
  if (scope === 'all') {
    const installIds = union(readRecord(RECORDS.installIdsToDelete), compact([readRecord(RECORDS.installId)]));
    writeSystemRecord(RECORDS.installIdsToDelete, installIds);
  }
  // Once the archive is gone, a leftover draft of a sealed page would look unsealed and reappear.
  await discardSealedDrafts();
  await deleteStores(STORE_IDS_BY_SCOPE[scope]);
  await getAdapters().files.deletePath(INK_DIRECTORY);
  await getAdapters().files.deletePath(EXPORT_DIRECTORY);
  writeSystemRecord(RECORDS.pendingErasure, null);
};

const runErasure = (scope) => runWithStorageLock(async () => {
  await finishPendingErasure();
  writeSystemRecord(RECORDS.pendingErasure, scope);
  cancelActiveRequest();
  await finishPendingErasure();
});

/** Deletes pages, replies, ink and exports. The profile and the unsealed draft stay. */
export const deleteArchive = () => runErasure('archive');

/** Deletes everything except the old installId, which is kept until the server has deleted it too. */
export const eraseAllData = () => runErasure('all');

/** Never rejects: a failed DELETE is tried again at the next launch, foreground or reconnection. */
export const sendInstallDeletions = async () => {
  if (!getAdapters().network.isOnline()) {
    return;
  }
  try {
    for (const installId of readRecord(RECORDS.installIdsToDelete)) {
      await getAdapters().backend.deleteInstall(installId);
      writeSystemRecord(RECORDS.installIdsToDelete, without(readRecord(RECORDS.installIdsToDelete), installId));
    }
  } catch (error) {
    logFailure('sendInstallDeletions', error);
  }
};
