import { mat4, vec3 } from 'gl-matrix';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { isInside } from '../../../lib/geometry/boxes';
import { enclosePoints, listCorners } from '../../../lib/geometry/points';
import { convertToRoomBox, getCarcassBox, getObstacleBox } from '../../../lib/placement/moduleBox';
import { getRoomBox } from '../../../lib/placement/walls';
import { getDefaultCamera } from '../../../lib/presentation/defaultCamera';
import { getPassLights } from '../../../lib/presentation/lighting';
import {
  getMirrorViewProjection,
  getPassViewProjection,
  planPicture,
} from '../../../lib/presentation/picturePlan';
import { buildPresentationModel } from '../../../lib/presentation/presentationModel';
import { resolveStyle } from '../../../lib/presentation/styles';
import { getCameraPosition, projectPoint } from '../../../lib/scene/camera';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { listHiddenItemIds } from '../../../lib/scene/visibility';
import { createDesign, OPEN_ROOM } from '../../support/buildDesigns';
import { buildFurnishedRoom, FURNISHED_ROOMS, rotateDesign } from '../../support/furnishedRooms';
import { buildPreset } from '../furniture/support/inspectParts';

const SIZE = { width: 1440, height: 1080 };

function planRoom(design) {
  return planPicture(
    buildPresentationModel(design, { ...resolveStyle(design, null), hasProps: false }),
  );
}

function isInFrame(camera, point) {
  const { x, y, depthMm } = projectPoint(camera, SIZE, point);
  return depthMm > 0 && x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height;
}

function listFrontCorners(module) {
  return listCorners(convertToRoomBox(module, { ...getCarcassBox(module), minZ: module.depthMm }));
}

describe.each(Object.keys(FURNISHED_ROOMS))(
  'the default camera of the %s, on each wall,',
  (name) => {
    const designs = [FURNISHED_ROOMS[name]];
    while (designs.length < 4) designs.push(rotateDesign(designs.at(-1)));
    const cases = designs.map((design) => ({
      design,
      camera: getDefaultCamera({ design, roomBox: getRoomBox(design.room) }),
    }));

    test('is level at eye height', () => {
      const heightsMm = cases.flatMap(({ camera }) => [
        getCameraPosition(camera)[1],
        camera.target[1],
      ]);

      expect(new Set(heightsMm)).toEqual(new Set([1350]));
    });

    test('frames every front', () => {
      const croppedCorners = cases.flatMap(({ design, camera }) =>
        design.modules.flatMap(listFrontCorners).filter((corner) => !isInFrame(camera, corner)),
      );

      expect(croppedCorners).toEqual([]);
    });

    test('hides no module', () => {
      const hiddenModules = cases.flatMap(({ design, camera }) => {
        const hiddenIds = listHiddenItemIds(design, getCameraPosition(camera));
        return design.modules.filter(({ id }) => hiddenIds.includes(id));
      });

      expect(hiddenModules).toEqual([]);
    });
  },
);

test('frames a module in a room that has no size', () => {
  const design = createDesign({ room: OPEN_ROOM, modules: [buildPreset('base')] });

  const { camera } = planRoom(design);

  expect(listFrontCorners(design.modules[0]).every((corner) => isInFrame(camera, corner))).toBe(
    true,
  );
});

test('draws the very vertex arrays of the editor’s view', () => {
  const [module] = FURNISHED_ROOMS.bedroom.modules;

  const batch = planRoom(FURNISHED_ROOMS.bedroom).batches.find(
    ({ ownerId }) => ownerId === module.id,
  );

  expect(batch.vertexArrays).toBe(getModuleMesh(module).vertexArrays);
});

test('projects a point to within half a pixel of where the view shows it', () => {
  const plan = planRoom(FURNISHED_ROOMS.cornerKitchen);
  const point = [1000, 900, 500];

  const [x, y] = vec3.transformMat4([], point, getPassViewProjection(plan, SIZE, 5));

  const expectedPoint = projectPoint(plan.camera, SIZE, point);
  expect(((1 + x) * SIZE.width) / 2).toBeCloseTo(expectedPoint.x, 0);
  expect(((1 - y) * SIZE.height) / 2).toBeCloseTo(expectedPoint.y, 0);
});

describe('light', () => {
  test('comes from within the room’s window', () => {
    const { lighting } = planRoom(FURNISHED_ROOMS.bedroom);
    const windowBox = getObstacleBox(
      FURNISHED_ROOMS.bedroom.obstacles.find(({ type }) => type === 'window'),
    );

    const positions = range(0, 64, 2).map((passIndex) =>
      getPassLights(lighting, passIndex, 64).spot.position.map(Math.round),
    );

    expect(isInside(enclosePoints(positions), windowBox)).toBe(true);
  });

  test('the sky is brighter when the window is behind the fronts', () => {
    const backlitRoom = buildFurnishedRoom([3000, 3000], {
      back: [
        ['base', 1200],
        ['@window', 900],
      ],
    });
    const frontlitRoom = buildFurnishedRoom([3000, 3000], {
      back: [['base', 1200]],
      front: [['@window', 900]],
    });

    expect(planRoom(backlitRoom).lighting.skyIntensity).toBeGreaterThan(
      1.5 * planRoom(frontlitRoom).lighting.skyIntensity,
    );
  });

  test.each([[[1, 0, 0]], [[-1, 0, 0]], [[0, 0, 1]], [[0, 0, -1]]])(
    'the sky lights a front that faces %j like any other',
    (normal) => {
      const { lighting } = planRoom(FURNISHED_ROOMS.bedroom);

      const cosineSum = sumBy(range(64), (passIndex) =>
        Math.max(vec3.dot(normal, getPassLights(lighting, passIndex, 64).sky.direction), 0),
      );

      expect(Math.abs(cosineSum / 64 - 0.25)).toBeLessThan(0.015);
    },
  );
});

describe('mirrors', () => {
  const PLANE = [0, 0, 1, -600];
  const viewProjection = mat4.multiply(
    [],
    mat4.perspective([], 1, 1, 100, 20000),
    mat4.lookAt([], [500, 1350, 3000], [0, 1350, 0], [0, 1, 0]),
  );
  const projectInMirror = (point) =>
    vec3.transformMat4([], point, getMirrorViewProjection(viewProjection, PLANE));

  test('a mirrored wardrobe reflects in the plane of its doors', () => {
    const [x, y, z] = planRoom(FURNISHED_ROOMS.bedroom).mirrorPlane;

    expect([x, y, z]).toEqual([0, 0, 1]);
  });

  test('a room without a mirror draws no reflection', () => {
    expect(planRoom(FURNISHED_ROOMS.whiteKitchen).mirrorPlane).toBeNull();
  });

  test('a point shows where its image behind the mirror would, flipped in x', () => {
    const [x, y] = vec3.transformMat4([], [200, 900, -400], viewProjection);

    expect(projectInMirror([200, 900, 1600]).slice(0, 2)).toEqual([
      expect.closeTo(-x),
      expect.closeTo(y),
    ]);
  });

  test('what is behind the mirror is clipped', () => {
    expect(projectInMirror([200, 900, 590])[2]).toBeLessThan(-1);
  });
});
