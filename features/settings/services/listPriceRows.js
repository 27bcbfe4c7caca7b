import { getSettings } from '../../../repositories/settings';
import { listSheetPrices } from '../../../repositories/sheetPrices';

/** Nearly every module has a back, so its board is listed before any part uses it. */
export async function listPriceRows(connection) {
  const { backThicknessMm } = (await getSettings(connection)).constructionDefaults;
  return listSheetPrices(connection, [{ thicknessMm: backThicknessMm, finish: 'white' }]);
}
