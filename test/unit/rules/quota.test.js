import { afterEach, expect, test, vi } from 'vitest';
import { getRemainingQuota, incrementUsage } from '../../../src/rules/quota.js';
import { getActiveTier } from '../../../src/rules/tiers.js';

const NO_USAGE = { date: null, replies: 0, drawings: 0 };
const NOW = new Date('2027-01-08T12:00:00Z');

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['free', 'reply', 10],
  ['pact', 'reply', 60],
  ['deeper', 'reply', Infinity],
  ['free', 'drawingComment', 0],
  ['pact', 'drawingComment', 5],
  ['deeper', 'drawingComment', Infinity],
  ['free', 'firstLine', Infinity],
])('tier %s has a %s quota of %d', (tier, replyKind, expectedQuota) => {
  expect(getRemainingQuota(replyKind, { usage: NO_USAGE, tier, now: NOW })).toBe(expectedQuota);
});

test('the quota is not negative after a downgrade', () => {
  const usage = { ...incrementUsage(NO_USAGE, 'reply', NOW), replies: 40 };
  expect(getRemainingQuota('reply', { usage, tier: 'free', now: NOW })).toBe(0);
});

test.each(['2027-03-28T00:00:00+01:00', '2027-03-29T00:00:00+02:00'])('case 6: the quota resets at %s', (time) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const midnight = new Date(time);
  const justBefore = new Date(midnight - 1);
  const usage = incrementUsage(NO_USAGE, 'reply', justBefore);
  expect([justBefore, midnight].map((now) => getRemainingQuota('reply', { usage, tier: 'free', now }))).toEqual([
    9,
    10,
  ]);
});

test('an entitlement falls back to free at its expiry', () => {
  const entitlement = { tier: 'pact', expiresAt: NOW.toISOString() };
  expect([new Date(NOW - 1), NOW].map((now) => getActiveTier(entitlement, now))).toEqual(['pact', 'free']);
});
