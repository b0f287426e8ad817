import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layoutInscription } from '../../../src/animation/aurum/inscription.js';
import { listDateLabels } from '../../../src/animation/memoria/memoriaPlan.js';
import { simplifyPolyline } from '../../../src/animation/stars/constellation.js';
import { getWrittenPath } from '../../../src/animation/voices/voicesPlan.js';
import penPaths from '../../../src/assets/effects/voices/penPaths.json';
import { VOICES } from '../../../src/content/voices.js';

describe('aurum', () => {
  const RECT = { left: 50, top: 100, width: 240, height: 420 };

  test('shows a short sentence whole', () => {
    expect(layoutInscription('I cannot sleep.', RECT).visibleText).toBe('I cannot sleep.');
  });

  test('shows the last whole words of a sentence that does not fit', () => {
    expect(layoutInscription(`${'again '.repeat(1600)}goodnight`, RECT).visibleText).toMatch(/^…(again )+goodnight$/);
  });

  test('keeps the letters of any text inside the rectangle', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 40 }), (text, repeatCount) => {
      const letters = layoutInscription(text.repeat(repeatCount), RECT).letterGroups.flat();
      const isInside = ({ x, y }) =>
        x >= RECT.left && x <= RECT.left + RECT.width && y >= RECT.top && y <= RECT.top + RECT.height;
      expect(letters.every(isInside)).toBe(true);
    }));
  });
});

describe('stars', () => {
  test('keeps the ends and corners of a stroke', () => {
    expect(simplifyPolyline([[0, 0], [10, 1], [20, 0], [21, 10], [20, 20]], 2)).toEqual([[0, 0], [20, 0], [20, 20]]);
  });

  test('keeps the corners of a closed stroke', () => {
    const square = [[0, 0], [20, 0], [20, 20], [0, 20], [0, 0]];
    expect(simplifyPolyline(square, 2)).toEqual(square);
  });
});

test.each([
  ['2027-01-08', '8 December'],
  ['2027-03-31', '28 February'],
  ['2028-03-31', '29 February'],
])('memoria cast on %s counts back to %s', (localDate, expectedLabel) => {
  expect(listDateLabels(localDate).at(-1)).toBe(expectedLabel);
});

describe('voices', () => {
  test('has a traced path for the current text of each voice', () => {
    expect(penPaths.map(({ text }) => text)).toEqual(VOICES.map(({ text }) => text));
  });

  test('extends a path by whole commands', () => {
    const paths = range(0, 3000, 50).map((elapsedMs) => getWrittenPath('M1 2l3-4M50 60l7 8', 0, elapsedMs));
    expect([...new Set(paths)]).toEqual(['M1 2', 'M1 2l3-4M50 60', 'M1 2l3-4M50 60l7 8']);
  });
});
