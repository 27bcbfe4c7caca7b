import { expect, test } from '@playwright/test';
import { pairMeter } from './support/jobActions';
import {
  dragTouches,
  findControl,
  findText,
  selectDevMenuItem,
  tapButton,
} from './support/previewActions';
import { openSeededProject } from './support/seededProject';

/** Each of fingers is [fromX, fromY, toX, toY], as fractions of the canvas. */
async function dragOnCanvas(page, ...fingers) {
  const box = await findControl(page, 'group', 'Drawing area').boundingBox();
  const getPoint = (x, y) => ({ x: box.x + x * box.width, y: box.y + y * box.height });
  await dragTouches(
    page,
    fingers.map(([fromX, fromY, toX, toY]) => ({
      from: getPoint(fromX, fromY),
      to: getPoint(toX, toY),
    })),
  );
}

test.beforeEach(async ({ page }) => {
  await openSeededProject(page);
  await tapButton(page, 'Measure');
});

test('focuses the value of a dragged line when no meter is connected', async ({ page }) => {
  await dragOnCanvas(page, [0.1, 0.3, 0.9, 0.3]);

  await expect(findControl(page, 'textbox', 'Value')).toBeFocused();
});

test('fills a line on a photo from the meter', async ({ page }) => {
  await tapButton(page, 'Photo');
  await tapButton(page, 'Take photo');
  await pairMeter(page);

  await dragOnCanvas(page, [0.1, 0.3, 0.9, 0.3]);
  await selectDevMenuItem(page, 'Meter: send 1234.6 mm');

  await expect(findText(page, '1235 mm')).toBeVisible();
});

test('a pinch zooms without drawing, with either drawing tool', async ({ page }) => {
  for (const toolName of ['Dimension', 'Sketch']) {
    await tapButton(page, toolName);

    await dragOnCanvas(page, [0.4, 0.5, 0.2, 0.5], [0.6, 0.5, 0.8, 0.5]);
    await tapButton(page, 'Fit to screen');

    await expect(findControl(page, 'button', 'Undo'), toolName).toBeDisabled();
  }
});
