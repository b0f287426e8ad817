import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_BOUND_WORDS } from '../../../src/constants/limits.js';
import { INCANTATIONS } from '../../../src/content/incantations.js';
import { validateBinding } from '../../../src/rules/boundWords.js';
import { findNextUnlock } from '../../../src/rules/spellProgress.js';
import { parseSpells } from '../../../src/rules/spells.js';

const GLIMMER = { id: 'first', word: 'glimmer', effect: 'glow' };
const MAXIMUM_BINDINGS = range(MAX_BOUND_WORDS).map((index) => ({ id: `${index}`, word: `w${index}`, effect: 'rain' }));
const RESERVED_WORDS = [...INCANTATIONS.map(({ word }) => word), 'vespers'];
const wordArbitrary = fc.stringMatching(/^[a-z]{3,20}$/).filter((word) => !RESERVED_WORDS.includes(word));

const validateFields = (fields, context) =>
  validateBinding({ word: 'glimmer', effect: 'glow', ...fields }, { boundWords: [], trustLevel: 0, ...context });

test.each([[' Glimmer ', 'glimmer'], ['ÉTOILE', 'etoile'], ['abc', 'abc'], ['a'.repeat(20), 'a'.repeat(20)]])(
  '"%s" is accepted as "%s"',
  (word, expectedWord) => {
    expect(validateFields({ word })).toEqual({ fields: { word: expectedWord, effect: 'glow' } });
  },
);

test.each([
  ['  ', /Write the word/],
  ['ab', /at least 3/],
  ['a'.repeat(21), /at most 20/],
  ['two words', /no spaces/],
  ['r2d2', /letters a to z/],
  ['звезда', /letters a to z/],
  [' Rain', /thirteen incantations/],
  ['aurum', /thirteen incantations/],
  ['Vespers', /^The book keeps that word for itself/],
  ['GLIMMER', /already bound/],
])('"%s" is refused with its cause', (word, expectedMessage) => {
  expect(validateFields({ word }, { boundWords: [GLIMMER] }).errors.word).toMatch(expectedMessage);
});

test.each([null, 'voices', 'unknown'])('the effect %s is refused at full trust', (effect) => {
  expect(validateFields({ effect }, { trustLevel: 13 }).errors.effect).toMatch(/Choose a spell/);
});

test('an edit may keep its own word', () => {
  expect(validateFields(GLIMMER, { boundWords: [GLIMMER] }).errors).toBeUndefined();
});

test('a new binding is refused at the limit', () => {
  expect(validateFields({}, { boundWords: MAXIMUM_BINDINGS }).errors.word).toMatch(/200 words/);
});

test('an edit is accepted at the limit', () => {
  expect(validateFields({ id: '7' }, { boundWords: MAXIMUM_BINDINGS }).errors).toBeUndefined();
});

test('an effect is accepted exactly when it is unlocked', () => {
  fc.assert(fc.property(fc.constantFrom(...INCANTATIONS), fc.nat(13), ({ effect, unlockLevel }, trustLevel) => {
    expect('fields' in validateFields({ effect }, { trustLevel })).toBe(unlockLevel <= trustLevel);
  }));
});

test('any text is either normalised to a valid word or refused with a message', () => {
  fc.assert(fc.property(fc.oneof(wordArbitrary, fc.string({ unit: 'binary' })), (word) => {
    const { fields, errors } = validateFields({ word });
    expect(fields ? fields.word : errors.word).toMatch(fields ? /^[a-z]{3,20}$/ : /\.$/);
  }));
});

test('an accepted word casts its effect', () => {
  fc.assert(fc.property(wordArbitrary, (word) => {
    const { fields } = validateFields({ word: ` ${word.toUpperCase()} ` });
    const context = { trustLevel: 0, boundWords: [fields], now: new Date(2027, 0, 8) };
    expect(parseSpells(word, context).effects).toEqual(['glow']);
  }));
});

test.each([
  [0, { word: 'hide', remainingPoints: 10 }],
  [44, { word: 'frost', remainingPoints: 6 }],
  [85, { word: 'stella', remainingPoints: 15 }],
  [120, null],
])('the next unlock at %i points', (points, expectedUnlock) => {
  expect(findNextUnlock({ points })).toEqual(expectedUnlock);
});
