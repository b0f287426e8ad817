import { addDays, addHours, addMinutes } from 'date-fns';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { applySeal, getCurrentStreak, getTrustLevel, INITIAL_TRUST, isFirstLineDue } from '../../../src/rules/trust.js';

const START = new Date('2027-01-08T12:00:00');
const sealAll = (times) => times.reduce((trust, time) => applySeal(trust, new Date(time)), INITIAL_TRUST);
const sealOnDays = (dayOffsets) => sealAll(dayOffsets.map((offset) => addDays(START, offset)));

afterEach(() => vi.unstubAllEnvs());

test.each([[9, 0], [10, 1], [130, 13], [999, 13]])('%i points is level %i', (points, expectedLevel) => {
  expect(getTrustLevel({ points })).toBe(expectedLevel);
});

test('points are one a page plus three for each streak day after the third', () => {
  fc.assert(fc.property(fc.array(fc.integer({ min: 1, max: 4 }), { maxLength: 20 }), (pageCountByDay) => {
    const dayOffsets = pageCountByDay.flatMap((pageCount, day) => Array(pageCount).fill(day));
    expect(sealOnDays(dayOffsets).points).toBe(dayOffsets.length + 3 * Math.max(0, pageCountByDay.length - 3));
  }));
});

test('a missed day restarts the streak', () => {
  expect(sealOnDays([0, 1, 2, 4]).streakDays).toBe(1);
});

test('a lapsed streak is reported as 0', () => {
  expect(getCurrentStreak(sealOnDays([0, 1, 2]), addDays(START, 4))).toBe(0);
});

test('travelling back across midnight neither breaks the streak nor counts a day twice', () => {
  expect(sealOnDays([0, 1, 2, 1, 2, 3]).streakDays).toBe(4);
});

test('case 6: the streak spans the change to summer time', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const trust = sealAll(['2027-03-27T00:10:00+01:00', '2027-03-28T23:50:00+02:00', '2027-03-29T00:10:00+02:00']);
  expect(trust.streakDays).toBe(3);
});

test('a first line is due 24 hours after the last seal', () => {
  const trust = sealAll([START]);
  expect(isFirstLineDue(trust, addMinutes(addHours(START, 24), -1))).toBe(false);
  expect(isFirstLineDue(trust, addHours(START, 24))).toBe(true);
});

test('no first line is due before the first seal', () => {
  expect(isFirstLineDue(INITIAL_TRUST, START)).toBe(false);
});
