import noop from 'lodash/noop';
import { createDatabase } from './createDatabase';

const FILE_NAME = 'esquadro.db';
const REPLACEMENT_FILE_NAME = 'replacement.db';
// The main file is last: a new one must never find the write-ahead log of another beside it.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/**
 * Returns the app's database, with replaceFile. directory is { openFile(name), moveFile(name,
 * newName), deleteFile(name) }; the last two ignore a missing file.
 */
export function createRecoverableDatabase(directory) {
  const database = createDatabase(() => directory.openFile(FILE_NAME));

  async function moveDatabase(name, newName) {
    for (const suffix of FILE_SUFFIXES) await directory.moveFile(name + suffix, newName + suffix);
  }

  /**
   * Awaits fillDatabase(an empty database), which then takes the place of the damaged one. That is
   * kept as damaged-TIMESTAMP.db, or left where it is if fillDatabase rejects.
   */
  async function replaceFile(fillDatabase) {
    for (const suffix of FILE_SUFFIXES) await directory.deleteFile(REPLACEMENT_FILE_NAME + suffix);
    const replacement = createDatabase(() => directory.openFile(REPLACEMENT_FILE_NAME));
    await replacement.openConnection();
    await fillDatabase(replacement).finally(replacement.closeConnection);

    await database.closeConnection();
    await moveDatabase(FILE_NAME, `damaged-${Date.now()}.db`);
    await moveDatabase(REPLACEMENT_FILE_NAME, FILE_NAME);
    await database.openConnection();
    // An empty commit makes the subscribers read the new file.
    await database.runUntrackedTransaction(noop);
  }

  return { ...database, replaceFile };
}
