import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

const HARBOUR_PAGE = { sealedAt: '2027-01-05T21:14:00', text: 'I walked to the harbour', reply: 'A harbour, you say?' };

const openArchive = (page) => page.getByTestId('clasp').click();

const openSampleArchive = async (page, diary) => {
  await diary.runDevAction('loadSampleDiary');
  await openArchive(page);
};

const openHarbourPage = async (page, diary) => {
  await diary.runDevAction('storeSamplePage', HARBOUR_PAGE);
  await openArchive(page);
  await page.getByTestId('archive-page').click();
};

test('acceptance 1: a handwritten hello is absorbed, answered and archived', async ({ page, diary }) => {
  await diary.writeByHand('hello');
  await Promise.all([page.getByTestId('absorbed-word').first().waitFor({ state: 'attached' }), diary.sealPage()]);
  await expect(page.getByTestId('reply')).toHaveAttribute('aria-label', /\w+/);
  await openArchive(page);
  await expect(page.getByTestId('archive-page')).toHaveText([/hello/i]);
  await expect(page.getByText(/^1 page since/)).toBeVisible();
});

test('an empty archive leads back to the page', async ({ page, diary: _diary }) => {
  await openArchive(page);
  await page.getByTestId('archive-empty').getByLabel('Write a page').click();
  await expect(page.getByTestId('page-canvas')).toBeVisible();
});

test('a first line is listed, but not as a page', async ({ page, diary }) => {
  await diary.sealTypedPage('hello');
  await page.getByTestId('reply').waitFor();
  await diary.runDevAction('setClock', Date.now() + 3 * 24 * 3_600_000);
  await diary.restartApp();
  await openArchive(page);
  await expect(page.getByTestId('archive-first-line')).toContainText('He wrote first');
  await expect(page.getByTestId('archive-page')).toHaveCount(1);
});

