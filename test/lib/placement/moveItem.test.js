import { createMoveDrag } from '../../../lib/placement/moveDrag';
import { positionItem, rotateItem } from '../../../lib/placement/moveItem';
import { getItemWall } from '../../../lib/placement/walls';
import {
  buildTestDesign,
  getPosition,
  matchUserError,
  OPEN_ROOM,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

const SNAP_DISTANCE_MM = 50;
const TWO_BASES = buildTestDesign(SQUARE_ROOM, [{}, { position: { alongWallMm: 1500 } }]);

function dragFirstModule(design, offset, options) {
  const drag = createMoveDrag(design, 'm1', options);
  return drag.applyStep(drag.getStep({ x: 0, y: 0, z: 0, ...offset }, SNAP_DISTANCE_MM));
}

describe('a drag along the wall', () => {
  test.each([
    ['moves in whole millimetres', 437, 437],
    ['snaps to a neighbour', 860, 900],
    ['stops at a neighbour that it would overlap', 1200, 900],
    ['passes a neighbour once it is nearer to the other side', 1700, 2100],
    ['stops in the corner', 4000, 2400],
  ])('%s', (_, x, expectedMm) => {
    expect(getPosition(dragFirstModule(TWO_BASES, { x }), 'm1')).toEqual({
      alongWallMm: expectedMm,
      aboveFloorMm: 0,
      fromWallMm: 0,
    });
  });

  test('ignores a slight drift away from the wall', () => {
    expect(getPosition(dragFirstModule(TWO_BASES, { x: 400, z: 90 }), 'm1').fromWallMm).toBe(0);
  });

  test('returns the same design when it ends where it started', () => {
    expect(dragFirstModule(TWO_BASES, { x: 20 })).toBe(TWO_BASES);
  });
});

describe('a drag across the floor', () => {
  test.each([
    ['left', { x: -100, z: 1200 }],
    ['right', { x: 2500, z: 1200 }],
    ['front', { x: 1200, z: 2500 }],
  ])('turns the module to face away from the %s wall', (expectedWall, offset) => {
    const design = dragFirstModule(TWO_BASES, offset);

    expect(getItemWall(design.modules[0])).toBe(expectedWall);
    expect(getPosition(design, 'm1').fromWallMm).toBe(0);
  });

  test('has no step at a wall that is shorter than the module', () => {
    const design = buildTestDesign({ ...SQUARE_ROOM, depthMm: 1500 }, [{ widthMm: 1600 }]);

    expect(
      createMoveDrag(design, 'm1').getStep({ x: -200, y: 0, z: 500 }, SNAP_DISTANCE_MM),
    ).toBeNull();
  });

  test('meets no right wall in a room without a width', () => {
    const design = dragFirstModule(buildTestDesign(OPEN_ROOM, [{}]), { x: 5000, z: 1200 });

    expect(design.modules[0]).toMatchObject({ xMm: 5000, zMm: 1200, rotationDeg: 0 });
  });
});

test('a drag up the wall lines a wall module up with the top of a tower', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'wall', yMm: 1200 }, { kind: 'tower' }]);

  expect(
    getPosition(dragFirstModule(design, { y: 270 }, { isOnWall: true }), 'm1').aboveFloorMm,
  ).toBe(1500);
});

test('a base stays on the floor through a drag that drifts upwards', () => {
  const design = dragFirstModule(TWO_BASES, { x: 400, y: 181 }, { isOnWall: true });

  expect(getPosition(design, 'm1')).toMatchObject({ alongWallMm: 400, aboveFloorMm: 0 });
});

describe('a typed position', () => {
  test('does not lift a module off its feet', () => {
    expect(() => positionItem(TWO_BASES, 'm1', { aboveFloorMm: 50 })).toThrow(
      matchUserError('design.errors.standsOnFloor'),
    );
  });

  test('is refused where another module stands', () => {
    expect(() => positionItem(TWO_BASES, 'm1', { alongWallMm: 901 })).toThrow(
      matchUserError('design.errors.overlap', { blockerNumber: 2 }),
    );
  });

  test('is refused outside the room', () => {
    expect(() => positionItem(TWO_BASES, 'm1', { alongWallMm: 2401 })).toThrow(
      matchUserError('design.errors.outsideRoom'),
    );
  });
});

test('rotateItem rotates a module clockwise and keeps it inside the room', () => {
  const design = rotateItem(buildTestDesign(SQUARE_ROOM, [{ widthMm: 1200 }]), 'm1');

  expect(design.modules[0]).toMatchObject({ rotationDeg: 270, zMm: 0 });
});

describe('a low unit dragged in the plan', () => {
  const design = buildTestDesign({ ...SQUARE_ROOM, widthMm: 6000 }, [
    {
      presetKey: 'slattedPanel',
      position: { alongWallMm: 700, aboveFloorMm: 0 },
    },
    { presetKey: 'lowUnit', side: 'front', neighbourId: 'm1' },
  ]);

  test('stays against the slats of the panel behind it', () => {
    const step = createMoveDrag(design, 'm2').getStep({ x: 300, z: 0 }, 80);

    expect(step.values).toEqual({ alongWallMm: 1000, fromWallMm: 51 });
  });

  test('goes beside the panel once its centre has left it', () => {
    const step = createMoveDrag(design, 'm2').getStep({ x: 1500, z: 0 }, 80);

    expect(step.values).toEqual({ alongWallMm: 2500, fromWallMm: 0 });
  });
});
