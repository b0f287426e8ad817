import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_TRUST_LEVEL } from '../../../src/constants/limits.js';
import { describeChapterChoices, getBackstory } from '../../../src/content/story.js';

const trustLevelArbitrary = fc.integer({ min: 0, max: MAX_TRUST_LEVEL });

describe('getBackstory', () => {
  it('returns one sentence for each level up to trustLevel', () => {
    fc.assert(fc.property(trustLevelArbitrary, (trustLevel) => {
      expect(getBackstory(trustLevel)).toHaveLength(trustLevel + 1);
    }));
  });

  it('stays under 300 words at the maximum level', () => {
    expect(getBackstory(MAX_TRUST_LEVEL).join(' ').split(' ').length).toBeLessThan(300);
  });
});

describe('describeChapterChoices', () => {
  it('returns the summary of each selected option', () => {
    expect(describeChapterChoices([{ chapterNo: 1, choices: [1, 0, 1] }], 0)).toEqual([
      expect.stringContaining('mice'),
      expect.stringContaining('without my hat'),
      expect.stringContaining('pencil'),
    ]);
  });

  it('omits a chapter whose minTrustLevel is above trustLevel', () => {
    expect(describeChapterChoices([{ chapterNo: 7, choices: [0, 0, 0] }], 8)).toEqual([]);
  });

  it('ends with the latest chapter regardless of input order', () => {
    const chapters = [{ chapterNo: 2, choices: [0, 0, 0] }, { chapterNo: 1, choices: [0, 0, 0] }];
    expect(describeChapterChoices(chapters, MAX_TRUST_LEVEL).at(-1)).toContain('brother at sea');
  });

  it('ignores an unknown chapterNo', () => {
    expect(describeChapterChoices([{ chapterNo: 42, choices: [0] }], MAX_TRUST_LEVEL)).toEqual([]);
  });

  it('ignores out-of-range choices', () => {
    expect(describeChapterChoices([{ chapterNo: 1, choices: [2, -1, 9, 0] }], MAX_TRUST_LEVEL)).toEqual([]);
  });

  it('returns at most four sentences for any input', () => {
    const chaptersArbitrary = fc.array(fc.record({ chapterNo: fc.nat(11), choices: fc.array(fc.nat(3)) }));
    fc.assert(fc.property(chaptersArbitrary, trustLevelArbitrary, (chapters, trustLevel) => {
      expect(describeChapterChoices(chapters, trustLevel).length).toBeLessThanOrEqual(4);
    }));
  });
});
