import { expect, test } from 'vitest';
import { createStroke, launchTestApp } from '../support/createTestDevice.js';
import { sealWithRequestInFlight } from '../support/sealWithRequestInFlight.js';

const MARKER = 'Zanzibar marmalade';
const MARKER_ANSWER = { text: `${MARKER}, you say?`, facts: [`Makes ${MARKER}`], summary: `Makes ${MARKER}.` };

const launchWithMarkerPage = async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockResolvedValueOnce(MARKER_ANSWER);
  const { page } = await app.sealText(`I make ${MARKER}`);
  return { app, device, page };
};

test('after deleteArchive the marker is only in the memory record', async () => {
  const { app, device } = await launchWithMarkerPage();
  await app.deleteArchive();
  expect(device.disk.getStore('profile').get('memory')).toContain(MARKER);
  device.disk.getStore('profile').delete('memory');
  expect(device.disk.dumpContents()).not.toContain(MARKER);
});

test('deleteArchive keeps the unsealed draft', async () => {
  const { app } = await launchWithMarkerPage();
  app.saveDraftStroke(app.createDraft().id, createStroke(0));
  await app.deleteArchive();
  expect(app.loadDraft().strokes).toEqual([createStroke(0)]);
});

test('a page sealed after an interrupted deleteArchive survives the next launch', async () => {
  const { app, device } = await launchWithMarkerPage();
  app.writeSystemRecord(app.RECORDS.pendingErasure, 'archive');
  await app.sealText('a new start');
  expect((await device.launchApp()).listEntries()).toMatchObject([{ prose: 'a new start' }]);
});

test('after eraseAllData the marker is nowhere', async () => {
  const { app, device } = await launchWithMarkerPage();
  await app.eraseAllData();
  expect(device.disk.dumpContents()).not.toContain(MARKER);
});

test('the old installId is kept until its DELETE succeeds', async () => {
  const { app, device } = await launchTestApp();
  const installId = app.readRecord(app.RECORDS.installId);
  device.isOnline = false;
  await app.eraseAllData();
  await device.launchApp();
  expect(device.disk.dumpContents()).toContain(installId);
  device.isOnline = true;
  await device.launchApp();
  expect(device.disk.dumpContents()).not.toContain(installId);
});

test.each(['deleteArchive', 'eraseAllData', 'deletePage'])(
  'an answer that arrives after %s is discarded',
  async (actionName) => {
    const { app, device } = await launchTestApp();
    const { page, sendAnswer } = await sealWithRequestInFlight({ app, device }, MARKER);
    await app[actionName](page);
    sendAnswer(MARKER_ANSWER);
    await app.processReplyQueue();
    expect(device.disk.dumpContents()).not.toContain(MARKER);
  },
);

test('deletePage removes the page, its facts and their summary', async () => {
  const { app, device, page } = await launchWithMarkerPage();
  await app.deletePage(page);
  expect(device.disk.dumpContents()).not.toContain(MARKER);
});

test('the answer to another page does not restore the facts of a deleted page', async () => {
  const { app, device, page } = await launchWithMarkerPage();
  const { sendAnswer } = await sealWithRequestInFlight({ app, device }, 'another');
  await app.deletePage(page);
  sendAnswer({ text: 'Quite.', facts: [], summary: MARKER_ANSWER.summary });
  await app.processReplyQueue();
  expect(device.disk.dumpContents()).not.toContain(MARKER);
});

test('a page whose request deletePage interrupts is still answered', async () => {
  const { app, device, page } = await launchWithMarkerPage();
  const { sendAnswer } = await sealWithRequestInFlight({ app, device }, 'another');
  await app.deletePage(page);
  sendAnswer();
  await app.processReplyQueue();
  expect(app.listEntries()).toMatchObject([{ replies: [{ status: 'written' }] }]);
});

test('a later reply that repeats a deleted page is not in the next request', async () => {
  const { app, device, page } = await launchWithMarkerPage();
  device.backend.requestAnswer.mockResolvedValueOnce({ text: `And the ${MARKER}?`, facts: [] });
  await app.sealText('another');
  await app.deletePage(page);
  await app.sealText('hello');
  expect(JSON.stringify(device.listRequestBodies().at(-1))).not.toContain(MARKER);
});

test('deletePage keeps other pages', async () => {
  const { app, page } = await launchWithMarkerPage();
  await app.sealText('another');
  await app.deletePage(page);
  expect(app.listEntries()).toMatchObject([{ prose: 'another' }]);
});

test('deletePage removes the page from a memoria reply that quoted it', async () => {
  const { app, device, page } = await launchWithMarkerPage();
  app.writeRecord(app.RECORDS.trust, { ...app.readRecord(app.RECORDS.trust), points: 110 });
  device.now = new Date('2027-02-08T09:00:00');
  expect((await app.sealText('memoria')).page.replies[0].text).toContain(MARKER);
  await app.deletePage(page);
  expect(device.disk.dumpContents()).not.toContain(MARKER);
});

test('a deleted memory is in no part of the next request', async () => {
  const { app, device } = await launchWithMarkerPage();
  await app.deleteMemory(app.readRecord(app.RECORDS.memory).memories[0].id);
  await app.sealText('hello');
  expect(JSON.stringify(device.listRequestBodies()[1])).not.toContain(MARKER);
});
