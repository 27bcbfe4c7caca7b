import { z } from 'zod';
import { constructionDefaultsSchema } from '../lib/furniture/schemas';
import { defaultTermsSchema, hardwarePricesSchema } from '../lib/pricing/schemas';
import { listStoredSheetPrices } from './sheetPrices';
import { parseJsonColumn, updateRow } from './sql';

const SETTINGS_ID = 1;

// Each field is stored in the column `${field}Json`.
const JSON_FIELDS = {
  standardThicknesses: { schema: z.array(z.int().positive()), emptyValue: [15, 18] },
  hardwarePrices: { schema: hardwarePricesSchema, emptyValue: {} },
  defaultTerms: { schema: defaultTermsSchema, emptyValue: {} },
  constructionDefaults: { schema: constructionDefaultsSchema, emptyValue: {} },
};

/** A JSON field that fails validation reads as its default and is listed in damagedFields. */
export async function getSettings(connection) {
  const settings = {
    ...(await connection.getFirstAsync('SELECT * FROM settings')),
    sheetPrices: await listStoredSheetPrices(connection),
    damagedFields: [],
  };
  for (const [field, { schema, emptyValue }] of Object.entries(JSON_FIELDS)) {
    const value = parseJsonColumn(schema, settings[`${field}Json`]);
    if (value === undefined) settings.damagedFields.push(field);
    settings[field] = value ?? schema.parse(emptyValue);
    delete settings[`${field}Json`];
  }
  return settings;
}

export function updateSettings(connection, changes) {
  const columns = Object.entries(changes).map(([field, value]) =>
    field in JSON_FIELDS ? [`${field}Json`, JSON.stringify(value)] : [field, value],
  );
  return updateRow(connection, 'settings', SETTINGS_ID, Object.fromEntries(columns));
}
