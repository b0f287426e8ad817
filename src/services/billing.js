import { isEqual } from 'es-toolkit';
import { getActiveTier } from '../rules/tiers.js';
import { logFailure } from '../utils/logger.js';
import { getAdapters, getNow } from './adapters.js';
import { readRecord, writeRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

// No function in this module rejects: each resolves to an outcome that the screens have a state for.

export const isBillingAvailable = () => Boolean(getAdapters().billing);

/** Copies the Billing adapter's entitlement to storage. After a failure, the stored one applies until it expires. */
export const syncEntitlement = async () => {
  try {
    const storedEntitlement = readRecord(RECORDS.entitlement);
    const entitlement = await getAdapters().billing?.getEntitlement();
    // Closing the purchase sheet starts a sync, whose result can predate the purchase that was stored meanwhile.
    const isStale = !isEqual(storedEntitlement, readRecord(RECORDS.entitlement));
    if (entitlement && !isStale && !isEqual(entitlement, storedEntitlement)) {
      writeRecord(RECORDS.entitlement, entitlement);
    }
  } catch (error) {
    logFailure('syncEntitlement', error);
  }
};

/** @returns {Promise<{plansStatus: 'ready' | 'failed' | 'unavailable', plans: import('./adapters.js').Plan[]}>} */
export const fetchPlans = async () => {
  if (!isBillingAvailable()) {
    return { plansStatus: 'unavailable', plans: [] };
  }
  try {
    const plans = await getAdapters().billing.getPlans();
    return { plansStatus: plans.length > 0 ? 'ready' : 'failed', plans };
  } catch (error) {
    logFailure('fetchPlans', error);
    return { plansStatus: 'failed', plans: [] };
  }
};

// The user has already paid, so a storage failure must not be reported as a failed purchase.
const storeGrantedEntitlement = (entitlement, successOutcome) => {
  try {
    writeRecord(RECORDS.entitlement, entitlement);
    return successOutcome;
  } catch (error) {
    logFailure('storeGrantedEntitlement', error);
    return 'storageFailed';
  }
};

/** @returns {Promise<'purchased' | 'cancelled' | 'purchaseFailed' | 'storageFailed'>} */
export const purchasePlan = async (planId) => {
  try {
    const entitlement = await getAdapters().billing.purchase(planId);
    return entitlement ? storeGrantedEntitlement(entitlement, 'purchased') : 'cancelled';
  } catch (error) {
    logFailure('purchasePlan', error);
    return 'purchaseFailed';
  }
};

/** @returns {Promise<'restored' | 'nothingToRestore' | 'storeUnreachable' | 'storageFailed'>} */
export const restorePurchases = async () => {
  try {
    const entitlement = await getAdapters().billing.restore();
    const isActive = getActiveTier(entitlement, getNow()) !== 'free';
    return isActive ? storeGrantedEntitlement(entitlement, 'restored') : 'nothingToRestore';
  } catch (error) {
    logFailure('restorePurchases', error);
    return 'storeUnreachable';
  }
};

/** @returns {Promise<'managed' | 'storeUnreachable'>} */
export const manageSubscription = async () => {
  try {
    await getAdapters().billing.manage();
    await syncEntitlement();
    return 'managed';
  } catch (error) {
    logFailure('manageSubscription', error);
    return 'storeUnreachable';
  }
};
