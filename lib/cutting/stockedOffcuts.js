import sortBy from 'lodash/sortBy';
import { insertBestFit } from './bestFit';
import { createPattern, createStack, createStrip, listPatternPieces } from './patterns';
import { createProblem } from './problem';
import { createSearch, placeUnplacedParts } from './ruinAndRecreate';

// Each iteration of ruin and recreate sorts the unplaced types, so with more it does not run.
const MAX_UNPLACED_TYPE_COUNT = 500;

/** Task that inserts the copies of types in order. Returns { patterns, unplacedCounts }. */
function* packBestFitDecreasing(types, frames) {
  const patterns = frames.map((frame) => createPattern(frame, []));
  const unplacedCounts = new Map();
  for (const type of types) {
    let pendingCount = type.copyCount;
    while (pendingCount > 0 && insertBestFit(patterns, type)) {
      pendingCount -= 1;
      yield 1;
    }
    if (pendingCount > 0) unplacedCounts.set(type, pendingCount);
    yield pendingCount;
  }
  return { patterns, unplacedCounts };
}

/** Task that puts as much part area as it can on the stocked offcuts. Returns a pattern for each. */
export function* fillOffcuts(problem, random) {
  const frames = problem.framesByOffcut.map(([frame]) => frame);
  // Sorting makes the result independent of the order of job.offcuts.
  const sortedFrames = sortBy(frames, ['lengthMm', 'widthMm']);
  let solution = yield* packBestFitDecreasing(problem.types, sortedFrames);
  if (solution.unplacedCounts.size <= MAX_UNPLACED_TYPE_COUNT) {
    solution = yield* placeUnplacedParts(solution, createSearch(problem, random));
  }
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
  return { problem: yield* createProblem(remainingTypes, frames), patterns };
}
