import { listRecordTables } from '../../../repositories/backups';
import { countAllRows, visitRowBatches } from '../../../repositories/recordTables';

/** Resolves to one checksum of all records. SQLite's own checks do not notice a changed value. */
export async function computeRecordsChecksum({ computeChecksum }, connection, onProgress) {
  const tables = await listRecordTables(connection);
  const totalRowCount = await countAllRows(connection, tables);
  let finishedRowCount = 0;
  let checksum = '';
  for (const table of tables) {
    await visitRowBatches(connection, table, async ({ rowsJson, rowCount }) => {
      // SQLite versions differ in how they print a REAL, so JavaScript prints the batch again.
      const canonicalJson = JSON.stringify(JSON.parse(rowsJson));
      checksum = await computeChecksum(new TextEncoder().encode(checksum + canonicalJson));
      finishedRowCount += rowCount;
      onProgress(finishedRowCount / totalRowCount);
    });
  }
  return checksum;
}
