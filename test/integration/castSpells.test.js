import { expect, test } from 'vitest';
import { createStroke, launchTestApp } from '../support/createTestDevice.js';

const PACT = { tier: 'pact', expiresAt: null, trial: false };

const launchWithFullTrust = async () => {
  const { app, device } = await launchTestApp();
  app.writeRecord(app.RECORDS.trust, { ...app.readRecord(app.RECORDS.trust), points: 130 });
  const sealOn = (localDate, text) => {
    device.now = new Date(`${localDate}T12:00:00`);
    return app.sealText(text);
  };
  const sealSketch = (typedText = '') =>
    app.sealPage({ ...app.createDraft(), strokes: [createStroke(0, true)], typedText });
  return { app, device, sealOn, sealSketch };
};

test('a page of only spells is stored without a request', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('Glow\nrain');
  expect(app.listEntries()).toMatchObject([{ effectsApplied: ['glow', 'rain'], replies: [] }]);
  expect(device.backend.requestAnswer).not.toHaveBeenCalled();
});

test('spell lines are left out of the request', async () => {
  const { app, device } = await launchTestApp();
  await app.sealText('A grey day\nrain');
  expect(device.listRequestBodies()).toMatchObject([{ text: 'A grey day' }]);
});

test('memoria quotes every prose page of the day a month earlier, offline', async () => {
  const { device, sealOn } = await launchWithFullTrust();
  device.isOnline = false;
  for (const text of ['Morning', 'rain', 'Evening']) {
    await sealOn('2027-02-28', text);
  }
  const { page } = await sealOn('2027-03-31', 'memoria');
  expect(page.replies).toMatchObject([
    { kind: 'memoria', status: 'written', text: 'On 28 February you wrote:\n“Morning”\n“Evening”' },
  ]);
});

test('memoria falls back to the day 30 days earlier', async () => {
  const { sealOn } = await launchWithFullTrust();
  await sealOn('2026-12-09', 'Thirty days ago');
  expect((await sealOn('2027-01-08', 'memoria')).page.replies[0].text).toContain('Thirty days ago');
});

test('memoria says so when nothing was written', async () => {
  const { app } = await launchWithFullTrust();
  expect((await app.sealText('memoria')).page.replies[0].text).toContain('Nothing was written');
});

test('aurum takes the last sentence of the previous page with prose', async () => {
  const { app } = await launchWithFullTrust();
  await app.sealText('It rained. We stayed in');
  await app.sealText('rain');
  expect((await app.sealText('Not this\naurum')).casts).toEqual([{ effect: 'aurum', text: 'We stayed in' }]);
});

test('awaken animates the latest sketch when its own page has none', async () => {
  const { app, sealSketch } = await launchWithFullTrust();
  app.writeRecord(app.RECORDS.entitlement, PACT);
  await sealSketch();
  await sealSketch();
  await app.sealText('awaken');
  expect(app.listEntries().map(({ isAnimated }) => isAnimated)).toEqual([false, true, false]);
});

test('awaken without a sketch is blocked', async () => {
  const { app } = await launchWithFullTrust();
  expect(await app.sealText('awaken')).toMatchObject({ animateBlocker: 'noSketch', casts: [] });
});

test('awaken on the free tier is blocked and keeps the sketch', async () => {
  const { sealSketch } = await launchWithFullTrust();
  expect(await sealSketch('awaken')).toMatchObject({
    animateBlocker: 'tier',
    page: { drawing: true, effectsApplied: [] },
  });
});

test('a blocked awaken is applied after a purchase', async () => {
  const { app, sealSketch } = await launchWithFullTrust();
  const { page } = await sealSketch('awaken');
  app.writeRecord(app.RECORDS.entitlement, PACT);
  await app.resumeBlockedAnimation(page.id);
  expect(app.readEntry(page.id)).toMatchObject({ isAnimated: true, effectsApplied: ['animate'] });
});
