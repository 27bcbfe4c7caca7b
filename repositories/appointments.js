import { addHours } from 'date-fns/addHours';
import { getDayRange } from '../lib/agenda/days';
import { getViewRange } from '../lib/agenda/views';
import { trackOwnerStatus, trackProjectStatus } from './projectStatus';
import { deleteRow, updateRow, upsertRow } from './sql';

const SELECT_APPOINTMENTS = `SELECT appointments.*, projects.name AS projectName,
    clients.name AS clientName, phone, address, city
  FROM appointments
  JOIN clients ON clients.id = appointments.clientId
  LEFT JOIN projects ON projects.id = projectId`;

// In Unix seconds. It must equal the expression of the appointmentsByReminderTime index.
const REMINDER_TIME = 'unixepoch(startsAt) - leadMin * 60';

/** An edit can change projectId, so the previous and the new project are both tracked. */
function trackBothProjects(connection, { id, projectId = null }, writeRecords) {
  return trackOwnerStatus(connection, 'appointments', id, () =>
    trackProjectStatus(connection, projectId, writeRecords),
  );
}

export function saveAppointment(connection, appointment) {
  return trackBothProjects(connection, appointment, () =>
    upsertRow(connection, 'appointments', appointment),
  );
}

export function updateAppointment(connection, id, changes) {
  return trackBothProjects(connection, { id, ...changes }, () =>
    updateRow(connection, 'appointments', id, changes),
  );
}

export function deleteAppointment(connection, id) {
  return trackOwnerStatus(connection, 'appointments', id, () =>
    deleteRow(connection, 'appointments', id),
  );
}

export function getAppointment(connection, appointmentId) {
  return connection.getFirstAsync(`${SELECT_APPOINTMENTS} WHERE appointments.id = ?`, [
    appointmentId,
  ]);
}

export async function hasAppointments(connection) {
  return (await connection.getFirstAsync('SELECT 1 FROM appointments LIMIT 1')) !== null;
}

/** Returns the appointments that view shows for day, by time. limit applies to the list view. */
export function listViewAppointments(connection, { view, day, limit = -1 }) {
  const { from, to } = getViewRange(view, day);
  const select = `${SELECT_APPOINTMENTS} WHERE startsAt >= ?`;
  return to
    ? connection.getAllAsync(`${select} AND startsAt < ? ORDER BY startsAt`, [from, to])
    : connection.getAllAsync(`${select} ORDER BY startsAt LIMIT ?`, [from, limit]);
}

/** Returns the appointments before day that are not done, latest first. */
export function listOverdueAppointments(connection, { day, limit }) {
  return connection.getAllAsync(
    `${SELECT_APPOINTMENTS} WHERE NOT done AND startsAt < ? ORDER BY startsAt DESC LIMIT ?`,
    [getDayRange(day).from, limit],
  );
}

/** Returns those of days that have an appointment. */
export async function listMarkedDays(connection, days) {
  const rows = await connection.getAllAsync(
    `SELECT key AS dayIndex FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM appointments WHERE startsAt >= value ->> 'from' AND startsAt < value ->> 'to')`,
    [JSON.stringify(days.map(getDayRange))],
  );
  return rows.map(({ dayIndex }) => days[dayIndex]);
}

/** Returns the client's future appointments, earliest first, then the past ones, latest first. */
export function listClientAppointments(connection, { clientId, limit }) {
  return connection.getAllAsync(
    `${SELECT_APPOINTMENTS} WHERE appointments.clientId = ?1
     ORDER BY startsAt < ?2, abs(unixepoch(startsAt) - unixepoch(?2)) LIMIT ?3`,
    [clientId, new Date().toISOString(), limit],
  );
}

/** Returns the other appointments that are not done and start less than an hour from startsAt. */
export function listNearbyAppointments(connection, { id, startsAt }) {
  return connection.getAllAsync(
    `${SELECT_APPOINTMENTS}
     WHERE startsAt > ? AND startsAt < ? AND NOT done AND appointments.id != ? ORDER BY startsAt`,
    [addHours(startsAt, -1).toISOString(), addHours(startsAt, 1).toISOString(), id],
  );
}

/** Returns the appointments, not done, with a reminder time after cutoff, by reminder time. */
export function listAppointmentsToRemind(connection, { cutoff, limit }) {
  return connection.getAllAsync(
    `SELECT appointments.id, type, startsAt, leadMin, name AS clientName
     FROM appointments JOIN clients ON clients.id = clientId
     WHERE NOT done AND ${REMINDER_TIME} > unixepoch(?) ORDER BY ${REMINDER_TIME} LIMIT ?`,
    [cutoff, limit],
  );
}

/** Returns the future appointments, not done, whose reminder time is at or before cutoff. */
export function listAppointmentsWithDueReminder(connection, cutoff) {
  return connection.getAllAsync(
    `SELECT id, startsAt, leadMin FROM appointments
     WHERE startsAt > ? AND NOT done AND ${REMINDER_TIME} <= unixepoch(?) ORDER BY startsAt`,
    [new Date().toISOString(), cutoff],
  );
}

/** Returns { [appointmentId]: notificationId } for the appointments that have one. */
export async function getNotificationIds(connection) {
  const rows = await connection.getAllAsync(
    'SELECT id, notificationId FROM appointments WHERE notificationId IS NOT NULL',
  );
  return Object.fromEntries(rows.map(({ id, notificationId }) => [id, notificationId]));
}

/** Stores { [appointmentId]: notificationId } and clears the column of every other appointment. */
export async function replaceNotificationIds(connection, notificationIds) {
  await connection.runAsync(
    'UPDATE appointments SET notificationId = NULL WHERE notificationId IS NOT NULL',
  );
  await connection.runAsync(
    'UPDATE appointments SET notificationId = value FROM json_each(?) WHERE appointments.id = key',
    [JSON.stringify(notificationIds)],
  );
}
