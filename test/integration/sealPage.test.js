import { expect, test } from 'vitest';
import { MAX_PAGE_CHARACTERS } from '../../src/constants/limits.js';
import { createStroke, launchTestApp } from '../support/createTestDevice.js';

const createInkDraft = (app, fields) => ({ ...app.createDraft(), strokes: [createStroke(0)], ...fields });

test('the page is stored before its request is sent', async () => {
  const { app, device } = await launchTestApp();
  device.backend.requestAnswer.mockImplementation(async () => ({ text: `${app.countPages()} stored`, facts: [] }));
  await app.sealText('hello');
  expect(app.listEntries()[0].replies[0].text).toBe('1 stored');
});

test('an empty draft is rejected', async () => {
  const { app } = await launchTestApp();
  expect(await app.sealText(' \n ')).toMatchObject({ rejection: 'empty' });
});

test('confidence below 0.5 stores nothing and sends nothing', async () => {
  const { app, device } = await launchTestApp();
  device.recogniser.recognise.mockResolvedValue({ text: 'hxllo', confidence: 0.49 });
  const initialContents = device.disk.dumpContents();
  expect(await app.sealPage(createInkDraft(app))).toMatchObject({ rejection: 'lowConfidence' });
  expect(device.disk.dumpContents()).toBe(initialContents);
  expect(device.backend.requestAnswer).not.toHaveBeenCalled();
});

test('confidence of exactly 0.5 is accepted', async () => {
  const { app, device } = await launchTestApp();
  device.recogniser.recognise.mockResolvedValue({ text: 'hello', confidence: 0.5 });
  expect(await app.sealPage(createInkDraft(app))).toMatchObject({ page: { recognizedText: 'hello' } });
});

test('a recogniser error is a rejection', async () => {
  const { app, device } = await launchTestApp();
  device.recogniser.recognise.mockRejectedValue(new Error('model missing'));
  expect(await app.sealPage(createInkDraft(app))).toMatchObject({ rejection: 'recognitionFailed' });
});

test('typed text follows the handwriting', async () => {
  const { app } = await launchTestApp();
  const { page } = await app.sealPage(createInkDraft(app, { typedText: 'and goodbye' }));
  expect(page.recognizedText).toBe('hello\nand goodbye');
});

test('typed text replaces unreadable handwriting, whose strokes are kept', async () => {
  const { app, device } = await launchTestApp();
  device.recogniser.recognise.mockResolvedValue({ text: 'xq', confidence: 0.1 });
  const { page } = await app.sealPage(createInkDraft(app, { typedText: 'hello' }));
  expect(page).toMatchObject({ recognizedText: 'hello', strokeCount: 1 });
});

test.each([
  [MAX_PAGE_CHARACTERS, undefined],
  [MAX_PAGE_CHARACTERS + 1, 'tooLong'],
])('a page of %i characters has rejection %s', async (length, expectedRejection) => {
  const { app } = await launchTestApp();
  expect((await app.sealText('a'.repeat(length))).rejection).toBe(expectedRejection);
});

test('sealing one draft twice stores one page', async () => {
  const { app } = await launchTestApp();
  const draft = createInkDraft(app);
  await Promise.all([app.sealPage(draft), app.sealPage(draft)]);
  expect(app.countPages()).toBe(1);
});

test('a sketch is sent only when the user asks for a description', async () => {
  const { app, device } = await launchTestApp();
  const strokes = [createStroke(0, true)];
  await app.sealPage(createInkDraft(app, { strokes }));
  await app.processReplyQueue();
  expect(device.backend.requestAnswer).not.toHaveBeenCalled();
});

test('a described sketch counts as a drawing and not as a reply', async () => {
  const { app } = await launchTestApp();
  app.writeRecord(app.RECORDS.entitlement, { tier: 'pact', expiresAt: null, trial: false });
  await app.sealPage(createInkDraft(app, { strokes: [createStroke(0, true)] }), { shouldDescribeSketch: true });
  await app.processReplyQueue();
  expect(app.readRecord(app.RECORDS.usage)).toMatchObject({ drawings: 1, replies: 0 });
});
