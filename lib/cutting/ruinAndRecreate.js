// A solution is { patterns, unplacedCounts }, where unplacedCounts maps a type to its missing copies.
import { insertBestFit } from './bestFit';
import {
  createPattern,
  createStrip,
  getFreeAreaMm2,
  listPatternPieces,
  listStripPieces,
} from './patterns';

const MAX_INSERTION_COUNT = 5000;
const MAX_INSERTIONS_PER_PART = 250;
// The time of an insertion grows with the parts on a sheet, so above this count the budget shrinks.
const MAX_PARTS_PER_SHEET = 50;
// A yield passes through every calling task and reads the clock, so it covers several insertions.
const INSERTIONS_PER_YIELD = 8;
const MAX_REMOVAL_COUNT = 4;
const TOURNAMENT_SHARE = 0.3;
const SHEET_REMOVAL_PROBABILITY = 0.05;
const STRIP_REMOVAL_PROBABILITY = 0.3;
const RANDOM_ORIENTATION_PROBABILITY = 0.2;
// Divided by the part count, because a job of few parts reaches a local optimum sooner.
const WEIGHT_GROWTH_RATE = 1;
const FREE_AREA_REWARD = 1.4;

export function getInsertionBudget({ partCount, minSheetCount }, budgetShare = 1) {
  const budget = budgetShare * Math.min(MAX_INSERTION_COUNT, MAX_INSERTIONS_PER_PART * partCount);
  return Math.ceil(budget * Math.min(1, (MAX_PARTS_PER_SHEET * minSheetCount) / partCount));
}

/** Returns the state that consecutive calls of placeUnplacedParts share. */
export function createSearch(problem, random, budgetShare) {
  return {
    random,
    remainingInsertionCount: getInsertionBudget(problem, budgetShare),
    weightGrowthRate: WEIGHT_GROWTH_RATE / problem.partCount,
  };
}

export function addUnplacedPieces(unplacedCounts, pieces) {
  for (let index = 0; index < pieces.length; index += 1) {
    const { type } = pieces[index];
    unplacedCounts.set(type, (unplacedCounts.get(type) ?? 0) + 1);
  }
}

/** Returns the index of the emptiest pattern in a random sample of TOURNAMENT_SHARE of them. */
function selectPatternIndex(patterns, random) {
  let selectedIndex = random.nextIndex(patterns.length);
  for (let round = 1; round < TOURNAMENT_SHARE * patterns.length; round += 1) {
    const index = random.nextIndex(patterns.length);
    if (patterns[index].freeAreaMm2 > patterns[selectedIndex].freeAreaMm2) selectedIndex = index;
  }
  return selectedIndex;
}

/** Removes all strips, one strip or one stack. Returns { pattern, removedPieces }. */
function removeRandomSubtree(pattern, random) {
  if (pattern.strips.length === 0 || random.nextFraction() < SHEET_REMOVAL_PROBABILITY) {
    const { alternatives } = pattern.frame;
    const frame = alternatives[random.nextIndex(alternatives.length)];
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
  const unplacedCounts = new Map(solution.unplacedCounts);
  const removalCount = 1 + random.nextIndex(MAX_REMOVAL_COUNT);
  for (let removalIndex = 0; removalIndex < removalCount; removalIndex += 1) {
    const index = selectPatternIndex(patterns, random);
    const { pattern, removedPieces } = removeRandomSubtree(patterns[index], random);
    patterns[index] = pattern;
    addUnplacedPieces(unplacedCounts, removedPieces);
  }
  return { patterns, unplacedCounts };
}

function getWeight(weights, type) {
  return weights.get(type) ?? type.areaMm2;
}

function getUnplacedWeight({ unplacedCounts }, weights) {
  let weight = 0;
  unplacedCounts.forEach((count, type) => {
    weight += count * getWeight(weights, type);
  });
  return weight;
}

/**
 * Returns the unplaced weight less a reward for the Euclidean norm of the free areas. The norm rises
 * as the free area gathers on few sheets, where an unplaced part can use it.
 */
function getCost(solution, weights) {
  const { patterns } = solution;
  let squareSum = 0;
  for (let index = 0; index < patterns.length; index += 1) {
    const { freeAreaMm2 } = patterns[index];
    squareSum += freeAreaMm2 * freeAreaMm2;
  }
  return getUnplacedWeight(solution, weights) - FREE_AREA_REWARD * Math.sqrt(squareSum);
}

/** Returns [{ type, count, weight }] by decreasing weight times a random factor from 1 to 2. */
function listInsertionGroups(unplacedCounts, weights, random) {
  const groups = [];
  unplacedCounts.forEach((count, type) => {
    const weight = getWeight(weights, type);
    groups.push({ type, count, weight, sortKey: weight + random.nextIndex(weight) });
  });
  return groups.sort((first, second) => second.sortKey - first.sortKey);
}

/** Best fit alone repeats its choice of orientation, so some insertions try a random one first. */
function insertCopy(patterns, type, random) {
  const orientationCount = type.piecesByFrame[0].length;
  if (orientationCount > 1 && random.nextFraction() < RANDOM_ORIENTATION_PROBABILITY) {
    if (insertBestFit(patterns, type, random.nextIndex(orientationCount))) return true;
  }
  return insertBestFit(patterns, type);
}

/**
 * Task that ruins solution and reinserts the unplaced parts. Returns the new solution, or null once
 * it leaves more weight unplaced than solution or the insertion budget is spent.
 */
function* buildNeighbour(solution, weights, search) {
  const { random } = search;
  const { patterns, unplacedCounts: pendingCounts } = ruinSolution(solution, random);
  const groups = listInsertionGroups(pendingCounts, weights, random);
  const unplacedCounts = new Map();
  let slack = getUnplacedWeight(solution, weights);
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex += 1) {
    const { type, count, weight } = groups[groupIndex];
    for (let pendingCount = count; pendingCount > 0; pendingCount -= 1) {
      if (search.remainingInsertionCount <= 0) return null;
      search.remainingInsertionCount -= 1;
      if (search.remainingInsertionCount % INSERTIONS_PER_YIELD === 0) yield INSERTIONS_PER_YIELD;
      if (insertCopy(patterns, type, random)) continue;
      unplacedCounts.set(type, pendingCount);
      slack -= pendingCount * weight;
      break;
    }
    if (slack < 0) return null;
  }
  return { patterns, unplacedCounts };
}

/**
 * Task that rearranges initialSolution until no part is unplaced or the insertion budget of search
 * is spent. Returns the solution with the least free area that it has seen.
 */
export function* placeUnplacedParts(initialSolution, search) {
  // A type's weight starts at its area and grows in each iteration that leaves it unplaced, until
  // it displaces parts that are easier to place.
  const weights = new Map();
  function raiseWeight(count, type) {
    weights.set(type, getWeight(weights, type) + Math.ceil(search.weightGrowthRate * type.areaMm2));
  }

  let solution = initialSolution;
  let bestSolution = initialSolution;
  while (solution.unplacedCounts.size > 0 && search.remainingInsertionCount > 0) {
    solution.unplacedCounts.forEach(raiseWeight);
    const neighbour = yield* buildNeighbour(solution, weights, search);
    if (!neighbour) continue;
    if (neighbour.unplacedCounts.size === 0) return neighbour;
    if (getCost(neighbour, weights) <= getCost(solution, weights)) solution = neighbour;
    if (getFreeAreaMm2(neighbour.patterns) < getFreeAreaMm2(bestSolution.patterns))
      bestSolution = neighbour;
  }
  return bestSolution;
}
