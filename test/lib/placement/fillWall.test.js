import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';
import without from 'lodash/without';
import { isFrontPart } from '../../../lib/furniture/drawnParts';
import { getModuleTraits } from '../../../lib/furniture/traits';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { isInside } from '../../../lib/geometry/boxes';
import { fillWall, getDefaultFillOptions } from '../../../lib/placement/fillWall';
import { attemptEdit } from '../../../lib/placement/finishEdit';
import { getItemBox } from '../../../lib/placement/moduleBox';
import { getFreeWidthMm } from '../../../lib/placement/space';
import { WALLS } from '../../../lib/placement/walls';
import { getWarningKey, listPlacementWarnings } from '../../../lib/placement/warnings';
import { OBSTACLE_TYPES } from '../../../lib/rooms/obstacleTypes';
import { listWorktops } from '../../../lib/rooms/worktops';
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

beforeAll(async () => {
  settings = await (await createTestDatabase()).runQuery(getSettings);
});

function fillTestWall(design, wall = 'back', options = {}) {
  const allOptions = { ...getDefaultFillOptions(design, wall), ...options };
  return fillWall(design, wall, allOptions, { settings, createId: randomUUID });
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
