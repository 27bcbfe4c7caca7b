import { buildTestModule } from '../../support/seedRecords';
import {
  buildWithOptions,
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
  listSizes,
} from './support/inspectParts';

function buildSingleBay(bay, { widthMm = 900, ...options } = {}) {
  return buildWithOptions('wardrobe', { bays: [bay], ...options }, { widthMm });
}

test('2700 mm with five 18 mm uprights gives bays of 653, 653, 652 and 652', () => {
  const wardrobe = buildWithOptions(
    'wardrobe',
    { carcassThicknessMm: 18, bays: Array(4).fill({ drawerCount: 1 }) },
    { widthMm: 2700 },
  );

  // The fixed shelf over the drawers fills its bay.
  expect(listRoleParts(wardrobe, 'shelf').map((shelf) => shelf.widthMm)).toEqual([
    653, 653, 652, 652,
  ]);
});

describe('a 2694 mm sliding wardrobe', () => {
  const wardrobe = buildWithOptions('wardrobe', { variant: 'sliding' }, { widthMm: 2694 });

  test('has three bays of 878 mm', () => {
    expect([1, 2, 3].map((number) => findPart(wardrobe, `bay${number}.drawerTop`).widthMm)).toEqual(
      [878, 878, 878],
    );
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
    const crossMembers = wardrobe.parts.filter(({ key }) => key.startsWith('crossMember'));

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

test('each bay has its own contents', () => {
  const { parts } = buildWithOptions('wardrobe', {
    variant: 'open',
    bays: [{ hangerCount: 2 }, { shelfCount: 1, shoeShelfCount: 1 }],
  });

  expect(parts.map((part) => part.key).filter((key) => key.startsWith('bay'))).toEqual([
    'bay1.hanger1',
    'bay1.hanger2',
    'bay2.shelf1',
    'bay2.shoeShelf1',
  ]);
});

test('a rod is 5 mm shorter than its bay', () => {
  expect(findPart(buildSingleBay({ hangerCount: 1 }), 'bay1.hanger1').hardwareItems).toContainEqual(
    { type: 'rod', lengthMm: 865, qty: 1 },
  );
});

test('a rod hangs 60 mm below the upper shelf', () => {
  const wardrobe = buildSingleBay({ hangerCount: 1, shelfCount: 1 });
  const rod = findPart(wardrobe, 'bay1.hanger1');

  expect(findPart(wardrobe, 'bay1.shelf1').yMm - rod.yMm - rod.heightMm).toBe(60);
});

test('a rod over 1000 mm has a third support', () => {
  expect(
    countHardwareType(buildSingleBay({ hangerCount: 1 }, { widthMm: 1036 }), 'rodSupport'),
  ).toBe(3);
});

test('a shoe shelf is 300 mm deep', () => {
  expect(getSize(buildSingleBay({ shoeShelfCount: 1 }), 'bay1.shoeShelf1')).toEqual([869, 300]);
});

test('drawers behind a single door have a 50 mm spacer on the hinge side only', () => {
  const wardrobe = buildSingleBay({ drawerCount: 1 }, { widthMm: 600, hingeSide: 'right' });

  expect(findPart(wardrobe, 'bay1.drawer1.front')).toMatchObject({ xMm: 16, widthMm: 517 });
});

test('drawers in a single bay behind sliding doors are refused', () => {
  expect(() => buildSingleBay({ drawerCount: 1 }, { variant: 'sliding' })).toThrow(
    'drawersBehindSlidingDoors',
  );
});
