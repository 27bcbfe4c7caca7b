import {
  createPattern,
  createStack,
  createStrip,
  listPatternPieces,
} from '../../../lib/cutting/patterns';
import { buildProblem } from '../../../lib/cutting/problem';
import { createRandom } from '../../../lib/cutting/random';
import { runRuinAndRecreate } from '../../../lib/cutting/ruinAndRecreate';
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';
import { runToCompletion } from '../../support/layoutTasks';

/** Starts from one sheet for each copy of part, and returns the piece count of each final sheet. */
function mergeSinglePieceSheets(part) {
  const problem = runToCompletion(buildProblem(buildLayoutJob([part])));
  const [type] = problem.types;
  const strip = createStrip([createStack([type.piecesByFrame[0][0]])]);
  const initialPatterns = type.partIndexes.map(() => createPattern(problem.frames[0], [strip]));
  const patterns = runToCompletion(runRuinAndRecreate(problem, initialPatterns, createRandom(1)));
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
