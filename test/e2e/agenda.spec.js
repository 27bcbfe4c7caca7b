import { expect, test } from '@playwright/test';
import { dragTouches, findControl, tapTab } from './support/previewActions';

test('moves the calendar to the next week with a swipe', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-11T08:00:00-03:00') });
  await page.goto('/');
  await tapTab(page, 'Agenda');
  const box = await findControl(page, 'button', 'Saturday, January 16, 2027').boundingBox();
  const y = box.y + box.height / 2;

  // A swipe needs a minimum velocity, which a busy machine can miss, so it is retried.
  await expect(async () => {
    await dragTouches(page, [{ from: { x: box.x, y }, to: { x: 10, y } }], { stepCount: 3 });
    await expect(findControl(page, 'button', 'Monday, January 18, 2027')).toBeVisible();
  }).toPass();
});
