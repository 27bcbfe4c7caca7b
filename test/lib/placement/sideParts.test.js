import { addFittedModule, duplicateModule } from '../../../lib/placement/addModule';
import { deleteItem } from '../../../lib/placement/designItems';
import { positionItem } from '../../../lib/placement/moveItem';
import { addFiller } from '../../../lib/placement/sideParts';
import { SIDE_DIRECTIONS } from '../../../lib/placement/walls';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import { buildTestDesign, listWallDistances, SQUARE_ROOM } from '../../support/buildDesigns';
import { buildPreset } from '../furniture/support/inspectParts';

const BLIND_CORNER = { presetKey: 'cornerBase' };

function listFillerWidths({ constructionOptions: { leftFillerMm, rightFillerMm } }) {
  return [leftFillerMm, rightFillerMm];
}

function addBase(items, placement) {
  const design = buildTestDesign(SQUARE_ROOM, items);
  return addFittedModule(design, buildPreset('base', { id: 'new' }), placement);
}

describe('a new module', () => {
  test.each([
    ['a wall', [], { wall: 'back' }, [50, 0]],
    ['the blind corner of the adjoining wall', [BLIND_CORNER], { wall: 'left' }, [0, 50]],
    ['a blind corner of its own wall', [BLIND_CORNER], { wall: 'back' }, [0, 0]],
  ])('beside %s has the fillers that it needs', (_, items, placement, expectedWidthsMm) => {
    expect(listFillerWidths(addBase(items, placement).modules.at(-1))).toEqual(expectedWidthsMm);
  });

  test('takes over the filler when it goes between a module and the wall', () => {
    const { modules } = addFittedModule(addBase([], {}), buildPreset('base', { id: 'first' }), {
      side: 'left',
      neighbourId: 'new',
    });

    expect(modules.map(listFillerWidths)).toEqual([
      [0, 0],
      [50, 0],
    ]);
  });

  test('does not copy the filler of the module that it duplicates', () => {
    expect(listFillerWidths(duplicateModule(addBase([], {}), 'new', 'copy').modules[1])).toEqual([
      0, 0,
    ]);
  });

  test('loses its filler when it is moved out of the corner', () => {
    const [module] = positionItem(addBase([], {}), 'new', { alongWallMm: 1000 }).modules;

    expect([module.xMm, ...listFillerWidths(module)]).toEqual([1000, 0, 0]);
  });
});

describe('a cover', () => {
  function listCoverSuggestions(frontFinish, changeDesign) {
    const wardrobe = {
      kind: 'wardrobe',
      widthMm: 1500,
      leftCover: false,
      rightCover: false,
      constructionOptions: { frontFinish },
    };
    return listPlacementWarnings(changeDesign(buildTestDesign(SQUARE_ROOM, [wardrobe, wardrobe])))
      .filter(({ type }) => type === 'cover')
      .map(({ item, direction }) => [item.id, direction]);
  }
  const deleteFirstWardrobe = (design) => deleteItem(design, 'm1');

  test('is suggested for the side that a deleted neighbour exposes', () => {
    expect(listCoverSuggestions('woodgrain', deleteFirstWardrobe)).toEqual([['m2', -1]]);
  });

  test('is not suggested for a hidden side', () => {
    expect(listCoverSuggestions('woodgrain', (design) => design)).toEqual([]);
  });

  test('is not suggested for a side that matches the fronts', () => {
    expect(listCoverSuggestions('white', deleteFirstWardrobe)).toEqual([]);
  });
});

describe('addFiller', () => {
  test('pushes the run while the wall has space', () => {
    const design = addFiller(buildTestDesign(SQUARE_ROOM, [{}, {}]), 'm1', -1);

    expect(listWallDistances(design)).toEqual([0, 650]);
  });

  test.each([
    { roomWidthMm: 1200, moduleId: 'm1', side: 'left', expectedWidthsMm: [550, 600] },
    { roomWidthMm: 1200, moduleId: 'm2', side: 'right', expectedWidthsMm: [600, 550] },
    { roomWidthMm: 1220, moduleId: 'm1', side: 'left', expectedWidthsMm: [570, 600] },
  ])(
    'narrows $moduleId by what a $roomWidthMm mm wall lacks for a $side filler',
    ({ roomWidthMm, moduleId, side, expectedWidthsMm }) => {
      const design = buildTestDesign({ ...SQUARE_ROOM, widthMm: roomWidthMm }, [{}, {}]);

      const { modules } = addFiller(design, moduleId, SIDE_DIRECTIONS[side]);

      expect(modules.map(({ widthMm }) => widthMm)).toEqual(expectedWidthsMm);
    },
  );
});
