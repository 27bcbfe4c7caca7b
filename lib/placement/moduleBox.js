// Room coordinates: x runs right from the left wall, y up from the floor, z forward from the back
// wall. A module's xMm, yMm and zMm locate its origin, and rotationDeg turns it about +y there: its
// back faces the back wall at 0, the left wall at 90, the front wall at 180, the right wall at 270.
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { mergeBoxes, rotateBox, translateBox } from '../geometry/boxes';
import { isObstacle } from '../rooms/obstacleTypes';

// Modules and part lists are immutable, so their bounds are computed once.
const localBoxesByParts = new WeakMap();
const roomBoxesByModule = new WeakMap();

/** Converts box from the coordinates of module to room coordinates. */
export function convertToRoomBox(module, box) {
  const { xMm, yMm, zMm, rotationDeg } = module;
  return translateBox(rotateBox(box, rotationDeg), { x: xMm, y: yMm, z: zMm });
}

/** Returns the bounds of the carcass of module, in module coordinates. */
export function getCarcassBox({ widthMm, heightMm, depthMm }) {
  return { minX: 0, maxX: widthMm, minY: 0, maxY: heightMm, minZ: 0, maxZ: depthMm };
}

function getLocalBox(module) {
  if (!localBoxesByParts.has(module.parts)) {
    const box = listDrawnParts(module).map(getPartBox).reduce(mergeBoxes, getCarcassBox(module));
    localBoxesByParts.set(module.parts, box);
  }
  return localBoxesByParts.get(module.parts);
}

/** Returns the bounds of the carcass and all the parts of module, in room coordinates. */
export function getModuleBox(module) {
  if (!roomBoxesByModule.has(module)) {
    roomBoxesByModule.set(module, convertToRoomBox(module, getLocalBox(module)));
  }
  return roomBoxesByModule.get(module);
}

/** Returns the bounds of obstacle in room coordinates. */
export function getObstacleBox(obstacle) {
  return convertToRoomBox(obstacle, getCarcassBox(obstacle));
}

export function getItemBox(item) {
  return isObstacle(item) ? getObstacleBox(item) : getModuleBox(item);
}

/** Returns module moved by an offset in room coordinates, or module itself for a zero offset. */
export function translateModule(module, { x = 0, y = 0, z = 0 }) {
  if (x === 0 && y === 0 && z === 0) return module;
  return { ...module, xMm: module.xMm + x, yMm: module.yMm + y, zMm: module.zMm + z };
}
