/** An error with a known cause. The user sees the translation of messageKey with messageValues. */
export class UserError extends Error {
  constructor(messageKey, messageValues = {}, options = undefined) {
    super(`${messageKey} ${JSON.stringify(messageValues)}`, options);
    this.name = 'UserError';
    this.messageKey = messageKey;
    this.messageValues = messageValues;
  }
}

/** Returns the result of task(), or getFallback(error) if task throws a UserError. */
export function catchUserError(task, getFallback) {
  try {
    return task();
  } catch (error) {
    if (error instanceof UserError) return getFallback(error);
    throw error;
  }
}

// The messages of SQLite, Android and iOS for a full disk.
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Returns whether error is SQLite's SQLITE_CORRUPT or SQLITE_NOTADB, which arrive as text only. */
export function isDamagedDatabaseError(error) {
  return /disk image is malformed|malformed database schema|not a database/.test(error.message);
}

/** Returns the text that tells the user what went wrong and what to do. */
export function getErrorMessage(t, error) {
  if (error instanceof UserError) return t(error.messageKey, error.messageValues);
  if (isDamagedDatabaseError(error)) return t('backup.errors.damagedDatabase');
  return t(DISK_FULL.test(error.message) ? 'common.errors.diskFull' : 'common.errors.unexpected');
}
