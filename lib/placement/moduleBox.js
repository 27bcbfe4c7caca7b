// Room coordinates: x runs right from the left wall, y up from the floor, z forward from the back
// wall. A module's xMm, yMm and zMm locate its origin, and rotationDeg turns it about +y there: its
// back faces the back wall at 0, the left wall at 90, the front wall at 180, the right wall at 270.
import { getPartBox } from '../furniture/partGeometry';

const ROTATIONS = {
  0: { cos: 1, sin: 0 },
  90: { cos: 0, sin: 1 },
  180: { cos: -1, sin: 0 },
  270: { cos: 0, sin: -1 },
};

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

/** Converts box from the coordinates of module to room coordinates. */
export function convertToRoomBox(module, box) {
  const { cos, sin } = ROTATIONS[module.rotationDeg];
  const x1 = module.xMm + box.minX * cos + box.minZ * sin;
  const x2 = module.xMm + box.maxX * cos + box.maxZ * sin;
  const z1 = module.zMm - box.minX * sin + box.minZ * cos;
  const z2 = module.zMm - box.maxX * sin + box.maxZ * cos;
  return {
    minX: Math.min(x1, x2),
    maxX: Math.max(x1, x2),
    minY: module.yMm + box.minY,
    maxY: module.yMm + box.maxY,
    minZ: Math.min(z1, z2),
    maxZ: Math.max(z1, z2),
  };
}

/** Returns the bounds of all the parts of module, in room coordinates. */
export function getModuleBox(module) {
  return convertToRoomBox(module, module.parts.map(getPartBox).reduce(mergeBoxes));
}
