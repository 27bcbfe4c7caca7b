import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { parseDay, toDay } from './days';

export const APPOINTMENT_TYPES = ['visit', 'measuring', 'delivery'];
const DEFAULT_START_HOUR = 9;
const WORKING_HOURS = { first: 7, last: 20 };

/** Returns the next whole hour if day is today and that is a working hour, or else the next 09:00. */
export function getDefaultStartsAt(day, now = new Date()) {
  const date = day === toDay(now) ? startOfHour(addHours(now, 1)) : parseDay(day);
  const hour = date.getHours();
  if (hour >= WORKING_HOURS.first && hour <= WORKING_HOURS.last) return date.toISOString();
  return setHours(
    addDays(date, hour > WORKING_HOURS.last ? 1 : 0),
    DEFAULT_START_HOUR,
  ).toISOString();
}

/** An appointment that is not done becomes 'overdue' when its day ends. */
export function getAppointmentStatus({ done, startsAt }, today) {
  if (done) return 'done';
  return toDay(startsAt) < today ? 'overdue' : 'scheduled';
}

/** A done appointment that moves to a future startsAt is booked again. */
export function isDoneAfterMove(appointment, startsAt, now = new Date()) {
  return (
    Boolean(appointment.done) && (startsAt === appointment.startsAt || new Date(startsAt) <= now)
  );
}
