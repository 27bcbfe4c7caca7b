import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { listRows } from '../../../lib/cutList/partTable';
import { listPlacedRows } from '../../../lib/cutList/sheetDiagram';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { listCupCenters } from '../../../lib/machining/hinges';
import { summarizeRowMachining } from '../../../lib/machining/labels';
import { deriveMachining } from '../../../lib/machining/operations';
import { splitByVariant } from '../../../lib/machining/variants';
import { createI18n } from '../../../locales';
import { CUTTING_SETTINGS } from '../../support/cutListFixtures';
import { buildPreset, findPart } from '../furniture/support/inspectParts';

const BACK_GROOVE = { type: 'groove', distanceMm: 15, widthMm: 6.7, depthMm: 8 };

function listOperations(module, label, type) {
  const part = findPart(module, label);
  return (deriveMachining(module).get(part) ?? []).filter((operation) => operation.type === type);
}

function listPositions(module, label, type) {
  return listOperations(module, label, type).flatMap(({ positionsMm }) => positionsMm);
}

function listVariantLabels(modules, type) {
  const row = listRows(buildWorkshopCutList(modules, CUTTING_SETTINGS)).find(
    ({ part }) => part.type === type,
  );
  return splitByVariant(row).map(({ variant, qty }) => `${variant.label} ×${qty}`);
}

describe('grooves', () => {
  test.each([
    ['leftSide', { face: 1, edge: 'left' }],
    ['rightSide', { face: -1, edge: 'left' }],
    ['bottom', { face: 1, edge: 'bottom' }],
    ['rearStretcher', { face: -1, edge: 'bottom' }],
  ])('the %s of a base holds the back', (label, expectedPlacement) => {
    expect(listOperations(buildPreset('base'), label, 'groove')).toEqual([
      { ...BACK_GROOVE, ...expectedPlacement },
    ]);
  });

  test('a stretcher on edge that is thicker than the groove distance gets a rebate', () => {
    const constructionOptions = { topStyle: 'stretchersOnEdge', carcassThicknessMm: 18 };

    expect(
      listOperations(buildPreset('base', { constructionOptions }), 'rearStretcher', 'groove'),
    ).toMatchObject([{ face: 1, edge: 'bottom', distanceMm: 0, depthMm: 3 }]);
  });

  test('an applied back needs none', () => {
    const base = buildPreset('base', { constructionOptions: { backStyle: 'applied' } });

    expect(listOperations(base, 'leftSide', 'groove')).toEqual([]);
  });

  test("follow the module's groove depth and distance, and its back's thickness", () => {
    const constructionOptions = { grooveDepthMm: 10, grooveDistanceMm: 20, backThicknessMm: 9 };

    expect(
      listOperations(buildPreset('base', { constructionOptions }), 'leftSide', 'groove'),
    ).toMatchObject([{ depthMm: 10, distanceMm: 20, widthMm: 9.7 }]);
  });

  test.each(['leftSide', 'rightSide', 'frontEnd', 'rearEnd'])(
    "a drawer's %s holds its bottom",
    (name) => {
      expect(listOperations(buildPreset('drawerBank'), `drawer1.${name}`, 'groove')).toMatchObject([
        { edge: 'bottom', distanceMm: 10, widthMm: 6.7, depthMm: 8 },
      ]);
    },
  );
});

