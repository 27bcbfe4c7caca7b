import { existsSync } from 'node:fs';
import once from 'lodash/once';
import { RECORD_TABLES } from '../../repositories/recordTables';
import { createDatabase } from '../../services/database/createDatabase';
import { openSqliteConnection } from './openSqliteConnection';

async function dumpTable(connection, table) {
  const columns = await connection.getAllAsync('SELECT name FROM pragma_table_info(?)', [table]);
  const literals = columns.map(({ name }) => `quote(${name})`).join(', ');
  const rows = await connection.getAllAsync(`SELECT ${literals} FROM ${table} ORDER BY rowid`);
  return rows.map((row) => `INSERT INTO ${table} VALUES (${Object.values(row).join(', ')})`);
}

/** Resolves to the SQL script that recreates the schema and the rows. */
export async function dumpDatabase(connection) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
  const schema = await connection.getAllAsync(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL',
  );
  const statements = schema.map(({ sql }) => sql);
  for (const table of RECORD_TABLES) statements.push(...(await dumpTable(connection, table)));
  return ['BEGIN', ...statements, `PRAGMA user_version = ${schemaVersion}`, 'COMMIT;\n'].join(
    ';\n',
  );
}

/** Resolves to the database that dumpSql creates, in memory or in a new file at filePath. */
export async function loadDump(dumpSql, filePath) {
  const database = createDatabase(async () => {
    const isReopened = filePath && existsSync(filePath);
    const connection = openSqliteConnection(filePath);
    if (!isReopened) await connection.execAsync(dumpSql);
    return connection;
  });
  await database.openConnection();
  return database;
}

// The migrations take longer than most tests, so they run once for each test file.
const dumpNewDatabase = once(async () => {
  const database = createDatabase(async () => openSqliteConnection());
  await database.openConnection();
  return database.runQuery(dumpDatabase);
});

/** Resolves to the database of a new install. */
export async function createTestDatabase(filePath) {
  return loadDump(await dumpNewDatabase(), filePath);
}
