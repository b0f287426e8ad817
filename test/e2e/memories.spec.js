import { MAX_MEMORIES } from '../../src/constants/limits.js';
import { createFillerFacts, createMemoryState } from '../support/memoryFixtures.js';
import { expect, test } from './support/fixtures.js';
import { getButton, openFromSettings } from './support/settings.js';

const MEMORY_STATE = createMemoryState(['Lives in York', 'Keeps bees'], { summary: 'Her home is York. She keeps bees.' });

test('an empty list says what to do', async ({ page, diary: _diary }) => {
  await openFromSettings(page, 'What he remembers');
  await expect(page.getByText('Tell him your name')).toBeVisible();
});

test('a fact from a sealed page is listed', async ({ page, diary }) => {
  await diary.sealTypedPage('I live in York.');
  await openFromSettings(page, 'What he remembers');
  await expect(page.getByTestId('memory')).toContainText('York');
});

test('striking out a memory removes it from the list and the summary', async ({ page, diary }) => {
  await diary.runDevAction('writeRecord', 'memory', MEMORY_STATE);
  await openFromSettings(page, 'What he remembers');
  await getButton(page, 'Strike out: Lives in York').click();
  await getButton(page, 'Strike it out').click();
  await expect(page.getByTestId('memory')).toHaveText([/Keeps bees/]);
  await expect(page.getByTestId('memory-summary')).toHaveText('She keeps bees.');
});

test('cancelling the confirmation keeps the memory', async ({ page, diary }) => {
  await diary.runDevAction('writeRecord', 'memory', MEMORY_STATE);
  await openFromSettings(page, 'What he remembers');
  await getButton(page, 'Strike out: Lives in York').click();
  await getButton(page, 'Keep').click();
  expect(await diary.runDevAction('readRecord', 'memory')).toEqual(MEMORY_STATE);
});

test('a full list is virtualised', async ({ page, diary }) => {
  await diary.runDevAction('writeRecord', 'memory', createMemoryState(createFillerFacts(MAX_MEMORIES)));
  await openFromSettings(page, 'What he remembers');
  await expect(page.getByRole('heading', { name: '300 memories' })).toBeVisible();
  expect(await page.getByTestId('memory').count()).toBeLessThan(MAX_MEMORIES / 2);
});
