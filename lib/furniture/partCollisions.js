import { GROOVE_DEPTH_MM } from './builders/drafts';
import { getPartBox, PLANE_AXES } from './partGeometry';
import { getPartType } from './partKeys';

const GROOVED_TYPES = ['back', 'drawerBottom'];

function isInGroove(part, overlap) {
  const { width, height } = PLANE_AXES[part.plane];
  return (
    GROOVED_TYPES.includes(getPartType(part)) &&
    Math.min(overlap[width], overlap[height]) <= GROOVE_DEPTH_MM
  );
}

/** Returns the { x, y, z } size of the volume that two boxes share, or null. */
function getOverlap(a, b) {
  if (a.minX >= b.maxX || b.minX >= a.maxX || a.minY >= b.maxY || b.minY >= a.maxY) return null;
  if (a.minZ >= b.maxZ || b.minZ >= a.maxZ) return null;
  return {
    x: Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX),
    y: Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY),
    z: Math.min(a.maxZ, b.maxZ) - Math.max(a.minZ, b.minZ),
  };
}

/**
 * Returns another part of module that part intersects, if any. A panel's edge in its groove is no
 * collision, and custom parts have no position.
 */
export function findCollidingPart(module, part) {
  if (part.role === 'custom') return undefined;
  const box = getPartBox(part);
  return module.parts.find((other) => {
    if (other === part || other.role === 'custom') return false;
    const overlap = getOverlap(box, getPartBox(other));
    return overlap !== null && !isInGroove(part, overlap) && !isInGroove(other, overlap);
  });
}
