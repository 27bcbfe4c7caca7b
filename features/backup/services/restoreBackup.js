import sumBy from 'lodash/sumBy';
import { hasChangesSince, hasUnsavedChanges } from '../../../lib/backup/changes';
import { checkBackupSize, checkFreeSpace } from '../../../lib/backup/format';
import { getChangeTimes, isDatabaseIntact, listBackupFiles } from '../../../repositories/backups';
import { listFilePaths } from '../../../repositories/filePaths';
import { countRecords } from '../../../repositories/recordTables';
import { getSettings } from '../../../repositories/settings';
import { listUnreferencedPaths } from '../../../utils/discardFiles';
import { isDamagedDatabaseError } from '../../../utils/UserError';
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

/** Resolves to { isDamaged, counts, changeTimes, settings }. What damage makes unreadable is null. */
async function readPhoneState({ database }) {
  const isIntact = await database.runQuery(isDatabaseIntact).catch((error) => {
    if (isDamagedDatabaseError(error)) return false;
    throw error;
  });
  const runQuery = (query) =>
    isIntact ? database.runQuery(query) : database.runQuery(query).catch(() => null);
  return {
    isDamaged: !isIntact,
    counts: await runQuery(countRecords),
    changeTimes: await runQuery(getChangeTimes),
    settings: await runQuery(getSettings),
  };
}

async function compareWithPhone({ isDamaged, counts, changeTimes }, backup, createdAt) {
  return {
    createdAt,
    backupCounts: await countRecords(backup),
    phoneCounts: counts,
    hasNewerWork: changeTimes !== null && hasChangesSince(changeTimes, createdAt),
    needsBackup: !isDamaged && hasUnsavedChanges(changeTimes),
  };
}

/** Start-up deletes the files that backup does not name, but the damaged database may name them. */
async function preserveNewerFiles({ files }, backup) {
  for (const path of listUnreferencedPaths(files, await listFilePaths(backup))) {
    const copyPath = `damaged/${path}`;
    if (!files.hasFile(copyPath)) await files.writeBytes(copyPath, await files.readBytes(path));
  }
}

/**
 * Validates the picked document { uri, sizeBytes }, awaits confirmRestore({ createdAt, backupCounts,
 * phoneCounts, hasNewerWork, needsBackup }), and restores it if that is true.
 * Resolves to whether it did. phoneCounts may be null. The other options are those of startStep.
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
    const phoneState = await readPhoneState(services);
    const comparison = await compareWithPhone(phoneState, backupFile.connection, createdAt);
    if (!(await confirmRestore(comparison))) return false;

    const phoneSettings = phoneState.settings;
    const fillDatabase = (database) =>
      applyBackup({ ...services, database }, backupFile.connection, { ...options, phoneSettings });
    if (phoneState.isDamaged) {
      await preserveNewerFiles(services, backupFile.connection);
      await services.database.replaceFile(fillDatabase);
    } else {
      await fillDatabase(services.database);
    }
    return true;
  } finally {
    // A failure here must not hide the outcome. The next start deletes the copy.
    await backupFile
      .discardFile()
      .catch((error) => console.warn(`Cannot delete the copy of ${uri}`, error));
  }
}
