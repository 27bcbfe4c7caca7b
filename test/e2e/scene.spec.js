import { expect, test } from '@playwright/test';
import { buildTestModule } from '../support/seedRecords';
import { getCenter } from './support/designActions';
import { findControl, tapPoint, tapTab } from './support/previewActions';
import { openSeededDesign } from './support/seededProject';

const IDLE_FRAME_COUNT = 30;

/** Runs in the page. three clears the drawing buffer once in each frame that it renders. */
function installRenderCounter() {
  const { prototype } = globalThis.WebGL2RenderingContext;
  const { clear } = prototype;
  globalThis.renderCount = 0;
  prototype.clear = function countAndClear(mask) {
    globalThis.renderCount += 1;
    clear.call(this, mask);
  };
}

/** Returns how many of the browser's next IDLE_FRAME_COUNT frames render the scene. */
function countRenders(page) {
  return page.evaluate(async (frameCount) => {
    const initialCount = globalThis.renderCount;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    return globalThis.renderCount - initialCount;
  }, IDLE_FRAME_COUNT);
}

test('a tap opens a door, and the idle view then renders no frames', async ({ page }) => {
  await page.addInitScript(installRenderCounter);
  await openSeededDesign(page, { modules: [buildTestModule('base')] });
  await tapTab(page, '3D');
  const view = findControl(page, 'group', '3D view');
  await page.waitForFunction(() => globalThis.renderCount > 0);
  const { x, y } = await getCenter(view);
  const captureCenter = () => page.screenshot({ clip: { x, y, width: 20, height: 20 } });
  const closedImage = await captureCenter();

  await tapPoint(page, { x, y });

  await expect(findControl(page, 'button', 'Close all')).toBeVisible();
  await expect.poll(() => countRenders(page)).toBe(0);
  expect(await captureCenter()).not.toEqual(closedImage);
});
