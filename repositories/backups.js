// The tables that a backup has in addition to the records. docs/storage.md describes the format.
import { BACKUP_APPLICATION_ID, BACKUP_FORMAT_VERSION } from '../lib/backup/format';
import { insertRow } from './sql';

const IS_RECORD_TABLE = `entry.type = 'table' AND entry.name NOT GLOB 'sqlite_*'
  AND entry.name NOT IN ('backupInfo', 'backupFiles')`;

export function createBackupTables(connection) {
  // An unfinished backup is discarded, so its writes need neither a journal file nor fsync.
  return connection.execAsync(`
    PRAGMA journal_mode = MEMORY;
    PRAGMA synchronous = OFF;
    PRAGMA application_id = ${BACKUP_APPLICATION_ID};
    CREATE TABLE backupInfo (
      formatVersion INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      recordsChecksum TEXT NOT NULL
    ) STRICT;
    CREATE TABLE backupFiles (
      path TEXT PRIMARY KEY,
      checksum TEXT NOT NULL,
      content BLOB NOT NULL
    ) STRICT;`);
}

export function insertBackupInfo(connection, info) {
  return insertRow(connection, 'backupInfo', { formatVersion: BACKUP_FORMAT_VERSION, ...info });
}

export function getBackupInfo(connection) {
  return connection.getFirstAsync('SELECT * FROM backupInfo');
}

export function insertBackupFile(connection, { path, checksum, content }) {
  return insertRow(connection, 'backupFiles', { path, checksum, content });
}

/** Returns { checksum, content }. content is a Uint8Array. */
export function getBackupFile(connection, path) {
  return connection.getFirstAsync('SELECT checksum, content FROM backupFiles WHERE path = ?', [
    path,
  ]);
}

/** Returns [{ path, sizeBytes }] without reading any content. */
export function listBackupFiles(connection) {
  return connection.getAllAsync(
    'SELECT path, length(content) AS sizeBytes FROM backupFiles ORDER BY rowid',
  );
}

/** Returns { firstChangedAt, lastChangedAt, lastBackupAt }. */
export function getChangeTimes(connection) {
  return connection.getFirstAsync(
    'SELECT firstChangedAt, lastChangedAt, lastBackupAt FROM changeTimes, settings',
  );
}

export function getDatabaseHeader(connection) {
  return connection.getFirstAsync(
    `SELECT application_id AS applicationId, user_version AS schemaVersion
     FROM pragma_application_id, pragma_user_version`,
  );
}

/** Returns whether every page, index, constraint and foreign key is valid. */
export async function isDatabaseIntact(connection) {
  const { integrity_check: result } = await connection.getFirstAsync('PRAGMA integrity_check(1)');
  return result === 'ok' && (await connection.getFirstAsync('PRAGMA foreign_key_check')) === null;
}

/** Returns the names of the record tables in the schema version that connection has. */
export async function listRecordTables(connection) {
  const tables = await connection.getAllAsync(
    `SELECT name FROM sqlite_schema AS entry WHERE ${IS_RECORD_TABLE} ORDER BY name`,
  );
  return tables.map(({ name }) => name);
}

/** Returns the record tables' columns and any trigger or view, for comparing two schemas. */
export function describeSchema(connection) {
  return connection.getAllAsync(
    `SELECT entry.type, entry.name, field.name AS columnName, field.type AS columnType
     FROM sqlite_schema AS entry LEFT JOIN pragma_table_info(entry.name) AS field
     WHERE entry.type IN ('trigger', 'view') OR (${IS_RECORD_TABLE})
     ORDER BY entry.name, field.name`,
  );
}
