import { projectPoint } from '../../../lib/scene/camera';
import { advanceFronts, toggleFront } from '../../../lib/scene/frontStates';
import { getDraggedSizeMm, getResizeHandle } from '../../../lib/scene/resizeHandles';
import { buildTestModule } from '../../support/seedRecords';
import { findPart } from '../furniture/support/inspectParts';

const base = buildTestModule('base');
const VIEW = {
  camera: { target: [300, 500, 0], distanceMm: 4000, azimuthRad: 0, elevationRad: 0 },
  viewport: { width: 360, height: 480 },
  frontStates: {},
};

function getHandle(partKey, field, view = VIEW) {
  return getResizeHandle(view, base, findPart(base, partKey), field);
}

function matchProjection(point) {
  const { x, y } = projectPoint(VIEW.camera, VIEW.viewport, point);
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('puts the height handle at the middle of the top edge', () => {
  expect(getHandle('leftSide', 'heightMm')).toMatchObject(matchProjection([7.5, 870, 275]));
});

test('puts the height handle of a foot on the floor, because a foot grows downwards', () => {
  expect(getHandle('foot1', 'heightMm')).toMatchObject(matchProjection([50, 0, 470]));
});

test('moves the handle with its open door', () => {
  const frontStates = advanceFronts(toggleFront({}, base, 'door1'), 1);

  expect(getHandle('door1', 'widthMm', { ...VIEW, frontStates })).toMatchObject(
    matchProjection([10, 509.5, 1147]),
  );
});

test('marks a handle whose axis points at the camera as unusable', () => {
  expect(getHandle('leftSide', 'widthMm').isUsable).toBe(false);
});

test.each([
  ['along the axis', { x: 20, y: 0 }, 700],
  ['across the axis', { x: 0, y: 80 }, 600],
  ['of a fractional length', { x: 0.33, y: 0 }, 602],
  ['past the opposite edge', { x: -500, y: 0 }, 1],
  ['past the maximum length', { x: 5000, y: 0 }, 10000],
])('converts a drag %s to a size', (_, drag, expectedSizeMm) => {
  expect(getDraggedSizeMm(600, { x: 0.2, y: 0 }, drag)).toBe(expectedSizeMm);
});
