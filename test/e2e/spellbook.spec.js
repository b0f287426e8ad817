import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

const MIN_TARGET_SIZE = 44;

const openSpellbook = async (page) => {
  await page.getByTestId('ribbon').click();
  await page.getByTestId('spellbook').waitFor();
};

const submitBinding = async (page, word, spell) => {
  await page.getByTestId('binding-word').fill(word);
  await page.getByRole('radio', { name: `${spell}.` }).click();
  await page.getByTestId('binding-save').click();
};

const bindWord = async (page, word, spell) => {
  await openSpellbook(page);
  await page.getByTestId('bind-word').click();
  await submitBinding(page, word, spell);
};

const storeBindings = (diary, words) =>
  diary.runDevAction('writeRecord', 'boundWords', words.map((word) => ({ id: word, word, effect: 'glow' })));

test('acceptance 6: a bound word written by hand casts its effect', async ({ page, diary }) => {
  await bindWord(page, ' Glimmer ', 'glow');
  await page.getByTestId('back').click();
  await diary.writeByHand('glimmer');
  await diary.sealPage();
  await expect(page.getByTestId('effect-glow')).toBeVisible();
});

test('acceptance 6: binding "rain" is refused beside the field', async ({ page, diary }) => {
  await bindWord(page, 'rain', 'glow');
  await expect(page.getByTestId('binding-dialog').getByRole('alert')).toContainText('thirteen incantations');
  await expect(page.getByTestId('binding-word')).toHaveValue('rain');
  expect(await diary.runDevAction('readRecord', 'boundWords')).toEqual([]);
});

test('a bound word survives a restart', async ({ page, diary }) => {
  await bindWord(page, 'glimmer', 'glow');
  await page.getByTestId('back').click();
  await diary.restartApp();
  await openSpellbook(page);
  await expect(page.getByTestId('bound-word')).toContainText('glimmer');
});

test('a bound word can be edited', async ({ page, diary }) => {
  await storeBindings(diary, ['glimmer']);
  await openSpellbook(page);
  await page.getByRole('button', { name: 'Edit glimmer' }).click();
  await submitBinding(page, 'drizzle', 'rain');
  await expect(page.getByTestId('bound-word')).toHaveText([/drizzle.*casts rain/]);
});

test('a bound word can be deleted', async ({ page, diary }) => {
  await storeBindings(diary, ['glimmer', 'shine']);
  await openSpellbook(page);
  await page.getByRole('button', { name: 'Unbind glimmer' }).click();
  await page.getByTestId('binding-delete').click();
  await expect(page.getByTestId('bound-word')).toHaveText([/shine/]);
});

test('a long list of bound words expands', async ({ page, diary }) => {
  await storeBindings(diary, ['glimmer', 'shine', 'gleam', 'lustre']);
  await openSpellbook(page);
  await page.getByRole('button', { name: 'See all 4' }).click();
  await expect(page.getByTestId('bound-word')).toHaveCount(4);
});

test('the form keeps its text when the tablet rotates', async ({ page, diary: _diary }) => {
  await openSpellbook(page);
  await page.getByTestId('bind-word').click();
  await page.getByTestId('binding-word').fill('glim');
  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(page.getByTestId('bound-words')).toHaveCSS('width', '754px');
  await expect(page.getByTestId('binding-word')).toHaveValue('glim');
});

test('the form and its errors have no serious axe violations', async ({ page, diary: _diary }) => {
  await bindWord(page, 'ab', 'glow');
  await page.waitForFunction(() => document.getAnimations().length === 0);
  expect(await listSeriousAxeViolations(page)).toEqual([]);
});

for (const [trustLevel, unlockedCount, expectedProgress] of [
  [0, 2, '10 more points to learn hide'],
  [4, 6, '10 more points to learn frost'],
  [13, 13, 'He has taught you all thirteen'],
]) {
  test(`trust ${trustLevel} shows ${unlockedCount} incantations unlocked`, async ({ page, diary }) => {
    await diary.runDevAction('setTrustLevel', trustLevel);
    await openSpellbook(page);
    await expect(page.getByRole('group', { name: ', learned.' })).toHaveCount(unlockedCount);
    await expect(page.getByRole('group', { name: 'sealed until trust' })).toHaveCount(13 - unlockedCount);
    await expect(page.getByTestId('spell-progress')).toContainText(expectedProgress);
  });
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the spellbook is accessible in ${viewportName}`, async ({ page, diary }) => {
    await page.setViewportSize(viewport);
    await diary.runDevAction('setTrustLevel', 4);
    await storeBindings(diary, ['w'.repeat(20)]);
    await openSpellbook(page);
    expect(await listSeriousAxeViolations(page)).toEqual([]);
    for (const button of await page.getByTestId('spellbook').getByRole('button').all()) {
      const { x, width, height } = await button.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
      expect(x + width).toBeLessThanOrEqual(viewport.width);
    }
  });
}
