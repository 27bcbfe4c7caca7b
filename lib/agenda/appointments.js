import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { parseDay, toDay } from './days';

export const APPOINTMENT_TYPES = ['visit', 'measuring', 'delivery'];
const DEFAULT_START_HOUR = 9;

/** Returns the next whole hour if day is today, and 09:00 on any other day. */
export function getDefaultStartsAt(day, now = new Date()) {
  const date =
    day === toDay(now)
      ? startOfHour(addHours(now, 1))
      : setHours(parseDay(day), DEFAULT_START_HOUR);
  return date.toISOString();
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
