import { countHardware } from '../../../lib/cutList/countHardware';
import { buildCutList } from '../../../lib/cutList/cutPlan';
import { buildSheetDiagram, listSheets } from '../../../lib/cutList/sheetDiagram';
import { listSplittableModules, splitAtSheetSize } from '../../../lib/materials/splitAtSheetSize';
import { buildCutPlan } from '../../support/buildCutPlan';
import {
  buildModuleWithParts,
  buildPlanOfParts,
  CUTTING_SETTINGS,
} from '../../support/cutListFixtures';
import { buildPreset } from '../furniture/support/inspectParts';

const ALL_EDGES = ['top', 'right', 'bottom', 'left'];
const DOOR = {
  role: 'door',
  plane: 'front',
  widthMm: 397,
  heightMm: 717,
  thicknessMm: 18,
  grainAxis: 'height',
  bandedEdges: ALL_EDGES,
};

function buildListOfParts(partFields, settings) {
  return buildCutList([buildModuleWithParts(partFields)], { ...CUTTING_SETTINGS, ...settings });
}

function buildListOfPreset(presetKey, constructionOptions, settings) {
  return buildCutList([buildPreset(presetKey, { constructionOptions })], {
    ...CUTTING_SETTINGS,
    ...settings,
  });
}

describe('bands', () => {
  test.each([
    [0.45, 397, 717],
    [1, 395, 715],
    [2, 393, 713],
  ])(
    'a front band of %d mm cuts a 397 × 717 door at %d × %d',
    (frontBandThicknessMm, widthMm, lengthMm) => {
      const { materials } = buildListOfParts([DOOR], { frontBandThicknessMm });

      expect(materials[0].job.parts).toMatchObject([{ widthMm, lengthMm }]);
    },
  );

  test('a shelf loses the other band, and only across its banded edge', () => {
    const { materials } = buildListOfParts([{ bandedEdges: ['top'] }], {
      frontBandThicknessMm: 2,
      otherBandThicknessMm: 1,
    });

    expect(materials[0].rows[0].cutSize).toEqual({ widthMm: 500, heightMm: 299 });
  });

  test('the cuts of a diagram release a door at its cut size', async () => {
    const [sheet] = listSheets(
      await buildPlanOfParts([{ ...DOOR, grainLocked: true }], { frontBandThicknessMm: 1 }),
    );

    expect(buildSheetDiagram(sheet).cuts.flatMap((cut) => cut.finishedParts)).toMatchObject([
      { lengthMm: 715, widthMm: 395 },
    ]);
  });

  test('ten 500 mm edges with an overlength of 40 mm take 5400 mm', () => {
    expect(
      buildListOfParts([{ qty: 10, bandedEdges: ['top'] }], { bandOverlengthMm: 40 }).bandingMm,
    ).toBe(5400);
  });

  test('a white carcass and woodgrain doors take two bands', () => {
    expect(buildListOfPreset('base', { frontFinish: 'woodgrain' }).bands).toMatchObject([
      { finish: 'white', lengthMm: 2 * 720 + 2 * 570 + 569 },
      { finish: 'woodgrain', lengthMm: 2 * (597 + 717) },
    ]);
  });

  test('a carcass banded like the fronts takes their band', () => {
    const options = { frontFinish: 'woodgrain', hasFrontBandOnCarcass: true };

    expect(buildListOfPreset('base', options, { frontBandThicknessMm: 1 }).bands).toMatchObject([
      { finish: 'woodgrain', thicknessMm: 1 },
    ]);
  });
});

test('a doubled 1200 × 400 top is two 18 mm blanks and 3200 mm of wide band', () => {
  const top = {
    widthMm: 1200,
    heightMm: 400,
    thicknessMm: 36,
    isDoubled: true,
    bandedEdges: ALL_EDGES,
  };

  expect(buildListOfParts([top])).toMatchObject({
    materials: [{ thicknessMm: 18, job: { parts: [{ lengthMm: 1200, widthMm: 400, qty: 2 }] } }],
    bands: [{ widthMm: 45, lengthMm: 3200 }],
  });
});

describe('glazing', () => {
  test('glass doors take panes and frames, and no 18 mm sheet', () => {
    const { materials, glassRows, hardwareItems } = buildListOfPreset('wall', {
      frontStyle: 'glass',
    });

    expect(materials.map(({ thicknessMm }) => thicknessMm)).toEqual([15, 6]);
    expect(glassRows).toMatchObject([{ qty: 2, part: { finish: 'glass', mounting: 'framed' } }]);
    expect(hardwareItems).toContainEqual({ type: 'doorFrame', lengthMm: 2 * (397 + 697), qty: 2 });
  });

  test('a mirror door takes its board and a mirror', () => {
    expect(buildListOfParts([{ ...DOOR, hasMirror: true }])).toMatchObject({
      materials: [{ rows: [{ qty: 1 }] }],
      glassRows: [{ part: { finish: 'mirror', widthMm: 397, heightMm: 717 } }],
    });
  });
});

describe('hinges', () => {
  function listHinges(presetKey) {
    return buildListOfPreset(presetKey).hardwareItems.filter(({ type }) => type === 'hinge');
  }

  test.each([
    [
      'wardrobe',
      [
        { arm: 'straight', qty: 10 },
        { arm: 'cranked', qty: 10 },
      ],
    ],
    ['wall', [{ arm: 'straight', qty: 4 }]],
    ['flapWall', [{ arm: 'straight', qty: 2 }]],
    ['cornerBase', [{ arm: 'blindCorner', qty: 2 }]],
  ])('the default %s takes %j', (presetKey, expectedHinges) => {
    expect(listHinges(presetKey)).toMatchObject(expectedHinges);
  });

  test('soft-close hinges are counted apart from standard ones', () => {
    const modules = [false, true].map((isSoftClose) =>
      buildPreset('wall', { constructionOptions: { isSoftClose } }),
    );

    expect(countHardware(modules).slice(0, 2)).toEqual([
      { type: 'hinge', arm: 'straight', qty: 4 },
      { type: 'hinge', arm: 'straight', isSoftClose: true, qty: 4 },
    ]);
  });
});

describe('a 3660 × 2400 panel that was built before a trim of 10 mm', () => {
  const settings = { ...CUTTING_SETTINGS, trimMm: 10 };
  const panel = buildPreset('panel', { widthMm: 3660, heightMm: 2400 });

  test('is offered a new split', async () => {
    const cutPlan = await buildCutPlan([panel], settings);

    expect(listSplittableModules({ cutPlan, settings })).toEqual([panel]);
  });

  test('fits its sheets once it is split again', async () => {
    const { materials } = await buildCutPlan([splitAtSheetSize(panel, settings)], settings);

    expect(materials.flatMap(({ oversizeRows }) => oversizeRows)).toEqual([]);
  });
});

test('an oversize side, which cannot take a joint, is offered no split', async () => {
  const cutPlan = await buildCutPlan(
    [buildPreset('wardrobe', { heightMm: 2800 })],
    CUTTING_SETTINGS,
  );

  expect(cutPlan.materials.flatMap(({ oversizeRows }) => oversizeRows)).not.toEqual([]);
  expect(listSplittableModules({ cutPlan, settings: CUTTING_SETTINGS })).toEqual([]);
});
