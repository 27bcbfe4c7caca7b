// Writes test/fixtures/version-N.sql and .esquadro for the current schema version N. The fixtures of
// a released version are never regenerated.
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MODULE_PRESETS } from '../lib/furniture/presets';
import { writeBackupFile } from '../test/support/backupActions';
import { createStorageServices } from '../test/support/createStorageServices';
import { dumpDatabase } from '../test/support/createTestDatabase';
import { buildTestModule } from '../test/support/seedRecords';
import { seedWorkshop } from '../test/support/seedWorkshop';

const MODULE_SPACING_MM = 3000;

function buildModules() {
  return MODULE_PRESETS.map(({ key: presetKey, kind }, index) =>
    buildTestModule(kind, {
      presetKey,
      number: index + 1,
      xMm: index * MODULE_SPACING_MM,

      ...(presetKey === 'base' && { partOverrides: { bottom: { thicknessMm: 18 } } }),
    }),
  );
}

async function generateFixtures() {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'esquadro-'));
  const services = await createStorageServices(cacheDirectory);
  const { database } = services;
  await seedWorkshop(services, buildModules());

  const outputPrefix = `test/fixtures/version-${database.schemaVersion}`;
  writeFileSync(`${outputPrefix}.sql`, await database.runQuery(dumpDatabase));
  copyFileSync(await writeBackupFile(services), `${outputPrefix}.esquadro`);
  rmSync(cacheDirectory, { recursive: true });
}

generateFixtures();
