import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { queryDatabase } from '../../dev/database.js';
import { runMigrations } from '../../server/database/connection.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createReplyBody, postForStream, readLines } from './support/requests.js';
import { SERVER_ENTRY_PATH, spawnServer } from './support/serverProcess.js';
import {
  finishStalledCompletion,
  setUpTestDatabase,
  stallAfterFirstWord,
  startTestModel,
  startTestServer,
  WAIT_OPTIONS,
} from './support/testServer.js';

const databaseUrl = setUpTestDatabase();
const emptyDatabaseUrl = setUpTestDatabase();

const runServerToExit = (env) => spawnSync(process.execPath, [SERVER_ENTRY_PATH], { env, encoding: 'utf8' });

test('replicas that migrate an empty database together apply each migration once', async () => {
  await Promise.all(range(4).map(() => runMigrations(emptyDatabaseUrl)));
  const rows = await queryDatabase(emptyDatabaseUrl, 'SELECT DISTINCT count(*)::int FROM migrations GROUP BY name');
  expect(rows).toEqual([{ count: 1 }]);
});

test('a missing setting exits with one line', () => {
  const { status, stderr } = runServerToExit({ DATABASE_URL: databaseUrl, MODEL_NAME: 'test' });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot start the server\. MODEL_URL is not set: .*\n$/);
});

test('an unreachable database exits with one line', async () => {
  const model = await startTestModel();
  const proxy = await startDatabaseProxy(databaseUrl);
  await proxy.stopProxy();
  const { status, stderr } = runServerToExit({ DATABASE_URL: proxy.url, MODEL_URL: model.url, MODEL_NAME: 'test' });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot start the server\. The database at DATABASE_URL .*ECONNREFUSED.*\n$/);
});

test('SIGTERM lets a stream in flight finish, then exits with code 0', async () => {
  const model = await startTestModel(stallAfterFirstWord);
  const server = await spawnServer({ DATABASE_URL: databaseUrl, MODEL_URL: model.url, MODEL_NAME: 'test' });
  onTestFinished(server.stopProcess);
  const response = await postForStream(`${server.url}/reply`, createReplyBody());

  const exitCodePromise = server.stopProcess();
  const checkHealthy = () => fetch(`${server.url}/health`).then(({ ok }) => ok, () => false);
  await expect.poll(checkHealthy, WAIT_OPTIONS).toBe(false);
  finishStalledCompletion(model.completions[0]);

  expect((await readLines(response)).at(-1)).toEqual({ text: 'Well met.', facts: [] });
  expect(await exitCodePromise).toBe(0);
});

test('shutdown closes a connection that never sent a request', async () => {
  const server = await startTestServer(databaseUrl);
  const socket = connect(new URL(server.url).port, '127.0.0.1').resume();
  await once(socket, 'connect');
  await server.postReply();
  server.close();
  await expect.poll(() => socket.destroyed, WAIT_OPTIONS).toBe(true);
});
