import { expect, test } from '@playwright/test';
import { addModule } from './support/designActions';
import { doubleTapElement, findControl, tapButton } from './support/previewActions';
import { openSeededDesign, openSeededProject } from './support/seededProject';

test('a toast stands above every control of the screen', async ({ page }) => {
  await openSeededDesign(page, { room: { widthMm: 500, heightMm: 2600 } });

  // The cabinet is narrowed to fit the room, which a toast reports.
  const [toastBox] = await Promise.all([
    page.getByTestId('toast').boundingBox(),
    addModule(page, 'Base cabinet'),
  ]);

  const backBox = await findControl(page, 'button', 'Back').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(backBox.y);
});

test('a double tap on Delete project does not confirm itself', async ({ page }) => {
  await openSeededProject(page);
  await tapButton(page, 'Project menu');

  await doubleTapElement(findControl(page, 'button', 'Delete project'), { xRatio: 0.75 });

  await tapButton(page, 'Cancel');
  await expect(findControl(page, 'button', 'Project menu')).toBeVisible();
});
