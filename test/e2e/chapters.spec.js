import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

const openChapter = async (page, chapterNo) => {
  await page.getByTestId('hook').click();
  await page.getByTestId(`chapter-${chapterNo}`).click();
};

const selectOptions = async (page, optionIndices) => {
  for (const optionIndex of optionIndices) {
    const option = page.getByTestId('choice').nth(optionIndex);
    await option.waitFor();
    const selectedCount = await page.getByTestId('selected-choice').count();
    await option.click();
    await expect(page.getByTestId('selected-choice')).toHaveCount(selectedCount + 1);
  }
};

const closeReader = (page) => page.getByTestId('reader').getByTestId('back').click();

test.beforeEach(({ diary }) => diary.runDevAction('setClock', '2027-03-01T12:00'));

test('acceptance 8: on the free tier, chapter 2 is locked and offers the Pacts', async ({ page }) => {
  await page.getByTestId('hook').click();
  await expect(page.getByTestId('chapter-2')).toContainText('Opens with either pact');
  await page.getByTestId('chapter-2').click();
  await expect(page.getByTestId('pacts')).toBeVisible();
});

test('a purchase opens the chapter that led to the Pacts', async ({ page }) => {
  await openChapter(page, 1);
  await selectOptions(page, [0, 0, 0]);
  await page.getByTestId('next-chapter').click();
  await page.getByTestId('purchase-pact').click();
  await expect(page.getByRole('heading', { name: 'The Returned Volume' })).toBeVisible();
});

test('a chapter that is out of order names the one to finish first', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await openChapter(page, 3);
  await expect(page.getByRole('alert')).toContainText('Finish “The Night Desk” first.');
});

test('a choice changes a passage of the next chapter', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await openChapter(page, 1);
  await selectOptions(page, [0, 0, 1]);
  await page.getByTestId('next-chapter').click();
  await selectOptions(page, [0, 0]);
  await expect(page.getByTestId('reader-text')).toContainText('she could not read pencil');
});

test('a chapter can be completed offline', async ({ page, diary }) => {
  await diary.runDevAction('setSwitches', { isOffline: true });
  await openChapter(page, 1);
  await selectOptions(page, [0, 0, 0]);
  await closeReader(page);
  await expect(page.getByTestId('chapter-1')).toContainText('Told');
});

test('the reader resumes at the same paragraph after a restart', async ({ page, diary }) => {
  await openChapter(page, 1);
  await selectOptions(page, [1, 1, 0]);
  const paragraph = page.getByText('Towards five the rain stopped');
  await expect(page.getByTestId('decision').last()).toBeInViewport();
  await paragraph.click();
  await paragraph.evaluate((element) => element.scrollIntoView());
  await closeReader(page);
  await diary.restartApp();
  await openChapter(page, 1);
  await expect(paragraph).toBeInViewport();
});

test('reading a chapter again leaves the next one unlocked', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await openChapter(page, 1);
  await selectOptions(page, [0, 0, 0]);
  await page.getByRole('button', { name: 'Read it again' }).click();
  await selectOptions(page, [1]);
  await closeReader(page);
  await expect(page.getByTestId('chapter-2')).toContainText('Ready to be told');
});

test('a pact that expires mid-chapter loses no progress', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact', '2027-03-01T13:00:00Z');
  await openChapter(page, 1);
  await selectOptions(page, [0, 0, 0]);
  await page.getByTestId('next-chapter').click();
  await selectOptions(page, [2]);
  await diary.runDevAction('setClock', '2027-03-01T14:00');
  await selectOptions(page, [1]);
  await closeReader(page);
  await expect(page.getByTestId('chapter-2')).toContainText('Resumes with either pact');

  await diary.runDevAction('setTier', 'pact');
  await page.getByTestId('chapter-2').click();
  await expect(page.getByTestId('selected-choice')).toContainText(['Good evening', 'What it was like in there']);
});

for (const [time, expectedCount] of [['10-23T23:50', 0], ['10-24T00:00', 3], ['10-31T23:50', 3], ['11-01T00:00', 0]]) {
  test(`the list has ${expectedCount} October memories at ${time}`, async ({ page, diary }) => {
    await diary.runDevAction('setClock', `2027-${time}`);
    await page.getByTestId('hook').click();
    await page.getByTestId('chapter-1').waitFor();
    await expect(page.getByRole('button', { name: /^October memory/ })).toHaveCount(expectedCount);
  });
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(viewportName, () => {
    test.use({ viewport, reducedMotion: 'reduce' });

    test('the chapter list has no serious axe violation', async ({ page }) => {
      await page.getByTestId('hook').click();
      await page.getByTestId('chapter-1').waitFor();
      expect(await listSeriousAxeViolations(page)).toEqual([]);
    });

    test('the reader has no serious axe violation', async ({ page }) => {
      await openChapter(page, 1);
      await selectOptions(page, [0]);
      expect(await listSeriousAxeViolations(page)).toEqual([]);
    });
  });
}
