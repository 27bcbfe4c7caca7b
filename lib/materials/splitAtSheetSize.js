import { rebuildModule } from '../furniture/buildModuleParts';
import { getUsableSheetSize } from '../pricing/sheetPrices';
import { getBlankThicknessMm, isBoard } from './surfaces';

function listBoards({ constructionOptions: options, parts = [] }) {
  return [
    { thicknessMm: options.carcassThicknessMm, finish: options.carcassFinish },
    { thicknessMm: options.backThicknessMm, finish: options.carcassFinish },
    { thicknessMm: options.frontThicknessMm, finish: options.frontFinish },
    ...parts
      .filter(isBoard)
      .map((part) => ({ thicknessMm: getBlankThicknessMm(part), finish: part.finish })),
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
