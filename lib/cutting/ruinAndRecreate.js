// A solution is { patterns, unplacedTypes }, with one entry in unplacedTypes for each missing copy.
import sumBy from 'lodash/sumBy';
import { insertBestFit } from './bestFit';
import { createPattern, createStrip, listPatternPieces, listStripPieces } from './patterns';

const MAX_INSERTION_COUNT = 10000;
const MAX_INSERTIONS_PER_PART = 500;
// Each insertion scans every pattern of the solution, so this bounds its time in a large job.
const MAX_PATTERN_COUNT = 30;
const MAX_REMOVAL_COUNT = 4;
const TOURNAMENT_SIZE = 3;
const SHEET_REMOVAL_PROBABILITY = 0.1;
const STRIP_REMOVAL_PROBABILITY = 0.5;

export function getInsertionBudget({ partCount }) {
  return Math.min(MAX_INSERTION_COUNT, MAX_INSERTIONS_PER_PART * partCount);
}

/**
 * Returns an initialSolution in which the parts of the emptiest pattern are unplaced. It holds the
 * next MAX_PATTERN_COUNT emptiest patterns; the others are the fixedPatterns.
 */
function removeEmptiestPattern(patterns) {
  const [emptiestPattern, ...otherPatterns] = [...patterns].sort(
    (first, second) => second.freeAreaMm2 - first.freeAreaMm2,
  );
  const initialSolution = {
    patterns: otherPatterns.slice(0, MAX_PATTERN_COUNT),
    unplacedTypes: listPatternPieces(emptiestPattern).map((piece) => piece.type),
  };
  return { initialSolution, fixedPatterns: otherPatterns.slice(MAX_PATTERN_COUNT) };
}

/** Returns the index of the emptiest of TOURNAMENT_SIZE random patterns. */
function selectPatternIndex(patterns, random) {
  let selectedIndex = random.nextIndex(patterns.length);
  for (let round = 1; round < TOURNAMENT_SIZE; round += 1) {
    const index = random.nextIndex(patterns.length);
    if (patterns[index].freeAreaMm2 > patterns[selectedIndex].freeAreaMm2) selectedIndex = index;
  }
  return selectedIndex;
}

/** Removes all strips, one strip or one stack. Returns { pattern, removedPieces }. */
function removeRandomSubtree(pattern, random) {
  if (pattern.strips.length === 0 || random.nextFraction() < SHEET_REMOVAL_PROBABILITY) {
    const frame = pattern.frame.alternatives[random.nextIndex(2)];
    return { pattern: createPattern(frame, []), removedPieces: listPatternPieces(pattern) };
  }
  const strips = [...pattern.strips];
  const [strip] = strips.splice(random.nextIndex(strips.length), 1);
  if (strip.stacks.length === 1 || random.nextFraction() < STRIP_REMOVAL_PROBABILITY) {
    return { pattern: createPattern(pattern.frame, strips), removedPieces: listStripPieces(strip) };
  }
  const stacks = [...strip.stacks];
  const [stack] = stacks.splice(random.nextIndex(stacks.length), 1);
  strips.push(createStrip(stacks));
  return { pattern: createPattern(pattern.frame, strips), removedPieces: stack.pieces };
}

function ruinSolution(solution, random) {
  const patterns = [...solution.patterns];
  const unplacedTypes = [...solution.unplacedTypes];
  const removalCount = 1 + random.nextIndex(MAX_REMOVAL_COUNT);
  for (let removalIndex = 0; removalIndex < removalCount; removalIndex += 1) {
    const index = selectPatternIndex(patterns, random);
    const { pattern, removedPieces } = removeRandomSubtree(patterns[index], random);
    patterns[index] = pattern;
    removedPieces.forEach((piece) => unplacedTypes.push(piece.type));
  }
  return { patterns, unplacedTypes };
}

/** Sorts by decreasing area, with each area multiplied by a random factor from 1 to 2. */
function sortByNoisyArea(types, random) {
  return types
    .map((type) => ({ type, key: type.areaMm2 * (1 + random.nextFraction()) }))
    .sort((first, second) => second.key - first.key)
    .map(({ type }) => type);
}

/**
 * Task that ruins solution and reinserts the parts. Returns { solution, insertionCount }, with the
 * original solution if the new one leaves more area unplaced.
 */
function* runIteration(solution, random) {
  const { patterns, unplacedTypes: pendingTypes } = ruinSolution(solution, random);
  const unplacedTypes = [];
  let slackMm2 = sumBy(solution.unplacedTypes, (type) => type.areaMm2);
  let insertionCount = 0;
  for (const type of sortByNoisyArea(pendingTypes, random)) {
    insertionCount += 1;
    yield 1;
    if (insertBestFit(patterns, type)) continue;
    unplacedTypes.push(type);
    slackMm2 -= type.areaMm2;
    if (slackMm2 < 0) return { solution, insertionCount };
  }
  return { solution: { patterns, unplacedTypes }, insertionCount };
}

/**
 * Task that rearranges initialSolution until no part is unplaced or insertionBudget is spent.
 * Returns { solution, insertionCount }.
 */
export function* placeUnplacedParts(initialSolution, insertionBudget, random) {
  let solution = initialSolution;
  let insertionCount = 0;
  while (solution.unplacedTypes.length > 0 && insertionCount < insertionBudget) {
    const result = yield* runIteration(solution, random);
    solution = result.solution;
    insertionCount += result.insertionCount;
  }
  return { solution, insertionCount };
}

/**
 * Task that removes the emptiest sheet and rearranges the others until its parts fit, as often as
 * the insertion budget allows. Returns the patterns of the last complete layout.
 */
export function* runRuinAndRecreate(problem, initialPatterns, random) {
  let patterns = initialPatterns;
  let remainingBudget = getInsertionBudget(problem);
  while (patterns.length > problem.minSheetCount) {
    const { initialSolution, fixedPatterns } = removeEmptiestPattern(patterns);
    const { solution, insertionCount } = yield* placeUnplacedParts(
      initialSolution,
      remainingBudget,
      random,
    );
    if (solution.unplacedTypes.length > 0) break;
    remainingBudget -= insertionCount;
    patterns = [...fixedPatterns, ...solution.patterns.filter(({ strips }) => strips.length > 0)];
  }
  return patterns;
}
