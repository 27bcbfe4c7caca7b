import { randomUUID } from 'node:crypto';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { createFakePrinting } from '../../dev/fakes/createFakePrinting';
import { computeChecksum } from './computeChecksum';
import { createDiskBackupFiles } from './createDiskBackupFiles';
import { createTestDatabase } from './createTestDatabase';
import { openSqliteConnection } from './openSqliteConnection';

/** Returns the storage services of an empty install, which writes its backups to cacheDirectory. */
export async function createStorageServices(cacheDirectory) {
  return {
    backupFiles: createDiskBackupFiles(cacheDirectory, openSqliteConnection),
    computeChecksum,
    createId: randomUUID,
    database: await createTestDatabase(),
    files: createFakeFiles(),
    printing: createFakePrinting(),
  };
}
