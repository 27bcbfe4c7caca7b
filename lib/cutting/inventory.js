// An inventory lists the unplaced pieces of one frame in the orders that the strip builder reads.
// The counts are in type.remainingCount, which the inventories of both frames share.
// A block is a stack in the form of a knapsack item.
import { compareByDecreasingDensity, createItem, isAvailable } from './knapsack';
import { createStack } from './patterns';

const MAX_BLOCK_PIECE_COUNT = 6;
const MAX_FIRST_BLOCK_PIECE_COUNT = 3;
const MAX_PAIRS_PER_PIECE = 3;
// Many different pieces fill a strip well without pairs.
const MAX_PAIR_COUNT = 500;

function createBlock(pieces) {
  const stack = createStack(pieces);
  return createItem(stack, pieces, stack.lengthMm);
}

/** Returns the blocks of equal pieces. */
function listUniformBlocks(pieces, frame) {
  const blocks = [];
  for (const piece of pieces) {
    const fittingCount = Math.floor(frame.widthMm / piece.widthMm);
    const maxCount = Math.min(fittingCount, piece.type.remainingCount, MAX_BLOCK_PIECE_COUNT);
    for (let count = 1; count <= maxCount; count += 1) {
      blocks.push(createBlock(Array(count).fill(piece)));
    }
  }
  return blocks;
}

/** Returns the blocks of a piece and one of the next shorter ones, such as a side and a door. */
function listPairBlocks(pieces, frame) {
  const pairsPerPiece = Math.min(MAX_PAIRS_PER_PIECE, Math.floor(MAX_PAIR_COUNT / pieces.length));
  const piecesByLength = [...pieces].sort((first, second) => second.lengthMm - first.lengthMm);
  return piecesByLength.flatMap((piece, index) =>
    piecesByLength
      .slice(index + 1, index + 1 + pairsPerPiece)
      .filter(
        ({ type, widthMm }) => type !== piece.type && piece.widthMm + widthMm <= frame.widthMm,
      )
      .map((shorterPiece) => createBlock([piece, shorterPiece])),
  );
}

/** Task that returns the inventory of types. */
export function* createInventory(types, frame) {
  const pieces = types.flatMap((type) => type.piecesByFrame[frame.index]);
  const blocks = listUniformBlocks(pieces, frame);
  yield 0;
  blocks.push(...listPairBlocks(pieces, frame));
  yield 0;
  // The blocks that can start a strip and so set its width: single pieces first, then by value.
  const firstBlocks = blocks
    .filter((block) => block.pieces.length <= MAX_FIRST_BLOCK_PIECE_COUNT)
    .sort(
      (first, second) => first.pieces.length - second.pieces.length || second.value - first.value,
    );
  yield 0;
  return {
    frame,
    firstBlocks,
    blocks: blocks.sort(compareByDecreasingDensity),
    // For each width in mm, the index of the first of blocks that is no wider.
    blockIndexesByWidth: new Int32Array(frame.widthMm + 1),
    piecesByWidth: pieces.sort((first, second) => first.widthMm - second.widthMm),
    stripCandidatesByWidth: new Map(),
  };
}

/** Shortens later scans: removes the entries that have run out, and indexes the blocks by width. */
export function refreshInventory(inventory) {
  inventory.firstBlocks = inventory.firstBlocks.filter(isAvailable);
  inventory.blocks = inventory.blocks.filter(isAvailable);
  inventory.piecesByWidth = inventory.piecesByWidth.filter(({ type }) => type.remainingCount > 0);
  const { blocks, blockIndexesByWidth } = inventory;
  let minWidthMm = blockIndexesByWidth.length;
  for (let index = 0; index < blocks.length; index += 1) {
    const { widthMm } = blocks[index];
    if (widthMm >= minWidthMm) continue;
    blockIndexesByWidth.fill(index, widthMm, minWidthMm);
    minWidthMm = widthMm;
  }
}

export function reservePieces(pieces) {
  for (let index = 0; index < pieces.length; index += 1) pieces[index].type.remainingCount -= 1;
}

export function releasePieces(pieces) {
  for (let index = 0; index < pieces.length; index += 1) pieces[index].type.remainingCount += 1;
}

export function canReservePieces(pieces) {
  reservePieces(pieces);
  const hasEnoughCopies = pieces.every((piece) => piece.type.remainingCount >= 0);
  releasePieces(pieces);
  return hasEnoughCopies;
}
