import sumBy from 'lodash/sumBy';
import { buildStrip } from './buildStrip';
import { canReservePieces, releasePieces, reservePieces } from './inventory';
import { compareByDecreasingDensity, solveKnapsack } from './knapsack';
import { createPattern, listStripPieces } from './patterns';

const MAX_CANDIDATE_COUNT = 45;

/** A candidate is a strip in the form of a knapsack item. Its first type limits its repeats. */
function createCandidate(firstBlock, inventory) {
  const strip = buildStrip(firstBlock, inventory);
  const pieces = listStripPieces(strip);
  const { type, widthMm } = firstBlock;
  let value = 0;
  let count = 0;
  for (let index = 0; index < pieces.length; index += 1) {
    value += Math.ceil(pieces[index].type.value);
    if (pieces[index].type === type) count += 1;
  }
  return {
    sizeMm: widthMm,
    value,
    valuePerMm: Math.ceil(value / widthMm),
    type,
    count,
    strip,
    pieces,
  };
}

/**
 * Task that returns one candidate for each width among the first blocks that fit freeWidthMm. A
 * candidate from the cache may be stale: some of its pieces may have been placed since.
 */
function* listCandidates(inventory, freeWidthMm) {
  const { firstBlocks, stripCandidatesByWidth } = inventory;
  const candidates = new Set();
  for (let index = 0; index < firstBlocks.length; index += 1) {
    const block = firstBlocks[index];
    if (block.widthMm > freeWidthMm || block.type.remainingCount < block.count) continue;
    let candidate = stripCandidatesByWidth.get(block.widthMm);
    // The knapsack never selects a candidate whose first type has run out, so it is rebuilt here.
    if (!candidate || candidate.type.remainingCount < candidate.count) {
      candidate = createCandidate(block, inventory);
      stripCandidatesByWidth.set(block.widthMm, candidate);
      yield 0;
    }
    candidates.add(candidate);
    if (candidates.size === MAX_CANDIDATE_COUNT) break;
  }
  return [...candidates].sort(compareByDecreasingDensity);
}

/**
 * Task that returns the candidates that fill freeWidthMm best. A stale candidate is rebuilt only
 * once it is selected, because fewer pieces seldom make a more valuable strip.
 */
function* selectCandidates(inventory, freeWidthMm) {
  for (;;) {
    const selection = solveKnapsack(yield* listCandidates(inventory, freeWidthMm), freeWidthMm);
    const staleCandidates = selection.filter(({ pieces }) => !canReservePieces(pieces));
    if (staleCandidates.length === 0) return selection;
    staleCandidates.forEach(({ sizeMm }) => inventory.stripCandidatesByWidth.delete(sizeMm));
  }
}

/** Task that fills one sheet from inventory and returns { pattern, value }. Reserves nothing. */
export function* buildPattern(inventory) {
  const { frame } = inventory;
  const candidates = [];
  let selection;
  do {
    selection = yield* selectCandidates(inventory, frame.widthMm - sumBy(candidates, 'sizeMm'));
    // Candidates can share pieces, so the rest is selected again after the first conflict.
    for (const candidate of selection) {
      if (!canReservePieces(candidate.pieces)) break;
      reservePieces(candidate.pieces);
      candidates.push(candidate);
    }
  } while (selection.length > 0);
  candidates.forEach((candidate) => releasePieces(candidate.pieces));
  const strips = candidates.map((candidate) => candidate.strip);
  return { pattern: createPattern(frame, strips), value: sumBy(candidates, 'value') };
}
