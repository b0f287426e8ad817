import { range } from 'es-toolkit';
import { expect, test, VIEWPORTS } from './support/fixtures.js';

const createLine = (x, y, pressure = 0.5) => range(6).map((step) => [x + 20 * step, y, pressure]);
const createDashes = (count) =>
  range(count).map((index) => createLine(150 + (index % 80) * 10, 130 + Math.floor(index / 80) * 9).slice(0, 2));
const readStrokes = async (diary) => (await diary.runDevAction('readDraft')).strokes;

const measureInk = (page) =>
  page
    .getByTestId('page-canvas')
    .locator('path:not([fill-opacity])')
    .evaluateAll((paths) => paths.map((path) => path.getBoundingClientRect().toJSON()));

test('firmer pressure draws a thicker line', async ({ page, diary }) => {
  await diary.drawStrokes([createLine(300, 200, 0.15), createLine(300, 300, 0.95)]);
  const [light, firm] = await measureInk(page);
  expect(firm.height).toBeGreaterThan(1.5 * light.height);
});

test('the eraser removes only the stroke that it crosses', async ({ page, diary }) => {
  await diary.drawStrokes([createLine(300, 200), createLine(300, 300)]);
  await page.getByTestId('eraser').click();
  await diary.drawStrokes([
    [
      [350, 170],
      [350, 230],
    ],
  ]);
  expect(await readStrokes(diary)).toMatchObject([{ id: 1 }]);
});

test('undo restores an erased stroke', async ({ page, diary }) => {
  await diary.drawStrokes([createLine(300, 200)]);
  await page.getByTestId('eraser').click();
  await diary.drawStrokes([createLine(300, 200)]);
  await page.getByTestId('undo').click();
  expect(await readStrokes(diary)).toHaveLength(1);
});

test('the barrel button picks up the eraser', async ({ page, diary }) => {
  await diary.sendPenEvent('mousePressed', [400, 300], { button: 'right', buttons: 2 });
  await diary.sendPenEvent('mouseReleased', [400, 300], { button: 'right', buttons: 0 });
  await expect(page.getByTestId('eraser')).toHaveAccessibleName('Eraser, in hand');
});

test('unsealed ink and text survive a restart', async ({ page, diary }) => {
  await diary.drawStrokes([createLine(300, 450)]);
  await diary.typeText('Żółć café 李 🙂');
  await diary.restartApp();
  expect(await measureInk(page)).toHaveLength(1);
  await expect(page.getByTestId('typed-entry')).toHaveValue('Żółć café 李 🙂');
});

test('a finger writes when no pen is in use', async ({ diary }) => {
  await diary.swipeFinger([300, 300], [600, 300]);
  expect(await readStrokes(diary)).toHaveLength(1);
});

test('a stroke on an answered page starts the next page', async ({ page, diary }) => {
  await diary.sealTypedPage('hello');
  await page.getByRole('button', { name: 'Finish writing' }).press('Enter');
  await diary.drawStrokes([createLine(300, 400)]);
  await expect(page.getByTestId('reply')).toBeHidden();
  expect(await readStrokes(diary)).toHaveLength(1);
});

test('case 1: a touch in the middle of a pen stroke leaves one clean stroke', async ({ page, diary }) => {
  await diary.pressPen([300, 200]);
  await diary.movePen([350, 200]);
  await diary.dragFinger([900, 400], [500, 400]);
  expect(await page.getByTestId('page-curl').count()).toBe(0);
  await diary.sendTouch('touchEnd');
  await diary.movePen([400, 200]);
  await diary.liftPen([400, 200]);
  expect((await readStrokes(diary)).map(({ points }) => points)).toEqual([
    [
      [300, 200, 0.5],
      [350, 200, 0.5],
      [400, 200, 0.5],
    ],
  ]);
});

test('case 1: a palm that lands before the pen leaves no mark', async ({ diary }) => {
  await diary.dragFinger([600, 400], [620, 410]);
  await diary.drawStrokes([createLine(300, 200)]);
  await diary.sendTouch('touchEnd');
  expect((await readStrokes(diary)).map(({ points }) => points[0])).toEqual([[300, 200, 0.5]]);
});

