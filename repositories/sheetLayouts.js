import { z } from 'zod';
import { sheetLayoutSchema } from '../lib/records/sheetLayout';
import { parseJsonColumn } from './sql';

// Beyond its current layouts, a project keeps this many, so that an undone edit needs no search.
const MAX_EARLIER_LAYOUT_COUNT = 50;

// A layout has up to 20,000 placements to validate.
const compiledLayoutSchema = z.compile(sheetLayoutSchema);

/** Returns the stored layout, or undefined if there is no valid one. */
export async function getSheetLayout(connection, { projectId, jobHash }) {
  const row = await connection.getFirstAsync(
    'SELECT layoutJson FROM sheetLayouts WHERE projectId = ? AND jobHash = ?',
    [projectId, jobHash],
  );
  return parseJsonColumn(compiledLayoutSchema, row?.layoutJson);
}

/** Stores layout, unless its project has been deleted, and drops the oldest outside currentHashes. */
export async function saveSheetLayout(connection, { projectId, jobHash, layout, currentHashes }) {
  await connection.runAsync(
    `INSERT OR REPLACE INTO sheetLayouts (projectId, jobHash, layoutJson)
     SELECT id, ?, ? FROM projects WHERE id = ?`,
    [jobHash, JSON.stringify(layout), projectId],
  );
  await connection.runAsync(
    `DELETE FROM sheetLayouts WHERE rowid IN (
       SELECT rowid FROM sheetLayouts
       WHERE projectId = ? AND jobHash NOT IN (SELECT value FROM json_each(?))
       ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [projectId, JSON.stringify(currentHashes), MAX_EARLIER_LAYOUT_COUNT],
  );
}
