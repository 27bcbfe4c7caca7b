import { listAppliances } from '../../../lib/furniture/appliances';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildWithOptions,
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
  matchMinimum,
} from './support/inspectParts';

/** Returns the clear height between two parts. */
function getGapMm(module, lowerKey, upperKey) {
  return findPart(module, upperKey).yMm - getPartBox(findPart(module, lowerKey)).maxY;
}

describe('an oven tower', () => {
  test('keeps the typed opening heights when a shelf between them is thicker', () => {
    const tower = buildWithOptions(
      'tower',
      { ovenHeightMm: 585, microwaveHeightMm: 380 },
      { partOverrides: { microwaveShelf: { thicknessMm: 25 } } },
    );

    expect(getGapMm(tower, 'ovenShelf', 'microwaveShelf')).toBe(585);
    expect(getGapMm(tower, 'microwaveShelf', 'upperBottom')).toBe(380);
  });

  test('narrows the oven opening to its typed width with two fillers', () => {
    const tower = buildWithOptions('tower', { ovenWidthMm: 560 });

    expect(listRoleParts(tower, 'filler').map(getPartBox)).toMatchObject([
      { minX: 0, maxX: 70 },
      { minX: 630, maxX: 700 },
    ]);
  });

  test('is refused when it is narrower than the oven and two sides', () => {
    expect(() => buildWithOptions('tower', { ovenWidthMm: 680 })).toThrow(
      matchMinimum('widthMm', 710),
    );
  });

  test('has no back behind the oven', () => {
    expect(getGapMm(buildTestModule('tower'), 'lowerBack', 'upperBack')).toBeGreaterThan(600);
  });

  test('has only an oven when microwaveHeightMm is null', () => {
    const tower = buildWithOptions('tower', { microwaveHeightMm: null });

    expect(listAppliances(tower)).toMatchObject([{ type: 'oven', box: { minY: 720, maxY: 1320 } }]);
    expect(getGapMm(tower, 'ovenShelf', 'upperBottom')).toBe(600);
  });

  test('has a 570 mm bottom at 600 mm wide, since its covers lie outside', () => {
    expect(getSize(buildTestModule('tower', { widthMm: 600 }), 'bottom')).toEqual([570, 600]);
  });
});

describe('a pantry door', () => {
  const buildPantry = (heightMm, options) =>
    buildWithOptions('tower', { variant: 'pantry', ...options }, { widthMm: 500, heightMm });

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

  test('has its handle groove on the opening side', () => {
    expect(findPart(buildPantry(2050, { handleStyle: 'groove' }), 'door1')).toMatchObject({
      widthMm: 472,
      heightMm: 2047,
      grooveEdge: 'right',
    });
  });
});

describe('a fridge housing', () => {
  test('has a cabinet on top of the opening when 250 mm remain', () => {
    const housing = buildWithOptions('fridge', { fridgeHeightMm: 1950 });

    expect(findPart(housing, 'bottom').yMm).toBe(1950);
    expect(getSize(housing, 'door1')).toEqual([447, 247]);
  });

  test('is two sides and a top when 249 mm remain', () => {
    const { parts } = buildWithOptions('fridge', { fridgeHeightMm: 1951 });

    expect(parts.map((part) => part.key)).toEqual(['leftSide', 'rightSide', 'top']);
  });

  test('is refused when it is lower than the opening and the top', () => {
    expect(() => buildTestModule('fridge', { heightMm: 1900 })).toThrow(
      matchMinimum('heightMm', 1915),
    );
  });
});
