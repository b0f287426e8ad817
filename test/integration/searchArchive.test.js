import { afterEach, expect, test, vi } from 'vitest';
import { launchArchiveApp, storeManyPages } from '../support/launchArchiveApp.js';

const PAGE_COUNT = 60;

/** Advances the clock by 1 ms at each reading, so that indexing takes several time slices on any machine. */
const launchWithSlowIndexing = async () => {
  const { app } = await launchArchiveApp();
  await storeManyPages(PAGE_COUNT);
  let time = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => time++);
  return app;
};

afterEach(() => vi.restoreAllMocks());

test.each(['cafe', 'zolc', '李', '🙂'])('case 9: %s finds the page after a restart', async (query) => {
  const { device, app } = await launchArchiveApp();
  const { page } = await app.sealText('Żółć café 李 🙂');
  await app.sealText('Another page');
  expect(await (await launchArchiveApp(device)).app.findPageIds(query)).toEqual([page.id]);
});

test.each([
  ['deletePage', (app, page) => app.deletePage(page)],
  ['correctPage', (app, page) => app.correctPage(page.id, 'Something else')],
  ['deleteArchive', (app) => app.deleteArchive()],
  ['eraseAllData', (app) => app.eraseAllData()],
])('indexed text is not found after %s', async (_name, removeText) => {
  const { app } = await launchArchiveApp();
  const { page } = await app.sealText('The marmalade secret');
  expect(await app.findPageIds('marmalade')).toEqual([page.id]);
  await removeText(app, page);
  expect(await app.findPageIds('marmalade')).toEqual([]);
});

test('a page sealed after a search is found first', async () => {
  const { app } = await launchArchiveApp();
  const { page: firstPage } = await app.sealText('Low tide');
  await app.findPageIds('tide');
  const { page: secondPage } = await app.sealText('High tide');
  expect(await app.findPageIds('tide')).toEqual([secondPage.id, firstPage.id]);
});

test('a search writes nothing to storage', async () => {
  const { device, app } = await launchArchiveApp();
  await app.sealText('Low tide');
  const writeCount = device.disk.getWriteCount();
  await app.findPageIds('tide');
  expect(device.disk.getWriteCount()).toBe(writeCount);
});

test('partial results precede the complete ones', async () => {
  const app = await launchWithSlowIndexing();
  const onResults = vi.fn();
  await app.searchArchive('tide', { onResults });
  expect(onResults.mock.calls[0][0].isComplete).toBe(false);
  expect(onResults.mock.lastCall[0].exactItems).toHaveLength(PAGE_COUNT);
});

test('an aborted search reports nothing further', async () => {
  const app = await launchWithSlowIndexing();
  const controller = new AbortController();
  const onResults = vi.fn(() => controller.abort());
  await app.searchArchive('tide', { signal: controller.signal, onResults });
  expect(onResults).toHaveBeenCalledOnce();
});

test('a burn during indexing leaves no result', async () => {
  const app = await launchWithSlowIndexing();
  const [pageIds] = await Promise.all([app.findPageIds('tide'), app.deleteArchive()]);
  expect(pageIds).toEqual([]);
});

test('listing the newest items does not read older months', async () => {
  const { device, app } = await launchArchiveApp();
  await app.sealText('January');
  device.now = new Date('2027-02-01T09:00:00');
  await app.sealText('February');
  expect(app.readNewestItems(1)).toMatchObject([{ localDate: '2027-02-01' }]);
});
