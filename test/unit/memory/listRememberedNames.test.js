import { describe, expect, it } from 'vitest';
import { listRememberedNames } from '../../../src/rules/memory/listRememberedNames.js';
import { createMemoryState } from '../../support/memoryFixtures.js';

describe('listRememberedNames', () => {
  it.each([
    ['Has a sister named Zoë in Łódź', ['Zoë', 'Łódź']],
    ['Hugo’s restaurant opens on Friday', ['Hugo']],
    ['Has a daughter called May', ['May']],
    ['Has a neighbour named Mr. Patel', ['Patel']],
    ['Mother is ill. Visits her in March', []],
    ['I think I’m tired', []],
  ])('reads %j as %j', (fact, expectedNames) => {
    expect(listRememberedNames(createMemoryState([fact]))).toEqual(expectedNames);
  });

  it('lists each name of both lists once', () => {
    const { memories: retainedMemories } = createMemoryState(['Is called Nora', 'Has a son named Tom']);
    expect(listRememberedNames(createMemoryState(['Misses Tom'], { retainedMemories }))).toEqual(['Nora', 'Tom']);
  });
});
