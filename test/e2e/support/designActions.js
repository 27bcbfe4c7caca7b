import { fillField, findControl, tapButton, tapPoint, tapRadio, tapTab } from './previewActions';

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
  await tapPoint(page, await getCenter(findModuleLabel(page, number)));
  await findControl(page, 'heading', new RegExp(`^${number} `)).waitFor();
}

/** Adds a preset from the palette. side is the label of a position, such as "In front". */
export async function addModule(page, presetName, side) {
  await tapButton(page, /^Add( module)?$/);
  if (side) await tapRadio(page, side);
  await tapButton(page, presetName);
}

/** Fills each field of Room size, by label, with the project's measured dimension of that length. */
export async function pickRoomSize(page, sizesMmByLabel) {
  await tapButton(page, 'Room size');
  for (const [label, sizeMm] of Object.entries(sizesMmByLabel)) {
    await tapButton(page, `${label}: use a measurement`);
    await tapButton(page, new RegExp(`^${sizeMm} mm`));
  }
  await tapButton(page, 'Save');
}

/** Sets the fronts of the selected module. handles and finish are the labels of their choices. */
export async function setFronts(page, { handles, finish, decorName }) {
  await tapButton(page, 'Options');
  await tapTab(page, 'Materials');
  if (handles) await tapRadio(page, handles);
  await tapRadio(findControl(page, 'radiogroup', 'Front finish'), finish);
  await tapRadio(findControl(page, 'radiogroup', 'Front decor'), 'New decor');
  await fillField(page, 'Decor name', decorName);
  await tapButton(page, 'Save');
}

export function findWarningsButton(page) {
  return findControl(page, 'button', /^\d+ warnings?$/);
}
