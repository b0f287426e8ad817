import { range } from 'es-toolkit';
import { decode as decodePng } from 'fast-png';
import { expect, listSeriousAxeViolations, test, VIEWPORTS } from './support/fixtures.js';

const PAGES = [
  { sealedAt: '2026-11-30T09:00:00', text: 'The oldest page', fact: 'Has a sister who keeps bees' },
  { sealedAt: '2026-12-31T09:00:00', text: 'A typed page about a café', isTyped: true },
  { sealedAt: '2027-01-05T09:00:00', isSketch: true },
  { sealedAt: '2027-01-06T09:00:00', text: 'I cannot sleep', reply: 'Then let us sit up together a while.' },
];
const BURN_DURATION_MS = 7000;
const KEYBOARD_HEIGHT = 400;
const MAX_FIRELIGHT_GREEN = 64;

const writeOnSlip = async ({ page, diary }, word) => {
  const { x, y } = await page.getByTestId('burn-canvas').boundingBox();
  await diary.writeByHand(word, { left: x + 80, top: y + 90, size: 44 });
};

const submitTypedWord = async (page, word) => {
  await page.getByTestId('burn-typed').fill(word);
  await page.getByTestId('burn-confirm').click();
};

/** Starts the burn with the page's timers paused, so that the scene stays open however slow the machine is. */
const startPausedBurn = async (page) => {
  await page.clock.pauseAt(Date.now() + 60_000);
  await submitTypedWord(page, 'burn');
  await page.getByTestId('burn-scene').waitFor();
};

/** Counts the pixels above the heap of ash that have more green than the firelight. Every sheet of paper has. */
const countPaperPixels = async (page) => {
  const stage = await page.getByTestId('burn-stack').boundingBox();
  const { data, channels } = decodePng(await page.screenshot({ clip: { ...stage, height: 0.8 * stage.height } }));
  return data.filter((value, index) => index % channels === 1 && value > MAX_FIRELIGHT_GREEN).length;
};

const expectArchiveDeleted = async ({ page, diary }) => {
  await expect(page.getByTestId('burn-scene')).toBeVisible();
  expect(await diary.runDevAction('listEntries')).toEqual([]);
};

const expectArchiveKept = async ({ page, diary }, expectedMessage) => {
  await expect(page.getByTestId('burn-feedback')).toContainText(expectedMessage);
  expect(await diary.runDevAction('listEntries')).toHaveLength(PAGES.length);
};

test.beforeEach(async ({ page, diary }) => {
  for (const samplePage of PAGES) {
    await diary.runDevAction('storeSamplePage', samplePage);
  }
  await page.getByTestId('clasp').click();
  await page.getByTestId('burn-archive').click();
});

