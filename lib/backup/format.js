import { FILE_TYPES } from '../../constants/storage';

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
