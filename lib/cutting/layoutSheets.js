import sortBy from 'lodash/sortBy';
import { packFirstFitDecreasing } from './firstFitDecreasing';
import { listPlacedPieces } from './patterns';
import { buildProblem } from './problem';
import { createRandom } from './random';
import { getInsertionBudget, runRuinAndRecreate } from './ruinAndRecreate';
import { createScheduler } from './scheduler';
import { validateJob } from './validateJob';
import { getPassCount, runValueCorrection } from './valueCorrection';

export { MAX_PART_COUNT } from './validateJob';

const DEFAULT_SEED = 1;

/** Task that returns the placed pieces of each pattern. The sheet with most offcut comes last. */
function* placePatterns(patterns) {
  const layout = [];
  for (const pattern of sortBy(patterns, 'freeAreaMm2')) {
    layout.push(listPlacedPieces(pattern));
    yield 1;
  }
  return layout;
}

/** Resolves to the placed pieces of each sheet of the best layout that the search finds. */
async function searchLayout(problem, random, scheduler) {
  const initialPatterns = await scheduler.runTask(runValueCorrection(problem, random), {
    totalWork: getPassCount(problem) * problem.partCount,
    endProgress: 0.7,
  });
  const patterns = await scheduler.runTask(runRuinAndRecreate(problem, initialPatterns, random), {
    totalWork: getInsertionBudget(problem),
    endProgress: 0.98,
  });
  return scheduler.runTask(placePatterns(patterns), {
    totalWork: patterns.length,
    endProgress: 0.99,
  });
}

/** Task that turns placed pieces into placements: assigns a partIndex and subtracts the kerf. */
function* buildSheets(layout, kerfMm) {
  const placedCounts = new Map();
  const sheets = [];
  for (const placedPieces of layout) {
    const placements = placedPieces.map(({ type, xMm, yMm, lengthMm, widthMm }) => {
      const placedCount = placedCounts.get(type) ?? 0;
      placedCounts.set(type, placedCount + 1);
      const partIndex = type.partIndexes[placedCount];
      return { partIndex, xMm, yMm, lengthMm: lengthMm - kerfMm, widthMm: widthMm - kerfMm };
    });
    sheets.push({ placements });
    yield 1;
  }
  return sheets;
}

/**
 * Lays job.parts out on as few sheets as it can, in at most three guillotine stages.
 * docs/sheet-layout.md describes the job, the options, the errors and the method.
 *
 * Resolves to { sheets: [{ placements }], oversizePartIndexes }.
 */
export async function layoutSheets(job, { seed = DEFAULT_SEED, ...schedulerOptions } = {}) {
  validateJob(job);
  const scheduler = createScheduler(schedulerOptions);
  const problem = await scheduler.runTask(buildProblem(job), {
    totalWork: job.parts.length,
    endProgress: 0.02,
  });
  let layout = await scheduler.runTask(packFirstFitDecreasing(problem), {
    totalWork: problem.partCount,
    endProgress: 0.1,
  });
  if (layout.length > problem.minSheetCount) {
    const searchedLayout = await searchLayout(problem, createRandom(seed), scheduler);
    if (searchedLayout.length < layout.length) layout = searchedLayout;
  }
  const sheets = await scheduler.runTask(buildSheets(layout, job.kerfMm), {
    totalWork: layout.length,
    endProgress: 1,
  });
  return { sheets, oversizePartIndexes: problem.oversizePartIndexes };
}
