import { alignWithRun } from '../../../lib/furniture/alignWithRun';
import { listAppliances } from '../../../lib/furniture/appliances';
import { buildTestModule } from '../../support/seedRecords';
import { buildPreset, buildWithOptions, getSize } from './support/inspectParts';

const PLINTH = { support: 'plinth', supportHeightMm: 100 };
const deepBase = buildWithOptions('base', PLINTH, { heightMm: 780, depthMm: 600, yMm: 100 });

test('a drawer bank takes the height, depth and plinth of the bases', () => {
  expect(alignWithRun(buildTestModule('drawerBank'), [deepBase])).toMatchObject({
    widthMm: 500,
    heightMm: 780,
    depthMm: 600,
    yMm: 100,
    constructionOptions: PLINTH,
  });
});

test('a tower takes the plinth of the bases and keeps its top at 2200 mm', () => {
  expect(alignWithRun(buildTestModule('tower'), [deepBase])).toMatchObject({
    heightMm: 2100,
    yMm: 100,
    constructionOptions: PLINTH,
  });
});

test("a tower's oven stands level with the top of the bases", () => {
  const tower = alignWithRun(buildTestModule('tower'), [deepBase]);

  expect(listAppliances(tower).at(-1)).toMatchObject({ type: 'oven', box: { minY: 780 } });
});

test('the panel of a blind corner suits the depth of the bases', () => {
  const corner = alignWithRun(buildPreset('cornerBase'), [deepBase]);

  expect(getSize(corner, 'blindPanel')).toEqual([668, 777]);
});

test('a wall module follows the tallest wall module', () => {
  const modules = [
    buildTestModule('wall', { heightMm: 900, yMm: 1450 }),
    buildTestModule('wall', { heightMm: 400, yMm: 1950 }),
    deepBase,
  ];

  expect(alignWithRun(buildTestModule('wall'), modules)).toMatchObject({
    heightMm: 900,
    yMm: 1450,
  });
});

test('a drawer bank keeps its own size beside bases that are too shallow for slides', () => {
  const drawerBank = buildTestModule('drawerBank');

  expect(alignWithRun(drawerBank, [buildTestModule('base', { depthMm: 250 })])).toBe(drawerBank);
});

test('a low unit does not follow the kitchen bases', () => {
  const lowUnit = buildPreset('lowUnit');

  expect(alignWithRun(lowUnit, [deepBase])).toBe(lowUnit);
});
