import { isEqual } from 'es-toolkit';
import { logFailure } from '../utils/logger.js';
import { getAdapters } from './adapters.js';
import { readRecord, writeRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

/** Copies the Billing adapter's entitlement to storage. Never rejects: the stored one applies until it expires. */
export const syncEntitlement = async () => {
  try {
    const entitlement = await getAdapters().billing?.getEntitlement();
    if (entitlement && !isEqual(entitlement, readRecord(RECORDS.entitlement))) {
      writeRecord(RECORDS.entitlement, entitlement);
    }
  } catch (error) {
    logFailure('syncEntitlement', error);
  }
};
