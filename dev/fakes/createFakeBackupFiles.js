import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { BACKUP_MIME_TYPE } from '../../lib/backup/format';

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

/** Holds each backup as an in-memory database. Its bytes have the format that a phone writes. */
export function createFakeBackupFiles() {
  return {
    async createFile() {
      return wrapConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
    },

    async openCopy(documentUri) {
      const bytes = new Uint8Array(await (await fetch(documentUri)).arrayBuffer());
      return { sizeBytes: bytes.length, ...wrapConnection(await deserializeDatabaseAsync(bytes)) };
    },
  };
}
