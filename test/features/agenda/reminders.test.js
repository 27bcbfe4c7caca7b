import { act, render, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import App from '../../../App';
import { deleteAppointment, saveAppointment } from '../../../repositories/appointments';
import { updateSettings } from '../../../repositories/settings';
import { advanceClockTo, createAgendaServices } from '../../support/agendaActions';
import { changeAppState, commitChange } from '../../support/appEvents';
import { renderApp } from '../../support/renderApp';
import { seedAppointment } from '../../support/seedAppointment';
import { fillField, pressButton } from '../../support/userActions';

let services;
let appointment;

beforeEach(async () => {
  services = await createAgendaServices();
  appointment = await seedAppointment(services.database, { clientName: 'Ana' });
});

function listPendingTitles() {
  return services.notifications.listPendingReminders().map((reminder) => reminder.title);
}

test('schedules stored appointments at launch', async () => {
  await renderApp(services);

  expect(listPendingTitles()).toEqual(['Visit · Ana']);
});

test('restores a reminder that the system dropped on return to the foreground', async () => {
  const { notifications } = await renderApp(services);
  const [notificationId] = await notifications.listScheduledIds();
  await notifications.cancelReminder(notificationId);

  await changeAppState('active');

  expect(listPendingTitles()).toEqual(['Visit · Ana']);
});

test('renames the reminder with its client', async () => {
  await renderApp(services);

  await pressButton('Ana');
  await pressButton('Edit client');
  await fillField('Name', 'Ana Souza');
  await pressButton('Save');

  expect(listPendingTitles()).toEqual(['Visit · Ana Souza']);
});

test('cancels the reminder when its client is deleted', async () => {
  await renderApp(services);

  await pressButton('Ana');
  await pressButton('Delete client');
  await pressButton('Delete');

  expect(listPendingTitles()).toEqual([]);
});

test("schedules restored rows, ignoring another phone's notificationId", async () => {
  await renderApp(services);
  const restoredRow = { ...appointment, id: 'restored', type: 'delivery', notificationId: 'stale' };

  await commitChange(services.database, async (connection) => {
    await deleteAppointment(connection, appointment.id);
    await saveAppointment(connection, restoredRow);
  });

  expect(listPendingTitles()).toEqual(['Delivery · Ana']);
});

test('translates the reminder when the language changes', async () => {
  await renderApp(services);

  await commitChange(services.database, updateSettings, { language: 'pt-BR' });

  expect(listPendingTitles()).toEqual(['Visita · Ana']);
});

test('delivers each of 200 reminders while the app stays open', async () => {
  for (let index = 0; index < 200; index += 1) {
    await seedAppointment(services.database, { startsAt: addMinutes('2027-01-11T10:00', index) });
  }
  const { notifications } = await renderApp(services);

  await advanceClockTo('2027-01-11T14:00');

  expect(notifications.deliveredReminders).toHaveLength(200);
});

test('shows an error when a reminder cannot be scheduled', async () => {
  jest.spyOn(services.notifications, 'scheduleReminder').mockRejectedValue(new Error('failure'));

  await renderApp(services);

  expect(await screen.findByText(/reminders could not be set/)).toBeOnTheScreen();
});

test('opens the appointment of a tapped reminder', async () => {
  const { notifications } = await renderApp(services);

  await act(async () => notifications.tapReminder(notifications.listPendingReminders()[0]));

  expect(await screen.findByText('Tuesday, January 12, 2027')).toBeOnTheScreen();
});

test('opens the appointment of the reminder that launched the app', async () => {
  services.notifications.tapReminder({ appointmentId: appointment.id });

  render(<App services={services} />);

  expect(await screen.findByText('Tuesday, January 12, 2027')).toBeOnTheScreen();
});

test('says that the appointment of a tapped reminder was deleted', async () => {
  const { notifications } = await renderApp(services);

  await act(async () => notifications.tapReminder({ appointmentId: 'deleted' }));

  expect(await screen.findByText('This was deleted')).toBeOnTheScreen();
});
