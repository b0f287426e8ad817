import { markIncantationAnnounced } from '../services/profile.js';
import { readRecord } from '../services/storage/database.js';
import { RECORDS } from '../services/storage/records.js';
import { createStorageStore } from './createStorageStore.js';
import { reportStorageFailure } from './reportStorageFailure.js';

const useProfileStore = createStorageStore(
  () => ({
    trust: readRecord(RECORDS.trust),
    usage: readRecord(RECORDS.usage),
    entitlement: readRecord(RECORDS.entitlement),
    announcedTrustLevel: readRecord(RECORDS.announcedTrustLevel),
  }),
  { markIncantationAnnounced: reportStorageFailure(markIncantationAnnounced) },
);

export default useProfileStore;
