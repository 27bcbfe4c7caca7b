// A cut list is what follows directly from the parts. A cut plan is a cut list with its sheets.
import sumBy from 'lodash/sumBy';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { countHardware } from './countHardware';
import { orientPart } from './partOrientation';
import { buildPartTable } from './partTable';

function buildJob(material, settings) {
  return {
    sheet: getUsableSheetSize(settings, material),
    kerfMm: settings.kerfMm,
    parts: material.rows.map(({ part, qty }) => {
      const { lengthMm, widthMm } = orientPart(part, part.grainAxis);
      return { lengthMm, widthMm, qty, grainLocked: part.grainLocked };
    }),
  };
}

/**
 * Returns { materials, metalRows, hardwareItems, bandingMm, boardPartCount, trimMm }. Each material
 * of the part table gains its job for layoutSheets, in which parts[i] describes rows[i].
 */
export function buildCutList(modules, settings) {
  const { materials, metalRows } = buildPartTable(modules);
  return {
    materials: materials.map((material) => ({ ...material, job: buildJob(material, settings) })),
    metalRows,
    hardwareItems: countHardware(modules),
    bandingMm: sumBy(materials, 'bandingMm'),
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
