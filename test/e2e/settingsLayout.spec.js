import theme from '../../src/styles/theme.js';
import { createMemoryState } from '../support/memoryFixtures.js';
import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';
import { getButton, openSettings } from './support/settings.js';

const SCREENS = [
  { name: 'Settings', selector: '[data-testid=settings-screen]' },
  { name: 'Memories', selector: '[data-testid=memories-screen]', buttonName: 'What he remembers' },
  { name: 'Licences', selector: '[data-testid=licences-screen]', buttonName: 'Licences' },
  { name: 'Pacts', selector: '[data-testid=pacts]', buttonName: 'See the pacts' },
  { name: 'Forget me', selector: '[role=dialog]', buttonName: 'Forget me' },
];
const LONG_FACT = 'Walks to the harbour whenever she cannot sleep, '.repeat(4);

/** Resolves to the text of each control that is under the minimum touch size or extends past a side of the window. */
const listUnreachableControls = (root) =>
  root.locator('[role=button], [role=radio], [role=switch]').evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { left, right, width, height } = control.getBoundingClientRect();
          return Math.min(width, height) < minSize || left < 0 || right > window.innerWidth;
        })
        .map((control) => control.textContent),
    theme.layout.minTouchTarget,
  );

for (const { name, selector, buttonName } of SCREENS) {
  test(`${name} is accessible at every window size`, async ({ page, diary }) => {
    await diary.runDevAction('writeRecord', 'memory', createMemoryState(['Is called Nora', LONG_FACT]));
    await openSettings(page);
    if (buttonName) {
      await getButton(page, buttonName).click();
    }
    await page.locator(selector).waitFor();
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await expect.poll(() => listUnreachableControls(page.locator(selector)), viewportName).toEqual([]);
      expect(await listSeriousAxeViolations(page), viewportName).toEqual([]);
    }
  });
}
