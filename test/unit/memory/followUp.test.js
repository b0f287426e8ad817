import { addDays, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { buildMemoryContext } from '../../../src/rules/memory/buildMemoryContext.js';
import { getEventEnd } from '../../../src/rules/memory/eventDate.js';
import { applyTestAnswer, createMemoryState, MONDAY_EVENING } from '../../support/memoryFixtures.js';

const SATURDAY = new Date(2027, 0, 9, 9);

const getAskAbout = (state, now, pageText = '') => buildMemoryContext(state, pageText, now).askAbout;

const askAndCloseQuestion = (state, asked, now) => applyTestAnswer(applyTestAnswer(state, { asked }, now), {}, now);

describe('dated memories', () => {
  it.each([
    ['Has an interview on Friday', new Date(2027, 0, 9)],
    ['has an interview on friday at 3pm', new Date(2027, 0, 9)],
    ['Sees the dentist tomorrow', new Date(2027, 0, 6)],
    ['Is going to a concert tonight', new Date(2027, 0, 5)],
    ['Booked a table for Thursday', new Date(2027, 0, 8)],
    ['Is camping this weekend', new Date(2027, 0, 11)],
    ['Starts a course next week', new Date(2027, 0, 18)],
    ['Has an exam on 3rd March', new Date(2027, 2, 4)],
    ['Has an exam on 3\u00a0March', new Date(2027, 2, 4)],
    ['Moves house on 6 Sept', new Date(2027, 8, 7)],
    ['Flies home on Jan 2', new Date(2028, 0, 3)],
    ['Gets the results in two weeks', new Date(2027, 0, 19)],
    ['Is getting married in June', new Date(2027, 6, 1)],
  ])('%j becomes due when the event has ended', (fact, dueDate) => {
    const state = createMemoryState([fact]);
    expect([getAskAbout(state, subMinutes(dueDate, 1)), getAskAbout(state, dueDate)]).toEqual([null, 'memory-0']);
  });

  it.each([
    'Has a sister named April',
    'Swims every Friday',
    'Bakes on Sundays',
    'Had an interview on Friday',
    'Visited Rome in May',
    'Loves the sun',
    'Confides in Jane',
    'Is interested in Mary',
  ])('finds no upcoming event in %j', (fact) => {
    expect(getEventEnd(createMemoryState([fact]).memories[0])).toBeNull();
  });

  it('takes precedence over an undated memory', () => {
    expect(getAskAbout(createMemoryState(['Has an interview on Friday', 'Keeps bees']), SATURDAY)).toBe('memory-0');
  });

  it('stays due after a question that preceded the event', () => {
    const state = askAndCloseQuestion(createMemoryState(['Has an interview on Friday']), 'memory-0', MONDAY_EVENING);
    expect(getAskAbout(state, SATURDAY)).toBe('memory-0');
  });

  it('is asked about once after the event', () => {
    const state = askAndCloseQuestion(createMemoryState(['Has an interview on Friday']), 'memory-0', SATURDAY);
    expect(getAskAbout(state, addDays(SATURDAY, 5))).toBeNull();
  });

  it('expires three weeks after the event', () => {
    expect(getAskAbout(createMemoryState(['Has an interview on Friday']), addDays(SATURDAY, 21))).toBeNull();
  });

  it('is not due while another question is open', () => {
    const state = createMemoryState(['Has an interview on Friday', 'Keeps bees'], { openQuestionId: 'memory-1' });
    expect(getAskAbout(state, SATURDAY)).toBeNull();
  });
});

describe('undated memories', () => {
  it.each([[2, null], [3, 'memory-0']])('after %i days askAbout is %j', (dayCount, expectedId) => {
    expect(getAskAbout(createMemoryState(['Keeps bees']), addDays(MONDAY_EVENING, dayCount))).toBe(expectedId);
  });

  it('prefers the memory that is relevant to the page', () => {
    expect(getAskAbout(createMemoryState(['Keeps bees', 'Plays chess']), SATURDAY, 'Honey on toast')).toBe('memory-0');
  });

  it('waits two days after any question', () => {
    const state = askAndCloseQuestion(createMemoryState(['Keeps bees', 'Plays chess']), 'memory-1', SATURDAY);
    expect([1, 2].map((dayCount) => getAskAbout(state, addDays(SATURDAY, dayCount)))).toEqual([null, 'memory-0']);
  });

  it('never repeats the latest question', () => {
    const state = askAndCloseQuestion(createMemoryState(['Keeps bees']), 'memory-0', SATURDAY);
    expect(getAskAbout(state, addDays(SATURDAY, 100))).toBeNull();
  });

  it('never asks about the user’s name', () => {
    expect(getAskAbout(createMemoryState(['Is called Nora']), SATURDAY)).toBeNull();
  });
});
