import { INCANTATIONS, SEASONAL_INCANTATION } from '../content/incantations.js';

export const BURN_CONFIRMATION_WORD = 'burn';

/** Words that the recogniser must know whatever its own word list holds. */
export const BUILT_IN_VOCABULARY = [
  ...INCANTATIONS.map(({ word }) => word),
  SEASONAL_INCANTATION.word,
  BURN_CONFIRMATION_WORD,
  'Ambrose',
  'Vell',
];
