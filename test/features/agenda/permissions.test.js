import { screen } from '@testing-library/react-native';
import { chooseDate, chooseOption, createAgendaServices } from '../../support/agendaActions';
import { changeAppState } from '../../support/appEvents';
import { renderApp } from '../../support/renderApp';
import { seedAppointment } from '../../support/seedAppointment';
import { seedClient } from '../../support/seedRecords';
import { pressButton, pressTab } from '../../support/userActions';

const DENIED_TEXT = /Notifications are off/;
const EXACT_ALARM_TEXT = /can be an hour late/;

async function openAgenda(seedRecord, notificationOptions) {
  const services = await createAgendaServices(notificationOptions);
  await seedRecord(services.database);
  await renderApp(services);
  await pressTab('Agenda');
  return services;
}

async function addAppointment() {
  await pressButton('Add appointment');
  await chooseOption('Client', 'Casa Ipê');
  await chooseDate('2027-01-20');
  await pressButton('Save');
}

test('requests permission only when the first appointment is saved', async () => {
  const { notifications } = await openAgenda(seedClient, { status: 'undetermined' });
  expect(notifications.promptCount).toBe(0);

  await addAppointment();
  await addAppointment();

  expect(notifications.promptCount).toBe(1);
});

test('shows no banner before the first appointment', async () => {
  await openAgenda(seedClient, { status: 'undetermined' });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('saves the appointment and shows the banner when the prompt is denied', async () => {
  await openAgenda(seedClient, { status: 'undetermined', promptAnswer: 'denied' });

  await addAppointment();

  expect(await screen.findByRole('button', { name: 'Casa Ipê' })).toBeOnTheScreen();
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
});

test('links the banner to system settings', async () => {
  const { linking } = await openAgenda(seedAppointment, { status: 'denied' });

  await pressButton('Open settings');

  expect(linking.openedUrls).toEqual(['app-settings:']);
});

test('resumes reminders after permission is granted in system settings', async () => {
  const { notifications } = await openAgenda(seedAppointment, { status: 'denied' });

  notifications.status = 'granted';
  await changeAppState('active');

  expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen();
  expect(notifications.listPendingReminders()).toHaveLength(1);
});

test('offers the prompt for restored appointments on a phone that was never asked', async () => {
  const { notifications } = await openAgenda(seedAppointment, { status: 'undetermined' });

  await pressButton('Turn on');

  expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen();
  expect(notifications.listPendingReminders()).toHaveLength(1);
});

test('shows no banner with every permission granted', async () => {
  await openAgenda(seedAppointment);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('with exact alarms denied', () => {
  let notifications;

  beforeEach(async () => {
    ({ notifications } = await openAgenda(seedAppointment, { isExact: false }));
    await pressButton('Open settings');
  });

  test('the banner opens the setting', () => {
    expect(notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('returning with the setting %s shows %i banners', async (isExact, expectedCount) => {
    notifications.isExact = isExact;

    await changeAppState('active');

    expect(screen.queryAllByText(EXACT_ALARM_TEXT)).toHaveLength(expectedCount);
  });
});
