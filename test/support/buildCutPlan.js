import { applyLayouts, buildWorkshopCutList, listJobs } from '../../lib/cutList/cutPlan';
import { layoutSheets } from '../../lib/cutting/layoutSheets';

/** Resolves to the cut plan of modules that are not stored. */
export async function buildCutPlan(modules, settings) {
  const cutList = buildWorkshopCutList(modules, settings);
  return applyLayouts(
    cutList,
    await Promise.all(listJobs(cutList).map((job) => layoutSheets(job))),
  );
}
