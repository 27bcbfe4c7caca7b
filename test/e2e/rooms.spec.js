import { expect, test } from '@playwright/test';
import { addModule, findWarningsButton, setRoomSize } from './support/designActions';
import { addClientAndProject } from './support/jobActions';
import { openEmptyDesign } from './support/openEmptyDesign';
import {
  fillField,
  findControl,
  findText,
  goBack,
  tapButton,
  tapElement,
  tapRadio,
} from './support/previewActions';

function sendReading(page, readingMm) {
  return page.evaluate((mm) => globalThis.previewServices.meter.sendReading(mm), readingMm);
}

test('fills a wall around its obstacles in one undo step', async ({ page }) => {
  await openEmptyDesign(page);
  await setRoomSize(page, { widthMm: 3120, depthMm: 1850, heightMm: 2620 });
  for (const name of ['Obstacle', 'Window', 'Add', 'Column', 'Fill wall', 'Add these']) {
    await tapButton(page, name);
  }

  await expect(findText(page, '0 mm free')).toBeVisible();
  await expect(findWarningsButton(page)).toBeHidden();

  await tapButton(page, 'Undo');
  await expect(findText(page, '2920 mm free')).toBeVisible();
});

test('copies a module to another room as an undo step, and lists both rooms', async ({ page }) => {
  await page.goto('/');
  await addClientAndProject(page, 'Casa Ipê', 'Kitchen');
  await tapButton(page, 'Add room');
  await tapRadio(page, 'Laundry');
  await tapButton(page, 'Save');
  await fillField(page, 'Width (back wall)', '1500');
  await tapButton(page, 'Save');
  await addModule(page, 'Base cabinet');

  for (const name of ['More', 'Copy to another room', 'Kitchen']) await tapButton(page, name);
  await expect(findControl(page, 'heading', '2 Base cabinet')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(findControl(page, 'heading', '2 Base cabinet')).toBeHidden();
  await tapButton(page, 'Redo');

  await goBack(page);
  await expect(findControl(page, 'button', 'Kitchen 1 module')).toBeVisible();
  await expect(findControl(page, 'button', 'Laundry 1 module')).toBeVisible();
});

test('pairs the laser in the editor, and takes the size of a window from it', async ({ page }) => {
  await page.goto('/');
  await addClientAndProject(page, 'Casa Ipê', 'Kitchen');
  for (const name of ['Design', 'Obstacle', 'Window', 'Use a measurement', 'Connect the laser']) {
    await tapButton(page, name);
  }
  await tapElement(findText(page, 'DISTO D2'));

  await findText(page, /^The laser is connected/).waitFor();
  await sendReading(page, 1499.5);
  await findControl(page, 'radio', 'Width 1500').waitFor();
  await tapButton(page, 'Close');
  await findControl(page, 'textbox', 'Height').focus();
  await sendReading(page, 600.2);

  await expect(findControl(page, 'textbox', 'Width')).toHaveValue('1500');
  await expect(findControl(page, 'textbox', 'Height')).toHaveValue('600');
});
