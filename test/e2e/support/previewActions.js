// Screens under the top one stay in the DOM, so every locator is limited to visible elements.

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../../../constants/theme';

export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Runs in the page. Waits only if a touch at point would be the second of a double tap. */
async function waitForSeparateTap(element, { point, intervalMs, radius }) {
  if (!globalThis.recordedTouches) {
    globalThis.recordedTouches = [];
    const recordTouch = ({ x, y, timeStamp }) =>
      globalThis.recordedTouches.push({ x, y, timeStamp });
    globalThis.addEventListener('pointerdown', recordTouch, { capture: true });
  }
  element.scrollIntoViewIfNeeded();
  const box = element.getBoundingClientRect();
  const { x, y } = point ?? { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const nearbyTouch = globalThis.recordedTouches.findLast(
    (touch) => Math.hypot(touch.x - x, touch.y - y) <= radius,
  );
  const delayMs = nearbyTouch ? nearbyTouch.timeStamp + intervalMs - performance.now() : 0;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

// The larger radius allows for a control that a toast or a loading list is about to move.
const DOUBLE_TAP_LIMITS = {
  intervalMs: DOUBLE_TAP_INTERVAL_MS + 10,
  radius: 3 * DOUBLE_TAP_RADIUS,
};

/** Use this instead of locator.tap(), which the app may ignore as the second of a double tap. */
export async function tapElement(locator) {
  await locator.evaluate(waitForSeparateTap, DOUBLE_TAP_LIMITS);
  await locator.tap();
}

/** tapElement for a point { x, y } of the viewport. */
export async function tapPoint(page, point) {
  await page.locator('body').evaluate(waitForSeparateTap, { point, ...DOUBLE_TAP_LIMITS });
  await page.touchscreen.tap(point.x, point.y);
}

/** Taps twice at one point, xRatio across locator. The touches are stamped 150 ms apart. */
export async function doubleTapElement(locator, { xRatio = 0.5 } = {}) {
  const page = locator.page();
  await locator.evaluate(waitForSeparateTap, { ...DOUBLE_TAP_LIMITS, radius: Infinity });
  const { x, y, width, height } = await locator.boundingBox();
  const touchPoints = [{ x: x + width * xRatio, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.waitForTimeout(150);
  }
  await session.detach();
}

export function tapButton(page, name) {
  return tapElement(findControl(page, 'button', name));
}

export function tapTab(page, name) {
  return tapElement(findControl(page, 'tab', name));
}

export function tapRadio(page, name) {
  return tapElement(findControl(page, 'radio', name));
}

export async function fillField(page, label, text) {
  const field = findControl(page, 'textbox', label);
  await field.fill(text);
  await field.blur();
}

export async function tapButtons(page, ...names) {
  for (const name of names) await tapButton(page, name);
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

export function tapCheckbox(page, name) {
  return tapElement(findControl(page, 'checkbox', name));
}

/** Returns a function that resolves to the { tapCount, typedFieldCount } since this call. */
export async function startTapCounter(page) {
  const counts = await page.evaluateHandle(() => {
    const totals = { tapCount: 0, typedFieldCount: 0 };
    document.addEventListener('touchstart', () => (totals.tapCount += 1), { capture: true });
    // fillField sends one input event.
    document.addEventListener('input', () => (totals.typedFieldCount += 1), { capture: true });
    return totals;
  });
  return () => counts.jsonValue();
}

/** Leaves the top screen, and waits until it has gone. */
export async function goBack(page) {
  const backButton = await findControl(page, 'button', /^(Back|Voltar)$/).elementHandle();
  await tapElement(backButton);
  await backButton.waitForElementState('hidden');
}

export async function selectDevMenuItem(page, label) {
  await tapButton(page, 'Dev menu');
  await tapButton(page, label);
  await findControl(page, 'button', label).waitFor({ state: 'detached' });
}

/** Sends real touch events. Each of paths is one finger's { from: { x, y }, to: { x, y } }. */
export async function dragTouches(page, paths, { stepCount = 12 } = {}) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from.x + ((to.x - from.x) * stepIndex) / stepCount,
      y: from.y + ((to.y - from.y) * stepIndex) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  // Lifting a moving finger starts a fling, and Chromium drops the tap that interrupts one.
  await page.waitForTimeout(150);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
