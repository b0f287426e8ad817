import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAnswerStream, readStreamedText } from '../../src/api/answerStream.js';

const encodeLines = (messages) => messages.map((message) => `${JSON.stringify(message)}\n`).join('');

test('the text of a body cut anywhere is a prefix of the whole text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), fc.nat(), (deltas, cutIndex) => {
      const body = encodeLines(deltas.map((delta) => ({ delta })));
      expect(readStreamedText(body)).toBe(deltas.join(''));
      expect(deltas.join('').startsWith(readStreamedText(body.slice(0, cutIndex % (body.length + 1))))).toBe(true);
    }),
  );
});

test('a plain JSON body is a whole answer', () => {
  expect(parseAnswerStream('{"text":"Well met.","facts":["Likes rain"]}')).toEqual({
    text: 'Well met.',
    facts: ['Likes rain'],
  });
});

test('a stream that ends without the answer is an error', () => {
  expect(() => parseAnswerStream(encodeLines([{ delta: 'Well' }]))).toThrow();
});

test('malformed facts do not cost the reply', () => {
  expect(parseAnswerStream('{"text":"Well met.","facts":7}')).toEqual({ text: 'Well met.', facts: [] });
});
