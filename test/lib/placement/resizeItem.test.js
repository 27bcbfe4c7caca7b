import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { findMinimumMm } from '../../../lib/furniture/minimumSize';
import { changePart } from '../../../lib/placement/partDrags';
import { replaceItem, replaceModules } from '../../../lib/placement/replaceItem';
import { createResizeDrag } from '../../../lib/placement/resizeDrag';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { WALLS } from '../../../lib/placement/walls';
import {
  buildTestDesign,
  getPosition,
  listWallDistances,
  matchUserError,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

function setWidth(design, moduleId, sizeMm) {
  return resizeItem(design, moduleId, { axis: 'x', sizeMm });
}

describe('a typed width', () => {
  test.each(WALLS)('pushes the neighbours along the %s wall', (wall) => {
    const design = buildTestDesign(SQUARE_ROOM, [{ wall }, { wall }, { wall }]);

    expect(listWallDistances(setWidth(design, 'm1', 800))).toEqual([0, 800, 1400]);
  });

  test('keeps the identity of the modules that it does not reach', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{}, { position: { alongWallMm: 800 } }]);

    expect(setWidth(design, 'm1', 800).modules[1]).toBe(design.modules[1]);
  });

  test('grows the other way at the end of the wall', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { position: { alongWallMm: 1700 } },
      { position: { alongWallMm: 2300 } },
    ]);

    expect(listWallDistances(setWidth(design, 'm2', 900))).toEqual([1500, 2100]);
  });

  test('is refused, naming the free width, when the wall is too short', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{}, {}]);

    expect(() => setWidth(design, 'm1', 2401)).toThrow(
      matchUserError('design.errors.noWidth', { freeMm: 2400 }),
    );
  });

  test('does not push the run on another wall', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      {},
      { wall: 'right', position: { alongWallMm: 0 } },
    ]);

    expect(() => setWidth(design, 'm1', 2500)).toThrow(
      matchUserError('design.errors.noWidth', { freeMm: 3000 - 568 }),
    );
  });

  test('keeps a fridge housing centred', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 2000 }, { kind: 'fridge' }]);

    expect(getPosition(setWidth(design, 'm2', 800), 'm2').alongWallMm).toBe(2100);
  });
});

describe('a typed height', () => {
  test('moves a panel down from the ceiling', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'panel' }]);

    expect(
      getPosition(resizeItem(design, 'm1', { axis: 'y', sizeMm: 2400 }), 'm1').aboveFloorMm,
    ).toBe(300);
  });

  test('is refused when a wall module hangs above', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{}, { kind: 'wall' }]);

    expect(() => resizeItem(design, 'm1', { axis: 'y', sizeMm: 1400 })).toThrow(
      matchUserError('design.errors.noHeight', { neededMm: 1550, freeMm: 1500 }),
    );
  });
});

describe('thicker fronts for a whole L kitchen', () => {
  const THIN_FRONTS = { constructionOptions: { frontThicknessMm: 15 } };
  const KITCHEN = [{ presetKey: 'cornerBase' }, { wall: 'left' }, { wall: 'left' }].map((item) => ({
    ...item,
    ...THIN_FRONTS,
  }));

  function setFrontThickness(design, frontThicknessMm) {
    return replaceModules(
      design,
      design.modules.map((module) => changeOptions(module, { frontThicknessMm })),
    );
  }

  test('move the side run', () => {
    expect(listWallDistances(setFrontThickness(buildTestDesign(SQUARE_ROOM, KITCHEN), 18))).toEqual(
      [0, 568, 1168],
    );
  });

  test('leave no gap when they are made thin again', () => {
    const design = setFrontThickness(buildTestDesign(SQUARE_ROOM, KITCHEN), 18);

    expect(listWallDistances(setFrontThickness(design, 15))).toEqual([0, 565, 1165]);
  });

  test('are refused on a full side wall, naming the module in the way', () => {
    const design = buildTestDesign({ ...SQUARE_ROOM, depthMm: 1765 }, KITCHEN);

    expect(() => setFrontThickness(design, 18)).toThrow(
      matchUserError('design.errors.noDepth', { number: 1, blockerNumber: 2 }),
    );
  });
});

describe('replaceItem', () => {
  test('keeps a base on the floor when a foot is lengthened and reset', () => {
    const selection = { moduleId: 'm1', partKey: 'foot1' };
    const design = changePart(buildTestDesign(SQUARE_ROOM, [{}]), selection, { heightMm: 200 });

    expect(getPosition(changePart(design, selection, { heightMm: 150 }), 'm1').aboveFloorMm).toBe(
      0,
    );
  });

  test('refuses the part after the project’s 20,000th', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{}]);
    const [module] = design.modules;
    const otherRooms = { ...design.otherRooms, partCount: 20000 - module.parts.length };

    expect(() =>
      replaceItem({ ...design, otherRooms }, rebuildModule(module, { leftCover: true })),
    ).toThrow(matchUserError('design.errors.partLimit', { nextCount: 20001 }));
  });

  test('moves a run out of the corner to make space for a new cover', () => {
    const design = buildTestDesign(SQUARE_ROOM, [{}, {}]);

    const { modules } = replaceItem(design, rebuildModule(design.modules[0], { leftCover: true }));

    expect(modules.map(({ xMm }) => xMm)).toEqual([18, 618]);
  });

  test('keeps a panel on the wall when its battens are removed', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { kind: 'panel', constructionOptions: { hasBattens: true } },
    ]);
    const panel = rebuildModule(design.modules[0], { constructionOptions: { hasBattens: false } });

    expect(getPosition(replaceItem(design, panel), 'm1').fromWallMm).toBe(0);
  });
});

describe('a dragged handle', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { position: { alongWallMm: 500 } },
    { position: { alongWallMm: 1400 } },
  ]);

  function dragSide(direction, x) {
    const drag = createResizeDrag(design, 'm1', { axis: 'x', direction });
    return drag.applyStep(drag.getStep({ x, y: 0, z: 0 }, 50)).modules[0];
  }

  test('on the left keeps the right side in position', () => {
    expect(dragSide(-1, -123)).toMatchObject({ xMm: 377, widthMm: 723 });
  });

  test('snaps to the neighbour', () => {
    expect(dragSide(1, 270).widthMm).toBe(900);
  });

  test('stops when the pushed neighbour reaches the wall', () => {
    expect(dragSide(1, 5000)).toMatchObject({ xMm: 500, widthMm: 1900 });
  });

  test('stops at the minimum width', () => {
    expect(dragSide(1, -5000).widthMm).toBe(findMinimumMm(design.modules[0], 'widthMm'));
  });
});
