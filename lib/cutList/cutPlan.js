// A cut list is what follows directly from the parts. A cut plan is a cut list with its sheets.
import sumBy from 'lodash/sumBy';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { countHardware } from './countHardware';
import { orientPart } from './partOrientation';
import { buildPartTable, listBands } from './partTable';

function buildJob(material, settings) {
  return {
    sheet: getUsableSheetSize(settings, material),
    kerfMm: settings.kerfMm,
    parts: material.rows.map(({ part, cutSize, qty }) => {
      const { lengthMm, widthMm } = orientPart({ ...part, ...cutSize }, part.grainAxis);
      return { lengthMm, widthMm, qty, grainLocked: part.grainLocked };
    }),
  };
}

/**
 * Returns the part table of modules with what there is to buy. Each material gains its job for
 * layoutSheets, in which parts[i] is the cut size of rows[i]. The band thicknesses are those of
 * project, or without one those of settings.
 */
export function buildCutList(modules, settings, project) {
  const { materials, glassRows, metalRows } = buildPartTable(modules, project ?? settings);
  const bands = listBands(materials, settings.bandOverlengthMm);
  return {
    materials: materials.map((material) => ({ ...material, job: buildJob(material, settings) })),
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

export function listJobs(cutList) {
  return cutList.materials.map(({ job }) => job);
}

/** Returns the cut plan of cutList. layouts[i] is the layout of the job of materials[i]. */
export function applyLayouts(cutList, layouts) {
  return {
    ...cutList,
    materials: cutList.materials.map((material, materialIndex) => {
      const { sheets, oversizePartIndexes } = layouts[materialIndex];
      const oversizeRows = oversizePartIndexes.map((partIndex) => material.rows[partIndex]);
      return { ...material, sheets, oversizeRows };
    }),
    sheetCount: sumBy(layouts, ({ sheets }) => sheets.length),
  };
}
