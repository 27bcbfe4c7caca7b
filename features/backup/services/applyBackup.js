import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { findFileType } from '../../../lib/backup/format';
import { getBackupFile, listBackupFiles } from '../../../repositories/backups';
import { listFilePaths, replaceFilePath } from '../../../repositories/filePaths';
import { replaceRecords } from '../../../repositories/recordTables';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { discardFiles, discardFilesOnFailure } from '../../../utils/discardFiles';
import { startStep } from './startStep';

const NUMBER_COUNTERS = ['nextQuoteNumber', 'nextReceiptNumber'];

/** Resolves to the path that it wrote, or to null if the phone already has the same file. */
async function restoreFile({ computeChecksum, createId, files }, backup, path) {
  const { checksum, content } = await getBackupFile(backup, path);
  if (!files.hasFile(path)) {
    await files.writeBytes(path, content);
    return path;
  }
  if ((await computeChecksum(await files.readBytes(path))) === checksum) return null;

  // The phone's file differs and must survive a failed restore, so the backup's gets a new name.
  const { directory, extension } = findFileType(path);
  const newPath = `${directory}/${createId()}.${extension}`;
  await replaceFilePath(backup, path, newPath);
  await files.writeBytes(newPath, content);
  return newPath;
}

/** Resolves to the paths that only the replaced records named. */
async function restoreRecords(connection, backup, { phoneSettings, onProgress }) {
  const previousPaths = await listFilePaths(connection);
  await replaceRecords(connection, backup, onProgress);

  // Clients may hold quotes and receipts that were numbered after the backup was made.
  const settings = await getSettings(connection);
  const counters = mapValues(pick(settings, NUMBER_COUNTERS), (nextNumber, field) =>
    Math.max(nextNumber, phoneSettings?.[field] ?? 1),
  );
  await updateSettings(connection, counters);
  return difference(previousPaths, await listFilePaths(connection));
}

/**
 * Replaces all of the phone's data with that of a validated backup connection, or none of it.
 * phoneSettings is null if the phone's database is too damaged to read them.
 */
export async function applyBackup(services, backup, { phoneSettings, ...options }) {
  const { database, files } = services;
  const fileEntries = await listBackupFiles(backup);
  const writtenPaths = [];
  const obsoletePaths = await discardFilesOnFailure(files, writtenPaths, async () => {
    const reportProgress = startStep('copyFiles', options);
    for (const [index, { path }] of fileEntries.entries()) {
      writtenPaths.push(await restoreFile(services, backup, path));
      reportProgress((index + 1) / fileEntries.length);
    }
    return database.runUntrackedTransaction(restoreRecords, backup, {
      phoneSettings,
      onProgress: startStep('copyRecords', options),
    });
  });
  await discardFiles(files, obsoletePaths);
}
