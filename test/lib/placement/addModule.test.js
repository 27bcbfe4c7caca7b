import { duplicateModule } from '../../../lib/placement/addModule';
import { deleteItem } from '../../../lib/placement/designItems';
import { getFreeWidthMm } from '../../../lib/placement/space';
import { WALL_ROTATIONS, WALLS } from '../../../lib/placement/walls';
import {
  addTestItem,
  buildTestDesign,
  createDesign,
  getPosition,
  listWallDistances,
  matchUserError,
  OPEN_ROOM,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

describe.each(WALLS)('on the %s wall', (wall) => {
  test('lines modules up from the corner', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ wall }, { wall }, { wall }]);

    expect(listWallDistances(design)).toEqual([0, 600, 1200]);
  });

  test('sets the back of a module against the wall, at its usual height', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'wall', wall }]);

    expect(design.modules[0].rotationDeg).toBe(WALL_ROTATIONS[wall]);
    expect(getPosition(design, 'm1')).toEqual({
      alongWallMm: 0,
      aboveFloorMm: 1500,
      fromWallMm: 0,
    });
  });

  test("starts a module at the outer face of its neighbour's cover", () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { presetKey: 'pantryTower', widthMm: 600, wall },
      { wall },
    ]);

    expect(getPosition(design, 'm2').alongWallMm).toBe(618);
    expect(design.modules[0].parts.find(({ role }) => role === 'bottom').widthMm).toBe(570);
  });

  test('centres a fridge housing between a module and the far wall', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { wall, widthMm: 2000 },
      { kind: 'fridge', wall },
    ]);

    expect(getPosition(design, 'm2').alongWallMm).toBe(2050);
  });
});

describe('the first free position', () => {
  test('is above the bases for a wall module', () => {
    expect(listWallDistances(buildTestDesign(OPEN_ROOM, [{}, { kind: 'wall' }]))).toEqual([0, 0]);
  });

  test('is the gap that a deleted module left', () => {
    const design = deleteItem(buildTestDesign(OPEN_ROOM, [{}, {}, {}]), 'm2');

    expect(getPosition(addTestItem(design), 'm4').alongWallMm).toBe(600);
  });

  test('is past the open door of the corner module on the adjoining wall', () => {
    expect(listWallDistances(buildTestDesign(OPEN_ROOM, [{}, { wall: 'left' }]))).toEqual([
      0,
      568 + 597,
    ]);
  });

  test('is below a low ceiling', () => {
    const design = buildTestDesign({ ...OPEN_ROOM, heightMm: 2100 }, [{ kind: 'wall' }]);

    expect(getPosition(design, 'm1').aboveFloorMm).toBe(1400);
  });

  test('narrows the module to the last gap on the wall', () => {
    expect(buildTestDesign(SQUARE_ROOM, [{ widthMm: 2550 }, {}]).modules[1].widthMm).toBe(450);
  });

  test('is refused when the gap is under half the width of the module', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 2750 }]);

    expect(() => addTestItem(design)).toThrow(
      matchUserError('design.errors.noWidth', { neededMm: 600, freeMm: 250 }),
    );
  });
});

describe('next to a neighbour', () => {
  test('pushes the rest of the run to insert on the right', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      {},
      {},
      { kind: 'spiceRack', side: 'right', neighbourId: 'm1' },
    ]);

    expect(listWallDistances(design)).toEqual([0, 800, 600]);
  });

  test('ends at the neighbour on the left', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { position: { alongWallMm: 1000 } },
      { side: 'left', neighbourId: 'm1' },
    ]);

    expect(listWallDistances(design)).toEqual([1000, 400]);
  });

  test('pushes the neighbour itself when its left side is against the wall', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      {},
      { kind: 'spiceRack', side: 'left', neighbourId: 'm1' },
    ]);

    expect(listWallDistances(design)).toEqual([200, 0]);
  });

  test('centres a low unit in front of the slats of a panel', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      {
        presetKey: 'slattedPanel',
        heightMm: 2400,
        yMm: 0,
      },
      { widthMm: 1400, presetKey: 'lowUnit', side: 'front', neighbourId: 'm1' },
    ]);

    expect(getPosition(design, 'm2')).toEqual({
      alongWallMm: 200,
      aboveFloorMm: 250,
      fromWallMm: 15 + 18 + 18,
    });
  });
});

