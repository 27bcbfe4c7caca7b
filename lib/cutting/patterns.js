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

/** maxGapMm is the free width beside the narrowest stack. */
export function createStrip(stacks) {
  let lengthMm = 0;
  let widthMm = 0;
  let minStackWidthMm = stacks[0]?.widthMm ?? 0;
  let areaMm2 = 0;
  for (let index = 0; index < stacks.length; index += 1) {
    const stack = stacks[index];
    lengthMm += stack.lengthMm;
    if (stack.widthMm > widthMm) widthMm = stack.widthMm;
    if (stack.widthMm < minStackWidthMm) minStackWidthMm = stack.widthMm;
    areaMm2 += stack.areaMm2;
  }
  return { stacks, lengthMm, widthMm, maxGapMm: widthMm - minStackWidthMm, areaMm2 };
}

/** A piece fits only if it is at most maxEndGapMm long, or at most maxSideGapMm wide. */
export function createPattern(frame, strips) {
  let freeWidthMm = frame.widthMm;
  let freeAreaMm2 = frame.lengthMm * frame.widthMm;
  let minStripLengthMm = frame.lengthMm;
  let maxStripGapMm = 0;
  for (let index = 0; index < strips.length; index += 1) {
    const { lengthMm, widthMm, maxGapMm, areaMm2 } = strips[index];
    freeWidthMm -= widthMm;
    freeAreaMm2 -= areaMm2;
    if (lengthMm < minStripLengthMm) minStripLengthMm = lengthMm;
    if (maxGapMm > maxStripGapMm) maxStripGapMm = maxGapMm;
  }
  const maxEndGapMm = frame.lengthMm - minStripLengthMm;
  const maxSideGapMm = maxStripGapMm + freeWidthMm;
  return { frame, strips, freeWidthMm, freeAreaMm2, maxEndGapMm, maxSideGapMm };
}

/** A pattern's offcut is the rectangle beside its strips, which one edge-to-edge cut releases. */
export function getOffcutAreaMm2({ frame, freeWidthMm }) {
  return frame.lengthMm * freeWidthMm;
}

export function getLargestOffcutAreaMm2(patterns) {
  return max(patterns.map(getOffcutAreaMm2));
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
