import { mirrorModule } from '../../../lib/furniture/mirrorModule';
import { addCustomPart, isPartEdited, listLostEdits } from '../../../lib/furniture/partEdits';
import { canHaveBlindCorner, setBlindCorner } from '../../../lib/furniture/traits';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  editLabelledPart,
  findPart,
  listRoleParts,
  listSizes,
} from './support/inspectParts';

function describeSizes({ parts }) {
  return parts
    .map((part) => [part.type, part.widthMm, part.heightMm, part.thicknessMm].join())
    .sort();
}

describe('mirrorModule', () => {
  const wardrobe = [
    ['bay1.door1', { finish: 'woodgrain' }],
    ['leftCover', { thicknessMm: 25 }],
    ['bay1.back', { finish: 'coloured' }],
    ['bay1.drawer1.leftSide', { heightMm: 80 }],
  ].reduce(
    (module, [label, changes]) => editLabelledPart(module, label, changes),
    buildTestModule('wardrobe', { widthMm: 1801, rightCover: false }),
  );
  const mirrored = mirrorModule(wardrobe);

  test('moves each edit to the other side with its part', () => {
    const editedParts = mirrored.parts.filter((part) => isPartEdited(mirrored, part));

    expect(editedParts.map(({ label }) => label)).toEqual([
      'bay2.back',
      'bay2.door2',
      'bay2.drawer1.rightSide',
      'rightCover',
    ]);
  });

  test('reports no lost edit', () => {
    expect(listLostEdits(wardrobe, mirrored).editedParts).toEqual([]);
  });

  test('cuts the same parts', () => {
    expect(describeSizes(mirrored)).toEqual(describeSizes(wardrobe));
  });

  test('restores the module when applied twice', () => {
    expect(mirrorModule(mirrored)).toEqual(wardrobe);
  });

  test('hangs a single door on the other side', () => {
    expect(findPart(mirrorModule(buildTestModule('base')), 'door1').motion.edge).toBe('right');
  });

  test('moves the edit of a piece to the opposite piece', () => {
    const panel = buildTestModule('panel', { widthMm: 2000, heightMm: 2000 });
    const edited = editLabelledPart(panel, 'panel.piece1', { finish: 'coloured' });

    expect(findPart(mirrorModule(edited), 'panel.piece2').finish).toBe('coloured');
  });

  test('moves a positioned part', () => {
    const size = { name: 'Stop', widthMm: 500, heightMm: 100, thicknessMm: 15 };
    const base = addCustomPart(buildTestModule('base'), {
      ...size,
      plane: 'side',
      xMm: 100,
      yMm: 15,
      zMm: 30,
    });

    expect(findPart(mirrorModule(base), 'custom1').xMm).toBe(485);
  });
});

describe('setBlindCorner', () => {
  test('moves the panel and the hinges of a corner base, and leaves its filler', () => {
    const corner = buildPreset('cornerBase', {
      widthMm: 1100,
      constructionOptions: { rightFillerMm: 50 },
    });
    const moved = setBlindCorner(corner, { side: 'right', adjoiningDepthMm: 620 });

    expect(findPart(moved, 'blindPanel')).toMatchObject({ xMm: 412, widthMm: 688 });
    expect(findPart(moved, 'door1').motion.edge).toBe('right');
    expect(moved.constructionOptions.rightFillerMm).toBe(50);
  });

  describe.each([
    ['left', 'bay1', 'bay2'],
    ['right', 'bay2', 'bay1'],
  ])('on the %s of a 2400 mm wardrobe', (side, blindBay, freeBay) => {
    const wardrobe = setBlindCorner(buildTestModule('wardrobe', { widthMm: 2400 }), {
      side,
      adjoiningDepthMm: 580,
    });

    test('divides the rest of its width among equal doors', () => {
      expect(listSizes(wardrobe, 'door')).toEqual(Array(4).fill([435, 2397]));
    });

    test('runs a hanger behind the panel', () => {
      expect(findPart(wardrobe, `${blindBay}.hanger1`).widthMm).toBeGreaterThan(1490);
    });

    test('keeps drawers only in the other bay', () => {
      expect(
        listRoleParts(wardrobe, 'drawerFront').map(({ label }) => label.split('.')[0]),
      ).toEqual(Array(3).fill(freeBay));
    });
  });

  test.each([
    ['wardrobe', true],
    ['base', true],
    ['drawerBank', false],
    ['tower', false],
    ['slidingWardrobe', false],
    ['panel', false],
  ])('canHaveBlindCorner of a %s is %s', (presetKey, expectedResult) => {
    expect(canHaveBlindCorner(buildPreset(presetKey))).toBe(expectedResult);
  });
});
