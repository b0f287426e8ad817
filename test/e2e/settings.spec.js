import { expect, test } from './support/fixtures.js';
import { getButton, openFromSettings, openSettings } from './support/settings.js';

const confirmErasure = async (page) => {
  await openFromSettings(page, 'Forget me');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Forget me for good').click();
  await page.getByTestId('page-canvas').waitFor();
};

const waitForInstallDeletion = (page, installId) =>
  page.waitForResponse((response) => response.request().method() === 'DELETE' && response.url().endsWith(installId));

test('the writing hand moves the tool tray to the right', async ({ page, diary: _diary }) => {
  await openSettings(page);
  await page.getByTestId('hand-left').click();
  await getButton(page, 'Back to the archive').click();
  await getButton(page, 'Back to the page').click();
  await expect(page.getByTestId('tool-tray')).toBeVisible();
  expect((await page.getByTestId('tool-tray').boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
});

for (const [name, expectedSettings] of [
  ['Sound', { sound: false }],
  ['October candle', { isCandleLitByDefault: false }],
  ['Replies in plain type', { isPlainType: true }],
]) {
  test(`the "${name}" switch is stored`, async ({ page, diary }) => {
    await openSettings(page);
    await page.getByRole('switch', { name }).click();
    expect(await diary.runDevAction('readRecord', 'settings')).toMatchObject(expectedSettings);
  });
}

test('a licence opens to its full text', async ({ page, diary: _diary }) => {
  await openFromSettings(page, 'Licences');
  await page.getByRole('button', { name: 'Pinyon Script' }).click();
  await expect(page.getByTestId('licences-screen')).toContainText('The Pinyon Project Authors');
});

test('acceptance 12: forget me relaunches to an empty first page with trust 0', async ({ page, diary }) => {
  await diary.runDevAction('setTrustLevel', 4);
  await diary.sealTypedPage('I live in York.');
  await expect.poll(async () => (await diary.runDevAction('readRecord', 'memory')).memories).toHaveLength(1);
  await confirmErasure(page);
  await expect(page.getByText('0 of 13')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toEqual([]);
  expect(await diary.runDevAction('readRecord', 'memory')).toMatchObject({ memories: [], summary: '' });
});

test('acceptance 12: forget me creates a new installId', async ({ page, diary }) => {
  const oldInstallId = await diary.runDevAction('readRecord', 'installId');
  await confirmErasure(page);
  expect([oldInstallId, null]).not.toContain(await diary.runDevAction('readRecord', 'installId'));
});

test('acceptance 12: forget me sends the DELETE for the old installId', async ({ page, diary }) => {
  const deletion = waitForInstallDeletion(page, await diary.runDevAction('readRecord', 'installId'));
  await confirmErasure(page);
  expect((await deletion).status()).toBe(204);
});

test('acceptance 12: offline, forget me sends the DELETE on reconnection', async ({ page, context, diary }) => {
  const oldInstallId = await diary.runDevAction('readRecord', 'installId');
  await context.setOffline(true);
  await confirmErasure(page);
  const deletion = waitForInstallDeletion(page, oldInstallId);
  await context.setOffline(false);
  expect((await deletion).status()).toBe(204);
});

test('forget me says that a subscription is not cancelled', async ({ page, diary: _diary }) => {
  await openFromSettings(page, 'Forget me');
  await expect(page.getByText('A subscription is not cancelled')).toBeVisible();
});

test('cancelling at the second step erases nothing', async ({ page, diary }) => {
  await diary.sealTypedPage('hello');
  await openFromSettings(page, 'Forget me');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Keep my diary').click();
  expect(await diary.runDevAction('listEntries')).toHaveLength(1);
});
