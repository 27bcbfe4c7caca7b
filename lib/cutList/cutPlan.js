// A cut list is what follows directly from the parts. A cut plan is a cut list with its sheets.
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { addVariants } from '../machining/variants';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { countHardware } from './countHardware';
import { getJobPart } from './partOrientation';
import { buildPartTable, listBands, mapUnits } from './partTable';
import { addPinnedSheets, matchPinnedSheets } from './pinnedSheets';

const NO_PROGRESS = { id: null, cutNumber: 0, isFinished: false, cutAt: null };

function buildJob(material, settings) {
  return {
    sheet: getUsableSheetSize(settings, material),
    kerfMm: settings.kerfMm,
    parts: material.rows.map(getJobPart),
  };
}

function addPurchases({ materials, glassRows, metalRows }, modules, settings) {
  const bands = listBands(materials, settings.bandOverlengthMm);
  return {
    materials: materials.map((material) => ({
      ...material,
      job: buildJob(material, settings),
      pinnedSheets: [],
      offcuts: [],
    })),
    glassRows,
    metalRows,
    hardwareItems: countHardware(modules),
    bands,
    bandingMm: sumBy(bands, 'lengthMm'),
    bandOverlengthMm: settings.bandOverlengthMm,
    boardPartCount: sumBy(materials, ({ rows }) => sumBy(rows, 'qty')),
    trimMm: settings.trimMm,
  };
}

/**
 * Returns the part table of modules with what there is to buy. Each material gains its job for
 * layoutSheets, in which parts[i] is the cut size of rows[i]. The band thicknesses are those of
 * project, or without one those of settings.
 */
export function buildCutList(modules, settings, project) {
  return addPurchases(buildPartTable(modules, project ?? settings), modules, settings);
}

/**
 * Returns the cut list that the workshop works from: that of modules, with their machining, numbered
 * as in projectTable. The parts on pinnedSheets are left out of its jobs.
 */
export function buildWorkshopCutList(
  modules,
  settings,
  { projectTable = addVariants(buildPartTable(modules, settings)), pinnedSheets = [] } = {},
) {
  const moduleSet = new Set(modules);
  const partTable = mapUnits(projectTable, ({ units }) =>
    units.filter(({ module }) => moduleSet.has(module)),
  );
  return addPinnedSheets(
    addPurchases(partTable, modules, settings),
    matchPinnedSheets(projectTable, pinnedSheets),
  );
}

export function listJobs(cutList) {
  return cutList.materials.map(({ job }) => job);
}

function applyLayout(material, layout, trimMm) {
  const { job, rows, offcuts, pinnedSheets } = material;
  const createSheet = (placements, fields) => ({
    ...NO_PROGRESS,
    ...fields,
    kerfMm: job.kerfMm,
    placements: placements.map(({ partIndex, xMm, yMm, lengthMm, widthMm }) => ({
      xMm,
      yMm,
      lengthMm,
      widthMm,
      row: rows[partIndex],
    })),
  });
  const [offcutSheets, sheets] = partition(
    [
      ...pinnedSheets,
      ...layout.offcutLayouts.map(({ offcutIndex, placements }) =>
        createSheet(placements, {
          ...job.offcuts[offcutIndex],
          trimMm: 0,
          offcutId: offcuts[offcutIndex].id,
        }),
      ),
      ...layout.sheets.map(({ placements }) =>
        createSheet(placements, { ...job.sheet, trimMm, offcutId: null }),
      ),
    ],
    'offcutId',
  );
  const oversizeRows = layout.oversizePartIndexes
    .filter((partIndex) => job.parts[partIndex].qty > 0)
    .map((partIndex) => rows[partIndex]);
  return { ...material, sheets, offcutSheets, oversizeRows };
}

/**
 * Returns the cut plan of cutList. layouts[i] is the layout of the job of materials[i]. A material
 * gains the sheets to buy and the offcutSheets from stock. Both have the size, saw and progress fields
 * of a PinnedSheet, a null id until they are pinned, and the table row in each placement.
 */
export function applyLayouts(cutList, layouts) {
  const materials = cutList.materials.map((material, materialIndex) =>
    applyLayout(material, layouts[materialIndex], cutList.trimMm),
  );
  return { ...cutList, materials, sheetCount: sumBy(materials, ({ sheets }) => sheets.length) };
}
