import { listFixes } from '../../../lib/placement/fixes';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import {
  addTestItem,
  buildTestDesign,
  getPosition,
  listWallDistances,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

const BED = { type: 'bed' };
const HEADBOARD = { presetKey: 'headboard' };
const NIGHTSTAND = { presetKey: 'floatingNightstand' };
const DESK = { presetKey: 'desk', widthMm: 1600 };
const SHELF = { presetKey: 'floatingShelf' };
const DRAIN = { type: 'drain' };
const VANITY = { presetKey: 'vanity' };

function buildRoom(...descriptions) {
  return buildTestDesign(SQUARE_ROOM, descriptions);
}

// The bed is 1580 wide, so it stands from 710 to 2290 and keeps 50 free at each side.
describe('in a bedroom', () => {
  test('a headboard is centred on the bed', () => {
    expect(buildRoom(BED, HEADBOARD).modules).toMatchObject([{ xMm: 660, widthMm: 1680 }]);
  });

  test.each([
    ['before', [BED, HEADBOARD]],
    ['after', [HEADBOARD, BED]],
  ])('a bed that is added %s its headboard stands against it', (_, descriptions) => {
    expect(getPosition(buildRoom(...descriptions), 'o1')).toMatchObject({
      alongWallMm: 710,
      fromWallMm: 15 + 18,
    });
  });

  test('two nightstands take one side of the bed each', () => {
    expect(listWallDistances(buildRoom(BED, NIGHTSTAND, NIGHTSTAND))).toEqual([660 - 450, 2340]);
  });

  test('without a bed, they take one side of the headboard each', () => {
    expect(listWallDistances(buildRoom(HEADBOARD, NIGHTSTAND, NIGHTSTAND))).toEqual([
      660, 210, 2340,
    ]);
  });

  test('a nightstand hangs on a headboard that reaches behind it', () => {
    const wideDesign = resizeItem(buildRoom(BED, HEADBOARD), 'm1', { axis: 'x', sizeMm: 2700 });

    expect(getPosition(addTestItem(wideDesign, NIGHTSTAND), 'm2')).toMatchObject({
      alongWallMm: 210,
      fromWallMm: 33,
    });
  });
});

describe('in an office', () => {
  test('a pedestal stands under the right end of the desk', () => {
    expect(listWallDistances(buildRoom(DESK, { presetKey: 'pedestal' }))).toEqual([
      0,
      1600 - 15 - 400,
    ]);
  });

  test('floating shelves are stacked over the desk', () => {
    expect(buildRoom(DESK, SHELF, SHELF).modules.slice(1)).toMatchObject([
      { xMm: 0, widthMm: 1600, yMm: 1400 },
      { xMm: 0, widthMm: 1600, yMm: 1400 + 36 + 300 },
    ]);
  });

  test('a floating shelf goes beside a window that is over the desk', () => {
    const design = buildRoom({ type: 'window' }, DESK, SHELF);

    expect(design.modules[1]).toMatchObject({ xMm: 0, widthMm: 900, yMm: 1400 });
  });
});

// The middle of the drain is at 1500.
describe('in a bathroom', () => {
  test('a vanity prefers the drain to the water point', () => {
    const design = buildRoom(
      { type: 'water', position: { alongWallMm: 1320 } },
      { ...DRAIN, position: { alongWallMm: 1470 } },
      VANITY,
    );

    expect(listWallDistances(design)).toEqual([1100]);
  });

  test('a mirror cabinet hangs over the vanity', () => {
    expect(listWallDistances(buildRoom(DRAIN, VANITY, { presetKey: 'mirrorCabinet' }))).toEqual([
      1100, 1100,
    ]);
  });

  test('a typed width keeps the vanity centred on the drain', () => {
    const design = resizeItem(buildRoom(DRAIN, VANITY), 'm1', { axis: 'x', sizeMm: 1000 });

    expect(listWallDistances(design)).toEqual([1000]);
  });

  test.each([
    [1150, []],
    [1151, ['pipe']],
  ])('a vanity at %i mm has the warnings %j', (alongWallMm, expectedTypes) => {
    const design = buildRoom(DRAIN, { ...VANITY, position: { alongWallMm } });

    expect(listPlacementWarnings(design).map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('the fix for a drawer that hits the siphon centres the vanity again', () => {
    const design = buildRoom(DRAIN, { ...VANITY, position: { alongWallMm: 1300 } });

    const [fix] = listFixes(design, listPlacementWarnings(design)[0]);

    expect(listWallDistances(fix.design)).toEqual([1100]);
  });
});