describe('covers', () => {
  test('a tower has none against a wall', () => {
    expect(buildTestDesign(OPEN_ROOM, [{ kind: 'tower' }]).modules[0]).toMatchObject({
      leftCover: false,
      rightCover: true,
    });
  });

  test('a tower keeps the one that shows above a base', () => {
    expect(buildTestDesign(OPEN_ROOM, [{}, { kind: 'tower' }]).modules[1].leftCover).toBe(true);
  });

  test('a wardrobe has none beside a cover, which stays', () => {
    const { modules } = buildTestDesign(OPEN_ROOM, [{ kind: 'wardrobe' }, { kind: 'wardrobe' }]);

    expect([modules[0].rightCover, modules[1].leftCover]).toEqual([true, false]);
  });

  test('a wardrobe that fills a recess has none', () => {
    const design = buildTestDesign({ ...OPEN_ROOM, widthMm: 1694 }, [{ kind: 'wardrobe' }]);

    expect(design.modules[0]).toMatchObject({ widthMm: 1694, leftCover: false, rightCover: false });
  });
});

describe('a fridge housing', () => {
  const FRIDGE = { kind: 'fridge', side: 'right', neighbourId: 'm1' };

  function buildKitchenWithGap(upperGapMm) {
    return buildTestDesign(OPEN_ROOM, [
      {},
      { position: { alongWallMm: 1600 } },
      { kind: 'wall', widthMm: 600 },
      { kind: 'wall', position: { alongWallMm: 600 + upperGapMm } },
    ]);
  }

  test('is refused when the wall modules leave too narrow a slot', () => {
    expect(() => addTestItem(buildKitchenWithGap(800), FRIDGE)).toThrow(
      matchUserError('design.errors.fridgeSlot', { neededMm: 900, freeMm: 800 }),
    );
  });

  test('leaves 50 mm on each side of a 1000 mm slot', () => {
    expect(getPosition(addTestItem(buildKitchenWithGap(1000), FRIDGE), 'm5').alongWallMm).toBe(650);
  });

  test('abuts the module that reaches furthest when its slot is open', () => {
    const design = buildTestDesign(OPEN_ROOM, [{}, { kind: 'wall' }, FRIDGE]);

    expect(getPosition(design, 'm3').alongWallMm).toBe(800);
  });
});

describe('duplicateModule', () => {
  test('puts a copy with the same parts beside the module', () => {
    const design = duplicateModule(buildTestDesign(SQUARE_ROOM, [{ widthMm: 450 }]), 'm1', 'copy');

    expect(design.modules[1]).toEqual({ ...design.modules[0], id: 'copy', number: 2, xMm: 450 });
  });

  test('uses the other side at the end of the wall', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ position: { alongWallMm: 2400 } }]);

    expect(listWallDistances(duplicateModule(design, 'm1', 'copy'))).toEqual([2400, 1800]);
  });

  test('refuses to narrow the copy', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 1600 }]);

    expect(() => duplicateModule(design, 'm1', 'copy')).toThrow(
      matchUserError('design.errors.noWidth'),
    );
  });
});

test.each([
  ['back', 'left'],
  ['left', 'right'],
])('a corner base that starts the %s wall is blind on the %s', (wall, expectedSide) => {
  const design = buildTestDesign(SQUARE_ROOM, [{ wall, presetKey: 'cornerBase' }]);

  expect(design.modules[0].constructionOptions.blindSide).toBe(expectedSide);
});

describe('in a project whose other rooms have 299 modules', () => {
  const otherRooms = { moduleCount: 299, partCount: 0, maxModuleNumber: 310 };
  const design = addTestItem(createDesign({ room: OPEN_ROOM, otherRooms }));

  test('continues their numbers', () => {
    expect(design.modules[0].number).toBe(311);
  });

  test('refuses the second module', () => {
    expect(() => addTestItem(design)).toThrow(
      matchUserError('design.errors.moduleLimit', { maxCount: 300 }),
    );
  });
});

test('refuses a wardrobe that is deeper than the room', () => {
  expect(() => buildTestDesign({ ...SQUARE_ROOM, depthMm: 500 }, [{ kind: 'wardrobe' }])).toThrow(
    matchUserError('design.errors.noDepth', { neededMm: 598, freeMm: 500 }),
  );
});

describe('getFreeWidthMm', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{}, { kind: 'wall' }]);

  test('measures at floor level by default', () => {
    expect(getFreeWidthMm(design, 'back')).toBe(2400);
  });

  test('measures at the height of a given module', () => {
    expect(getFreeWidthMm(design, 'back', design.modules[1])).toBe(2200);
  });

  test('deducts the depth of the module in the corner', () => {
    expect(getFreeWidthMm(design, 'left')).toBe(3000 - 568);
  });
});
