import { changeOptions } from '../../../lib/furniture/changeOptions';
import { editPart } from '../../../lib/furniture/partEdits';
import { listThicknessWarnings } from '../../../lib/furniture/warnings';
import { getSurfaceColor } from '../../../lib/materials/surfaces';
import { buildTestDecor } from '../../support/cutListFixtures';
import { buildWithOptions, listRoleParts } from './support/inspectParts';

const NAVY = buildTestDecor('Navy', { finish: 'coloured', color: '#34465F' });
const WALNUT = buildTestDecor('Walnut');

function findRolePart(module, role) {
  return listRoleParts(module, role)[0];
}

function editRolePart(module, role, changes) {
  return editPart(module, findRolePart(module, role).key, changes);
}

describe('decors', () => {
  const base = buildWithOptions('base', { frontFinish: 'coloured', frontDecor: NAVY });

  test('a part is drawn in the colour of its decor', () => {
    expect(getSurfaceColor(findRolePart(base, 'door'))).toBe('#34465F');
  });

  test("a module's decor leaves with its finish", () => {
    const whiteBase = changeOptions(base, { frontFinish: 'white' });

    expect(whiteBase.constructionOptions.frontDecor).toBeNull();
    expect(findRolePart(whiteBase, 'door').decor).toBeNull();
  });

  test("a part's decor leaves with its finish", () => {
    const edited = editRolePart(base, 'door', { finish: 'woodgrain', decor: WALNUT });

    expect(
      findRolePart(editRolePart(edited, 'door', { finish: 'white' }), 'door').decor,
    ).toBeNull();
  });

  test("an edited decor keeps its own finish when the module's changes", () => {
    const woodBase = buildWithOptions('base', { frontFinish: 'woodgrain' });
    const edited = editRolePart(woodBase, 'door', { decor: WALNUT });

    expect(findRolePart(changeOptions(edited, { frontFinish: 'white' }), 'door')).toMatchObject({
      finish: 'woodgrain',
      decor: WALNUT,
    });
  });
});

describe('front styles', () => {
  test('a glass door has no banding or handle groove', () => {
    const wall = buildWithOptions('wall', { frontStyle: 'glass', handleStyle: 'groove' });

    expect(findRolePart(wall, 'door')).toMatchObject({
      finish: 'glass',
      grooveEdge: null,
      bandEdges: { top: false, right: false, bottom: false, left: false },
    });
  });

  test('a tall glass door needs no straightener', () => {
    const door = findRolePart(buildWithOptions('wardrobe', { frontStyle: 'glass' }), 'door');

    expect(door.hardwareItems.map(({ type }) => type)).toEqual(['hinge', 'handle']);
  });

  test('a mirror door keeps its board', () => {
    const wall = buildWithOptions('wall', { frontStyle: 'mirror' });

    expect(findRolePart(wall, 'door')).toMatchObject({ finish: 'white', hasMirror: true });
  });
});

describe('doubled boards', () => {
  const wall = buildWithOptions('wall', {});
  const doubledWall = editRolePart(wall, 'top', { thicknessMm: 36, isDoubled: true });

  test('a thickness of 36 alone does not double a board', () => {
    expect(findRolePart(editRolePart(wall, 'top', { thicknessMm: 36 }), 'top').isDoubled).toBe(
      false,
    );
  });

  test('two standard blanks give no thickness warning', () => {
    expect(listThicknessWarnings(doubledWall, { standardThicknesses: [15, 18] })).toEqual([]);
  });

  test('another thickness ends the doubling', () => {
    const thinnerWall = editRolePart(doubledWall, 'top', { thicknessMm: 25 });

    expect(findRolePart(thinnerWall, 'top').isDoubled).toBe(false);
  });
});

test("a door's hinge count can be overridden", () => {
  const base = editRolePart(buildWithOptions('base', {}), 'door', { hingeCount: 3 });

  expect(findRolePart(base, 'door').hardwareItems).toContainEqual({ type: 'hinge', qty: 3 });
});
