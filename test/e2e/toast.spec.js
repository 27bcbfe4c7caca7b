import { expect, test } from '@playwright/test';
import { addModule, setRoomSize } from './support/designActions';
import { openEmptyDesign } from './support/openEmptyDesign';
import { findControl } from './support/previewActions';

test.beforeEach(async ({ page }) => {
  await openEmptyDesign(page);
  await setRoomSize(page, { widthMm: 500, heightMm: 2600 });
  // The cabinet is narrowed to fit the room, which a toast reports.
  await addModule(page, 'Base cabinet');
});

test('a toast is not a touch target', async ({ page }) => {
  await expect(page.getByRole('alert')).toHaveCSS('pointer-events', 'none');
});

test('a toast does not cover the view tabs', async ({ page }) => {
  const toastBox = await page.getByRole('alert').boundingBox();
  const tabBox = await findControl(page, 'tab', '3D').boundingBox();

  expect(toastBox.y).toBeGreaterThanOrEqual(tabBox.y + tabBox.height);
});
