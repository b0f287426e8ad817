import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createReplyBody, postJson, readError } from './support/requests.js';
import {
  finishStalledCompletion,
  respondNormally,
  respondWith,
  setUpTestDatabase,
  stallAfterFirstWord,
  startTestServer,
} from './support/testServer.js';

const databaseUrl = setUpTestDatabase();
const installId = randomUUID();

describe('install limit', () => {
  test('holds exactly under concurrent requests to two replicas', async () => {
    const server = await startTestServer(databaseUrl, { env: { INSTALL_DAILY_LIMIT: '7' } });
    const urls = [server.url, (await server.startReplica()).url];
    const responses = await Promise.all(range(20).map((index) => postJson(`${urls[index % 2]}/reply`, createReplyBody({ installId }))));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 7, 429: 13 });
  });

  test('does not affect another install', async () => {
    const server = await startTestServer(databaseUrl, { env: { INSTALL_DAILY_LIMIT: '1' } });
    await server.postReply({ installId });
    expect((await server.postReply()).status).toBe(200);
  });

  test('ignores the letter case of installId', async () => {
    const server = await startTestServer(databaseUrl, { env: { INSTALL_DAILY_LIMIT: '1' } });
    await server.postReply({ installId });
    expect((await server.postReply({ installId: installId.toUpperCase() })).status).toBe(429);
  });

  test('counts concurrent retries of one replyId once', async () => {
    const server = await startTestServer(databaseUrl);
    await Promise.all(range(5).map(() => server.postReply({ installId, replyId: 'r1' })));
    expect(await server.getReplyCounts()).toEqual([1]);
  });

  test('allows a retry of the reply that reached the limit', async () => {
    const server = await startTestServer(databaseUrl, { env: { INSTALL_DAILY_LIMIT: '1' } });
    await server.postReply({ installId, replyId: 'r1' });
    expect((await server.postReply({ installId, replyId: 'r1' })).status).toBe(200);
  });

  test('does not count a failed reply', async () => {
    const server = await startTestServer(databaseUrl, { handleCompletion: respondWith('') });
    await server.postReply();
    expect(await server.getReplyCounts()).toEqual([0]);
  });

  test('does not refund an answered reply when its retry fails', async () => {
    const handleCompletion = vi.fn(respondWith('')).mockImplementationOnce(respondNormally);
    const server = await startTestServer(databaseUrl, { handleCompletion });
    await server.postReply({ installId, replyId: 'r1' });
    await server.postReply({ installId, replyId: 'r1' });
    expect(await server.getReplyCounts()).toEqual([1]);
  });

  test('resets on the next day', async () => {
    const server = await startTestServer(databaseUrl, { env: { INSTALL_DAILY_LIMIT: '1' } });
    await server.postReply({ installId });
    await server.queryRows('UPDATE install_counters SET day = day - 1');
    expect((await server.postReply({ installId })).status).toBe(200);
  });
});

describe('address limit', () => {
  const env = { ADDRESS_HOURLY_LIMIT: '1' };
  const postFrom = (server, address) => server.postReply({}, { headers: { 'X-Forwarded-For': address } });

  test('refuses a fresh installId with 503, not 429', async () => {
    const server = await startTestServer(databaseUrl, { env });
    await server.postReply();
    expect(await readError(await server.postReply())).toEqual({ status: 503, error: 'address_limit' });
  });

  test('is not reset by DELETE /install', async () => {
    const server = await startTestServer(databaseUrl, { env });
    await server.postReply({ installId });
    await server.deleteInstall(installId);
    expect((await server.postReply({ installId })).status).toBe(503);
  });

  test('ignores X-Forwarded-For by default', async () => {
    const server = await startTestServer(databaseUrl, { env });
    await postFrom(server, '192.0.2.1');
    expect((await postFrom(server, '192.0.2.2')).status).toBe(503);
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '198.51.100.9, 192.0.2.1', 503],
    ['192.0.2.1', '::ffff:192.0.2.1', 503],
    ['2001:db8:0:1::1', '2001:db8:0:2::2', 503],
    ['2001:db8:0:100::1', '2001:db8:0:200::1', 200],
    ['unknown', 'hidden', 503],
  ])('behind a trusted proxy, %s then %s gives %i', async (firstAddress, secondAddress, expectedStatus) => {
    const server = await startTestServer(databaseUrl, { env: { ...env, TRUSTED_PROXIES: 'loopback' } });
    await postFrom(server, firstAddress);
    expect((await postFrom(server, secondAddress)).status).toBe(expectedStatus);
  });
});

describe('deletion', () => {
  test('DELETE /install removes only that install', async () => {
    const server = await startTestServer(databaseUrl);
    await Promise.all([server.postReply({ installId }), server.postReply({ installId }), server.postReply()]);
    await server.deleteInstall(installId);
    expect(await server.getReplyCounts()).toEqual([1]);
  });

  test.each([
    ['succeeds', finishStalledCompletion],
    ['fails', ({ writer }) => writer.endStream('length')],
  ])('a reply that %s after DELETE /install writes no row', async (_name, endCompletion) => {
    const server = await startTestServer(databaseUrl, { handleCompletion: stallAfterFirstWord });
    const response = await server.streamReply({ installId });
    await server.deleteInstall(installId);
    endCompletion(server.model.completions[0]);
    await response.text();
    expect(await server.getReplyCounts()).toEqual([]);
  });

  test('a starting replica deletes expired rows and keeps current ones', async () => {
    const server = await startTestServer(databaseUrl);
    await Promise.all([server.postReply({ installId }), server.postReply({ installId })]);
    await server.queryRows(`UPDATE install_counters SET day = day - 1; UPDATE address_counters SET hour = hour - interval '1 hour'`);
    await server.postReply({ installId });
    await server.startReplica();
    expect(await server.getReplyCounts()).toEqual([1]);
    expect(await server.queryRows('SELECT request_count FROM address_counters')).toEqual([{ request_count: 1 }]);
  });
});
