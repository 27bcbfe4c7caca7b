import { pinnedSheetSchema } from '../lib/records/pinnedSheet';
import { insertRows, parseJsonColumn, updateRow } from './sql';

function parseRow({ roomIdsJson, placementsJson, isFinished, ...fields }) {
  return {
    ...fields,
    roomIds: parseJsonColumn(pinnedSheetSchema.shape.roomIds, roomIdsJson),
    placements: parseJsonColumn(pinnedSheetSchema.shape.placements, placementsJson),
    isFinished: isFinished === 1,
  };
}

function buildRow(sheet) {
  const { roomIds, placements, isFinished, ...fields } = pinnedSheetSchema.parse(sheet);
  return {
    ...fields,
    roomIdsJson: JSON.stringify(roomIds),
    placementsJson: JSON.stringify(placements),
    isFinished: Number(isFinished),
  };
}

/** Returns a project's pinned sheets in order. The parts of an unreadable one are laid out again. */
export async function listPinnedSheets(connection, projectId) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM pinnedSheets WHERE projectId = ? ORDER BY rowid',
    [projectId],
  );
  return rows.map(parseRow).filter(({ roomIds, placements }) => roomIds && placements);
}

/** Returns the pinned sheet that is cut from the offcut offcutId, or null. */
export async function findPinnedOffcut(connection, offcutId) {
  const row = await connection.getFirstAsync('SELECT * FROM pinnedSheets WHERE offcutId = ?', [
    offcutId,
  ]);
  return row ? parseRow(row) : null;
}

export function insertPinnedSheets(connection, sheets) {
  return insertRows(connection, 'pinnedSheets', sheets.map(buildRow));
}

export function updateSheetProgress(connection, sheetId, { cutNumber, isFinished }) {
  return updateRow(connection, 'pinnedSheets', sheetId, {
    cutNumber,
    isFinished: Number(isFinished),
  });
}

export async function setSheetsCutAt(connection, sheetIds, cutAt) {
  await connection.runAsync(
    'UPDATE pinnedSheets SET cutAt = ? WHERE id IN (SELECT value FROM json_each(?))',
    [cutAt, JSON.stringify(sheetIds)],
  );
}

export async function deletePinnedSheets(connection, sheetIds) {
  await connection.runAsync(
    'DELETE FROM pinnedSheets WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sheetIds)],
  );
}

export async function deleteOtherPinnedSheets(connection, projectId, keptSheetIds) {
  await connection.runAsync(
    'DELETE FROM pinnedSheets WHERE projectId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [projectId, JSON.stringify(keptSheetIds)],
  );
}
