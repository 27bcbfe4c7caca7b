import * as fc from 'fast-check';
import { listCorners } from '../../../lib/geometry/points';
import {
  arePointsOffScreen,
  fitCamera,
  getCameraPosition,
  getClipDistances,
  orbitCamera,
  panCamera,
  projectPoint,
  zoomCamera,
} from '../../../lib/scene/camera';
import { pointArbitrary } from './support/sceneArbitraries';

const VIEWPORT = { width: 360, height: 480 };
const CAMERA = { target: [1000, 1000, 0], distanceMm: 8000, azimuthRad: 0, elevationRad: 0 };
const ROOM_BOX = { minX: 0, maxX: 3000, minY: 0, maxY: 2600, minZ: 0, maxZ: 3000 };

const anglesArbitrary = fc.record({
  azimuthRad: fc.integer({ min: -31, max: 31 }).map((tenths) => tenths / 10),
  elevationRad: fc.integer({ min: -3, max: 15 }).map((tenths) => tenths / 10),
});
const viewportArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 900 }),
  height: fc.integer({ min: 80, max: 900 }),
});

test('fits every point inside the viewport, at any angles', () => {
  fc.assert(
    fc.property(
      anglesArbitrary,
      viewportArbitrary,
      fc.array(pointArbitrary, { minLength: 8 }),
      (angles, viewport, points) => {
        const camera = fitCamera(angles, viewport, points);

        const outsidePoints = points
          .map((point) => projectPoint(camera, viewport, point))
          .filter(
            ({ x, y, depthMm }) =>
              depthMm <= 0 || x < 0 || x > viewport.width || y < 0 || y > viewport.height,
          );

        expect(outsidePoints).toEqual([]);
      },
    ),
  );
});

test('fills 92% of the width with a wide design', () => {
  const points = [
    [0, 0, 0],
    [4000, 700, 0],
  ];
  const camera = fitCamera(CAMERA, VIEWPORT, points);

  const [left, right] = points.map((point) => projectPoint(camera, VIEWPORT, point));

  expect(right.x - left.x).toBeCloseTo(0.92 * VIEWPORT.width);
});

test('moves the target with the fingers in a pan', () => {
  const camera = panCamera({ ...CAMERA, azimuthRad: 1, elevationRad: 0.4 }, VIEWPORT, {
    x: 30,
    y: -50,
  });

  expect(projectPoint(camera, VIEWPORT, CAMERA.target)).toMatchObject({
    x: expect.closeTo(210),
    y: expect.closeTo(190),
  });
});

test('keeps the point under the fingers still in a pinch', () => {
  const point = [1900, 300, 0];
  const { x, y } = projectPoint(CAMERA, VIEWPORT, point);

  const camera = zoomCamera(CAMERA, VIEWPORT, 2.5, { x, y });

  expect(projectPoint(camera, VIEWPORT, point)).toMatchObject({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('stops a pinch 300 mm from the target', () => {
  expect(zoomCamera(CAMERA, VIEWPORT, 1000, { x: 180, y: 240 }).distanceMm).toBe(300);
});

test('moves the camera left in a drag to the right', () => {
  expect(getCameraPosition(orbitCamera(CAMERA, { x: 50, y: 0 }))[0]).toBeLessThan(1000);
});

test('stops an orbit before the camera turns upside down', () => {
  expect(orbitCamera(CAMERA, { x: 0, y: 5000 }).elevationRad).toBeLessThan(Math.PI / 2);
});

test('sets the clip planes within 1% of the room', () => {
  expect(getClipDistances(CAMERA, ROOM_BOX)).toEqual({ nearMm: 4950, farMm: 8080 });
});

test('keeps the near plane in front of a camera that is inside the room', () => {
  expect(getClipDistances({ ...CAMERA, distanceMm: 1000 }, ROOM_BOX).nearMm).toBe(100);
});

test.each([
  [0, false],
  [2000, true],
])('after a pan of %i points, arePointsOffScreen is %s', (dragX, isExpectedOffScreen) => {
  const camera = panCamera(CAMERA, VIEWPORT, { x: dragX, y: 0 });

  expect(arePointsOffScreen(camera, VIEWPORT, listCorners(ROOM_BOX))).toBe(isExpectedOffScreen);
});
