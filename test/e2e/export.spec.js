import { readFile } from 'node:fs/promises';
import { parseExport } from '../support/parseExport.js';
import { expect, test } from './support/fixtures.js';

const downloadExport = async (page) => {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('export-all').click()]);
  return { fileName: download.suggestedFilename(), entries: parseExport(await readFile(await download.path(), 'utf8')) };
};

/** Keeps a transaction open on the file store, so that file writes wait until window.areWritesPaused is cleared. */
const pauseFileWrites = (page) => page.evaluate(() => new Promise((resolve) => {
  window.areWritesPaused = true;
  indexedDB.open('inkwake-files').onsuccess = ({ target }) => {
    const store = target.result.transaction('files', 'readwrite').objectStore('files');
    const extendTransaction = () => window.areWritesPaused && store.count().addEventListener('success', extendTransaction);
    extendTransaction();
    resolve();
  };
}));

test('acceptance 11: export offers a .txt file with every page', async ({ page, diary }) => {
  await diary.runDevAction('loadSampleDiary');
  await page.getByTestId('clasp').click();
  const { fileName, entries } = await downloadExport(page);
  const expectedTexts = (await diary.runDevAction('listEntries'))
    .map(({ recognizedText, replies }) => [recognizedText || null, replies[0].text]);
  expect(fileName).toMatch(/^inkwake-\d{4}-\d\d-\d\d\.txt$/);
  expect(entries.map(({ blocks }) => blocks.map(({ text }) => text))).toEqual(expectedTexts);
});

test.describe('across time zones', () => {
// An empty value turns off the configured override, which would block the test's own.
  test.use({ timezoneId: '' });

  test('case 7: a page from Auckland has the same date in the archive and the export in Berlin', async ({ page, diary }) => {
    await diary.cdp.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    await diary.runDevAction('setClock', '2027-01-08T08:00:00+13:00');
    await diary.sealTypedPage('Kia ora');
    await diary.cdp.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
    await diary.restartApp();
    await page.getByTestId('clasp').click();
    await expect(page.getByTestId('archive-day')).toHaveText('8 JanuaryFriday');
    expect((await downloadExport(page)).entries).toMatchObject([{ date: 'Friday 8 January 2027', time: '8:00 AM' }]);
  });
});

test('a long export shows progress and can be cancelled', async ({ page, diary }) => {
  await diary.runDevAction('loadSampleDiary');
  await page.getByTestId('clasp').click();
  await pauseFileWrites(page);
  await page.getByTestId('export-all').click();
  await expect(page.getByTestId('export-progress')).toBeVisible();
  await page.getByTestId('export-cancel').click();
  await page.evaluate(() => delete window.areWritesPaused);
  await expect(page.getByRole('alert')).toContainText('Export cancelled');
});

test('a full disk is explained', async ({ page, diary }) => {
  await diary.runDevAction('loadSampleDiary');
  await page.getByTestId('clasp').click();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await page.getByTestId('export-all').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
});

test('an empty archive has nothing to export', async ({ page, diary: _diary }) => {
  await page.getByTestId('clasp').click();
  await page.getByTestId('export-all').click();
  await expect(page.getByRole('alert')).toContainText('Nothing to export');
});
