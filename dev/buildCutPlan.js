import { applyLayouts, buildCutList, listJobs } from '../lib/cutList/cutPlan';
import { layoutJobs } from '../lib/cutList/layoutJobs';

/** Resolves to the cut plan that useCutPlan gives a screen. options are those of layoutJobs. */
export async function buildCutPlan(modules, settings, options) {
  const cutList = buildCutList(modules, settings);
  return applyLayouts(cutList, await layoutJobs(listJobs(cutList), options));
}
