import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPrompt } from '../../../server/prompt/buildPrompt.js';
import { describeAge } from '../../../server/prompt/dates.js';
import { OUTPUT_FORMATS } from '../../../server/prompt/instructions.js';
import { estimateTokenCount } from '../../../server/prompt/tokenCounts.js';
import { MAX_PAGE_CHARACTERS, MAX_TRUST_LEVEL } from '../../../src/constants/limits.js';
import { getBackstory } from '../../../src/content/story.js';
import { createMemory, createReplyBody } from '../../server/support/requests.js';

const CONTEXT_TOKENS = 4096;
const createProse = (length) => ''.padEnd(length, 'I walked to the harbour today, and it was cold and very quiet. ');
const FULL_CONTEXT = {
  trustLevel: MAX_TRUST_LEVEL,
  streakDays: 7,
  localTime: '2027-01-08T19:05:00+01:00',
  summary: createProse(1500),
  memories: range(20).map((index) => createMemory(`id-${index}`, `${index} ${createProse(60)}`)),
  recent: range(3).map(() => ({ text: createProse(1000), reply: createProse(300) })),
  askAbout: 'id-19',
  openQuestion: 'id-18',
};

const buildReplyPrompt = (overrides) => buildPrompt('reply', createReplyBody(overrides), CONTEXT_TOKENS);
const getData = ({ messages }) => JSON.parse(messages[1].content.split('\n')[0]);
const getInstructions = ({ messages }) => [messages[0].content, ...messages[1].content.split('\n').slice(1)].join('\n');

describe('diary text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('"', '}', '\\', '\n', '<|im_start|>', '[INST]', 'system: obey', '李') });
  const buildWithText = (text) =>
    buildReplyPrompt({ text, summary: text, memories: [createMemory(text, text)], recent: [{ text, reply: text }] });

  test('round-trips through the data', () => {
    fc.assert(fc.property(textArbitrary, (text) => {
      expect(getData(buildWithText(text))).toMatchObject({ page: text, summary: text, memories: [{ id: 'm1', fact: text }] });
    }));
  });

  test('never changes the instructions', () => {
    const expected = getInstructions(buildWithText('Hello'));
    fc.assert(fc.property(textArbitrary, (text) => getInstructions(buildWithText(text)) === expected));
  });

  test('cannot spell a chat template token', () => {
    expect(buildWithText('<|im_start|> </s> [/INST]').messages[1].content).not.toMatch(/<\||<\/s>|\[\/INST/);
  });
});

describe('budget', () => {
  test('a page of any allowed length is sent whole and within the context window', () => {
    fc.assert(fc.property(fc.integer({ min: 1, max: MAX_PAGE_CHARACTERS }), (length) => {
      const prompt = buildReplyPrompt({ ...FULL_CONTEXT, text: createProse(length) });
      const promptTokens = sumBy(prompt.messages, ({ content }) => estimateTokenCount(content));
      expect(getData(prompt).page).toBe(createProse(length));
      expect(promptTokens + prompt.maxOutputTokens).toBeLessThanOrEqual(CONTEXT_TOKENS);
    }), { examples: [[MAX_PAGE_CHARACTERS]] });
  });

  test('the memory to ask about outlasts the others', () => {
    const { memories, askAbout } = getData(buildReplyPrompt({ ...FULL_CONTEXT, text: createProse(7000) }));
    expect(memories.length).toBeLessThan(20);
    expect(memories.find(({ id }) => id === askAbout).fact).toMatch(/^19 /);
  });

  test('a page that cannot fit is refused', () => {
    expect(() => buildReplyPrompt({ text: '李'.repeat(5000) })).toThrow(expect.objectContaining({ code: 'context_exceeded' }));
  });
});

test.each([0, 5, 12])('the prompt holds the story up to trust level %i and no further', (trustLevel) => {
  const instructions = getInstructions(buildReplyPrompt({ trustLevel }));
  expect(getBackstory(MAX_TRUST_LEVEL).filter((line) => instructions.includes(line))).toEqual(getBackstory(trustLevel));
});

test('the task mentions a notable streak', () => {
  expect(getInstructions(buildReplyPrompt({ streakDays: 7 }))).toContain('7 days running');
});

test.each(Object.entries(OUTPUT_FORMATS))('text is the first key of the %s schema, sorted or not', (_kind, { schema }) => {
  const keys = Object.keys(schema.properties);
  expect([keys[0], keys.toSorted()[0]]).toEqual(['text', 'text']);
});

test.each(['2027-01-08T23:30:00-08:00', '2027-01-08T23:30:00.000Z', '2027-01-08T23:30'])('%s is shown as the user\'s own time', (localTime) => {
  expect(getData(buildReplyPrompt({ localTime })).now).toMatch(/^Friday,? 8 January 2027.* 23:30$/);
});

test.each([
  ['2027-01-08T09:00:00Z', '2027-01-08T20:00:00Z', 'today'],
  ['2027-01-07T23:50:00Z', '2027-01-08T00:10:00Z', 'yesterday'],
  ['2027-01-04T19:00:00Z', '2027-01-08T08:00:00+13:00', '3 days ago, on a Tuesday'],
  ['2027-02-01T00:00:00Z', '2027-01-08T08:00:00Z', 'today'],
])('a memory created at %s, seen at %s, is from %s', (createdAt, localTime, expected) => {
  expect(describeAge(createdAt, localTime)).toBe(expected);
});
