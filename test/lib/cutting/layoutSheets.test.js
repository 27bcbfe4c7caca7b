import { layoutSheets, MAX_PART_COUNT } from '../../../lib/cutting/layoutSheets';
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';
import { layoutFirstFit } from '../../support/layoutTasks';

async function countSheets(job) {
  return (await layoutSheets(job)).sheets.length;
}

describe('kerf', () => {
  test('applies no kerf at the sheet edge', async () => {
    const { sheets } = await layoutSheets(buildLayoutJob([buildJobPart(2750, 1840)]));

    expect(sheets).toEqual([
      { placements: [{ partIndex: 0, xMm: 0, yMm: 0, lengthMm: 2750, widthMm: 1840 }] },
    ]);
  });

  test('uses one sheet for two parts that fill it with one kerf between them', async () => {
    expect(
      await countSheets(buildLayoutJob([buildJobPart(1374, 1840), buildJobPart(1373, 1840)])),
    ).toBe(1);
  });

  test('uses two sheets for two parts that leave less than one kerf', async () => {
    expect(await countSheets(buildLayoutJob([buildJobPart(1374, 1840, { qty: 2 })]))).toBe(2);
  });

  test('lets parts touch when kerfMm is 0', async () => {
    expect(
      await countSheets(buildLayoutJob([buildJobPart(1375, 920, { qty: 4 })], { kerfMm: 0 })),
    ).toBe(1);
  });
});

describe('grain and oversize parts', () => {
  test('rotates an unlocked part that fits only when rotated', async () => {
    const { sheets } = await layoutSheets(buildLayoutJob([buildJobPart(400, 2000)]));

    expect(sheets[0].placements).toMatchObject([{ lengthMm: 2000, widthMm: 400 }]);
  });

  test('flags a grain-locked part that fits only when rotated', async () => {
    const job = buildLayoutJob([buildJobPart(400, 2000, { grainLocked: true })]);

    expect(await layoutSheets(job)).toEqual({
      sheets: [],
      offcutLayouts: [],
      oversizePartIndexes: [0],
    });
  });

  test('keeps the partIndex of the parts after an oversize part', async () => {
    const job = buildLayoutJob([buildJobPart(2751, 400), buildJobPart(500, 300)]);

    expect(await layoutSheets(job)).toMatchObject({
      sheets: [{ placements: [{ partIndex: 1 }] }],
      oversizePartIndexes: [0],
    });
  });
});

describe('search', () => {
  test('mixes orientations to fill one sheet where first-fit decreasing needs two', async () => {
    // Strips of 720, 550 and 550 mm hold 4, 3 and 3 parts.
    const job = buildLayoutJob([buildJobPart(720, 550, { qty: 10 })]);

    expect(layoutFirstFit(job)).toHaveLength(2);
    expect(await countSheets(job)).toBe(1);
  });

  test('starts with cross cuts when only those fit the parts in three stages', async () => {
    const sizes = [
      [1000, 1840],
      [1747, 600],
      [900, 700],
      [844, 700],
      [1200, 534],
      [544, 534],
    ];
    const job = buildLayoutJob(sizes.map((size) => buildJobPart(...size, { grainLocked: true })));

    expect(layoutFirstFit(job)).toHaveLength(2);
    expect(await countSheets(job)).toBe(1);
  });

  test('fits two large and two small parts on one sheet', async () => {
    const parts = [
      buildJobPart(2300, 800),
      buildJobPart(1800, 880),
      buildJobPart(540, 500, { qty: 2 }),
    ];

    expect(await countSheets(buildLayoutJob(parts))).toBe(1);
  });

  test('gathers the parts along the edge that leaves the largest offcut', async () => {
    // A column leaves 2147 × 1840. The row of first-fit decreasing leaves 2750 × 1237.
    const { sheets } = await layoutSheets(buildLayoutJob([buildJobPart(600, 600, { qty: 3 })]));

    expect(sheets[0].placements.map(({ xMm }) => xMm)).toEqual([0, 0, 0]);
  });

  test('ends when the area lower bound cannot be reached', async () => {
    expect(await countSheets(buildLayoutJob([buildJobPart(1400, 1400, { qty: 5 })]))).toBe(5);
  });
});

describe('input', () => {
  test('returns no sheets for no parts', async () => {
    expect(await layoutSheets(buildLayoutJob([]))).toEqual({
      sheets: [],
      offcutLayouts: [],
      oversizePartIndexes: [],
    });
  });

  test('ignores an entry with qty 0', async () => {
    const job = buildLayoutJob([buildJobPart(3000, 300, { qty: 0 })]);

    expect(await layoutSheets(job)).toEqual({
      sheets: [],
      offcutLayouts: [],
      oversizePartIndexes: [],
    });
  });

  test('places MAX_PART_COUNT parts', async () => {
    const { sheets } = await layoutSheets(
      buildLayoutJob([buildJobPart(500, 300, { qty: MAX_PART_COUNT })]),
    );

    expect(sheets.flatMap((sheet) => sheet.placements)).toHaveLength(MAX_PART_COUNT);
  });

  test('rejects more than MAX_PART_COUNT parts with a UserError', async () => {
    const job = buildLayoutJob([
      buildJobPart(500, 300, { qty: MAX_PART_COUNT }),
      buildJobPart(400, 300),
    ]);

    await expect(layoutSheets(job)).rejects.toMatchObject({
      name: 'UserError',
      messageKey: 'cutting.errors.tooManyParts',
      messageValues: { partCount: 20001, maxPartCount: 20000 },
    });
  });

  test.each([
    ['part.lengthMm must be an integer of at least 1, got 0', { parts: [buildJobPart(0, 300)] }],
    ['part.widthMm must be an integer of at least 1, got NaN', { parts: [buildJobPart(500, NaN)] }],
    [
      'part.qty must be an integer of at least 0, got 1.5',
      { parts: [buildJobPart(500, 300, { qty: 1.5 })] },
    ],
    ['kerfMm must be an integer from 0 to 10000, got -1', { kerfMm: -1 }],
    [
      'sheet.widthMm must be an integer from 1 to 10000, got 0',
      { sheet: { lengthMm: 2750, widthMm: 0 } },
    ],
    [
      'offcut.widthMm must be an integer from 1 to 10000, got 0',
      { offcuts: [{ lengthMm: 900, widthMm: 0 }] },
    ],
  ])('rejects with "%s"', async (expectedMessage, fields) => {
    await expect(layoutSheets(buildLayoutJob([], fields))).rejects.toThrow(expectedMessage);
  });
});
