import cloneDeep from 'lodash/cloneDeep';
import differenceWith from 'lodash/differenceWith';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import set from 'lodash/set';
import { saveDecor } from '../../../repositories/decors';
import { getSettings, updateSettings } from '../../../repositories/settings';
import { listSheetPrices, saveSheetPrice } from '../../../repositories/sheetPrices';

/** Nearly every module has a back, so its board is listed before any part uses it. */
export async function listPriceRows(connection) {
  const { backThicknessMm } = (await getSettings(connection)).constructionDefaults;
  return listSheetPrices(connection, [{ thicknessMm: backThicknessMm, finish: 'white' }]);
}

/** Stores only the changed rows, so a blank row leaves the list with the last part that uses it. */
export function saveMaterialPrices({ database }, { sheetPrices, ...settingChanges }) {
  return database.runTransaction(async (connection) => {
    const changedRows = differenceWith(sheetPrices, await listPriceRows(connection), isEqual);
    for (const row of changedRows) await saveSheetPrice(connection, row);
    await updateSettings(connection, settingChanges);
  });
}

/** Stores the result of listRaisedPrices. Storing it twice raises nothing twice. */
export function saveRaisedPrices({ database }, raisedPrices) {
  return database.runTransaction(async (connection) => {
    const settings = await getSettings(connection);
    const raisedSettings = cloneDeep(settings);
    for (const { path, raisedCents } of raisedPrices) set(raisedSettings, path, raisedCents);

    const { sheetPrices, decors, ...fields } = raisedSettings;
    for (const row of differenceWith(sheetPrices, settings.sheetPrices, isEqual)) {
      await saveSheetPrice(connection, row);
    }
    for (const decor of differenceWith(decors, settings.decors, isEqual)) {
      await saveDecor(connection, decor);
    }
    const changes = omitBy(fields, (value, field) => isEqual(value, settings[field]));
    if (!isEmpty(changes)) await updateSettings(connection, changes);
  });
}
