import { screen } from '@testing-library/react-native';
import { hasAppointments } from '../../repositories/appointments';
import { getProject } from '../../repositories/projects';
import { chooseOption, chooseTime, createAgendaServices } from '../support/agendaActions';
import { runSql } from '../support/appEvents';
import { renderApp } from '../support/renderApp';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient, seedProject } from '../support/seedRecords';
import { pressButton, pressTab } from '../support/userActions';

async function openAppointment(fields) {
  const services = await createAgendaServices();
  const { id: clientId } = await seedClient(services.database, {
    phone: '(11) 98765-4321',
    address: 'Rua das Flores, 12',
    city: 'Campinas',
  });
  const { id: projectId } = await seedProject(services.database, { clientId, status: 'approved' });
  await seedAppointment(services.database, { clientId, projectId, ...fields });
  await renderApp(services);
  await pressTab('Agenda');
  await pressButton('Casa Ipê');
  return { ...services, projectId };
}

test('calls the client', async () => {
  const { linking } = await openAppointment();

  await pressButton('Call');

  expect(linking.openedUrls).toEqual(['tel:11987654321']);
});

test('shows the address without truncating it', async () => {
  await openAppointment();

  expect(screen.getByText('Rua das Flores, 12 · Campinas')).not.toHaveProp('numberOfLines');
});

test('reschedules the reminder when the time is edited', async () => {
  const { notifications } = await openAppointment({ startsAt: '2027-01-12T10:00', leadMin: 60 });

  await pressButton('Edit appointment');
  await chooseTime('16:00');
  await pressButton('Save');

  expect(notifications.listPendingReminders()).toMatchObject([
    { date: new Date('2027-01-12T15:00') },
  ]);
});

test('removes the project from the appointment', async () => {
  await openAppointment();

  await pressButton('Edit appointment');
  await chooseOption('Project', 'No project');
  await pressButton('Save');

  expect(screen.getByText('Booked')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen')).not.toBeOnTheScreen();
});

test.each([
  ['delivery', 'delivered'],
  ['visit', 'approved'],
])('marking a %s done leaves its approved project %s', async (type, expectedStatus) => {
  const { database, projectId } = await openAppointment({ type });

  await pressButton('Mark as done');

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(await database.runQuery(getProject, projectId)).toMatchObject({ status: expectedStatus });
});

test('restores the reminder when a done appointment is marked not done', async () => {
  const { notifications } = await openAppointment({ done: 1 });

  await pressButton('Mark as not done');

  expect(notifications.listPendingReminders()).toHaveLength(1);
});

test('books a done appointment again when it moves to a future time', async () => {
  await openAppointment({ done: 1 });

  await pressButton('Edit appointment');
  await chooseTime('16:00');
  await pressButton('Save');

  expect(screen.getByText(/^Reminder: 1 hour before · 01\/12\/2027 at 03:00/)).toBeOnTheScreen();
});

test('replaces a reminder whose time has passed in one tap', async () => {
  const { notifications } = await openAppointment({ startsAt: '2027-01-11T15:00', leadMin: 1440 });

  await pressButton('Remind me 2 hours before');

  expect(notifications.listPendingReminders()).toMatchObject([
    { date: new Date('2027-01-11T13:00') },
  ]);
});

test('saving the form does not bring back an appointment that was deleted meanwhile', async () => {
  const { database } = await openAppointment();
  await pressButton('Edit appointment');
  await runSql(database, 'DELETE FROM appointments');

  await pressButton('Save');

  expect(screen.getByText(/was deleted in the meantime/)).toBeOnTheScreen();
  expect(await database.runQuery(hasAppointments)).toBe(false);
});
