// Wall coordinates are room coordinates rotated to face one wall: x runs right along it, y up and
// z out into the room. The placement rules use them, so each is written once for all four walls.
import { getCenter, getFace, getLength, rotateBox, rotateVector } from '../geometry/boxes';
import { convertToRoomBox, getCarcassBox, getItemBox, translateItem } from './moduleBox';

/** The rotationDeg of a module whose back faces each wall. The walls are in clockwise order. */
export const WALL_ROTATIONS = { back: 0, right: 270, front: 180, left: 90 };

export const WALLS = Object.keys(WALL_ROTATIONS);

/** The direction along x, in wall coordinates, of each side of a module. */
export const SIDE_DIRECTIONS = { left: -1, right: 1 };

export function getSide(direction) {
  return direction > 0 ? 'right' : 'left';
}

/** Returns the direction in which a run grows from the corner of wall that always exists. */
export function getRunDirection(wall) {
  return wall === 'back' || wall === 'right' ? 1 : -1;
}

/** Returns the wall at the end of wall in direction. */
export function getAdjoiningWall(wall, direction) {
  return WALLS.at((WALLS.indexOf(wall) + direction) % WALLS.length);
}

export function getItemWall(item) {
  return WALLS.find((wall) => WALL_ROTATIONS[wall] === item.rotationDeg);
}

/** Returns the inside of room. A size that is not set is Infinity. */
export function getRoomBox({ widthMm, depthMm, heightMm }) {
  return {
    minX: 0,
    maxX: widthMm ?? Infinity,
    minY: 0,
    maxY: heightMm ?? Infinity,
    minZ: 0,
    maxZ: depthMm ?? Infinity,
  };
}

export function convertToWallBox(roomBox, wall) {
  return rotateBox(roomBox, -WALL_ROTATIONS[wall]);
}

/** Returns the bounds of item in the coordinates of its own wall. */
export function getWallBox(item) {
  return rotateBox(getItemBox(item), -item.rotationDeg);
}

export function getWallCarcassBox(item) {
  return rotateBox(convertToRoomBox(item, getCarcassBox(item)), -item.rotationDeg);
}

/** Returns the [minX, maxX] of the carcass of item, in wall coordinates. */
export function listCarcassEnds(item) {
  const { minX, maxX } = getWallCarcassBox(item);
  return [minX, maxX];
}

/** Returns item moved by an offset in the coordinates of its own wall. */
export function translateOnWall(item, offset) {
  return translateItem(item, rotateVector(offset, item.rotationDeg));
}

export function listRoomWalls(room) {
  return WALLS.filter((wall) => Number.isFinite(convertToWallBox(getRoomBox(room), wall).minZ));
}

export function getOuterWidthMm(item) {
  return getLength(getWallBox(item), 'x');
}

/** Returns item moved along its wall until its outer face in direction is at x. */
export function alignFace(item, direction, x) {
  return translateOnWall(item, { x: x - getFace(getWallBox(item), 'x', direction) });
}

/** Returns item moved along its wall to the middle of box. */
export function centerOn(item, box) {
  return alignFace(item, -1, Math.round(getCenter(box, 'x') - getOuterWidthMm(item) / 2));
}
