import { expect, test } from '@playwright/test';
import { seedProject } from '../support/seedRecords';
import { connectPreviewDatabase } from './support/connectPreviewDatabase';
import { addModule, setRoomSize } from './support/designActions';
import { findControl, tapButton, tapTab } from './support/previewActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await seedProject(await connectPreviewDatabase(page));
  await tapTab(page, 'Projects');
  await tapButton(page, /Kitchen/);
  await tapButton(page, 'Design');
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
