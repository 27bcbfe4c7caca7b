// A box is { minX, maxX, minY, maxY, minZ, maxZ } in mm. Boxes that only touch do not overlap.

/** The keys of a box along each axis. */
export const AXES = {
  x: { min: 'minX', max: 'maxX' },
  y: { min: 'minY', max: 'maxY' },
  z: { min: 'minZ', max: 'maxZ' },
};

export function getRange(box, axis) {
  return { min: box[AXES[axis].min], max: box[AXES[axis].max] };
}

export function setRange(box, axis, { min, max }) {
  return { ...box, [AXES[axis].min]: min, [AXES[axis].max]: max };
}

export function getLength(box, axis) {
  return box[AXES[axis].max] - box[AXES[axis].min];
}

export function getCenter(box, axis) {
  return (box[AXES[axis].min] + box[AXES[axis].max]) / 2;
}

/** Returns the coordinate of the face of box that points in direction (1 or -1) along axis. */
export function getFace(box, axis, direction) {
  return box[direction > 0 ? AXES[axis].max : AXES[axis].min];
}

/** Returns the distance from box to other in direction; it is negative if other is not ahead. */
export function getGap(box, other, axis, direction) {
  const { min, max } = AXES[axis];
  return direction > 0 ? other[min] - box[max] : box[min] - other[max];
}

/** Returns box with the face that points in direction moved outwards by distanceMm. */
export function extendBox(box, axis, direction, distanceMm) {
  const key = direction > 0 ? AXES[axis].max : AXES[axis].min;
  return { ...box, [key]: box[key] + direction * distanceMm };
}

export function translateBox(box, { x = 0, y = 0, z = 0 }) {
  return {
    minX: box.minX + x,
    maxX: box.maxX + x,
    minY: box.minY + y,
    maxY: box.maxY + y,
    minZ: box.minZ + z,
    maxZ: box.maxZ + z,
  };
}

/** Returns a part of box. x, y and z are [start, end], as fractions of its length on that axis. */
export function sliceBox(box, { x = [0, 1], y = [0, 1], z = [0, 1] }) {
  const getLevel = (axis, fraction) => box[AXES[axis].min] + getLength(box, axis) * fraction;
  return {
    minX: getLevel('x', x[0]),
    maxX: getLevel('x', x[1]),
    minY: getLevel('y', y[0]),
    maxY: getLevel('y', y[1]),
    minZ: getLevel('z', z[0]),
    maxZ: getLevel('z', z[1]),
  };
}

/** Returns the length that a and b share along axis; it is negative if they are apart. */
export function getOverlapLength(a, b, axis) {
  const { min, max } = AXES[axis];
  return Math.min(a[max], b[max]) - Math.max(a[min], b[min]);
}

export function isOverlappingOnAxis(a, b, axis) {
  const { min, max } = AXES[axis];
  return a[min] < b[max] && b[min] < a[max];
}

/** Returns whether a would meet b if it travelled along axis. */
export function isInPath(a, b, axis) {
  return (
    (axis === 'x' || (a.minX < b.maxX && b.minX < a.maxX)) &&
    (axis === 'y' || (a.minY < b.maxY && b.minY < a.maxY)) &&
    (axis === 'z' || (a.minZ < b.maxZ && b.minZ < a.maxZ))
  );
}

export function isOverlapping(a, b) {
  return isOverlappingOnAxis(a, b, 'x') && isInPath(a, b, 'x');
}

export function isInside(box, outer) {
  return Object.values(AXES).every(
    ({ min, max }) => box[min] >= outer[min] && box[max] <= outer[max],
  );
}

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

/** Rotates box about the y axis by a multiple of 90 degrees. Its bounds may be infinite. */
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
