import { findModule } from '../../../lib/placement/designItems';
import { getModuleBox } from '../../../lib/placement/moduleBox';
import { createMoveDrag } from '../../../lib/placement/moveDrag';
import { positionItem } from '../../../lib/placement/moveItem';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { WALLS } from '../../../lib/placement/walls';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import { OBSTACLE_TYPES } from '../../../lib/rooms/obstacleTypes';
import {
  addTestItem,
  buildTestDesign,
  getPosition,
  listWallDistances,
  matchUserError,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

const WINDOW = { type: 'window', position: { alongWallMm: 300 } };

function listWarningTypes(design) {
  return listPlacementWarnings(design).map(({ type }) => type);
}

test.each(Object.keys(OBSTACLE_TYPES))('a new %s stands inside the room on any wall', (type) => {
  const designs = WALLS.map((wall) => buildTestDesign(SQUARE_ROOM, [{ type, wall }]));

  expect(designs.flatMap(listWarningTypes)).toEqual([]);
});

describe('a new obstacle', () => {
  test('is as tall as the room if it is a column, also under a beam', () => {
    const { obstacles } = buildTestDesign(SQUARE_ROOM, [{ type: 'beam' }, { type: 'column' }]);

    expect(obstacles).toMatchObject([
      { widthMm: 3000, yMm: 2400 },
      { xMm: 0, heightMm: 2700 },
    ]);
  });

  test('is centred on the gas point if it is a stove', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { type: 'gas', position: { alongWallMm: 970 } },
      { type: 'stove' },
    ]);

    expect(getPosition(design, 'o2').alongWallMm).toBe(1000 - 380);
  });

  test('is refused where the modules leave no space', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 2400 }]);

    expect(() => addTestItem(design, { type: 'stove' })).toThrow(
      matchUserError('design.errors.noWidth', { subjectKey: 'design.subjects.stove', freeMm: 600 }),
    );
  });
});

describe('a new module', () => {
  test.each([
    ['a column', { type: 'column' }, 'wall', 200],
    ['a window', WINDOW, 'wall', 1500],
    ['a door', { type: 'door', position: { alongWallMm: 100 } }, 'base', 900],
    [
      'the swing of a door in the side wall',
      { type: 'door', wall: 'left', position: { alongWallMm: 100 } },
      'base',
      820,
    ],
    ['a fridge and its air gap', { type: 'fridge' }, 'base', 800],
  ])('starts after %s', (_, obstacle, kind, expectedMm) => {
    expect(listWallDistances(buildTestDesign(SQUARE_ROOM, [obstacle, { kind }]))).toEqual([
      expectedMm,
    ]);
  });

  test('stands under a window and over a water point', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      WINDOW,
      { type: 'water', position: { alongWallMm: 200 } },
      {},
    ]);

    expect(listWallDistances(design)).toEqual([0]);
  });

  test('goes beyond a window that leaves no space beside its neighbour', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      WINDOW,
      { kind: 'wall', widthMm: 300 },
      { kind: 'wall', side: 'right', neighbourId: 'm1' },
    ]);

    expect(listWallDistances(design)).toEqual([0, 1500]);
  });
});

describe('a moved module', () => {
  test('is refused in a column, which the message names', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ type: 'column' }, {}]);

    expect(() => positionItem(design, 'm1', { alongWallMm: 199 })).toThrow(
      matchUserError('design.errors.overlap', { blockerKey: 'design.subjects.column' }),
    );
  });

  test('may cover a window, with a warning', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      WINDOW,
      { kind: 'wall', position: { alongWallMm: 1499 } },
    ]);

    expect(listWarningTypes(design)).toEqual(['window']);
  });

  test.each([
    [650, ['door']],
    [720, []],
  ])(
    '%i mm along and out from a door’s corner gives the warnings %j',
    (distanceMm, expectedTypes) => {
      const design = buildTestDesign(SQUARE_ROOM, [
        { type: 'door', position: { alongWallMm: 100 } },
        { position: { alongWallMm: distanceMm, fromWallMm: distanceMm - 100 } },
      ]);

      expect(listWarningTypes(design)).toEqual(expectedTypes);
    },
  );

  test('rotates to stand against the side of a full-height block', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { type: 'column', size: { widthMm: 1000, depthMm: 1500 } },
      { position: { alongWallMm: 1500 } },
    ]);
    const drag = createMoveDrag(design, 'm1');

    const { modules } = drag.applyStep(drag.getStep({ x: -520, y: 0, z: 600 }, 50));

    expect(modules[0]).toMatchObject({ rotationDeg: 90, xMm: 1000 });
  });
});

test('a widened module does not push a stove', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { type: 'stove', position: { alongWallMm: 700 } },
    {},
  ]);

  expect(() => resizeItem(design, 'm1', { axis: 'x', sizeMm: 701 })).toThrow(
    matchUserError('design.errors.noWidth', { freeMm: 700, blockerKey: 'design.subjects.stove' }),
  );
});

test('a window that is dragged across the floor stays in a wall', () => {
  const drag = createMoveDrag(buildTestDesign(SQUARE_ROOM, [WINDOW]), 'o1');

  const { obstacles } = drag.applyStep(drag.getStep({ x: -300, y: 0, z: 1500 }, 50));

  expect(obstacles[0]).toMatchObject({ rotationDeg: 90, xMm: 0 });
});

describe('over a hob', () => {
  const COOKTOP = { presetKey: 'cooktopBase' };
  const WALL_CABINET = { kind: 'wall' };

  test.each([
    ['after', [COOKTOP, WALL_CABINET], 'm2'],
    ['before', [WALL_CABINET, COOKTOP], 'm1'],
  ])(
    'a wall cabinet added %s the cooktop keeps its top and starts 650 mm above it',
    (_, items, id) => {
      const module = findModule(buildTestDesign(SQUARE_ROOM, items), id);

      expect(getModuleBox(module)).toMatchObject({ minY: 870 + 20 + 12 + 650, maxY: 2200 });
    },
  );

  test('a wall cabinet that is lowered by 1 mm gets a warning', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      COOKTOP,
      { ...WALL_CABINET, position: { aboveFloorMm: 1551 } },
    ]);

    expect(listPlacementWarnings(design)).toContainEqual(
      expect.objectContaining({
        type: 'hob',
        messageValues: expect.objectContaining({ gapMm: 649 }),
      }),
    );
  });

  test('a wall cabinet makes space for a hood', () => {
    const design = buildTestDesign(SQUARE_ROOM, [COOKTOP, WALL_CABINET, { type: 'hood' }]);

    expect(['o1', 'm2'].map((id) => getPosition(design, id).aboveFloorMm)).toEqual([1552, 1702]);
  });
});
