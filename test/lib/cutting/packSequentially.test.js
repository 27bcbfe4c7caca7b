import { packSequentially } from '../../../lib/cutting/packSequentially';
import { listPatternPieces } from '../../../lib/cutting/patterns';
import { buildProblem } from '../../../lib/cutting/problem';
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';
import { runToCompletion } from '../../support/layoutTasks';

/** Packs grain-locked [lengthMm, widthMm, qty] by area, on sheets of 1000 × 600 without a kerf. */
function packSizes(sizes) {
  const parts = sizes.map(([lengthMm, widthMm, qty = 1]) =>
    buildJobPart(lengthMm, widthMm, { qty, grainLocked: true }),
  );
  const job = buildLayoutJob(parts, { sheet: { lengthMm: 1000, widthMm: 600 }, kerfMm: 0 });
  const problem = runToCompletion(buildProblem(job));
  for (const type of problem.types) type.value = type.areaMm2;
  return runToCompletion(packSequentially(problem));
}

test('prefers a stack of two different pieces to a larger piece that leaves a gap', () => {
  const [pattern] = packSizes([
    [1000, 100],
    [600, 500],
    [400, 450],
    [400, 300],
    [400, 200],
  ]);

  expect(pattern.freeAreaMm2).toBe(0);
});

test('repeats a pattern only while its pieces last', () => {
  const patterns = packSizes([[500, 300, 9]]);

  expect(patterns.map((pattern) => listPatternPieces(pattern).length)).toEqual([4, 4, 1]);
});

test('lays the last sheet out in the frame that leaves the larger offcut', () => {
  expect(packSizes([[100, 500]])).toMatchObject([{ frame: { lengthMm: 600 }, freeWidthMm: 900 }]);
});
