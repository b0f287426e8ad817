// Symbol 0 is a word boundary or an apostrophe, and 1 to 26 are the letters. A context encodes the last two symbols.
const SYMBOL_COUNT = 27;
const CONTEXT_COUNT = SYMBOL_COUNT ** 2;
const CODE_BEFORE_A = 96;
const SMOOTHING_COUNT = 2;

export const INITIAL_CONTEXT = 0;
export const WORD_BOUNDARY = ' ';

const getTrigramIndex = (context, character) => (
  context * SYMBOL_COUNT + Math.max(0, character.charCodeAt(0) - CODE_BEFORE_A)
);

export const advanceContext = (context, character) => getTrigramIndex(context, character) % CONTEXT_COUNT;

/** Creates a letter trigram model of lower-case words, which scores words that are not in the word list. */
export const createSpellingModel = () => {
  const trigramCounts = new Uint32Array(CONTEXT_COUNT * SYMBOL_COUNT).fill(SMOOTHING_COUNT);
  const contextCounts = new Uint32Array(CONTEXT_COUNT).fill(SMOOTHING_COUNT * SYMBOL_COUNT);

  const addWord = (word) => {
    let context = INITIAL_CONTEXT;
    for (const character of word + WORD_BOUNDARY) {
      const trigramIndex = getTrigramIndex(context, character);
      trigramCounts[trigramIndex] += 1;
      contextCounts[context] += 1;
      context = trigramIndex % CONTEXT_COUNT;
    }
  };

  const getProbability = (context, character) => (
    trigramCounts[getTrigramIndex(context, character)] / contextCounts[context]
  );

  return { addWord, getProbability };
};
