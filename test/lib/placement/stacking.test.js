import { getModuleBox } from '../../../lib/placement/moduleBox';
import { positionItem } from '../../../lib/placement/moveItem';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import { listWorktops } from '../../../lib/rooms/worktops';
import {
  buildTestDesign,
  getPosition,
  listWallDistances,
  matchUserError,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

const WALL_CABINET = { kind: 'wall', widthMm: 1000 };
const ABOVE_FIRST = { side: 'above', neighbourId: 'm1' };
const BELOW_FIRST = { side: 'below', neighbourId: 'm1' };

function getLastBox(items) {
  return getModuleBox(buildTestDesign(SQUARE_ROOM, items).modules.at(-1));
}

describe('an overhead box over a full row', () => {
  const FULL_ROW = [WALL_CABINET, WALL_CABINET, WALL_CABINET];
  const OVER_SECOND = { presetKey: 'overheadBox', side: 'above', neighbourId: 'm2' };

  test('takes the width and depth of the cabinet below it', () => {
    expect(getLastBox([...FULL_ROW, OVER_SECOND])).toEqual({
      minX: 1000,
      maxX: 2000,
      minY: 2200,
      maxY: 2600,
      minZ: 0,
      maxZ: 368,
    });
  });

  test('reaches the ceiling on request', () => {
    expect(getLastBox([...FULL_ROW, { ...OVER_SECOND, fillsToCeiling: true }]).maxY).toBe(2700);
  });

  test('stops under a beam', () => {
    expect(
      getLastBox([{ type: 'beam' }, ...FULL_ROW, { ...OVER_SECOND, fillsToCeiling: true }]).maxY,
    ).toBe(2400);
  });

  test('goes onto the next free cabinet without a selection', () => {
    const box = { presetKey: 'overheadBox' };

    expect(getLastBox([...FULL_ROW, box, box])).toMatchObject({ minX: 1000, minY: 2200 });
  });
});

test.each([
  ['stands on a low niche', { presetKey: 'openWall', heightMm: 250, yMm: 1050 }, 1300],
  ['keeps its usual height over a vanity', { presetKey: 'vanity' }, 1200],
])('a mirror cabinet %s', (_, lowerModule, expectedMm) => {
  expect(getLastBox([lowerModule, { presetKey: 'mirrorCabinet', ...ABOVE_FIRST }]).minY).toBe(
    expectedMm,
  );
});

test('a base below a wall cabinet takes its width and stands on the floor', () => {
  expect(getLastBox([WALL_CABINET, BELOW_FIRST])).toMatchObject({ minX: 0, maxX: 1000, minY: 0 });
});

describe('a pedestal under a desk', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { presetKey: 'desk', widthMm: 1600 },
    { kind: 'drawerBank', ...BELOW_FIRST },
  ]);

  test('stands against the inside of its right side, with no warning', () => {
    expect([getPosition(design, 'm2').alongWallMm, listPlacementWarnings(design)]).toEqual([
      1600 - 15 - 500,
      [],
    ]);
  });

  test('has no worktop', () => {
    expect(listWorktops(design)).toEqual([]);
  });

  test('can be moved up to the other side but not into it', () => {
    expect(listWallDistances(positionItem(design, 'm2', { alongWallMm: 15 }))).toEqual([0, 15]);
    expect(() => positionItem(design, 'm2', { alongWallMm: 14 })).toThrow(
      matchUserError('design.errors.overlap', { blockerNumber: 1 }),
    );
  });

  test('cannot grow through the top', () => {
    expect(() => resizeItem(design, 'm2', { axis: 'y', sizeMm: 700 })).toThrow(
      matchUserError('design.errors.noHeight', { blockerNumber: 1 }),
    );
  });

  test('moves with the desk', () => {
    expect(listWallDistances(positionItem(design, 'm1', { alongWallMm: 300 }))).toEqual([
      300, 1385,
    ]);
  });

  test('stays under the desk when that is narrowed', () => {
    expect(listWallDistances(resizeItem(design, 'm1', { axis: 'x', sizeMm: 1200 }))).toEqual([
      0, 685,
    ]);
  });

  test('keeps the desk from being lowered onto it', () => {
    expect(() => resizeItem(design, 'm1', { axis: 'y', sizeMm: 700 })).toThrow(
      matchUserError('design.errors.overlap', { blockerNumber: 2 }),
    );
  });
});

test.each([
  ['before', [{ type: 'fridge', position: { alongWallMm: 1150 } }, { kind: 'fridge' }]],
  ['after', [{ kind: 'fridge' }, { type: 'fridge' }]],
])('a fridge that is added %s its housing stands in the middle of it', (_, items) => {
  const design = buildTestDesign(SQUARE_ROOM, items);

  expect(['m1', 'o1'].map((id) => getPosition(design, id).alongWallMm)).toEqual([1050, 1150]);
});
