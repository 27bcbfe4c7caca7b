// An inventory lists the unplaced pieces of one frame in the orders that the strip builder reads.
// The counts are in type.remainingCount, which the inventories of both frames share.
import { compareByDecreasingDensity } from './knapsack';

const MAX_BLOCK_PIECE_COUNT = 8;

/** A block is a stack of equal pieces, in the form of a knapsack item. */
function listBlocks(pieces, frame) {
  const blocks = [];
  for (const piece of pieces) {
    const { type, lengthMm, widthMm } = piece;
    const fittingCount = Math.floor(frame.widthMm / widthMm);
    const maxCount = Math.min(fittingCount, type.remainingCount, MAX_BLOCK_PIECE_COUNT);
    for (let count = 1; count <= maxCount; count += 1) {
      const value = count * type.value;
      blocks.push({
        sizeMm: lengthMm,
        value,
        valuePerMm: value / lengthMm,
        type,
        count,
        piece,
        widthMm: count * widthMm,
      });
    }
  }
  return blocks;
}

export function createInventory(types, frame) {
  const pieces = types.flatMap((type) => type.piecesByFrame[frame.index]);
  return {
    frame,
    piecesByValue: [...pieces].sort((first, second) => second.type.value - first.type.value),
    piecesByWidth: [...pieces].sort((first, second) => first.widthMm - second.widthMm),
    blocks: listBlocks(pieces, frame).sort(compareByDecreasingDensity),
    stripCandidatesByWidth: new Map(),
  };
}

/** Removes the entries whose copies have all been placed, so that later scans are shorter. */
export function pruneInventory(inventory) {
  const isUnplaced = (piece) => piece.type.remainingCount > 0;
  inventory.piecesByValue = inventory.piecesByValue.filter(isUnplaced);
  inventory.piecesByWidth = inventory.piecesByWidth.filter(isUnplaced);
  inventory.blocks = inventory.blocks.filter((block) => block.type.remainingCount >= block.count);
}

export function reservePieces(pieces) {
  for (let index = 0; index < pieces.length; index += 1) pieces[index].type.remainingCount -= 1;
}

export function releasePieces(pieces) {
  for (let index = 0; index < pieces.length; index += 1) pieces[index].type.remainingCount += 1;
}

export function canReservePieces(pieces) {
  reservePieces(pieces);
  const isAvailable = pieces.every((piece) => piece.type.remainingCount >= 0);
  releasePieces(pieces);
  return isAvailable;
}
