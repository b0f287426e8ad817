import { addDays } from 'date-fns';
import { afterEach, expect, test, vi } from 'vitest';
import { replyRequestSchema } from '../../src/api/schemas.js';
import { launchTestApp } from '../support/createTestDevice.js';

const listReplies = (app) => app.listEntries().flatMap(({ replies }) => replies);
const createHttpError = (status) => Object.assign(new Error(`HTTP ${status}`), { status });
const setReplyCount = (app, replies) =>
  app.writeRecord(app.RECORDS.usage, { date: '2027-01-08', replies, drawings: 0 });

afterEach(() => vi.useRealTimers());

test('a fact from one page is sent with a page sealed after a restart', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('I like rain');
  await (await device.launchApp()).sealText('It is pouring');
  expect(device.listRequestBodies()[1].memories).toMatchObject([{ fact: 'Likes rain' }]);
});

test('a request after long pages satisfies the wire schema', async () => {
  const { app, device } = await launchTestApp();
  for (const word of ['one', 'two', 'three', 'four', 'five']) {
    await app.sealText(`${word} 🙂 `.repeat(900));
  }
  expect(replyRequestSchema.safeParse(device.listRequestBodies().at(-1)).error).toBeUndefined();
});

test('pages sealed offline are sent oldest first after a restart', async () => {
  const { app, device } = await launchTestApp();
  device.isOnline = false;
  await app.sealText('first');
  await app.sealText('second');
  device.isOnline = true;
  await device.launchApp();
  expect(device.listRequestBodies().map(({ text }) => text)).toEqual(['first', 'second']);
});

test('losing the connection during a request leaves the reply pending', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockImplementation(async () => {
    device.isOnline = false;
    throw new Error('Network Error');
  });
  await app.sealText('hello');
  expect(listReplies(app)).toMatchObject([{ status: 'pending' }]);
});

test.each([
  [503, 'unavailable'],
  [422, 'refused'],
  [429, 'serverLimit'],
])('HTTP %i fails the reply as %s without counting it', async (status, failureReason) => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockRejectedValue(createHttpError(status));
  await app.sealText('hello');
  expect(listReplies(app)).toMatchObject([{ status: 'failed', failureReason }]);
  expect(app.readRemainingQuota('reply')).toBe(10);
});

test('a request times out after 30 seconds', async () => {
  const { app, device } = await launchTestApp();
  vi.useFakeTimers();
  device.backend.requestAnswer.mockImplementation(
    (_kind, _body, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  );
  app.sealText('hello');
  await vi.advanceTimersByTimeAsync(29_999);
  expect(listReplies(app)).toMatchObject([{ status: 'pending' }]);
  await vi.advanceTimersByTimeAsync(1);
  expect(listReplies(app)).toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
});

test('a retry reuses the replyId', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockRejectedValueOnce(createHttpError(503));
  const { page } = await app.sealText('hello');
  app.retryReplies(page.id);
  await app.processReplyQueue();
  expect(device.listRequestBodies().map(({ replyId }) => replyId)).toEqual([page.replies[0].id, page.replies[0].id]);
});

test('a page sealed without quota is not sent by itself the next day', async () => {
  const { app, device } = await launchTestApp();
  setReplyCount(app, 10);
  await app.sealText('one too many');
  device.now = new Date('2027-01-09T08:00:00');
  expect(listReplies(await device.launchApp())).toMatchObject([{ status: 'failed', failureReason: 'quota' }]);
});

test('pages queued offline reserve the remaining quota', async () => {
  const { app, device } = await launchTestApp();
  setReplyCount(app, 9);
  device.isOnline = false;
  await app.sealText('tenth');
  await app.sealText('eleventh');
  expect(listReplies(app).map(({ status }) => status)).toEqual(['pending', 'failed']);
});

test('answering an open question earns two points', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('I like rain');
  const [memory] = app.readRecord(app.RECORDS.memory).memories;
  device.backend.requestAnswer
    .mockResolvedValueOnce({ text: 'Did it rain?', facts: [], asked: memory.id })
    .mockResolvedValueOnce({ text: 'I am glad.', facts: [], answered: true });
  await app.sealText('hello');
  await app.sealText('It did');
  expect(app.readRecord(app.RECORDS.trust).points).toBe(3 + 2);
});

test('"answered" earns nothing when no question was open', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockResolvedValue({ text: 'Quite.', facts: [], answered: true });
  await app.sealText('hello');
  expect(app.readRecord(app.RECORDS.trust).points).toBe(1);
});

test('a first line is requested once across offline and online launches', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('Good night');
  for (const isOnline of [false, false, true, true]) {
    Object.assign(device, { isOnline, now: addDays(device.now, 2) });
    await device.launchApp();
  }
  expect(device.backend.requestAnswer.mock.calls.map(([kind]) => kind)).toEqual(['reply', 'firstLine']);
});

test('a first line uses no quota', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('Good night');
  device.now = addDays(device.now, 2);
  expect((await device.launchApp()).readRemainingQuota('reply')).toBe(10);
});

test('a hidden reply is left out of the recent exchanges', async () => {
  const { app, device } = await launchTestApp();
  const { page } = await app.sealText('first');
  app.setReplyHidden(page.id, page.replies[0].id, true);
  await app.sealText('second');
  expect(device.listRequestBodies()[1].recent).toEqual([{ text: 'first', reply: '' }]);
});
