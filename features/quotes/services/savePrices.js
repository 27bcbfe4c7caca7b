import { GLAZING_PRICE_FIELDS } from '../../../lib/pricing/materialPrices';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { saveSheetPrice } from '../../../repositories/sheetPrices';

async function savePrice(connection, { priceType, thicknessMm, finish, type, priceCents }) {
  if (priceType === 'sheet') {
    return saveSheetPrice(connection, { thicknessMm, finish, priceCents });
  }
  if (priceType === 'banding') {
    return updateSettings(connection, { bandPriceCentsPerM: priceCents });
  }
  if (priceType === 'glazing') {
    return updateSettings(connection, { [GLAZING_PRICE_FIELDS[finish]]: priceCents });
  }
  const { hardwarePrices } = await getSettings(connection);
  return updateSettings(connection, { hardwarePrices: { ...hardwarePrices, [type]: priceCents } });
}

/** Writes the priceCents of each cost line to its entry of the price list. */
export function savePrices({ database }, costLines) {
  return database.runTransaction(async (connection) => {
    for (const line of costLines) await savePrice(connection, line);
  });
}
