import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { addCustomPart, resetPart, restorePart } from '../../../lib/furniture/partEdits';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  countHardwareType,
  editLabelledPart,
  findPart,
  getSize,
  listRoleParts,
  matchMinimum,
  removeLabelledPart,
} from './support/inspectParts';

const base = buildTestModule('base', { widthMm: 800 });
const WORKTOP = { name: 'Worktop', widthMm: 2000, heightMm: 600, thicknessMm: 18 };

test('one 25 mm side makes the bottom of an 800 mm base 760 wide', () => {
  expect(getSize(editLabelledPart(base, 'rightSide', { thicknessMm: 25 }), 'bottom')).toEqual([
    760, 550,
  ]);
});

test('a thicker drawer side shortens the ends and the bottom of that drawer only', () => {
  const bank = editLabelledPart(buildTestModule('drawerBank'), 'drawer1.leftSide', {
    thicknessMm: 18,
  });

  expect(
    ['drawer1.rearEnd', 'drawer1.drawerBottom', 'drawer2.rearEnd'].map(
      (label) => findPart(bank, label).widthMm,
    ),
  ).toEqual([411, 425, 414]);
});

test('an override holds only the fields that changed', () => {
  const { partOverrides } = editLabelledPart(base, 'shelf1', { widthMm: 769, heightMm: 400 });

  expect(Object.values(partOverrides)).toEqual([{ heightMm: 400 }]);
});

test.each([
  [{ heightMm: 400 }, { heightMm: 509 }],
  [{ thicknessMm: 25 }, { thicknessMm: 15 }],
  [{ finish: 'woodgrain' }, { finish: 'white', decor: null, grainLocked: false }],
])('after the edit %j, typing %j back removes the override', (changes, calculatedValues) => {
  const edited = editLabelledPart(base, 'shelf1', changes);

  expect(editLabelledPart(edited, 'shelf1', calculatedValues)).toEqual(base);
});

test('an edit survives resizing, while the other fields follow', () => {
  const resized = rebuildModule(editLabelledPart(base, 'shelf1', { heightMm: 400 }), {
    widthMm: 900,
  });

  expect(getSize(resized, 'shelf1')).toEqual([869, 400]);
});

test('a moved shelf stays within a module that gets lower', () => {
  const resized = rebuildModule(editLabelledPart(base, 'shelf1', { yMm: 650 }), { heightMm: 600 });

  expect(findPart(resized, 'shelf1').yMm).toBe(585);
});

test('a part edited to woodgrain is grain-locked', () => {
  expect(
    findPart(editLabelledPart(base, 'door1', { finish: 'woodgrain' }), 'door1').grainLocked,
  ).toBe(true);
});

test('a part can be edited to woodgrain and left unlocked', () => {
  const edited = editLabelledPart(base, 'door1', { finish: 'woodgrain', grainLocked: false });

  expect(findPart(edited, 'door1').grainLocked).toBe(false);
});

test('a door edited to be taller gets another hinge', () => {
  expect(countHardwareType(editLabelledPart(base, 'door1', { heightMm: 950 }), 'hinge')).toBe(5);
});

test('a narrowed door keeps its hinged edge in position', () => {
  const door = findPart(editLabelledPart(base, 'door2', { widthMm: 300 }), 'door2');

  expect(door.xMm + door.widthMm).toBe(798);
});

test('a shortened foot stays attached to the carcass', () => {
  expect(findPart(editLabelledPart(base, 'foot1', { heightMm: 100 }), 'foot1').yMm).toBe(-100);
});

test('a foot edited to a board is no longer hardware', () => {
  expect(countHardwareType(editLabelledPart(base, 'foot1', { finish: 'white' }), 'foot')).toBe(3);
});

test('the pieces of a split back share an edited thickness', () => {
  const wardrobe = editLabelledPart(buildTestModule('wardrobe'), 'bay2.back', { thicknessMm: 15 });

  expect(listRoleParts(wardrobe, 'back').map((part) => part.thicknessMm)).toEqual([15, 15]);
});

test('a part under 1 mm is refused', () => {
  expect(() => editLabelledPart(base, 'shelf1', { widthMm: 0 })).toThrow('lengthTooSmall');
});

test('a thickness that leaves no space is refused with the minimum named', () => {
  expect(() =>
    editLabelledPart(buildTestModule('spiceRack'), 'leftSide', { thicknessMm: 100 }),
  ).toThrow(matchMinimum('widthMm', 211));
});

test('a reset part is as it was built', () => {
  expect(resetPart(editLabelledPart(base, 'leftSide', { thicknessMm: 25 }), 'leftSide')).toEqual(
    base,
  );
});

test('a removed part stays removed after resizing', () => {
  const resized = rebuildModule(removeLabelledPart(base, 'shelf1'), { widthMm: 900 });

  expect(listRoleParts(resized, 'shelf')).toEqual([]);
});

describe('a removed 25 mm side', () => {
  const edited = editLabelledPart(base, 'leftSide', { thicknessMm: 25 });
  const removed = removeLabelledPart(edited, 'leftSide');

  test('leaves the other parts as they were', () => {
    expect(removed.parts).toEqual(edited.parts.filter(({ key }) => key !== 'leftSide'));
  });

  test('is restored at 25 mm', () => {
    expect(restorePart(removed, 'leftSide')).toEqual(edited);
  });
});

test.each([
  ['slidingWardrobe', 'slidingDoor1', 'slidingTrack', 2],
  ['drawerBank', 'drawer1.leftSide', 'slide', 4],
])('a %s without its %s keeps each %s', (presetKey, label, type, expectedCount) => {
  const edited = removeLabelledPart(buildPreset(presetKey), label);

  expect(countHardwareType(edited, type)).toBe(expectedCount);
});

test("removing a cover clears the module's cover field", () => {
  expect(removeLabelledPart(buildTestModule('tower'), 'leftCover').leftCover).toBe(false);
});

test('the last part cannot be removed', () => {
  const panel = buildTestModule('panel', { constructionOptions: { hasBattens: false } });

  expect(() => removeLabelledPart(panel, 'panel')).toThrow('lastPart');
});

test('custom parts are listed with their names and sizes', () => {
  const edited = addCustomPart(addCustomPart(base, WORKTOP), { ...WORKTOP, name: 'Splashback' });

  expect(listRoleParts(edited, 'custom')).toMatchObject([WORKTOP, { name: 'Splashback' }]);
});

test('a custom part is not drawn', () => {
  expect(listDrawnParts(addCustomPart(base, WORKTOP))).toEqual(base.parts);
});

describe('a custom part with a position', () => {
  const position = { plane: 'horizontal', xMm: 0, yMm: 720, zMm: 10 };
  const edited = addCustomPart(base, { ...WORKTOP, ...position });

  test('is drawn there', () => {
    expect(getPartBox(listDrawnParts(edited).at(-1))).toEqual({
      minX: 0,
      maxX: 2000,
      minY: 720,
      maxY: 738,
      minZ: 10,
      maxZ: 610,
    });
  });

  test('can lose its position again', () => {
    expect(editLabelledPart(edited, 'custom1', { plane: null })).toEqual(
      addCustomPart(base, WORKTOP),
    );
  });
});

test('a removed custom part leaves no override', () => {
  expect(removeLabelledPart(addCustomPart(base, WORKTOP), 'custom1')).toEqual(base);
});

test('a damaged module is not rebuilt', () => {
  expect(() => rebuildModule({ ...base, unreadableJson: {} }, { widthMm: 900 })).toThrow(
    'furniture.errors.damaged',
  );
});
