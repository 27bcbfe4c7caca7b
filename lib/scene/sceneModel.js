// A scene model is all that the 3D view and the picture draw of a design:
//
//   design            its modules are drawn by getModuleMesh
//   roomBox, box      the inside of the room; everything that is drawn
//   roomVertexArrays  the floor and walls
//   objects           the rest, as { vertexArrays, matrix, ownerId, castsShadow, isFixture, targets }
//   filledHousingIds  the modules whose own appliance gives way to an obstacle inside them
//
// An object is hidden with its owner, which is a module, an obstacle, a wall or 'ceiling'. targets
// is the [{ box, module?, obstacle? }] that a tap on it can hit.
import { mat4 } from 'gl-matrix';
import keyBy from 'lodash/keyBy';
import without from 'lodash/without';
import { SCENE_COLORS } from '../../constants/drawing';
import { getRange, isOverlapping, setRange } from '../geometry/boxes';
import { getModuleBox, getObstacleBox } from '../placement/moduleBox';
import { getObstacleTraits } from '../rooms/obstacleTypes';
import { listWorktops } from '../rooms/worktops';
import { getCameraPosition } from './camera';
import { buildObstacleQuads, listFixtures } from './fixtureQuads';
import { getDrawnRoomBox, getSceneBox } from './framing';
import { getPoseMatrix } from './motion';
import { buildBoxQuads } from './quads';
import { buildRoomVertexArrays } from './roomMeshes';
import { createSurface } from './surfaces';
import { buildVertexArrays } from './vertexArrays';
import { listCulledSides, listHiddenItemIds } from './visibility';

const IDENTITY_MATRIX = mat4.identity([]);
const EDITOR_SURFACES = {
  wall: createSurface(SCENE_COLORS.wall),
  worktop: createSurface(SCENE_COLORS.worktop, { material: 'granite' }),
};

/** quads are in room coordinates, or in those of item if it is given. item is then the owner. */
export function createSceneObject(quads, { item, ...fields }) {
  return {
    vertexArrays: buildVertexArrays(quads),
    matrix: item ? getPoseMatrix({ module: item }) : IDENTITY_MATRIX,
    ownerId: item?.id,
    castsShadow: true,
    isFixture: false,
    targets: [],
    ...fields,
  };
}

function buildWorktopObject(modulesById, { box, moduleIds }, surface) {
  const targets = moduleIds
    .map((id) => modulesById[id])
    .map((module) => ({ module, box: setRange(getModuleBox(module), 'y', getRange(box, 'y')) }));
  return createSceneObject(buildBoxQuads(box, surface), {
    ownerId: moduleIds[0],
    isFixture: true,
    targets,
  });
}

function buildObstacleObject(obstacle, wallSurface) {
  const { group, isInWall } = getObstacleTraits(obstacle);
  return createSceneObject(buildObstacleQuads(obstacle, wallSurface), {
    item: obstacle,
    castsShadow: !isInWall,
    isFixture: group === 'appliances',
    targets: [{ obstacle, box: getObstacleBox(obstacle) }],
  });
}

function isFilledHousing(module, obstacles) {
  return obstacles.some(
    (obstacle) =>
      isOverlapping(getObstacleBox(obstacle), getModuleBox(module)) &&
      listFixtures(module).some(({ type }) => type === obstacle.type),
  );
}

/** surfaces is { wall, worktop }. */
export function buildSceneModel(design, surfaces = EDITOR_SURFACES) {
  const { modules, obstacles } = design;
  const modulesById = keyBy(modules, 'id');
  return {
    design,
    roomBox: getDrawnRoomBox(design),
    box: getSceneBox(design),
    roomVertexArrays: buildRoomVertexArrays(design),
    objects: [
      ...listWorktops(design).map((worktop) =>
        buildWorktopObject(modulesById, worktop, surfaces.worktop),
      ),
      ...obstacles.map((obstacle) => buildObstacleObject(obstacle, surfaces.wall)),
    ],
    filledHousingIds: modules
      .filter((module) => isFilledHousing(module, obstacles))
      .map(({ id }) => id),
  };
}

/**
 * Returns the ownerId of all that is hidden from camera. A selected module or obstacle never is, and
 * a selected part hides every other one.
 */
export function listHiddenIds({ design, roomBox }, camera, { module, part, obstacle } = {}) {
  const position = getCameraPosition(camera);
  const itemIds = part
    ? [...design.modules, ...design.obstacles].map(({ id }) => id)
    : listHiddenItemIds(design, position);
  return [...listCulledSides(roomBox, position), ...without(itemIds, (module ?? obstacle)?.id)];
}

export function isObjectVisible({ ownerId, isFixture }, { hiddenIds, areFixturesVisible }) {
  return !hiddenIds.includes(ownerId) && (areFixturesVisible || !isFixture);
}

export function hasFixtures({ design, objects }) {
  return (
    objects.some(({ isFixture }) => isFixture) ||
    design.modules.some((module) => listFixtures(module).length > 0)
  );
}
