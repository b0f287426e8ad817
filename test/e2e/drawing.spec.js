import { mean } from 'es-toolkit';
import { decode } from 'fast-png';
import { drawSailingBoat } from '../../dev/handwriting/sketches.js';
import { expect, test } from './support/fixtures.js';

const BOAT = drawSailingBoat({ left: 400, top: 260, size: 360 });
const TRIANGLE = [[[400, 500], [500, 300]], [[500, 300], [600, 500]], [[600, 500], [400, 500]]];

const addSketch = async (page, diary) => {
  await page.getByTestId('quill').click();
  await diary.runDevAction('addDraftStrokes', BOAT);
};

const castAwaken = async (page, diary, tier = 'pact') => {
  await diary.runDevAction('setTier', tier);
  await diary.runDevAction('setTrustLevel', 4);
  await addSketch(page, diary);
  await diary.sealTypedPage('awaken');
};

const listTransforms = (container) => container.getByTestId('sketch-sprite')
  .evaluateAll((sprites) => sprites.map((sprite) => getComputedStyle(sprite).transform));

const expectIndependentMotion = async (container) => {
  await expect.poll(async () => new Set(await listTransforms(container)).size).toBeGreaterThan(BOAT.length);
  const earlierTransforms = await listTransforms(container);
  await expect.poll(() => listTransforms(container)).not.toEqual(earlierTransforms);
};

test('Show him posts a PNG of dark ink on an opaque light ground', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await page.getByTestId('quill').click();
  await diary.drawStrokes(TRIANGLE);
  const responsePromise = page.waitForResponse('**/api/drawing');
  await page.getByTestId('show-him').click();
  const response = await responsePromise;
  const { data, channels } = decode(Buffer.from(response.request().postDataJSON().png, 'base64'));
  expect(response.status()).toBe(200);
  expect(channels).toBe(1);
  expect(mean([...data])).toBeGreaterThan(200);
  expect(data.some((luminance) => luminance < 60)).toBe(true);
});

test('a failed description can be retried', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await page.route('**/api/drawing', (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await addSketch(page, diary);
  await page.getByTestId('show-him').click();
  await page.getByTestId('reply-failed').click();
  await expect.poll(() => diary.runDevAction('listEntries'))
    .toMatchObject([{ replies: [{ kind: 'drawingComment', status: 'written' }] }]);
});

test('on the free tier Show him opens Pacts and keeps the sketch', async ({ page, diary }) => {
  await addSketch(page, diary);
  await page.getByTestId('show-him').click();
  await page.getByTestId('pacts').getByTestId('back').click();
  expect((await diary.runDevAction('readDraft')).strokes).toHaveLength(BOAT.length);
});

test('a purchase finishes Show him', async ({ page, diary }) => {
  await addSketch(page, diary);
  await page.getByTestId('show-him').click();
  await page.getByTestId('purchase-pact').click();
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('a purchase finishes awaken', async ({ page, diary }) => {
  await castAwaken(page, diary, 'free');
  await page.getByTestId('purchase-pact').click();
  await expect(page.getByTestId('effect-animate')).toBeVisible();
});

test('awaken moves the parts of the sketch independently until a tap', async ({ page, diary }) => {
  await castAwaken(page, diary);
  await expectIndependentMotion(page.getByTestId('effect-animate'));
  await page.getByTestId('effect-animate').click();
  await expect(page.getByTestId('effect-animate')).toBeHidden();
});

test('an awakened sketch stays alive in the archive', async ({ page, diary }) => {
  await castAwaken(page, diary);
  await page.getByTestId('clasp').click();
  await expectIndependentMotion(page.getByTestId('archive').getByTestId('living-sketch'));
});

test('an awakened sketch is static in the archive under reduced motion', async ({ page, diary }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await diary.restartApp();
  await castAwaken(page, diary);
  await page.getByTestId('clasp').click();
  const sketch = page.getByTestId('archive').getByTestId('living-sketch');
  await sketch.getByTestId('sketch-sprite').first().waitFor();
  const earlierTransforms = await listTransforms(sketch);
  await page.waitForTimeout(500);
  expect(await listTransforms(sketch)).toEqual(earlierTransforms);
});
