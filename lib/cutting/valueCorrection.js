import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import { packSequentially } from './packSequentially';
import { listPatternPieces } from './patterns';

// All passes together place at most this many parts, unless one pass has more.
const PLACEMENT_BUDGET = 1200;
const MAX_PASS_COUNT = 40;
// At the area lower bound a pass can only enlarge the offcut, so fewer are run.
const MAX_PASS_COUNT_AT_BOUND = 3;
// The knapsacks round values to integers, which are faster. At this scale that loses no precision.
const SHEET_VALUE = 5e8;
const CORRECTION_RATE = 0.15;
const NOISE_RANGE = 0.02;

export function getPassCount({ partCount }) {
  return clamp(Math.floor(PLACEMENT_BUDGET / partCount), 1, MAX_PASS_COUNT);
}

/**
 * Returns a value proportional to areaMm2 to the power 17/16, which makes a large part worth more
 * than small ones of the same total area. Math.sqrt rounds alike on every engine; Math.pow need not.
 */
function getInitialValue({ areaMm2 }, sheetAreaMm2) {
  const sheetShare = areaMm2 / sheetAreaMm2;
  return SHEET_VALUE * sheetShare * Math.sqrt(Math.sqrt(Math.sqrt(Math.sqrt(sheetShare))));
}

/** Raises the values of the types on sheets with above-average waste, and lowers the others. */
function correctValues({ types, sheetAreaMm2 }, patterns, random) {
  const meanFreeAreaMm2 = meanBy(patterns, 'freeAreaMm2');
  for (const pattern of patterns) {
    const excessWasteShare = (pattern.freeAreaMm2 - meanFreeAreaMm2) / sheetAreaMm2;
    for (const { type } of listPatternPieces(pattern)) {
      type.value *= 1 + (CORRECTION_RATE * excessWasteShare) / type.copyCount;
    }
  }
  for (const type of types) type.value *= 1 + NOISE_RANGE * (random.nextFraction() - 0.5);
}

function getMaxFreeAreaMm2(patterns) {
  return maxBy(patterns, 'freeAreaMm2').freeAreaMm2;
}

/** Fewer sheets are better. Between equal counts, so is a sheet that is closer to empty. */
function isBetterLayout(patterns, otherPatterns) {
  if (patterns.length !== otherPatterns.length) return patterns.length < otherPatterns.length;
  return getMaxFreeAreaMm2(patterns) > getMaxFreeAreaMm2(otherPatterns);
}

/**
 * Task that packs the whole job several times, correcting the values between passes so that parts
 * that fit badly are placed earlier. Returns the best of initialPatterns and the passes.
 */
export function* runValueCorrection(problem, initialPatterns, random) {
  const isAtBound = (patterns) => patterns.length === problem.minSheetCount;
  // In a job this large, a pass is worth its time only if it can save a sheet.
  if (problem.partCount > PLACEMENT_BUDGET && isAtBound(initialPatterns)) return initialPatterns;

  for (const type of problem.types) {
    type.value = getInitialValue(type, problem.sheetAreaMm2);
    yield 0;
  }
  let bestPatterns = initialPatterns;
  let patterns = null;
  for (let passIndex = 0; passIndex < getPassCount(problem); passIndex += 1) {
    if (passIndex >= MAX_PASS_COUNT_AT_BOUND && isAtBound(bestPatterns)) break;
    if (patterns) correctValues(problem, patterns, random);
    patterns = yield* packSequentially(problem);
    if (isBetterLayout(patterns, bestPatterns)) bestPatterns = patterns;
  }
  return bestPatterns;
}
