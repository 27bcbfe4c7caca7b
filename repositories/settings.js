import { settingsSchema } from '../lib/records/settings';
import { listDecors } from './decors';
import { listStoredSheetPrices } from './sheetPrices';
import { buildColumns, parseJsonColumn, updateRow } from './sql';

const SETTINGS_ID = 1;

// Each field is stored in the column `${field}Json`.
const JSON_FIELDS = [
  'standardThicknesses',
  'bandPrices',
  'hardwarePrices',
  'defaultTerms',
  'defaultPaymentPlan',
  'pixAccount',
  'constructionDefaults',
];

/** A JSON field that fails validation reads as its default and is listed in damagedFields. */
export async function getSettings(connection) {
  const settings = {
    ...(await connection.getFirstAsync('SELECT * FROM settings')),
    sheetPrices: await listStoredSheetPrices(connection),
    decors: await listDecors(connection),
    damagedFields: [],
  };
  for (const field of JSON_FIELDS) {
    const schema = settingsSchema.shape[field];
    const value = parseJsonColumn(schema, settings[`${field}Json`]);
    if (value === undefined) settings.damagedFields.push(field);
    settings[field] = value ?? schema.parse(undefined);
    delete settings[`${field}Json`];
  }
  return settings;
}

export function updateSettings(connection, changes) {
  return updateRow(connection, 'settings', SETTINGS_ID, buildColumns(changes, JSON_FIELDS));
}
