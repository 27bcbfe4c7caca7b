import { Mutex } from 'async-mutex';
import { createEmitter } from '../../utils/createEmitter';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

/** Runs task, and stores the time in changeTimes if it changed a row of any table. */
async function trackChanges(connection, task, ...parameters) {
  const { changeCount } = await connection.getFirstAsync('SELECT total_changes() AS changeCount');
  const result = await task(connection, ...parameters);
  await connection.runAsync(
    `UPDATE changeTimes SET firstChangedAt = coalesce(firstChangedAt, ?1), lastChangedAt = ?1
     WHERE total_changes() > ?2`,
    [new Date().toISOString(), changeCount],
  );
  return result;
}

/**
 * Wraps one connection with expo-sqlite's interface. Every task runs under one mutex, so a query
 * never joins another task's transaction. A task must not call runQuery or runTransaction itself.
 */
export function createDatabase(createConnection, migrations = MIGRATIONS) {
  const mutex = new Mutex();
  const commits = createEmitter();
  let connection = null;

  function runSilentTransaction(task, ...parameters) {
    return mutex.runExclusive(() =>
      runInTransaction(connection, () => task(connection, ...parameters)),
    );
  }

  async function runUntrackedTransaction(task, ...parameters) {
    const result = await runSilentTransaction(task, ...parameters);
    commits.emit();
    return result;
  }

  return {
    schemaVersion: migrations.length,

    /** Brings the database of another connection, such as a backup, to schemaVersion. */
    migrateConnection: (otherConnection) => migrateDatabase(otherConnection, migrations),

    openConnection() {
      return mutex.runExclusive(async () => {
        connection ??= await createConnection();
        await migrateDatabase(connection, migrations);
        await connection.execAsync('PRAGMA journal_mode = WAL');
      });
    },

    closeConnection() {
      return mutex.runExclusive(async () => {
        await connection.closeAsync();
        connection = null;
      });
    },

    /** Resolves to task(connection, ...parameters). task must not write. */
    runQuery(task, ...parameters) {
      return mutex.runExclusive(() => task(connection, ...parameters));
    },

    /** Resolves to task(connection, ...parameters) after the commit; rolls back if task rejects. */
    runTransaction(task, ...parameters) {
      return runUntrackedTransaction(trackChanges, task, ...parameters);
    },

    /** runTransaction for bookkeeping, such as notification ids: it is no work to back up. */
    runUntrackedTransaction,

    /** runUntrackedTransaction for derived data, such as a sheet layout: it notifies no subscriber. */
    runSilentTransaction,

    /** Calls listener after each commit. Returns the function that unsubscribes it. */
    subscribe: commits.subscribe,
  };
}
