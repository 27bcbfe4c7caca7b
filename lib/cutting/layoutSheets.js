import sortBy from 'lodash/sortBy';
import { packFirstFitDecreasing } from './firstFitDecreasing';
import { listPlacedPieces } from './patterns';
import { buildProblem } from './problem';
import { createRandom } from './random';
import { getInsertionBudget } from './ruinAndRecreate';
import { createScheduler } from './scheduler';
import { getUsualSearchWork, searchPatterns } from './searchPatterns';
import { fillOffcuts, subtractOffcutParts } from './stockedOffcuts';
import { validateJob } from './validateJob';

export { MAX_PART_COUNT } from './validateJob';

const DEFAULT_SEED = 1;

/** Resolves to { sheetPatterns, offcutPatterns }, with a pattern for each stocked offcut. */
async function solveProblem(problem, { seed, scheduler }) {
  const runSearch = (searchedProblem, initialPatterns, endProgress) =>
    scheduler.runTask(searchPatterns(searchedProblem, initialPatterns, createRandom(seed)), {
      totalWork: getUsualSearchWork(searchedProblem),
      endProgress,
    });
  const hasOffcuts = problem.framesByOffcut.length > 0;
  const firstFitPatterns = await scheduler.runTask(packFirstFitDecreasing(problem), {
    totalWork: problem.partCount,
    endProgress: 0.1,
  });
  const sheetPatterns = await runSearch(problem, firstFitPatterns, hasOffcuts ? 0.5 : 0.98);
  if (!hasOffcuts) return { sheetPatterns, offcutPatterns: [] };

  const offcutPatterns = await scheduler.runTask(fillOffcuts(problem, createRandom(seed)), {
    totalWork: problem.partCount + getInsertionBudget(problem),
    endProgress: 0.6,
  });
  if (offcutPatterns.every(({ strips }) => strips.length === 0))
    return { sheetPatterns, offcutPatterns };

  // The second search starts from the layout without offcuts, so it cannot end with more sheets.
  const remainder = await scheduler.runTask(
    subtractOffcutParts(problem, sheetPatterns, offcutPatterns),
    { totalWork: sheetPatterns.length, endProgress: 0.62 },
  );
  return {
    sheetPatterns: await runSearch(remainder.problem, remainder.patterns, 0.98),
    offcutPatterns,
  };
}

/** Task that returns the placements of each pattern: assigns a partIndex and subtracts the kerf. */
function* listPlacements(patterns, kerfMm) {
  const placedCounts = new Map();
  const placementsByPattern = [];
  for (const pattern of patterns) {
    const placements = listPlacedPieces(pattern).map(({ type, xMm, yMm, lengthMm, widthMm }) => {
      const placedCount = placedCounts.get(type) ?? 0;
      placedCounts.set(type, placedCount + 1);
      const partIndex = type.partIndexes[placedCount];
      return { partIndex, xMm, yMm, lengthMm: lengthMm - kerfMm, widthMm: widthMm - kerfMm };
    });
    placementsByPattern.push(placements);
    yield 1;
  }
  return placementsByPattern;
}

/**
 * Lays job.parts out on job.offcuts and on as few sheets as it can, in at most three guillotine
 * stages. docs/sheet-layout.md describes the job, the options, the errors and the method.
 *
 * Resolves to { sheets: [{ placements }], offcutLayouts: [{ offcutIndex, placements }],
 * oversizePartIndexes }.
 */
export async function layoutSheets(job, { seed = DEFAULT_SEED, ...schedulerOptions } = {}) {
  const scheduler = createScheduler(schedulerOptions);
  validateJob(job);
  const problem = await scheduler.runTask(buildProblem(job), {
    totalWork: job.parts.length,
    endProgress: 0.02,
  });
  const { sheetPatterns, offcutPatterns } = await solveProblem(problem, { seed, scheduler });
  const patterns = [...sortBy(sheetPatterns, 'freeAreaMm2'), ...offcutPatterns];
  const placementsByPattern = await scheduler.runTask(listPlacements(patterns, job.kerfMm), {
    totalWork: patterns.length,
    endProgress: 1,
  });
  return {
    sheets: placementsByPattern
      .slice(0, sheetPatterns.length)
      .map((placements) => ({ placements })),
    offcutLayouts: placementsByPattern
      .slice(sheetPatterns.length)
      .map((placements, offcutIndex) => ({ offcutIndex, placements }))
      .filter(({ placements }) => placements.length > 0),
    oversizePartIndexes: problem.oversizePartIndexes,
  };
}
