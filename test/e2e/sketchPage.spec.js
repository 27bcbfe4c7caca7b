// Runs the page that react-native-signature-canvas loads in a phone's WebView. The preview fakes it.
import { expect, test } from '@playwright/test';
import buildPageHtml from 'react-native-signature-canvas/h5/html';
import applicationScript from 'react-native-signature-canvas/h5/js/app';
import padScript from 'react-native-signature-canvas/h5/js/signature_pad';
import { PEN, SKETCH_PAGE_CSS, SKETCH_PAGE_SCRIPT } from '../../constants/noteDrawing';

// The library's component fills these placeholders from its props.
const PLACEHOLDER_VALUES = {
  backgroundColor: 'transparent',
  orientation: false,
  penColor: PEN.color,
  style: SKETCH_PAGE_CSS,
};
const FINGER_Y = 100;
const createFinger = (x) => ({ id: 0, x, y: FINGER_Y });
const createPalm = (x) => ({ id: 1, x, y: 400 });

let sendTouch;

test.beforeEach(async ({ page }) => {
  const template = buildPageHtml(padScript + applicationScript);
  await page.setContent(
    template.replace(/<%(\w+)%>/g, (_, name) => PLACEHOLDER_VALUES[name] ?? 'null'),
  );
  await page.evaluate(() => {
    globalThis.messages = [];
    globalThis.ReactNativeWebView = { postMessage: (message) => globalThis.messages.push(message) };
  });
  await page.evaluate(SKETCH_PAGE_SCRIPT);

  const session = await page.context().newCDPSession(page);
  sendTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
});

function listMessages(page) {
  return page.evaluate(() => globalThis.messages);
}

/** Returns the first and last x, and the distinct y values, of each stroke that the page reports. */
async function listStrokes(page) {
  await page.evaluate('getData()');
  return JSON.parse((await listMessages(page)).at(-1)).map(({ points }) => ({
    fromX: points[0].x,
    toX: points.at(-1).x,
    yValues: [...new Set(points.map(({ y }) => y))],
  }));
}

function hasInk(page) {
  return page.locator('canvas').evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.some((channel) => channel > 0);
  });
}

async function startStrokeWithPalm() {
  await sendTouch('touchStart', createFinger(50));
  await sendTouch('touchMove', createFinger(100));
  await sendTouch('touchStart', createFinger(100), createPalm(200));
  await sendTouch('touchMove', createFinger(150), createPalm(230));
}

test('continues the stroke after a palm has touched and lifted', async ({ page }) => {
  await startStrokeWithPalm();

  await sendTouch('touchEnd', createPalm(230));
  await sendTouch('touchMove', createFinger(250));
  await sendTouch('touchEnd');

  expect(await listMessages(page)).toEqual(['BEGIN', 'END']);
  expect(await listStrokes(page)).toEqual([{ fromX: 50, toX: 250, yValues: [FINGER_Y] }]);
});

test('draws no line to a palm that lifts after the finger', async ({ page }) => {
  await startStrokeWithPalm();

  await sendTouch('touchEnd', createFinger(150));
  await sendTouch('touchEnd');

  expect(await listMessages(page)).toEqual(['BEGIN', 'END']);
  expect(await listStrokes(page)).toEqual([{ fromX: 50, toX: 150, yValues: [FINGER_Y] }]);
});

test('removes the ink of a stroke that the system cancels', async ({ page }) => {
  await sendTouch('touchStart', createFinger(50));
  await expect.poll(() => hasInk(page)).toBe(true);

  await sendTouch('touchCancel');

  await expect.poll(() => hasInk(page)).toBe(false);
});

test('the canvas covers the whole view, so its points are those of the view', async ({ page }) => {
  const size = { width: 320, height: 280 };

  await page.setViewportSize(size);

  expect(await page.locator('canvas').boundingBox()).toEqual({ x: 0, y: 0, ...size });
});
