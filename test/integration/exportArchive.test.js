import { afterEach, expect, test, vi } from 'vitest';
import { importArchiveServices, launchArchiveApp, storeManyPages } from '../support/launchArchiveApp.js';
import { parseExport } from '../support/parseExport.js';
import { runWithFaultAtEveryWrite } from '../support/runWithFaultAtEveryWrite.js';

const THREE_CHUNK_PAGE_COUNT = 450;

const listPageTexts = (exportText) => parseExport(exportText).map(({ blocks }) => blocks[0]?.text);

const launchWithPages = async (...texts) => {
  const { device, app } = await launchArchiveApp();
  for (const text of texts) {
    await app.sealText(text);
  }
  return { device, app };
};

afterEach(() => vi.unstubAllEnvs());

test('the shared file is named with the date', async () => {
  const { device, app } = await launchWithPages('hello');
  await app.exportArchive();
  expect(device.share.shareFile.mock.calls).toEqual([['exports/inkwake-2027-01-08.txt']]);
});

test('pages are ordered by date, whatever order they were sealed in', async () => {
  const { device, app } = await launchWithPages('January');
  device.now = new Date('2026-12-31T09:00:00');
  await app.sealText('December');
  expect(listPageTexts(await app.exportText())).toEqual(['December', 'January']);
});

test('the pages of one day share a heading', async () => {
  const { app } = await launchWithPages('first', 'second');
  expect((await app.exportText()).match(/^=+$/gm)).toHaveLength(1);
});

test('case 7: a page sealed in Auckland keeps its date when exported in Berlin', async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const { device, app } = await launchArchiveApp();
  device.now = new Date('2027-01-08T08:00:00+13:00');
  await app.sealText('Kia ora');
  vi.stubEnv('TZ', 'Europe/Berlin');
  const exportText = await (await launchArchiveApp(device)).app.exportText();
  expect(exportText).toContain('exported on Thursday 7 January 2027');
  expect(parseExport(exportText)).toMatchObject([{ date: 'Friday 8 January 2027', time: '8:00 AM' }]);
});

test('case 8: an entry of 5,000 characters is exported whole', async () => {
  const text = 'abcde fghi'.repeat(500);
  const { app } = await launchWithPages(text);
  expect(listPageTexts(await app.exportText())).toEqual([text]);
});

test('case 8: a line that reads "Reply:" stays in the user\'s block', async () => {
  const { app } = await launchWithPages('She said\nReply:\nnever');
  expect(parseExport(await app.exportText())[0].blocks).toMatchObject([
    { label: 'You:', text: 'She said\nReply:\nnever' },
    { label: 'Reply:', text: 'Well met.' },
  ]);
});

test('case 9: non-ASCII text is exported unchanged after a restart', async () => {
  const { device } = await launchWithPages('Żółć café 李 🙂');
  const { app } = await launchArchiveApp(device);
  expect(listPageTexts(await app.exportText())).toEqual(['Żółć café 李 🙂']);
});

test('a damaged record is noted between its intact neighbours', async () => {
  const { device, app } = await launchWithPages('first', 'second', 'third');
  device.disk.getStore('archive').set(`entry:${app.listEntries()[1].id}`, '{');
  expect(await app.exportText()).toMatch(/> first.*This page is damaged.*> third/s);
});

test('an export replaces the earlier ones', async () => {
  const { device, app } = await launchWithPages('hello');
  await app.exportArchive();
  device.now = new Date('2027-01-09T09:00:00');
  await app.exportArchive();
  expect(app.listExportPaths()).toEqual(['exports/inkwake-2027-01-09.txt']);
});

test('a second export on the same day succeeds', async () => {
  const { app } = await launchWithPages('hello');
  await app.exportArchive();
  expect(await app.exportArchive()).toBe('shared');
});

test('progress is reported after each chunk', async () => {
  const { app } = await launchArchiveApp();
  await storeManyPages(THREE_CHUNK_PAGE_COUNT);
  const onProgress = vi.fn();
  await app.exportArchive({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test('a cancelled export leaves no file', async () => {
  const { app } = await launchArchiveApp();
  await storeManyPages(THREE_CHUNK_PAGE_COUNT);
  const controller = new AbortController();
  expect(await app.exportArchive({ signal: controller.signal, onProgress: () => controller.abort() })).toBe('cancelled');
  expect(app.listExportPaths()).toEqual([]);
});

test('a share failure is distinguished from a write failure', async () => {
  const { device, app } = await launchWithPages('hello');
  device.share.shareFile.mockRejectedValue(new Error('No activity found.'));
  expect(await app.exportArchive()).toBe('shareFailed');
});

test('a burn that starts during an export leaves no file', async () => {
  const { app } = await launchArchiveApp();
  await storeManyPages(THREE_CHUNK_PAGE_COUNT);
  await Promise.all([app.exportArchive(), app.deleteArchive()]);
  expect(app.listExportPaths()).toEqual([]);
});

test('an open share sheet does not block a burn', async () => {
  const { device, app } = await launchWithPages('hello');
  device.share.shareFile.mockImplementation(() => app.deleteArchive());
  await app.exportArchive();
  expect(app.countPages()).toBe(0);
});

const arrangeEarlierExport = async ({ device }) => {
  await storeManyPages(THREE_CHUNK_PAGE_COUNT);
  const services = await importArchiveServices(device);
  return { services, expectedText: await services.exportText(), results: [] };
};

const runExport = async ({ services, results }) => results.push(await services.exportArchive());

test('a full disk at any write is reported and leaves no file', () => runWithFaultAtEveryWrite('diskFull', {
  arrange: arrangeEarlierExport,
  act: runExport,
  verify: ({ services, results, writeIndex }) => {
    // The last write is the rename, which needs no space.
    const expected = writeIndex < 5 ? ['writeFailed', []] : ['shared', ['exports/inkwake-2027-01-08.txt']];
    expect([results[0], services.listExportPaths()]).toEqual(expected);
  },
}));

test('a kill at any write leaves no partial .txt file', () => runWithFaultAtEveryWrite('kill', {
  arrange: arrangeEarlierExport,
  act: runExport,
  verify: ({ device, services, expectedText }) => {
    const partialPaths = services.listExportPaths()
      .filter((path) => path.endsWith('.txt') && device.disk.fileContents.get(path).toString() !== expectedText);
    expect(partialPaths).toEqual([]);
  },
}));

test.each(['kill', 'diskFull'])('the export that follows a %s fault at any write is complete', (faultType) =>
  runWithFaultAtEveryWrite(faultType, {
    arrange: arrangeEarlierExport,
    act: runExport,
    verify: async ({ device, expectedText }) => {
      expect(await (await importArchiveServices(device)).exportText()).toBe(expectedText);
    },
  }));
