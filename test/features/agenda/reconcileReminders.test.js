import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';
import { createReminderReconciler } from '../../../features/agenda/services/createReminderReconciler';
import { createI18n } from '../../../locales';
import { getAppointment, updateAppointment } from '../../../repositories/appointments';
import { createFormatters } from '../../../utils/formatters';
import { advanceClockTo, createAgendaServices } from '../../support/agendaActions';
import { seedAppointment } from '../../support/seedAppointment';

const { t } = createI18n('en');
const formatters = createFormatters({ locale: 'en-GB', currency: 'BRL' });
let database;
let notifications;
let reconcileReminders;

beforeEach(async () => {
  ({ database, notifications } = await createAgendaServices());
  reconcileReminders = createReminderReconciler({ database, notifications });
});

function runReconciler(options) {
  return reconcileReminders({ t, formatters, ...options });
}

function listPendingDates() {
  return notifications.listPendingReminders().map((reminder) => reminder.date);
}

async function seedAndReconcile(fields) {
  const appointment = await seedAppointment(database, fields);
  await runReconciler();
  return appointment;
}

async function updateAndReconcile(appointment, changes) {
  await database.runTransaction(updateAppointment, appointment.id, changes);
  await runReconciler();
}

test('names the type, client and time in the reminder', async () => {
  await seedAndReconcile({ type: 'delivery', clientName: 'Ana', startsAt: '2027-01-12T10:00' });

  expect(notifications.listPendingReminders()).toMatchObject([
    { title: 'Delivery · Ana', body: expect.stringMatching(/^Tue,? 12 Jan at 10:00$/) },
  ]);
});

test("stores the scheduled notification's id on the appointment", async () => {
  const { id } = await seedAndReconcile();

  const { notificationId } = await database.runQuery(getAppointment, id);

  expect(await notifications.listScheduledIds()).toEqual([notificationId]);
});

test.each([
  ['a past appointment', { startsAt: '2027-01-10T10:00' }],
  ['a done appointment', { done: 1 }],
  ['a reminder time in the past', { startsAt: '2027-01-11T08:30', leadMin: 60 }],
  ['a reminder time one second ahead', { startsAt: '2027-01-11T08:00:01', leadMin: 0 }],
])('schedules nothing for %s', async (_, fields) => {
  await seedAndReconcile(fields);

  expect(listPendingDates()).toEqual([]);
});

test('schedules nothing without permission', async () => {
  notifications.status = 'denied';

  await seedAndReconcile();

  expect(listPendingDates()).toEqual([]);
});

test('replaces the reminder when leadMin changes', async () => {
  const appointment = await seedAndReconcile({ startsAt: '2027-01-12T10:00' });

  await updateAndReconcile(appointment, { leadMin: 15 });

  expect(listPendingDates()).toEqual([new Date('2027-01-12T09:45')]);
});

test('cancels the reminder when an edit moves its time into the past', async () => {
  const appointment = await seedAndReconcile({ startsAt: '2027-01-12T10:00' });

  await updateAndReconcile(appointment, { leadMin: 2880 });

  expect(listPendingDates()).toEqual([]);
});

test('cancels the reminder of an appointment marked done', async () => {
  const appointment = await seedAndReconcile();

  await updateAndReconcile(appointment, { done: 1 });

  expect(listPendingDates()).toEqual([]);
});

test('keeps a due reminder that the system has not delivered yet', async () => {
  await seedAndReconcile({ startsAt: '2027-01-12T10:00', leadMin: 60 });

  jest.setSystemTime(new Date('2027-01-12T09:10'));
  await runReconciler({ isForced: true });

  expect(listPendingDates()).toEqual([new Date('2027-01-12T09:00')]);
});

test('counts leadMin in elapsed time across a daylight-saving change', async () => {
  jest.setSystemTime(new Date('2018-11-01T08:00'));

  await seedAndReconcile({ startsAt: '2018-11-04T10:00-02:00', leadMin: 1440 });

  expect(listPendingDates()).toEqual([new Date('2018-11-03T09:00-03:00')]);
});

test('runs one query and no native call or write for an unchanged agenda', async () => {
  await seedAndReconcile();
  const runQuery = jest.spyOn(database, 'runQuery');
  const otherSpies = [
    jest.spyOn(database, 'runUntrackedTransaction'),
    ...[
      'registerChannel',
      'getPermission',
      'listScheduledIds',
      'scheduleReminder',
      'cancelReminder',
    ].map((method) => jest.spyOn(notifications, method)),
  ];

  await runReconciler();

  expect(runQuery).toHaveBeenCalledTimes(1);
  otherSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});

test('schedules only the reminder that changed', async () => {
  await seedAndReconcile();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await seedAndReconcile({ startsAt: '2027-01-13T10:00' });

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});

test('schedules a reminder once when two runs overlap', async () => {
  await seedAppointment(database);
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await Promise.all([runReconciler(), runReconciler()]);

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});

test('schedules a failed reminder again at the next change', async () => {
  jest.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('native failure'));
  await expect(seedAndReconcile()).rejects.toThrow('agenda.reminders.failed');

  await seedAndReconcile();

  expect(listPendingDates()).toHaveLength(2);
});

describe('with 200 future appointments', () => {
  const dates = times(200, (index) => addHours(new Date('2027-01-12T00:00'), index));

  beforeEach(async () => {
    for (const startsAt of [...dates].reverse()) {
      await seedAppointment(database, { startsAt, leadMin: 0 });
    }
    await runReconciler();
  });

  test('schedules the earliest 60 reminders', () => {
    expect(listPendingDates()).toEqual(dates.slice(0, 60));
  });

  test('schedules the following reminders once earlier ones are delivered', async () => {
    await advanceClockTo(dates[9]);

    await runReconciler();

    expect(listPendingDates()).toEqual(dates.slice(10, 70));
  });

  test('ranks a late appointment with a long lead by its reminder time', async () => {
    await seedAndReconcile({ startsAt: '2027-01-19T00:30', leadMin: 10080 });

    expect(listPendingDates()).toEqual([...dates.slice(0, 59), new Date('2027-01-12T00:30')]);
  });
});
