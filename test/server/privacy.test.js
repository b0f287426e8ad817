import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../server/createApp.js';
import { createMemory, createPng, createReplyBody, postForStream, postJson } from './support/requests.js';
import { createModelOutput, respondWith, setUpTestDatabase, startTestServer } from './support/testServer.js';

const MARKER = 'zqxmarker';
const databaseUrl = setUpTestDatabase();
const installId = randomUUID();
const markedBody = createReplyBody({
  installId,
  text: MARKER,
  summary: MARKER,
  replyId: MARKER,
  memories: [createMemory(MARKER, MARKER)],
  recent: [{ text: MARKER, reply: MARKER }],
  png: Buffer.concat([Buffer.from(createPng(8, 8), 'base64'), Buffer.from(MARKER)]).toString('base64'),
});

const MODEL_BEHAVIOURS = [
  ['repeats it', respondWith(createModelOutput(MARKER, { facts: [MARKER] }))],
  ['quotes it in an error', (_body, writer) => writer.sendError(400, { message: MARKER, code: MARKER, type: MARKER })],
  ['sends it as a malformed chunk', (_body, writer) => writer.response.end(`data: ${MARKER}\n\n`)],
];

const sendMarkerEverywhere = ({ url }) =>
  Promise.all([
    ...['/reply', '/first-line', '/drawing'].flatMap((path) => [
      postJson(`${url}${path}?${MARKER}`, markedBody, { headers: { 'User-Agent': MARKER, 'Request-Id': MARKER } }),
      postForStream(url + path, markedBody),
      postJson(url + path, { ...markedBody, installId: MARKER, [MARKER]: MARKER }),
      fetch(url + path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: MARKER }),
      fetch(url + path, { method: 'POST', headers: { 'Content-Type': `text/${MARKER}` }, body: MARKER }),
    ]),
    ...[MARKER, `${MARKER}%zz`, MARKER.repeat(20)].map((id) => fetch(`${url}/install/${id}`, { method: 'DELETE' })),
    fetch(`${url}/health?${MARKER}`),
    fetch(`${url}/${MARKER}`),
  ]);

const dumpTables = async (server) => {
  const tables = await server.queryRows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const rowsByTable = await Promise.all(tables.map(({ tablename }) => server.queryRows(`SELECT * FROM ${tablename}`)));
  return rowsByTable.flat().flatMap(Object.values).join('\n');
};

test.each(MODEL_BEHAVIOURS)('a marker phrase reaches no log or table when the model %s', async (_name, handleCompletion) => {
  const consoleSpies = ['log', 'info', 'warn', 'error'].map((method) => vi.spyOn(console, method));
  onTestFinished(() => vi.restoreAllMocks());
  const server = await startTestServer(databaseUrl, { handleCompletion });
  const responses = await sendMarkerEverywhere(server);
  await Promise.all(responses.map((response) => response.text()));
  await server.close();

  expect(server.model.completions).toHaveLength(6);
  expect(server.logLines.length).toBeGreaterThan(responses.length);
  expect(server.logLines.join('')).not.toContain(MARKER);
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(await dumpTables(server)).not.toContain(MARKER);
});

test.each(MODEL_BEHAVIOURS)('no error body echoes a marker phrase when the model %s', async (_name, handleCompletion) => {
  const server = await startTestServer(databaseUrl, { handleCompletion });
  const errorResponses = (await sendMarkerEverywhere(server)).filter((response) => !response.ok);
  const errorBodies = await Promise.all(errorResponses.map((response) => response.text()));
  expect(errorBodies).not.toEqual([]);
  expect(errorBodies.join('')).not.toContain(MARKER);
});

test('neither the installId nor the client address is logged or stored', async () => {
  const server = await startTestServer(databaseUrl, { env: { TRUSTED_PROXIES: 'loopback' } });
  const headers = { 'X-Forwarded-For': '192.0.2.77' };
  await server.deleteInstall(installId, headers);
  await server.postReply({ installId }, { headers });
  await server.close();

  const recordedText = server.logLines.join('') + (await dumpTables(server));
  expect(recordedText).toContain('/install/:installId');
  expect(recordedText).not.toContain(installId);
  expect(recordedText).not.toContain('192.0.2.77');
});

test('an unexpected error is logged with its stack frames and without its message', async () => {
  const logLines = [];
  const app = await createApp({ logLevel: 'error', logStream: { write: (line) => logLines.push(line) } });
  app.get('/', async () => {
    throw new TypeError(`${MARKER}\n    at ${MARKER}`);
  });
  await app.inject('/');
  expect(logLines.join('')).toContain('privacy.test.js');
  expect(logLines.join('')).not.toContain(MARKER);
});
