import isEqual from 'lodash/isEqual';
import {
  BACKUP_APPLICATION_ID,
  BACKUP_FORMAT_VERSION,
  checkBackupSize,
  checkFileLimits,
  findFileType,
} from '../../../lib/backup/format';
import {
  describeSchema,
  getBackupFile,
  getBackupInfo,
  getDatabaseHeader,
  isDatabaseIntact,
  listBackupFiles,
} from '../../../repositories/backups';
import { listFilePaths } from '../../../repositories/filePaths';
import { getDatabaseSize } from '../../../repositories/recordTables';
import { getSettings } from '../../../repositories/settings';
import { UserError } from '../../../utils/UserError';
import { computeRecordsChecksum } from './computeRecordsChecksum';
import { startStep } from './startStep';

// expo-sqlite reports SQLite's errors as text only.
const FOREIGN_FILE_ERROR = /not a database/;
const DAMAGED_FILE_ERROR =
  /malformed|unsupported file format|no such|unknown function|already exists|foreign key mismatch/;

function assertUndamaged(isValid, failedCheck) {
  if (!isValid) throw new UserError('backup.errors.damaged', { failedCheck });
}

async function readSupportedInfo({ database }, backup) {
  const { applicationId, schemaVersion } = await getDatabaseHeader(backup);
  if (applicationId !== BACKUP_APPLICATION_ID) throw new UserError('backup.errors.foreign');
  if (schemaVersion > database.schemaVersion) throw new UserError('backup.errors.newer');
  const info = await getBackupInfo(backup);
  assertUndamaged(info !== null, 'backupInfo');
  if (info.formatVersion > BACKUP_FORMAT_VERSION) throw new UserError('backup.errors.newer');
  return info;
}

/** Migrates an empty file, because the phone's own database may be unreadable. */
async function describeCurrentSchema({ backupFiles, database }) {
  const { connection, discardFile } = await backupFiles.createFile();
  try {
    await database.migrateConnection(connection);
    return await describeSchema(connection);
  } finally {
    await discardFile();
  }
}

async function checkAndMigrateRecords(services, backup, info, onProgress) {
  const { database } = services;
  assertUndamaged(await isDatabaseIntact(backup), 'integrity');
  const recordsChecksum = await computeRecordsChecksum(services, backup, onProgress);
  assertUndamaged(recordsChecksum === info.recordsChecksum, 'recordsChecksum');

  await database.migrateConnection(backup);
  const expectedSchema = await describeCurrentSchema(services);
  assertUndamaged(isEqual(await describeSchema(backup), expectedSchema), 'schema');
  const { lastBackupAt } = await getSettings(backup);
  assertUndamaged(lastBackupAt === info.createdAt, 'createdAt');
}

async function checkFiles({ computeChecksum }, backup, onProgress) {
  const fileEntries = await listBackupFiles(backup);
  const paths = [...fileEntries.map(({ path }) => path), ...(await listFilePaths(backup))];
  if (!paths.every(findFileType)) throw new UserError('backup.errors.unsafePath');
  checkFileLimits(fileEntries);

  for (const [index, { path }] of fileEntries.entries()) {
    const { checksum, content } = await getBackupFile(backup, path);
    assertUndamaged((await computeChecksum(content)) === checksum, `checksum of ${path}`);
    onProgress((index + 1) / fileEntries.length);
  }
}

/**
 * Checks all of an opened copy of a backup and migrates it. Resolves to its backupInfo row, or
 * rejects with a UserError that names the cause. options is that of startStep.
 */
export async function validateBackup(services, { connection: backup, sizeBytes }, options) {
  try {
    const info = await readSupportedInfo(services, backup);
    checkBackupSize(sizeBytes);
    assertUndamaged((await getDatabaseSize(backup)) <= sizeBytes, 'sizeBytes');
    await checkAndMigrateRecords(services, backup, info, startStep('checkRecords', options));
    await checkFiles(services, backup, startStep('checkFiles', options));
    return info;
  } catch (cause) {
    if (FOREIGN_FILE_ERROR.test(cause.message)) {
      throw new UserError('backup.errors.foreign', {}, { cause });
    }
    if (DAMAGED_FILE_ERROR.test(cause.message)) {
      throw new UserError('backup.errors.damaged', {}, { cause });
    }
    throw cause;
  }
}
