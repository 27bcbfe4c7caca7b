import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import {
  buildNotificationId,
  buildReminder,
  MAX_SCHEDULED_COUNT,
} from '../../../lib/agenda/reminders';
import {
  getNotificationIds,
  listAppointmentsToRemind,
  listAppointmentsWithDueReminder,
  replaceNotificationIds,
} from '../../../repositories/appointments';
import { UserError } from '../../../utils/UserError';

// iOS rejects a date that has passed by the time the native call runs.
const MIN_DELAY_MS = 2000;

// A due reminder is kept until its appointment starts: Android delivers an inexact alarm late.
async function cancelObsoleteReminders({ database, notifications }, appointments, cutoff) {
  const scheduledIds = await notifications.listScheduledIds();
  const extraIds = difference(scheduledIds, appointments.map(buildNotificationId));
  if (extraIds.length === 0) return;
  const dueAppointments = await database.runQuery(listAppointmentsWithDueReminder, cutoff);
  for (const notificationId of difference(extraIds, dueAppointments.map(buildNotificationId))) {
    await notifications.cancelReminder(notificationId);
  }
}

async function storeNotificationIds(database, appointments) {
  const notificationIds = mapValues(keyBy(appointments, 'id'), buildNotificationId);
  if (isEqual(notificationIds, await database.runQuery(getNotificationIds))) return;
  await database.runUntrackedTransaction(replaceNotificationIds, notificationIds);
}

function listChangedAppointments(appointments, previousAppointments) {
  const previousById = keyBy(previousAppointments, 'id');
  return appointments.filter((appointment) => !isEqual(appointment, previousById[appointment.id]));
}

async function applyChanges(services, state, { t, formatters, isForced = false }) {
  const { database, notifications } = services;
  const cutoff = new Date(Date.now() + MIN_DELAY_MS).toISOString();
  const appointments = await database.runQuery(listAppointmentsToRemind, {
    cutoff,
    limit: MAX_SCHEDULED_COUNT,
  });
  if (!isForced && isEqual(appointments, state.lastRead)) return;

  const previouslyScheduled = isForced ? [] : state.scheduled;
  // scheduled stays empty if a call below fails, so the next change schedules everything again.
  Object.assign(state, { lastRead: appointments, scheduled: [] });

  await notifications.registerChannel(t('agenda.reminders.channelName'));
  const { status } = await notifications.getPermission();
  const scheduled = status === 'granted' ? appointments : [];
  await cancelObsoleteReminders(services, appointments, cutoff);
  for (const appointment of listChangedAppointments(scheduled, previouslyScheduled)) {
    await notifications.scheduleReminder(buildReminder(t, formatters, appointment));
  }
  await storeNotificationIds(database, scheduled);
  state.scheduled = scheduled;
}

/**
 * Returns reconcileReminders({ t, formatters, isForced }), which makes the system's scheduled
 * notifications match the database. An unchanged agenda costs one query. isForced schedules every
 * reminder again, for changes that the database does not show: permissions, language, lost alarms.
 */
export function createReminderReconciler(services) {
  const mutex = new Mutex();
  // lastRead holds the appointments that the last run read, and scheduled those that it scheduled.
  const state = { lastRead: null, scheduled: [] };

  return async function reconcileReminders(options) {
    try {
      await mutex.runExclusive(() => applyChanges(services, state, options));
    } catch (cause) {
      throw new UserError('agenda.reminders.failed', {}, { cause });
    }
  };
}
