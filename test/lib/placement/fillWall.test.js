import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';
import without from 'lodash/without';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { isFrontPart } from '../../../lib/furniture/drawnParts';
import { getModuleTraits } from '../../../lib/furniture/traits';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { isInside } from '../../../lib/geometry/boxes';
import { deleteItem, setItems } from '../../../lib/placement/designItems';
import { fillWall, getDefaultFillOptions } from '../../../lib/placement/fillWall';
import { attemptEdit } from '../../../lib/placement/finishEdit';
import { listFillNotes } from '../../../lib/placement/listFillNotes';
import { getItemBox } from '../../../lib/placement/moduleBox';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { getFreeWidthMm } from '../../../lib/placement/space';
import { getItemWall, WALLS } from '../../../lib/placement/walls';
import { getWarningKey, listPlacementWarnings } from '../../../lib/placement/warnings';
import { OBSTACLE_TYPES } from '../../../lib/rooms/obstacleTypes';
import { listWorktops } from '../../../lib/rooms/worktops';
import { createI18n } from '../../../locales';
import { getSettings } from '../../../repositories/settings';
import {
  addTestItem,
  buildTestDesign,
  matchUserError,
  SQUARE_ROOM,
} from '../../support/buildDesigns';
import { createTestDatabase } from '../../support/createTestDatabase';

const GALLEY = { widthMm: 3120, depthMm: 1850, heightMm: 2620 };

let settings;
// Every result of fillTestWall counts as accepted. The ids are random, so no test sees another's.
const proposals = [];

beforeAll(async () => {
  settings = await (await createTestDatabase()).runQuery(getSettings);
});

function fillTestWall(design, wall = 'back', options = {}) {
  const allOptions = { ...getDefaultFillOptions(design, wall), ...options };
  const filledDesign = fillWall(design, wall, allOptions, {
    settings,
    createId: randomUUID,
    proposals,
  });
  proposals.push(differenceBy(filledDesign.modules, design.modules, 'id'));
  return filledDesign;
}

function findFixture({ modules }, type) {
  return modules.find((module) => getModuleTraits(module).fixtureType === type);
}

describe('a kitchen on an empty wall', () => {
  let design;

  beforeAll(() => {
    design = fillTestWall(buildTestDesign(GALLEY, []));
  });

  test('has one door width', () => {
    const doors = design.modules.flatMap(({ parts }) => parts.filter(isFrontPart));

    expect(new Set(doors.map(({ widthMm }) => widthMm))).toEqual(new Set([428]));
  });

  test('has a filler at each end of both rows', () => {
    expect(
      design.modules.flatMap(({ parts }) => parts.filter(({ role }) => role === 'filler')),
    ).toHaveLength(4);
  });

  test('has one worktop from wall to wall', () => {
    expect(listWorktops(design)).toMatchObject([{ lengthMm: 3120 }]);
  });

  test('leaves nothing to fill', () => {
    expect(() => fillTestWall(design)).toThrow(matchUserError('design.errors.nothingToFill'));
  });
});

test.each([300, 1500, 2700])('the sink covers a water point at %i mm', (alongWallMm) => {
  const design = fillTestWall(
    buildTestDesign(GALLEY, [{ type: 'water', position: { alongWallMm } }]),
  );

  expect(isInside(getItemBox(design.obstacles[0]), getItemBox(findFixture(design, 'sink')))).toBe(
    true,
  );
});

test('the microwave niche takes the end of the wall that has space for it', () => {
  const emptyDesign = buildTestDesign(GALLEY, [{ type: 'window', position: { alongWallMm: 400 } }]);

  const { modules } = fillTestWall(emptyDesign, 'back', { hasMicrowave: true, hasCooktop: false });

  const niches = modules.filter(({ presetKey }) => presetKey === 'microwaveNiche');
  expect(niches.map(getItemBox)).toMatchObject([{ minX: 3120 - 670, maxX: 3120 }]);
});

test('a room with a stove gets no cooktop', () => {
  expect(
    findFixture(fillTestWall(buildTestDesign(GALLEY, [{ type: 'stove' }])), 'cooktop'),
  ).toBeUndefined();
});

