import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { buildPattern } from './buildPattern';
import { canReservePieces, createInventory, releasePieces, reservePieces } from './inventory';
import { getOffcutAreaMm2, listPatternPieces } from './patterns';

// The time per sheet grows with the number of types, so batches keep a large job's time linear.
const MAX_BATCH_TYPE_COUNT = 500;

/** Equal values mean equal pieces, as on the last sheet. Then the larger offcut is better. */
function isBetterSheet(sheet, otherSheet) {
  if (sheet.value !== otherSheet.value) return sheet.value > otherSheet.value;
  return getOffcutAreaMm2(sheet.pattern) > getOffcutAreaMm2(otherSheet.pattern);
}

/**
 * Task that places the remaining copies of types. It keeps the last sheet built in each frame, and
 * repeats the better one until its pieces run out. Only that one is then rebuilt, as with strips.
 */
function* packBatch(types, frames) {
  const inventories = [];
  const sheets = [];
  for (const frame of frames) {
    inventories.push(yield* createInventory(types, frame));
    yield 0;
    sheets.push(yield* buildPattern(inventories[frame.index]));
  }
  const patterns = [];
  while (types.some((type) => type.remainingCount > 0)) {
    const frameIndex = isBetterSheet(sheets[1], sheets[0]) ? 1 : 0;
    const { pattern, pieces } = sheets[frameIndex];
    if (canReservePieces(pieces)) {
      reservePieces(pieces);
      patterns.push(pattern);
      yield pieces.length;
    } else {
      sheets[frameIndex] = yield* buildPattern(inventories[frameIndex]);
    }
  }
  return patterns;
}

/**
 * Returns every batchCount-th of the sorted types, so that each batch has large and small ones, and
 * makes all their copies remaining.
 */
function startBatch(types, batchIndex, batchCount) {
  const batch = range(batchIndex, types.length, batchCount).map((index) => types[index]);
  for (const type of batch) type.remainingCount = type.copyCount;
  return batch;
}

/** Task that places all parts, one sheet at a time, by type.value. Returns the patterns. */
export function* packSequentially({ types, frames }) {
  const batchCount = Math.ceil(types.length / MAX_BATCH_TYPE_COUNT);
  if (batchCount === 1) return yield* packBatch(startBatch(types, 0, 1), frames);

  // Each batch ends with a partly filled sheet. The pieces of those sheets form the final batch.
  const patterns = [];
  const lastPatterns = [];
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    patterns.push(...(yield* packBatch(startBatch(types, batchIndex, batchCount), frames)));
    lastPatterns.push(patterns.pop());
  }
  const lastPieces = lastPatterns.flatMap(listPatternPieces);
  releasePieces(lastPieces);
  const lastTypes = uniq(lastPieces.map((piece) => piece.type));
  return [...patterns, ...(yield* packBatch(lastTypes, frames))];
}