test('scrolling reaches the oldest page without mounting every card', async ({ page, diary }) => {
  await diary.runDevAction('storeBulkPages', { pageCount: 90, vocabulary: ['tide'] });
  await diary.runDevAction('storeSamplePage', { sealedAt: '2001-01-01T12:00:00', text: 'The oldest', isTyped: true });
  await openArchive(page);
  await expect.poll(async () => {
    await page.getByTestId('archive-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    return page.getByTestId('archive-page').last().textContent();
  }, { intervals: [100], timeout: 40_000 }).toContain('The oldest');
  await expect.poll(() => page.getByTestId('archive-page').count()).toBeLessThan(45);
});

test('case 9: "cafe" finds and highlights "café" after a restart', async ({ page, diary }) => {
  await diary.runDevAction('storeSamplePage', HARBOUR_PAGE);
  await diary.sealTypedPage('Żółć café 李 🙂');
  await diary.restartApp();
  await openArchive(page);
  await page.getByTestId('archive-search').pressSequentially('cafe');
  await expect(page.getByTestId('archive-page')).toHaveText([/Żółć café 李 🙂/]);
  await expect(page.getByTestId('search-match')).toHaveText('café');
});

test('a search without a match offers the whole archive again', async ({ page, diary }) => {
  await openSampleArchive(page, diary);
  await page.getByTestId('archive-search').fill('zeppelin');
  await page.getByTestId('archive-no-match').getByLabel('Show every page').click();
  await expect(page.getByTestId('archive-page')).toHaveCount(9);
});

test('a page opens with its ink, text and reply', async ({ page, diary }) => {
  await openHarbourPage(page, diary);
  await expect(page.getByTestId('archive-ink').locator('path')).toBeVisible();
  await expect(page.getByTestId('archive-text')).toHaveText(HARBOUR_PAGE.text);
  await expect(page.getByTestId('archive-reply')).toHaveAttribute('aria-label', HARBOUR_PAGE.reply);
});

test('an animated sketch is animated in its thumbnail and in the page view', async ({ page, diary }) => {
  await diary.runDevAction('storeSamplePage', { sealedAt: HARBOUR_PAGE.sealedAt, isSketch: true, isAnimated: true });
  await openArchive(page);
  await page.getByTestId('archive-page').filter({ has: page.getByTestId('living-sketch') }).click();
  const sketch = page.getByTestId('archive-ink').getByTestId('living-sketch');
  const initialMarkup = await sketch.innerHTML();
  await expect.poll(() => sketch.innerHTML()).not.toBe(initialMarkup);
});

test('a reply can be replayed', async ({ page, diary }) => {
  await openHarbourPage(page, diary);
  await page.getByTestId('archive-replay').click();
  await expect(page.getByLabel('Finish writing')).toBeVisible();
});

test('a hidden reply is left off its card', async ({ page, diary }) => {
  await openHarbourPage(page, diary);
  await page.getByTestId('archive-hide-reply').click();
  await page.getByLabel('Back to the archive').click();
  await expect(page.getByTestId('archive-page')).toContainText('Reply hidden');
  await expect(page.getByTestId('archive-page')).not.toContainText(HARBOUR_PAGE.reply);
});

test('a failed reply can be retried from the archive', async ({ page, diary }) => {
  await page.route('**/api/reply', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await diary.sealTypedPage('hello');
  await openArchive(page);
  await page.getByTestId('archive-page').filter({ hasText: 'Unanswered' }).click();
  await page.getByTestId('archive-page-view').getByTestId('reply-failed').click();
  await expect(page.getByTestId('archive-reply')).toBeVisible();
});

test('a deleted page leaves the search results', async ({ page, diary }) => {
  await openSampleArchive(page, diary);
  await page.getByTestId('archive-search').fill('sister');
  await page.getByTestId('archive-page').filter({ hasText: 'harbour' }).click();
  await page.getByTestId('delete-page').click();
  await page.getByTestId('delete-page-confirm').click();
  await expect(page.getByTestId('archive-page').filter({ visible: true })).toHaveText([/honey/]);
});

test('declining the confirmation keeps the page', async ({ page, diary }) => {
  await openHarbourPage(page, diary);
  await page.getByTestId('delete-page').click();
  await page.getByTestId('delete-page-cancel').click();
  expect(await diary.runDevAction('listEntries')).toHaveLength(1);
});

test('a page with a damaged record can be deleted', async ({ page, diary }) => {
  const pageId = await diary.runDevAction('storeSamplePage', HARBOUR_PAGE);
  await page.evaluate((id) => localStorage.setItem(Object.keys(localStorage).find((key) => key.endsWith(id)), '{'), pageId);
  await diary.restartApp();
  await openArchive(page);
  await page.getByTestId('archive-page').filter({ hasText: 'could not be read' }).click();
  await page.getByTestId('delete-page').click();
  await page.getByTestId('delete-page-confirm').click();
  await expect(page.getByTestId('archive-empty')).toBeVisible();
});

test('a page with a corrupt ink file keeps its text', async ({ page, diary }) => {
  const pageId = await diary.runDevAction('storeSamplePage', HARBOUR_PAGE);
  await page.evaluate((path) => new Promise((resolve) => {
    indexedDB.open('inkwake-files').onsuccess = ({ target }) => {
      target.result.transaction('files', 'readwrite').objectStore('files').put(new Uint8Array(9), path).onsuccess = resolve;
    };
  }), `ink/${pageId}.ink`);
  await openArchive(page);
  await page.getByTestId('archive-page').click();
  await expect(page.getByTestId('archive-damaged-ink')).toBeVisible();
  await expect(page.getByTestId('archive-text')).toHaveText(HARBOUR_PAGE.text);
});

const listUnreachableButtons = (screen) => screen.getByRole('button').evaluateAll((buttons) => buttons
  .filter((button) => {
    const { left, right, width, height } = button.getBoundingClientRect();
    return left < 0 || right > window.innerWidth || Math.min(width, height) < 44;
  })
  .map((button) => button.ariaLabel ?? button.textContent));

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the list and the page view are accessible in ${viewportName}`, async ({ page, diary }) => {
    await page.setViewportSize(viewport);
    await openSampleArchive(page, diary);
    expect(await listSeriousAxeViolations(page)).toEqual([]);
    expect(await listUnreachableButtons(page.getByTestId('archive'))).toEqual([]);
    await page.getByTestId('archive-page').first().click();
    await page.getByTestId('archive-reply').waitFor();
    expect(await listSeriousAxeViolations(page)).toEqual([]);
    expect(await listUnreachableButtons(page.getByTestId('archive-page-view'))).toEqual([]);
  });
}
