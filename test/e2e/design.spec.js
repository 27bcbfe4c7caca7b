import { expect, test } from '@playwright/test';
import { buildTestDesign } from '../support/buildDesigns';
import { findModuleLabel, getCenter, selectModule } from './support/designActions';
import { dragTouches, findControl, findText, tapButton, tapTab } from './support/previewActions';
import { openSeededDesign } from './support/seededProject';

/** Returns the side handles of the selected module and the point between them. */
async function locateSelection(page) {
  const left = await getCenter(findControl(page, 'img', 'Left handle'));
  const right = await getCenter(findControl(page, 'img', 'Right handle'));
  return { left, right, center: { x: (left.x + right.x) / 2, y: left.y } };
}

test.beforeEach(async ({ page }) => {
  const room = { widthMm: 2400, depthMm: 2400, heightMm: 2600 };
  await openSeededDesign(page, buildTestDesign(room, [{ kind: 'base' }, { kind: 'wall' }]));
  await selectModule(page, 1);
});

test('a handle stretches a base to the wall module above, in one undo step', async ({ page }) => {
  const { left, right } = await locateSelection(page);

  await dragTouches(page, [{ from: right, to: { ...right, x: right.x + (right.x - left.x) / 3 } }]);
  await expect(findControl(page, 'textbox', 'Width')).toHaveValue('800');

  await tapButton(page, 'Undo');
  await expect(findControl(page, 'textbox', 'Width')).toHaveValue('600');
});

test('a base dragged from under a wall module to the left wall rotates to it', async ({ page }) => {
  await tapTab(page, 'Plan');
  await findControl(page, 'group', 'Plan of the room').waitFor();
  const { center } = await locateSelection(page);

  await dragTouches(page, [{ from: center, to: { x: center.x - 10, y: center.y + 140 } }]);

  await expect(findText(page, 'Left wall')).toBeVisible();
  await expect(findControl(page, 'heading', '1 Base cabinet')).toBeVisible();
});

test('a pinch that starts on a module zooms and moves nothing', async ({ page }) => {
  await tapButton(page, 'Position');
  const { center } = await locateSelection(page);

  await dragTouches(page, [
    { from: center, to: { ...center, x: center.x + 30 } },
    { from: { ...center, x: center.x + 60 }, to: { ...center, x: center.x + 260 } },
  ]);

  await expect(findControl(page, 'button', 'Fit to screen')).toBeVisible();
  await expect(findModuleLabel(page, 1)).toBeInViewport({ ratio: 0.99 });
  await expect(findControl(page, 'textbox', 'From left')).toHaveValue('0');
});
