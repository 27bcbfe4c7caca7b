import { formatISO } from 'date-fns/formatISO';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import {
  BACKUP_EXTENSION,
  BACKUP_MIME_TYPE,
  checkBackupSize,
  checkFileLimits,
  checkFreeSpace,
} from '../../../lib/backup/format';
import {
  createBackupTables,
  insertBackupFile,
  insertBackupInfo,
} from '../../../repositories/backups';
import { listFilePaths } from '../../../repositories/filePaths';
import { getDatabaseSize, replaceRecords } from '../../../repositories/recordTables';
import { updateSettings } from '../../../repositories/settings';
import { computeRecordsChecksum } from './computeRecordsChecksum';
import { startStep } from './startStep';

/** Resolves to { fileEntries, missingFileCount }, or rejects if the backup would not fit. */
async function planBackup(connection, files) {
  const paths = await listFilePaths(connection);
  // An empty file counts as missing: expo-sqlite can bind an empty blob as NULL.
  const [fileEntries, missingEntries] = partition(
    paths.map((path) => ({ path, sizeBytes: files.getFileSize(path) })),
    ({ sizeBytes }) => sizeBytes > 0,
  );
  const sizeBytes = (await getDatabaseSize(connection)) + sumBy(fileEntries, 'sizeBytes');
  checkFileLimits(fileEntries);
  checkBackupSize(sizeBytes);
  checkFreeSpace(sizeBytes, files.getFreeBytes());
  return { fileEntries, missingFileCount: missingEntries.length };
}

async function copyFiles({ computeChecksum, files }, backup, fileEntries, onProgress) {
  for (const [index, { path }] of fileEntries.entries()) {
    const content = await files.readBytes(path);
    await insertBackupFile(backup, { path, checksum: await computeChecksum(content), content });
    onProgress((index + 1) / fileEntries.length);
  }
}

async function writeBackup(services, backup, options) {
  const { database, files } = services;
  const createdAt = new Date().toISOString();
  await createBackupTables(backup);
  await database.migrateConnection(backup);

  // One task holds the database throughout, so the records and the file list are one snapshot.
  const { fileEntries, missingFileCount } = await database.runQuery(async (connection) => {
    const plan = await planBackup(connection, files);
    await replaceRecords(backup, connection, startStep('copyRecords', options));
    return plan;
  });
  await updateSettings(backup, { lastBackupAt: createdAt });
  const recordsChecksum = await computeRecordsChecksum(
    services,
    backup,
    startStep('checkRecords', options),
  );
  await copyFiles(services, backup, fileEntries, startStep('copyFiles', options));
  await insertBackupInfo(backup, { createdAt, recordsChecksum });
  // The planned size was an estimate, and a restore applies the limit to the real one.
  checkBackupSize(await getDatabaseSize(backup));
  return { createdAt, missingFileCount };
}

/**
 * Writes a backup and opens the share sheet on it. options is { signal, onProgress }; see startStep.
 * Resolves to { createdAt, missingFileCount }.
 */
export async function shareBackup(services, options = {}) {
  const { backupFiles, files, sharing } = services;
  await files.deleteTemporaryFiles();
  const backupFile = await backupFiles.createFile();
  let result;
  try {
    result = await writeBackup(services, backupFile.connection, options);
  } catch (error) {
    await backupFile.discardFile();
    throw error;
  }
  const localDate = formatISO(result.createdAt, { representation: 'date' });
  await sharing.shareFile({
    uri: await backupFile.closeFile(),
    fileName: `Esquadro-${localDate}.${BACKUP_EXTENSION}`,
    mimeType: BACKUP_MIME_TYPE,
    shouldMove: true,
  });
  return result;
}
