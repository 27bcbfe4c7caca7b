// Screens under the top one stay in the DOM, so every locator is limited to visible elements.

export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function tapButton(page, name) {
  return findControl(page, 'button', name).tap();
}

export function tapTab(page, name) {
  return findControl(page, 'tab', name).tap();
}

export function tapRadio(page, name) {
  return findControl(page, 'radio', name).tap();
}

export async function fillField(page, label, text) {
  const field = findControl(page, 'textbox', label);
  await field.fill(text);
  await field.blur();
}

/** Leaves the top screen, and waits until it has gone. */
export async function goBack(page) {
  const backButton = await findControl(page, 'button', 'Back').elementHandle();
  await backButton.tap();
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
