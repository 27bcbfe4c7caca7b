import { countAllRows } from '../../repositories/recordTables';
import { createDatabase } from '../../services/database/createDatabase';
import { MIGRATIONS } from '../../services/database/migrations';
import { openSqliteConnection } from '../support/openSqliteConnection';
import { openFixtureConnection, restoreBackupFixture } from '../support/releasedFixtures';

const FIXTURE_PART_COUNT = 157;

/** SQLite's standard table rebuild, with the same columns. */
async function rebuildModulesTable(connection) {
  const { sql } = await connection.getFirstAsync(
    "SELECT sql FROM sqlite_schema WHERE name = 'modules'",
  );
  await connection.execAsync(`
    ${sql.replace('modules', 'newModules')};
    INSERT INTO newModules SELECT * FROM modules;
    DROP TABLE modules;
    ALTER TABLE newModules RENAME TO modules`);
}

function deleteModules(connection) {
  return connection.execAsync('DELETE FROM modules');
}

async function openWithMigration(connection, migration) {
  const database = createDatabase(async () => connection, [...MIGRATIONS, migration]);
  await database.openConnection();
  return database;
}

test('a table rebuild keeps the child rows in the database', async () => {
  const database = await openWithMigration(
    await openFixtureConnection('version-1'),
    rebuildModulesTable,
  );

  expect(await database.runQuery(countAllRows, ['parts'])).toBe(FIXTURE_PART_COUNT);
});

test('a table rebuild keeps the child rows in a backup', async () => {
  const database = await openWithMigration(openSqliteConnection(), rebuildModulesTable);

  await restoreBackupFixture('version-1', { database });

  expect(await database.runQuery(countAllRows, ['parts'])).toBe(FIXTURE_PART_COUNT);
});

test('rolls back a migration that leaves a row without its parent', async () => {
  const connection = await openFixtureConnection('version-1');

  await expect(openWithMigration(connection, deleteModules)).rejects.toThrow('foreign_key_check');

  expect(await countAllRows(connection, ['modules'])).toBe(8);
});

test('deletes cascade again after a migration', async () => {
  const database = await openWithMigration(
    await openFixtureConnection('version-1'),
    rebuildModulesTable,
  );

  await database.runTransaction(deleteModules);

  expect(await database.runQuery(countAllRows, ['parts'])).toBe(0);
});
