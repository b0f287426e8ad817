import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { firstLineRequestSchema } from '../../../src/api/schemas.js';
import { MAX_MEMORIES, MAX_SUMMARY_CHARACTERS } from '../../../src/constants/limits.js';
import { buildMemoryContext } from '../../../src/rules/memory/buildMemoryContext.js';
import { MAX_IDENTITY_CHARACTERS } from '../../../src/rules/memory/identity.js';
import {
  applyTestAnswer,
  createFillerFacts,
  createMemoryState,
  listFacts,
  MONDAY_EVENING,
} from '../../support/memoryFixtures.js';

const buildContext = (state, pageText = '') => buildMemoryContext(state, pageText, MONDAY_EVENING);

const evictFacts = (facts, answer = {}) =>
  applyTestAnswer(createMemoryState([...facts, ...createFillerFacts(MAX_MEMORIES)]), answer);

describe('selection', () => {
  it('sends the 20 newest memories when none is relevant', () => {
    const facts = createFillerFacts(30);
    expect(listFacts(buildContext(createMemoryState(facts)))).toEqual(facts.slice(10).reverse());
  });

  it.each([
    ['an inflected word', 'Collects postcards', 'I found a POSTCARD'],
    ['an unaccented name', 'Has a friend named Zoë', 'zoe rang'],
    ['a topic', 'Owns a spaniel', 'The dog needed a bath'],
  ])('ranks first a memory that shares %s with the page', (_name, fact, pageText) => {
    const state = createMemoryState([fact, ...createFillerFacts(30)]);
    expect(listFacts(buildContext(state, pageText))[0]).toBe(fact);
  });

  it('includes the open question when 20 others are more relevant', () => {
    const state = createMemoryState(['Keeps bees', ...createFillerFacts(30)], { openQuestionId: 'memory-0' });
    expect(listFacts(buildContext(state, 'stamps'))).toContain('Keeps bees');
  });

  it('includes the due memory when 20 others are more relevant', () => {
    const state = createMemoryState(['Has an interview on Friday', ...createFillerFacts(30)]);
    expect(listFacts(buildMemoryContext(state, 'stamps', new Date(2027, 0, 9)))).toContain('Has an interview on Friday');
  });

  it('builds a valid request body from any facts and page text', () => {
    const factsArbitrary = fc.array(fc.string({ unit: 'grapheme' }).map((text) => `Likes ${text}`), { maxLength: 30 });
    fc.assert(
      fc.property(factsArbitrary, fc.string(), (facts, pageText) => {
        const body = { installId: randomUUID(), trustLevel: 0, ...buildContext(createMemoryState(facts), pageText) };
        expect(firstLineRequestSchema.safeParse(body).error).toBeUndefined();
      }),
    );
  });
});

describe('summary', () => {
  it.each([
    'Is called Nora',
    'The keeper’s name is Nora',
    'Has a sister named Clara',
    'has a sister named clara',
    'Has a daughter called May',
    'Husband Tom is a joiner',
    'Priya is her best friend',
  ])('holds %j after its eviction and a rewrite', (fact) => {
    expect(buildContext(evictFacts([fact], { summary: 'Collects stamps.' })).summary).toBe(`${fact}. Collects stamps.`);
  });

  it.each(['Likes rain', 'Sister lives in York'])('does not retain %j', (fact) => {
    expect(evictFacts([fact]).retainedMemories).toEqual([]);
  });

  it('does not repeat a name that the model kept', () => {
    const state = createMemoryState(['Is called Nora'], { summary: 'Nora collects stamps.' });
    expect(buildContext(state).summary).toBe('Nora collects stamps.');
  });

  it('keeps every name when the summary has to be truncated', () => {
    const fullSummary = `${'Collects stamps. '.repeat(87)}Her name is Nora.`;
    const { summary } = buildContext(createMemoryState(['Is called Nora', 'Has a son named Tom'], { summary: fullSummary }));
    expect(summary).toMatch(/Nora.*Tom/);
    expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_CHARACTERS);
  });

  it('drops friends before the user and close family when the retained list is full', () => {
    const friendFacts = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => `Has an old school friend named Jo${letter}`);
    const { retainedMemories } = evictFacts(['Is called Nora', 'Has a son named Tom', ...friendFacts]);
    const retainedText = retainedMemories.map(({ fact }) => fact).join('. ');
    expect(retainedText).toMatch(/Nora.*Tom/);
    expect(retainedText.length).toBeLessThanOrEqual(MAX_IDENTITY_CHARACTERS);
  });
});
