import { expect, test } from './support/fixtures.js';
import { getButton, openFromSettings, openSettings } from './support/settings.js';

const openPacts = (page) => openFromSettings(page, 'See the pacts');

const setBillingMode = (diary, billingMode) => diary.runDevAction('setSwitches', { billingMode });

const sealWithoutQuota = async (diary) => {
  await diary.runDevAction('setUsage', { replies: 10 });
  await diary.sealTypedPage('One page more');
};

const readReplyStatus = async (diary) => (await diary.runDevAction('listEntries'))[0].replies[0].status;

test('acceptance 2: the eleventh page of a free day is saved and opens the paywall', async ({ page, diary }) => {
  await sealWithoutQuota(diary);
  await expect(page.getByTestId('pacts')).toContainText('Today’s ink is spent');
  expect(await diary.runDevAction('listEntries')).toMatchObject([{ recognizedText: 'One page more' }]);
});

test('a purchase returns to the page and requests its reply', async ({ page, diary }) => {
  await sealWithoutQuota(diary);
  await page.getByTestId('purchase-pact').click();
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('a restore returns to the page and requests its reply', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await diary.runDevAction('writeRecord', 'entitlement', null);
  await sealWithoutQuota(diary);
  await getButton(page, 'Restore').click();
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('leaving without a purchase requests no reply', async ({ page, diary }) => {
  await sealWithoutQuota(diary);
  await getButton(page, 'Not now').click();
  expect(await readReplyStatus(diary)).toBe('failed');
});

test('a 429 says that a pact does not lift the limit', async ({ page, diary }) => {
  await diary.runDevAction('setSwitches', { backendMode: 'limit' });
  await diary.sealTypedPage('hello');
  await expect(page.getByTestId('paywall-reason')).toContainText('A pact does not lift this limit');
});

for (const [tier, period, expectedTerms] of [
  ['pact', 'month', '£3.99 a month, billed today. Renews every month'],
  ['pact', 'year', '£29.99 a year, billed today. Renews every year'],
  ['deeper', 'month', '£7.99 a month, billed today. Renews every month'],
  ['deeper', 'year', 'Free for 7 days, then £59.99 a year. Renews every year'],
]) {
  test(`the ${tier}-${period} plan shows its price and renewal terms`, async ({ page, diary: _diary }) => {
    await openPacts(page);
    await page.getByTestId(`plan-${tier}-${period}`).click();
    await expect(page.getByTestId(`tier-${tier}`)).toContainText(expectedTerms);
  });
}

for (const [billingMode, expectedText] of [['cancel', 'No pact was made'], ['fail', 'did not go through']]) {
  test(`a purchase in billingMode "${billingMode}" grants nothing and says so`, async ({ page, diary }) => {
    await openPacts(page);
    await page.getByTestId('purchase-pact').waitFor();
    await setBillingMode(diary, billingMode);
    await page.getByTestId('purchase-pact').click();
    await expect(page.getByTestId('billing-outcome')).toContainText(expectedText);
    expect(await diary.runDevAction('readRecord', 'entitlement')).toMatchObject({ tier: 'free' });
  });
}

test('Restore says when there is nothing to restore', async ({ page, diary: _diary }) => {
  await openPacts(page);
  await getButton(page, 'Restore').click();
  await expect(page.getByTestId('billing-outcome')).toContainText('no pact to restore');
});

test('prices that failed to load can be retried', async ({ page, diary }) => {
  await setBillingMode(diary, 'fail');
  await openPacts(page);
  await page.getByText('The prices could not be fetched').waitFor();
  await setBillingMode(diary, 'normal');
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('plan-pact-month')).toContainText('£3.99');
});

test('without a billing adapter no plan is offered', async ({ page, diary }) => {
  await setBillingMode(diary, 'none');
  await diary.restartApp();
  await openPacts(page);
  await expect(page.getByTestId('pacts')).toContainText('Pacts cannot be made yet');
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('a subscriber is offered only the higher tier', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact');
  await openPacts(page);
  await expect(page.getByTestId('purchase-deeper')).toBeVisible();
  await expect(page.getByTestId('tier-pact')).toContainText('This pact is yours');
});

test('Settings shows the end of a trial', async ({ page, diary }) => {
  await diary.runDevAction('setClock', '2027-03-01T12:00');
  await openPacts(page);
  await getButton(page, 'Begin the free trial').click();
  await expect(page.getByTestId('subscription-status')).toContainText('free trial runs until 8 March 2027');
});

test('Settings shows that a pact has expired', async ({ page, diary }) => {
  await diary.runDevAction('setTier', 'pact', '2020-05-01T12:00:00Z');
  await openSettings(page);
  await expect(page.getByTestId('subscription-status')).toContainText('The Pact ended on 1 May 2020');
});
