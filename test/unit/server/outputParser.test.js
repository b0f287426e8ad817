import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../../server/errors.js';
import { getStablePrefix, removeMarkup } from '../../../server/output/markup.js';
import { createOutputParser } from '../../../server/output/outputParser.js';

const parseChunks = (chunks, streamError) => {
  const deltas = [];
  const parser = createOutputParser((delta) => deltas.push(delta));
  chunks.forEach(parser.addChunk);
  const fields = parser.finishParsing(streamError);
  return { ...fields, deltas, streamedText: deltas.join('') };
};

const generateChunks = (output) =>
  fc
    .subarray([...Array(output.length).keys()])
    .map((cutIndexes) => [0, ...cutIndexes].map((start, index) => output.slice(start, cutIndexes[index])));

const generateText = (fragments) =>
  fc.array(fc.constantFrom(...fragments), { maxLength: 14, size: 'max' }).map((parts) => parts.join(''));

const MARKUP_FRAGMENTS = [
  'Well',
  'met',
  'A',
  '<br>',
  '<br />',
  ' ',
  '\n',
  '<think>',
  '</think>',
  '<|im_end|>',
  '<',
  '>',
  '*',
  '**',
  '_',
  '~',
  '`',
  '```',
  'json',
  '#',
  '-',
  '"',
  '\\',
  '🙂',
  'ë',
];
const JSON_FRAGMENTS = [
  '{',
  '}',
  '[',
  ']',
  '"',
  ':',
  ',',
  '\\',
  ' ',
  '"text":',
  '"updates":',
  '"a"',
  'null',
  '1',
  '<think>',
  '</think>',
];

describe('properties', () => {
  test.each([
    '<think>x</think>**Well** met',
    '{"text":"<think>x</think>**Well** met"}',
    '<think>{"text":"draft"}</think>```json\n{\n "text": "**Well** met"\n}\n```',
  ])('%j gives "Well met" however it is split', (output) => {
    fc.assert(
      fc.property(generateChunks(output), (chunks) => {
        expect(parseChunks(chunks)).toMatchObject({ text: 'Well met', streamedText: 'Well met' });
      }),
    );
  });

  test('the stable prefix of any partial text is a prefix of the final text', () => {
    fc.assert(
      fc.property(generateText(MARKUP_FRAGMENTS), (text) => {
        const finalText = removeMarkup(text);
        return text.split('').every((_unit, index) => finalText.startsWith(getStablePrefix(text.slice(0, index))));
      }),
      { numRuns: 3000 },
    );
  });

  test('deltas are well-formed and concatenate to the final text', () => {
    const fragments = MARKUP_FRAGMENTS.map((fragment) => (fragment === '<think>' ? '<think>a b</think>' : fragment));
    fc.assert(
      fc.property(generateText(fragments), (text) => {
        const { deltas, streamedText } = parseChunks(JSON.stringify({ text: `${text} end` }).split(''));
        expect(streamedText).toBe(removeMarkup(`${text} end`));
        expect(deltas.every((delta) => delta.isWellFormed())).toBe(true);
      }),
      { numRuns: 500 },
    );
  });

  test('any malformed JSON gives reply text or an ApiError', () => {
    fc.assert(
      fc.property(generateText(JSON_FRAGMENTS), (output) => {
        const [error, fields] = attempt(() => parseChunks(`{${output}`.split('')));
        return error instanceof ApiError || fields.text.length > 0;
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['a preamble', 'Here is the JSON: {"text":"Well met."}'],
  ['text after other keys', '{"updates":{"facts":[]},"text":"Well met."}'],
  ['malformed facts after the text', '{"text":"Well met.","updates":{"facts":[Likes rain,,}'],
  ['malformed facts before the text', '{"facts":[Likes rain],"text":"Well met."}'],
  ['a raw line break', '{"text":"Well\nmet."}'],
  ['an HTML line break', '{"text":"Well<br>met."}'],
  ['a self-closing HTML line break', '{"text":"Well<br />met."}'],
  ['an unquoted key after the text', '{"text":"Well met.", facts: []}'],
  ['HTML paragraphs', '{"text":"<p>Well</p><p>met.</p>"}'],
  ['a heading and emphasis', '{"text":"## _Well_ `met`."}'],
  ['fenced prose', '```text\nWell met.\n```'],
  ['an unopened think block', 'Be polite.</think>Well met.'],
  ['a special token', 'Well met.<|im_end|>'],
])('the reply survives %s', (_name, output) => {
  expect(parseChunks(output.split(''))).toMatchObject({ text: 'Well met.', streamedText: 'Well met.' });
});

describe('a draft in an unopened think block', () => {
  const output = 'Perhaps {"text":"A draft."}</think>\n{"text":"Well met."}';

  test('is ignored if none of it was streamed', () => {
    expect(parseChunks([output])).toMatchObject({ text: 'Well met.', streamedText: 'Well met.' });
  });

  test('fails the reply once it has been streamed', () => {
    expect(() => parseChunks(output.split(''))).toThrow(expect.objectContaining({ code: 'invalid_output' }));
  });
});

test.each(['Zoë +£5 @ Łódź 李 🙂', '3 < 4 > 2, no. #1', 'A well-kept snake_case name - ~5', 'An A* and a 5* hotel'])(
  '%j is not altered',
  (text) => {
    expect(parseChunks(JSON.stringify({ text }).split('')).streamedText).toBe(text);
  },
);

test('an asterisk that closes emphasis is not taken for a grade', () => {
  expect(removeMarkup('*Plan A* for **day 5**')).toBe('Plan A for day 5');
});

test.each([
  ['blank text', '{"text":" ** "}', 'empty_output'],
  ['only a think block', '<think>x</think>', 'empty_output'],
  ['JSON without text', '{"facts":[]}', 'invalid_output'],
  ['non-string text', '{"text":42}', 'invalid_output'],
  ['single-quoted JSON', `{'text': 'Well met.'}`, 'invalid_output'],
  ['text cut by an unescaped quote', '{"text":"You wrote "rain" today."}', 'invalid_output'],
  ['text cut by an unescaped quote and a full stop', '{"text":"It is 6". How tall!"}', 'invalid_output'],
  ['text cut by an unescaped quote and a comma', '{"text":"It is 6", you say."}', 'invalid_output'],
  ['overlong text', JSON.stringify({ text: 'a '.repeat(2001) }), 'invalid_output'],
  ['endless whitespace', `{${' '.repeat(20_000)}`, 'invalid_output'],
  ['a refusal', '{"text":"I cannot.","updates":{"declined":true}}', 'declined'],
])('an output with %s is rejected', (_name, output, code) => {
  expect(() => parseChunks([output])).toThrow(expect.objectContaining({ code }));
});

test.each(['{"text":"Well m', 'Well m'])('the stream error is rethrown for the unfinished output %j', (output) => {
  const streamError = new ApiError('truncated_output');
  expect(() => parseChunks([output], streamError)).toThrow(streamError);
});
