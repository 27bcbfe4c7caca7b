// Room coordinates: x runs right from the left wall, y up from the floor, z forward from the back
// wall. A module's xMm, yMm and zMm locate its origin, and rotationDeg rotates it about +y there: its
// back faces the back wall at 0, the left wall at 90, the front wall at 180, the right wall at 270.
import { memoizeWeakly } from '../../utils/memoize';
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { mergeBoxes, rotateBox, translateBox } from '../geometry/boxes';
import { isObstacle } from '../rooms/obstacleTypes';

/** Returns computeValue(module) memoized until the module is rebuilt. A move keeps the value. */
export function memoizeByParts(computeValue) {
  return memoizeWeakly(computeValue, (module) => module.parts);
}

/** Converts box from the coordinates of item to room coordinates. */
export function convertToRoomBox(item, box) {
  const { xMm, yMm, zMm, rotationDeg } = item;
  return translateBox(rotateBox(box, rotationDeg), { x: xMm, y: yMm, z: zMm });
}

/** Converts roomBox from room coordinates to those of item. */
export function convertToItemBox({ xMm, yMm, zMm, rotationDeg }, roomBox) {
  return rotateBox(translateBox(roomBox, { x: -xMm, y: -yMm, z: -zMm }), -rotationDeg);
}

/** Returns the bounds of the carcass of module, in module coordinates. */
export function getCarcassBox({ widthMm, heightMm, depthMm }) {
  return { minX: 0, maxX: widthMm, minY: 0, maxY: heightMm, minZ: 0, maxZ: depthMm };
}

/** Returns the bounds of the carcass and all the parts of module, in module coordinates. */
export const getLocalBox = memoizeByParts((module) =>
  listDrawnParts(module).map(getPartBox).reduce(mergeBoxes, getCarcassBox(module)),
);

/** getLocalBox in room coordinates. */
export const getModuleBox = memoizeWeakly((module) =>
  convertToRoomBox(module, getLocalBox(module)),
);

/** Returns the bounds of obstacle in room coordinates. */
export const getObstacleBox = memoizeWeakly((obstacle) =>
  convertToRoomBox(obstacle, getCarcassBox(obstacle)),
);

export function getItemBox(item) {
  return isObstacle(item) ? getObstacleBox(item) : getModuleBox(item);
}

/** Returns item moved by an offset in room coordinates, or item itself for a zero offset. */
export function translateItem(item, { x = 0, y = 0, z = 0 }) {
  if (x === 0 && y === 0 && z === 0) return item;
  return { ...item, xMm: item.xMm + x, yMm: item.yMm + y, zMm: item.zMm + z };
}
