import * as fc from 'fast-check';
import maxBy from 'lodash/maxBy';
import { buildCutSequence, getAreaMm2 } from '../../../lib/cutList/cutSequence';
import { enlargeOffcut } from '../../../lib/cutting/enlargeOffcut';
import { packFirstFitDecreasing } from '../../../lib/cutting/firstFitDecreasing';
import {
  createPattern,
  createStack,
  createStrip,
  listPatternPieces,
  listPlacedPieces,
} from '../../../lib/cutting/patterns';
import { buildProblem } from '../../../lib/cutting/problem';
import { createRandom } from '../../../lib/cutting/random';
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';
import { runToCompletion } from '../../support/layoutTasks';

/** Starts from one sheet for each copy of part, and returns the piece count of each final sheet. */
function mergeSinglePieceSheets(part) {
  const problem = runToCompletion(buildProblem(buildLayoutJob([part])));
  const [type] = problem.types;
  const strip = createStrip([createStack([type.piecesByFrame[0][0]])]);
  const initialPatterns = type.partIndexes.map(() => createPattern(problem.frames[0], [strip]));
  const patterns = runToCompletion(enlargeOffcut(problem, initialPatterns, createRandom(1)));
  return patterns.map((pattern) => listPatternPieces(pattern).length);
}

test('removes sheets down to the area lower bound', () => {
  expect(mergeSinglePieceSheets(buildJobPart(1370, 915, { qty: 8 }))).toEqual([4, 4]);
});

test('keeps the sheets that it does not rearrange in a large layout', () => {
  expect(mergeSinglePieceSheets(buildJobPart(2750, 915, { qty: 100 }))).toEqual(Array(50).fill(2));
});

test('keeps every piece when no sheet can be removed', () => {
  expect(mergeSinglePieceSheets(buildJobPart(1400, 1400, { qty: 3 }))).toEqual([1, 1, 1]);
});

test('leaves an offcut that the cut sequence releases in one piece', () => {
  const partArbitrary = fc.record({
    lengthMm: fc.integer({ min: 100, max: 2400 }),
    widthMm: fc.integer({ min: 50, max: 900 }),
    qty: fc.integer({ min: 1, max: 3 }),
    grainLocked: fc.boolean(),
  });
  const property = fc.property(fc.array(partArbitrary, { minLength: 3, maxLength: 8 }), (parts) => {
    const job = buildLayoutJob(parts);
    const subtractKerf = ({ xMm, yMm, lengthMm, widthMm }) => ({
      xMm,
      yMm,
      lengthMm: lengthMm - job.kerfMm,
      widthMm: widthMm - job.kerfMm,
    });
    const getOffcut = ({ frame, freeWidthMm }) =>
      subtractKerf({ lengthMm: frame.lengthMm, widthMm: freeWidthMm });
    const problem = runToCompletion(buildProblem(job));
    const initialPatterns = runToCompletion(packFirstFitDecreasing(problem));
    const patterns = runToCompletion(enlargeOffcut(problem, initialPatterns, createRandom(1)));
    const pattern = maxBy(patterns, (candidate) => getAreaMm2(getOffcut(candidate)));
    // The cut sequence lists no narrower leftover. Such runs do not count towards numRuns.
    fc.pre(getOffcut(pattern).widthMm >= 100);

    const { offcuts } = buildCutSequence(listPlacedPieces(pattern).map(subtractKerf), job);

    expect(getAreaMm2(offcuts[0])).toBeGreaterThanOrEqual(getAreaMm2(getOffcut(pattern)));
  });

  fc.assert(property, { numRuns: 20 });
});
