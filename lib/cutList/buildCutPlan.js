import sumBy from 'lodash/sumBy';
import { layoutSheets } from '../cutting/layoutSheets';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { buildPartTable, countHardware } from './partTable';

function buildJobPart({ part, qty }) {
  const [lengthMm, widthMm] =
    part.grainAxis === 'width' ? [part.widthMm, part.heightMm] : [part.heightMm, part.widthMm];
  return { lengthMm, widthMm, qty, grainLocked: part.grainLocked };
}

/**
 * Resolves to { materials, hardwareItems, sheetCount, bandingMm }. Each board material has its
 * thicknessMm, finish, decorName, rows, sheets, oversizeRows and bandingMm.
 */
export async function buildCutPlan(modules, settings, options) {
  const materials = [];
  for (const material of buildPartTable(modules)) {
    const job = {
      sheet: getUsableSheetSize(settings, material),
      kerfMm: settings.kerfMm,
      parts: material.rows.map(buildJobPart),
    };
    const { sheets, oversizePartIndexes } = await layoutSheets(job, options);
    materials.push({
      ...material,
      job,
      sheets,
      oversizeRows: oversizePartIndexes.map((index) => material.rows[index]),
    });
  }
  return {
    materials,
    hardwareItems: countHardware(modules),
    sheetCount: sumBy(materials, 'sheets.length'),
    bandingMm: sumBy(materials, 'bandingMm'),
  };
}
