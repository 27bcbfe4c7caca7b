import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  createPattern,
  getFreeAreaMm2,
  getLargestOffcutAreaMm2,
  listStripPieces,
} from './patterns';
import { addUnplacedPieces, createSearch, placeUnplacedParts } from './ruinAndRecreate';

// Each insertion scans every pattern of the solution, so this bounds its time in a large job.
const MAX_PATTERN_COUNT = 16;
// Each target exceeds the largest offcut by this share of a sheet.
const TARGET_STEP = 0.004;

/** Returns frames, each narrowed by an offcut of its full length and at least offcutAreaMm2. */
function narrowFrames(frames, offcutAreaMm2) {
  const alternatives = [];
  for (const { index, isTransposed, lengthMm, widthMm } of frames) {
    const offcutWidthMm = Math.ceil(offcutAreaMm2 / lengthMm);
    alternatives.push({
      index,
      isTransposed,
      lengthMm,
      widthMm: widthMm - offcutWidthMm,
      alternatives,
    });
  }
  return alternatives;
}

/** Narrows the frame of pattern and removes its emptiest strips until the others fit. */
function reserveOffcut({ frame, strips }, offcutAreaMm2) {
  const narrowedFrame = narrowFrames(frame.alternatives, offcutAreaMm2)[frame.index];
  const keptStrips = sortBy(strips, (strip) => -strip.areaMm2 / strip.widthMm);
  const unplacedCounts = new Map();
  let excessWidthMm = sumBy(strips, 'widthMm') - narrowedFrame.widthMm;
  while (excessWidthMm > 0) {
    const strip = keptStrips.pop();
    addUnplacedPieces(unplacedCounts, listStripPieces(strip));
    excessWidthMm -= strip.widthMm;
  }
  return { pattern: createPattern(narrowedFrame, keptStrips), unplacedCounts };
}

/**
 * Task that reserves an ever larger offcut on the emptiest sheet, and places the displaced parts by
 * ruin and recreate. An offcut that grows to a whole sheet saves that sheet. Returns the patterns of
 * the last complete layout. budgetShare scales the insertion budget.
 */
export function* enlargeOffcut(problem, initialPatterns, random, budgetShare) {
  const { frames, sheetAreaMm2 } = problem;
  const search = createSearch(problem, random, budgetShare);
  let patterns = initialPatterns;
  while (search.remainingInsertionCount > 0) {
    const offcutAreaMm2 = getLargestOffcutAreaMm2(patterns);
    const targetAreaMm2 = Math.min(offcutAreaMm2 + TARGET_STEP * sheetAreaMm2, sheetAreaMm2);
    if (targetAreaMm2 > getFreeAreaMm2(patterns)) break;
    const sortedPatterns = [...patterns].sort(
      (first, second) => second.freeAreaMm2 - first.freeAreaMm2,
    );
    const { pattern, unplacedCounts } = reserveOffcut(sortedPatterns[0], targetAreaMm2);
    const solution = yield* placeUnplacedParts(
      { patterns: [...sortedPatterns.slice(1, MAX_PATTERN_COUNT), pattern], unplacedCounts },
      search,
    );
    if (solution.unplacedCounts.size > 0) break;
    patterns = solution.patterns
      .filter(({ strips }) => strips.length > 0)
      .map(({ frame, strips }) => createPattern(frames[frame.index], strips))
      .concat(sortedPatterns.slice(MAX_PATTERN_COUNT));
  }
  return patterns;
}
