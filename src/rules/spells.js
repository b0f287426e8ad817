import { INCANTATIONS, SEASONAL_INCANTATION } from '../content/incantations.js';
import { foldText, splitLines } from '../utils/text.js';
import { isSeasonalWeek } from './season.js';

export const listUnlockedIncantations = (trustLevel) =>
  INCANTATIONS.filter(({ unlockLevel }) => unlockLevel <= trustLevel);

/** Returns the next unlocked incantation that has not been announced to the user, if any. */
export const findUnannouncedIncantation = (trustLevel, announcedLevel) =>
  listUnlockedIncantations(trustLevel).find(({ unlockLevel }) => unlockLevel > announcedLevel);

export const normaliseSpellWord = (word) => foldText(word).trim();

/** Splits page text into the effects that it casts, in the order written, and the remaining prose. */
export const parseSpells = (text, { trustLevel, boundWords, now }) => {
  const castableSpells = [
    ...listUnlockedIncantations(trustLevel),
    ...boundWords,
    ...(isSeasonalWeek(now) ? [SEASONAL_INCANTATION] : []),
  ];
  const effectByWord = new Map(castableSpells.map(({ word, effect }) => [word, effect]));
  const effects = [];
  const proseLines = [];
  for (const line of splitLines(text)) {
    const effect = effectByWord.get(normaliseSpellWord(line));
    if (effect) {
      effects.push(effect);
    } else {
      proseLines.push(line);
    }
  }
  return { effects, prose: proseLines.join('\n').trim() };
};
