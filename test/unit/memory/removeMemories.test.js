import { describe, expect, it } from 'vitest';
import { mentionsFact } from '../../../src/rules/memory/mentionsFact.js';
import { removeMemories } from '../../../src/rules/memory/removeMemories.js';
import { createMemoryState, listFacts } from '../../support/memoryFixtures.js';

const removeFirstMemory = (state) => removeMemories(state, ({ id }) => id === 'memory-0');

describe('removeMemories', () => {
  it('removes only the matching memory', () => {
    expect(listFacts(removeFirstMemory(createMemoryState(['Keeps bees', 'Likes rain'])))).toEqual(['Likes rain']);
  });

  it('removes a retained memory', () => {
    const state = createMemoryState([], { retainedMemories: createMemoryState(['Is called Nora']).memories });
    expect(removeFirstMemory(state).retainedMemories).toEqual([]);
  });

  it.each([
    ['Has a cat named Biscuit', 'Likes rain. She dotes on Biscuit.'],
    ['Has an interview on Friday', 'Likes rain; is nervous about an interview'],
    ['Sees Dr. Okafor', 'Is treated by Dr. Okafor for asthma\nLikes rain'],
  ])('removes %j from the summary', (fact, summary) => {
    expect(removeFirstMemory(createMemoryState([fact], { summary })).summary).toBe('Likes rain.');
  });

  it('closes a question about the removed memory', () => {
    const state = createMemoryState(['Keeps bees'], { openQuestionId: 'memory-0' });
    expect(removeFirstMemory(state).openQuestionId).toBeNull();
  });
});

describe('mentionsFact', () => {
  it.each([
    ['i have moved to YORK', 'Lives in York'],
    ['Zoe rang', 'Is secretly in love with a colleague called Zoë'],
    ['How are the bees?', 'Keeps a bee'],
    ['I hate Mondays', 'Hates Mondays'],
    ['我喜欢茶', '喜欢茶'],
  ])('finds in %j the fact %j', (text, fact) => {
    expect(mentionsFact(text, fact)).toBe(true);
  });

  it.each([
    ['She loves rain', 'Loves tea'],
    ['The team met on Friday', 'Has an interview on Friday'],
    ['', 'Keeps bees'],
  ])('does not find in %j the fact %j', (text, fact) => {
    expect(mentionsFact(text, fact)).toBe(false);
  });
});
