import fc from 'fast-check';
import { decode } from 'fast-png';
import { expect, test } from 'vitest';
import { encodeGreyscalePng } from '../../../src/ink/encodeGreyscalePng.js';
import { renderSketchPng } from '../../../src/ink/renderSketchPng.js';

test('an independent decoder reads back the encoded pixels', () => {
  const side = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(side, side, fc.uint8Array({ minLength: 144, maxLength: 144 }), (width, height, bytes) => {
      const pixels = bytes.slice(0, width * height);
      expect(decode(encodeGreyscalePng(pixels, width, height), { checkCrc: true })).toMatchObject({
        width,
        height,
        data: pixels,
      });
    }),
  );
});

test('a sketch is black on opaque white', () => {
  const { width, height, channels, data } = decode(
    renderSketchPng([
      {
        points: [
          [500, 300],
          [900, 300],
        ],
      },
    ]),
  );
  expect({ channels, corner: data[0], centre: data[(height / 2) * width + width / 2] }).toEqual({
    channels: 1,
    corner: 255,
    centre: 0,
  });
});
