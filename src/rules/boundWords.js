import { z } from 'zod';
import { MAX_BOUND_WORDS } from '../constants/limits.js';
import { INCANTATIONS, SEASONAL_INCANTATION } from '../content/incantations.js';
import { listUnlockedIncantations, normaliseSpellWord } from './spells.js';

export const MIN_WORD_LENGTH = 3;
export const MAX_WORD_LENGTH = 20;

const isBuiltInWord = (word) => INCANTATIONS.some((incantation) => incantation.word === word);

// The first failing check of a field supplies its message.
const createBindingSchema = (otherBindings, trustLevel) => z.object({
  word: z.string()
    .overwrite(normaliseSpellWord)
    .refine(() => otherBindings.length < MAX_BOUND_WORDS, `The book holds ${MAX_BOUND_WORDS} words. Unbind one first.`)
    .min(1, 'Write the word that you want to bind.')
    .regex(/^\S*$/, 'Use one word, with no spaces.')
    .regex(/^[a-z]*$/, 'Use only the letters a to z.')
    .min(MIN_WORD_LENGTH, `Use at least ${MIN_WORD_LENGTH} letters.`)
    .max(MAX_WORD_LENGTH, `Use at most ${MAX_WORD_LENGTH} letters.`)
    .refine((word) => !isBuiltInWord(word), 'That is already one of the thirteen incantations.')
    .refine((word) => word !== SEASONAL_INCANTATION.word, 'The book keeps that word for itself. Choose another.')
    .refine((word) => otherBindings.every((binding) => binding.word !== word), 'You have already bound that word.'),
  effect: z.enum(
    listUnlockedIncantations(trustLevel).map(({ effect }) => effect),
    'Choose a spell that he has taught you.',
  ),
});

/**
 * Validates a new binding, or the edit of the binding that has `id`.
 * @returns {{fields: {word: string, effect: string}} | {errors: {word?: string, effect?: string}}}
 */
export const validateBinding = ({ id, word, effect }, { boundWords, trustLevel }) => {
  const otherBindings = boundWords.filter((binding) => binding.id !== id);
  const result = createBindingSchema(otherBindings, trustLevel).safeParse({ word, effect });
  if (result.success) {
    return { fields: result.data };
  }
  const { fieldErrors } = z.flattenError(result.error);
  return { errors: { word: fieldErrors.word?.[0], effect: fieldErrors.effect?.[0] } };
};
