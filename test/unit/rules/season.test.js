import { expect, test } from 'vitest';
import { isCandleLit, toggleCandle } from '../../../src/rules/season.js';

const SETTINGS = { isCandleLitByDefault: true, candleHeldDate: null, candleLitDate: null };
const EVENING = new Date('2027-10-25T19:00');
const NEXT_EVENING = new Date('2027-10-26T19:00');

test.each([
  ['2027-10-23T23:59', false],
  ['2027-10-24T17:59', false],
  ['2027-10-24T18:00', true],
  ['2027-10-25T00:00', false],
  ['2027-10-31T23:59', true],
  ['2027-11-01T19:00', false],
])('at %s isCandleLit is %s', (localTime, expected) => {
  expect(isCandleLit(SETTINGS, new Date(localTime))).toBe(expected);
});

test.each([true, false])('a toggle overrides a default of %s for that evening only', (isCandleLitByDefault) => {
  const settings = { ...SETTINGS, isCandleLitByDefault };
  const toggled = { ...settings, ...toggleCandle(settings, EVENING) };
  expect(isCandleLit(toggled, EVENING)).toBe(!isCandleLitByDefault);
  expect(isCandleLit(toggled, NEXT_EVENING)).toBe(isCandleLitByDefault);
});
