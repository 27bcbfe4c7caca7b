import maxBy from 'lodash/maxBy';
import { enlargeOffcut } from './enlargeOffcut';
import { packSequentially } from './packSequentially';
import { getFreeAreaMm2, getLargestOffcutAreaMm2 } from './patterns';
import { getInsertionBudget } from './ruinAndRecreate';
import { correctValues, getInitialValue } from './valueCorrection';

// The time of a pass is estimated in multiples of the time that one more piece adds.
const FIXED_PASS_COST = 10;
const PASS_COST_PER_PART = 0.1;
// Further copies of the same pieces only repeat patterns.
const MAX_PART_COST = 50;
// passBudget is in that unit. finalBudgetShare is the budgetShare of the last enlargeOffcut.
const OFFCUT_EFFORT = { passBudget: 160, finalBudgetShare: 0.2 };
const SHEET_EFFORT = { passBudget: 800, finalBudgetShare: 1 };
// The budgetShare of the enlargeOffcut after each pass, whose first steps gain the most.
const PASS_BUDGET_SHARE = 0.04;
// A job of this many parts may have a layout without waste. In a larger one, the share of the waste
// that a longer search can avoid falls with the square root of the part count.
const SMALL_JOB_PART_COUNT = 25;
// Above this count, a pass is worth its time only if it can save a sheet.
const LARGE_JOB_PART_COUNT = 1200;

function getPassCount({ pieceCount, partCount }, { passBudget }) {
  const partCost = Math.min(PASS_COST_PER_PART * partCount, MAX_PART_COST);
  return Math.max(1, Math.round(passBudget / (FIXED_PASS_COST + pieceCount + partCost)));
}

/** Returns SHEET_EFFORT if the emptiest sheet's parts could fit the others' avoidable waste. */
function getEffort({ partCount, sheetAreaMm2 }, patterns) {
  const { freeAreaMm2 } = maxBy(patterns, 'freeAreaMm2');
  const wasteMm2 = getFreeAreaMm2(patterns) - freeAreaMm2;
  const avoidableShare = Math.min(1, Math.sqrt(SMALL_JOB_PART_COUNT / partCount));
  return sheetAreaMm2 - freeAreaMm2 <= avoidableShare * wasteMm2 ? SHEET_EFFORT : OFFCUT_EFFORT;
}

function isBetterLayout(patterns, otherPatterns) {
  if (patterns.length !== otherPatterns.length) return patterns.length < otherPatterns.length;
  return getLargestOffcutAreaMm2(patterns) > getLargestOffcutAreaMm2(otherPatterns);
}

/**
 * Task that packs the whole job several times, correcting the values between passes so that parts
 * that fit badly are placed earlier. Returns the best of initialPatterns and the passes.
 */
function* runPasses(problem, initialPatterns, random) {
  for (const type of problem.types) {
    type.value = getInitialValue(type, problem.sheetAreaMm2);
    yield 0;
  }
  let bestPatterns = initialPatterns;
  for (let passCount = 1; ; passCount += 1) {
    const packedPatterns = yield* packSequentially(problem);
    const patterns = yield* enlargeOffcut(problem, packedPatterns, random, PASS_BUDGET_SHARE);
    if (isBetterLayout(patterns, bestPatterns)) bestPatterns = patterns;
    if (passCount >= getPassCount(problem, getEffort(problem, bestPatterns))) return bestPatterns;
    yield* correctValues(problem, packedPatterns, random);
  }
}

/** Returns the work that searchPatterns yields if it is not close to saving a sheet. */
export function getUsualSearchWork(problem) {
  const passCount = getPassCount(problem, OFFCUT_EFFORT);
  const budgetShare = passCount * PASS_BUDGET_SHARE + OFFCUT_EFFORT.finalBudgetShare;
  return passCount * problem.partCount + getInsertionBudget(problem, budgetShare);
}

/** Task that returns patterns with fewer sheets or a larger offcut, or else initialPatterns. */
export function* searchPatterns(problem, initialPatterns, random) {
  const { partCount, minSheetCount } = problem;
  if (partCount === 0) return initialPatterns;
  const skipsPasses = partCount > LARGE_JOB_PART_COUNT && initialPatterns.length === minSheetCount;
  const patterns = skipsPasses
    ? initialPatterns
    : yield* runPasses(problem, initialPatterns, random);
  const { finalBudgetShare } = getEffort(problem, patterns);
  return yield* enlargeOffcut(problem, patterns, random, finalBudgetShare);
}
