import sumBy from 'lodash/sumBy';
import { checkBackupSize, checkFreeSpace } from '../../../lib/backup/limits';
import { listBackupFiles } from '../../../repositories/backups';
import { countRecords, hasChangesSince } from '../../../repositories/recordTables';
import { applyBackup } from './applyBackup';
import { startStep } from './startStep';
import { validateBackup } from './validateBackup';

async function checkSpaceToApply({ files }, { connection: backup, sizeBytes }) {
  const fileEntries = await listBackupFiles(backup);
  const newEntries = fileEntries.filter(
    (entry) => files.getFileSize(entry.path) !== entry.sizeBytes,
  );
  const recordBytes = sizeBytes - sumBy(fileEntries, 'sizeBytes');
  // Records are written twice: to the write-ahead log and then to the database.
  checkFreeSpace(sumBy(newEntries, 'sizeBytes') + 2 * recordBytes, files.getFreeBytes());
}

async function compareWithPhone({ database }, backup, createdAt) {
  return {
    createdAt,
    backupCounts: await countRecords(backup),
    phoneCounts: await database.runQuery(countRecords),
    hasNewerWork: await database.runQuery(hasChangesSince, createdAt),
  };
}

/**
 * Validates the picked document { uri, sizeBytes }, awaits confirmRestore({ createdAt, backupCounts,
 * phoneCounts, hasNewerWork }), and restores it if that is true. Resolves to whether it did. The
 * other options are those of startStep.
 */
export async function restoreBackup(services, { uri, sizeBytes }, { confirmRestore, ...options }) {
  const { backupFiles, files } = services;
  startStep('openFile', options);
  await files.deleteTemporaryFiles();
  checkBackupSize(sizeBytes);
  checkFreeSpace(sizeBytes, files.getFreeBytes());

  const backupFile = await backupFiles.openCopy(uri);
  try {
    const { createdAt } = await validateBackup(services, backupFile, options);
    await checkSpaceToApply(services, backupFile);
    const comparison = await compareWithPhone(services, backupFile.connection, createdAt);
    if (!(await confirmRestore(comparison))) return false;
    await applyBackup(services, backupFile.connection, options);
    return true;
  } finally {
    // A failure here must not hide the outcome. The next start deletes the copy.
    await backupFile
      .discardFile()
      .catch((error) => console.warn(`Cannot delete the copy of ${uri}`, error));
  }
}
