import sortBy from 'lodash/sortBy';
import { BOARD_FINISHES, DEFAULT_SHEET_SIZE } from '../constants/materials';
import { upsertRow } from './sql';

/** Returns the stored rows, and a blank row for each other board that a part uses. */
export async function listSheetPrices(connection) {
  const sheetPrices = await connection.getAllAsync(
    `SELECT thicknessMm, finish, priceCents,
       coalesce(sheetWidthMm, ?) AS sheetWidthMm, coalesce(sheetHeightMm, ?) AS sheetHeightMm
     FROM (SELECT thicknessMm, finish FROM sheetPrices
       UNION SELECT thicknessMm, finish FROM parts WHERE finish != 'metal' GROUP BY 1, 2)
     LEFT JOIN sheetPrices USING (thicknessMm, finish)`,
    [DEFAULT_SHEET_SIZE.sheetWidthMm, DEFAULT_SHEET_SIZE.sheetHeightMm],
  );
  return sortBy(sheetPrices, ['thicknessMm', ({ finish }) => BOARD_FINISHES.indexOf(finish)]);
}

export function listStoredSheetPrices(connection) {
  return connection.getAllAsync('SELECT * FROM sheetPrices ORDER BY thicknessMm, finish');
}

export function saveSheetPrice(
  connection,
  { thicknessMm, finish, priceCents, sheetWidthMm, sheetHeightMm },
) {
  return upsertRow(connection, 'sheetPrices', {
    thicknessMm,
    finish,
    priceCents,
    sheetWidthMm,
    sheetHeightMm,
  });
}
