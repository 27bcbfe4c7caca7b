// Room coordinates: x runs right from the left wall, y up from the floor, z forward from the back
// wall. A module's xMm, yMm and zMm locate its origin, and rotationDeg turns it about +y there: its
// back faces the back wall at 0, the left wall at 90, the front wall at 180, the right wall at 270.
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { translateBox } from './boxes';

// Modules and part lists are immutable, so their bounds are computed once.
const localBoxesByParts = new WeakMap();
const roomBoxesByModule = new WeakMap();

export function mergeBoxes(a, b) {
  return {
    minX: Math.min(a.minX, b.minX),
    maxX: Math.max(a.maxX, b.maxX),
    minY: Math.min(a.minY, b.minY),
    maxY: Math.max(a.maxY, b.maxY),
    minZ: Math.min(a.minZ, b.minZ),
    maxZ: Math.max(a.maxZ, b.maxZ),
  };
}

/** Turns box about the y axis by a multiple of 90 degrees. Its bounds may be infinite. */
export function rotateBox(box, rotationDeg) {
  const { minX, maxX, minY, maxY, minZ, maxZ } = box;
  // Subtraction from 0 avoids the negative zero that negation would give.
  switch ((rotationDeg + 360) % 360) {
    case 90:
      return { minX: minZ, maxX: maxZ, minY, maxY, minZ: 0 - maxX, maxZ: 0 - minX };
    case 180:
      return { minX: 0 - maxX, maxX: 0 - minX, minY, maxY, minZ: 0 - maxZ, maxZ: 0 - minZ };
    case 270:
      return { minX: 0 - maxZ, maxX: 0 - minZ, minY, maxY, minZ: minX, maxZ: maxX };
    default:
      return box;
  }
}

export function rotateVector({ x = 0, y = 0, z = 0 }, rotationDeg) {
  const box = rotateBox({ minX: x, maxX: x, minY: y, maxY: y, minZ: z, maxZ: z }, rotationDeg);
  return { x: box.minX, y, z: box.minZ };
}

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

/** Returns module moved by an offset in room coordinates, or module itself for a zero offset. */
export function translateModule(module, { x = 0, y = 0, z = 0 }) {
  if (x === 0 && y === 0 && z === 0) return module;
  return { ...module, xMm: module.xMm + x, yMm: module.yMm + y, zMm: module.zMm + z };
}
