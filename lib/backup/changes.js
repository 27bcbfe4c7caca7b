// Each function takes a result of getChangeTimes. Its timestamps are ISO 8601, or null for never.
import { differenceInDays } from 'date-fns/differenceInDays';

const REMINDER_DAY_COUNT = 14;

export function hasChangesSince({ lastChangedAt }, timestamp) {
  return lastChangedAt !== null && (timestamp === null || lastChangedAt > timestamp);
}

/** Returns whether the phone has work that is in no saved backup. */
export function hasUnsavedChanges(times) {
  return hasChangesSince(times, times.lastBackupAt);
}

/** Returns the days without a backup once they call for a reminder, and otherwise null. */
export function countOverdueDays(times, now = new Date()) {
  if (!hasUnsavedChanges(times)) return null;
  const dayCount = differenceInDays(now, times.lastBackupAt ?? times.firstChangedAt);
  return dayCount >= REMINDER_DAY_COUNT ? dayCount : null;
}
