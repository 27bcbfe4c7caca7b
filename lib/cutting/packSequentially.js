import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { buildPattern } from './buildPattern';
import { createInventory, pruneInventory, releasePieces, reservePieces } from './inventory';
import { listPatternPieces } from './patterns';

// The time per sheet grows with the number of types, so batches keep a large job's time linear.
const MAX_BATCH_TYPE_COUNT = 500;

/** Task that places the remaining copies of types. Each sheet takes the more valuable frame. */
function* packBatch(types, frames) {
  const inventories = [];
  for (const frame of frames) {
    inventories.push(yield* createInventory(types, frame));
    yield 0;
  }
  const patterns = [];
  while (types.some((type) => type.remainingCount > 0)) {
    const results = [];
    for (const inventory of inventories) results.push(yield* buildPattern(inventory));
    const { pattern } = maxBy(results, 'value');
    const pieces = listPatternPieces(pattern);
    reservePieces(pieces);
    inventories.forEach(pruneInventory);
    patterns.push(pattern);
    yield pieces.length;
  }
  return patterns;
}

/** Distributes the sorted types round-robin, so that each batch has large and small ones. */
function splitIntoBatches(types) {
  const batchCount = Math.ceil(types.length / MAX_BATCH_TYPE_COUNT);
  const batches = Array.from({ length: batchCount }, () => []);
  types.forEach((type, index) => batches[index % batchCount].push(type));
  return batches;
}

/** Task that places all parts, one sheet at a time, by type.value. Returns the patterns. */
export function* packSequentially({ types, frames }) {
  for (const type of types) type.remainingCount = type.copyCount;
  if (types.length <= MAX_BATCH_TYPE_COUNT) return yield* packBatch(types, frames);

  // Each batch ends with a partly filled sheet. The pieces of those sheets form the final batch.
  const patterns = [];
  const lastPatterns = [];
  for (const batch of splitIntoBatches(types)) {
    patterns.push(...(yield* packBatch(batch, frames)));
    lastPatterns.push(patterns.pop());
  }
  const lastPieces = lastPatterns.flatMap(listPatternPieces);
  releasePieces(lastPieces);
  const lastTypes = uniq(lastPieces.map((piece) => piece.type));
  return [...patterns, ...(yield* packBatch(lastTypes, frames))];
}
