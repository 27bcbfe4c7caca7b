import map from 'lodash/map';
import max from 'lodash/max';
import { formatPieceSize } from '../../../lib/cutList/labels';
import { listSheets } from '../../../lib/cutList/sheetDiagram';
import { listLeftovers } from '../../../lib/offcuts/stock';
import { listCutListRoomIds } from '../../../repositories/cutListRooms';
import {
  deleteOffcut,
  listOffcutsOfSheets,
  saveOffcut,
  setOffcutsUsed,
} from '../../../repositories/offcuts';
import {
  deleteOtherPinnedSheets,
  deletePinnedSheets,
  insertPinnedSheets,
  listPinnedSheets,
  setSheetsCutAt,
  updateSheetProgress,
} from '../../../repositories/pinnedSheets';
import { UserError } from '../../../utils/UserError';
import { loadCutPlan } from '../../cutPlan/services/loadCutPlan';

/** Pins the sheets of a result of loadCutPlan, and returns the id of each entry of listSheets. */
async function pinSheets(connection, { project, designs, cutPlan }, createId) {
  const sheets = listSheets(cutPlan);
  const sheetIds = sheets.map(({ id }) => id ?? createId());
  const createRecord = (sheet, sheetIndex) => ({
    ...sheet,
    id: sheetIds[sheetIndex],
    projectId: project.id,
    materialKey: sheet.material.key,
    roomIds: designs.map(({ room }) => room.id),
    placements: sheet.placements.map(({ row, ...piece }) => ({ ...piece, partNumber: row.number })),
  });
  await deleteOtherPinnedSheets(connection, project.id, map(cutPlan.pinnedSheets, 'id'));
  await insertPinnedSheets(
    connection,
    sheets.flatMap((sheet, sheetIndex) => (sheet.id ? [] : createRecord(sheet, sheetIndex))),
  );
  return sheetIds;
}

/**
 * Stores progress, which is { cutNumber, isFinished }, for an entry of listSheets. If its sheetId is
 * null, this pins the plan. Otherwise it notifies no subscriber, so that a step reloads nothing.
 */
export async function saveSheetProgress(services, { projectId, sheetId, sheetIndex }, progress) {
  const { createId, database } = services;
  if (sheetId) return database.runSilentTransaction(updateSheetProgress, sheetId, progress);
  const data = await loadCutPlan(services, projectId);
  return database.runTransaction(async (connection) => {
    const sheetIds = await pinSheets(connection, data, createId);
    await updateSheetProgress(connection, sheetIds[sheetIndex], progress);
  });
}

/** Returns the pinned sheets that were laid out for any of the rooms that the cut list covers. */
async function readPinnedSheets(connection, projectId) {
  const roomIds = await listCutListRoomIds(connection, projectId);
  const sheets = await listPinnedSheets(connection, projectId);
  return sheets.filter((sheet) => sheet.roomIds.some((roomId) => roomIds.includes(roomId)));
}

/** Forgets the progress of the sheets that are not marked as cut, so that they are laid out again. */
export function clearProgress({ database }, projectId) {
  return database.runTransaction(async (connection) => {
    const sheets = await readPinnedSheets(connection, projectId);
    const uncutSheets = sheets.filter(({ cutAt }) => !cutAt);
    await deletePinnedSheets(connection, map(uncutSheets, 'id'));
  });
}

/**
 * Marks the sheets of the cut plan as cut and takes its offcuts out of stock. It stocks the entries of
 * listLeftovers whose keys are in leftoverKeys.
 */
export async function markAsCut(services, { projectId, leftoverKeys }) {
  const { createId, database } = services;
  const data = await loadCutPlan(services, projectId);
  const sheets = listSheets(data.cutPlan);
  const leftovers = listLeftovers(data.cutPlan).filter(({ key }) => leftoverKeys.includes(key));
  await database.runTransaction(async (connection) => {
    const sheetIds = await pinSheets(connection, data, createId);
    const uncutSheetIds = sheetIds.filter((_, sheetIndex) => !sheets[sheetIndex].cutAt);
    await setSheetsCutAt(connection, uncutSheetIds, new Date().toISOString());
    await setOffcutsUsed(connection, map(sheets, 'offcutId'), true);
    for (const leftover of leftovers) {
      const sourceSheetId = sheetIds[leftover.sheetIndex];
      await saveOffcut(connection, { ...leftover, id: createId(), sourceSheetId });
    }
  });
}

/** Reverses the latest markAsCut. Throws a UserError if a cut plan has taken one of its leftovers. */
export function unmarkAsCut({ database }, projectId) {
  return database.runTransaction(async (connection) => {
    const pinnedSheets = await readPinnedSheets(connection, projectId);
    const latestCutAt = max(map(pinnedSheets, 'cutAt'));
    const sheets = pinnedSheets.filter(({ cutAt }) => cutAt === latestCutAt);
    for (const leftover of await listOffcutsOfSheets(connection, map(sheets, 'id'))) {
      if (leftover.isUsed || leftover.projectId) {
        throw new UserError('cutting.errors.leftoverTaken', { size: formatPieceSize(leftover) });
      }
      await deleteOffcut(connection, leftover.id);
    }
    await setOffcutsUsed(connection, map(sheets, 'offcutId'), false);
    await setSheetsCutAt(connection, map(sheets, 'id'), null);
  });
}
