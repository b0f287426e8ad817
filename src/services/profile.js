import { getRemainingQuota } from '../rules/quota.js';
import { getActiveTier } from '../rules/tiers.js';
import { getTrustLevel } from '../rules/trust.js';
import { getNow } from './adapters.js';
import { readRecord, writeRecord } from './storage/database.js';
import { RECORDS } from './storage/records.js';

export const readTrustLevel = () => getTrustLevel(readRecord(RECORDS.trust));

export const readActiveTier = () => getActiveTier(readRecord(RECORDS.entitlement), getNow());

export const readRemainingQuota = (replyKind) =>
  getRemainingQuota(replyKind, { usage: readRecord(RECORDS.usage), tier: readActiveTier(), now: getNow() });

export const updateSettings = (fields) => writeRecord(RECORDS.settings, { ...readRecord(RECORDS.settings), ...fields });

export const markIncantationAnnounced = ({ unlockLevel }) => writeRecord(RECORDS.announcedTrustLevel, unlockLevel);
