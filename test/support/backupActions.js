import { statSync } from 'node:fs';
import { getUriBase64 } from '../../dev/fakes/dataUris';
import { restoreBackup } from '../../features/backup/services/restoreBackup';
import { shareBackup } from '../../features/backup/services/shareBackup';
import { listRecordTables } from '../../repositories/backups';

/** Makes a backup and resolves to its path. */
export async function writeBackupFile(services, options) {
  const sharedFiles = [];
  const sharing = { shareFile: async (file) => sharedFiles.push(file) };
  await shareBackup({ ...services, sharing }, options);
  return sharedFiles[0].uri;
}

export function buildPickedDocument(filePath) {
  return { uri: filePath, sizeBytes: statSync(filePath).size };
}

export function restoreBackupFile(services, filePath, options) {
  const confirmRestore = async () => true;
  return restoreBackup(services, buildPickedDocument(filePath), { confirmRestore, ...options });
}

async function readAllRows(connection) {
  const rowsByTable = {};
  for (const table of await listRecordTables(connection)) {
    rowsByTable[table] = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`);
  }
  return rowsByTable;
}

/** Resolves to every row and the base64 content of every file. */
export async function readStoredState({ database, files }) {
  const contents = [...files.urisByPath].map(([path, uri]) => [path, getUriBase64(uri)]);
  return {
    rowsByTable: await database.runQuery(readAllRows),
    contentsByPath: Object.fromEntries(contents),
  };
}
