import { advanceClockTo, chooseDate, chooseOption, chooseTime } from '../support/agendaActions';
import { createTestServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { seedClient } from '../support/seedRecords';
import { pressButton, pressTab } from '../support/userActions';

async function bookVisitTomorrowAtTen() {
  const services = await createTestServices();
  await seedClient(services.database, { name: 'Sample Client' });
  await renderApp(services);
  await pressTab('Agenda');
  await pressButton('Add appointment');
  await chooseOption('Client', 'Sample Client');
  await chooseDate('2027-01-12');
  await chooseTime('10:00');
  await chooseOption('Reminder', '1 hour before');
  await pressButton('Save');
  return services;
}

test('fires the reminder of a 10:00 visit with a 60-minute lead at 09:00', async () => {
  const { notifications } = await bookVisitTomorrowAtTen();

  await advanceClockTo('2027-01-12T08:59:59');
  expect(notifications.deliveredReminders).toEqual([]);

  await advanceClockTo('2027-01-12T09:00:00');
  expect(notifications.deliveredReminders).toMatchObject([{ title: 'Visit · Sample Client' }]);
});

test('cancels the reminder when the visit is deleted', async () => {
  const { notifications } = await bookVisitTomorrowAtTen();
  expect(notifications.listPendingReminders()).toHaveLength(1);

  await pressButton('Sample Client');
  await pressButton('Delete appointment');
  await pressButton('Delete');
  await advanceClockTo('2027-01-12T10:00');

  expect(notifications.deliveredReminders).toEqual([]);
});
