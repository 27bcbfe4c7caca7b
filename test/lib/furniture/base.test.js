import sumBy from 'lodash/sumBy';
import { buildModuleParts, rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { createModule } from '../../../lib/furniture/createModule';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  buildWithOptions,
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
  listSizes,
  matchMinimum,
} from './support/inspectParts';

function sumBandingMm(parts) {
  return sumBy(
    parts,
    ({ bandEdges: { top, right, bottom, left }, widthMm, heightMm }) =>
      (top + bottom) * widthMm + (left + right) * heightMm,
  );
}

describe('an 800 mm base', () => {
  const base = { parts: buildModuleParts(createModule('base', { widthMm: 800 })) };

  test.each([
    ['side', 2, [550, 720]],
    ['bottom', 1, [770, 550]],
    ['stretcher', 2, [770, 80]],
    ['back', 1, [784, 704]],
    ['shelf', 1, [769, 509]],
    ['door', 2, [397, 717]],
  ])('has the role %s %i times, at %j', (role, count, expectedSize) => {
    expect(listSizes(base, role)).toEqual(Array(count).fill(expectedSize));
  });

  test('has 3749 mm of banding on the carcass', () => {
    expect(sumBandingMm(base.parts.filter((part) => part.role !== 'door'))).toBe(3749);
  });

  test('has 4456 mm of banding on the doors', () => {
    expect(sumBandingMm(listRoleParts(base, 'door'))).toBe(4456);
  });

  test.each([
    [4, 'hinge'],
    [2, 'handle'],
    [4, 'foot'],
    [4, 'shelfPin'],
  ])('has %i of the hardware type %s', (expectedCount, type) => {
    expect(countHardwareType(base, type)).toBe(expectedCount);
  });
});

test.each([
  [600, 1],
  [602, 2],
  [1207, 2],
  [1208, 4],
  [1600, 4],
])('a base %i mm wide has %i door(s)', (widthMm, expectedCount) => {
  expect(listRoleParts(buildTestModule('base', { widthMm }), 'door')).toHaveLength(expectedCount);
});

test('three doors are equal, and get a divider behind the gap after the pair', () => {
  const base = changeOptions(buildTestModule('base', { widthMm: 1200 }), { doorCount: 3 });

  expect(listSizes(base, 'door')).toEqual(Array(3).fill([397, 717]));
  expect(findPart(base, 'divider1')).toMatchObject({ xMm: 792, widthMm: 529, heightMm: 690 });
});

test('a top drawer takes 180 mm from the door', () => {
  const base = changeOptions(buildTestModule('base'), { drawerCount: 1 });

  expect(getSize(base, 'drawer1.front')).toEqual([597, 177]);
  expect(getSize(base, 'door1')).toEqual([597, 537]);
});

test('a handle groove shortens a door by 25 mm at the top and replaces its handle', () => {
  const base = buildWithOptions('base', { handleStyle: 'groove' });

  expect(findPart(base, 'door1')).toMatchObject({ heightMm: 692, yMm: 1, grooveEdge: 'top' });
  expect(countHardwareType(base, 'handle')).toBe(0);
});

test('an applied back takes its thickness from the depth of the carcass', () => {
  const base = buildWithOptions('base', { backStyle: 'applied' }, { widthMm: 800 });

  expect(getSize(base, 'back')).toEqual([798, 718]);
  expect(getSize(base, 'leftSide')).toEqual([544, 720]);
  expect(getSize(base, 'shelf1')).toEqual([769, 524]);
});

test('a cover stands outside the carcass, from the floor to the face of the doors', () => {
  const base = buildTestModule('base', { leftCover: true });

  expect(findPart(base, 'leftCover')).toMatchObject({
    xMm: -18,
    yMm: -150,
    widthMm: 568,
    heightMm: 870,
  });
});

test('a filler stands outside the cover', () => {
  const base = buildWithOptions('base', { rightFillerMm: 50 }, { rightCover: true });

  expect(findPart(base, 'rightFiller')).toMatchObject({ xMm: 618, widthMm: 50, heightMm: 720 });
});

test('a base wider than 900 mm has six feet', () => {
  expect(countHardwareType(buildTestModule('base', { widthMm: 901 }), 'foot')).toBe(6);
});

