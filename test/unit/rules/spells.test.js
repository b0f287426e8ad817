import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INCANTATIONS } from '../../../src/content/incantations.js';
import { findLastSentence } from '../../../src/rules/lastSentence.js';
import { listMemoriaDates } from '../../../src/rules/memoria.js';
import { parseSpells } from '../../../src/rules/spells.js';
import { collapseWhitespace } from '../../../src/utils/text.js';

const CONTEXT = { trustLevel: 13, boundWords: [], now: new Date('2027-01-08T12:00') };
const incantation = fc.constantFrom(...INCANTATIONS);

test('a word casts exactly when its level is reached', () => {
  fc.assert(
    fc.property(incantation, fc.integer({ min: 0, max: 13 }), ({ word, effect, unlockLevel }, trustLevel) => {
      const expected = trustLevel >= unlockLevel ? { effects: [effect], prose: '' } : { effects: [], prose: word };
      expect(parseSpells(word, { ...CONTEXT, trustLevel })).toEqual(expected);
    }),
  );
});

test('effects keep the order written, whatever the line ending', () => {
  fc.assert(
    fc.property(fc.array(incantation), fc.constantFrom('\n', '\r\n', '\u2028'), (spells, lineEnding) => {
      const text = spells.map(({ word }) => word).join(lineEnding);
      expect(parseSpells(text, CONTEXT).effects).toEqual(spells.map(({ effect }) => effect));
    }),
  );
});

test.each(['RAIN', ' Rain ', '\u00a0rain\t'])('%j casts rain', (text) => {
  expect(parseSpells(text, CONTEXT).effects).toEqual(['rain']);
});

test.each(['I love rain', 'train', 'rain glow', 'rain?', 'constructor'])('%j casts nothing', (text) => {
  expect(parseSpells(text, CONTEXT).effects).toEqual([]);
});

test('a bound word casts its effect', () => {
  expect(parseSpells('Glimmer', { ...CONTEXT, boundWords: [{ word: 'glimmer', effect: 'glow' }] }).effects).toEqual([
    'glow',
  ]);
});

test.each([
  ['2027-10-23', []],
  ['2027-10-24', ['voices']],
  ['2027-10-31', ['voices']],
  ['2027-11-01', []],
])('on %s vespers casts %j', (localDate, expectedEffects) => {
  expect(parseSpells('vespers', { ...CONTEXT, now: new Date(`${localDate}T12:00`) }).effects).toEqual(
    expectedEffects,
  );
});

test.each([
  ['2027-01-08', '2026-12-08'],
  ['2027-03-31', '2027-02-28'],
  ['2028-03-30', '2028-02-29'],
  ['2027-05-31', '2027-04-30'],
])('memoria on %s looks first at %s', (localDate, expectedDate) => {
  expect(listMemoriaDates(localDate)[0]).toBe(expectedDate);
});

test.each([
  ['It rained. We stayed in.', 'We stayed in.'],
  ['It rained\nWe stayed in', 'We stayed in'],
  ['I walked to the harbour and\nthought of my sister', 'I walked to the harbour and thought of my sister'],
  ['A long day\nThe interview is on\nFriday', 'The interview is on Friday'],
  ['Tired. I saw Dr. Shah today', 'I saw Dr. Shah today'],
  ['She said “go.” So I went! 🙂', 'So I went! 🙂'],
  ['', ''],
])('the last sentence of %j is %j', (text, expectedSentence) => {
  expect(findLastSentence(text)).toBe(expectedSentence);
});

test('the last sentence is a non-empty suffix of the text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z][A-Za-z .!?\n]{0,80}$/), (text) => {
      const sentence = findLastSentence(text);
      expect(sentence).not.toBe('');
      expect(collapseWhitespace(text).endsWith(sentence)).toBe(true);
    }),
  );
});
