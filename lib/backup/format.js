import { FILE_TYPES } from '../../constants/storage';
import { UserError } from '../../utils/UserError';

// "ESQD" in ASCII, stored in the SQLite header.
export const BACKUP_APPLICATION_ID = 0x45535144;
// The version of the backup's own tables. PRAGMA user_version is that of the record tables.
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_EXTENSION = 'esquadro';
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Returns the entry of FILE_TYPES that path belongs to, or undefined if it is outside app storage. */
export function findFileType(path) {
  const [, directory, extension] = path.match(/^(\w+)\/[\w-]{1,64}\.(\w+)$/) ?? [];
  return Object.values(FILE_TYPES).find(
    (fileType) => fileType.directory === directory && fileType.extension === extension,
  );
}

// Phones report storage in decimal units.
const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

const MAX_BACKUP_SIZE_GB = 20;
const MAX_FILE_SIZE_MB = 25;
const MAX_FILE_COUNT = 50000;
// Covers SQLite's overhead, and leaves the app able to save afterwards.
const RESERVED_BYTES = 50 * BYTES_PER_MB;

export function checkBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_SIZE_GB * BYTES_PER_GB) {
    throw new UserError('backup.errors.tooLarge', { maxGb: MAX_BACKUP_SIZE_GB });
  }
}

/** fileEntries is [{ sizeBytes }]. */
export function checkFileLimits(fileEntries) {
  if (fileEntries.length > MAX_FILE_COUNT) {
    throw new UserError('backup.errors.tooManyFiles', { maxCount: MAX_FILE_COUNT });
  }
  if (fileEntries.some(({ sizeBytes }) => sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB)) {
    throw new UserError('backup.errors.fileTooLarge', { maxMb: MAX_FILE_SIZE_MB });
  }
}

/** Throws unless sizeBytes more can be written to a disk that has freeBytes. */
export function checkFreeSpace(sizeBytes, freeBytes) {
  const missingBytes = sizeBytes + RESERVED_BYTES - freeBytes;
  if (missingBytes > 0) {
    throw new UserError('backup.errors.noSpace', {
      missingMb: Math.ceil(missingBytes / BYTES_PER_MB),
    });
  }
}
