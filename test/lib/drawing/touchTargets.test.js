import { buildPlanView, buildWallView } from '../../../lib/drawing/editorViews';
import { findDrags, findTappedSelection } from '../../../lib/drawing/touchTargets';
import { buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

const design = buildTestDesign(SQUARE_ROOM, [{}, { kind: 'wall' }, { kind: 'spiceRack' }]);
const [base, wallModule, spiceRack] = design.modules;
const shelf = base.parts.find(({ role }) => role === 'shelf');

const PLAN = { view: buildPlanView(design, 'back'), selected: null, scale: 0.08 };
const FRONT = { ...PLAN, view: buildWallView(design, 'back') };
const BASE_INTERIOR = { ...FRONT, selected: { item: base }, showsInteriors: true };
const UNDER_WALL_MODULE = { x: 300, y: 200 };
const ON_SHELF = { x: 300, y: -(base.yMm + shelf.yMm) };

function listDraggedFields(canvas, point, direction) {
  const drag = findDrags(design, canvas, point)[direction];
  return Object.keys(drag.getStep({ x: 0, y: 0, z: 0 }, 0).values);
}

describe('a tap', () => {
  test('in the plan selects the uppermost module', () => {
    expect(findTappedSelection(PLAN, UNDER_WALL_MODULE).moduleId).toBe(wallModule.id);
  });

  test('on the selected wall module selects the base under it', () => {
    expect(
      findTappedSelection({ ...PLAN, selected: { item: wallModule } }, UNDER_WALL_MODULE).moduleId,
    ).toBe(base.id);
  });

  test('on the empty floor selects nothing', () => {
    expect(findTappedSelection(PLAN, { x: 2000, y: 2000 })).toBeNull();
  });

  test('inside the selected module selects a part', () => {
    expect(findTappedSelection(BASE_INTERIOR, ON_SHELF).partKey).toBe(shelf.key);
  });
});

describe('a drag', () => {
  test.each([610, 700, 790])(
    'from x = %i on a narrow module moves it, and takes no handle',
    (x) => {
      const canvas = { ...FRONT, selected: { item: spiceRack } };

      expect(listDraggedFields(canvas, { x, y: -435 }, 'sideways')).toContain('alongWallMm');
    },
  );

  test('upwards from a shelf moves the shelf', () => {
    expect(listDraggedFields(BASE_INTERIOR, ON_SHELF, 'vertically')).toEqual(['aboveFloorMm']);
  });

  test('sideways from a shelf moves its module', () => {
    expect(listDraggedFields(BASE_INTERIOR, ON_SHELF, 'sideways')).toContain('alongWallMm');
  });
});
