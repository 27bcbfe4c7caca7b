// The property tests are only as strong as the validator, so it must reject each kind of fault.
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';
import { listLayoutViolations } from '../../support/listLayoutViolations';

/** Validates one sheet of [xMm, yMm, lengthMm, widthMm]. partFields override each job part. */
function validateRectangles(rectangles, partFields) {
  const placements = rectangles.map(([xMm, yMm, lengthMm, widthMm], partIndex) => ({
    partIndex,
    xMm,
    yMm,
    lengthMm,
    widthMm,
  }));
  const job = buildLayoutJob(
    placements.map(({ lengthMm, widthMm }) => buildJobPart(lengthMm, widthMm, partFields)),
  );
  return listLayoutViolations(job, { sheets: [{ placements }], oversizePartIndexes: [] });
}

// Each rectangle but the last needs a stage of its own.
const FOUR_STAGE_RECTANGLES = [
  [0, 0, 400, 97],
  [0, 100, 97, 300],
  [100, 100, 300, 97],
  [100, 200, 97, 200],
  [200, 200, 200, 200],
];

test('accepts three stages', () => {
  expect(validateRectangles(FOUR_STAGE_RECTANGLES.slice(1))).toEqual([]);
});

test.each([
  ['four stages', FOUR_STAGE_RECTANGLES],
  [
    'an overlap',
    [
      [0, 0, 100, 100],
      [50, 50, 100, 100],
    ],
  ],
  [
    'a gap narrower than the kerf',
    [
      [0, 0, 100, 100],
      [102, 0, 100, 100],
    ],
  ],
])('rejects %s', (_, rectangles) => {
  expect(validateRectangles(rectangles)).toEqual([
    'sheet 0 cannot be cut in 3 stages with kerfMm 3',
  ]);
});

test('rejects a placement that crosses the sheet edge', () => {
  expect(validateRectangles([[2651, 0, 100, 100]])).toEqual([
    'sheet 0 has a placement out of bounds',
  ]);
});

test('rejects a rotated grain-locked part', () => {
  expect(
    validateRectangles([[0, 0, 300, 500]], { lengthMm: 500, widthMm: 300, grainLocked: true }),
  ).toEqual(['sheet 0 has a placement of the wrong size or orientation']);
});

test('rejects a missing copy', () => {
  expect(validateRectangles([[0, 0, 100, 100]], { qty: 2 })).toEqual([
    'part 0 has 1 placements, expected 2',
  ]);
});

test('rejects an oversize flag on a part that fits', () => {
  expect(
    listLayoutViolations(buildLayoutJob([buildJobPart(500, 300)]), {
      sheets: [],
      oversizePartIndexes: [0],
    }),
  ).toEqual(['part 0 has oversize flag true, expected false']);
});

test('rejects a placement that crosses the edge of its offcut', () => {
  const job = buildLayoutJob([buildJobPart(500, 300)], {
    offcuts: [{ lengthMm: 499, widthMm: 300 }],
  });
  const placements = [{ partIndex: 0, xMm: 0, yMm: 0, lengthMm: 500, widthMm: 300 }];
  const layout = {
    sheets: [],
    offcutLayouts: [{ offcutIndex: 0, placements }],
    oversizePartIndexes: [],
  };

  expect(listLayoutViolations(job, layout)).toEqual(['offcut 0 has a placement out of bounds']);
});
