// Whole-table operations, for the app's database and for a backup alike.
import sum from 'lodash/sum';
import { buildBatchInsertSql } from './sql';

// A table precedes the tables that reference it.
export const RECORD_TABLES = [
  'settings',
  'changeTimes',
  'sheetPrices',
  'decors',
  'moduleTemplates',
  'clients',
  'projects',
  'rooms',
  'obstacles',
  'presentations',
  'measurementNotes',
  'dimensions',
  'modules',
  'parts',
  'sheetLayouts',
  'cutListRooms',
  'offcuts',
  'pinnedSheets',
  'quotes',
  'quotePictures',
  'quoteRooms',
  'quoteItems',
  'rememberedItems',
  'instalments',
  'payments',
  'appointments',
];

// Part of the backup format: recordsChecksum is computed batch by batch.
const BATCH_ROW_COUNT = 100;

// Names read from a backup's schema are untrusted.
function escapeIdentifier(name) {
  return `"${name.replaceAll('"', '""')}"`;
}

// rowid is included because lists use it to order records of the same timestamp.
async function listEscapedColumns(connection, table) {
  const columns = await connection.getAllAsync('SELECT name FROM pragma_table_info(?)', [table]);
  return ['rowid', ...columns.map(({ name }) => escapeIdentifier(name))];
}

async function countRows(connection, table) {
  const { rowCount } = await connection.getFirstAsync(
    `SELECT count(*) AS rowCount FROM ${escapeIdentifier(table)}`,
  );
  return rowCount;
}

export async function countAllRows(connection, tables = RECORD_TABLES) {
  return sum(await Promise.all(tables.map((table) => countRows(connection, table))));
}

/** Awaits visitBatch({ rowsJson, rowCount }) in rowid order. rowsJson is an array of value arrays. */
export async function visitRowBatches(connection, table, visitBatch) {
  const columns = await listEscapedColumns(connection, table);
  const readBatch = (previousRowId) =>
    connection.getFirstAsync(
      `SELECT json_group_array(json_array(${columns.join(', ')})) AS rowsJson,
         count(*) AS rowCount, max(rowid) AS lastRowId
       FROM (SELECT rowid AS rowid, * FROM ${escapeIdentifier(table)} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
      [previousRowId, BATCH_ROW_COUNT],
    );

  let batch = await readBatch(0);
  while (batch.rowCount > 0) {
    await visitBatch(batch);
    batch = await readBatch(batch.lastRowId);
  }
}

// One DELETE of a whole table would hold all its pages in the in-memory statement journal.
async function deleteAllRows(connection, table, onBatch) {
  let deletedCount;
  do {
    ({ changes: deletedCount } = await connection.runAsync(
      `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} ORDER BY rowid LIMIT ?)`,
      [BATCH_ROW_COUNT],
    ));
    onBatch(deletedCount);
  } while (deletedCount === BATCH_ROW_COUNT);
}

async function copyAllRows({ source, target }, table, onBatch) {
  const columns = await listEscapedColumns(source, table);
  await visitRowBatches(source, table, async ({ rowsJson, rowCount }) => {
    await target.runAsync(buildBatchInsertSql(table, columns), [rowsJson]);
    onBatch(rowCount);
  });
}

/** Replaces every record of the connection target with those of source. onProgress takes 0 to 1. */
export async function replaceRecords(target, source, onProgress) {
  const totalRowCount = (await countAllRows(target)) + (await countAllRows(source));
  let finishedRowCount = 0;
  function reportBatch(rowCount) {
    finishedRowCount += rowCount;
    onProgress(finishedRowCount / totalRowCount);
  }

  for (const table of [...RECORD_TABLES].reverse()) await deleteAllRows(target, table, reportBatch);
  for (const table of RECORD_TABLES) await copyAllRows({ source, target }, table, reportBatch);
}

/** Returns the counts that a joiner can compare between a backup and the phone. */
export function countRecords(connection) {
  return connection.getFirstAsync(
    `SELECT (SELECT count(*) FROM clients) AS clientCount,
       (SELECT count(*) FROM projects) AS projectCount,
       (SELECT count(*) FROM measurementNotes) AS noteCount,
       (SELECT count(photoPath) FROM measurementNotes) AS photoCount,
       (SELECT count(*) FROM quotes) AS quoteCount,
       (SELECT count(*) FROM payments) AS paymentCount,
       (SELECT count(*) FROM appointments) AS appointmentCount`,
  );
}

export async function getDatabaseSize(connection) {
  const { sizeBytes } = await connection.getFirstAsync(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return sizeBytes;
}
