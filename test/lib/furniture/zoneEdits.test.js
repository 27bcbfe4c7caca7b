import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import {
  changeFront,
  divideFront,
  extendFront,
  setContents,
  setDrawerHeight,
  setFront,
} from '../../../lib/furniture/zones/fittingEdits';
import { findDividerAt, listLayouts } from '../../../lib/furniture/zones/layOutZones';
import {
  equalizeZones,
  limitDividerPosition,
  mergeZone,
  moveDivider,
  resizeZone,
  splitZone,
} from '../../../lib/furniture/zones/zoneEdits';
import { listZones } from '../../../lib/furniture/zones/zoneTree';
import { getLength } from '../../../lib/geometry/boxes';
import { matchUserError } from '../../support/buildDesigns';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  countHardwareType,
  editLabelledPart,
  findPart,
  listRoleParts,
  listSizes,
  listZoneIds,
} from './support/inspectParts';

const wardrobe = buildTestModule('wardrobe', { widthMm: 2400 });
const base = buildTestModule('base');
const [hangerId] = listZoneIds(wardrobe, 'hanger');
const bayIds = listZoneIds(wardrobe, 'doors');

function listBayWidths(module) {
  return listLayouts(module)[0].children.map(({ opening }) => getLength(opening, 'x'));
}

function listLeafIds(module) {
  return listZones(module.interior.rootZone)
    .filter(({ split }) => !split)
    .map(({ id }) => id);
}

function findDividerId(module, zoneId, side) {
  return findDividerAt(
    listLayouts(module).find(({ zone }) => zone.id === zoneId),
    side,
  ).id;
}

describe('sizing', () => {
  const unequal = resizeZone(resizeZone(wardrobe, bayIds[0], 'x', 900), bayIds[1], 'x', 500);

  test('typed bays leave the rest to the others', () => {
    expect(listBayWidths(unequal)).toEqual([900, 500, 940]);
  });

  test('the doors of unequal bays meet on the centres of the dividers', () => {
    expect(listRoleParts(unequal, 'door').map(({ xMm, widthMm }) => [xMm, widthMm])).toEqual([
      [1, 458],
      [462, 458],
      [924, 512],
      [1439, 478],
      [1920, 478],
    ]);
  });

  test('typing the last free bay takes the difference from its neighbour', () => {
    expect(listBayWidths(resizeZone(unequal, bayIds[2], 'x', 840))).toEqual([900, 600, 840]);
  });

  test('a wider module keeps its edited bays and widens the free one', () => {
    expect(listBayWidths(rebuildModule(unequal, { widthMm: 3000 }))).toEqual([900, 500, 1540]);
  });

  test('siblings can be made equal again', () => {
    expect(
      listBayWidths(equalizeZones(unequal, wardrobe.interior.rootZone.id, 'openings')),
    ).toEqual([780, 780, 780]);
  });

  test('a typed width is that of the opening, also between equal fronts', () => {
    const wideBase = buildTestModule('base', { widthMm: 1601 });

    expect(listBayWidths(resizeZone(wideBase, listLeafIds(wideBase)[1], 'x', 500))).toEqual([
      1056, 500,
    ]);
  });

  test('a moved divider changes only the bays beside it', () => {
    const moved = moveDivider(wardrobe, findDividerId(wardrobe, bayIds[0], 'right'), 915);

    expect(listBayWidths(moved)).toEqual([900, 660, 780]);
  });

  test('a moved shelf also moves its hanger', () => {
    const moved = moveDivider(wardrobe, findDividerId(wardrobe, hangerId, 'top'), 1650);

    expect(['bay1.shelf1', 'bay1.hanger1'].map((label) => findPart(moved, label).yMm)).toEqual([
      1650, 1560,
    ]);
  });

  test('a shelf that leaves a hanger too little height is refused with the cause', () => {
    expect(() => moveDivider(wardrobe, findDividerId(wardrobe, hangerId, 'top'), 1169)).toThrow(
      'noSpaceFor.hanger',
    );
  });

  test('a dragged shelf stops where its hanger still has 600 mm', () => {
    expect(limitDividerPosition(wardrobe, findDividerId(wardrobe, hangerId, 'top'), 0)).toBe(1170);
  });

  test('drawers can differ in height', () => {
    const bank = buildTestModule('drawerBank');
    const edited = setDrawerHeight(bank, bank.interior.rootZone.id, 3, 300);

    expect(listRoleParts(edited, 'drawerFront').map((front) => front.heightMm)).toEqual([
      137, 137, 137, 297,
    ]);
  });
});

