import { orientPart } from '../cutList/partOrientation';
import { fitsSheet } from '../cutting/problem';
import { rebuildModule } from '../furniture/buildModuleParts';
import { isDamaged } from '../furniture/damage';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { getBlankMaterial, isBoard } from './surfaces';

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

function isOversize(part, settings) {
  const sheet = getUsableSheetSize(settings, getBlankMaterial(part));
  return !fitsSheet({ ...orientPart(part, part.grainAxis), grainLocked: part.grainLocked }, sheet);
}

function countOversizeParts({ parts }, settings) {
  return parts.filter((part) => isBoard(part) && isOversize(part, settings)).length;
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
