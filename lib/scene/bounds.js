// Bounds are { min, max }: the extreme corners of an axis-aligned box. Unlike the fields of a box
// (minX and so on), they are points, which can be transformed and used as vertices.
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { movePoint, replaceCoordinate, subtractVectors, X, Y, Z } from './vectors';

const AXES_BY_NAME = { x: X, y: Y, z: Z };

export function convertToBounds({ minX, minY, minZ, maxX, maxY, maxZ }) {
  return { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] };
}

export function getPartBounds(part) {
  return convertToBounds(getPartBox(part));
}

/** Returns the axis of a dimension of part: 'width', 'height' or 'thickness'. */
export function getPartAxis(part, dimension) {
  return AXES_BY_NAME[PLANE_AXES[part.plane][dimension]];
}

export function getSize({ min, max }) {
  return subtractVectors(max, min);
}

export function getCenter(bounds) {
  return movePoint(bounds.min, getSize(bounds), 0.5);
}

export function listCorners({ min, max }) {
  return [
    min,
    [max[X], min[Y], min[Z]],
    [min[X], max[Y], min[Z]],
    [max[X], max[Y], min[Z]],
    [min[X], min[Y], max[Z]],
    [max[X], min[Y], max[Z]],
    [min[X], max[Y], max[Z]],
    max,
  ];
}

export function enclosePoints(points) {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  points.forEach((point) => {
    for (let axis = X; axis <= Z; axis += 1) {
      if (point[axis] < min[axis]) min[axis] = point[axis];
      if (point[axis] > max[axis]) max[axis] = point[axis];
    }
  });
  return { min, max };
}

export function encloseBounds(boundsList) {
  return enclosePoints(boundsList.flatMap(({ min, max }) => [min, max]));
}

/** Returns the bounds of the closed module, in its own coordinates. */
export function getModuleBounds(module) {
  return encloseBounds(listDrawnParts(module).map(getPartBounds));
}

/** Returns bounds with its extent along axis replaced. */
export function replaceExtent({ min, max }, axis, start, end) {
  return { min: replaceCoordinate(min, axis, start), max: replaceCoordinate(max, axis, end) };
}

/** Returns the length that a and b share along axis; it is negative if they are apart. */
export function getOverlap(a, b, axis) {
  return Math.min(a.max[axis], b.max[axis]) - Math.max(a.min[axis], b.min[axis]);
}

/** Bounds that only touch do not intersect. */
export function areIntersecting(a, b) {
  return getOverlap(a, b, X) > 0 && getOverlap(a, b, Y) > 0 && getOverlap(a, b, Z) > 0;
}
