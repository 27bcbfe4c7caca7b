import { findJoint, getJointBox, removeJointCovers } from '../../../lib/placement/joint';
import { buildTestDesign, listWallDistances, OPEN_ROOM } from '../../support/buildDesigns';

const TOWER = { kind: 'tower' };

test('finds no joint between a tower and a base', () => {
  expect(findJoint(buildTestDesign(OPEN_ROOM, [{}, TOWER]), 'm2')).toBeUndefined();
});

test('finds no joint between towers that stand apart', () => {
  const design = buildTestDesign(OPEN_ROOM, [TOWER, { ...TOWER, position: { alongWallMm: 719 } }]);

  expect(findJoint(design, 'm2')).toBeUndefined();
});

test('locates the cover of a joint', () => {
  const joint = findJoint(buildTestDesign(OPEN_ROOM, [TOWER, TOWER]), 'm2');

  expect(getJointBox(joint)).toMatchObject({ minX: 700, maxX: 718 });
});

test.each(['back', 'left'])(
  'closes the gap, and the rest of the run follows, on the %s wall',
  (wall) => {
    const design = buildTestDesign(OPEN_ROOM, [{ ...TOWER, wall }, { ...TOWER, wall }, { wall }]);

    const joinedDesign = removeJointCovers(design, findJoint(design, 'm2'));

    expect(listWallDistances(joinedDesign)).toEqual([0, 700, 1418]);
  },
);
