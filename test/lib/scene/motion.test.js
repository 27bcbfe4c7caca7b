import * as fc from 'fast-check';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getModuleBox } from '../../../lib/placement/moduleBox';
import { areIntersecting, convertToBounds, getPartBounds } from '../../../lib/scene/bounds';
import { getModuleExtents } from '../../../lib/scene/framing';
import {
  convertToRoomPoint,
  getOpenBounds,
  getPoseMatrix,
  listFronts,
} from '../../../lib/scene/motion';
import { AXES } from '../../../lib/scene/vectors';
import { buildTestModule } from '../../support/seedRecords';
import { moduleArbitrary, pointArbitrary } from './support/sceneArbitraries';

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
  expect(getOpenBounds({ ...FRONT, motion })).toEqual({
    min: matchPoint(expectedMin),
    max: matchPoint(expectedMax),
  });
});

test('keeps each open front clear of the fixed parts', () => {
  fc.assert(
    fc.property(moduleArbitrary, (module) => {
      const fixedBounds = listDrawnParts(module)
        .filter((part) => !part.groupKey)
        .map(getPartBounds);

      const collidingFronts = listFronts(module).filter((front) =>
        fixedBounds.some((bounds) => areIntersecting(getOpenBounds(front), bounds)),
      );

      expect(collidingFronts).toEqual([]);
    }),
  );
});

test.each([0, 90, 180, 270])('places a module turned %i° where the plan does', (rotationDeg) => {
  const module = buildTestModule('base', { xMm: 1000, zMm: 2000, rotationDeg });
  const { min, max } = convertToBounds(getModuleBox(module));

  expect(getModuleExtents(module).closed).toEqual({ min: matchPoint(min), max: matchPoint(max) });
});

test('returns a matrix that moves each point as convertToRoomPoint does', () => {
  const module = buildTestModule('base', { xMm: 1000, zMm: 2000, rotationDeg: 270 });
  const pose = { module, front: listFronts(module)[0], openFraction: 0.4 };
  const matrix = getPoseMatrix(pose);

  fc.assert(
    fc.property(pointArbitrary, ([x, y, z]) => {
      const product = AXES.map(
        (row) => matrix[row] * x + matrix[4 + row] * y + matrix[8 + row] * z + matrix[12 + row],
      );

      expect(product).toEqual(matchPoint(convertToRoomPoint(pose, [x, y, z])));
    }),
  );
});