describe('hinges', () => {
  test('a 717 door has two cups, 100 from its ends', () => {
    expect(listOperations(buildPreset('base'), 'door1', 'cup')).toEqual([
      {
        type: 'cup',
        face: -1,
        edge: 'left',
        distanceMm: 21.5,
        diameterMm: 35,
        depthMm: 12,
        positionsMm: [100, 617],
      },
    ]);
  });

  test("the cups follow the module's cup distance", () => {
    const base = buildPreset('base', { constructionOptions: { cupDistanceMm: 6 } });

    expect(listOperations(base, 'door1', 'cup')).toMatchObject([{ distanceMm: 23.5 }]);
  });

  test('a cup leaves 2 mm of a 12 mm door', () => {
    const base = buildPreset('base', { constructionOptions: { frontThicknessMm: 12 } });

    expect(listOperations(base, 'door1', 'cup')).toMatchObject([{ depthMm: 10 }]);
  });

  test.each([
    ['left', { xMm: 21.5, yMm: 100 }],
    ['right', { xMm: 375.5, yMm: 100 }],
    ['bottom', { xMm: 100, yMm: 21.5 }],
    ['top', { xMm: 100, yMm: 695.5 }],
  ])('a cup on the %s edge of a 397 × 717 door is centred at %j', (edge, expectedCenter) => {
    const cup = { edge, distanceMm: 21.5, positionsMm: [100] };

    expect(listCupCenters({ widthMm: 397, heightMm: 717 }, cup)).toEqual([expectedCenter]);
  });

  test('a middle hinge moves to 40 above a shelf at its height', () => {
    const base = buildPreset('base');
    const { key } = base.parts.find(({ role }) => role === 'door');
    const module = rebuildModule(base, { partOverrides: { [key]: { hingeCount: 3 } } });

    expect(listPositions(module, 'leftSide', 'shelf')).toEqual([352]);
    expect(listPositions(module, 'leftSide', 'plate')).toEqual([101, 407, 618]);
  });

  test('the top hinge of a sink base clears the stretcher on edge', () => {
    expect(listPositions(buildPreset('sinkBase'), 'leftSide', 'plate')).toEqual([101, 600]);
  });

  test('the plates of a flap are under the top', () => {
    expect(listOperations(buildPreset('flapWall', { widthMm: 800 }), 'top', 'plate')).toEqual([
      { type: 'plate', face: -1, positionsMm: [86, 683] },
    ]);
  });

  test("a drawer spacer's strip is notched for the hinge that crosses it", () => {
    const wardrobe = buildPreset('wardrobe');
    const { label } = wardrobe.parts.find(({ type }) => type === 'spacerStrip');

    expect(listPositions(wardrobe, label, 'notch')).toEqual([86]);
  });
});

describe('slides', () => {
  test('are at mid-height of each drawer side', () => {
    expect(listPositions(buildPreset('drawerBank'), 'rightSide', 'slide')).toEqual([
      90, 270, 450, 630,
    ]);
  });

  test("of inner drawers are on their spacers, behind the drawers' fronts", () => {
    const wardrobe = buildPreset('wardrobe');
    const { label } = wardrobe.parts.find(({ type }) => type === 'spacer');

    expect(listOperations(wardrobe, label, 'slide')).toMatchObject([{ setbackMm: 15 }]);
  });

  test('of a spice rack do not follow its rail clearance', () => {
    const listSlideHeights = (railClearanceMm) =>
      listPositions(buildPreset('spiceRack', { railClearanceMm }), 'leftSide', 'slide');

    expect([0, 100].map(listSlideHeights)).toEqual([[38], [38]]);
  });
});

test("a rack's uprights have the heights of its trays", () => {
  expect(listPositions(buildPreset('spiceRack'), 'rack.frontUpright', 'tray')).toEqual([
    0, 220, 440,
  ]);
});

describe('variants', () => {
  test('the left and right sides of two equal bases are one row of two variants', () => {
    const modules = [1, 2].map((number) => buildPreset('base', { number }));

    expect(listVariantLabels(modules, 'side')).toEqual(['2A ×2', '2B ×2']);
  });

  test("a drawer's two sides are the same part", () => {
    expect(listVariantLabels([buildPreset('drawerBank')], 'drawerSide')).toEqual([
      expect.stringMatching(/^\d+ ×8$/),
    ]);
  });
});

test('a row that has one of its two parts on a sheet keeps its machining summary', () => {
  const { t } = createI18n('en');
  const rows = listRows(buildWorkshopCutList([buildPreset('base')], CUTTING_SETTINGS));
  const row = rows.find(({ part }) => part.type === 'side');

  const [placedRow] = listPlacedRows([{ row }]);

  expect([row.qty, placedRow.qty]).toEqual([2, 1]);
  expect(summarizeRowMachining(t, placedRow)).toBe(summarizeRowMachining(t, row));
});