for (const controlId of ['clasp', 'seal']) {
  for (const penAction of ['pressPen', 'hoverPen']) {
    test(`case 2: a palm on the ${controlId} during ${penAction} opens nothing`, async ({ page, diary }) => {
      const { x, y, width, height } = await page.getByTestId(controlId).boundingBox();
      await diary[penAction]([400, 300]);
      await diary.sendTouch('touchStart', [x + width / 2, y + height / 2]);
      await diary.sendTouch('touchEnd');
      await page.waitForTimeout(500);
      expect(await page.getByTestId('bookplate').isVisible()).toBe(true);
    });
  }
}

for (const controlId of ['ribbon', 'seal']) {
  test(`a pen stroke written on the ${controlId} does not press it`, async ({ page, diary }) => {
    await diary.typeText('hello');
    const { x, y } = await page.getByTestId(controlId).boundingBox();
    await diary.drawStrokes([[[x + 15, y + 20], [x + 45, y + 70], [x + 16, y + 21]]]);
    await page.waitForTimeout(500);
    expect(await page.getByTestId('typed-entry').isVisible()).toBe(true);
  });
}

test('a pen tap that slips a little presses the ribbon', async ({ page, diary }) => {
  const { x, y } = await page.getByTestId('ribbon').boundingBox();
  await diary.drawStrokes([[[x + 20, y + 50], [x + 28, y + 58]]]);
  await expect(page.getByTestId('back')).toBeVisible();
});

test('a finger presses the seal when no pen is near', async ({ page, diary }) => {
  await diary.typeText('hello');
  await page.getByTestId('seal').tap();
  await expect(page.getByTestId('reply')).toBeVisible();
});

test('case 4: stroke 1,500 writes and redraws no more than stroke 10', async ({ page, diary }) => {
  const measureNextStroke = async () => {
    const takeSnapshot = () =>
      page.evaluate(() => [
        ...[...document.querySelectorAll('[data-testid=page-canvas] path:not([fill-opacity])')].map((path) =>
          path.getAttribute('d')),
        ...Object.values(localStorage),
      ]);
    const valuesBefore = new Set(await takeSnapshot());
    await diary.drawStrokes([createLine(300, 440)]);
    const changedValues = (await takeSnapshot()).filter((value) => !valuesBefore.has(value));
    await page.getByTestId('undo').click();
    return changedValues;
  };
  await diary.runDevAction('addDraftStrokes', createDashes(9));
  const changesAtTen = await measureNextStroke();
  await diary.runDevAction('addDraftStrokes', createDashes(1490));
  expect(changesAtTen).toHaveLength(2);
  expect(await measureNextStroke()).toEqual(changesAtTen);
});

test('a stroke past the limit is refused with a message', async ({ page, diary }) => {
  await diary.runDevAction('addDraftStrokes', createDashes(5000));
  await diary.drawStrokes([createLine(300, 440)]);
  await expect(page.getByText('This page is full')).toBeVisible();
});

for (const viewportName of ['portrait', 'split screen']) {
  test(`case 5: marks in all four corners stay visible and undistorted in ${viewportName}`, async ({
    page,
    diary,
  }) => {
    const { width, height } = VIEWPORTS[viewportName];
    const corners = [
      [60, 12],
      [1170, 12],
      [60, 815],
      [1170, 815],
    ];
    await diary.drawStrokes(
      corners.map(([x, y]) => [
        [x, y],
        [x + 8, y + 8],
      ]),
    );
    await page.setViewportSize({ width, height });
    const listVisibleMarks = async () =>
      (await measureInk(page)).filter(({ right, bottom }) => right <= width && bottom <= height);
    await expect.poll(listVisibleMarks).toHaveLength(4);
    const [topLeft, , , bottomRight] = await listVisibleMarks();
    expect((bottomRight.x - topLeft.x) / (bottomRight.y - topLeft.y)).toBeCloseTo(1110 / 803);
  });
}
