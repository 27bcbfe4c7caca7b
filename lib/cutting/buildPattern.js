import sumBy from 'lodash/sumBy';
import { buildStrip } from './buildStrip';
import { canReservePieces, releasePieces, reservePieces } from './inventory';
import { compareByDecreasingDensity, solveKnapsack } from './knapsack';
import { createPattern, listStripPieces } from './patterns';

const MAX_CANDIDATE_COUNT = 45;

/** A candidate is a strip in the form of a knapsack item. Its first type limits its repeats. */
function createCandidate(firstPiece, inventory) {
  const strip = buildStrip(firstPiece, inventory);
  const pieces = listStripPieces(strip);
  const { type, widthMm } = firstPiece;
  let value = 0;
  let count = 0;
  for (let index = 0; index < pieces.length; index += 1) {
    value += pieces[index].type.value;
    if (pieces[index].type === type) count += 1;
  }
  return { sizeMm: widthMm, value, valuePerMm: value / widthMm, type, count, strip, pieces };
}

/** Returns the cached candidate of firstPiece's width, rebuilt if any of its pieces is gone. */
function getCandidate(firstPiece, inventory) {
  const cachedCandidate = inventory.stripCandidatesByWidth.get(firstPiece.widthMm);
  if (cachedCandidate && canReservePieces(cachedCandidate.pieces)) return cachedCandidate;
  const candidate = createCandidate(firstPiece, inventory);
  inventory.stripCandidatesByWidth.set(firstPiece.widthMm, candidate);
  return candidate;
}

/** Returns one candidate for each width among the most valuable pieces that fit freeWidthMm. */
function listCandidates(inventory, freeWidthMm) {
  const { piecesByValue } = inventory;
  const candidatesByWidth = new Map();
  for (let index = 0; index < piecesByValue.length; index += 1) {
    const piece = piecesByValue[index];
    if (piece.widthMm > freeWidthMm || piece.type.remainingCount === 0) continue;
    if (candidatesByWidth.has(piece.widthMm)) continue;
    candidatesByWidth.set(piece.widthMm, getCandidate(piece, inventory));
    if (candidatesByWidth.size === MAX_CANDIDATE_COUNT) break;
  }
  return [...candidatesByWidth.values()].sort(compareByDecreasingDensity);
}

/**
 * Selects the candidates that fill freeWidthMm best, and reserves them in order. Candidates can
 * share pieces, so it stops at the first one that is no longer available. Returns those reserved.
 */
function reserveBestCandidates(inventory, freeWidthMm) {
  const reservedCandidates = [];
  for (const candidate of solveKnapsack(listCandidates(inventory, freeWidthMm), freeWidthMm)) {
    if (!canReservePieces(candidate.pieces)) break;
    reservePieces(candidate.pieces);
    reservedCandidates.push(candidate);
  }
  return reservedCandidates;
}

/** Task that fills one sheet from inventory and returns { pattern, value }. Reserves nothing. */
export function* buildPattern(inventory) {
  const { frame } = inventory;
  const candidates = [];
  let addedCandidates;
  do {
    addedCandidates = reserveBestCandidates(inventory, frame.widthMm - sumBy(candidates, 'sizeMm'));
    candidates.push(...addedCandidates);
    yield 0;
  } while (addedCandidates.length > 0);
  candidates.forEach((candidate) => releasePieces(candidate.pieces));
  const strips = candidates.map((candidate) => candidate.strip);
  return { pattern: createPattern(frame, strips), value: sumBy(candidates, 'value') };
}
