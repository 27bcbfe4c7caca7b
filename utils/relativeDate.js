import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';

/** Returns "Today 10:00" or "Tomorrow 10:00", and the short date for any other day. */
export function formatRelativeDate(t, { formatTime, formatShortDate }, date) {
  if (isToday(date)) return `${t('common.today')} ${formatTime(date)}`;
  if (isTomorrow(date)) return `${t('common.tomorrow')} ${formatTime(date)}`;
  return formatShortDate(date);
}
