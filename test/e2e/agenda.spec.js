import { expect, test } from '@playwright/test';
import times from 'lodash/times';
import { insertRows } from '../../repositories/sql';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient } from '../support/seedRecords';
import { connectPreviewDatabase } from './support/connectPreviewDatabase';
import {
  doubleTapElement,
  dragTouches,
  findControl,
  findText,
  tapButton,
  tapTab,
} from './support/previewActions';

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

test('a double tap on Save does not mark the appointment done', async ({ page }) => {
  await page.goto('/');
  await seedAppointment(await connectPreviewDatabase(page), { startsAt: '2099-01-12T10:00' });
  await tapTab(page, 'Agenda');
  await tapButton(page, /Casa Ipê/);
  await tapButton(page, 'Edit appointment');

  await doubleTapElement(findControl(page, 'button', 'Save'));

  await expect(findText(page, 'Booked')).toBeVisible();
});

test('opens a busy week on the selected day', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-16T08:00:00-03:00') });
  await page.goto('/');
  const database = await connectPreviewDatabase(page);
  const { id: clientId } = await seedClient(database);
  // Ten a day, from Monday 11 January.
  const rows = times(70, (index) => ({
    id: `visit${index}`,
    clientId,
    type: 'visit',
    startsAt: `2027-01-${11 + Math.floor(index / 10)}T${10 + (index % 10)}:00:00.000Z`,
    leadMin: 0,
  }));
  await database.runTransaction(insertRows, 'appointments', rows);
  await tapTab(page, 'Agenda');

  await tapTab(page, 'Week');

  await expect(findControl(page, 'heading', 'Saturday, January 16, 2027')).toBeInViewport();
});
