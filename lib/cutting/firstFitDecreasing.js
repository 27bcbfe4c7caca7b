import minBy from 'lodash/minBy';

// A free rectangle's stage is the cut that separates the next piece from it: 1 takes a strip from
// the sheet, 2 takes a stack from a strip, and 3 takes a piece from a stack.
function createSheet({ lengthMm, widthMm }) {
  return {
    placedPieces: [],
    freeRectangles: [{ stage: 1, xMm: 0, yMm: 0, lengthMm, widthMm }],
    maxFreeAreaMm2: lengthMm * widthMm,
  };
}

/** Returns what remains of rectangle with piece in its corner, highest stage first. */
function splitRectangle(rectangle, piece) {
  const { stage, xMm, yMm, lengthMm, widthMm } = rectangle;
  if (stage === 2) {
    const stack = { stage: 3, xMm, yMm, lengthMm: piece.lengthMm, widthMm };
    const remainder = {
      stage,
      xMm: xMm + piece.lengthMm,
      yMm,
      lengthMm: lengthMm - piece.lengthMm,
      widthMm,
    };
    return [...splitRectangle(stack, piece), remainder];
  }
  const remainder = {
    stage,
    xMm,
    yMm: yMm + piece.widthMm,
    lengthMm,
    widthMm: widthMm - piece.widthMm,
  };
  if (stage === 3) return [remainder];
  const strip = { stage: 2, xMm, yMm, lengthMm, widthMm: piece.widthMm };
  return [...splitRectangle(strip, piece), remainder];
}

function findFittingPiece(pieces, lengthMm, widthMm) {
  return pieces.find((piece) => piece.lengthMm <= lengthMm && piece.widthMm <= widthMm);
}

/** Returns { sheetIndex, rectangleIndex, piece } for the first room for type, or null. */
function findFirstFit(sheets, type, startSheetIndex) {
  const pieces = type.piecesByFrame[0];
  for (let sheetIndex = startSheetIndex; sheetIndex < sheets.length; sheetIndex += 1) {
    if (sheets[sheetIndex].maxFreeAreaMm2 < type.areaMm2) continue;
    const { freeRectangles } = sheets[sheetIndex];
    for (let rectangleIndex = 0; rectangleIndex < freeRectangles.length; rectangleIndex += 1) {
      const { lengthMm, widthMm } = freeRectangles[rectangleIndex];
      if (widthMm < type.shortSideMm || lengthMm < type.shortSideMm) continue;
      const piece = findFittingPiece(pieces, lengthMm, widthMm);
      if (piece) return { sheetIndex, rectangleIndex, piece };
    }
  }
  return null;
}

function placePiece(sheet, { rectangleIndex, piece }, minSideMm) {
  const rectangle = sheet.freeRectangles[rectangleIndex];
  const remainders = splitRectangle(rectangle, piece).filter(
    ({ lengthMm, widthMm }) => lengthMm >= minSideMm && widthMm >= minSideMm,
  );
  sheet.placedPieces.push({ xMm: rectangle.xMm, yMm: rectangle.yMm, ...piece });
  sheet.freeRectangles.splice(rectangleIndex, 1, ...remainders);
  sheet.maxFreeAreaMm2 = sheet.freeRectangles.reduce(
    (maxAreaMm2, { lengthMm, widthMm }) => Math.max(maxAreaMm2, lengthMm * widthMm),
    0,
  );
}

/**
 * Task that puts each part, largest first, in the first free rectangle that holds it. Returns the
 * placed pieces of each sheet: [[{ type, xMm, yMm, lengthMm, widthMm }]].
 */
export function* packFirstFitDecreasing({ types, frames }) {
  const minSideMm = minBy(types, 'shortSideMm')?.shortSideMm;
  const sheets = [];
  for (const type of types) {
    // A sheet with no room for one copy has no room for the next.
    let startSheetIndex = 0;
    for (let copyIndex = 0; copyIndex < type.partIndexes.length; copyIndex += 1) {
      let fit = findFirstFit(sheets, type, startSheetIndex);
      if (!fit) {
        sheets.push(createSheet(frames[0]));
        fit = findFirstFit(sheets, type, sheets.length - 1);
      }
      placePiece(sheets[fit.sheetIndex], fit, minSideMm);
      startSheetIndex = fit.sheetIndex;
      yield 1;
    }
  }
  return sheets.map((sheet) => sheet.placedPieces);
}
