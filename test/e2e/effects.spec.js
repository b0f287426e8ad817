import theme from '../../src/styles/theme.js';
import { expect, test } from './support/fixtures.js';

// Longer than the quick exit, so that an effect which is still showing afterwards was not ended.
const EXIT_TIMEOUT_MS = 1200;
const PALM_REJECTION_TIMEOUT_MS = 1200;
const PAGE_CENTRE = [600, 420];
const INK_SELECTOR = `path[fill="${theme.colors.userInk}"]`;

const getAnyEffect = (page) => page.getByTestId(/^effect-/);
const endEffect = (page) => page.getByRole('button', { name: /^End the spell/ }).click();

const castSpells = async (diary, words) => {
  await diary.runDevAction('setTrustLevel', 13);
  await diary.sealTypedPage(words.join('\n'));
};

test('acceptance 4: stella at trust level 0 plays no effect and gets a reply', async ({ page, diary }) => {
  await diary.writeByHand('stella');
  await diary.sealPage();
  await expect(page.getByText('9 of 10 replies left')).toBeVisible();
  await expect(page.getByTestId('reply')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toMatchObject([
    { recognizedText: expect.stringMatching(/^stella$/i), effectsApplied: [] },
  ]);
});

test('acceptance 5: handwritten rain plays its effect and is stored in effectsApplied', async ({ page, diary }) => {
  await diary.writeByHand('rain');
  await diary.sealPage();
  await expect(page.getByTestId('effect-rain')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toMatchObject([{ effectsApplied: ['rain'] }]);
});

test('several spells play in the order written', async ({ page, diary }) => {
  const words = ['gale', 'bloom', 'mist', 'hide', 'moths', 'glow', 'frost', 'fire', 'rain'];
  await castSpells(diary, words);
  for (const word of words) {
    await expect(getAnyEffect(page)).toHaveAttribute('data-testid', `effect-${word}`);
    await endEffect(page);
  }
});

test('an effect ends by itself, and then the ink is absorbed', async ({ page, diary }) => {
  await castSpells(diary, ['glow']);
  await expect(page.getByTestId('effect-glow')).toBeVisible();
  await expect(page.getByTestId('absorbed-word')).toHaveCount(1);
});

test('the desk captions are hidden only while an effect plays', async ({ page, diary }) => {
  const caption = page.getByTestId('desk-caption').first();
  await castSpells(diary, ['glow']);
  await expect(caption).toHaveCSS('opacity', '0');
  await endEffect(page);
  await expect(caption).toHaveCSS('opacity', '1');
});

test('a tap ends an effect', async ({ page, diary }) => {
  await castSpells(diary, ['hide']);
  await page.getByTestId('effect-hide').tap();
  await expect(getAnyEffect(page)).toHaveCount(0);
});

test('a drag does not end an effect', async ({ page, diary }) => {
  await castSpells(diary, ['hide']);
  await diary.swipeFinger([400, 300], [700, 400]);
  await page.waitForTimeout(EXIT_TIMEOUT_MS);
  await expect(page.getByTestId('effect-hide')).toBeVisible();
});

test('a palm under a hovering pen does not end an effect', async ({ page, diary }) => {
  await castSpells(diary, ['hide']);
  await diary.sendTouch('touchStart', PAGE_CENTRE);
  await diary.hoverPen([500, 300]);
  await diary.sendTouch('touchEnd');
  await page.waitForTimeout(EXIT_TIMEOUT_MS);
  await expect(page.getByTestId('effect-hide')).toBeVisible();
});

test('frost melts under the pen', async ({ page, diary }) => {
  await castSpells(diary, ['frost']);
  await diary.pressPen([400, 300]);
  await diary.movePen(PAGE_CENTRE);
  await expect(page.getByTestId('wipe-mark').first()).not.toHaveCSS('opacity', '0');
});

test('a hand wipes the mist instead of turning the page while a pen is in use', async ({ page, diary }) => {
  await diary.hoverPen(PAGE_CENTRE);
  await page.waitForTimeout(PALM_REJECTION_TIMEOUT_MS);
  await castSpells(diary, ['mist']);
  await diary.swipeFinger([950, 400], [200, 400]);
  await expect(page.getByTestId('wipe-mark').nth(5)).not.toHaveCSS('opacity', '0');
});

test('an effect plays offline', async ({ page, diary }) => {
  await diary.runDevAction('setSwitches', { isOffline: true });
  await castSpells(diary, ['bloom']);
  await expect(page.getByTestId('effect-bloom')).toBeVisible();
});

test('nothing moves with reduced motion', async ({ page, diary }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await diary.restartApp();
  await castSpells(diary, ['gale']);
  const stillFrame = page.getByTestId('effect-gale').getByTestId('still-frame');
  await expect(stillFrame).toHaveCSS('opacity', '1');
  const expectedMarkup = await stillFrame.innerHTML();
  await page.waitForTimeout(500);
  expect(await stillFrame.innerHTML()).toBe(expectedMarkup);
});

test('fire leaves a blank sheet', async ({ page, diary }) => {
  await castSpells(diary, ['fire']);
  await endEffect(page);
  await expect(getAnyEffect(page)).toHaveCount(0);
  await expect(page.getByTestId('absorbed-word')).toHaveCount(0);
});

test('fire does not change the stored page', async ({ page, diary }) => {
  await diary.runDevAction('setTrustLevel', 3);
  await diary.writeByHand('fire');
  const { strokes } = await diary.runDevAction('readDraft');
  await diary.sealPage();
  await page.getByTestId('effect-fire').waitFor();
  const expectedEntries = await diary.runDevAction('listEntries');
  await expect(getAnyEffect(page)).toHaveCount(0);
  await diary.restartApp();
  await diary.swipeFinger([8, 620], [900, 620]);
  const inkPathData = await page.getByTestId('review-sheet').locator(INK_SELECTOR).getAttribute('d');
  expect(inkPathData.match(/M/g)).toHaveLength(strokes.length);
  expect(await diary.runDevAction('listEntries')).toEqual(expectedEntries);
});
