import keyBy from 'lodash/keyBy';
import { decorSchema } from '../lib/records/decor';
import { parseJsonColumn, upsertRow } from './sql';

// The keys that hold a decor in a module, and its id in stored JSON.
const DECOR_KEYS = new Set(['decor', 'frontDecor', 'carcassDecor']);

export function stringifyWithDecorIds(value) {
  return JSON.stringify(value, (key, field) => (field && DECOR_KEYS.has(key) ? field.id : field));
}

/** Returns the JSON.parse reviver that reverses stringifyWithDecorIds. An unknown id stays a string. */
export function createDecorReviver(decorsById) {
  return (key, field) => (DECOR_KEYS.has(key) ? (decorsById[field] ?? field) : field);
}

/** Returns every decor, as modules and parts carry it. */
export async function getDecorsById(connection) {
  return keyBy(await connection.getAllAsync('SELECT id, finish, name, color FROM decors'), 'id');
}

function parseDecorRow({ sheetPricesJson, bandPricesJson, isArchived, ...fields }) {
  return {
    ...fields,
    sheetPrices: parseJsonColumn(decorSchema.shape.sheetPrices, sheetPricesJson) ?? {},
    bandPrices: parseJsonColumn(decorSchema.shape.bandPrices, bandPricesJson) ?? {},
    isArchived: isArchived === 1,
  };
}

/** Returns the joiner's own decors by name, and then the swatches that came with the app. */
export async function listDecors(connection) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM decors ORDER BY name IS NULL, name COLLATE NOCASE, rowid',
  );
  return rows.map(parseDecorRow);
}

export function saveDecor(connection, decor) {
  const { sheetPrices, bandPrices, isArchived, ...fields } = decorSchema.parse(decor);
  return upsertRow(connection, 'decors', {
    ...fields,
    sheetPricesJson: JSON.stringify(sheetPrices),
    bandPricesJson: JSON.stringify(bandPrices),
    isArchived: Number(isArchived),
  });
}

/** Stores those of partDecors that have no record. A stored decor keeps its name and colour. */
export async function insertNewDecors(connection, partDecors) {
  for (const { id, finish, name, color } of partDecors) {
    await connection.runAsync(
      'INSERT INTO decors (id, finish, name, color) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
      [id, finish, name, color],
    );
  }
}
