import { changeOptions } from '../../../lib/furniture/changeOptions';
import { createDoors, createDrawers, createShelves } from '../../../lib/furniture/zones/zoneTree';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  buildWithOptions,
  buildWithZone,
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
  listSizes,
} from './support/inspectParts';

function buildSingleBay(zoneFields, widthMm = 900) {
  return buildWithZone('wardrobe', zoneFields, { widthMm });
}

const HANGER_ZONE = { contents: { type: 'hanger', count: 1 } };

test('2700 mm with five 18 mm uprights gives bays of 653, 653, 652 and 652', () => {
  const wardrobe = changeOptions(buildTestModule('wardrobe', { widthMm: 2700 }), {
    carcassThicknessMm: 18,
    bayCount: 4,
  });
  // The fixed shelf over the drawers fills its bay.
  const shelves = wardrobe.parts.filter(({ type }) => type === 'fixedShelf');

  expect(shelves.map((shelf) => shelf.widthMm)).toEqual([653, 653, 652, 652]);
});

describe('a 2694 mm sliding wardrobe', () => {
  const wardrobe = buildPreset('slidingWardrobe', { widthMm: 2694 });

  test('has three bays of 878 mm', () => {
    expect(
      [1, 2, 3].map((number) => findPart(wardrobe, `bay${number}.fixedShelf1`).widthMm),
    ).toEqual([878, 878, 878]);
  });

  test('has three doors of 918 × 2397', () => {
    expect(listSizes(wardrobe, 'door')).toEqual(Array(3).fill([918, 2397]));
  });

  test('has door lanes 5 and 33 mm in front of the carcass', () => {
    expect(listRoleParts(wardrobe, 'door').map((door) => door.zMm - wardrobe.depthMm)).toEqual([
      5, 33, 5,
    ]);
  });

  test('stops each outer door where it meets the other door of its lane', () => {
    expect(listRoleParts(wardrobe, 'door').map((door) => door.motion.travelMm)).toEqual([
      858, 888, -858,
    ]);
  });

  test('has one back for each bay, joined behind the dividers', () => {
    expect(listSizes(wardrobe, 'back')).toEqual([
      [893, 2384],
      [893, 2384],
      [892, 2384],
    ]);
  });

  test('has a plinth cross member at each end and under each divider', () => {
    const crossMembers = wardrobe.parts.filter(({ type }) => type === 'crossMember');

    expect(crossMembers).toMatchObject(
      [0, 893, 1786, 2679].map((xMm) => ({ xMm, widthMm: 490, heightMm: 100 })),
    );
  });

  test.each([
    [3, 'slidingKit'],
    [2, 'slidingTrack'],
    [6, 'straightener'],
    [3, 'rod'],
    [6, 'rodSupport'],
    [9, 'slide'],
    [0, 'hinge'],
  ])('has %i of the hardware type %s', (expectedCount, type) => {
    expect(countHardwareType(wardrobe, type)).toBe(expectedCount);
  });
});

test('a top longer than the sheet is split over a divider', () => {
  const wardrobe = buildTestModule('wardrobe', { widthMm: 3600 });

  expect(listSizes(wardrobe, 'top')).toEqual([
    [2682, 580],
    [888, 580],
  ]);
  expect(findPart(wardrobe, 'top.piece2').xMm - findPart(wardrobe, 'divider3').xMm).toBe(8);
});

test('paired doors with a handle groove keep their width and close the wardrobe', () => {
  const wardrobe = buildWithOptions('wardrobe', { handleStyle: 'groove' });

  expect(listRoleParts(wardrobe, 'door')).toMatchObject(
    [1, 451, 901, 1351].map((xMm) => ({ xMm, widthMm: 447, heightMm: 2397 })),
  );
});

test('a rod is 5 mm shorter than its bay', () => {
  expect(findPart(buildSingleBay(HANGER_ZONE), 'hanger1').hardwareItems).toContainEqual({
    type: 'rod',
    lengthMm: 865,
    qty: 1,
  });
});

test('a rod hangs 60 mm below the upper shelf', () => {
  const wardrobe = buildTestModule('wardrobe');
  const rod = findPart(wardrobe, 'bay1.hanger1');

  expect(findPart(wardrobe, 'bay1.shelf1').yMm - rod.yMm - rod.heightMm).toBe(60);
});

test('a rod over 1000 mm has a third support', () => {
  expect(countHardwareType(buildSingleBay(HANGER_ZONE, 1036), 'rodSupport')).toBe(3);
});

test('a shoe shelf is 300 mm deep', () => {
  const wardrobe = buildSingleBay({ contents: { ...createShelves(1), style: 'shoe' } });

  expect(getSize(wardrobe, 'shoeShelf1')).toEqual([869, 300]);
});

test('drawers behind a single door have a 50 mm spacer on the hinge side only', () => {
  const wardrobe = buildSingleBay(
    { front: createDoors(null, 'right'), contents: createDrawers(1) },
    600,
  );

  expect(findPart(wardrobe, 'drawer1.front')).toMatchObject({ xMm: 16, widthMm: 517 });
});

test('drawers in a single bay behind sliding doors are refused', () => {
  expect(() =>
    buildSingleBay({ front: { type: 'sliding', count: null }, contents: createDrawers(1) }),
  ).toThrow('drawersBehindSlidingDoors');
});
