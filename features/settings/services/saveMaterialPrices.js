import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import { updateSettings } from '../../../repositories/settings';
import { saveSheetPrice } from '../../../repositories/sheetPrices';
import { listPriceRows } from './listPriceRows';

/** Stores only the changed rows, so a blank row leaves the list with the last part that uses it. */
export function saveMaterialPrices({ database }, { sheetPrices, bandPriceCentsPerM }) {
  return database.runTransaction(async (connection) => {
    const changedRows = differenceWith(sheetPrices, await listPriceRows(connection), isEqual);
    for (const row of changedRows) await saveSheetPrice(connection, row);
    await updateSettings(connection, { bandPriceCentsPerM });
  });
}
