import sortBy from 'lodash/sortBy';
import { BOARD_FINISHES, DEFAULT_SHEET_SIZE } from '../constants/materials';
import { upsertRow } from './sql';

/** Returns the stored rows, and a blank row for each other board of a part or of extraBoards. */
export async function listSheetPrices(connection, extraBoards = []) {
  const sheetPrices = await connection.getAllAsync(
    `SELECT thicknessMm, finish, priceCents,
       coalesce(sheetWidthMm, ?) AS sheetWidthMm, coalesce(sheetHeightMm, ?) AS sheetHeightMm
     FROM (SELECT thicknessMm, finish FROM sheetPrices
       UNION SELECT thicknessMm / (1 + isDoubled), finish FROM parts
         WHERE finish IN ('white', 'coloured', 'woodgrain') GROUP BY thicknessMm, finish, isDoubled
       UNION SELECT value ->> 'thicknessMm', value ->> 'finish' FROM json_each(?))
     LEFT JOIN sheetPrices USING (thicknessMm, finish)`,
    [
      DEFAULT_SHEET_SIZE.sheetWidthMm,
      DEFAULT_SHEET_SIZE.sheetHeightMm,
      JSON.stringify(extraBoards),
    ],
  );
  return sortBy(sheetPrices, ['thicknessMm', ({ finish }) => BOARD_FINISHES.indexOf(finish)]);
}

export function listStoredSheetPrices(connection) {
  return connection.getAllAsync('SELECT * FROM sheetPrices ORDER BY thicknessMm, finish');
}

/** sheetPrice needs thicknessMm and finish. A column that it omits keeps its value or default. */
export async function saveSheetPrice(connection, sheetPrice) {
  const storedRow = await connection.getFirstAsync(
    'SELECT * FROM sheetPrices WHERE thicknessMm = ? AND finish = ?',
    [sheetPrice.thicknessMm, sheetPrice.finish],
  );
  await upsertRow(connection, 'sheetPrices', {
    ...DEFAULT_SHEET_SIZE,
    ...storedRow,
    ...sheetPrice,
  });
}
