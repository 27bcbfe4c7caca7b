import { subMinutes } from 'date-fns/subMinutes';

// iOS keeps at most 64 pending notifications.
export const MAX_SCHEDULED_COUNT = 60;

export function getReminderDate({ startsAt, leadMin }) {
  return subMinutes(startsAt, leadMin);
}

/** Returns true if the appointment is still ahead but its reminder time is not. */
export function hasReminderPassed(appointment, now = new Date()) {
  return getReminderDate(appointment) <= now && now < new Date(appointment.startsAt);
}

/** The id changes with startsAt and leadMin, so an edit makes the previous reminder obsolete. */
export function buildNotificationId({ id, startsAt, leadMin }) {
  return `${id}_${Date.parse(startsAt)}_${leadMin}`;
}

/**
 * Returns 'scheduled', or why the appointment has no reminder: 'passed', 'denied', 'queued' behind
 * MAX_SCHEDULED_COUNT earlier ones, or 'missing'. scheduledIds is the system's own list.
 */
export function getReminderStatus(appointment, { permission, scheduledIds }, now = new Date()) {
  if (getReminderDate(appointment) <= now) return 'passed';
  if (permission.status !== 'granted') return 'denied';
  if (scheduledIds.includes(buildNotificationId(appointment))) return 'scheduled';
  return scheduledIds.length >= MAX_SCHEDULED_COUNT ? 'queued' : 'missing';
}

/** Returns the argument of notifications.scheduleReminder. */
export function buildReminder(t, { formatShortDate, formatTime }, appointment) {
  const { id, type, clientName, startsAt } = appointment;
  return {
    notificationId: buildNotificationId(appointment),
    appointmentId: id,
    title: `${t(`common.appointmentTypes.${type}`)} · ${clientName}`,
    body: t('agenda.dateAndTime', { date: formatShortDate(startsAt), time: formatTime(startsAt) }),
    date: getReminderDate(appointment),
  };
}
