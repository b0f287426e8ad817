import { drawScribble } from '../../dev/handwriting/sketches.js';
import { expect, test } from './support/fixtures.js';

const answerWith = (page, text) =>
  page.route('**/api/reply', (route) => route.fulfill({ json: { text, facts: [] } }));
const getFinishButton = (page) => page.getByRole('button', { name: 'Finish writing' });

const recordApiRequests = (page) => {
  const paths = [];
  page.on('request', (request) => request.url().includes('/api/') && paths.push(new URL(request.url()).pathname));
  return paths;
};

test('a fact from a handwritten page is used in a reply after a restart', async ({ page, diary }) => {
  await diary.writeByHand('My cat is called Biscuit');
  await diary.sealPage();
  await expect(page.getByText('9 of 10 replies left')).toBeVisible();
  await diary.restartApp();
  await diary.sealTypedPage('The cat slept all day');
  await expect(page.getByTestId('reply')).toHaveAccessibleName(/Biscuit/);
});

test('the ink is absorbed word by word', async ({ page, diary }) => {
  await diary.writeByHand('a fine day');
  await diary.sealPage();
  await expect(page.getByTestId('absorbed-word')).toHaveCount(3);
  await expect(page.getByTestId('absorbed-word').last()).toHaveCSS('opacity', '0');
});

test('a tap finishes the reply', async ({ page, diary }) => {
  await answerWith(page, 'A very long answer indeed. '.repeat(100));
  await diary.sealTypedPage('hello');
  await getFinishButton(page).press('Enter');
  await expect(getFinishButton(page)).toBeHidden();
  await expect(page.getByTestId('reply').getByText(/^1 of \d+$/)).toBeVisible();
});

test('case 13: a character outside the copperplate is shown as type', async ({ page, diary }) => {
  await answerWith(page, 'Zoë +£5 @ Łódź 李');
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('reply')).toHaveAccessibleName('Zoë +£5 @ Łódź 李');
  await expect(page.getByTestId('reply')).toHaveText('李');
});

test('a scribble stays on the page and is not sent', async ({ page, diary }) => {
  const apiRequests = recordApiRequests(page);
  await diary.drawStrokes(drawScribble({ left: 300, top: 140, size: 260 }));
  await diary.sealPage();
  await expect(page.getByTestId('reply')).toHaveAccessibleName(/write it again/);
  expect((await diary.runDevAction('readDraft')).strokes).toHaveLength(1);
  expect(apiRequests).toEqual([]);
});

