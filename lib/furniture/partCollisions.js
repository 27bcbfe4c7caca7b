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

/** Returns whether two closed parts share any volume, other than a panel's edge in its groove. */
function doPartsCollide(part, otherPart) {
  const a = getPartBox(part);
  const b = getPartBox(otherPart);
  const overlap = {
    x: Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX),
    y: Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY),
    z: Math.min(a.maxZ, b.maxZ) - Math.max(a.minZ, b.minZ),
  };
  if (overlap.x <= 0 || overlap.y <= 0 || overlap.z <= 0) return false;
  return !isInGroove(part, overlap) && !isInGroove(otherPart, overlap);
}

/** Returns another part of module that part runs into, if any. Custom parts have no position. */
export function findCollidingPart(module, part) {
  if (part.role === 'custom') return undefined;
  return module.parts.find(
    (other) => other !== part && other.role !== 'custom' && doPartsCollide(part, other),
  );
}
