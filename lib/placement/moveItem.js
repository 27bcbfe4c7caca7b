import { UserError } from '../../utils/UserError';
import { getCenter, getFace, isInside, mergeBoxes } from '../geometry/boxes';
import { isObstacle } from '../rooms/obstacleTypes';
import { describeBlocker, findItem, hasSupport, setItems } from './designItems';
import { finishEdit } from './finishEdit';
import { isColliding, listNestedItems } from './hollows';
import { getItemBox, translateItem } from './moduleBox';
import { listMovedItems } from './pushing';
import { removeUnneededFillers } from './sideParts';
import { findNearestFreeBox, getWallSpace, isBetweenWalls, moveIntoRoom } from './space';
import {
  convertToWallBox,
  getItemWall,
  getRoomBox,
  getRunDirection,
  getWallBox,
  translateOnWall,
} from './walls';

export const FLOOR_AXES = ['x', 'z'];

/** Returns item moved so that its bounds are box, in room coordinates. */
export function moveToBox(item, box) {
  const { minX, minY, minZ } = getItemBox(item);
  return translateItem(item, { x: box.minX - minX, y: box.minY - minY, z: box.minZ - minZ });
}

/** Returns item rotated to rotationDeg about its centre. */
export function setItemRotation(item, rotationDeg) {
  if (rotationDeg === item.rotationDeg) return item;
  const rotatedItem = { ...item, rotationDeg };
  const measureShift = (axis) =>
    Math.trunc(getCenter(getItemBox(item), axis) - getCenter(getItemBox(rotatedItem), axis));
  return translateItem(rotatedItem, { x: measureShift('x'), z: measureShift('z') });
}

/** Returns the space, in room coordinates, in which item moves with what stands in its hollows. */
export function getMoveSpace(design, item) {
  const space = getWallSpace(design, 'back', item);
  const nestedItems = listNestedItems(design, item);
  return {
    ...space,
    occupants: space.occupants.filter((other) => !nestedItems.includes(other.item)),
  };
}

/** Returns design with movedItem, which the caller has put at a free position. */
export function moveItem(design, movedItem) {
  if (movedItem === findItem(design, movedItem.id)) return design;
  const item = isObstacle(movedItem) ? movedItem : removeUnneededFillers(design, movedItem);
  return finishEdit(design, setItems(design, listMovedItems(design, item)));
}

/** Returns design with an item rotated 90° clockwise, at the nearest free position. */
export function rotateItem(design, itemId) {
  const previousItem = findItem(design, itemId);
  const item = setItemRotation(previousItem, (previousItem.rotationDeg + 270) % 360);
  const space = getMoveSpace(design, previousItem);
  const box = moveIntoRoom(getItemBox(item), space.roomBox, FLOOR_AXES);
  const freeBox = findNearestFreeBox(space, { item, box }, FLOOR_AXES);
  if (!freeBox || !isBetweenWalls(freeBox, space.roomBox)) {
    throw new UserError('design.errors.noSpaceToRotate');
  }
  return moveItem(design, moveToBox(item, freeBox));
}

/**
 * Returns the distances from the outer faces of item to the corner where its run starts, to the
 * floor and to the wall behind it. fromWallMm is Infinity if room has no such wall.
 */
export function getItemPosition(room, item) {
  const wall = getItemWall(item);
  const box = getWallBox(item);
  return {
    alongWallMm: Math.abs(getFace(box, 'x', -getRunDirection(wall))),
    aboveFloorMm: box.minY,
    fromWallMm: box.minZ - convertToWallBox(getRoomBox(room), wall).minZ,
  };
}

/** Returns design with an item at position, which has some fields of getItemPosition. */
export function positionItem(design, itemId, position) {
  const item = findItem(design, itemId);
  const current = getItemPosition(design.room, item);
  const measureChange = (field) => (field in position ? position[field] - current[field] : 0);
  const movedItem = translateOnWall(item, {
    x: measureChange('alongWallMm') * getRunDirection(getItemWall(item)),
    y: measureChange('aboveFloorMm'),
    z: measureChange('fromWallMm'),
  });
  if (movedItem === item) return design;
  if (measureChange('aboveFloorMm') > 0 && hasSupport(item)) {
    throw new UserError('design.errors.standsOnFloor');
  }

  const { roomBox, occupants } = getMoveSpace(design, item);
  // An item that a smaller room has left outside may move, but no further out.
  if (!isInside(getItemBox(movedItem), mergeBoxes(roomBox, getItemBox(item)))) {
    throw new UserError('design.errors.outsideRoom');
  }
  const blocker = occupants.find((other) => isColliding(movedItem, other.item));
  if (blocker) throw new UserError('design.errors.overlap', describeBlocker(blocker.item));
  return moveItem(design, movedItem);
}
