import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

// Local times, in the browser's time zone.
const OCTOBER_EVENING = '2027-10-25T19:00:00';
const MINUTE_MS = 60_000;

const getCenter = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

const expectCandleSnuffed = async (page) => {
  await expect(page.getByTestId('candle')).toHaveAccessibleName('Light the candle');
  await expect(page.getByTestId('candlelight')).toHaveCount(0);
};

test('acceptance 10: candlelight shows on 25 October at 19:00, and a tap holds daylight until midnight', async ({ page, diary }) => {
  await diary.runDevAction('setClock', OCTOBER_EVENING);
  await expect(page.getByTestId('candlelight')).toBeVisible();

  await page.getByTestId('candle').click();
  await diary.runDevAction('setClock', '2027-10-25T23:55:00');
  await diary.restartApp();
  await expectCandleSnuffed(page);

  await diary.runDevAction('setClock', '2027-10-26T19:00:00');
  await expect(page.getByTestId('candlelight')).toBeVisible();
});

test.describe('as time passes', () => {
  test('candlelight begins at 18:00 while the app is open', async ({ page, diary }) => {
    await page.clock.install();
    await diary.runDevAction('setClock', '2027-10-24T17:59:00');
    await expect(page.getByTestId('candle')).toHaveCount(0);
    await page.clock.fastForward(MINUTE_MS);
    await expect(page.getByTestId('candlelight')).toBeVisible();
  });

  test('the candle is removed at midnight while the app is open', async ({ page, diary }) => {
    await page.clock.install();
    await diary.runDevAction('setClock', '2027-10-31T23:59:00');
    await expect(page.getByTestId('candlelight')).toBeVisible();
    await page.clock.fastForward(MINUTE_MS);
    await expect(page.getByTestId(/^candle/)).toHaveCount(0);
  });

  test('candlelight begins on return from the background', async ({ page, diary }) => {
    await page.clock.install();
    await diary.runDevAction('setClock', '2027-10-25T17:00:00');
    // Unlike fastForward, this fires no timers, as in a suspended app.
    await page.clock.setSystemTime(Date.now() + 120 * MINUTE_MS);
    await expect(page.getByTestId('candle')).toHaveCount(0);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByTestId('candlelight')).toBeVisible();
  });
});

test.describe('on an October evening', () => {
  test.beforeEach(async ({ page, diary }) => {
    await diary.runDevAction('setClock', OCTOBER_EVENING);
    await page.getByTestId('candlelight').waitFor();
  });

  test('a second tap relights the candle', async ({ page }) => {
    await page.getByTestId('candle').click();
    await page.getByRole('button', { name: 'Light the candle' }).click();
    await expect(page.getByTestId('candlelight')).toBeVisible();
  });

  test('the candle is unlit when the Settings default is off', async ({ page, diary }) => {
    await page.getByTestId('clasp').click();
    await page.getByTestId('settings').click();
    await page.getByRole('switch', { name: 'October candle' }).click();
    await diary.restartApp();
    await expectCandleSnuffed(page);
  });

  test('the pen writes through the candlelight', async ({ diary }) => {
    await diary.drawStrokes([[[300, 300], [340, 320], [380, 300]]]);
    expect((await diary.runDevAction('readDraft')).strokes).toHaveLength(1);
  });

  test('a palm does not snuff the candle', async ({ page, diary }) => {
    await diary.pressPen([300, 300]);
    await diary.sendTouch('touchStart', getCenter(await page.getByTestId('candle').boundingBox()));
    await diary.sendTouch('touchEnd');
    await diary.liftPen([320, 300]);
    expect((await diary.runDevAction('readRecord', 'settings')).candleHeldDate).toBeNull();
  });

  test('left-handed mode mirrors the candle', async ({ page, diary }) => {
    const getCandleX = async () => getCenter(await page.getByTestId('candle').boundingBox())[0];
    const expectedX = VIEWPORTS.landscape.width - await getCandleX();
    const settings = await diary.runDevAction('readRecord', 'settings');
    await diary.runDevAction('writeRecord', 'settings', { ...settings, hand: 'left' });
    await expect.poll(getCandleX).toBeCloseTo(expectedX, 0);
  });

  for (const [reducedMotion, isFlickerExpected] of [['no-preference', true], ['reduce', false]]) {
    test(`the light ${isFlickerExpected ? 'flickers' : 'is still under reduced motion'}`, async ({ page, diary }) => {
      await page.emulateMedia({ reducedMotion });
      await page.clock.install();
      await diary.restartApp();
      const getOpacity = () => page.getByTestId('candlelight').evaluate(({ style }) => style.opacity);
      const initialOpacity = await getOpacity();
      await page.clock.runFor(500);
      expect(await getOpacity() !== initialOpacity).toBe(isFlickerExpected);
    });
  }

  test('the page has no serious axe violations', async ({ page }) => {
    expect(await listSeriousAxeViolations(page)).toEqual([]);
  });
});
