// Writes test/fixtures/version-N.sql and .esquadro for the current schema version N. The fixtures of
// a released version are never regenerated.
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { RECORD_TABLES } from '../repositories/recordTables';
import { writeBackupFile } from '../test/support/backupActions';
import { createStorageServices } from '../test/support/createStorageServices';
import { buildTestModule } from '../test/support/seedRecords';
import { seedWorkshop } from '../test/support/seedWorkshop';

const KINDS = ['base', 'wall', 'tower', 'wardrobe', 'panel', 'fridge', 'spiceRack', 'drawerBank'];
const MODULE_SPACING_MM = 1200;

function buildModules() {
  return KINDS.map((kind, index) =>
    buildTestModule(kind, {
      number: index + 1,
      xMm: index * MODULE_SPACING_MM,
      ...(kind !== 'spiceRack' && { widthMm: 900 }),
      ...(kind === 'base' && { partOverrides: { bottom: { thicknessMm: 18 } } }),
    }),
  );
}

async function dumpTable(connection, table) {
  const columns = await connection.getAllAsync('SELECT name FROM pragma_table_info(?)', [table]);
  const literals = columns.map(({ name }) => `quote(${name})`).join(', ');
  const rows = await connection.getAllAsync(`SELECT ${literals} FROM ${table} ORDER BY rowid`);
  return rows.map((row) => `INSERT INTO ${table} VALUES (${Object.values(row).join(', ')})`);
}

async function dumpDatabase(connection, schemaVersion) {
  const schema = await connection.getAllAsync(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL',
  );
  const statements = schema.map(({ sql }) => sql);
  for (const table of RECORD_TABLES) statements.push(...(await dumpTable(connection, table)));
  return ['BEGIN', ...statements, `PRAGMA user_version = ${schemaVersion}`, 'COMMIT;\n'].join(
    ';\n',
  );
}

async function generateFixtures() {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'esquadro-'));
  const services = await createStorageServices(cacheDirectory);
  const { database } = services;
  await seedWorkshop(services, buildModules());

  const outputPrefix = `test/fixtures/version-${database.schemaVersion}`;
  writeFileSync(
    `${outputPrefix}.sql`,
    await database.runQuery(dumpDatabase, database.schemaVersion),
  );
  copyFileSync(await writeBackupFile(services), `${outputPrefix}.esquadro`);
  rmSync(cacheDirectory, { recursive: true });
}

generateFixtures();
