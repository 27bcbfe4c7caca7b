// A pattern is the immutable cut tree of one sheet, with one level for each cutting stage: strips
// lie side by side across the frame, stacks follow each other along a strip, and pieces lie side
// by side across a stack. Each node has the size of its contents' bounding box.
import max from 'lodash/max';

/**
 * Returns the two frames of a board. A frame is the board as its strips see it: they run along the
 * frame's lengthMm. Each frame lists both as its alternatives.
 */
export function createFrames(lengthMm, widthMm) {
  const alternatives = [];
  alternatives.push(
    { index: 0, isTransposed: false, lengthMm, widthMm, alternatives },
    { index: 1, isTransposed: true, lengthMm: widthMm, widthMm: lengthMm, alternatives },
  );
  return alternatives;
}

export function createStack(pieces) {
  let lengthMm = 0;
  let widthMm = 0;
  let areaMm2 = 0;
  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index];
    if (piece.lengthMm > lengthMm) lengthMm = piece.lengthMm;
    widthMm += piece.widthMm;
    areaMm2 += piece.type.areaMm2;
  }
  return { pieces, lengthMm, widthMm, areaMm2 };
}

export function createStrip(stacks) {
  let lengthMm = 0;
  let widthMm = 0;
  let minStackWidthMm = Infinity;
  let areaMm2 = 0;
  for (let index = 0; index < stacks.length; index += 1) {
    const stack = stacks[index];
    lengthMm += stack.lengthMm;
    if (stack.widthMm > widthMm) widthMm = stack.widthMm;
    if (stack.widthMm < minStackWidthMm) minStackWidthMm = stack.widthMm;
    areaMm2 += stack.areaMm2;
  }
  return { stacks, lengthMm, widthMm, minStackWidthMm, areaMm2 };
}

/** Returns an upper bound on the short side of a piece that can be added to the strips. */
function getMaxGapMm(frame, strips, freeWidthMm) {
  let maxGapMm = freeWidthMm;
  for (let index = 0; index < strips.length; index += 1) {
    const strip = strips[index];
    const endGapMm = frame.lengthMm - strip.lengthMm;
    const sideGapMm = strip.widthMm - strip.minStackWidthMm + freeWidthMm;
    if (endGapMm > maxGapMm) maxGapMm = endGapMm;
    if (sideGapMm > maxGapMm) maxGapMm = sideGapMm;
  }
  return maxGapMm;
}

export function createPattern(frame, strips) {
  let freeWidthMm = frame.widthMm;
  let freeAreaMm2 = frame.lengthMm * frame.widthMm;
  for (let index = 0; index < strips.length; index += 1) {
    freeWidthMm -= strips[index].widthMm;
    freeAreaMm2 -= strips[index].areaMm2;
  }
  const maxGapMm = getMaxGapMm(frame, strips, freeWidthMm);
  return { frame, strips, freeWidthMm, freeAreaMm2, maxGapMm };
}

/** A pattern's offcut is the rectangle beside its strips, which one edge-to-edge cut releases. */
export function getLargestOffcutAreaMm2(patterns) {
  return max(patterns.map(({ frame, freeWidthMm }) => frame.lengthMm * freeWidthMm));
}

export function getFreeAreaMm2(patterns) {
  let freeAreaMm2 = 0;
  for (let index = 0; index < patterns.length; index += 1)
    freeAreaMm2 += patterns[index].freeAreaMm2;
  return freeAreaMm2;
}

export function listStripPieces({ stacks }) {
  const pieces = [];
  for (let index = 0; index < stacks.length; index += 1) pieces.push(...stacks[index].pieces);
  return pieces;
}

export function listPatternPieces({ strips }) {
  return strips.flatMap(listStripPieces);
}

function transposePlacedPiece({ type, xMm, yMm, lengthMm, widthMm }) {
  return { type, xMm: yMm, yMm: xMm, lengthMm: widthMm, widthMm: lengthMm };
}

function sortByDecreasingSize(nodes) {
  return [...nodes].sort(
    (first, second) => second.widthMm - first.widthMm || second.lengthMm - first.lengthMm,
  );
}

/**
 * Returns [{ type, xMm, yMm, lengthMm, widthMm }] in the coordinates of the sheet. Strips and
 * stacks are sorted by size, so that cuts with the same fence setting follow each other.
 */
export function listPlacedPieces({ frame, strips }) {
  const placedPieces = [];
  let stripYMm = 0;
  for (const strip of sortByDecreasingSize(strips)) {
    let xMm = 0;
    for (const stack of sortByDecreasingSize(strip.stacks)) {
      let yMm = stripYMm;
      for (const { type, lengthMm, widthMm } of stack.pieces) {
        placedPieces.push({ type, xMm, yMm, lengthMm, widthMm });
        yMm += widthMm;
      }
      xMm += stack.lengthMm;
    }
    stripYMm += strip.widthMm;
  }
  return frame.isTransposed ? placedPieces.map(transposePlacedPiece) : placedPieces;
}
