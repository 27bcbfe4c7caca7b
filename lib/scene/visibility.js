// Decides what to hide so that nothing stands between the camera and the furniture.
import { vec3 } from 'gl-matrix';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { getGap, isInPath, mergeBoxes, rotateBox, rotateVector } from '../geometry/boxes';
import { intersectRay } from '../geometry/points';
import { getItemBox, getObstacleBox } from '../placement/moduleBox';
import { convertToWallBox, getWallBox, WALL_ROTATIONS, WALLS } from '../placement/walls';
import { isSolid } from '../rooms/obstacleTypes';
import { convertToRoomPoint } from './motion';

// Sight lines run to these fractions of the height of a module's front.
const TARGET_HEIGHT_FRACTIONS = [0.1, 0.7];
const MAX_TARGET_MODULE_COUNT = 12;
// An obstacle that is nearer than this to a front belongs with it, as a TV does with its panel.
const MIN_OBSTRUCTION_GAP_MM = 300;
const MAX_BLOCKED_FRACTION = 0.2;

/** Returns whether the front of item faces away from eye, which is { x, z }. */
function isBehind(eye, item) {
  return rotateVector(eye, -item.rotationDeg).z < getWallBox(item).maxZ;
}

// The rays start at the fronts, so that they also meet a box that the camera is inside.
function listSightLines(cameraPosition, modules) {
  const stride = Math.ceil(modules.length / MAX_TARGET_MODULE_COUNT);
  return modules
    .filter((_, index) => index % stride === 0)
    .flatMap((module) =>
      TARGET_HEIGHT_FRACTIONS.map((fraction) => {
        const frontPoint = [module.widthMm / 2, module.heightMm * fraction, module.depthMm];
        const origin = convertToRoomPoint({ module }, frontPoint);
        return { module, origin, direction: vec3.subtract([], cameraPosition, origin) };
      }),
    );
}

/** Returns the one of modules that the back of obstacle touches, as a bed does its headboard. */
function findBackingModule(obstacle, modules) {
  const box = getWallBox(obstacle);
  return modules.find(
    (module) =>
      module.rotationDeg === obstacle.rotationDeg &&
      getWallBox(module).maxZ === box.minZ &&
      isInPath(getWallBox(module), box, 'z'),
  );
}

function isObstructing(obstacle, sightLines) {
  const box = getObstacleBox(obstacle);
  const blockedLines = sightLines.filter(
    ({ module, ...ray }) =>
      intersectRay(ray, box) < 1 &&
      getGap(getWallBox(module), rotateBox(box, -module.rotationDeg), 'z', 1) >=
        MIN_OBSTRUCTION_GAP_MM,
  );
  return blockedLines.length > sightLines.length * MAX_BLOCKED_FRACTION;
}

/** Returns the names of the walls, and 'ceiling', that cameraPosition is outside of. */
export function listCulledSides(roomBox, [x, y, z]) {
  const walls = WALLS.filter(
    (wall) =>
      rotateVector({ x, z }, -WALL_ROTATIONS[wall]).z < convertToWallBox(roomBox, wall).minZ,
  );
  return y > roomBox.maxY ? [...walls, 'ceiling'] : walls;
}

/**
 * Returns the ids of the modules and obstacles to hide from cameraPosition: a whole run that is
 * seen from behind and covers any front, a window, door or point seen from behind, and any other
 * obstacle that covers much of the fronts, unless it stands against a module.
 */
export function listHiddenItemIds({ modules, obstacles }, cameraPosition) {
  const [x, , z] = cameraPosition;
  const [reversedModules, facingModules] = partition(modules, (item) => isBehind({ x, z }, item));
  const [reversedObstacles, facingObstacles] = partition(obstacles, (item) =>
    isBehind({ x, z }, findBackingModule(item, modules) ?? item),
  );
  const [reversedSolids, reversedPlates] = partition(reversedObstacles, isSolid);
  const sightLines = listSightLines(cameraPosition, facingModules);
  const runs = Object.values(groupBy([...reversedModules, ...reversedSolids], 'rotationDeg'));
  const coveringRuns = runs.filter((items) => {
    const box = items.map(getItemBox).reduce(mergeBoxes);
    return sightLines.some((ray) => intersectRay(ray, box) < 1);
  });
  return [
    ...coveringRuns.flat(),
    ...reversedPlates,
    ...facingObstacles.filter(
      (obstacle) => !findBackingModule(obstacle, modules) && isObstructing(obstacle, sightLines),
    ),
  ].map(({ id }) => id);
}
