import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

const STANDARD_LEAD_TIMES_MIN = [0, 15, 30, 60, 120, 1440, 2880, 10080];
// Leaves time to finish the form before the reminder is due.
const MARGIN_MIN = 5;

// iOS keeps at most 64 pending notifications.
export const MAX_SCHEDULED_COUNT = 60;

/** Returns leadMin in its largest whole unit, such as "2 hours before". */
export function formatLeadTime(t, leadMin) {
  if (leadMin % minutesInDay === 0) return t('agenda.lead.days', { count: leadMin / minutesInDay });
  if (leadMin % minutesInHour === 0) {
    return t('agenda.lead.hours', { count: leadMin / minutesInHour });
  }
  return t('agenda.lead.minutes', { count: leadMin });
}

/** Returns [{ value, label }] for the standard lead times and currentLeadMin, shortest first. */
export function listLeadTimeOptions(t, currentLeadMin) {
  return sortBy(union(STANDARD_LEAD_TIMES_MIN, [currentLeadMin])).map((leadMin) => ({
    value: leadMin,
    label: formatLeadTime(t, leadMin),
  }));
}

/**
 * Returns leadMin if its reminder is still ahead, or else the longest standard lead time whose
 * reminder is. A past appointment keeps leadMin.
 */
export function fitLeadTime({ startsAt, leadMin }, now = new Date()) {
  const availableMin = Math.max(differenceInMinutes(startsAt, now) - MARGIN_MIN, 0);
  if (new Date(startsAt) <= now || leadMin <= availableMin) return leadMin;
  return STANDARD_LEAD_TIMES_MIN.findLast((standardMin) => standardMin <= availableMin);
}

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
