import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl, queryDatabase } from '../../../dev/database.js';
import { startModelServer } from '../../../dev/model/startModelServer.js';
import { readSettings } from '../../../server/settings.js';
import { startServer } from '../../../server/startServer.js';
import { createReplyBody, postForStream, postJson } from './requests.js';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

export const createModelOutput = (text, updates) => JSON.stringify({ text, updates });

/** Returns a completion handler that sends `output` in chunks of three characters. */
export const respondWith = (output, finishReason) => (_body, writer) => {
  for (const chunk of output.match(/.{1,3}/gs) ?? []) {
    writer.writeContent(chunk);
  }
  writer.endStream(finishReason);
};

export const respondNormally = respondWith(createModelOutput('Well met.', { facts: ['Likes rain'] }));

/** A completion handler that sends the first word and stalls until `finishStalledCompletion`. */
export const stallAfterFirstWord = (_body, writer) => writer.writeContent('{"text":"Well');

export const finishStalledCompletion = ({ writer }) => {
  writer.writeContent(' met."}');
  writer.endStream();
};

/** Creates a database for the calling test file, drops it afterwards, and returns its URL. */
export const setUpTestDatabase = () => {
  const databaseUrl = getDatabaseUrl(`_test_${randomBytes(4).toString('hex')}`);
  beforeAll(() => ensureDatabase(databaseUrl));
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
};

/** Starts a model server for the current test. `completions` records each request. */
export const startTestModel = async (handleCompletion = respondNormally) => {
  const completions = [];
  const model = await startModelServer((body, writer) => {
    completions.push({ body, writer });
    return handleCompletion(body, writer);
  });
  onTestFinished(model.close);
  const waitForCompletion = (index = 0) => vi.waitUntil(() => completions[index], WAIT_OPTIONS);
  return { ...model, completions, waitForCompletion };
};

/** Starts the real server, with empty counters and its own model, for the current test. */
export const startTestServer = async (databaseUrl, { env, handleCompletion } = {}) => {
  const model = await startTestModel(handleCompletion);
  const logLines = [];
  const settings = readSettings({ DATABASE_URL: databaseUrl, MODEL_URL: model.url, MODEL_NAME: 'test', PORT: '0', ...env });
  const startReplica = async () => {
    const replica = await startServer(settings, { logStream: { write: (line) => logLines.push(line) } });
    onTestFinished(async () => {
      await model.close();
      await replica.close();
    });
    return replica;
  };
  const { url, close } = await startReplica();
  const queryRows = (sql) => queryDatabase(databaseUrl, sql);
  await queryRows('DELETE FROM install_counters; DELETE FROM address_counters');

  return {
    url,
    close,
    model,
    logLines,
    startReplica,
    queryRows,
    getReplyCounts: async () => (await queryRows('SELECT reply_count FROM install_counters')).map((row) => row.reply_count),
    postReply: (overrides, options) => postJson(`${url}/reply`, createReplyBody(overrides), options),
    streamReply: (overrides, signal) => postForStream(`${url}/reply`, createReplyBody(overrides), signal),
    deleteInstall: (installId, headers) => fetch(`${url}/install/${installId}`, { method: 'DELETE', headers }),
  };
};
