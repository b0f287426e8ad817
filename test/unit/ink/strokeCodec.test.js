import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeStrokes, encodeStrokes } from '../../../src/ink/strokeCodec.js';

const coordinate = fc.integer({ min: -100_000, max: 100_000 }).map((value) => value / 10);
const point = fc.tuple(coordinate, coordinate, fc.nat(50).map((value) => value / 50));
const strokeList = fc.array(fc.record({ points: fc.array(point, { minLength: 1 }), isSketch: fc.boolean() }));

test('strokes survive a round trip', () => {
  fc.assert(fc.property(strokeList, (strokes) => {
    expect(decodeStrokes(encodeStrokes(strokes))).toEqual(strokes.map((stroke, id) => ({ ...stroke, id })));
  }));
});

test('any flipped bit is detected', () => {
  fc.assert(fc.property(strokeList, fc.nat(), fc.nat(7), (strokes, byteIndex, bitIndex) => {
    const bytes = encodeStrokes(strokes);
    bytes[byteIndex % bytes.length] ^= 1 << bitIndex;
    expect(() => decodeStrokes(bytes)).toThrow('CRC-32');
  }));
});

test('any truncation is detected', () => {
  fc.assert(fc.property(strokeList, fc.nat(), (strokes, length) => {
    const bytes = encodeStrokes(strokes);
    expect(() => decodeStrokes(bytes.slice(0, length % bytes.length))).toThrow('CRC-32');
  }));
});

test('closely spaced points take three bytes each', () => {
  const points = Array.from({ length: 1000 }, (_value, index) => [index * 2, 100, 0.5]);
  expect(encodeStrokes([{ points, isSketch: false }]).length).toBeLessThan(3020);
});
