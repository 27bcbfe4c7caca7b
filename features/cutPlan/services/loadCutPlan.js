import sumBy from 'lodash/sumBy';
import zip from 'lodash/zip';
import { applyLayouts, buildWorkshopCutList, listJobs } from '../../../lib/cutList/cutPlan';
import { buildPartTable } from '../../../lib/cutList/partTable';
import { layoutSheets } from '../../../lib/cutting/layoutSheets';
import { validateJob } from '../../../lib/cutting/validateJob';
import { addVariants, getMachining } from '../../../lib/machining/variants';
import { assignOffcuts } from '../../../lib/offcuts/stock';
import { isImplicitRoom } from '../../../lib/records/room';
import { listCutListRoomIds } from '../../../repositories/cutListRooms';
import { listProjectDesigns } from '../../../repositories/designs';
import { listStockedOffcuts } from '../../../repositories/offcuts';
import { listPinnedSheets } from '../../../repositories/pinnedSheets';
import { getProject } from '../../../repositories/projects';
import { listRooms } from '../../../repositories/rooms';
import { getSettings } from '../../../repositories/settings';
import { getSheetLayout, saveSheetLayout } from '../../../repositories/sheetLayouts';

const EMPTY_LAYOUT = { sheets: [], offcutLayouts: [], oversizePartIndexes: [] };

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
    const knownLayout =
      countParts(job) === 0
        ? EMPTY_LAYOUT
        : await database.runQuery(getSheetLayout, { projectId, jobHash });
    layouts.push(knownLayout ?? (await searchAndStoreLayout(job, jobHash)));
    finishedPartCount += countParts(job);
  }
  return applyLayouts(cutList, layouts);
}

/** Returns the designs of project, with a roomId and a roomName in each module. */
async function readDesigns(connection, project, hasMachining) {
  const hasNamedRooms = !isImplicitRoom(await listRooms(connection, project.id), project);
  function mapDesign(design) {
    const roomFields = {
      roomId: design.room.id,
      roomName: hasNamedRooms ? design.room.name : null,
    };
    const modules = design.modules.map((module) => ({ ...module, ...roomFields }));
    // This fills the cache that addVariants reads.
    if (hasMachining) modules.forEach(getMachining);
    return { ...design, modules };
  }

  return listProjectDesigns(connection, project.id, { mapDesign });
}

/**
 * Returns { project, settings, rooms, designs, modules, offcuts, cutList }. rooms are all those of the
 * project; designs, modules and cutList cover the chosen ones. offcuts are those that the joiner can
 * reserve for the project or release from it, and cutList has the reserved ones. Machining is slow
 * and changes no job, so hasMachining is false for a sheet count.
 */
export async function readCutList(connection, projectId, { hasMachining = true } = {}) {
  const project = await getProject(connection, projectId);
  const projectDesigns = project ? await readDesigns(connection, project, hasMachining) : [];
  const settings = await getSettings(connection);
  // A query follows each slow step, so that the UI runs between them.
  const unmachinedTable = buildPartTable(
    projectDesigns.flatMap((design) => design.modules),
    project ?? settings,
  );
  const roomIds = await listCutListRoomIds(connection, projectId);
  const projectTable = hasMachining ? addVariants(unmachinedTable) : unmachinedTable;
  const pinnedSheets = await listPinnedSheets(connection, projectId);
  const designs = projectDesigns.filter(({ room }) => roomIds.includes(room.id));
  const modules = designs.flatMap((design) => design.modules);
  const cutList = buildWorkshopCutList(modules, settings, { projectTable, pinnedSheets });
  const offcuts = (await listStockedOffcuts(connection)).filter(
    (offcut) =>
      [null, projectId].includes(offcut.projectId) &&
      !cutList.pinnedSheets.some(({ offcutId }) => offcutId === offcut.id),
  );
  const reservedOffcuts = offcuts.filter((offcut) => offcut.projectId === projectId);
  return {
    project,
    settings,
    rooms: projectDesigns.map(({ room }) => room),
    designs,
    modules,
    offcuts,
    cutList: assignOffcuts(cutList, reservedOffcuts),
  };
}

/**
 * Resolves to the result of readCutList with its cutPlan. During a search, onProgress receives the
 * progress and that result without cutPlan.
 */
export async function loadCutPlan(services, projectId, { signal, onProgress, hasMachining } = {}) {
  const inputs = await services.database.runQuery(readCutList, projectId, { hasMachining });
  const cutPlan = await planCuts(
    services,
    { projectId, cutList: inputs.cutList },
    { signal, onProgress: (progress) => onProgress?.(progress, inputs) },
  );
  return { ...inputs, cutPlan };
}