describe('splitting and merging', () => {
  const wideBase = editLabelledPart(buildTestModule('base', { widthMm: 800 }), 'shelf1', {
    heightMm: 300,
  });
  const divided = splitZone(wideBase, listLeafIds(wideBase)[0], 'x');

  test('a divider leaves the doors over both halves', () => {
    expect(listRoleParts(divided, 'door')).toEqual(listRoleParts(wideBase, 'door'));
  });

  test('a divider leaves an edited shelf on its left and adds one on its right', () => {
    expect(listSizes(divided, 'shelf')).toEqual([
      [377, 300],
      [376, 509],
    ]);
  });

  test('merging the new half restores the parts', () => {
    expect(mergeZone(divided, listLeafIds(divided)[1]).parts).toEqual(wideBase.parts);
  });

  test('a removed zone gives its height to its neighbour, and nothing else moves', () => {
    const merged = mergeZone(wardrobe, listZoneIds(wardrobe, 'drawers')[0]);
    const isOfDrawers = ({ label }) => /^bay1\.(drawer|fixedShelf|\w+Spacer)/.test(label);

    expect(merged.parts).toEqual(wardrobe.parts.filter((part) => !isOfDrawers(part)));
  });
});

describe('contents and fronts', () => {
  const shelved = splitZone(base, listLeafIds(base)[0], 'y');
  const [upperId, lowerId] = listLeafIds(shelved);

  test('drawers in a base take the place of that part of its door', () => {
    const edited = setContents(shelved, lowerId, 'drawers');

    expect(edited.parts.filter(({ motion }) => motion)).toMatchObject([
      { type: 'door', heightMm: 470, zMm: 550 },
      { type: 'drawerFront', heightMm: 244, zMm: 550 },
    ]);
  });

  test('drawers in a wardrobe stay behind its doors', () => {
    const edited = setContents(wardrobe, hangerId, 'drawers');

    expect(listRoleParts(edited, 'door')).toEqual(listRoleParts(wardrobe, 'door'));
    expect(countHardwareType(edited, 'slide')).toBe(9 + 4);
  });

  test('an oven gets a ventilation gap', () => {
    const edited = setContents(base, listLeafIds(base)[0], 'oven');

    expect(findPart(edited, 'bottom').zMm).toBe(50);
  });

  test('a door can be divided into one for each zone, and extended over both again', () => {
    const divided = divideFront(shelved, listZoneIds(shelved, 'doors')[0]);

    expect(listSizes(divided, 'door')).toEqual([
      [597, 470],
      [597, 244],
    ]);
    expect(extendFront(divided, upperId, 1).parts).toEqual(shelved.parts);
  });

  test('a door over two of three zones leaves the shelves where they were', () => {
    const open = buildPreset('openWardrobe', { widthMm: 600 });
    const [topId] = listLeafIds(open);
    const closed = extendFront(setFront(open, topId, 'doors'), topId, 1);

    expect(listRoleParts(closed, 'door')).toMatchObject([{ yMm: 556, heightMm: 1842 }]);
    expect(listRoleParts(closed, 'shelf').map(({ yMm }) => yMm)).toEqual([1970, 555]);
  });

  test('drawers in the place of a pair of doors leave the divider where it was', () => {
    const wideBase = buildTestModule('base', { widthMm: 1600 });
    const edited = setContents(wideBase, listLeafIds(wideBase)[0], 'drawers');

    expect(findPart(edited, 'divider1').xMm).toBe(792);
  });

  test('a fixed panel over drawers is refused', () => {
    expect(() => setFront(wardrobe, bayIds[0], 'fixed')).toThrow('drawersBehindPanel');
  });
});

describe('a low flap in a cabinet without a bottom', () => {
  const desk = buildPreset('desk');
  const zoneId = desk.interior.rootZone.id;
  const closedDesk = setFront(desk, zoneId, 'flap');

  test('is hinged at the top', () => {
    expect(closedDesk.interior.rootZone.front.hingeEdge).toBe('top');
  });

  test('cannot be hinged at the bottom', () => {
    expect(() => changeFront(closedDesk, zoneId, { hingeEdge: 'bottom' })).toThrow(
      matchUserError('furniture.errors.noSpaceFor.flapWithoutBottom'),
    );
  });
});
