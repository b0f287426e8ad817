import { expect, test } from 'vitest';
import { joinVisibleReplies } from '../../src/rules/entries.js';
import { launchTestApp } from '../support/createTestDevice.js';
import { sealWithRequestInFlight } from '../support/sealWithRequestInFlight.js';

const correctAndAnswer = async (app, page, text) => {
  const result = await app.correctPage(page.id, text);
  await app.processReplyQueue();
  return result;
};

const listFacts = (app) => app.readRecord(app.RECORDS.memory).memories.map(({ fact }) => fact);

test('a correction replaces the facts taken from the page', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer
    .mockResolvedValueOnce({ text: 'Beer?', facts: ['Keeps beer'] })
    .mockResolvedValueOnce({ text: 'Bees!', facts: ['Keeps bees'] });
  const { page } = await app.sealText('I keep beer');
  await correctAndAnswer(app, page, 'I keep bees');
  expect(listFacts(app)).toEqual(['Keeps bees']);
});

test('the answer to the misread text is discarded if it arrives after the correction', async () => {
  const { app, device } = await launchTestApp();
  const { page, sendAnswer } = await sealWithRequestInFlight({ app, device }, 'I like pain');
  await app.correctPage(page.id, 'I like rain');
  sendAnswer({ text: 'Pain?', facts: ['Likes pain'] });
  await app.processReplyQueue();
  expect(listFacts(app)).toEqual(['Likes rain']);
});

test('the answer to another page does not restore the misreading to the summary', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockResolvedValueOnce({ text: 'Beer?', facts: ['Keeps beer'], summary: 'Keeps beer.' });
  const { page } = await app.sealText('I keep beer');
  const { sendAnswer } = await sealWithRequestInFlight({ app, device }, 'another');
  await app.correctPage(page.id, 'I keep bees');
  sendAnswer({ text: 'Quite.', facts: [], summary: 'Keeps beer.' });
  await app.processReplyQueue();
  expect(app.readRecord(app.RECORDS.memory).summary).not.toContain('beer');
});

test('a hidden reply does not reappear while its replacement is awaited', async () => {
  const { app, device } = await launchTestApp();
  const { page } = await app.sealText('I like pain');
  app.setReplyHidden(page.id, page.replies[0].id, true);
  device.isOnline = false;
  await correctAndAnswer(app, page, 'I like rain');
  expect(joinVisibleReplies(app.readEntry(page.id).replies)).toBe('');
});

test('only the first correction of a page is free', async () => {
  const { app } = await launchTestApp();
  const { page } = await app.sealText('one');
  await correctAndAnswer(app, page, 'two');
  expect(app.readRemainingQuota('reply')).toBe(9);
  await correctAndAnswer(app, page, 'three');
  expect(app.readRemainingQuota('reply')).toBe(8);
});

test('correcting a misread spell casts it', async () => {
  const { app } = await launchTestApp();
  const { page } = await app.sealText('ruin');
  expect((await correctAndAnswer(app, page, 'rain')).casts).toEqual([{ effect: 'rain' }]);
});

test('an empty correction leaves the page unchanged', async () => {
  const { app } = await launchTestApp();
  const { page } = await app.sealText('hello');
  await correctAndAnswer(app, page, '  ');
  expect(app.readEntry(page.id).recognizedText).toBe('hello');
});
