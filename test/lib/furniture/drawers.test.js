import { changeOptions } from '../../../lib/furniture/changeOptions';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildWithOptions,
  findPart,
  getSize,
  listSizes,
  matchMinimum,
} from './support/inspectParts';

function listSlideLengths({ parts }) {
  const slides = parts.flatMap((part) => part.hardwareItems).filter(({ type }) => type === 'slide');
  return slides.map((slide) => slide.lengthMm);
}

describe('a drawer bank', () => {
  test.each([
    ['front', [497, 177]],
    ['leftSide', [500, 137]],
    ['rightSide', [500, 137]],
    ['frontEnd', [414, 137]],
    ['rearEnd', [414, 137]],
    ['drawerBottom', [428, 484]],
  ])('has a %s of %j in each of its four drawers', (name, expectedSize) => {
    const bank = buildTestModule('drawerBank');

    expect([1, 2, 3, 4].map((number) => getSize(bank, `drawer${number}.${name}`))).toEqual(
      Array(4).fill(expectedSize),
    );
  });

  test.each([
    [281, 250],
    [530, 450],
    [531, 500],
    [550, 500],
    [900, 650],
  ])('%i mm deep has a pair of %i mm slides for each drawer', (depthMm, expectedMm) => {
    expect(listSlideLengths(buildTestModule('drawerBank', { depthMm }))).toEqual(
      Array(4).fill(expectedMm),
    );
  });

  test('is refused when the shortest slide does not fit', () => {
    expect(() => buildTestModule('drawerBank', { depthMm: 280 })).toThrow(
      matchMinimum('depthMm', 281),
    );
  });

  test('has equal fronts when the height does not divide evenly', () => {
    const bank = changeOptions(buildTestModule('drawerBank', { heightMm: 725 }), {
      drawerCount: 6,
    });

    expect(listSizes(bank, 'drawerFront')).toEqual(Array(6).fill([497, 117]));
  });

  test('keeps its boxes 40 mm lower than fronts with a handle groove', () => {
    const bank = buildWithOptions('drawerBank', { handleStyle: 'groove' });

    expect(getSize(bank, 'drawer1.front')).toEqual([497, 152]);
    expect(getSize(bank, 'drawer1.leftSide')).toEqual([500, 112]);
  });

  test("uses the workshop's slide clearance", () => {
    expect(
      getSize(buildWithOptions('drawerBank', { slideClearanceMm: 10 }), 'drawer1.frontEnd'),
    ).toEqual([420, 137]);
  });
});

describe('a spice rack', () => {
  test.each([
    ['front', [197, 717]],
    ['frontUpright', [144, 660]],
    ['tray1', [144, 470]],
    ['tray1.leftRail', [470, 50]],
  ])('has a %s of %j', (name, expectedSize) => {
    expect(getSize(buildTestModule('spiceRack'), `rack.${name}`)).toEqual(expectedSize);
  });

  test.each([
    [15, 15],
    [0, 0],
    [null, 0],
  ])(
    'with railClearanceMm %p draws its rails %i mm above the tray',
    (railClearanceMm, expectedMm) => {
      const drawn = { parts: listDrawnParts(buildTestModule('spiceRack', { railClearanceMm })) };
      const tray = findPart(drawn, 'rack.tray1');

      expect(findPart(drawn, 'rack.tray1.leftRail').yMm - tray.yMm - tray.thicknessMm).toBe(
        expectedMm,
      );
    },
  );

  test('has the same parts at any rail clearance', () => {
    expect(buildTestModule('spiceRack', { railClearanceMm: 100 }).parts).toEqual(
      buildTestModule('spiceRack', { railClearanceMm: 0 }).parts,
    );
  });
});
