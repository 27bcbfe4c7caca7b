import { fillField, findControl, tapButton } from './previewActions';

/** Returns the centre of a label or handle, once it has stopped moving. */
export async function getCenter(locator) {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the width label of the module with number. */
export function findModuleLabel(page, number) {
  return findControl(page, 'button', new RegExp(`^${number} .* mm wide$`));
}

/** Labels pass touches through to the canvas, so the tap is sent to the label's position. */
export async function selectModule(page, number) {
  const { x, y } = await getCenter(findModuleLabel(page, number));
  await page.touchscreen.tap(x, y);
  await findControl(page, 'heading', new RegExp(`^${number} `)).waitFor();
}

/** Adds a preset from the palette. side is the label of a position, such as "In front". */
export async function addModule(page, presetName, side) {
  await tapButton(page, /^Add( module)?$/);
  if (side) await findControl(page, 'radio', side).tap();
  await tapButton(page, presetName);
}

/** Needs an editor in which nothing is selected. */
export async function setRoomSize(page, { widthMm, depthMm, heightMm }) {
  await tapButton(page, 'Room size');
  await fillField(page, 'Width (back wall)', String(widthMm));
  await fillField(page, 'Depth (side walls)', String(depthMm ?? ''));
  await fillField(page, 'Ceiling height', String(heightMm));
  await tapButton(page, 'Save');
}
