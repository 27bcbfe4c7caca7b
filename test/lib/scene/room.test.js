import chunk from 'lodash/chunk';
import { enclosePoints } from '../../../lib/geometry/points';
import { getRoomBox } from '../../../lib/placement/walls';
import {
  getDrawnRoomBox,
  getInitialAngles,
  getSceneBox,
  listFramedPoints,
} from '../../../lib/scene/framing';
import { buildRoomVertexArrays, buildShadowVertexArrays } from '../../../lib/scene/roomMeshes';
import { createDesign, OPEN_ROOM, SQUARE_ROOM } from '../../support/buildDesigns';
import { buildTestModule } from '../../support/seedRecords';

const base = buildTestModule('base');
const distantBase = buildTestModule('base', { xMm: 4000 });

function listRoomNormals(room) {
  const { normal } = buildRoomVertexArrays(createDesign({ room, modules: [] })).attributes;
  return chunk(chunk(normal.array, 3), 4).map(([firstNormal]) => firstNormal);
}

test('draws the floor, the back wall and the left wall of a room with no size', () => {
  expect(listRoomNormals(OPEN_ROOM)).toEqual([
    [0, 1, 0],
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test('adds the right and front walls, facing inwards, once the room has a size', () => {
  expect(listRoomNormals(SQUARE_ROOM).slice(2, 4)).toEqual([
    [-1, 0, 0],
    [0, 0, -1],
  ]);
});

test('extends a room with no width beyond the furniture', () => {
  expect(getDrawnRoomBox(createDesign({ room: OPEN_ROOM, modules: [distantBase] })).maxX).toBe(
    5100,
  );
});

test('includes a module that is outside the room in the scene bounds', () => {
  expect(getSceneBox(createDesign({ room: SQUARE_ROOM, modules: [distantBase] })).maxX).toBe(4600);
});

test('casts the shadow of a wall module only on its wall', () => {
  const modules = [buildTestModule('wall', { xMm: 1000 })];

  const { position } = buildShadowVertexArrays(modules, getRoomBox(SQUARE_ROOM)).attributes;

  expect(enclosePoints(chunk(position.array, 3)).maxZ).toBe(0);
});

describe('listFramedPoints', () => {
  const design = createDesign({ room: OPEN_ROOM, modules: [base, distantBase] });

  test('allows for the open door', () => {
    expect(enclosePoints(listFramedPoints(design)).maxZ).toBe(550 + 597);
  });

  test('frames only the module with focusModuleId', () => {
    expect(enclosePoints(listFramedPoints(design, distantBase.id)).minX).toBe(4000);
  });

  test('frames the room of an empty design', () => {
    expect(
      enclosePoints(listFramedPoints(createDesign({ room: SQUARE_ROOM, modules: [] }))),
    ).toMatchObject({
      maxX: 3000,
      maxY: 2700,
      maxZ: 3000,
    });
  });
});

test.each([
  ['an L on the left wall', [0, 90], Math.PI / 4],
  ['an L on the right wall', [0, 270], -Math.PI / 4],
  ['a U', [90, 0, 270], 0],
])('starts with the camera facing into %s', (_, rotationsDeg, expectedAzimuthRad) => {
  const modules = rotationsDeg.map((rotationDeg) => ({ ...base, rotationDeg }));

  expect(getInitialAngles(modules).azimuthRad).toBeCloseTo(expectedAzimuthRad);
});