test.each([[['left']], [[]]])(
  'a side run leaves no gap after a wall with the corners %j',
  (cornerSides) => {
    const design = fillTestWall(buildTestDesign(SQUARE_ROOM, []), 'back', { cornerSides });

    expect(getFreeWidthMm(fillTestWall(design, 'left'), 'left')).toBe(0);
  },
);

test('the cooktop is neither beside the sink nor under the window', () => {
  const design = fillTestWall(buildTestDesign(GALLEY, [{ type: 'window' }]));

  const { maxX } = getItemBox(findFixture(design, 'cooktop'));
  expect(maxX).toBeLessThan(getItemBox(design.obstacles[0]).minX);
  expect(maxX).toBeLessThan(getItemBox(findFixture(design, 'sink')).minX);
});

test('a new cooktop raises an earlier wall cabinet over it', () => {
  const design = buildTestDesign(GALLEY, [{ kind: 'wall', position: { alongWallMm: 1800 } }]);

  expect(listPlacementWarnings(fillTestWall(design))).toEqual([]);
});

describe('a U-shaped kitchen', () => {
  const ROOM = { widthMm: 2400, depthMm: 2800, heightMm: 2600 };
  const fillWalls = (design, walls) =>
    walls.reduce((result, wall) => fillTestWall(result, wall), design);

  describe.each([[['back', 'left', 'right']], [['left', 'right', 'back']]])(
    'filled as %j',
    (walls) => {
      let design;

      beforeAll(() => {
        design = fillWalls(buildTestDesign(ROOM, [{ type: 'window' }]), walls);
      });

      test('has no gap in its corners', () => {
        expect(walls.map((wall) => getFreeWidthMm(design, wall))).toEqual([0, 0, 0]);
      });

      test('has no front that cannot open', () => {
        expect(listPlacementWarnings(design)).toEqual([]);
      });

      test('has the sink under the window and the cooktop on a side wall', () => {
        expect(getItemWall(findFixture(design, 'sink'))).toBe('back');
        expect(getItemWall(findFixture(design, 'cooktop'))).not.toBe('back');
      });
    },
  );

  function listLeftWallNotes(design) {
    const options = getDefaultFillOptions(design, 'left');
    return listFillNotes(createI18n('en').t, design, fillTestWall(design, 'left'), 'left', options);
  }

  test('says which wall it divides again, and where the cooktop goes', () => {
    const [, ...notes] = listLeftWallNotes(fillTestWall(buildTestDesign(ROOM, [])));

    expect(notes).toEqual([
      'To close the corner, it also redivides: back wall.',
      'The cooktop moves to the left wall.',
    ]);
  });

  test('names the module for which a corner stays empty', () => {
    expect(listLeftWallNotes(buildTestDesign(ROOM, [{ kind: 'drawerBank' }]))).toContain(
      'The corner stays empty so that these can open: 1 Drawer bank.',
    );
  });

  test('closes a corner that has a column', () => {
    const design = fillWalls(buildTestDesign(ROOM, [{ type: 'column' }]), ['back', 'left']);

    expect(design.modules.filter(({ presetKey }) => presetKey === 'cornerBase')).toHaveLength(1);
    expect(listPlacementWarnings(design)).toEqual([]);
  });

  test('continues the overhead boxes of an earlier run', () => {
    const design = buildTestDesign(ROOM, [{ presetKey: 'overheadBox' }]);

    expect(getDefaultFillOptions(design, 'left').hasOverheadBoxes).toBe(true);
  });

  test('has a new fridge at the front end of a side wall', () => {
    const { obstacles } = buildTestDesign(ROOM, [{ type: 'fridge', wall: 'right' }]);

    expect(getItemBox(obstacles[0]).maxZ).toBe(2800 - 50);
  });

  test('keeps the glass doors of an earlier run', () => {
    const design = fillTestWall(buildTestDesign(ROOM, []));
    const glazedModule = changeOptions(design.modules.at(-1), { frontStyle: 'glass' });

    const { modules } = fillTestWall(setItems(design, [glazedModule]), 'left');

    expect(modules).toContain(glazedModule);
  });

  test('keeps the modules of a run that was built by hand', () => {
    const kinds = ['base', 'base', 'drawerBank', 'drawerBank'];
    const design = buildTestDesign(
      ROOM,
      kinds.map((kind) => ({ kind, widthMm: 600 })),
    );

    const { modules } = fillTestWall(design, 'left');

    expect(modules).toEqual(expect.arrayContaining(design.modules.slice(2)));
  });

  test('keeps a typed depth in an earlier run', () => {
    const design = fillTestWall(buildTestDesign(ROOM, []));
    const { id } = design.modules.at(-1);

    const { modules } = fillTestWall(resizeItem(design, id, { axis: 'z', sizeMm: 280 }), 'left');

    expect(modules).toContainEqual(expect.objectContaining({ id, depthMm: 280 }));
  });

  test('keeps a gap that was made in an earlier run', () => {
    const fullDesign = fillTestWall(buildTestDesign(ROOM, []));
    const design = deleteItem(fullDesign, findFixture(fullDesign, 'cooktop').id);

    expect(getFreeWidthMm(fillTestWall(design, 'left'), 'back')).toBe(
      getFreeWidthMm(design, 'back'),
    );
  });

  test('makes an edited run blind by narrowing the neighbour of its corner module', () => {
    const design = buildTestDesign(ROOM, [{ widthMm: 800 }, { widthMm: 900 }]);

    const { modules } = fillTestWall(design, 'left');

    expect(modules.slice(0, 2).map(({ widthMm }) => widthMm)).toEqual([
      618 + 455,
      1700 - 618 - 455,
    ]);
  });
});

