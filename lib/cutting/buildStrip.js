import { releasePieces, reservePieces } from './inventory';
import { solveKnapsack } from './knapsack';
import { createStack, createStrip } from './patterns';

const MAX_BLOCK_COUNT = 20;

/** Returns the first MAX_BLOCK_COUNT available blocks that fit lengthMm by widthMm. */
function listFittingBlocks(blocks, lengthMm, widthMm) {
  const fittingBlocks = [];
  for (let index = 0; index < blocks.length; index += 1) {
    const block = blocks[index];
    if (block.widthMm > widthMm || block.sizeMm > lengthMm) continue;
    if (block.type.remainingCount < block.count) continue;
    fittingBlocks.push(block);
    if (fittingBlocks.length === MAX_BLOCK_COUNT) break;
  }
  return fittingBlocks;
}

/** Returns the most valuable available piece that fits lengthMm by widthMm, or null. */
function findBestPiece(piecesByWidth, lengthMm, widthMm) {
  let bestPiece = null;
  for (let index = 0; index < piecesByWidth.length; index += 1) {
    const piece = piecesByWidth[index];
    if (piece.widthMm > widthMm) break;
    if (piece.lengthMm > lengthMm || piece.type.remainingCount === 0) continue;
    if (!bestPiece || piece.type.value > bestPiece.type.value) bestPiece = piece;
  }
  return bestPiece;
}

/** Reserves and appends pieces while the stack stays within stripWidthMm. */
function completeStack(pieces, stripWidthMm, { piecesByWidth }) {
  const { lengthMm, widthMm } = pieces[0];
  let freeWidthMm = stripWidthMm - pieces.length * widthMm;
  let piece = findBestPiece(piecesByWidth, lengthMm, freeWidthMm);
  while (piece) {
    pieces.push(piece);
    reservePieces([piece]);
    freeWidthMm -= piece.widthMm;
    piece = findBestPiece(piecesByWidth, lengthMm, freeWidthMm);
  }
  return createStack(pieces);
}

function reserveBlock({ piece, count }) {
  piece.type.remainingCount -= count;
  return Array(count).fill(piece);
}

/** Returns a valuable strip that starts with firstBlock and has its width. Reserves nothing. */
export function buildStrip(firstBlock, inventory) {
  const { widthMm } = firstBlock;
  const freeLengthMm = inventory.frame.lengthMm - firstBlock.sizeMm;
  const firstPieces = reserveBlock(firstBlock);
  const blocks = solveKnapsack(
    listFittingBlocks(inventory.blocks, freeLengthMm, widthMm),
    freeLengthMm,
  );
  const stacks = [firstPieces, ...blocks.map(reserveBlock)].map((pieces) =>
    completeStack(pieces, widthMm, inventory),
  );
  stacks.forEach((stack) => releasePieces(stack.pieces));
  return createStrip(stacks);
}
