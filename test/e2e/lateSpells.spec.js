import { expect, test } from './support/fixtures.js';

const OCTOBER_WEEK_TIME = '2027-10-28T12:00:00';

const storePage = (diary, sealedAt, text) => diary.runDevAction('storeSamplePage', { sealedAt, text, isTyped: true });

test.beforeEach(async ({ diary }) => {
  await diary.runDevAction('setClock', '2027-05-20T12:00:00');
  await diary.runDevAction('setTrustLevel', 13);
});

test('acceptance 7: memoria returns the page of 30 days earlier', async ({ page, diary }) => {
  await storePage(diary, '2027-04-20T09:00:00', 'The swallows came back today.');
  await diary.sealTypedPage('memoria');
  await expect(page.getByTestId('effect-memoria')).toBeVisible();
  await expect(page.getByTestId('reply')).toHaveAccessibleName(/20 April.*The swallows came back today/);
});

test('stella plays and ends without a tap', async ({ page, diary }) => {
  await diary.sealTypedPage('stella');
  await expect(page.getByTestId('effect-stars')).toBeVisible();
  await expect(page.getByTestId('effect-stars')).toBeHidden();
});

test('aurum shows the last sentence of the previous page', async ({ page, diary }) => {
  await storePage(diary, '2027-05-19T09:00:00', 'It rained all day. Then the sun came out');
  await diary.sealTypedPage('aurum');
  await expect(page.getByTestId('aurum-text')).toHaveAccessibleName('Then the sun came out');
});

test('aurum asks for a line when there is no previous page', async ({ page, diary }) => {
  await diary.sealTypedPage('aurum');
  await expect(page.getByTestId('aurum-text')).toHaveAccessibleName(/Write me a line/);
});

test('vespers shows the margin notes and then the closing line, offline', async ({ page, context, diary }) => {
  await diary.runDevAction('setClock', OCTOBER_WEEK_TIME);
  await context.setOffline(true);
  await diary.sealTypedPage('vespers');
  await expect(page.getByTestId('voices-notes').locator('path').first()).toHaveAttribute('d', /l/);
  await expect(page.getByTestId('voices-closing-line')).toHaveAccessibleName(/the bell has stopped/);
});

test('vespers shows the notes complete under reduced motion', async ({ page, diary }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await diary.restartApp();
  await diary.runDevAction('setClock', OCTOBER_WEEK_TIME);
  await diary.sealTypedPage('vespers');
  await expect(page.getByTestId('still-frame').getByTestId('voices-notes')).toHaveAccessibleName(/Sewing holding/);
});

test('vespers is ordinary text outside the October week', async ({ page, diary }) => {
  await diary.runDevAction('setClock', '2027-11-01T12:00:00');
  await diary.sealTypedPage('vespers');
  await expect(page.getByTestId('reply')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toMatchObject([{ prose: 'vespers', effectsApplied: [] }]);
});