test('a base does not continue the materials of an overhead box', () => {
  const design = buildTestDesign(GALLEY, [
    {},
    { presetKey: 'overheadBox', constructionOptions: { frontFinish: 'woodgrain' } },
  ]);

  expect(findFixture(fillTestWall(design), 'sink').constructionOptions.frontFinish).toBe('white');
});

test('a wardrobe is as wide as the wall less its two fillers', () => {
  const { modules } = fillTestWall(buildTestDesign({ ...GALLEY, widthMm: 2500 }, []), 'back', {
    layout: 'wardrobe',
  });

  expect(modules).toMatchObject([{ xMm: 50, widthMm: 2400 }]);
});

test('filling any walls of any room causes no warning but a suggested cover', () => {
  const roomArbitrary = fc.record({
    widthMm: fc.integer({ min: 1800, max: 5000 }),
    depthMm: fc.integer({ min: 1800, max: 5000 }),
    heightMm: fc.integer({ min: 2400, max: 2900 }),
  });
  const wallArbitrary = fc.constantFrom(...WALLS);
  const obstaclesArbitrary = fc.array(
    fc.record({ type: fc.constantFrom(...Object.keys(OBSTACLE_TYPES)), wall: wallArbitrary }),
    { maxLength: 8 },
  );
  const fillArbitrary = fc.record({
    wall: wallArbitrary,
    layout: fc.constantFrom('kitchen', 'kitchen', 'wardrobe'),
    hasOverheadBoxes: fc.boolean(),
    hasMicrowave: fc.boolean(),
    hasSlidingDoors: fc.boolean(),
    cornerSides: fc.subarray(['left', 'right']),
  });
  let filledWallCount = 0;

  fc.assert(
    fc.property(
      roomArbitrary,
      obstaclesArbitrary,
      fc.tuple(fillArbitrary, fillArbitrary),
      (room, obstacles, fills) => {
        const emptyDesign = obstacles.reduce(
          (design, obstacle) => attemptEdit(() => addTestItem(design, obstacle)) ?? design,
          buildTestDesign(room, []),
        );
        const filledDesign = fills.reduce((design, { wall, ...options }) => {
          const nextDesign = attemptEdit(() => fillTestWall(design, wall, options));
          if (nextDesign) filledWallCount += 1;
          return nextDesign ?? design;
        }, emptyDesign);

        const [warnings, knownWarnings] = [filledDesign, emptyDesign].map(listPlacementWarnings);
        const newTypes = differenceBy(warnings, knownWarnings, getWarningKey).map(
          ({ type }) => type,
        );
        expect(without(newTypes, 'cover')).toEqual([]);
        expect(
          filledDesign.modules.flatMap((module) => listModuleWarnings(module, settings)),
        ).toEqual([]);
      },
    ),
    { numRuns: 30 },
  );

  expect(filledWallCount).toBeGreaterThan(35);
});
