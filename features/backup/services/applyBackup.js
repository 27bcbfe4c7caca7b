import difference from 'lodash/difference';
import { findFileType } from '../../../lib/backup/format';
import { getBackupFile, listBackupFiles } from '../../../repositories/backups';
import { listFilePaths, replaceFilePath } from '../../../repositories/filePaths';
import { replaceRecords } from '../../../repositories/recordTables';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { discardFiles } from '../../../utils/discardFiles';
import { startStep } from './startStep';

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
async function restoreRecords(connection, backup, { minQuoteNumber, onProgress }) {
  const previousPaths = await listFilePaths(connection);
  await replaceRecords(connection, backup, onProgress);

  // Clients may hold quotes that were numbered after the backup was made.
  const { nextQuoteNumber } = await getSettings(connection);
  await updateSettings(connection, {
    nextQuoteNumber: Math.max(nextQuoteNumber, minQuoteNumber),
  });
  return difference(previousPaths, await listFilePaths(connection));
}

/**
 * Replaces all of the phone's data with that of a validated backup connection, or none of it.
 * minQuoteNumber is the phone's nextQuoteNumber.
 */
export async function applyBackup(services, backup, { minQuoteNumber, ...options }) {
  const { database, files } = services;
  const fileEntries = await listBackupFiles(backup);
  const writtenPaths = [];
  let obsoletePaths;
  try {
    const reportProgress = startStep('copyFiles', options);
    for (const [index, { path }] of fileEntries.entries()) {
      writtenPaths.push(await restoreFile(services, backup, path));
      reportProgress((index + 1) / fileEntries.length);
    }
    obsoletePaths = await database.runUntrackedTransaction(restoreRecords, backup, {
      minQuoteNumber,
      onProgress: startStep('copyRecords', options),
    });
  } catch (error) {
    await discardFiles(files, writtenPaths);
    throw error;
  }
  await discardFiles(files, obsoletePaths);
}
