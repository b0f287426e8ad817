import { addDays } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_MEMORIES } from '../../../src/constants/limits.js';
import {
  applyTestAnswer,
  createFillerFacts,
  createMemoryState,
  listFacts,
  MONDAY_EVENING,
} from '../../support/memoryFixtures.js';

const TUESDAY_EVENING = addDays(MONDAY_EVENING, 1);

describe('new facts', () => {
  it('stores a fact with its page and time', () => {
    const { memories } = applyTestAnswer(createMemoryState([]), { facts: ['Likes rain'] });
    expect(memories).toMatchObject([
      { fact: 'Likes rain', sourcePageId: 'new-page', createdAt: MONDAY_EVENING.toISOString(), lastAskedAt: null },
    ]);
  });

  it('evicts the oldest memory at the limit', () => {
    const facts = createFillerFacts(MAX_MEMORIES);
    const state = applyTestAnswer(createMemoryState(facts), { facts: ['Likes rain'] });
    expect(listFacts(state)).toEqual([...facts.slice(1), 'Likes rain']);
  });

  it.each([undefined, '', ' '])('keeps the summary when answer.summary is %j', (summary) => {
    const state = applyTestAnswer(createMemoryState([], { summary: 'Likes rain.' }), { summary });
    expect(state.summary).toBe('Likes rain.');
  });
});

describe('repeated facts', () => {
  it.each([
    ['Likes rain', 'likes  RAIN.'],
    ['Likes rain', 'I really like the rain'],
    ['Has a sister named Zoë', 'The keeper has a sister called Zoe'],
  ])('refreshes %j from %j', (oldFact, newFact) => {
    const { memories } = applyTestAnswer(createMemoryState([oldFact]), { facts: [newFact] }, TUESDAY_EVENING);
    expect(memories).toMatchObject([{ id: 'memory-0', createdAt: TUESDAY_EVENING.toISOString() }]);
  });

  it('moves the fact to the end of the eviction order', () => {
    const state = applyTestAnswer(createMemoryState(['Likes rain', 'Keeps bees']), { facts: ['Likes rain'] });
    expect(listFacts(state)).toEqual(['Keeps bees', 'Likes rain']);
  });

  it('keeps the first source page', () => {
    const { memories } = applyTestAnswer(createMemoryState(['Likes rain']), { facts: ['Likes rain'] });
    expect(memories[0].sourcePageId).toBe('page-0');
  });

  it('stores any repeated string once', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (fact) => {
        expect(listFacts(applyTestAnswer(createMemoryState([fact]), { facts: [fact, fact] }))).toEqual([fact]);
      }),
    );
  });
});

describe('changed facts', () => {
  it('case 10: only the later home is kept', () => {
    const state = applyTestAnswer(createMemoryState(['I live in Leeds']), { facts: ['I have moved to York'] });
    expect(listFacts(state)).toEqual(['I have moved to York']);
  });

  it('case 11: a reversed preference keeps the later fact', () => {
    const state = applyTestAnswer(createMemoryState(['I love tea']), { facts: ['I hate tea now'] });
    expect(listFacts(state)).toEqual(['I hate tea now']);
  });

  it.each([
    ['Lives in Leeds', 'Has moved from Leeds to York'],
    ['lives in leeds', 'the keeper now lives in york'],
    ['Lives in York', 'Moved to New York last week'],
    ['Loves tea', 'The keeper hates tea now'],
    ['Loves tea', 'Doesn’t like tea anymore'],
    ['Cannot stand olives', 'Enjoys olives'],
    ['Works at the bakery', 'No longer works at the bakery'],
    ['Has a car', 'Does not have a car'],
    ['Is called Nora', 'Name is Eleanor'],
    ['Is 39 years old', 'Has turned 40'],
    ['Favourite colour is green', 'My favourite colour is blue'],
  ])('replaces %j with %j', (oldFact, newFact) => {
    expect(listFacts(applyTestAnswer(createMemoryState([oldFact]), { facts: [newFact] }))).toEqual([newFact]);
  });

  it.each([
    ['Lives in Leeds', 'Sister lives in York'],
    ['Lives in Leeds', 'The keeper’s sister has moved to York'],
    ['Lives in Leeds', 'Wants to move to York'],
    ['Lives in Leeds', 'Used to live in York'],
    ['Lives in Leeds', 'Moved to York in 2005'],
    ['Lives in Leeds', 'Lives in a small flat'],
    ['Lives in Leeds', 'Lives in England'],
    ['Loves tea', 'Loves coffee'],
    ['Loves tea', 'Hates green tea'],
    ['Is called Nora', 'Called Mum'],
    ['Has a sister named Clara', 'Has a sister named Ruth'],
    ['Owes money to Tom', 'Is owed money by Tom'],
    ['🙂', '🌧'],
  ])('keeps %j beside %j', (oldFact, newFact) => {
    expect(listFacts(applyTestAnswer(createMemoryState([oldFact]), { facts: [newFact] }))).toEqual([
      oldFact,
      newFact,
    ]);
  });

  it('reads the user’s name as the subject', () => {
    const state = createMemoryState(['Is called Nora', 'Lives in Leeds']);
    expect(listFacts(applyTestAnswer(state, { facts: ['Nora lives in York'] }))).not.toContain('Lives in Leeds');
  });

  it('removes the memories in answer.replaces', () => {
    const answer = { facts: ['Works as a baker'], replaces: ['memory-0', 'unknown-id'] };
    expect(listFacts(applyTestAnswer(createMemoryState(['Works as a nurse']), answer))).toEqual(['Works as a baker']);
  });

  it('keeps the correction when the answer also echoes the old fact', () => {
    const state = applyTestAnswer(createMemoryState(['Loves tea']), { facts: ['Hates tea now', 'Loves tea'] });
    expect(listFacts(state)).toEqual(['Hates tea now']);
  });

  it.each(['Lives in Leeds. Keeps bees.', 'Her home is Leeds. Keeps bees.'])('cleans the summary %j', (summary) => {
    const state = applyTestAnswer(createMemoryState(['Lives in Leeds']), { facts: ['Has moved to York'], summary });
    expect(state.summary).toBe('Keeps bees.');
  });

  it('keeps a summary sentence that states the new fact', () => {
    const answer = { facts: ['Hates tea now'], summary: 'She hates tea.' };
    expect(applyTestAnswer(createMemoryState(['Loves tea']), answer).summary).toBe('She hates tea.');
  });
});

describe('questions', () => {
  it('records the memory that was asked about', () => {
    const state = applyTestAnswer(createMemoryState(['Keeps bees']), { asked: 'memory-0' }, TUESDAY_EVENING);
    expect(state).toMatchObject({
      openQuestionId: 'memory-0',
      memories: [{ lastAskedAt: TUESDAY_EVENING.toISOString() }],
    });
  });

  it.each([undefined, 'unknown-id'])('closes the open question when answer.asked is %j', (asked) => {
    const state = createMemoryState(['Keeps bees'], { openQuestionId: 'memory-0' });
    expect(applyTestAnswer(state, { asked }).openQuestionId).toBeNull();
  });
});
