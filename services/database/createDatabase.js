import { Mutex } from 'async-mutex';
import { createEmitter } from '../../utils/createEmitter';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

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
    async runTransaction(task, ...parameters) {
      const result = await runSilentTransaction(task, ...parameters);
      commits.emit();
      return result;
    },

    /** runTransaction for derived data, such as a sheet layout: it notifies no subscriber. */
    runSilentTransaction,

    /** Calls listener after each commit. Returns the function that unsubscribes it. */
    subscribe: commits.subscribe,
  };
}
