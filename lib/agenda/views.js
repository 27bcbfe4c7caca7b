import groupBy from 'lodash/groupBy';
import { getDayRange, listWeekDays, toDay } from './days';

export const AGENDA_VIEWS = ['day', 'week', 'list'];

/** Returns the timestamps [from, to) that view shows. The list view has no upper bound. */
export function getViewRange(view, day) {
  if (view === 'day') return getDayRange(day);
  if (view === 'list') return { from: getDayRange(day).from };
  const weekDays = listWeekDays(day);
  return { from: getDayRange(weekDays[0]).from, to: getDayRange(weekDays.at(-1)).to };
}

/** Groups sorted appointments as [{ title: day, data }]. The week view keeps its empty days. */
export function buildDaySections(view, day, appointments) {
  const appointmentsByDay = groupBy(appointments, ({ startsAt }) => toDay(startsAt));
  const days = view === 'week' ? listWeekDays(day) : Object.keys(appointmentsByDay);
  return days.map((title) => ({ title, data: appointmentsByDay[title] ?? [] }));
}
