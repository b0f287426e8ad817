import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../../dev/database.js';
import { startDevBackend, startStandInBackend } from '../../dev/startBackend.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createMemory, createPng, createReplyBody, postForStream, postJson, readLines } from './support/requests.js';
import { setUpTestDatabase, startTestModel } from './support/testServer.js';

const databaseUrl = setUpTestDatabase();

describe.each([
  ['the real server on the scripted model', () => startDevBackend({ databaseUrl })],
  ['the stand-in backend', startStandInBackend],
])('%s', (_name, startBackend) => {
  const requestAnswer = async (path, body) => {
    const backend = await startBackend();
    onTestFinished(backend.close);
    return (await readLines(await postForStream(backend.url + path, body))).at(-1);
  };

  test('replaces a changed fact by its real id', async () => {
    const body = createReplyBody({ text: 'I have moved to York', memories: [createMemory('home-id', 'Lives in Leeds')] });
    expect(await requestAnswer('/reply', body)).toMatchObject({ facts: ['Lives in York'], replaces: ['home-id'] });
  });

  test('asks about the due memory in a first line', async () => {
    const body = createReplyBody({ memories: [createMemory('due-id', 'Has an interview on Friday')], askAbout: 'due-id' });
    expect(await requestAnswer('/first-line', body)).toEqual({ text: expect.stringMatching(/interview.*\?$/), facts: [], asked: 'due-id' });
  });

  test('describes a drawing', async () => {
    const answer = await requestAnswer('/drawing', { installId: randomUUID(), png: createPng(10, 40) });
    expect(answer).toEqual({ text: expect.stringContaining('tall'), facts: [] });
  });
});

test('startDevBackend uses MODEL_URL when it is set', async () => {
  const model = await startTestModel();
  const backend = await startDevBackend({ databaseUrl, env: { MODEL_URL: model.url, MODEL_NAME: 'test' } });
  onTestFinished(backend.close);
  await postJson(`${backend.url}/reply`, createReplyBody());
  expect([backend.isScripted, model.completions.length]).toEqual([false, 1]);
});

test('ensureDatabase reports an unreachable server in one line without the password', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stopProxy();
  const { host } = new URL(proxy.url);
  await expect(ensureDatabase(proxy.url)).rejects.toHaveProperty('message', `PostgreSQL at ${host} is unavailable (connect ECONNREFUSED ${host})`);
});
