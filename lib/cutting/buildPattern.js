// A candidate is a strip in the form of a knapsack item. The inventory keeps the last one of each
// width, which is stale once some of its pieces have been placed.
import { buildStrip } from './buildStrip';
import { canReservePieces, refreshInventory, releasePieces, reservePieces } from './inventory';
import { compareByDecreasingDensity, isAvailable, solveKnapsack } from './knapsack';
import { createPattern, listPatternPieces } from './patterns';

const MAX_CANDIDATE_COUNT = 64;

/** Returns a Map from each strip width to try within freeWidthMm to the block that starts it. */
function findFirstBlocks({ firstBlocks }, freeWidthMm) {
  const blocksByWidth = new Map();
  for (let index = 0; index < firstBlocks.length; index += 1) {
    const block = firstBlocks[index];
    const { widthMm } = block;
    if (widthMm > freeWidthMm || blocksByWidth.has(widthMm) || !isAvailable(block)) continue;
    blocksByWidth.set(widthMm, block);
    if (blocksByWidth.size === MAX_CANDIDATE_COUNT) break;
  }
  return blocksByWidth;
}

function rebuildCandidate(inventory, firstBlock) {
  const candidate = buildStrip(firstBlock, inventory);
  inventory.stripCandidatesByWidth.set(firstBlock.widthMm, candidate);
  return candidate;
}

/**
 * Task that returns the candidates that fill freeWidthMm best. A stale candidate is rebuilt only
 * once it is selected, because fewer pieces seldom make a more valuable strip.
 */
function* selectCandidates(inventory, freeWidthMm) {
  const blocksByWidth = findFirstBlocks(inventory, freeWidthMm);
  const candidates = [];
  for (const block of blocksByWidth.values()) {
    let candidate = inventory.stripCandidatesByWidth.get(block.widthMm);
    // The knapsack never selects an unavailable candidate, so that is rebuilt here.
    if (!candidate || !isAvailable(candidate)) {
      candidate = rebuildCandidate(inventory, block);
      yield 0;
    }
    candidates.push(candidate);
  }
  for (;;) {
    const selection = solveKnapsack(candidates.sort(compareByDecreasingDensity), freeWidthMm);
    const staleCandidates = new Set(selection.filter(({ pieces }) => !canReservePieces(pieces)));
    if (staleCandidates.size === 0) return selection;
    for (const candidate of staleCandidates) {
      const block = blocksByWidth.get(candidate.widthMm);
      candidates[candidates.indexOf(candidate)] = rebuildCandidate(inventory, block);
    }
    yield 0;
  }
}

/** Task that fills one sheet and returns { pattern, pieces, value }. Reserves nothing. */
export function* buildPattern(inventory) {
  refreshInventory(inventory);
  const { frame } = inventory;
  const strips = [];
  let freeWidthMm = frame.widthMm;
  let value = 0;
  let selection;
  do {
    selection = yield* selectCandidates(inventory, freeWidthMm);
    // Candidates can share pieces, so the rest is selected again after the first conflict.
    for (const candidate of selection) {
      if (!canReservePieces(candidate.pieces)) break;
      reservePieces(candidate.pieces);
      strips.push(candidate.node);
      freeWidthMm -= candidate.widthMm;
      value += candidate.value;
    }
  } while (selection.length > 0);
  const pattern = createPattern(frame, strips);
  const pieces = listPatternPieces(pattern);
  releasePieces(pieces);
  return { pattern, pieces, value };
}
