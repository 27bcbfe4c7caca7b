import { UserError } from '../../utils/UserError';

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
