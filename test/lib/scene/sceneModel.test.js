import chunk from 'lodash/chunk';
import { getLength } from '../../../lib/geometry/boxes';
import { enclosePoints } from '../../../lib/geometry/points';
import { createObstacle, OBSTACLE_TYPES } from '../../../lib/rooms/obstacleTypes';
import { fitCamera, projectPoint } from '../../../lib/scene/camera';
import { buildObstacleQuads } from '../../../lib/scene/fixtureQuads';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { pickTarget } from '../../../lib/scene/picking';
import { buildSceneModel, listHiddenIds } from '../../../lib/scene/sceneModel';
import { createSurface } from '../../../lib/scene/surfaces';
import { listHiddenItemIds } from '../../../lib/scene/visibility';
import { buildFurnishedRoom, FURNISHED_ROOMS } from '../../support/furnishedRooms';

const VIEWPORT = { width: 360, height: 480 };
const { bedroom, galleyKitchen, whiteKitchen } = FURNISHED_ROOMS;

function getEditorCamera(design, angles = getInitialAngles(design.modules)) {
  return fitCamera(angles, VIEWPORT, listFramedPoints(design));
}

function listHiddenItems(design, { angles, selected } = {}) {
  const hiddenIds = listHiddenIds(
    buildSceneModel(design),
    getEditorCamera(design, angles),
    selected,
  );
  return [...design.modules, ...design.obstacles]
    .map(({ id }) => id)
    .filter((id) => hiddenIds.includes(id));
}

function pickAtPoint(design, roomPoint) {
  const model = buildSceneModel(design);
  const camera = getEditorCamera(design);
  const view = {
    camera,
    viewport: VIEWPORT,
    frontStates: {},
    hiddenIds: listHiddenIds(model, camera),
    areDoorsVisible: true,
    areFixturesVisible: true,
  };
  return pickTarget(model, view, projectPoint(camera, VIEWPORT, roomPoint));
}

describe('objects', () => {
  test('a run of bases has one worktop', () => {
    const design = buildFurnishedRoom([3000, 3000], {
      back: [
        ['base', 0],
        ['base', 600],
      ],
    });

    const boxes = buildSceneModel(design).objects.map(({ vertexArrays }) =>
      enclosePoints(chunk(vertexArrays.attributes.position.array, 3)),
    );

    expect(boxes).toMatchObject([{ minX: 0, maxX: 1200, minY: 870, maxY: 890 }]);
  });

  test.each(Object.keys(OBSTACLE_TYPES))('a %s is drawn at its width', (type) => {
    const obstacle = createObstacle(type);

    const quads = buildObstacleQuads(obstacle, createSurface('#FFFFFF'));

    const widthMm = getLength(enclosePoints(quads.flatMap(({ corners }) => corners)), 'x');
    expect(widthMm / obstacle.widthMm).toBeCloseTo(1, 1);
  });

  test('a fridge in a housing replaces the housing’s own', () => {
    const design = buildFurnishedRoom([3000, 3000], {
      back: [
        ['fridge', 0],
        ['@fridge', 70],
        ['fridge', 1500],
      ],
    });

    expect(buildSceneModel(design).filledHousingIds).toEqual(['back.0']);
  });
});

describe('hidden items', () => {
  const FROM_THE_FRONT = { azimuthRad: 0, elevationRad: 0 };

  test('a galley opens without the run that is seen from behind', () => {
    expect(listHiddenItems(galleyKitchen)).toEqual(['front.0', 'front.1', 'front.2']);
  });

  test('a bed against its headboard stays, even before a chest of drawers', () => {
    const design = buildFurnishedRoom([4000, 3400], {
      back: [
        ['headboard', 1160],
        ['@bed', 1210, { fromWallMm: 18 }],
      ],
      left: [['chest', 2000]],
    });

    expect(listHiddenItemIds(design, [5000, 600, 1000])).toEqual([]);
  });

  test.each(['cornerKitchen', 'uKitchen'])('the %s opens with every module', (name) => {
    const design = { ...FURNISHED_ROOMS[name], obstacles: [] };

    expect(listHiddenItems(design)).toEqual([]);
  });

  test('the selected module stays visible', () => {
    const module = galleyKitchen.modules.find(({ id }) => id === 'front.1');

    expect(listHiddenItems(galleyKitchen, { selected: { module } })).toEqual([
      'front.0',
      'front.2',
    ]);
  });

  test('a single run can be seen from behind, without the window and socket of its wall', () => {
    const angles = { azimuthRad: Math.PI, elevationRad: 0 };

    expect(listHiddenItems(whiteKitchen, { angles })).toEqual(['back.3', 'back.7']);
  });

  test('a column in front of the furniture is hidden', () => {
    const design = buildFurnishedRoom([3000, 3000], {
      back: [
        ['base', 1000],
        ['@column', 1200, { fromWallMm: 1500 }],
      ],
    });

    expect(listHiddenItems(design, { angles: FROM_THE_FRONT })).toEqual(['back.1']);
  });

  test('a TV on its panel stays visible', () => {
    const design = buildFurnishedRoom([3000, 3000], {
      back: [
        ['panel', 0, { widthMm: 1400, heightMm: 1000, yMm: 800 }],
        ['@tv', 100, { fromWallMm: 60 }],
      ],
    });

    expect(listHiddenItems(design, { angles: FROM_THE_FRONT })).toEqual([]);
  });
});

describe('pickTarget', () => {
  test('passes through a hidden run', () => {
    expect(pickAtPoint(galleyKitchen, [1200, 500, 568]).module.id).toBe('back.1');
  });

  test('hits an obstacle', () => {
    expect(pickAtPoint(bedroom, [1000, 550, 2300]).obstacle.type).toBe('bed');
  });
});
