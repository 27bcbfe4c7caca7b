import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { isSheetStarted } from '../../../lib/cutList/pinnedSheets';
import { assignOffcuts, listFilledOffcuts } from '../../../lib/offcuts/stock';
import { deleteOffcut, listStockedOffcuts, saveOffcut } from '../../../repositories/offcuts';
import { deletePinnedSheets, findPinnedOffcut } from '../../../repositories/pinnedSheets';
import { getProject } from '../../../repositories/projects';
import { UserError } from '../../../utils/UserError';
import { loadCutPlan, planCuts, readCutList } from '../../cutPlan/services/loadCutPlan';

/** Resolves to { offcuts, savedSheetCount }: those of offcuts that parts go on, and what they save. */
async function measureSaving(services, { project, cutList }, offcuts, options) {
  const planWith = (assignedOffcuts) =>
    planCuts(
      services,
      { projectId: project.id, cutList: assignOffcuts(cutList, assignedOffcuts) },
      options,
    );
  const cutPlan = await planWith(offcuts);
  const { sheetCount } = await planWith([]);
  return { offcuts: listFilledOffcuts(cutPlan), savedSheetCount: sheetCount - cutPlan.sheetCount };
}

/**
 * loadCutPlan, with an offcutOffer of { reserved, offered, savedSheetCount, offeredSheetCount }.
 * reserved are the project's offcuts, which save savedSheetCount. offered are the free ones that its
 * parts can use, which would save offeredSheetCount more.
 */
export async function loadCutPlanWithOffer(services, projectId, { signal, onProgress } = {}) {
  const data = await loadCutPlan(services, projectId, { signal, onProgress });
  if (data.offcuts.length === 0) return data;
  const options = { signal, onProgress: (progress) => onProgress?.(progress, data) };
  const reserved = data.offcuts.filter((offcut) => offcut.projectId);
  const { savedSheetCount } = await measureSaving(services, data, reserved, options);
  const { offcuts } = await measureSaving(services, data, data.offcuts, options);
  const offered = offcuts.filter((offcut) => !offcut.projectId);
  // The saving is that of exactly the job that accepting the offer gives.
  const accepted = await measureSaving(services, data, [...reserved, ...offered], options);
  const offeredSheetCount = Math.max(0, accepted.savedSheetCount - savedSheetCount);
  return { ...data, offcutOffer: { reserved, offered, savedSheetCount, offeredSheetCount } };
}

/** Takes an offcut out of a pinned plan, or throws a UserError if its cutting has begun. */
async function unpinOffcut(connection, offcutId) {
  const sheet = await findPinnedOffcut(connection, offcutId);
  if (!sheet) return;
  if (isSheetStarted(sheet)) {
    const { name: projectName } = await getProject(connection, sheet.projectId);
    throw new UserError('cutting.errors.offcutStarted', { projectName });
  }
  await deletePinnedSheets(connection, [sheet.id]);
}

/** Reserves the free ones of offcutIds for a project, and releases its others. */
export function reserveOffcuts({ database }, { projectId, offcutIds }) {
  return database.runTransaction(async (connection) => {
    const { offcuts } = await readCutList(connection, projectId);
    for (const offcut of offcuts) {
      const nextProjectId = offcutIds.includes(offcut.id) ? projectId : null;
      if (nextProjectId === offcut.projectId) continue;
      await unpinOffcut(connection, offcut.id);
      await saveOffcut(connection, { ...offcut, projectId: nextProjectId });
    }
  });
}

/** Returns the offcuts in stock, each with the projectName that it is reserved for, if any. */
export async function readOffcutStock(connection) {
  const offcuts = await listStockedOffcuts(connection);
  const namesById = new Map();
  for (const projectId of uniq(offcuts.map((offcut) => offcut.projectId).filter(Boolean))) {
    namesById.set(projectId, (await getProject(connection, projectId)).name);
  }
  return offcuts.map((offcut) => ({ ...offcut, projectName: namesById.get(offcut.projectId) }));
}

/** Stores a new offcut, or the changes to storedOffcut. */
export async function submitOffcut({ createId, database }, storedOffcut, changes) {
  const offcut = { id: createId(), ...storedOffcut, ...changes };
  if (isEqual(offcut, storedOffcut)) return;
  await database.runTransaction(async (connection) => {
    await unpinOffcut(connection, offcut.id);
    await saveOffcut(connection, offcut);
  });
}

export function removeOffcut({ database }, offcutId) {
  return database.runTransaction(async (connection) => {
    await unpinOffcut(connection, offcutId);
    await deleteOffcut(connection, offcutId);
  });
}
