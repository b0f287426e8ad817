import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES, MAX_PAGE_CHARACTERS, MAX_PNG_BYTES } from '../../src/constants/limits.js';
import { createPng, createReplyBody, postForStream, postJson, readError, readLines } from './support/requests.js';
import { finishStalledCompletion, setUpTestDatabase, stallAfterFirstWord, startTestServer } from './support/testServer.js';

const databaseUrl = setUpTestDatabase();

describe('answers', () => {
  test('POST /reply returns the text and facts as JSON', async () => {
    const server = await startTestServer(databaseUrl);
    const response = await server.postReply();
    expect(await response.json()).toEqual({ text: 'Well met.', facts: ['Likes rain'] });
  });

  test.each([
    ['/reply', createReplyBody(), ['Likes rain']],
    ['/first-line', createReplyBody({ text: undefined }), []],
    ['/drawing', { installId: randomUUID(), png: createPng(8, 8) }, []],
  ])('POST %s streams deltas and then the whole answer', async (path, body, expectedFacts) => {
    const server = await startTestServer(databaseUrl);
    const lines = await readLines(await postForStream(server.url + path, body));
    expect(lines.pop()).toEqual({ text: 'Well met.', facts: expectedFacts });
    expect(lines.map(({ delta }) => delta).join('')).toBe('Well met.');
  });

  test('the first word is sent before the model produces the second', async () => {
    const server = await startTestServer(databaseUrl, { handleCompletion: stallAfterFirstWord });
    const response = await server.streamReply();
    const { value } = await response.body.pipeThrough(new TextDecoderStream()).getReader().read();
    expect(value).toBe('{"delta":"Well"}\n');
    finishStalledCompletion(server.model.completions[0]);
  });

  test('a drawing goes to VISION_MODEL_NAME as a data URL', async () => {
    const server = await startTestServer(databaseUrl, { env: { VISION_MODEL_NAME: 'vision' } });
    const png = createPng(2048, 1);
    await postJson(`${server.url}/drawing`, { installId: randomUUID(), png });
    const { model, messages } = server.model.completions[0].body;
    expect(model).toBe('vision');
    expect(messages[1].content[0].image_url.url).toBe(`data:image/png;base64,${png}`);
  });

  test('MODEL_KEY is sent as a bearer token', async () => {
    const server = await startTestServer(databaseUrl, { env: { MODEL_KEY: 'test-key' } });
    await server.postReply();
    expect(server.model.completions[0].writer.response.req.headers.authorization).toBe('Bearer test-key');
  });
});

describe('validation', () => {
  test.each([
    ['a blank page', { text: ' \n' }, '/text'],
    ['an overlong page', { text: 'a'.repeat(MAX_PAGE_CHARACTERS + 1) }, '/text'],
    ['a malformed installId', { installId: 'abc' }, '/installId'],
    ['a trust level of 14', { trustLevel: 14 }, '/trustLevel'],
  ])('%s is a 400 that names the field', async (_name, overrides, expectedField) => {
    const server = await startTestServer(databaseUrl);
    const response = await server.postReply(overrides);
    expect([response.status, (await response.json()).field]).toEqual([400, expectedField]);
  });

  test.each(['application/json', 'text/plain', 'image/png'])('a non-JSON body sent as %s is a 400', async (contentType) => {
    const server = await startTestServer(databaseUrl);
    const response = await fetch(`${server.url}/reply`, { method: 'POST', headers: { 'Content-Type': contentType }, body: '{' });
    expect(await readError(response)).toEqual({ status: 400, error: 'invalid_request' });
  });

  test('an oversized body is a 413', async () => {
    const server = await startTestServer(databaseUrl);
    const response = await server.postReply({ text: 'a'.repeat(MAX_JSON_BODY_BYTES) });
    expect(await readError(response)).toEqual({ status: 413, error: 'body_too_large' });
  });

  const padPng = (byteCount) => Buffer.concat([Buffer.from(createPng(8, 8), 'base64')], byteCount).toString('base64');

  test.each([
    ['text', Buffer.from('not a picture').toString('base64'), 400],
    ['a truncated PNG', createPng(8, 8).slice(0, 56), 400],
    ['a PNG 2049 pixels wide', createPng(2049, 1), 413],
    ['a PNG of exactly 2 MB', padPng(MAX_PNG_BYTES), 200],
    ['a PNG one byte over 2 MB', padPng(MAX_PNG_BYTES + 1), 413],
  ])('POST /drawing checks %s', async (_name, png, expectedStatus) => {
    const server = await startTestServer(databaseUrl);
    const response = await postJson(`${server.url}/drawing`, { installId: randomUUID(), png });
    expect(response.status).toBe(expectedStatus);
  });
});

test.each([
  ['an unknown id', randomUUID(), {}],
  ['a malformed id', 'abc', {}],
  ['a JSON Content-Type header', randomUUID(), { 'Content-Type': 'application/json' }],
])('DELETE /install with %s is a 204', async (_name, installId, headers) => {
  const server = await startTestServer(databaseUrl);
  expect((await server.deleteInstall(installId, headers)).status).toBe(204);
});

test('the OpenAPI document is built from the route schemas', async () => {
  const server = await startTestServer(databaseUrl);
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.keys(paths)).toEqual(['/reply', '/first-line', '/drawing', '/install/{installId}', '/health']);
  expect(paths['/reply'].post.requestBody.content['application/json'].schema.properties.text.maxLength).toBe(MAX_PAGE_CHARACTERS);
  expect(paths['/reply'].post.responses[200].content['application/json'].schema.required).toEqual(['text', 'facts']);
});
