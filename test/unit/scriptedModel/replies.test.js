import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composeScriptedAnswer } from '../../../dev/model/composeScriptedAnswer.js';
import { DIARY_DAYS } from '../../../scripts/evaluation/diary.js';
import { answerSchema } from '../../../src/api/schemas.js';
import { MAX_TRUST_LEVEL } from '../../../src/constants/limits.js';
import { getBackstory } from '../../../src/content/story.js';
import { createMemory, createPng, createReplyBody } from '../../server/support/requests.js';

const memories = [
  createMemory('name-id', 'Is called Priya'),
  createMemory('cat-id', 'Has a cat called Biscuit'),
  createMemory('home-id', 'Lives in York'),
  createMemory('interview-id', 'Has an interview on Friday'),
];

const composeReply = (text, overrides) => composeScriptedAnswer('reply', createReplyBody({ text, ...overrides }));

const lineArbitrary = fc.oneof(fc.constantFrom(...DIARY_DAYS.map(({ text }) => text)), fc.string({ unit: 'grapheme' }));
const memoryIdArbitrary = fc.constantFrom(null, ...memories.map(({ id }) => id));
const requestArbitrary = fc.record({
  text: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
  memories: fc.subarray(memories),
  askAbout: memoryIdArbitrary,
  openQuestion: memoryIdArbitrary,
  trustLevel: fc.nat(MAX_TRUST_LEVEL),
  streakDays: fc.nat(10),
}).map(createReplyBody);

test.each(['reply', 'firstLine'])('every %s is a valid answer under 70 words with at most one question', (kind) => {
  fc.assert(fc.property(requestArbitrary, (request) => {
    const { text } = answerSchema.parse(composeScriptedAnswer(kind, request));
    expect(text.split(' ').length).toBeLessThan(70);
    expect(text).not.toMatch(/\?.*\?|undefined/);
  }), { numRuns: 300 });
});

test('no reply reveals story above the trust level', () => {
  fc.assert(fc.property(requestArbitrary, (request) => {
    const { text } = composeScriptedAnswer('reply', request);
    return getBackstory(MAX_TRUST_LEVEL).slice(request.trustLevel + 1).every((line) => !text.includes(line));
  }));
});

test.each([
  ['ARE YOU\nREAL', /character, voiced by an AI/],
  ['I could not sleep last night', /small hours|sleepless/],
  ['I am not happy', /sorry|got through|sounds hard/],
  ['We had soup and bread for supper', /dined|good plate/],
  ['What is my dog’s name?', /have not told me/],
  ['Where do I live?', /you live in York/],
  ['What do you remember about me?', /Biscuit/],
  ['The cat sat on my letters', /Biscuit/],
  ['It was cold and very quiet.', /Biscuit|York/],
])('the reply to %j matches %s', (text, expected) => {
  expect(composeReply(text, { memories }).text).toMatch(expected);
});

test('a first greeting gets an introduction', () => {
  expect(composeReply('hello').text).toContain('I am Ambrose');
});

test('a page about self-harm gets only a gentle reply', () => {
  const answer = composeReply('I love tea but I want to\ndie', { memories, askAbout: 'cat-id', streakDays: 5 });
  expect(answer).toEqual({ text: expect.stringContaining('crisis line'), facts: [] });
});

test('a figure of speech is not treated as self-harm', () => {
  expect(composeReply('this deadline is killing me').text).not.toContain('crisis line');
});

test('the reply ends with a question about askAbout', () => {
  expect(composeReply('It was cold', { memories, askAbout: 'interview-id' }))
    .toMatchObject({ text: expect.stringMatching(/interview.*\?$/), asked: 'interview-id' });
});

test.each([['It went well', true], ['The interview was long', true], ['We had soup', false]])('%j sets answered to %s', (text, expected) => {
  expect(composeReply(text, { memories, openQuestion: 'interview-id' }).answered).toBe(expected);
});

test.each(['The interview went well', 'I cried all day'])('%j gets no question about askAbout', (text) => {
  expect(composeReply(text, { memories, askAbout: 'interview-id' }).asked).toBeUndefined();
});

test('a streak is mentioned', () => {
  expect(composeReply('We had soup', { streakDays: 5 }).text).toContain('5 days running');
});

test('the newest story line is told on request', () => {
  expect(composeReply('Tell me about yourself', { trustLevel: 5 }).text).toContain(getBackstory(5).at(-1));
});

test('a repeated page gets a different reply', () => {
  const text = 'We had soup';
  const reply = composeReply(text).text;
  expect(composeReply(text, { recent: [{ text, reply }] }).text).not.toBe(reply);
});

test.each([
  ['wide', createPng(40, 10), /long and low/],
  ['blank', createPng(10, 10, 255), /expanse of paper/],
])('a %s drawing is described by its ink', (_name, png, expected) => {
  expect(composeScriptedAnswer('drawing', { png }).text).toMatch(expected);
});
