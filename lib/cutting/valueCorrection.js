import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import { packSequentially } from './packSequentially';
import { listPatternPieces } from './patterns';

// All passes together place about this many parts.
const PLACEMENT_BUDGET = 1400;
const MAX_PASS_COUNT = 40;
const CORRECTION_RATE = 0.2;
const NOISE_RANGE = 0.02;

export function getPassCount({ partCount }) {
  return clamp(Math.round(PLACEMENT_BUDGET / partCount), 1, MAX_PASS_COUNT);
}

/**
 * Returns areaMm2 to the power 17/16, which makes a large part worth more than small ones of the
 * same total area. Math.sqrt rounds alike on every engine; Math.pow need not.
 */
function getInitialValue({ areaMm2 }) {
  return areaMm2 * Math.sqrt(Math.sqrt(Math.sqrt(Math.sqrt(areaMm2))));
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
  for (const type of problem.types) type.value = getInitialValue(type);
  let bestPatterns = initialPatterns;
  for (let passIndex = 0; passIndex < getPassCount(problem); passIndex += 1) {
    if (bestPatterns.length === problem.minSheetCount) break;
    const patterns = yield* packSequentially(problem);
    if (isBetterLayout(patterns, bestPatterns)) bestPatterns = patterns;
    correctValues(problem, patterns, random);
  }
  return bestPatterns;
}