test.describe('burn confirmation', () => {
  test('says that the memories and the summary stay', async ({ page }) => {
    await expect(page.getByText('His memories, and his summary of you')).toBeVisible();
  });

  test('offers an export first', async ({ page }) => {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export them first' }).click();
    expect((await download).suggestedFilename()).toMatch(/\.txt$/);
  });

  test('accepts a handwritten word submitted straight after its last stroke', async ({ page, diary }) => {
    await writeOnSlip({ page, diary }, 'burn');
    await page.getByTestId('burn-confirm').click();
    await expectArchiveDeleted({ page, diary });
  });

  test('accepts a typed word in any case with stray spaces', async ({ page, diary }) => {
    await submitTypedWord(page, '  BuRn ');
    await expectArchiveDeleted({ page, diary });
  });

  test('shows what was read without deleting anything', async ({ page, diary }) => {
    await writeOnSlip({ page, diary }, 'Burn');
    await expectArchiveKept({ page, diary }, 'That reads “burn”');
  });

  test('rejects another handwritten word', async ({ page, diary }) => {
    await writeOnSlip({ page, diary }, 'keep');
    await page.getByTestId('burn-confirm').click();
    await expectArchiveKept({ page, diary }, /Nothing was burned. That reads “keep”/i);
  });

  test('rejects a scribble', async ({ page, diary }) => {
    const { x, y } = await page.getByTestId('burn-canvas').boundingBox();
    const scribble = range(60).map((step) => [x + 200 + 90 * Math.sin(step), y + 120 + 40 * Math.sin(step * 1.3)]);
    await diary.drawStrokes([scribble]);
    await page.getByTestId('burn-confirm').click();
    await expectArchiveKept({ page, diary }, 'Nothing was burned');
  });

  test('rejects an empty form', async ({ page, diary }) => {
    await page.getByTestId('burn-confirm').click();
    await expectArchiveKept({ page, diary }, 'Write or type “burn” first');
  });

  test('ignores a word that was cleared', async ({ page, diary }) => {
    await writeOnSlip({ page, diary }, 'burn');
    await page.getByTestId('burn-clear').click();
    await page.getByTestId('burn-confirm').click();
    await expectArchiveKept({ page, diary }, 'Write or type “burn” first');
  });

  test('keeps the archive when the user goes back during recognition', async ({ page, diary }) => {
    await writeOnSlip({ page, diary }, 'burn');
    await page.getByTestId('burn-confirmation').evaluate((screen) => {
      screen.querySelector('[data-testid="burn-confirm"]').click();
      screen.querySelector('[data-testid="back"]').click();
    });
    // The recogniser answers in order, so a second result means that the first one has been handled.
    await page.getByTestId('burn-archive').click();
    await writeOnSlip({ page, diary }, 'burn');
    await expectArchiveKept({ page, diary }, 'That reads “burn”');
  });

  test('reports full storage and keeps the archive', async ({ page, diary }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Simulated full storage.', 'QuotaExceededError');
      };
    });
    await submitTypedWord(page, 'burn');
    await expectArchiveKept({ page, diary }, 'Nothing was burned. This device may be out of space');
  });

  test('reports a deletion that fails midway', async ({ page }) => {
    await page.evaluate(() => {
      IDBObjectStore.prototype.delete = () => {
        throw new DOMException('Simulated I/O failure.', 'UnknownError');
      };
    });
    await submitTypedWord(page, 'burn');
    await expect(page.getByTestId('burn-feedback')).toContainText('could not finish');
  });

  test('has no serious axe violations', async ({ page }) => {
    expect(await listSeriousAxeViolations(page)).toEqual([]);
  });

  test('shows the whole form in every viewport, with and without room for a keyboard', async ({ page }) => {
    const viewports = Object.values(VIEWPORTS).flatMap(({ width, height }) => (
      [{ width, height }, { width, height: height - KEYBOARD_HEIGHT }]
    ));
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const testId of ['burn-canvas', 'burn-typed', 'burn-feedback', 'burn-confirm']) {
        await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
      }
    }
  });
});

test.describe('burn scene', () => {
  test('shows the three latest pages, the newest on top', async ({ page }) => {
    await submitTypedWord(page, 'burn');
    await expect(page.getByTestId('burn-stack')).toHaveText(/^THURSDAY 31 DECEMBER.*café.*5 JANUARY.*6 JANUARY$/);
  });

  test('counts every page of the archive', async ({ page }) => {
    await submitTypedWord(page, 'burn');
    await expect(page.getByRole('progressbar')).toHaveText('4 of 4 pages');
  });

  test('returns to the empty archive by itself', async ({ page }) => {
    await submitTypedWord(page, 'burn');
    await expect(page.getByTestId('archive')).toBeVisible();
    await expect(page.getByTestId('archive-page')).toHaveCount(0);
  });

  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    test(`leaves no paper above the ash at ${name} size`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await startPausedBurn(page);
      await page.clock.runFor(500);
      await expect(page.getByTestId('burn-stack')).toContainText('6 JANUARY');
      expect(await countPaperPixels(page)).toBeGreaterThan(0);
      await page.clock.fastForward(BURN_DURATION_MS);
      await page.clock.runFor(100);
      expect(await countPaperPixels(page)).toBe(0);
    });
  }

  test('returns to the archive at a tap on the ash', async ({ page }) => {
    await startPausedBurn(page);
    await page.clock.fastForward(BURN_DURATION_MS);
    await page.getByTestId('burn-finished').click();
    await expect(page.getByTestId('archive')).toBeVisible();
  });

  test('does not restore pages when the app restarts during the animation', async ({ page, diary }) => {
    await submitTypedWord(page, 'burn');
    await page.getByTestId('burn-scene').waitFor();
    await diary.restartApp();
    expect(await diary.runDevAction('listEntries')).toEqual([]);
  });

  test('keeps the memories', async ({ page, diary }) => {
    await submitTypedWord(page, 'burn');
    await page.getByTestId('burn-scene').waitFor();
    expect(JSON.stringify(await diary.runDevAction('readRecord', 'memory'))).toContain(PAGES[0].fact);
  });

  test.describe('under reduced motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });

    test('shows no flames or sparks', async ({ page }) => {
      await submitTypedWord(page, 'burn');
      await expect(page.getByTestId('burn-stack')).toContainText('6 JANUARY');
      expect(await page.locator('img[src*="flame"], img[src*="spark"]').count()).toBe(0);
    });

    test('has no serious axe violations', async ({ page }) => {
      await submitTypedWord(page, 'burn');
      await page.getByTestId('burn-scene').waitFor();
      expect(await listSeriousAxeViolations(page)).toEqual([]);
    });
  });
});
