import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyChoice,
  createProgress,
  findNextChapter,
  getChapterState,
  getPriorOptionIds,
  getRequiredTier,
  resetProgress,
} from '../../../src/rules/chapters.js';

const applyChoices = (initialProgress, choices) =>
  choices.reduce((progress, optionIndex, index) => applyChoice(progress, index, optionIndex), initialProgress);

const createCompletedRecords = (chapterCount) =>
  range(1, chapterCount + 1).map((chapterNo) => applyChoices(createProgress(chapterNo), [0, 0, 0]));

describe('getChapterState', () => {
  it.each([
    { tier: 'free', completedCount: 0, chapterNo: 1, expected: 'available' },
    { tier: 'free', completedCount: 1, chapterNo: 1, expected: 'complete' },
    { tier: 'free', completedCount: 0, chapterNo: 2, expected: 'lockedByTier' },
    { tier: 'free', completedCount: 2, chapterNo: 2, expected: 'lockedByTier' },
    { tier: 'free', completedCount: 0, chapterNo: 103, expected: 'available' },
    { tier: 'pact', completedCount: 0, chapterNo: 2, expected: 'lockedByPriorChapter' },
    { tier: 'pact', completedCount: 5, chapterNo: 6, expected: 'available' },
    { tier: 'pact', completedCount: 6, chapterNo: 7, expected: 'lockedByTier' },
    { tier: 'deeper', completedCount: 8, chapterNo: 9, expected: 'available' },
  ])('is $expected for chapter $chapterNo on $tier with $completedCount complete', (testCase) => {
    const { tier, completedCount, chapterNo, expected } = testCase;
    expect(getChapterState(createCompletedRecords(completedCount), chapterNo, tier)).toBe(expected);
  });

  it('is inProgress for a started chapter', () => {
    expect(getChapterState([createProgress(1)], 1, 'free')).toBe('inProgress');
  });

  it('stays locked while the prior chapter is in progress', () => {
    expect(getChapterState([createProgress(1)], 2, 'deeper')).toBe('lockedByPriorChapter');
  });
});

describe('getRequiredTier', () => {
  it.each([[1, 'free'], [2, 'pact'], [6, 'pact'], [7, 'deeper']])('maps chapter %i to %s', (chapterNo, expected) => {
    expect(getRequiredTier(chapterNo)).toBe(expected);
  });
});

describe('applyChoice', () => {
  it('completes the chapter at the last decision', () => {
    expect(applyChoices(createProgress(1), [1, 0, 1])).toMatchObject({ state: 'complete', choices: [1, 0, 1] });
  });

  it('ignores a second answer to the same decision', () => {
    expect(applyChoice(applyChoice(createProgress(1), 0, 1), 0, 0).choices).toEqual([1]);
  });

  it('rejects an out-of-range optionIndex', () => {
    expect(() => applyChoice(createProgress(1), 0, 2)).toThrow('no optionIndex 2 at decisionIndex 0');
  });
});

describe('resetProgress', () => {
  const [completedProgress] = createCompletedRecords(1);

  it('keeps the completed state and choices during any partial reread', () => {
    fc.assert(fc.property(fc.array(fc.nat(1), { maxLength: 2 }), (choices) => {
      const progress = applyChoices(resetProgress(completedProgress), choices);
      expect(progress).toMatchObject({ state: 'complete', choices: [0, 0, 0] });
    }));
  });

  it('replaces the choices when the reread finishes', () => {
    expect(applyChoices(resetProgress(completedProgress), [1, 1, 1]).choices).toEqual([1, 1, 1]);
  });
});

describe('getPriorOptionIds', () => {
  it('returns the options of earlier chapters only', () => {
    expect(getPriorOptionIds(createCompletedRecords(3), 2)).toEqual(['metPilot', 'ranOutside', 'enteredTruth']);
  });
});

describe('findNextChapter', () => {
  it('returns the first incomplete chapter', () => {
    expect(findNextChapter(createCompletedRecords(3)).chapterNo).toBe(4);
  });

  it('returns undefined when every chapter is complete', () => {
    expect(findNextChapter(createCompletedRecords(9))).toBeUndefined();
  });
});
