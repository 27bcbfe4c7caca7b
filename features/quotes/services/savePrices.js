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

/** Writes each cost line that has a priceCents to its entry of the price list, and settingChanges. */
export function savePrices({ database }, costLines, settingChanges) {
  return database.runTransaction(async (connection) => {
    for (const line of costLines) {
      if (line.priceCents !== null) await savePrice(connection, line);
    }
    if (settingChanges) await updateSettings(connection, settingChanges);
  });
}
