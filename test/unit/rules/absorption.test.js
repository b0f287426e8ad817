import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planAbsorption, planReplyPlacement } from '../../../src/rules/absorption.js';

const LAYOUT = { fontSize: 48, contentRect: { left: 170, top: 120, width: 880, height: 570 } };

test('absorption takes 0.9 to 2.5 seconds for any number of words', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 2000 }), (wordCount) => {
    const lastEndMs = Math.round(planAbsorption(wordCount).intervals.at(-1).endMs);
    expect(lastEndMs).toBeGreaterThanOrEqual(900);
    expect(lastEndMs).toBeLessThanOrEqual(2500);
  }));
});

test('words start to fade one after another', () => {
  expect(planAbsorption(3).intervals.map(({ startMs }) => startMs)).toEqual([0, 150, 300]);
});

test('the reply starts at once below a short entry', () => {
  expect(planReplyPlacement(LAYOUT, 230)).toMatchObject({ delayMs: 0, rect: { top: 258 } });
});

test('on a full page the reply waits for the first words to fade', () => {
  expect(planReplyPlacement(LAYOUT, 680)).toMatchObject({ delayMs: 540, rect: LAYOUT.contentRect });
});
