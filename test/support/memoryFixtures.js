import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { applyAnswer } from '../../src/rules/memory/applyAnswer.js';

export const MONDAY_EVENING = new Date(2027, 0, 4, 20);

/** Returns a state whose memories have the ids "memory-0", "memory-1"… and the source pages "page-0", "page-1"… */
export const createMemoryState = (facts, overrides = {}) => ({
  memories: facts.map((fact, index) => ({
    id: `memory-${index}`,
    fact,
    sourcePageId: `page-${index}`,
    createdAt: MONDAY_EVENING.toISOString(),
    lastAskedAt: null,
  })),
  retainedMemories: [],
  summary: '',
  openQuestionId: null,
  ...overrides,
});

export const createFillerFacts = (count) => range(count).map((index) => `Owns stamp number ${index}`);

export const applyTestAnswer = (state, answer, now = MONDAY_EVENING) =>
  applyAnswer(state, { text: 'Well met.', facts: [], ...answer }, { pageId: 'new-page', now, createId: randomUUID });

export const listFacts = ({ memories }) => memories.map(({ fact }) => fact);
