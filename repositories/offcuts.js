import { offcutSchema } from '../lib/records/offcut';
import { getDecorsById, insertNewDecors } from './decors';
import { deleteRow, upsertRow } from './sql';

async function selectOffcuts(connection, condition, parameters = []) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM offcuts WHERE ${condition}
     ORDER BY finish <> 'white', finish, decorId, thicknessMm DESC, lengthMm * widthMm DESC, rowid`,
    parameters,
  );
  const decorsById = await getDecorsById(connection);
  return rows.map(({ decorId, isUsed, ...fields }) => ({
    ...fields,
    decor: decorsById[decorId] ?? null,
    isUsed: isUsed === 1,
  }));
}

/** Returns the offcuts in stock, by material and then from the largest. */
export function listStockedOffcuts(connection) {
  return selectOffcuts(connection, 'NOT isUsed');
}

/** Returns the offcuts, in stock or used, that the pinned sheets sheetIds left over. */
export function listOffcutsOfSheets(connection, sheetIds) {
  return selectOffcuts(connection, 'sourceSheetId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sheetIds),
  ]);
}

export async function saveOffcut(connection, offcut) {
  const { decor, isUsed, ...fields } = offcutSchema.parse(offcut);
  await insertNewDecors(connection, decor ? [decor] : []);
  await upsertRow(connection, 'offcuts', {
    ...fields,
    decorId: decor?.id ?? null,
    isUsed: Number(isUsed),
  });
}

export async function setOffcutsUsed(connection, offcutIds, isUsed) {
  await connection.runAsync(
    'UPDATE offcuts SET isUsed = ? WHERE id IN (SELECT value FROM json_each(?))',
    [Number(isUsed), JSON.stringify(offcutIds)],
  );
}

export function deleteOffcut(connection, offcutId) {
  return deleteRow(connection, 'offcuts', offcutId);
}
