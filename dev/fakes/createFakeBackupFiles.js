import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { BACKUP_MIME_TYPE } from '../../lib/backup/format';

const openMemoryDatabase = () => openDatabaseAsync(':memory:', { useNewConnection: true });

function wrapConnection(connection) {
  return {
    connection,
    discardFile: () => connection.closeAsync(),
    async closeFile() {
      const bytes = await connection.serializeAsync();
      await connection.closeAsync();
      return URL.createObjectURL(new Blob([bytes], { type: BACKUP_MIME_TYPE }));
    },
  };
}

/**
 * In expo-sqlite's web build, a deserialized database hangs once it grows, as in a migration, so its
 * pages are copied to an ordinary one. What cannot be copied is returned for validation to refuse.
 */
async function openBytes(bytes) {
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openMemoryDatabase();
  try {
    await sourceDatabase.getFirstAsync('SELECT count(*) FROM sqlite_schema');
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } catch {
    await destDatabase.closeAsync();
    return sourceDatabase;
  }
  await sourceDatabase.closeAsync();
  return destDatabase;
}

/** Holds each backup as an in-memory database. Its bytes have the format that a phone writes. */
export function createFakeBackupFiles() {
  return {
    async createFile() {
      return wrapConnection(await openMemoryDatabase());
    },

    async openCopy(documentUri) {
      const bytes = new Uint8Array(await (await fetch(documentUri)).arrayBuffer());
      return { sizeBytes: bytes.length, ...wrapConnection(await openBytes(bytes)) };
    },
  };
}
