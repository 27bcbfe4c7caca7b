import { screen } from '@testing-library/react-native';
import { getProject } from '../../repositories/projects';
import { chooseOption, chooseTime, createAgendaServices } from '../support/agendaActions';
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

test.each([
  ['Call', /^tel:.*11987654321$/],
  ['WhatsApp', /wa\.me\/5511987654321$/],
])('contacts the client with %s', async (buttonName, expectedUrl) => {
  const { linking } = await openAppointment();

  await pressButton(buttonName);

  expect(linking.openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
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

test('keeps a done appointment done after an edit', async () => {
  await openAppointment({ done: 1 });

  await pressButton('Edit appointment');
  await chooseTime('16:00');
  await pressButton('Save');

  expect(screen.getByText('Done')).toBeOnTheScreen();
});
