// A point or a direction is [x, y, z], which gl-matrix takes as a vec3. These functions convert
// between points and the boxes of boxes.js.
import { vec3 } from 'gl-matrix';
import { AXES } from './boxes';

/** The index of each axis in a point. */
export const AXIS_INDICES = { x: 0, y: 1, z: 2 };

export const UNIT_VECTORS = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export function getCenterPoint({ minX, maxX, minY, maxY, minZ, maxZ }) {
  return [(minX + maxX) / 2, (minY + maxY) / 2, (minZ + maxZ) / 2];
}

/** Returns the vector from the minimum corner of box to its maximum corner. */
export function getDiagonal({ minX, maxX, minY, maxY, minZ, maxZ }) {
  return [maxX - minX, maxY - minY, maxZ - minZ];
}

export function listCorners({ minX, maxX, minY, maxY, minZ, maxZ }) {
  return [
    [minX, minY, minZ],
    [maxX, minY, minZ],
    [minX, maxY, minZ],
    [maxX, maxY, minZ],
    [minX, minY, maxZ],
    [maxX, minY, maxZ],
    [minX, maxY, maxZ],
    [maxX, maxY, maxZ],
  ];
}

/** Returns the smallest box that contains points. */
export function enclosePoints(points) {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  points.forEach((point) => {
    vec3.min(min, min, point);
    vec3.max(max, max, point);
  });
  return { minX: min[0], maxX: max[0], minY: min[1], maxY: max[1], minZ: min[2], maxZ: max[2] };
}

/**
 * Returns t such that origin + t × direction is where the ray enters box. It is Infinity if the ray
 * misses box or starts inside it.
 */
export function intersectRay({ origin, direction }, box) {
  let entry = -Infinity;
  let exit = Infinity;
  for (const axis in AXES) {
    const index = AXIS_INDICES[axis];
    const toMin = (box[AXES[axis].min] - origin[index]) / direction[index];
    const toMax = (box[AXES[axis].max] - origin[index]) / direction[index];
    entry = Math.max(entry, Math.min(toMin, toMax));
    exit = Math.min(exit, Math.max(toMin, toMax));
  }
  return entry >= 0 && entry <= exit ? entry : Infinity;
}
