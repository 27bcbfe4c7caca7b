import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../repositories/settings';
import { UserError } from '../../utils/UserError';
import {
  chooseDate,
  chooseOption,
  chooseTime,
  createAgendaServices,
} from '../support/agendaActions';
import { renderApp } from '../support/renderApp';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient, seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await createAgendaServices();
  await seedClientWithProject('Ana', 'Kitchen');
  await seedClientWithProject('Bruno', 'Wardrobe');
});

async function seedClientWithProject(clientName, projectName) {
  const client = await seedClient(services.database, { name: clientName });
  await seedProject(services.database, { clientId: client.id, name: projectName });
}

async function openForm() {
  await renderApp(services);
  await pressTab('Agenda');
  await pressButton('Add appointment');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('requires a client', async () => {
  await openForm();

  await pressButton('Save');

  expect(screen.getByText('Choose who this appointment is with.')).toBeOnTheScreen();
});

test("saves a delivery with the chosen time and the client's only project", async () => {
  await openForm();

  await pressControl('radio', 'Delivery');
  await chooseOption('Client', 'Ana');
  await chooseTime('14:30');
  await pressButton('Save');

  expect(getButton('Ana')).toHaveTextContent(/02:30\sPM.*Kitchen.*Delivery/);
});

test('adds a new client from the form', async () => {
  await openForm();

  await pressButton('Client');
  await fillField('Client name', 'Carla');
  await pressButton('Add as a new client');
  await pressButton('Save');

  expect(getButton('Carla')).toHaveTextContent(/Visit/);
});

test('starts on the day selected in the Agenda', async () => {
  await renderApp(services);
  await pressTab('Agenda');

  await pressButton('Friday, January 15, 2027');
  await pressButton('Add appointment');

  expect(getButton('Date')).toHaveAccessibilityValue({ text: 'Friday, January 15, 2027' });
});

test('returns to the Agenda on the saved day', async () => {
  await openForm();

  await chooseOption('Client', 'Ana');
  await chooseDate('2027-03-02');
  await pressButton('Save');

  expect(getButton('Tuesday, March 2, 2027, has appointments')).toBeSelected();
});

test('takes the default lead time of Settings once the date leaves space for it', async () => {
  await services.database.runTransaction(updateSettings, { defaultLeadMin: 120 });

  await openForm();
  await chooseDate('2027-01-20');

  expect(getButton('Reminder')).toHaveAccessibilityValue({ text: '2 hours before' });
});

test("offers only the chosen client's projects", async () => {
  await openForm();

  await chooseOption('Client', 'Ana');
  await pressButton('Project');

  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  expect(screen.queryByText('Wardrobe')).not.toBeOnTheScreen();
});

test('clears the project when the client changes', async () => {
  await openForm();
  await chooseOption('Client', 'Ana');
  await chooseOption('Project', 'Kitchen');

  await chooseOption('Client', 'Bruno');

  expect(getButton('Project')).toHaveAccessibilityValue({ text: 'No project' });
});

test('points out another appointment within the hour', async () => {
  await seedAppointment(services.database, { clientName: 'Carla', startsAt: '2027-01-11T15:00' });
  await openForm();

  await chooseTime('14:30');

  expect(screen.getByText(/Less than an hour.*03:00\sPM · Visit · Carla/)).toBeOnTheScreen();
});

test('schedules a reminder for the default time', async () => {
  await openForm();

  await chooseOption('Client', 'Ana');
  await pressButton('Save');

  expect(services.notifications.listPendingReminders()).toMatchObject([
    { date: new Date('2027-01-11T08:30') },
  ]);
});

test('says when the chosen reminder time has passed', async () => {
  await openForm();

  await chooseOption('Reminder', '1 day before');

  expect(screen.getByText(/reminder has passed/)).toBeOnTheScreen();
});

test('warns of a past date', async () => {
  await openForm();

  await chooseDate('2027-01-04');

  expect(screen.getByText(/have already passed/)).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await openForm();
  await chooseOption('Client', 'Ana');

  await pressButton('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('shows the error and keeps the values when saving fails', async () => {
  await openForm();
  await chooseOption('Client', 'Ana');
  jest
    .spyOn(services.database, 'runTransaction')
    .mockRejectedValueOnce(new UserError('common.errors.diskFull'));

  await pressButton('Save');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(getButton('Client')).toHaveAccessibilityValue({ text: 'Ana' });
});

test('lists an appointment added from a client on that client', async () => {
  await renderApp(services);
  await pressButton('Ana');

  await pressButton('Add appointment');
  await chooseDate('2027-01-20');
  await pressButton('Save');

  expect(getButton('01/20/2027')).toHaveTextContent(/Visit/);
});
