import { isFrontPart } from '../../../lib/furniture/drawnParts';
import { getModuleTraits, setBlindCorner } from '../../../lib/furniture/traits';
import { addSuggestedCovers, listFixes } from '../../../lib/placement/fixes';
import { createMoveDrag } from '../../../lib/placement/moveDrag';
import { replaceItem } from '../../../lib/placement/replaceItem';
import { resizeItem } from '../../../lib/placement/resizeItem';
import { resizeRoom } from '../../../lib/placement/resizeRoom';
import { addFiller } from '../../../lib/placement/sideParts';
import { getWarningKey, listPlacementWarnings } from '../../../lib/placement/warnings';
import { addTestItem, buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

const IN_CORNER = { wall: 'left', position: { alongWallMm: 568 } };
const CORNER_BASE = { presetKey: 'cornerBase' };
const COLOURED = { constructionOptions: { frontFinish: 'coloured' } };

function findWarning(design, type) {
  return listPlacementWarnings(design).find((warning) => warning.type === type);
}

describe('a front that cannot open', () => {
  test('is avoided by a new module', () => {
    const design = buildTestDesign(SQUARE_ROOM, [
      { kind: 'wardrobe', widthMm: 2400 },
      { kind: 'wardrobe', widthMm: 1000, wall: 'left' },
    ]);

    expect(findWarning(design, 'blockedFront')).toBeUndefined();
  });

  test('is named with what is in its way, also behind a filler', () => {
    const design = addFiller(
      buildTestDesign(SQUARE_ROOM, [{ kind: 'drawerBank' }, IN_CORNER]),
      'm2',
      1,
    );

    const { item, other, parts } = findWarning(design, 'blockedFront');

    expect([item.id, other.id, parts.length]).toEqual(['m1', 'm2', 4]);
  });

  test('is one that would hit the opposite wall', () => {
    const design = buildTestDesign({ ...SQUARE_ROOM, depthMm: 1100 }, [{}]);

    expect(findWarning(design, 'blockedFront').messageValues.blockerKey).toBe(
      'design.subjects.wall',
    );
  });
});

test.each([
  [
    'blockedFront',
    [
      { kind: 'wardrobe', widthMm: 2400 },
      { kind: 'wardrobe', widthMm: 1000, wall: 'left', position: { alongWallMm: 598 } },
    ],
    'blindCorner',
  ],
  ['blockedFront', [{ kind: 'drawerBank' }, IN_CORNER, { wall: 'left' }], 'moveModule'],
  [
    'blockedFront',
    [{ type: 'bed' }, { wall: 'left', position: { alongWallMm: 500 } }],
    'moveObstacle',
  ],
  [
    'coveredCups',
    [{ ...CORNER_BASE, constructionOptions: { uprightOverlapMm: 40 } }],
    'moveUpright',
  ],
  [
    'coveredCups',
    [{ ...CORNER_BASE, partOverrides: { upright: { widthMm: 120 } } }],
    'moveUpright',
  ],
  ['window', [{ type: 'window' }, { kind: 'wall', position: { alongWallMm: 300 } }], 'moveModule'],
  [
    'hob',
    [{ presetKey: 'cooktopBase' }, { kind: 'wall', position: { aboveFloorMm: 1200 } }],
    'raise',
  ],
  ['cover', [{ ...COLOURED, position: { alongWallMm: 1000 } }], 'cover'],
  ['filler', [{}], 'filler'],
  ['tooTall', [{ kind: 'fridge', heightMm: 2690 }], 'lower'],
])('the first fix of a %s warning removes it', (type, items, expectedName) => {
  const design = buildTestDesign(SQUARE_ROOM, items);
  const warning = findWarning(design, type);

  const [fix] = listFixes(design, warning);

  expect(fix.labelKey).toBe(`design.fixes.${expectedName}`);
  expect(listPlacementWarnings(fix.design).map(getWarningKey)).not.toContain(
    getWarningKey(warning),
  );
});

test('a door that would hit the opposite wall becomes two by the fix', () => {
  const design = buildTestDesign({ ...SQUARE_ROOM, depthMm: 1100 }, [{}]);

  const [fix] = listFixes(design, findWarning(design, 'blockedFront'));

  expect(fix.design.modules[0].parts.filter(isFrontPart)).toHaveLength(2);
});

test('drawers that no move can free have deletion as their only fix', () => {
  const design = buildTestDesign({ ...SQUARE_ROOM, depthMm: 900 }, [{ kind: 'drawerBank' }]);

  const fixes = listFixes(design, findWarning(design, 'blockedFront'));

  expect(fixes).toMatchObject([{ labelKey: 'design.fixes.delete', design: { modules: [] } }]);
});

test('a run that a smaller room leaves outside is narrowed by the fix', () => {
  const fullWall = buildTestDesign(SQUARE_ROOM, [{ widthMm: 1500 }, { widthMm: 1500 }]);
  const design = resizeRoom(fullWall, { widthMm: 2950 });

  const [fix] = listFixes(design, findWarning(design, 'outsideRoom'));

  expect(fix.design.modules[1]).toMatchObject({ xMm: 1500, widthMm: 1450 });
});

describe('a blind corner', () => {
  test('is mirrored when it is dragged to the other corner', () => {
    const drag = createMoveDrag(buildTestDesign(SQUARE_ROOM, [CORNER_BASE]), 'm1');

    const { modules } = drag.applyStep(drag.getStep({ x: 2500, y: 0, z: 0 }, 50));

    expect(getModuleTraits(modules[0]).blindSide).toBe('right');
  });

  test('follows the depth of the adjoining run', () => {
    const design = buildTestDesign(SQUARE_ROOM, [CORNER_BASE, { wall: 'left' }]);

    const { modules } = resizeItem(design, 'm2', { axis: 'z', sizeMm: 620 });

    expect(getModuleTraits(modules[0]).adjoiningDepthMm).toBe(620);
  });

  test('keeps a typed depth through an edit elsewhere', () => {
    const design = buildTestDesign(SQUARE_ROOM, [CORNER_BASE, { wall: 'left' }]);
    const typedDesign = replaceItem(
      design,
      setBlindCorner(design.modules[0], { side: 'left', adjoiningDepthMm: 600 }),
    );

    const { modules } = addTestItem(typedDesign);

    expect(getModuleTraits(modules[0]).adjoiningDepthMm).toBe(600);
  });
});

test('addSuggestedCovers leaves no bare side', () => {
  const constructionOptions = { frontFinish: 'woodgrain' };
  const design = buildTestDesign(
    SQUARE_ROOM,
    [1800, 600].map((alongWallMm) => ({ constructionOptions, position: { alongWallMm } })),
  );

  const { modules } = addSuggestedCovers(design, listPlacementWarnings(design));

  expect(modules).toMatchObject(Array(2).fill({ leftCover: true, rightCover: true }));
});
