import { format } from 'date-fns';
import { CHAPTER_COUNT } from '../../constants/limits.js';
import { TIERS } from '../../rules/tiers.js';
import { formatCount } from '../../utils/text.js';

export const TIER_NAMES = { free: 'No pact', pact: 'The Pact', deeper: 'The Deeper Pact' };
export const PERIOD_NAMES = { month: 'Monthly', year: 'Yearly' };

const describeChapterAccess = (chapterCount) => {
  if (chapterCount === CHAPTER_COUNT) {
    return `All ${CHAPTER_COUNT} chapters of his story`;
  }
  return chapterCount === 1 ? 'The first chapter' : `Chapters 1 to ${chapterCount} of his story`;
};

export const listBenefits = (tier) => {
  const { dailyReplies, dailyDrawings, chapterCount, hasLivingDrawings } = TIERS[tier];
  const replyLabel = dailyReplies === Infinity ? 'Unlimited replies' : `${dailyReplies} replies a day`;
  const drawingLabel = dailyDrawings === Infinity ? 'Show him any number of drawings' : `Show him ${dailyDrawings} drawings a day`;
  return [
    { icon: 'feather', label: replyLabel },
    { icon: 'book-open-page-variant-outline', label: describeChapterAccess(chapterCount) },
    dailyDrawings > 0 && { icon: 'eye-outline', label: drawingLabel },
    hasLivingDrawings && { icon: 'creation-outline', label: 'Drawings that come alive' },
  ].filter(Boolean);
};

export const describeTerms = ({ price, period, trialDays }) => {
  const renewalTerms = `Renews every ${period} until you cancel.`;
  return trialDays > 0
    ? `Free for ${formatCount(trialDays, 'day')}, then ${price} a ${period}. ${renewalTerms}`
    : `${price} a ${period}, billed today. ${renewalTerms}`;
};

/** `activeTier` is "free" when `entitlement` has expired. */
export const describeEntitlement = ({ tier, expiresAt, trial }, activeTier) => {
  if (tier === 'free') {
    return `You have ${TIERS.free.dailyReplies} replies a day, your spells and the first chapter.`;
  }
  if (expiresAt === null) {
    return 'Your pact holds.';
  }
  const expiryDate = format(expiresAt, 'd MMMM yyyy');
  if (activeTier === 'free') {
    return `${TIER_NAMES[tier]} ended on ${expiryDate}. Your pages and progress are all still here.`;
  }
  return trial ? `Your free trial runs until ${expiryDate}.` : `Paid until ${expiryDate}.`;
};

const describeChapterReason = (chapterNo) => ({
  icon: 'lock-outline',
  title: `Chapter ${chapterNo} is sealed`,
  message: chapterNo <= TIERS.pact.chapterCount ? 'Either pact opens it.' : 'Only the Deeper Pact opens it.',
});

const describeDrawingReason = ({ dailyDrawings }) => (dailyDrawings === 0
  ? { icon: 'eye-outline', title: 'Showing him a drawing takes a pact', message: 'Your sketch is safe on its page.' }
  : { icon: 'eye-outline', title: `He has seen today’s ${dailyDrawings} drawings`, message: 'Your sketch is safe. Show him after midnight.' });

/** Returns the notice that explains why the paywall opened, or null when the user opened it from Settings. */
export const describeReason = ({ reason, chapterNo }, activeTier) => {
  switch (reason) {
    case 'replyQuota':
      return {
        icon: 'water-outline',
        title: 'Today’s ink is spent',
        message: `Your page is saved. You have ${TIERS[activeTier].dailyReplies} more replies at midnight.`,
      };
    case 'serverLimit':
      return {
        icon: 'timer-sand',
        title: 'He can write no more today',
        message: 'Your page is saved, so ask him again tomorrow. A pact does not lift this limit.',
      };
    case 'chapter':
      return describeChapterReason(chapterNo);
    case 'drawingQuota':
      return describeDrawingReason(TIERS[activeTier]);
    case 'livingDrawing':
      return { icon: 'creation-outline', title: 'Waking a drawing takes a pact', message: 'Either pact brings your sketch to life.' };
    default:
      return null;
  }
};
