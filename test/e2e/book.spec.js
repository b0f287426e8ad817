import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

const STROKE = [[300, 200, 0.5], [350, 220, 0.5], [400, 200, 0.5]];

const turnPage = async ({ page, diary }, startX, endX) => {
  await diary.dragFinger([startX, 620], [endX, 620]);
  await expect(page.getByTestId('page-curl')).toBeVisible();
  await diary.sendTouch('touchEnd');
  await expect(page.getByTestId('page-curl')).toBeHidden();
};
const turnBackward = (fixtures) => turnPage(fixtures, 10, 700);
const turnForward = (fixtures) => turnPage(fixtures, 1185, 500);

const storePages = async (diary) => {
  await diary.runDevAction('storeSamplePage', { sealedAt: '2026-10-30T12:00', text: 'older', reply: 'First reply.' });
  await diary.runDevAction('storeSamplePage', { sealedAt: '2026-12-02T12:00', text: 'newer', reply: 'Second reply.' });
};

test('swipes leaf back through earlier pages', async ({ page, diary }) => {
  await storePages(diary);
  await turnBackward({ page, diary });
  await expect(page.getByTestId('review-reply')).toHaveAccessibleName('Second reply.');
  await turnBackward({ page, diary });
  await expect(page.getByTestId('review-reply')).toHaveAccessibleName('First reply.');
});

test('unsealed ink is still there after leafing back and forward', async ({ page, diary }) => {
  await storePages(diary);
  await diary.runDevAction('addDraftStrokes', [STROKE]);
  await turnBackward({ page, diary });
  await turnForward({ page, diary });
  await expect(page.getByTestId('page-canvas').locator('path:not([fill-opacity])')).toHaveCount(1);
});

test('a swipe from an answered page turns to a fresh one', async ({ page, diary }) => {
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('reply-unwelcome')).toBeVisible();
  await turnForward({ page, diary });
  await expect(page.getByText('Tap to seal')).toBeVisible();
});

test('a short, slow swipe springs back', async ({ page, diary }) => {
  await storePages(diary);
  await turnPage({ page, diary }, 10, 60);
  await expect(page.getByText('Tap to seal')).toBeVisible();
});

test('left-handed mode mirrors the desk', async ({ page, diary }) => {
  const settings = await diary.runDevAction('readRecord', 'settings');
  await diary.runDevAction('writeRecord', 'settings', { ...settings, hand: 'left' });
  expect((await page.getByTestId('tool-tray').boundingBox()).x).toBeGreaterThan(1000);
  expect((await page.getByTestId('clasp').boundingBox()).x).toBe(0);
});

for (const controlId of ['ribbon', 'hook', 'clasp']) {
  test(`the ${controlId} moves under a hovering pen`, async ({ page, diary }) => {
    const art = page.getByTestId(controlId).locator('svg');
    const restingBox = await art.boundingBox();
    await diary.hoverPen([restingBox.x + restingBox.width / 2, restingBox.y + restingBox.height / 2]);
    await expect.poll(() => art.boundingBox()).not.toEqual(restingBox);
  });
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the diary page has no serious accessibility violation in ${viewportName}`, async ({ page, diary }) => {
    await page.setViewportSize(viewport);
    await diary.typeText('hello');
    expect(await listSeriousAxeViolations(page)).toEqual([]);
    await diary.sealPage();
    await expect(page.getByTestId('reply')).toBeVisible();
    expect(await listSeriousAxeViolations(page)).toEqual([]);
  });
}
