import { orientPart } from '../cutList/partOrientation';
import { rebuildModule } from '../furniture/buildModuleParts';
import { isDamaged } from '../furniture/damage';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { getBlankThicknessMm, isBoard } from './surfaces';

function getBlankMaterial(part) {
  return { thicknessMm: getBlankThicknessMm(part), finish: part.finish };
}

function listBoards({ constructionOptions: options, parts = [] }) {
  return [
    { thicknessMm: options.carcassThicknessMm, finish: options.carcassFinish },
    { thicknessMm: options.backThicknessMm, finish: options.carcassFinish },
    { thicknessMm: options.frontThicknessMm, finish: options.frontFinish },
    ...parts.filter(isBoard).map(getBlankMaterial),
  ];
}

/** Returns module rebuilt with its boards split to fit the smallest sheet of its materials. */
export function splitAtSheetSize(module, settings) {
  const sizes = listBoards(module).map((board) => getUsableSheetSize(settings, board));
  return rebuildModule(module, {
    constructionOptions: {
      maxPieceLengthMm: Math.min(...sizes.map((size) => size.lengthMm)),
      maxPieceWidthMm: Math.min(...sizes.map((size) => size.widthMm)),
    },
  });
}

function fitsSheet(part, settings) {
  const sheet = getUsableSheetSize(settings, getBlankMaterial(part));
  const { lengthMm, widthMm } = orientPart(part, part.grainAxis);
  const fits = (alongMm, acrossMm) => alongMm <= sheet.lengthMm && acrossMm <= sheet.widthMm;
  return fits(lengthMm, widthMm) || (!part.grainLocked && fits(widthMm, lengthMm));
}

function countOversizeParts({ parts }, settings) {
  return parts.filter((part) => isBoard(part) && !fitsSheet(part, settings)).length;
}

/** Returns the modules of which splitAtSheetSize would bring an oversize part into cutPlan. */
export function listSplittableModules({ cutPlan, settings }) {
  const oversizeRows = cutPlan.materials.flatMap((material) => material.oversizeRows);
  return [...new Set(oversizeRows.flatMap((row) => row.modules))].filter(
    (module) =>
      !isDamaged(module) &&
      countOversizeParts(splitAtSheetSize(module, settings), settings) <
        countOversizeParts(module, settings),
  );
}
