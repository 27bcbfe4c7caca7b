import minBy from 'lodash/minBy';
import { createPattern, createStack, createStrip } from './patterns';

// A free rectangle's stage is the cut that separates the next node from it: 1 takes a strip from
// the sheet, 2 takes a stack from a strip, and 3 takes a piece from a stack. nodes lists those taken.
function createSheet({ lengthMm, widthMm }) {
  const strips = [];
  return {
    strips,
    freeRectangles: [{ stage: 1, nodes: strips, lengthMm, widthMm }],
    // The largest area and short side among freeRectangles, which reject most parts without a scan.
    maxAreaMm2: Infinity,
    maxShortSideMm: Infinity,
  };
}

/** Adds piece in the corner of a free rectangle. Returns what remains, highest stage first. */
function splitRectangle({ stage, nodes, lengthMm, widthMm }, piece) {
  if (stage === 3) {
    nodes.push(piece);
    return [{ stage, nodes, lengthMm, widthMm: widthMm - piece.widthMm }];
  }
  if (stage === 2) {
    const stack = { stage: 3, nodes: [], lengthMm: piece.lengthMm, widthMm };
    nodes.push(stack.nodes);
    return [
      ...splitRectangle(stack, piece),
      { stage, nodes, lengthMm: lengthMm - piece.lengthMm, widthMm },
    ];
  }
  const strip = { stage: 2, nodes: [], lengthMm, widthMm: piece.widthMm };
  nodes.push(strip.nodes);
  return [
    ...splitRectangle(strip, piece),
    { stage, nodes, lengthMm, widthMm: widthMm - piece.widthMm },
  ];
}

function findFittingPiece(pieces, lengthMm, widthMm) {
  return pieces.find((piece) => piece.lengthMm <= lengthMm && piece.widthMm <= widthMm);
}

/** Returns { sheetIndex, rectangleIndex, piece } for the first free space for type, or null. */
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
  sheet.freeRectangles.splice(rectangleIndex, 1, ...remainders);
  updateSizeLimits(sheet);
}

/** Task that puts each part, largest first, in the first free space for it. Returns the patterns. */
export function* packFirstFitDecreasing({ types, frames }) {
  const minSideMm = minBy(types, 'shortSideMm')?.shortSideMm;
  const sheets = [];
  for (const type of types) {
    // A sheet with no space for one copy has no space for the next.
    let startSheetIndex = 0;
    for (let copyIndex = 0; copyIndex < type.copyCount; copyIndex += 1) {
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
  const patterns = [];
  for (const sheet of sheets) {
    const strips = sheet.strips.map((stacks) => createStrip(stacks.map(createStack)));
    patterns.push(createPattern(frames[0], strips));
    yield 0;
  }
  return patterns;
}
