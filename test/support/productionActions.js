import { loadCutPlan } from '../../features/cutPlan/services/loadCutPlan';
import { markAsCut, saveSheetProgress } from '../../features/cutting/services/sawProgress';
import { listSheets } from '../../lib/cutList/sheetDiagram';
import { listLeftovers } from '../../lib/offcuts/stock';
import { buildModuleWithParts } from './cutListFixtures';
import { seedProject } from './seedRecords';

export const SMALL_PART = { widthMm: 700, heightMm: 400 };

export async function seedParts(services, partFields) {
  const modules = [{ ...buildModuleWithParts(partFields), id: services.createId() }];
  return (await seedProject(services.database, { modules })).id;
}

export async function loadSheets(services, projectId) {
  return listSheets((await loadCutPlan(services, projectId)).cutPlan);
}

export function startSheet(services, projectId, sheetIndex = 0) {
  return saveSheetProgress(
    services,
    { projectId, sheetId: null, sheetIndex },
    { cutNumber: 2, isFinished: false },
  );
}

export async function markAsCutKeepingLeftovers(services, projectId) {
  const { cutPlan } = await loadCutPlan(services, projectId);
  await markAsCut(services, {
    projectId,
    leftoverKeys: listLeftovers(cutPlan).map(({ key }) => key),
  });
}
