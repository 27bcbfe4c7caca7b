import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import {
  addCustomPart,
  editPart,
  listRemovedEditedParts,
  removePart,
  resetPart,
  restorePart,
} from '../../../lib/furniture/partEdits';
import { buildTestModule } from '../../support/seedRecords';
import {
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
  matchMinimum,
} from './support/inspectParts';

const base = buildTestModule('base', { widthMm: 800 });
const WORKTOP = { name: 'Worktop', widthMm: 2000, heightMm: 600, thicknessMm: 18 };

test('one 25 mm side makes the bottom of an 800 mm base 760 wide', () => {
  expect(getSize(editPart(base, 'rightSide', { thicknessMm: 25 }), 'bottom')).toEqual([760, 550]);
});

test('a thicker drawer side shortens the ends and the bottom of that drawer only', () => {
  const bank = editPart(buildTestModule('drawerBank'), 'drawer1.leftSide', { thicknessMm: 18 });

  expect(
    ['drawer1.rearEnd', 'drawer1.bottom', 'drawer2.rearEnd'].map(
      (key) => findPart(bank, key).widthMm,
    ),
  ).toEqual([411, 425, 414]);
});

test('an override holds only the fields that changed', () => {
  const { partOverrides } = editPart(base, 'shelf1', { widthMm: 769, heightMm: 400 });

  expect(partOverrides).toEqual({ shelf1: { heightMm: 400 } });
});

test('an edit survives resizing, while the other fields follow', () => {
  const resized = rebuildModule(editPart(base, 'shelf1', { heightMm: 400 }), { widthMm: 900 });

  expect(getSize(resized, 'shelf1')).toEqual([869, 400]);
});

test('a moved shelf stays within a module that gets lower', () => {
  const resized = rebuildModule(editPart(base, 'shelf1', { yMm: 650 }), { heightMm: 600 });

  expect(findPart(resized, 'shelf1').yMm).toBe(585);
});

test('a part edited to woodgrain is grain-locked', () => {
  expect(findPart(editPart(base, 'door1', { finish: 'woodgrain' }), 'door1').grainLocked).toBe(
    true,
  );
});

test('a part can be edited to woodgrain and left unlocked', () => {
  const edited = editPart(base, 'door1', { finish: 'woodgrain', grainLocked: false });

  expect(findPart(edited, 'door1').grainLocked).toBe(false);
});

test('a door edited to be taller gets another hinge', () => {
  expect(countHardwareType(editPart(base, 'door1', { heightMm: 950 }), 'hinge')).toBe(5);
});

test('a narrowed door keeps its hinged edge in position', () => {
  const door = findPart(editPart(base, 'door2', { widthMm: 300 }), 'door2');

  expect(door.xMm + door.widthMm).toBe(798);
});

test('a shortened foot stays attached to the carcass', () => {
  expect(findPart(editPart(base, 'foot1', { heightMm: 100 }), 'foot1').yMm).toBe(-100);
});

test('a foot edited to a board is no longer hardware', () => {
  expect(countHardwareType(editPart(base, 'foot1', { finish: 'white' }), 'foot')).toBe(3);
});

test('the pieces of a split back share an edited thickness', () => {
  const wardrobe = editPart(buildTestModule('wardrobe'), 'back.piece2', { thicknessMm: 15 });

  expect(listRoleParts(wardrobe, 'back').map((part) => part.thicknessMm)).toEqual([15, 15]);
});

test('a part under 1 mm is refused', () => {
  expect(() => editPart(base, 'shelf1', { widthMm: 0 })).toThrow('lengthTooSmall');
});

test('a thickness that leaves no room is refused with the minimum named', () => {
  expect(() => editPart(buildTestModule('spiceRack'), 'leftSide', { thicknessMm: 100 })).toThrow(
    matchMinimum('widthMm', 211),
  );
});

test('a reset part is as it was built', () => {
  expect(resetPart(editPart(base, 'leftSide', { thicknessMm: 25 }), 'leftSide')).toEqual(base);
});

test('a removed part stays removed after resizing', () => {
  const resized = rebuildModule(removePart(base, 'shelf1'), { widthMm: 900 });

  expect(listRoleParts(resized, 'shelf')).toEqual([]);
});

test('a removed part can be restored', () => {
  expect(restorePart(removePart(base, 'back'), 'back')).toEqual(base);
});

test("removing a cover clears the module's cover field", () => {
  expect(removePart(buildTestModule('tower'), 'leftCover').leftCover).toBe(false);
});

test('the last part cannot be removed', () => {
  const panel = buildTestModule('panel', { constructionOptions: { hasBattens: false } });

  expect(() => removePart(panel, 'panel')).toThrow('lastPart');
});

test('custom parts are listed with their names and sizes', () => {
  const edited = addCustomPart(addCustomPart(base, WORKTOP), { ...WORKTOP, name: 'Splashback' });

  expect(listRoleParts(edited, 'custom')).toMatchObject([WORKTOP, { name: 'Splashback' }]);
});

test('a custom part is not drawn', () => {
  expect(listDrawnParts(addCustomPart(base, WORKTOP))).toEqual(base.parts);
});

test('a removed custom part leaves no override', () => {
  expect(removePart(addCustomPart(base, WORKTOP), 'custom1')).toEqual(base);
});

describe('narrowing a base to one door, after its second door was edited', () => {
  const edited = editPart(base, 'door2', { finish: 'woodgrain' });
  const narrowed = rebuildModule(edited, { widthMm: 500 });

  test('reports that door', () => {
    expect(listRemovedEditedParts(edited, narrowed)).toMatchObject([{ key: 'door2' }]);
  });

  test('drops the edit', () => {
    expect(rebuildModule(narrowed, { widthMm: 800 })).toEqual(base);
  });
});

test('a damaged module is not rebuilt', () => {
  expect(() => rebuildModule({ ...base, unreadableJson: {} }, { widthMm: 900 })).toThrow(
    'furniture.errors.damaged',
  );
});
