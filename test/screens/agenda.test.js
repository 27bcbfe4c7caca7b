import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../repositories/settings';
import { createAgendaServices } from '../support/agendaActions';
import { changeAppState } from '../support/appEvents';
import { renderApp, restartApp } from '../support/renderApp';
import { seedAppointment } from '../support/seedAppointment';
import { seedClient } from '../support/seedRecords';
import { pressButton, pressTab } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await createAgendaServices();
});

function seedVisit(clientName, startsAt) {
  return seedAppointment(services.database, { clientName, startsAt });
}

async function openView(viewName) {
  await renderApp(services);
  await pressTab('Agenda');
  await pressTab(viewName);
}

function listClientNames() {
  return screen.queryAllByText(/^Client [A-Z]$/).map((element) => element.props.children);
}

function getSelectedDay() {
  return screen.getByRole('button', { selected: true });
}

test('shows the empty state with an Add button', async () => {
  await openView('List');

  expect(screen.getByText('No appointments')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add appointment' })).toBeOnTheScreen();
});

test('shows 23:30 in São Paulo on its own day only', async () => {
  await seedVisit('Client A', '2027-01-12T23:30-03:00');
  await openView('Day');

  await pressButton('Tuesday, January 12, 2027, has appointments');
  expect(listClientNames()).toEqual(['Client A']);

  await pressButton('Wednesday, January 13, 2027');
  expect(listClientNames()).toEqual([]);
});

test('shows all seven days in the week view', async () => {
  await seedVisit('Client A', '2027-01-11T09:00');
  await seedVisit('Client B', '2027-01-17T23:30');
  await seedVisit('Client C', '2027-01-18T09:00');

  await openView('Week');

  expect(listClientNames()).toEqual(['Client A', 'Client B']);
  expect(screen.getAllByText('Nothing booked')).toHaveLength(5);
});

test('moves to the next week', async () => {
  await seedVisit('Client A', '2027-01-11T09:00');
  await seedVisit('Client B', '2027-01-20T09:00');
  await openView('Week');

  await pressButton('Next week');

  expect(listClientNames()).toEqual(['Client B']);
});

test('lists the overdue appointments, and then those from today on', async () => {
  await seedVisit('Client C', '2027-06-01T09:00');
  await seedVisit('Client B', '2027-01-11T07:00');
  await seedVisit('Client A', '2026-11-10T09:00');
  await seedAppointment(services.database, {
    clientName: 'Client D',
    startsAt: '2027-01-10T09:00',
    done: 1,
  });

  await openView('List');

  expect(listClientNames()).toEqual(['Client A', 'Client B', 'Client C']);
});

test('labels a past appointment that is not done as overdue', async () => {
  await seedVisit('Client A', '2027-01-08T09:00');
  await openView('List');

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('selects a marked day of another month in the expanded calendar', async () => {
  await seedVisit('Client A', '2027-02-25T09:00');
  await openView('Day');

  await pressButton('January 2027');
  await pressButton('Next month');
  await pressButton('Thursday, February 25, 2027, has appointments');

  expect(listClientNames()).toEqual(['Client A']);
});

test('returns to the current day with Today', async () => {
  await openView('Day');
  await pressButton('Next week');

  await pressButton('Today');

  expect(getSelectedDay()).toHaveAccessibleName('Monday, January 11, 2027');
});

test('selects the new day when the app is reopened the next morning', async () => {
  await openView('Day');

  jest.setSystemTime(new Date('2027-01-12T07:00'));
  await changeAppState('active');

  expect(getSelectedDay()).toHaveAccessibleName('Tuesday, January 12, 2027');
});

test('remembers the view after a restart', async () => {
  await openView('Week');

  await restartApp(services);
  await pressTab('Agenda');

  expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
});

test('names months and days in Portuguese', async () => {
  await services.database.runTransaction(updateSettings, { language: 'pt-BR' });

  await openView('Semana');

  expect(screen.getByText('Janeiro 2027')).toBeOnTheScreen();
  expect(screen.getByText('Terça-feira, 12 de janeiro de 2027')).toBeOnTheScreen();
});

test("shows a client's appointments ten at a time", async () => {
  const client = await seedClient(services.database);
  for (let index = 0; index < 12; index += 1) {
    await seedAppointment(services.database, { clientId: client.id });
  }
  await renderApp(services);

  await pressButton(client.name);
  expect(screen.getAllByText('Visit')).toHaveLength(10);

  await pressButton('Show more');
  expect(screen.getAllByText('Visit')).toHaveLength(12);
});
