import { INCANTATIONS } from '../content/incantations.js';
import { getTrustLevel, POINTS_PER_LEVEL } from './trust.js';

export const listLockedIncantations = (trustLevel) =>
  INCANTATIONS.filter(({ unlockLevel }) => unlockLevel > trustLevel);

/** Returns the `word` that unlocks next and its `remainingPoints`, or null when all are unlocked. */
export const findNextUnlock = (trust) => {
  const [incantation] = listLockedIncantations(getTrustLevel(trust));
  return incantation
    ? { word: incantation.word, remainingPoints: incantation.unlockLevel * POINTS_PER_LEVEL - trust.points }
    : null;
};
