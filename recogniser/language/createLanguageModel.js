import { advanceContext, INITIAL_CONTEXT, WORD_BOUNDARY } from './spellingModel.js';

const UNKNOWN_WORD_PROBABILITY = 0.02;
const POSSESSIVE_PROBABILITY = 0.01;
const DIGIT_PROBABILITY = 0.1;
const NUMBER_SUFFIX_PROBABILITY = 0.1;
const UNLISTED_TRANSITION_PROBABILITY = 1e-6;

const NUMBER_SUFFIX_PATTERN = /\d(st?|nd?|rd?|th?|[ap]m?|k[mg]?|c?m)$/;

// Probability of the next character's type, given the type of the previous one.
const TRANSITIONS = {
  space: { letter: 1, digit: 0.02, opening: 0.002, quote: 0.002, joiner: 0.001, closing: 1e-4, stop: 1e-4 },
  letter: { space: 1, stop: 0.1, closing: 0.005, quote: 0.002, joiner: 0.003, digit: 1e-5 },
  digit: { space: 1, digit: 1, stop: 0.1, closing: 0.03, joiner: 0.03, letter: 1e-4 },
  stop: { space: 1, stop: 0.05, quote: 0.03, closing: 0.01, letter: 0.003, digit: 0.01 },
  closing: { space: 1, stop: 0.1, closing: 0.05, quote: 0.05, letter: 0.001, digit: 0.02 },
  opening: { letter: 1, digit: 0.3, space: 0.01 },
  quote: { letter: 1, space: 1, stop: 0.1, closing: 0.01, digit: 0.005 },
  joiner: { letter: 1, space: 0.3, digit: 0.1 },
};

const CHARACTERS_BY_TYPE = {
  space: ' ',
  letter: 'abcdefghijklmnopqrstuvwxyz',
  digit: '0123456789',
  stop: '.,',
  closing: '!?:;)%',
  opening: '($£€#',
  quote: '\'"',
  joiner: '-/&+=@',
};

/** Maps each character that the recogniser can output, ignoring case, to its type. */
export const CHARACTER_TYPES = new Map(Object.entries(CHARACTERS_BY_TYPE).flatMap(([type, characters]) => (
  [...characters].map((character) => [character, type])
)));

/**
 * Creates a character-by-character scorer of lower-case text: word frequencies, a spelling model for unknown words,
 * and a small grammar of numbers and punctuation. Each vocabulary word gets `vocabularyProbability` in addition.
 *
 * A state is {text, type, word, completedScore, score}. Scores are log probabilities. `word` is the unfinished word,
 * if any; `completedScore` excludes it, and `score` counts all of its possible completions.
 */
export const createLanguageModel = (dictionary, vocabularyProbability) => {
  const { wordIndex, vocabularyIndex, spellingModel, totalCount } = dictionary;
  const emptyWord = {
    listPrefix: wordIndex.getEmptyPrefix(),
    vocabularyPrefix: vocabularyIndex.getEmptyPrefix(),
    context: INITIAL_CONTEXT,
    spellingProbability: UNKNOWN_WORD_PROBABILITY,
  };

  const extendWord = (word, character) => ({
    listPrefix: wordIndex.extendPrefix(word.listPrefix, character),
    vocabularyPrefix: vocabularyIndex.extendPrefix(word.vocabularyPrefix, character),
    context: advanceContext(word.context, character),
    spellingProbability: word.spellingProbability * spellingModel.getProbability(word.context, character),
  });

  const getKnownPrefixProbability = (word) => wordIndex.getPrefixWeight(word.listPrefix) / totalCount
    + vocabularyIndex.getPrefixWeight(word.vocabularyPrefix) * vocabularyProbability;

  const getWordProbability = (word) => wordIndex.getExactWeight(word.listPrefix) / totalCount
    + vocabularyIndex.getExactWeight(word.vocabularyPrefix) * vocabularyProbability
    + word.spellingProbability * spellingModel.getProbability(word.context, WORD_BOUNDARY);

  const createState = (text, type, completedScore, word) => {
    const prefixScore = word ? Math.log(getKnownPrefixProbability(word) + word.spellingProbability) : 0;
    return { text, type, word, completedScore, score: completedScore + prefixScore };
  };

  const completeWord = ({ completedScore, word }, transitionProbability) => (
    completedScore + Math.log(transitionProbability * (word ? getWordProbability(word) : 1))
  );

  const appendCharacter = (state, character) => {
    const text = state.text + character;
    const type = CHARACTER_TYPES.get(character);
    if (state.word && (type === 'letter' || character === '\'')) {
      const word = extendWord(state.word, character);
      if (type === 'letter' || getKnownPrefixProbability(word) > 0) {
        return createState(text, 'letter', state.completedScore, word);
      }
    }
    if (state.word && character === '\'') {
      return createState(text, type, completeWord(state, POSSESSIVE_PROBABILITY), null);
    }
    if (state.type === 'quote' && /\w's$/.test(text)) {
      return createState(text, type, state.completedScore, null);
    }
    if (type === 'letter' && NUMBER_SUFFIX_PATTERN.test(text)) {
      return createState(text, type, completeWord(state, NUMBER_SUFFIX_PROBABILITY), null);
    }
    const transitionProbability = TRANSITIONS[state.type][type] ?? UNLISTED_TRANSITION_PROBABILITY;
    const completedScore = completeWord(state, transitionProbability * (type === 'digit' ? DIGIT_PROBABILITY : 1));
    return createState(text, type, completedScore, type === 'letter' ? extendWord(emptyWord, character) : null);
  };

  const initialState = createState('', 'space', 0, null);

  const getFinalScore = (state) => appendCharacter(state, ' ').score;

  const getTextScore = (text) => getFinalScore([...text].reduce(appendCharacter, initialState));

  return { initialState, appendCharacter, getFinalScore, getTextScore };
};
