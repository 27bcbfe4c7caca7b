import * as fc from 'fast-check';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { isOverlapping } from '../../../lib/geometry/boxes';
import { getCenterPoint, listCorners } from '../../../lib/geometry/points';
import { convertToRoomBox } from '../../../lib/placement/moduleBox';
import { convertToRoomPoint, getOpenBox, listFronts } from '../../../lib/scene/motion';
import { buildTestModule } from '../../support/seedRecords';
import { moduleArbitrary } from './support/sceneArbitraries';

const FRONT = {
  plane: 'front',
  xMm: 0,
  yMm: 0,
  zMm: 550,
  widthMm: 400,
  heightMm: 700,
  thicknessMm: 18,
};

function matchPoint(point) {
  return point.map((value) => expect.closeTo(value));
}

test.each([
  [{ type: 'hinge', edge: 'left' }, [0, 0, 550], [18, 700, 950]],
  [{ type: 'hinge', edge: 'right' }, [382, 0, 550], [400, 700, 950]],
  [{ type: 'hinge', edge: 'top' }, [0, 682, 550], [400, 700, 1250]],
  [{ type: 'hinge', edge: 'bottom' }, [0, 0, 550], [400, 18, 1250]],
  [{ type: 'slide', axis: 'z', travelMm: 500 }, [0, 0, 1050], [400, 700, 1068]],
  [{ type: 'slide', axis: 'x', travelMm: -370 }, [-370, 0, 550], [30, 700, 568]],
])('opens a front with motion %j', (motion, expectedMin, expectedMax) => {
  const corners = listCorners(getOpenBox({ ...FRONT, motion }));

  expect([corners[0], corners.at(-1)]).toEqual([expectedMin, expectedMax].map(matchPoint));
});

test('keeps each open front clear of the fixed parts', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const fixedBoxes = listDrawnParts(module)
        .filter((part) => !part.groupKey)
        .map(getPartBox);

      const collidingFronts = listFronts(module).filter((front) =>
        fixedBoxes.some((box) => isOverlapping(getOpenBox(front), box)),
      );

      expect(collidingFronts).toEqual([]);
    }),
  );
});

test.each([0, 90, 180, 270])('places a module rotated %i° where the plan does', (rotationDeg) => {
  const module = buildTestModule('base', { xMm: 1000, zMm: 2000, rotationDeg });
  const box = getPartBox(module.parts[0]);

  expect(convertToRoomPoint({ module }, getCenterPoint(box))).toEqual(
    matchPoint(getCenterPoint(convertToRoomBox(module, box))),
  );
});
