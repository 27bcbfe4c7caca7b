// A point or a direction is [x, y, z], and an axis is an index into it.
export const X = 0;
export const Y = 1;
export const Z = 2;
export const AXES = [X, Y, Z];

export const UNIT_VECTORS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** The two other axes of each axis, in right-handed order. */
export const CROSS_AXES = [
  [Y, Z],
  [Z, X],
  [X, Y],
];

/** Returns point + direction × distance. */
export function movePoint(point, direction, distance = 1) {
  return [
    point[X] + direction[X] * distance,
    point[Y] + direction[Y] * distance,
    point[Z] + direction[Z] * distance,
  ];
}

export function subtractVectors(a, b) {
  return movePoint(a, b, -1);
}

export function getDotProduct(a, b) {
  return a[X] * b[X] + a[Y] * b[Y] + a[Z] * b[Z];
}

export function replaceCoordinate(point, axis, value) {
  const result = [point[X], point[Y], point[Z]];
  result[axis] = value;
  return result;
}

/** Rotates vector about axis by the right-hand rule. */
export function rotateVector(vector, axis, angleRad) {
  const [uAxis, vAxis] = CROSS_AXES[axis];
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const result = replaceCoordinate(vector, uAxis, vector[uAxis] * cos - vector[vAxis] * sin);
  result[vAxis] = vector[uAxis] * sin + vector[vAxis] * cos;
  return result;
}
