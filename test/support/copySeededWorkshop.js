import once from 'lodash/once';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { createStorageServices } from './createStorageServices';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { dumpDatabase, loadDump } from './createTestDatabase';
import { seedWorkshop } from './seedWorkshop';

// Seeding takes longer than most tests, so it runs once for each test file.
const dumpSeededWorkshop = once(async () => {
  const services = await createStorageServices(createTemporaryDirectory());
  const records = await seedWorkshop(services);
  return {
    records,
    dumpSql: await services.database.runQuery(dumpDatabase),
    urisByPath: services.files.urisByPath,
  };
});

/**
 * Resolves to { storage, records }: a new { database, files } that hold what seedWorkshop stores,
 * and its result. The database is in memory, or in a new file at databasePath.
 */
export async function copySeededWorkshop(databasePath) {
  const { records, dumpSql, urisByPath } = await dumpSeededWorkshop();
  const database = await loadDump(dumpSql, databasePath);
  return { storage: { database, files: createFakeFiles({ entries: urisByPath }) }, records };
}
