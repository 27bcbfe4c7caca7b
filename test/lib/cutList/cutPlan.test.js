import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { listCutWarnings } from '../../../lib/cutList/listCutWarnings';
import { assignOffcuts } from '../../../lib/offcuts/stock';
import { listSheetPrices } from '../../../repositories/sheetPrices';
import { buildCutPlan } from '../../support/buildCutPlan';
import { createTestDatabase } from '../../support/createTestDatabase';
import {
  buildModuleWithParts,
  buildPlanOfParts,
  CUTTING_SETTINGS,
  t,
} from '../../support/cutListFixtures';
import { buildTestModule, seedProject } from '../../support/seedRecords';

const FULL_LENGTH_SHELF = { widthMm: 2750, heightMm: 400 };
const SIDE = { role: 'side', widthMm: 550, heightMm: 720 };

function buildModuleWithEditedSide(thicknessMm) {
  return buildModuleWithParts(
    [
      { ...SIDE, key: 'leftSide' },
      { ...SIDE, key: 'rightSide', xMm: 584, thicknessMm },
    ],
    { partOverrides: { rightSide: { thicknessMm } } },
  );
}

async function listModuleCutWarnings(module, settingChanges) {
  const settings = { ...CUTTING_SETTINGS, ...settingChanges };
  const cutPlan = await buildCutPlan([module], settings);
  return listCutWarnings(t, { modules: [module], cutPlan, settings });
}

test('places a part as long as the sheet when trimMm is 0', async () => {
  const cutPlan = await buildPlanOfParts([FULL_LENGTH_SHELF]);

  expect(cutPlan).toMatchObject({ sheetCount: 1, materials: [{ oversizeRows: [] }] });
});

test('leaves out a part that is longer than the trimmed sheet', async () => {
  const cutPlan = await buildPlanOfParts([FULL_LENGTH_SHELF], { trimMm: 10 });

  expect(cutPlan).toMatchObject({ sheetCount: 0, materials: [{ oversizeRows: [{ number: 1 }] }] });
});

test('names the part and the usable size in an oversize warning', async () => {
  const module = buildModuleWithParts([FULL_LENGTH_SHELF]);

  expect(await listModuleCutWarnings(module, { trimMm: 10 })).toEqual([
    'Part 1, Shelf 2750 × 400 (1 Base cabinet), does not fit the usable 2730 × 1820 of White 15 mm. It is left out of the sheets.',
  ]);
});

test('flags a grain-locked part that fits only when rotated', async () => {
  const module = buildModuleWithParts([{ widthMm: 400, heightMm: 2000, grainLocked: true }]);

  expect(await listModuleCutWarnings(module)).toEqual([expect.stringContaining('with its grain')]);
});

test('uses the sheet size stored for the material', async () => {
  const sheetPrices = [{ thicknessMm: 15, finish: 'white', sheetWidthMm: 600, sheetHeightMm: 400 }];

  expect((await buildPlanOfParts([{ qty: 3 }], { sheetPrices })).sheetCount).toBe(3);
});

test('gives a side mistyped as 16 mm its own material and sheet', async () => {
  const cutPlan = await buildCutPlan([buildModuleWithEditedSide(16)], CUTTING_SETTINGS);

  expect(cutPlan).toMatchObject({
    sheetCount: 2,
    materials: [{ thicknessMm: 16 }, { thicknessMm: 15 }],
  });
});

test('names a side mistyped as 16 mm in a warning', async () => {
  expect(await listModuleCutWarnings(buildModuleWithEditedSide(16))).toEqual([
    '1 Base cabinet · Side: 16 mm is not a standard thickness (15, 18).',
  ]);
});

test('gives a side mistyped as 16 mm a blank sheet price', async () => {
  const database = await createTestDatabase();
  await seedProject(database, { modules: [buildModuleWithEditedSide(16)] });

  expect(await database.runQuery(listSheetPrices)).toContainEqual(
    expect.objectContaining({ thicknessMm: 16, finish: 'white', priceCents: null }),
  );
});

test('needs one sheet once the mistyped side is corrected', async () => {
  const cutPlan = await buildCutPlan([buildModuleWithEditedSide(15)], CUTTING_SETTINGS);

  expect(cutPlan.sheetCount).toBe(1);
});

test('does not warn about an unedited 6 mm back', async () => {
  const module = buildModuleWithParts([{ role: 'back', thicknessMm: 6 }]);

  expect(await listModuleCutWarnings(module)).toEqual([]);
});

test('names a module whose stored data is damaged', async () => {
  const module = { ...buildModuleWithParts([{}]), unreadableJson: {} };

  expect(await listModuleCutWarnings(module)).toEqual([
    expect.stringMatching(/^1 Base cabinet · .* cannot be read/),
  ]);
});

test('names a typed bottom that no longer reaches its side in a warning', async () => {
  const base = buildTestModule('base', {
    widthMm: 800,
    partOverrides: { bottom: { widthMm: 469 } },
  });

  expect(await listModuleCutWarnings(base)).toEqual([
    '1 Base cabinet · Parts no longer meet: Bottom stops 301 mm short of Side.',
  ]);
});

test('assigns an offcut that a part without grain fits only when rotated', () => {
  const modules = [buildModuleWithParts([{ widthMm: 700, heightMm: 400 }])];
  const offcut = { thicknessMm: 15, finish: 'white', decor: null, lengthMm: 600, widthMm: 900 };

  const { materials } = assignOffcuts(buildWorkshopCutList(modules, CUTTING_SETTINGS), [offcut]);

  expect(materials[0].offcuts).toEqual([offcut]);
});
