import { UserError } from '../../utils/UserError';
import { getCenter, getFace, isInside, isOverlapping, mergeBoxes } from '../geometry/boxes';
import { findModule, setModules } from './designModules';
import { findNearestFreeBox, isBetweenWalls, moveIntoRoom } from './freeSpace';
import { getModuleBox, translateModule } from './moduleBox';
import {
  convertToWallBox,
  getModuleWall,
  getRoomBox,
  getRoomSpace,
  getRunDirection,
  getWallBox,
  translateOnWall,
} from './walls';

export const FLOOR_AXES = ['x', 'z'];

/** Returns module moved so that its bounds are box, in room coordinates. */
export function moveToBox(module, box) {
  const { minX, minY, minZ } = getModuleBox(module);
  return translateModule(module, { x: box.minX - minX, y: box.minY - minY, z: box.minZ - minZ });
}

/** Returns module turned to rotationDeg about its centre. */
export function setModuleRotation(module, rotationDeg) {
  const rotatedModule = { ...module, rotationDeg };
  const measureShift = (axis) =>
    Math.trunc(
      getCenter(getModuleBox(module), axis) - getCenter(getModuleBox(rotatedModule), axis),
    );
  return translateModule(rotatedModule, { x: measureShift('x'), z: measureShift('z') });
}

/** Returns design with a module turned a quarter clockwise, at the nearest free position. */
export function rotateModule(design, moduleId) {
  const module = findModule(design, moduleId);
  const rotatedModule = setModuleRotation(module, (module.rotationDeg + 270) % 360);
  const space = getRoomSpace(design, moduleId);
  const box = moveIntoRoom(getModuleBox(rotatedModule), space.roomBox, FLOOR_AXES);
  const freeBox = findNearestFreeBox(space, box, FLOOR_AXES);
  if (!freeBox || !isBetweenWalls(freeBox, space.roomBox)) {
    throw new UserError('design.errors.noRoomToRotate');
  }
  return setModules(design, [moveToBox(rotatedModule, freeBox)]);
}

/**
 * Returns the distances from the outer faces of module to the corner where its run starts, to the
 * floor and to the wall behind it. fromWallMm is Infinity if room has no such wall.
 */
export function getModulePosition(room, module) {
  const wall = getModuleWall(module);
  const box = getWallBox(module);
  return {
    alongWallMm: Math.abs(getFace(box, 'x', -getRunDirection(wall))),
    aboveFloorMm: box.minY,
    fromWallMm: box.minZ - convertToWallBox(getRoomBox(room), wall).minZ,
  };
}

/** Returns design with a module at position, which has some fields of getModulePosition. */
export function positionModule(design, moduleId, position) {
  const module = findModule(design, moduleId);
  const current = getModulePosition(design.room, module);
  const measureChange = (field) => (field in position ? position[field] - current[field] : 0);
  const movedModule = translateOnWall(module, {
    x: measureChange('alongWallMm') * getRunDirection(getModuleWall(module)),
    y: measureChange('aboveFloorMm'),
    z: measureChange('fromWallMm'),
  });
  if (movedModule === module) return design;

  const { roomBox, obstacles } = getRoomSpace(design, moduleId);
  const box = getModuleBox(movedModule);
  // A module that a smaller room has left outside may move, but no further out.
  if (!isInside(box, mergeBoxes(roomBox, getModuleBox(module)))) {
    throw new UserError('design.errors.outsideRoom');
  }
  const obstacle = obstacles.find((other) => isOverlapping(box, other.box));
  if (obstacle) throw new UserError('design.errors.overlap', { number: obstacle.module.number });
  return setModules(design, [movedModule]);
}
