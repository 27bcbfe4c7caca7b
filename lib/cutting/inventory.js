// An inventory lists the unplaced pieces of one frame in the orders that the strip builder reads.
// The counts are in type.remainingCount, which the inventories of both frames share.
import { compareByDecreasingDensity } from './knapsack';

const MAX_BLOCK_PIECE_COUNT = 8;
const MAX_FIRST_BLOCK_PIECE_COUNT = 3;

/** A block is a stack of equal pieces, in the form of a knapsack item. */
function listBlocks(pieces, frame) {
  const blocks = [];
  for (const piece of pieces) {
    const { type, lengthMm, widthMm } = piece;
    const fittingCount = Math.floor(frame.widthMm / widthMm);
    const maxCount = Math.min(fittingCount, type.remainingCount, MAX_BLOCK_PIECE_COUNT);
    for (let count = 1; count <= maxCount; count += 1) {
      const value = Math.ceil(count * type.value);
      blocks.push({
        sizeMm: lengthMm,
        value,
        valuePerMm: Math.ceil(value / lengthMm),
        type,
        count,
        piece,
        widthMm: count * widthMm,
      });
    }
  }
  return blocks;
}

/** Task that returns the inventory of types. */
export function* createInventory(types, frame) {
  const pieces = types.flatMap((type) => type.piecesByFrame[frame.index]);
  const blocks = listBlocks(pieces, frame);
  yield 0;
  // The blocks that can start a strip and so set its width: single pieces first, then by value.
  const firstBlocks = blocks
    .filter((block) => block.count <= MAX_FIRST_BLOCK_PIECE_COUNT)
    .sort((first, second) => first.count - second.count || second.value - first.value);
  yield 0;
  return {
    frame,
    firstBlocks,
    blocks: blocks.sort(compareByDecreasingDensity),
    piecesByWidth: pieces.sort((first, second) => first.widthMm - second.widthMm),
    stripCandidatesByWidth: new Map(),
  };
}

/** Removes the entries whose copies have all been placed, so that later scans are shorter. */
export function pruneInventory(inventory) {
  const isAvailable = (block) => block.type.remainingCount >= block.count;
  inventory.firstBlocks = inventory.firstBlocks.filter(isAvailable);
  inventory.blocks = inventory.blocks.filter(isAvailable);
  inventory.piecesByWidth = inventory.piecesByWidth.filter(({ type }) => type.remainingCount > 0);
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
