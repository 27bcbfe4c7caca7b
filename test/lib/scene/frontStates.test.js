import * as fc from 'fast-check';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { isOverlapping, mergeBoxes } from '../../../lib/geometry/boxes';
import {
  advanceFronts,
  getOpenFraction,
  hasOpenFront,
  reconcileFronts,
  toggleAllFronts,
  toggleFront,
} from '../../../lib/scene/frontStates';
import { getOpenBox, listFronts } from '../../../lib/scene/motion';
import { buildTestModule } from '../../support/seedRecords';
import { buildPreset, listRoleParts } from '../furniture/support/inspectParts';
import { createModuleArbitrary } from '../furniture/support/moduleArbitraries';

const wall = buildTestModule('wall');
const slidingWardrobe = changeOptions(buildPreset('slidingWardrobe'), { drawerCount: 0 });
const wardrobe = changeOptions(buildPreset('wardrobe', { widthMm: 550 }), { drawerCount: 1 });
const DOOR_KEY = listRoleParts(wardrobe, 'door')[0].groupKey;
const DRAWER_KEY = listRoleParts(wardrobe, 'drawerFront')[0].groupKey;

function finishAnimation(frontStates) {
  const nextStates = advanceFronts(frontStates, 1);
  return nextStates === frontStates ? frontStates : finishAnimation(nextStates);
}

function toggleInOrder(module, groupKeys) {
  return groupKeys.reduce(
    (frontStates, groupKey) => finishAnimation(toggleFront(frontStates, module, groupKey)),
    {},
  );
}

function listOpenKeys(frontStates, module) {
  return listFronts(module)
    .map((front) => front.groupKey)
    .filter((groupKey) => getOpenFraction(frontStates, module, groupKey) === 1);
}

test('opens only the toggled door', () => {
  expect(listOpenKeys(toggleInOrder(wall, ['door2']), wall)).toEqual(['door2']);
});

test('closes a door that is toggled twice', () => {
  expect(listOpenKeys(toggleInOrder(wall, ['door2', 'door2']), wall)).toEqual([]);
});

test('reverses a half-open door from where it is', () => {
  const halfOpenStates = advanceFronts(toggleFront({}, wall, 'door1'), 0.5);

  expect(getOpenFraction(toggleFront(halfOpenStates, wall, 'door1'), wall, 'door1')).toBe(0.5);
});

test('closes a sliding door when the one that covers it opens', () => {
  const frontStates = toggleInOrder(slidingWardrobe, ['slidingDoor1', 'slidingDoor2']);

  expect(listOpenKeys(frontStates, slidingWardrobe)).toEqual(['slidingDoor2']);
});

test('never leaves two fronts of a wardrobe intersecting', () => {
  fc.assert(
    fc.property(
      createModuleArbitrary('wardrobe', ['wardrobe', 'slidingWardrobe']),
      fc.array(fc.nat()),
      (module, indices) => {
        const fronts = listFronts(module);
        const groupKeys = indices.map((index) => fronts[index % fronts.length].groupKey);
        const openKeys = listOpenKeys(toggleInOrder(module, groupKeys), module);

        const solids = fronts.map((front) => {
          if (!openKeys.includes(front.groupKey)) return getPartBox(front);
          const isDrawer = front.motion.axis === 'z';
          return isDrawer ? mergeBoxes(getPartBox(front), getOpenBox(front)) : getOpenBox(front);
        });

        expect(solids.filter((a) => solids.some((b) => a !== b && isOverlapping(a, b)))).toEqual(
          [],
        );
      },
    ),
  );
});

describe('an inner drawer', () => {
  test('opens the door in front of it', () => {
    expect(listOpenKeys(toggleInOrder(wardrobe, [DRAWER_KEY]), wardrobe)).toEqual(
      expect.arrayContaining([DRAWER_KEY, DOOR_KEY]),
    );
  });

  test('waits until the door is open', () => {
    const frontStates = advanceFronts(toggleFront({}, wardrobe, DRAWER_KEY), 0.9);

    expect(getOpenFraction(frontStates, wardrobe, DRAWER_KEY)).toBe(0);
  });

  test('closes before the door does', () => {
    const openStates = toggleInOrder(wardrobe, [DRAWER_KEY]);

    const frontStates = advanceFronts(toggleFront(openStates, wardrobe, DOOR_KEY), 1);

    expect(listOpenKeys(frontStates, wardrobe)).toEqual([DOOR_KEY]);
  });

  test('can be opened in every wardrobe', () => {
    fc.assert(
      fc.property(createModuleArbitrary('wardrobe'), (module) => {
        for (const { groupKey } of listRoleParts(module, 'drawerFront')) {
          expect(listOpenKeys(toggleInOrder(module, [groupKey]), module)).toContain(groupKey);
        }
      }),
      { numRuns: 40 },
    );
  });
});

describe('toggleAllFronts', () => {
  test('opens every hinged door', () => {
    expect(listOpenKeys(finishAnimation(toggleAllFronts({}, [wall])), wall)).toEqual([
      'door1',
      'door2',
    ]);
  });

  test('slides only one door of a pair', () => {
    const frontStates = finishAnimation(toggleAllFronts({}, [slidingWardrobe]));

    expect(listOpenKeys(frontStates, slidingWardrobe)).toEqual(['slidingDoor1']);
  });

  test('closes everything if one front is open', () => {
    expect(hasOpenFront(toggleAllFronts(toggleInOrder(wall, ['door1']), [wall]))).toBe(false);
  });
});

describe('reconcileFronts', () => {
  test('keeps a door open after its module is resized', () => {
    const resizedWall = rebuildModule(wall, { widthMm: 900 });

    const frontStates = reconcileFronts(toggleInOrder(wall, ['door1']), [resizedWall]);

    expect(listOpenKeys(frontStates, resizedWall)).toEqual(['door1']);
  });

  test('drops the open door of a deleted module', () => {
    expect(hasOpenFront(reconcileFronts(toggleInOrder(wall, ['door1']), []))).toBe(false);
  });
});