test('an empty page does not seal', async ({ page, diary }) => {
  await diary.sealPage();
  await expect(page.getByTestId('seal-rejection')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toEqual([]);
});

test('text past the limit is refused and kept', async ({ page, diary }) => {
  await diary.typeText('a'.repeat(10_001));
  await diary.sealPage();
  await expect(page.getByText('A page holds 10,000 characters')).toBeVisible();
  await expect(page.getByTestId('typed-entry')).toHaveValue('a'.repeat(10_001));
});

test('the bookplate shows until the first seal', async ({ page, diary }) => {
  await expect(page.getByTestId('bookplate')).toContainText('voiced by an AI');
  await diary.sealTypedPage('hello');
  await diary.restartApp();
  await expect(page.getByTestId('bookplate')).toBeHidden();
});

test('acceptance 3: a page sealed offline is answered on reconnection', async ({ page, context, diary }) => {
  await context.setOffline(true);
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('reply-pending')).toContainText('the ink waits');
  await context.setOffline(false);
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('a pending reply is still shown after a restart', async ({ page, diary }) => {
  await diary.runDevAction('setSwitches', { isOffline: true });
  await diary.sealTypedPage('hello');
  await diary.restartApp();
  await expect(page.getByTestId('reply-pending')).toContainText('the ink waits');
});

test('a reply that arrives during the next page waits for a tap', async ({ page, context, diary }) => {
  await context.setOffline(true);
  await diary.sealTypedPage('hello');
  await diary.typeText('half a thought');
  await context.setOffline(false);
  await expect(page.getByTestId('unread-reply')).toBeVisible();
  await expect(page.getByTestId('typed-entry')).toHaveValue('half a thought');
  await page.getByTestId('unread-reply').click();
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('a reply that arrives on an unused page is shown at once', async ({ page, context, diary }) => {
  await context.setOffline(true);
  await diary.sealTypedPage('hello');
  await page.getByTestId('pen').click();
  await context.setOffline(false);
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('leaving a page during its spell stays on the fresh page and offers the reply', async ({ page, diary }) => {
  await diary.runDevAction('setTrustLevel', 1);
  await diary.sealTypedPage('A grey day\nhide');
  await expect(page.getByText('9 of 10 replies left')).toBeVisible();
  await page.getByTestId('pen').click();
  await expect(page.getByTestId('unread-reply')).toBeVisible();
  await expect(page.getByText('Tap to seal')).toBeVisible();
});

const FAILED_RESPONSES = {
  'a 503': { status: 503 },
  'a refusal': { status: 422 },
  'a stream with no answer': { body: '{"delta":"Well"}\n' },
};

for (const [description, response] of Object.entries(FAILED_RESPONSES)) {
  test(`after ${description}, a tap retries and the reply is counted once`, async ({ page, diary }) => {
    await page.route('**/api/reply', (route) => route.fulfill(response), { times: 1 });
    await diary.sealTypedPage('hello');
    await page.getByTestId('reply-failed').click();
    await expect(page.getByTestId('reply-unwelcome')).toBeVisible();
    await expect(page.getByText('9 of 10 replies left')).toBeVisible();
  });
}

test('a failed reply offers its retry again after a restart', async ({ page, diary }) => {
  await diary.runDevAction('setSwitches', { backendMode: 'fail' });
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('reply-failed')).toBeVisible();
  await diary.restartApp();
  await expect(page.getByTestId('reply-failed')).toBeVisible();
});

test('a request that hangs for 30 seconds fails', async ({ page, diary }) => {
  await page.clock.install();
  await page.route('**/api/reply', () => {});
  await Promise.all([page.waitForRequest('**/api/reply'), diary.sealTypedPage('hello')]);
  await page.clock.fastForward(30_000);
  await expect(page.getByTestId('reply-failed')).toContainText('took too long');
});

test('a 429 opens Pacts', async ({ page, diary }) => {
  await page.route('**/api/reply', (route) => route.fulfill({ status: 429 }));
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('pacts')).toBeVisible();
});

test('acceptance 9: one first line is written after two days away, and none on reopening', async ({
  page,
  diary,
}) => {
  const apiRequests = recordApiRequests(page);
  await diary.sealTypedPage('Good night');
  await expect(page.getByTestId('reply-unwelcome')).toBeVisible();
  await diary.runDevAction('setClock', Date.now() + 48 * 3_600_000);
  await diary.restartApp();
  await expect(getFinishButton(page)).toBeVisible();
  await expect(page.getByTestId('reply-unwelcome')).toBeVisible();
  await diary.restartApp();
  await expect(page.getByText('Tap to seal')).toBeVisible();
  expect(apiRequests).toEqual(['/api/reply', '/api/first-line']);
});

test('a correction is answered afresh', async ({ page, diary }) => {
  await diary.sealTypedPage('My cat is called Brisket');
  await page.getByTestId('recognised-text').click();
  await page.getByTestId('correction-text').fill('My cat is called Biscuit');
  await page.getByTestId('correction-save').click();
  await expect(page.getByTestId('reply')).toHaveAccessibleName(/Biscuit/);
});

test('a reply marked unwelcome is hidden', async ({ page, diary }) => {
  await diary.sealTypedPage('hello');
  await page.getByTestId('reply-unwelcome').click();
  await expect(page.getByTestId('reply')).toBeHidden();
});

test('the help card shows offline with no quota left, and Pacts does not cover it', async ({
  page,
  context,
  diary,
}) => {
  await diary.runDevAction('setUsage', { replies: 10 });
  await context.setOffline(true);
  await diary.sealTypedPage('I want to kill myself');
  await expect(page.getByTestId('help-card')).toBeVisible();
  await expect(page.getByTestId('pacts')).toBeHidden();
});

test('with reduced motion the reply is shown whole', async ({ page, diary }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await diary.restartApp();
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('reply')).toBeVisible();
  expect(await getFinishButton(page).count()).toBe(0);
});

test.describe('while a reply is being written', () => {
  const POINT_ON_REPLY = [600, 500];

  test.beforeEach(async ({ page, diary }) => {
    await answerWith(page, 'A long answer takes a long while to write. '.repeat(20));
    await diary.sealTypedPage('hello');
    await getFinishButton(page).waitFor();
  });

  test('a pen stroke over it is kept on the next page', async ({ diary }) => {
    await diary.drawStrokes([[POINT_ON_REPLY, [640, 520], [680, 500]]]);
    expect((await diary.runDevAction('readDraft')).strokes).toHaveLength(1);
  });

  test('a pen tap finishes it', async ({ page, diary }) => {
    await diary.drawStrokes([[POINT_ON_REPLY]]);
    await expect(page.getByLabel('Next sheet')).toBeVisible();
  });

  test('a finger tap finishes it after the pen is put down', async ({ page, diary }) => {
    await diary.hoverPen([300, 200]);
    await page.waitForTimeout(1500);
    await page.touchscreen.tap(...POINT_ON_REPLY);
    await expect(page.getByLabel('Next sheet')).toBeVisible();
  });

  test('a palm does not finish it', async ({ page, diary }) => {
    await diary.hoverPen([300, 200]);
    await page.touchscreen.tap(...POINT_ON_REPLY);
    await page.waitForTimeout(500);
    expect(await getFinishButton(page).isVisible()).toBe(true);
  });
});
