import { UserError } from '../../utils/UserError';
import { runInTransaction } from './runInTransaction';

async function assertForeignKeysHold(connection) {
  const violation = await connection.getFirstAsync('PRAGMA foreign_key_check');
  if (violation) {
    const { table, rowid, parent } = violation;
    throw new Error(`foreign_key_check failed: row ${rowid} of ${table} has no row in ${parent}`);
  }
}

/**
 * Applies the pending migrations in one transaction, and then turns foreign keys on. A newer
 * database is left untouched.
 */
export async function migrateDatabase(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new UserError('common.errors.newerDatabase', {
      storedVersion,
      supportedVersion: migrations.length,
    });
  }

  if (storedVersion < migrations.length) {
    // With foreign keys on, the DROP TABLE of a table rebuild deletes the child rows. The pragma
    // has no effect inside a transaction.
    await connection.execAsync('PRAGMA foreign_keys = OFF');
    await runInTransaction(connection, async () => {
      for (const runMigration of migrations.slice(storedVersion)) await runMigration(connection);
      await assertForeignKeysHold(connection);
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.execAsync('PRAGMA foreign_keys = ON');
}
