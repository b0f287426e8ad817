import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composeScriptedAnswer } from '../../../dev/model/composeScriptedAnswer.js';
import { splitSentences } from '../../../dev/model/splitSentences.js';
import { createMemory, createReplyBody } from '../../server/support/requests.js';

const composeReply = (text, overrides) => composeScriptedAnswer('reply', createReplyBody({ text, ...overrides }));

test.each([
  ['My name is Priya\nrain', ['Is called Priya']],
  ['MY NAME IS ZOË', ['Is called Zoë']],
  ['my  cat is\ncalled biscuit\ni live in\nleeds', ['Has a cat called Biscuit', 'Lives in Leeds']],
  ['My cat is called\nBiscuit', ['Has a cat called Biscuit']],
  ['my name is priya i live in new york', ['Is called Priya', 'Lives in New York']],
  ['My sister keeps bees\nrain', ['Has a sister who keeps bees']],
  ['I had lunch with my friend Odile.', ['Has a friend called Odile']],
  ['The interview is on Friday.', ['Has an interview on Friday']],
  ['i have a dentist\nappointment tomorrow', ['Has a dentist appointment tomorrow']],
  ['The bus leaves at 7 tomorrow', ['Has a bus to catch at 7 tomorrow']],
  ['I’m a nurse and I love tea', ['Works as a nurse', 'Loves tea']],
  ['I miss my father sometimes', ['Misses their father']],
  ['I live in Leeds. I have moved to York.', ['Lives in York']],
  ['What if I moved to Paris?', []],
  ['I do not live in Leeds', []],
  ['I hate myself', []],
])('%j states %j', (text, expected) => {
  expect(composeReply(text).facts).toEqual(expected);
});

test('a sentence is rejoined wherever its lines break', () => {
  const words = 'I have an interview on Friday'.split(' ');
  const separatorsArbitrary = fc.tuple(...words.map(() => fc.constantFrom(' ', '\n', ' \r\n')));
  fc.assert(fc.property(separatorsArbitrary, (separators) => {
    expect(splitSentences(words.map((word, index) => word + separators[index]).join(''))).toEqual([words.join(' ')]);
  }));
});

test.each([
  ['Lives in Leeds', 'I have moved to York', 'Lives in York'],
  ['Loves tea', 'I hate tea now', 'Hates tea'],
  ['Loves tea', 'I don’t like tea any more', 'Dislikes tea'],
  ['Has a cat called Biscuit', 'My cat Biscuit died', 'Lost their cat Biscuit'],
])('%j is replaced after %j', (oldFact, text, newFact) => {
  const memories = [createMemory('other-id', 'Loves rain'), createMemory('old-id', oldFact)];
  expect(composeReply(text, { memories })).toMatchObject({ facts: [newFact], replaces: ['old-id'] });
});

test('a repeated fact replaces nothing', () => {
  const memories = [createMemory('old-id', 'Loves tea')];
  expect(composeReply('I love tea', { memories })).toMatchObject({ facts: ['Loves tea'], replaces: [] });
});

test('the summary keeps the name and people when another fact changes', () => {
  const { summary } = composeReply('I have moved to York', { summary: 'Is called Priya. Lives in Leeds. Has a son called Tom.' });
  expect(summary).toBe('Is called Priya. Has a son called Tom. Lives in York.');
});

test('an unchanged summary is omitted', () => {
  expect(composeReply('It was cold', { summary: 'Is called Priya.' }).summary).toBeUndefined();
});
