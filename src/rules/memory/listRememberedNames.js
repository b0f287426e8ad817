import { CALENDAR_WORDS, STOP_WORDS } from '../../content/stopWords.js';

const extractNames = (fact) =>
  (fact.match(/(?<=\s)\p{Lu}\p{L}+/gu) ?? []).filter(
    (word) => !STOP_WORDS.has(word.toLowerCase()) && !CALENDAR_WORDS.has(word.toLowerCase()),
  );

/** Returns the distinct proper nouns in the stored facts. */
export const listRememberedNames = (state) => [
  ...new Set([...state.retainedMemories, ...state.memories].flatMap(({ fact }) => extractNames(fact))),
];
