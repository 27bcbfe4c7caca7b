import { releasePieces, reservePieces } from './inventory';
import { createItem, isAvailable, reserveItem, solveKnapsack } from './knapsack';
import { createStack, createStrip, listStripPieces } from './patterns';

const MAX_BLOCK_COUNT = 20;

/** Returns the first MAX_BLOCK_COUNT available blocks that fit lengthMm by widthMm. */
function listFittingBlocks({ blocks, blockIndexesByWidth }, lengthMm, widthMm) {
  const fittingBlocks = [];
  for (let index = blockIndexesByWidth[widthMm]; index < blocks.length; index += 1) {
    const block = blocks[index];
    if (block.widthMm > widthMm || block.sizeMm > lengthMm || !isAvailable(block)) continue;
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

/** Returns stack with the further pieces that fit stripWidthMm, and reserves those. */
function completeStack(stack, stripWidthMm, piecesByWidth) {
  let freeWidthMm = stripWidthMm - stack.widthMm;
  let piece = findBestPiece(piecesByWidth, stack.lengthMm, freeWidthMm);
  if (!piece) return stack;
  const pieces = [...stack.pieces];
  while (piece) {
    pieces.push(piece);
    reservePieces([piece]);
    freeWidthMm -= piece.widthMm;
    piece = findBestPiece(piecesByWidth, stack.lengthMm, freeWidthMm);
  }
  return createStack(pieces);
}

/**
 * Returns a valuable strip that starts with firstBlock and has its width, as a knapsack item.
 * Reserves nothing.
 */
export function buildStrip(firstBlock, inventory) {
  const { widthMm } = firstBlock;
  const { frame, piecesByWidth } = inventory;
  const freeLengthMm = frame.lengthMm - firstBlock.sizeMm;
  reserveItem(firstBlock);
  const blocks = solveKnapsack(listFittingBlocks(inventory, freeLengthMm, widthMm), freeLengthMm);
  blocks.forEach(reserveItem);
  const strip = createStrip(
    [firstBlock].concat(blocks).map(({ node }) => completeStack(node, widthMm, piecesByWidth)),
  );
  const pieces = listStripPieces(strip);
  releasePieces(pieces);
  return createItem(strip, pieces, widthMm);
}
