import sumBy from 'lodash/sumBy';
import zip from 'lodash/zip';
import { applyLayouts, buildCutList, listJobs } from '../../../lib/cutList/cutPlan';
import { layoutSheets } from '../../../lib/cutting/layoutSheets';
import { validateJob } from '../../../lib/cutting/validateJob';
import { listProjectModules } from '../../../repositories/modules';
import { getProject } from '../../../repositories/projects';
import { getSettings } from '../../../repositories/settings';
import { getSheetLayout, saveSheetLayout } from '../../../repositories/sheetLayouts';

function countParts(job) {
  return sumBy(job.parts, 'qty');
}

function computeJobHash({ computeChecksum }, job) {
  return computeChecksum(new TextEncoder().encode(JSON.stringify(job)));
}

/**
 * Resolves to the cut plan of a project's cutList. It searches only for the jobs that have no stored
 * layout, and stores those. onProgress receives 0 to 1, and is not called if no search runs. signal
 * aborts the search.
 */
export async function planCuts(services, { projectId, cutList }, { signal, onProgress } = {}) {
  const { database, scheduler } = services;
  const jobs = listJobs(cutList);
  const currentHashes = await Promise.all(jobs.map((job) => computeJobHash(services, job)));
  const totalPartCount = sumBy(jobs, countParts);
  let finishedPartCount = 0;

  async function searchAndStoreLayout(job, jobHash) {
    const reportProgress = (jobProgress) =>
      onProgress?.((finishedPartCount + jobProgress * countParts(job)) / totalPartCount);
    reportProgress(0);
    // A job over the part limit is refused before any other job is searched.
    jobs.forEach(validateJob);
    const layout = await layoutSheets(job, {
      yieldControl: scheduler?.yieldControl,
      signal,
      onProgress: reportProgress,
    });
    await database.runSilentTransaction(saveSheetLayout, {
      projectId,
      jobHash,
      layout,
      currentHashes,
    });
    return layout;
  }

  const layouts = [];
  for (const [job, jobHash] of zip(jobs, currentHashes)) {
    const storedLayout = await database.runQuery(getSheetLayout, { projectId, jobHash });
    layouts.push(storedLayout ?? (await searchAndStoreLayout(job, jobHash)));
    finishedPartCount += countParts(job);
  }
  return applyLayouts(cutList, layouts);
}

/** Returns { project, settings, modules, cutList } for all the rooms of a project. */
export async function readCutList(connection, projectId) {
  const project = await getProject(connection, projectId);
  const settings = await getSettings(connection);
  const modules = await listProjectModules(connection, projectId);
  return { project, settings, modules, cutList: buildCutList(modules, settings, project) };
}

/**
 * Resolves to the result of readCutList with its cutPlan. During a search, onProgress receives the
 * progress and that result without cutPlan.
 */
export async function loadCutPlan(services, projectId, { signal, onProgress } = {}) {
  const inputs = await services.database.runQuery(readCutList, projectId);
  const cutPlan = await planCuts(
    services,
    { projectId, cutList: inputs.cutList },
    { signal, onProgress: (progress) => onProgress?.(progress, inputs) },
  );
  return { ...inputs, cutPlan };
}
