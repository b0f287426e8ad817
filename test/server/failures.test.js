import { once } from 'node:events';
import { createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectDatabase } from '../../server/database/connection.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { readError, readLines } from './support/requests.js';
import {
  createModelOutput,
  finishStalledCompletion,
  respondNormally,
  respondWith,
  setUpTestDatabase,
  stallAfterFirstWord,
  startTestServer,
  WAIT_OPTIONS,
} from './support/testServer.js';

const databaseUrl = setUpTestDatabase();

const failWith = (statusCode, message) => (_body, writer) => writer.sendError(statusCode, { message });

const stallFirstCompletion = () => vi.fn(respondNormally).mockImplementationOnce(stallAfterFirstWord);

const getHealth = async (server) => {
  const response = await fetch(`${server.url}/health`);
  return { status: response.status, ...(await response.json()) };
};

describe('model failures', () => {
  test.each([
    ['is loading', failWith(503, 'Loading model'), 503, 'model_unavailable'],
    ['answers 429', failWith(429, 'Too many requests'), 503, 'model_unavailable'],
    ['rejects the key', failWith(401, 'Invalid API Key'), 503, 'model_unavailable'],
    ['overflows on llama.cpp', failWith(400, 'request (5000 tokens) exceeds the available context size (4096 tokens)'), 413, 'context_exceeded'],
    ['overflows on Ollama', failWith(400, 'the prompt is longer than the context length currently available'), 413, 'context_exceeded'],
    ['declines', respondWith(createModelOutput('', { declined: true })), 422, 'declined'],
    ['is filtered', respondWith('', 'content_filter'), 422, 'declined'],
    ['returns nothing', respondWith(''), 502, 'empty_output'],
    ['spends its tokens thinking', respondWith('<think>Let me', 'length'), 502, 'truncated_output'],
  ])('a model that %s gives a status code, even to a streaming request', async (_name, handleCompletion, status, error) => {
    const server = await startTestServer(databaseUrl, { handleCompletion });
    expect(await readError(await server.streamReply())).toEqual({ status, error });
  });

  test('a failed model call is not retried', async () => {
    const server = await startTestServer(databaseUrl, { handleCompletion: failWith(500, 'Failed') });
    await server.postReply();
    expect(server.model.completions).toHaveLength(1);
  });

  test.each([['before', noop], ['after', stallAfterFirstWord]])('a stall %s the first token times out', async (_name, handleCompletion) => {
    const server = await startTestServer(databaseUrl, { handleCompletion, env: { MODEL_TIMEOUT_MS: '200' } });
    expect(await readError(await server.postReply())).toEqual({ status: 503, error: 'model_timeout' });
  });

  test.each([
    ['reaches its token limit', (writer) => writer.endStream('length'), 'truncated_output'],
    ['ends without a finish reason', (writer) => writer.response.end(), 'truncated_output'],
    ['drops the connection', (writer) => writer.response.destroy(), 'model_unavailable'],
  ])('a stream ends with an error line when the model %s mid-sentence', async (_name, endCompletion, error) => {
    const server = await startTestServer(databaseUrl, { handleCompletion: stallAfterFirstWord });
    const response = await server.streamReply();
    endCompletion(server.model.completions[0].writer);
    expect(await readLines(response)).toEqual([{ delta: 'Well' }, { error, message: expect.any(String) }]);
  });

  test('truncation after the reply text keeps the text and the complete facts', async () => {
    const handleCompletion = respondWith('{"text":"Well met.","updates":{"facts":["Likes rain","Lives in Yo', 'length');
    const server = await startTestServer(databaseUrl, { handleCompletion });
    expect(await (await server.postReply()).json()).toEqual({ text: 'Well met.', facts: ['Likes rain'] });
  });

  test('the health check reports a stopped model', async () => {
    const server = await startTestServer(databaseUrl);
    await server.model.close();
    expect(await getHealth(server)).toEqual({ status: 503, database: 'up', model: 'down' });
  });
});

describe('queue', () => {
  test('holds MODEL_QUEUE_SIZE requests and refuses the next', async () => {
    const env = { MODEL_CONCURRENCY: '1', MODEL_QUEUE_SIZE: '1' };
    const server = await startTestServer(databaseUrl, { env, handleCompletion: stallFirstCompletion() });
    await server.streamReply();
    const laterRequests = [server.postReply(), server.postReply()];
    expect(await readError(await Promise.race(laterRequests))).toEqual({ status: 503, error: 'overloaded' });
    finishStalledCompletion(server.model.completions[0]);
    expect((await Promise.all(laterRequests)).map(({ status }) => status).sort()).toEqual([200, 503]);
  });

  test.each([['before', noop], ['after', stallAfterFirstWord]])('a disconnection %s the first word cancels the model call', async (_name, handleCompletion) => {
    const server = await startTestServer(databaseUrl, { handleCompletion });
    const abortController = new AbortController();
    server.streamReply({}, abortController.signal).catch(noop);
    const { writer } = await server.model.waitForCompletion();
    abortController.abort();
    await expect.poll(() => writer.response.destroyed, WAIT_OPTIONS).toBe(true);
  });

  test('a queued request whose client disconnects never reaches the model', async () => {
    const server = await startTestServer(databaseUrl, { env: { MODEL_CONCURRENCY: '1' }, handleCompletion: stallFirstCompletion() });
    await server.streamReply();
    const abortController = new AbortController();
    server.streamReply({}, abortController.signal).catch(noop);
    await expect.poll(server.getReplyCounts, WAIT_OPTIONS).toEqual([1, 1]);
    abortController.abort();
    await expect.poll(server.getReplyCounts, WAIT_OPTIONS).toContain(0);
    finishStalledCompletion(server.model.completions[0]);
    await server.postReply();
    expect(server.model.completions).toHaveLength(2);
  });
});

describe('database failures', () => {
  const startWithStoppedDatabase = async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.stopProxy);
    const server = await startTestServer(proxy.url);
    await proxy.stopProxy();
    return { server, proxy };
  };

  test('a reply is a 503 and does not reach the model', async () => {
    const { server } = await startWithStoppedDatabase();
    expect(await readError(await server.postReply())).toEqual({ status: 503, error: 'database_unavailable' });
    expect(server.model.completions).toEqual([]);
  });

  test('DELETE /install does not claim success', async () => {
    const { server } = await startWithStoppedDatabase();
    expect((await server.deleteInstall('abc')).status).toBe(503);
  });

  test('a database that accepts connections and never answers is reported as unavailable', async () => {
    const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
    onTestFinished(() => silentServer.close());
    await once(silentServer, 'listening');
    const database = connectDatabase(`postgres://test@127.0.0.1:${silentServer.address().port}/test`, console);
    onTestFinished(database.close);
    await expect(database.query('SELECT 1')).rejects.toHaveProperty('code', 'database_unavailable');
  });

  test('the server recovers when the database returns', async () => {
    const { server, proxy } = await startWithStoppedDatabase();
    expect(await getHealth(server)).toEqual({ status: 503, database: 'down', model: 'up' });
    await proxy.restartProxy();
    expect(await getHealth(server)).toEqual({ status: 200, database: 'up', model: 'up' });
  });
});
