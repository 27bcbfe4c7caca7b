import { expect, test } from '@playwright/test';
import { seedAppointment } from '../support/seedAppointment';
import { connectPreviewDatabase } from './support/connectPreviewDatabase';
import { dragTouches, findControl, tapButton, tapTab } from './support/previewActions';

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

test('keeps "Mark as not done" clear of a second tap on "Mark as done"', async ({ page }) => {
  await page.goto('/');
  await seedAppointment(await connectPreviewDatabase(page), { startsAt: '2099-01-12T10:00' });
  await tapTab(page, 'Agenda');
  await tapButton(page, /Casa Ipê/);
  const doneBox = await findControl(page, 'button', 'Mark as done').boundingBox();

  await tapButton(page, 'Mark as done');

  const undoBox = await findControl(page, 'button', 'Mark as not done').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(doneBox.y);
});
