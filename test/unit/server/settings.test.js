import { expect, test } from 'vitest';
import { readSettings } from '../../../server/settings.js';

const ENV = { DATABASE_URL: 'postgres://user:secret@127.0.0.1/inkwake', MODEL_URL: 'http://127.0.0.1:8080/v1', MODEL_NAME: 'small' };

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readSettings(ENV)).toMatchObject({ host: '127.0.0.1', trustedProxies: false });
});

test('VISION_MODEL_NAME defaults to MODEL_NAME', () => {
  expect(readSettings(ENV).model.visionName).toBe('small');
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  expect(readSettings({ ...ENV, TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' }).trustedProxies).toEqual(['loopback', '192.0.2.0/24']);
});

test.each(Object.keys(ENV))('a blank %s is reported as not set', (name) => {
  expect(() => readSettings({ ...ENV, [name]: ' ' })).toThrow(`${name} is not set: expected`);
});

test.each([
  ['MODEL_URL', 'localhost:8080'],
  ['PORT', 'eighty'],
  ['MODEL_CONCURRENCY', '0'],
  ['INSTALL_DAILY_LIMIT', '1.5'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
])('%s=%s is reported as invalid', (name, value) => {
  expect(() => readSettings({ ...ENV, [name]: value })).toThrow(`${name} is invalid: expected`);
});

test('an error does not repeat the value', () => {
  expect(() => readSettings({ ...ENV, DATABASE_URL: 'mysql://user:secret@127.0.0.1/db' })).toThrow(/^(?!.*secret)/);
});