test('a board plinth is a front, a rear and two cross members', () => {
  const base = buildWithOptions('base', { support: 'plinth' });

  expect(listSizes(base, 'plinth')).toEqual([
    [600, 150],
    [600, 150],
    [460, 150],
    [460, 150],
  ]);
});

test('a base stays on the floor when its feet get shorter', () => {
  const base = rebuildModule(buildTestModule('base'), {
    constructionOptions: { supportHeightMm: 100 },
  });

  expect(base.yMm).toBe(100);
});

describe('a sink base', () => {
  const sink = buildPreset('sinkBase');

  test.each(['back', 'shelf'])('has no %s', (role) => {
    expect(listRoleParts(sink, role)).toEqual([]);
  });

  test('1600 mm wide has no divider under its middle', () => {
    const wideSink = rebuildModule(sink, { widthMm: 1600 });

    expect(listRoleParts(wideSink, 'divider')).toMatchObject([{ xMm: 525 }, { xMm: 1058 }]);
  });

  test('has its stretchers on edge', () => {
    expect(listRoleParts(sink, 'stretcher').map((part) => part.plane)).toEqual(['front', 'front']);
  });
});

test('the drawer of a cooktop base stops 78 mm under the worktop', () => {
  const cooktop = changeOptions(buildPreset('cooktopBase'), { drawerCount: 1 });
  const { yMm, heightMm } = findPart(cooktop, 'drawer1.leftSide');

  expect(cooktop.heightMm - yMm - heightMm).toBe(78);
});

describe('a blind corner', () => {
  test.each([
    ['left', 0, 619],
    ['right', 382, 1],
  ])(
    'on the %s has a 618 mm panel and a 379 mm door hung beside it',
    (blindSide, panelXMm, doorXMm) => {
      const corner = changeOptions(buildPreset('cornerBase'), { blindSide });

      expect(findPart(corner, 'blindPanel')).toMatchObject({ xMm: panelXMm, widthMm: 618 });
      expect(findPart(corner, 'door1')).toMatchObject({
        xMm: doorXMm,
        widthMm: 379,
        motion: { edge: blindSide },
      });
    },
  );

  test('has an 80 mm upright', () => {
    expect(getSize(buildPreset('cornerBase'), 'upright')).toEqual([80, 690]);
  });

  test('has a fifth shelf pin, for the upright', () => {
    expect(countHardwareType(buildPreset('cornerBase'), 'shelfPin')).toBe(5);
  });

  test('is refused when it leaves no space for the door', () => {
    expect(() => buildPreset('cornerBase', { widthMm: 600 })).toThrow(matchMinimum('widthMm', 728));
  });
});

describe('a low unit', () => {
  const lowUnit = buildPreset('lowUnit');

  test('has its top over the sides', () => {
    expect(getSize(lowUnit, 'top')).toEqual([1800, 400]);
    expect(getSize(lowUnit, 'leftSide')).toEqual([400, 335]);
  });

  test('has the chosen shelves in each bay without a drawer', () => {
    const shelved = changeOptions(lowUnit, { shelfCount: 1 });

    expect(shelved.parts.filter((part) => part.role === 'shelf')).toMatchObject([
      { label: 'bay1.shelf1', widthMm: 579, heightMm: 359 },
      { label: 'bay3.shelf1', widthMm: 579, heightMm: 359 },
    ]);
  });

  test('has equal fronts on equal bays', () => {
    expect(lowUnit.parts.filter((part) => part.motion)).toMatchObject([
      { label: 'bay1.door1', widthMm: 597, heightMm: 347, motion: { edge: 'left' } },
      { label: 'bay2.drawer1.front', widthMm: 597, heightMm: 347 },
      { label: 'bay3.door1', widthMm: 597, heightMm: 347, motion: { edge: 'right' } },
    ]);
  });
});

test("a base follows the workshop's grooves and stretcher width", () => {
  const base = buildWithOptions('base', {
    grooveDepthMm: 10,
    grooveDistanceMm: 20,
    stretcherWidthMm: 100,
  });

  expect(findPart(base, 'back')).toMatchObject({ widthMm: 588, heightMm: 708, zMm: 20 });
  expect(listSizes(base, 'stretcher')).toEqual(Array(2).fill([570, 100]));
});
