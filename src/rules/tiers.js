export const TIERS = {
  free: { dailyReplies: 10, dailyDrawings: 0, chapterCount: 1, hasLivingDrawings: false },
  pact: { dailyReplies: 60, dailyDrawings: 5, chapterCount: 6, hasLivingDrawings: true },
  deeper: { dailyReplies: Infinity, dailyDrawings: Infinity, chapterCount: 9, hasLivingDrawings: true },
};

export const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null, trial: false };

export const getActiveTier = ({ tier, expiresAt }, now) =>
  (expiresAt !== null && new Date(expiresAt) <= now ? 'free' : tier);
