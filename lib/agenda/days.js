// A day is a date in the phone's time zone, as YYYY-MM-DD.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import times from 'lodash/times';

// Weeks start on Monday.
export const FIRST_WEEKDAY_INDEX = 1;
const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

export function toDay(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns the first instant of day. new Date(day) would parse it as UTC. */
export function parseDay(day) {
  return parseISO(day);
}

export function shiftByWeeks(day, weekCount) {
  return toDay(addDays(parseDay(day), weekCount * DAYS_PER_WEEK));
}

export function shiftByMonths(day, monthCount) {
  return toDay(addMonths(parseDay(day), monthCount));
}

export function getFirstDayOfMonth(day) {
  return toDay(startOfMonth(parseDay(day)));
}

function listDaysFromWeek(day, weekCount) {
  const firstDate = startOfWeek(parseDay(day), { weekStartsOn: FIRST_WEEKDAY_INDEX });
  return times(weekCount * DAYS_PER_WEEK, (index) => toDay(addDays(firstDate, index)));
}

export function listWeekDays(day) {
  return listDaysFromWeek(day, 1);
}

/** Returns the days of the six weeks that cover the month of day. */
export function listMonthGridDays(day) {
  return listDaysFromWeek(getFirstDayOfMonth(day), MAX_WEEKS_PER_MONTH);
}

/** Returns the timestamps [from, to) of day, which are 23 or 25 hours apart at a clock change. */
export function getDayRange(day) {
  const start = parseDay(day);
  return { from: start.toISOString(), to: startOfDay(addDays(start, 1)).toISOString() };
}
