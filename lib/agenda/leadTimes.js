import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

const STANDARD_LEAD_TIMES_MIN = [0, 15, 30, 60, 120, 1440, 2880, 10080];
// Leaves time to finish the form before the reminder is due.
const MARGIN_MIN = 5;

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
