import { UserError } from '../../utils/UserError';
import initialSchema from './migrations/001-initial-schema';
import { runInTransaction } from './runInTransaction';

// MIGRATIONS[n] upgrades user_version n to n + 1. A released migration is never edited.
export const MIGRATIONS = [initialSchema];

/** Applies the pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new UserError('common.errors.newerDatabase', {
      storedVersion,
      supportedVersion: migrations.length,
    });
  }
  if (storedVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
