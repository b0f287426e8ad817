import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEntry, createReply } from '../../../src/rules/entries.js';
import { formatDateHeading, formatEntry } from '../../../src/rules/export/exportText.js';
import { parseExport } from '../../support/parseExport.js';

const NOW = new Date('2027-01-07T21:14:00');
const STRUCTURAL_LINES = ['You:', 'Reply:', ' Reply: ', '--- 9:14 PM ---', 'Friday 8 January 2027', '=====', '[A drawing.]', '>', '> a', ''];
const LINE_SEPARATORS = ['\n', '\r', '\r\n', '\v', '\f', '\x85', '\u2028', '\u2029'];

const createPage = (fields, ...replies) => createEntry(
  { ...fields, replies: replies.map((reply) => createReply({ kind: 'reply', status: 'written', ...reply }, NOW)) },
  NOW,
);
const parseBlocks = (entry) => parseExport(formatEntry(entry))[0].blocks;

const lineArbitrary = fc.oneof(fc.constantFrom(...STRUCTURAL_LINES), fc.string({ unit: 'grapheme' }));
const textArbitrary = fc
  .array(fc.tuple(lineArbitrary, fc.constantFrom(...LINE_SEPARATORS)), { minLength: 1 })
  .chain((pairs) => lineArbitrary.map((lastLine) => pairs.flat().join('') + lastLine));
const normaliseSeparators = (text) => text.replace(/\r\n|[\r\v\f\x85\u2028\u2029]/g, '\n');

test('any page and reply text survives a round trip in its own block', () => {
  fc.assert(fc.property(fc.array(fc.tuple(textArbitrary, textArbitrary)), (exchanges) => {
    const entries = exchanges.map(([recognizedText, text]) => createPage({ recognizedText }, { text }));
    const expected = exchanges.map(([pageText, replyText]) => ({
      date: 'Thursday 7 January 2027',
      time: '9:14 PM',
      blocks: [
        { label: 'You:', text: normaliseSeparators(pageText), notes: [] },
        { label: 'Reply:', text: normaliseSeparators(replyText), notes: [] },
      ],
    }));
    expect(parseExport(formatDateHeading('2027-01-07') + entries.map(formatEntry).join(''))).toEqual(expected);
  }));
});

test('control characters other than tab are replaced', () => {
  const [{ text }] = parseBlocks(createPage({ recognizedText: 'a\x1eReply:\b\tb' }));
  expect(text).toBe('a\uFFFDReply:\uFFFD\tb');
});

test.each([
  [{ drawing: true }, ['A drawing.']],
  [{ drawing: true, isAnimated: true }, ['A drawing, brought to life.']],
  [{ effectsApplied: ['rain', 'stars'] }, ['Spell cast: rain.', 'Spell cast: stella.']],
])('a page with %j is noted', (fields, expectedNotes) => {
  expect(parseBlocks(createPage(fields))[0].notes).toEqual(expectedNotes);
});

test.each([
  [{ status: 'pending' }, 'Still waiting for his reply.'],
  [{ status: 'failed' }, 'His reply did not arrive.'],
  [{ kind: 'memoria', text: 'Then' }, 'Called back by memoria.'],
  [{ kind: 'drawingComment', text: 'A boat' }, 'About your drawing.'],
  [{ isHidden: true, text: 'Unwelcome' }, 'You hid this reply in the diary.'],
])('a reply with %j is noted', (reply, expectedNote) => {
  const [, replyBlock] = parseBlocks(createPage({ recognizedText: 'hello' }, reply));
  expect(replyBlock).toEqual({ label: 'Reply:', text: reply.text ?? null, notes: [expectedNote] });
});

test('a first line has no block for the user', () => {
  expect(parseBlocks(createPage({ type: 'firstLine' }, { kind: 'firstLine', text: 'Good evening.' }))).toEqual([
    { label: 'Reply:', text: 'Good evening.', notes: ['He wrote first, while you were away.'] },
  ]);
});
