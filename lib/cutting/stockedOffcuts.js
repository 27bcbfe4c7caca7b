import sortBy from 'lodash/sortBy';
import { insertBestFit } from './bestFit';
import { createPattern, createStack, createStrip, listPatternPieces } from './patterns';
import { createProblem } from './problem';
import { getInsertionBudget, placeUnplacedParts } from './ruinAndRecreate';

// Each iteration of ruin and recreate sorts all unplaced parts, so a larger job gets best fit alone.
const MAX_SEARCHED_PART_COUNT = 1000;

/** Task that inserts the copies of types in order. Returns { patterns, unplacedTypes }. */
function* packBestFitDecreasing(types, frames) {
  const patterns = frames.map((frame) => createPattern(frame, []));
  const unplacedTypes = [];
  for (const type of types) {
    for (let copyIndex = 0; copyIndex < type.copyCount; copyIndex += 1) {
      if (!insertBestFit(patterns, type)) unplacedTypes.push(type);
      yield 1;
    }
  }
  return { patterns, unplacedTypes };
}

/** Task that puts as much part area as it can on the stocked offcuts. Returns a pattern for each. */
export function* fillOffcuts(problem, random) {
  const frames = problem.framesByOffcut.map(([frame]) => frame);
  // Sorting makes the result independent of the order of job.offcuts.
  const sortedFrames = sortBy(frames, ['lengthMm', 'widthMm']);
  const initialSolution = yield* packBestFitDecreasing(problem.types, sortedFrames);
  const budget = problem.partCount > MAX_SEARCHED_PART_COUNT ? 0 : getInsertionBudget(problem);
  const { solution } = yield* placeUnplacedParts(initialSolution, budget, random);
  return frames.map((frame) => solution.patterns[sortedFrames.indexOf(frame)]);
}

function filterPieces({ frame, strips }, predicate) {
  const hasPieces = (node) => node.areaMm2 > 0;
  const filterStack = ({ pieces }) => createStack(pieces.filter(predicate));
  const filterStrip = ({ stacks }) => createStrip(stacks.map(filterStack).filter(hasPieces));
  return createPattern(frame, strips.map(filterStrip).filter(hasPieces));
}

/**
 * Task that lowers type.copyCount by the copies in offcutPatterns, and takes as many from the
 * emptiest of sheetPatterns. Returns the { problem, patterns } that remain for new sheets.
 */
export function* subtractOffcutParts({ types, frames }, sheetPatterns, offcutPatterns) {
  for (const { type } of offcutPatterns.flatMap(listPatternPieces)) type.copyCount -= 1;
  const seenCounts = new Map();
  function keepPiece({ type }) {
    seenCounts.set(type, (seenCounts.get(type) ?? 0) + 1);
    return seenCounts.get(type) <= type.copyCount;
  }

  const patterns = [];
  for (const sheetPattern of sortBy(sheetPatterns, 'freeAreaMm2')) {
    const pattern = filterPieces(sheetPattern, keepPiece);
    if (pattern.strips.length > 0) patterns.push(pattern);
    yield 1;
  }
  const remainingTypes = types.filter((type) => type.copyCount > 0);
  return { problem: createProblem(remainingTypes, frames), patterns };
}
