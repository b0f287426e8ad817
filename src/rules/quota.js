import { getLocalDate } from '../utils/dates.js';
import { TIERS } from './tiers.js';

// Reply kinds that are not listed here (firstLine, memoria) are free.
const QUOTAS = {
  reply: { counterName: 'replies', limitName: 'dailyReplies' },
  drawingComment: { counterName: 'drawings', limitName: 'dailyDrawings' },
};

const getCurrentUsage = (usage, now) => {
  const date = getLocalDate(now);
  return usage.date === date ? usage : { date, replies: 0, drawings: 0 };
};

export const getRemainingQuota = (replyKind, { usage, tier, now }) => {
  const quota = QUOTAS[replyKind];
  if (!quota) {
    return Infinity;
  }
  return Math.max(0, TIERS[tier][quota.limitName] - getCurrentUsage(usage, now)[quota.counterName]);
};

export const incrementUsage = (usage, replyKind, now) => {
  const quota = QUOTAS[replyKind];
  const currentUsage = getCurrentUsage(usage, now);
  return quota ? { ...currentUsage, [quota.counterName]: currentUsage[quota.counterName] + 1 } : currentUsage;
};
