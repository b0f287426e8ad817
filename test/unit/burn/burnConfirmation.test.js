import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifyConfirmation } from '../../../src/rules/burnConfirmation.js';

describe('classifyConfirmation', () => {
  it.each(['burn', 'BURN', '  Burn ', 'b u r n', 'burn.', 'Burn!', '“burn”', 'bürn'])('confirms %j', (text) => {
    expect(classifyConfirmation({ text })).toBe('confirmed');
  });

  it.each(['barn', 'bum', 'bur', 'burnt', 'burn?', 'do not burn', 'burn burn', '...'])('rejects %j', (text) => {
    expect(classifyConfirmation({ text })).toBe('otherWord');
  });

  it('treats the right word as illegible below 0.5 confidence', () => {
    expect(classifyConfirmation({ text: 'burn', confidence: 0.49 })).toBe('illegible');
  });

  it('treats blank text as illegible', () => {
    expect(classifyConfirmation({ text: ' ', confidence: 1 })).toBe('illegible');
  });

  it('rejects the word with any letter or digit inserted', () => {
    fc.assert(fc.property(fc.stringMatching(/^[a-zA-Z0-9]+$/), fc.nat(4), (insertion, index) => {
      const text = 'burn'.slice(0, index) + insertion + 'burn'.slice(index);
      expect(classifyConfirmation({ text })).toBe('otherWord');
    }));
  });
});
