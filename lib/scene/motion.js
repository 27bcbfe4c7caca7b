// A front is the part of a rigid group that has the motion. An openFraction runs from 0 (closed)
// to 1 (open).
import { enclosePoints, getCenter, getPartBounds } from './bounds';
import { movePoint, rotateVector, subtractVectors, UNIT_VECTORS, X, Y, Z } from './vectors';

// At more than a right angle, the open doors of adjacent modules would cross.
const OPEN_ANGLE_RAD = Math.PI / 2;

const HINGES = {
  left: { edgeAxis: X, isAtMinimum: true, rotationAxis: Y, rotationSign: -1 },
  right: { edgeAxis: X, isAtMinimum: false, rotationAxis: Y, rotationSign: 1 },
  bottom: { edgeAxis: Y, isAtMinimum: true, rotationAxis: X, rotationSign: 1 },
  top: { edgeAxis: Y, isAtMinimum: false, rotationAxis: X, rotationSign: -1 },
};
const SLIDE_DIRECTIONS = { x: UNIT_VECTORS[X], z: UNIT_VECTORS[Z] };

/** Maps linear progress from 0 to 1 to progress that starts and ends slowly. */
export function easeProgress(progress) {
  return progress * progress * (3 - 2 * progress);
}

// The pivot is half a thickness inside the hinged edge. As on a concealed hinge, the open door then
// stands in front of its own carcass side, clear of the next front.
function swingPoint(front, openFraction, point) {
  const { edgeAxis, isAtMinimum, rotationAxis, rotationSign } = HINGES[front.motion.edge];
  const bounds = getPartBounds(front);
  const insetMm = front.thicknessMm / 2;
  const pivot = getCenter(bounds);
  pivot[edgeAxis] = isAtMinimum ? bounds.min[edgeAxis] + insetMm : bounds.max[edgeAxis] - insetMm;
  const angleRad = rotationSign * OPEN_ANGLE_RAD * openFraction;
  return movePoint(pivot, rotateVector(subtractVectors(point, pivot), rotationAxis, angleRad));
}

function applyMotion(front, openFraction, point) {
  const { type, axis, travelMm } = front.motion;
  if (type === 'hinge') return swingPoint(front, openFraction, point);
  return movePoint(point, SLIDE_DIRECTIONS[axis], travelMm * openFraction);
}

export function listFronts(module) {
  return module.parts.filter((part) => part.motion);
}

/** Returns the front of a rigid group, or undefined if the group is fixed. */
export function findFront(module, groupKey) {
  return module.parts.find((part) => part.motion && part.groupKey === groupKey);
}

/** Returns the bounds of the fully open front, in module coordinates and whole mm. */
export function getOpenBounds(front) {
  const { min, max } = getPartBounds(front);
  return enclosePoints([min, max].map((corner) => applyMotion(front, 1, corner).map(Math.round)));
}

/** Converts a point of a closed group to room coordinates. pose.front is omitted for the carcass. */
export function convertToRoomPoint({ module, front, openFraction }, point) {
  const movedPoint = front ? applyMotion(front, openFraction, point) : point;
  const rotatedPoint = rotateVector(movedPoint, Y, (module.rotationDeg * Math.PI) / 180);
  return movePoint(rotatedPoint, [module.xMm, module.yMm, module.zMm]);
}

/** Returns convertToRoomPoint for pose as a column-major 4 × 4 matrix. */
export function getPoseMatrix(pose) {
  const origin = convertToRoomPoint(pose, [0, 0, 0]);
  const [xColumn, yColumn, zColumn] = UNIT_VECTORS.map((unitVector) =>
    subtractVectors(convertToRoomPoint(pose, unitVector), origin),
  );
  return xColumn.concat(0, yColumn, 0, zColumn, 0, origin, 1);
}
