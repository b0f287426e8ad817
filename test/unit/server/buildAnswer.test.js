import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildAnswer } from '../../../server/output/buildAnswer.js';
import { answerSchema } from '../../../src/api/schemas.js';

const CONTEXT = {
  summary: 'Is called Priya. Lives in Leeds.',
  memories: [{ alias: 'm1', id: 'home-id', fact: 'Lives in Leeds' }],
};

const buildReply = (fields, context) => buildAnswer('reply', { text: 'And you?', ...fields }, { ...CONTEXT, ...context });

test('any values in the other fields give a valid answer with the reply text', () => {
  const value = fc.jsonValue();
  const fieldsArbitrary = fc.record({ facts: value, replaces: value, summary: value, asked: value, answered: value });
  fc.assert(fc.property(fieldsArbitrary, (fields) => {
    expect(answerSchema.parse(buildReply(fields, { openQuestionAlias: 'm1' })).text).toBe('And you?');
  }));
});

test.each([
  ['beyond the third are dropped', ['A', 'B', 'C', 'D'], ['A', 'B', 'C']],
  ['over 200 characters are dropped', ['a'.repeat(201), 'B'], ['B']],
  ['that are not strings are dropped', [1, null, { fact: 'A' }, 'B'], ['B']],
  ['that are placeholders are dropped', ['None', 'N/A', '...', ''], []],
  ['are deduplicated', ['Likes rain', 'likes rain'], ['Likes rain']],
  ['lose their markup', ['- Likes **rain**'], ['Likes rain']],
  ['keep the asterisk of a grade', ['Got an A* in maths'], ['Got an A* in maths']],
])('facts %s', (_name, facts, expected) => {
  expect(buildReply({ facts }).facts).toEqual(expected);
});

describe('memory ids', () => {
  test('aliases in replaces become ids, and invented ones are dropped', () => {
    expect(buildReply({ facts: ['Lives in York'], replaces: ['m9', 'm1', 'm1'] }).replaces).toEqual(['home-id']);
  });

  test('nothing is replaced without a new fact', () => {
    expect(buildReply({ facts: [], replaces: ['m1'] }).replaces).toBeUndefined();
  });

  test.each([
    ['a known alias', { asked: 'm1' }, 'home-id'],
    ['an invented alias', { asked: 'm9' }, undefined],
    ['a reply with no question', { asked: 'm1', text: 'Well met.' }, undefined],
  ])('asked is checked for %s', (_name, fields, expected) => {
    expect(buildReply(fields).asked).toBe(expected);
  });

  test.each([['m1', true], [undefined, undefined]])('with open question %s, answered is %s', (openQuestionAlias, expected) => {
    expect(buildReply({ answered: true }, { openQuestionAlias }).answered).toBe(expected);
  });
});

describe('summary', () => {
  test.each([['empty', ''], ['a placeholder', 'Unchanged.'], ['identical', CONTEXT.summary], ['overlong', 'a'.repeat(1501)]])('is omitted when it is %s', (_name, summary) => {
    expect(buildReply({ summary }).summary).toBeUndefined();
  });

  test('is omitted when the model was not shown the previous one', () => {
    expect(buildReply({ summary: 'Likes rain.' }, { summary: undefined }).summary).toBeUndefined();
  });

  test('is returned when it changed', () => {
    expect(buildReply({ summary: 'Lives in York.' }).summary).toBe('Lives in York.');
  });
});
