import { listAppliances } from '../../../lib/furniture/appliances';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { changeContents } from '../../../lib/furniture/zones/fittingEdits';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  countHardwareType,
  editLabelledPart,
  findPart,
  getSize,
  listRoleParts,
  listZoneIds,
  matchMinimum,
} from './support/inspectParts';

/** Returns the clear height between two parts. */
function getGapMm(module, lowerKey, upperKey) {
  return findPart(module, upperKey).yMm - getPartBox(findPart(module, lowerKey)).maxY;
}

function typeOvenWidth(tower, widthMm) {
  return changeContents(tower, listZoneIds(tower, 'oven')[0], { widthMm });
}

describe('an oven tower', () => {
  const tower = buildTestModule('tower');

  test('keeps its opening heights when a shelf between them is thicker', () => {
    const edited = editLabelledPart(tower, 'fixedShelf2', { thicknessMm: 25 });

    expect(getGapMm(edited, 'fixedShelf3', 'fixedShelf2')).toBe(600);
    expect(getGapMm(edited, 'fixedShelf2', 'fixedShelf1')).toBe(400);
  });

  test('keeps its oven level with the bases in a thicker carcass', () => {
    expect(listAppliances(changeOptions(tower, { carcassThicknessMm: 18 })).at(-1)).toMatchObject({
      type: 'oven',
      box: { minY: 720, maxY: 1320 },
    });
  });

  test('narrows the oven opening to its typed width with two fillers', () => {
    expect(listRoleParts(typeOvenWidth(tower, 560), 'filler').map(getPartBox)).toMatchObject([
      { minX: 0, maxX: 70 },
      { minX: 630, maxX: 700 },
    ]);
  });

  test('is refused when it is narrower than the oven and two sides', () => {
    expect(() => rebuildModule(typeOvenWidth(tower, 600), { widthMm: 629 })).toThrow(
      matchMinimum('widthMm', 630),
    );
  });

  test('has no back behind the oven', () => {
    expect(getGapMm(tower, 'back2', 'back1')).toBeGreaterThan(600);
  });

  test('leaves a 50 mm flue between its sides, from its bottom to its top', () => {
    const partsInFlue = tower.parts.filter(({ yMm, zMm }) => yMm >= 0 && zMm < 50);

    expect(partsInFlue.map((part) => part.label)).toEqual(['leftSide', 'rightSide']);
  });

  test('has a 570 mm bottom at 600 mm wide, since its covers lie outside', () => {
    expect(getSize(buildTestModule('tower', { widthMm: 600 }), 'bottom')).toEqual([570, 550]);
  });
});

describe('a pantry door', () => {
  const buildPantry = (heightMm, constructionOptions) =>
    buildPreset('pantryTower', { widthMm: 500, heightMm, constructionOptions });

  test.each([
    [900, 2],
    [901, 3],
    [1600, 3],
    [1601, 4],
    [2000, 4],
    [2001, 5],
    [2400, 5],
    [2401, 6],
  ])('%i mm high has %i hinges', (doorHeightMm, expectedCount) => {
    expect(countHardwareType(buildPantry(doorHeightMm + 3), 'hinge')).toBe(expectedCount);
  });

  test.each([
    [2000, 0],
    [2001, 1],
  ])('%i mm high has %i straightener(s)', (doorHeightMm, expectedCount) => {
    expect(countHardwareType(buildPantry(doorHeightMm + 3), 'straightener')).toBe(expectedCount);
  });

  test('has its handle groove on the opening side, and keeps its width', () => {
    expect(findPart(buildPantry(2050, { handleStyle: 'groove' }), 'door1')).toMatchObject({
      widthMm: 497,
      heightMm: 2047,
      grooveEdge: 'right',
    });
  });
});

describe('a fridge housing', () => {
  test('has a cabinet on top of the opening when 250 mm remain', () => {
    const housing = buildTestModule('fridge', { heightMm: 2150 });

    expect(findPart(housing, 'bottom').yMm).toBe(1900);
    expect(getSize(housing, 'door1')).toEqual([447, 247]);
  });

  test('is two sides and a top when 249 mm remain', () => {
    const { parts } = buildTestModule('fridge', { heightMm: 2149 });

    expect(parts.map((part) => part.key)).toEqual(['leftSide', 'rightSide', 'top']);
  });

  test('is refused when it is lower than the opening and the top', () => {
    expect(() => buildTestModule('fridge', { heightMm: 1900 })).toThrow(
      matchMinimum('heightMm', 1915),
    );
  });
});
