import { randomUUID } from 'node:crypto';
import { encode } from 'fast-png';
import { NDJSON_CONTENT_TYPE } from '../../../src/api/schemas.js';

export const createReplyBody = (overrides) => ({
  installId: randomUUID(),
  text: 'Hello',
  memories: [],
  summary: '',
  trustLevel: 0,
  ...overrides,
});

export const createMemory = (id, fact) => ({ id, fact, createdAt: '2027-01-05T20:00:00Z' });

/** Returns a base64 greyscale PNG of one shade. */
export const createPng = (width, height, shade = 0) => {
  const data = new Uint8Array(width * height).fill(shade);
  return Buffer.from(encode({ width, height, channels: 1, data })).toString('base64');
};

export const postJson = (url, body, { headers, signal } = {}) =>
  fetch(url, { method: 'POST', headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body), signal });

/** Resolves when the first line has been sent, because the headers leave with it. */
export const postForStream = (url, body, signal) =>
  postJson(url, body, { headers: { Accept: NDJSON_CONTENT_TYPE }, signal });

export const readLines = async (response) => (await response.text()).trimEnd().split('\n').map((line) => JSON.parse(line));

export const readError = async (response) => ({ status: response.status, error: (await response.json()).error });
