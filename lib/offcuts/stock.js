import sortBy from 'lodash/sortBy';
import { getMaterialKey } from '../cutList/partTable';
import { buildSheetDiagram, listSheets } from '../cutList/sheetDiagram';
import { fitsSheet } from '../cutting/problem';

/** Returns cutList with each job given those of offcuts that one of its parts fits, and no others. */
export function assignOffcuts(cutList, offcuts) {
  const materials = cutList.materials.map((material) => {
    const { sheet, kerfMm, parts } = material.job;
    const usableOffcuts = sortBy(
      offcuts.filter(
        (offcut) =>
          getMaterialKey(offcut) === material.key &&
          parts.some((part) => part.qty > 0 && fitsSheet(part, offcut)),
      ),
      ['lengthMm', 'widthMm'],
    );
    const sizes = usableOffcuts.map(({ lengthMm, widthMm }) => ({ lengthMm, widthMm }));
    // Without the offcuts field, the job has the hash of a quote's, and shares its layout.
    const job = { sheet, kerfMm, parts, ...(sizes.length > 0 && { offcuts: sizes }) };
    return { ...material, job, offcuts: usableOffcuts };
  });
  return { ...cutList, materials };
}

/** Returns the offcuts of its jobs on which cutPlan has put a part. */
export function listFilledOffcuts(cutPlan) {
  return cutPlan.materials.flatMap(({ offcuts, offcutSheets }) =>
    offcuts.filter(({ id }) => offcutSheets.some(({ offcutId }) => offcutId === id)),
  );
}

/**
 * Returns what the sheets that are not yet marked as cut will leave over:
 * [{ key, sheetIndex, thicknessMm, finish, decor, lengthMm, widthMm }].
 */
export function listLeftovers(cutPlan) {
  return listSheets(cutPlan).flatMap((sheet, sheetIndex) => {
    if (sheet.cutAt) return [];
    const { thicknessMm, finish, decor } = sheet.material;
    return buildSheetDiagram(sheet).offcuts.map(({ lengthMm, widthMm }, offcutIndex) => ({
      key: `${sheetIndex}.${offcutIndex}`,
      sheetIndex,
      thicknessMm,
      finish,
      decor,
      lengthMm,
      widthMm,
    }));
  });
}
