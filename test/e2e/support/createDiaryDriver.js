import { range } from 'es-toolkit';
import { synthesiseHandwriting } from '../../../dev/handwriting/synthesiseHandwriting.js';
import { lerp } from '../../../src/utils/math.js';

const SWIPE_STEP_COUNT = 12;

/** Drives the app in `page` as a user would. Pen and touch input are real browser events sent over CDP. */
export const createDiaryDriver = async (page) => {
  const cdp = await page.context().newCDPSession(page);

  const sendPenEvent = (type, [x, y, force = 0.5], fields) =>
    cdp.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: 1,
      clickCount: 1,
      ...fields,
    });
  const pressPen = (point) => sendPenEvent('mousePressed', point);
  const movePen = (point) => sendPenEvent('mouseMoved', point);
  const liftPen = (point) => sendPenEvent('mouseReleased', point, { buttons: 0 });
  const hoverPen = (point) => sendPenEvent('mouseMoved', point, { button: 'none', buttons: 0, force: 0 });

  /** `type` is touchStart, touchMove or touchEnd, which takes no point. */
  const sendTouch = (type, point) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [{ x: point[0], y: point[1] }] : [] });

  // Chromium delivers one move a frame, so every other point is enough and halves the time.
  const drawStrokes = async (pointLists) => {
    for (const points of pointLists) {
      await pressPen(points[0]);
      for (const point of points.filter((_point, index) => index % 2 === 1 || index === points.length - 1)) {
        await movePen(point);
      }
      await liftPen(points.at(-1));
    }
  };

  const dragFinger = async (start, end) => {
    await sendTouch('touchStart', start);
    for (const step of range(1, SWIPE_STEP_COUNT + 1)) {
      await sendTouch(
        'touchMove',
        [0, 1].map((axis) => lerp(start[axis], end[axis], step / SWIPE_STEP_COUNT)),
      );
    }
  };

  const waitForLaunch = () => page.getByTestId('page-canvas').waitFor();
  const sealPage = () => page.getByTestId('seal').click();

  const typeText = async (text) => {
    await page.getByTestId('type-instead').click();
    await page.getByTestId('typed-entry').fill(text);
  };

  return {
    cdp,
    sendPenEvent,
    pressPen,
    movePen,
    liftPen,
    hoverPen,
    sendTouch,
    drawStrokes,
    dragFinger,
    sealPage,
    typeText,

    openApp: async (url = '/') => {
      await page.goto(url);
      await waitForLaunch();
    },

    restartApp: async () => {
      await page.reload();
      await waitForLaunch();
    },

    writeByHand: (text, options) =>
      drawStrokes(synthesiseHandwriting(text, { left: 190, top: 180, size: 36, ...options })),

    swipeFinger: async (start, end) => {
      await dragFinger(start, end);
      await sendTouch('touchEnd');
    },

    sealTypedPage: async (text) => {
      await typeText(text);
      await sealPage();
      await page.getByTestId('typed-entry').waitFor({ state: 'detached' });
    },

    /** Calls a function of dev/devActions.js in the page. */
    runDevAction: (name, ...args) =>
      page.evaluate(([actionName, actionArgs]) => window.inkwakeDev[actionName](...actionArgs), [name, args]),
  };
};
