import minBy from 'lodash/minBy';

// A free rectangle's stage is the cut that separates the next piece from it: 1 takes a strip from
// the sheet, 2 takes a stack from a strip, and 3 takes a piece from a stack.
function createSheet({ lengthMm, widthMm }) {
  return {
    placedPieces: [],
    freeRectangles: [{ stage: 1, xMm: 0, yMm: 0, lengthMm, widthMm }],
    // The largest area and short side among freeRectangles, which reject most parts without a scan.
    maxAreaMm2: Infinity,
    maxShortSideMm: Infinity,
  };
}

function removeLength(rectangle, cutMm) {
  return { ...rectangle, xMm: rectangle.xMm + cutMm, lengthMm: rectangle.lengthMm - cutMm };
}

function removeWidth(rectangle, cutMm) {
  return { ...rectangle, yMm: rectangle.yMm + cutMm, widthMm: rectangle.widthMm - cutMm };
}

/** Returns what remains of rectangle with piece in its corner, highest stage first. */
function splitRectangle(rectangle, piece) {
  if (rectangle.stage === 1) {
    const strip = { ...rectangle, stage: 2, widthMm: piece.widthMm };
    return [...splitRectangle(strip, piece), removeWidth(rectangle, piece.widthMm)];
  }
  if (rectangle.stage === 2) {
    const stack = { ...rectangle, stage: 3, lengthMm: piece.lengthMm };
    return [...splitRectangle(stack, piece), removeLength(rectangle, piece.lengthMm)];
  }
  return [removeWidth(rectangle, piece.widthMm)];
}

function findFittingPiece(pieces, lengthMm, widthMm) {
  return pieces.find((piece) => piece.lengthMm <= lengthMm && piece.widthMm <= widthMm);
}

/** Returns { sheetIndex, rectangleIndex, piece } for the first room for type, or null. */
function findFirstFit(sheets, type, startSheetIndex) {
  const { shortSideMm, areaMm2 } = type;
  const pieces = type.piecesByFrame[0];
  for (let sheetIndex = startSheetIndex; sheetIndex < sheets.length; sheetIndex += 1) {
    const sheet = sheets[sheetIndex];
    if (sheet.maxShortSideMm < shortSideMm || sheet.maxAreaMm2 < areaMm2) continue;
    const { freeRectangles } = sheet;
    for (let rectangleIndex = 0; rectangleIndex < freeRectangles.length; rectangleIndex += 1) {
      const { lengthMm, widthMm } = freeRectangles[rectangleIndex];
      if (widthMm < shortSideMm || lengthMm < shortSideMm) continue;
      const piece = findFittingPiece(pieces, lengthMm, widthMm);
      if (piece) return { sheetIndex, rectangleIndex, piece };
    }
  }
  return null;
}

function updateSizeLimits(sheet) {
  const { freeRectangles } = sheet;
  let maxAreaMm2 = 0;
  let maxShortSideMm = 0;
  for (let index = 0; index < freeRectangles.length; index += 1) {
    const { lengthMm, widthMm } = freeRectangles[index];
    maxAreaMm2 = Math.max(maxAreaMm2, lengthMm * widthMm);
    maxShortSideMm = Math.max(maxShortSideMm, Math.min(lengthMm, widthMm));
  }
  Object.assign(sheet, { maxAreaMm2, maxShortSideMm });
}

function placePiece(sheet, { rectangleIndex, piece }, minSideMm) {
  const rectangle = sheet.freeRectangles[rectangleIndex];
  const remainders = splitRectangle(rectangle, piece).filter(
    ({ lengthMm, widthMm }) => lengthMm >= minSideMm && widthMm >= minSideMm,
  );
  sheet.placedPieces.push({ xMm: rectangle.xMm, yMm: rectangle.yMm, ...piece });
  sheet.freeRectangles.splice(rectangleIndex, 1, ...remainders);
  updateSizeLimits(sheet);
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
