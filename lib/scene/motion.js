// A front is the part of a rigid group that has the motion. An openFraction runs from 0 (closed)
// to 1 (open). A pose is { module, front, openFraction }; the carcass's has no front.
import { glMatrix, mat4, vec3 } from 'gl-matrix';
import { getPartBox } from '../furniture/partGeometry';
import { getFace } from '../geometry/boxes';
import { AXIS_INDICES, enclosePoints, getCenterPoint, UNIT_VECTORS } from '../geometry/points';

// At more than a right angle, the open doors of adjacent modules would cross.
const OPEN_ANGLE_RAD = Math.PI / 2;

// The hinged edge is the face of the front that points in direction along axis.
const HINGES = {
  left: { axis: 'x', direction: -1, rotate: mat4.rotateY, rotationSign: -1 },
  right: { axis: 'x', direction: 1, rotate: mat4.rotateY, rotationSign: 1 },
  bottom: { axis: 'y', direction: -1, rotate: mat4.rotateX, rotationSign: 1 },
  top: { axis: 'y', direction: 1, rotate: mat4.rotateX, rotationSign: -1 },
};

/** Maps linear progress from 0 to 1 to progress that starts and ends slowly. */
export function easeProgress(progress) {
  return progress * progress * (3 - 2 * progress);
}

// The pivot is half a thickness inside the hinged edge. As on a concealed hinge, the open door then
// stands in front of its own carcass side, clear of the next front.
function applySwing(matrix, front, openFraction) {
  const { axis, direction, rotate, rotationSign } = HINGES[front.motion.edge];
  const box = getPartBox(front);
  const pivot = getCenterPoint(box);
  pivot[AXIS_INDICES[axis]] = getFace(box, axis, direction) - (direction * front.thicknessMm) / 2;
  mat4.translate(matrix, matrix, pivot);
  rotate(matrix, matrix, rotationSign * OPEN_ANGLE_RAD * openFraction);
  return mat4.translate(matrix, matrix, vec3.negate(pivot, pivot));
}

/** Multiplies matrix, in place, by the motion of front. */
function applyMotion(matrix, front, openFraction) {
  const { type, axis, travelMm } = front.motion;
  if (type === 'hinge') return applySwing(matrix, front, openFraction);
  const offset = vec3.scale([], UNIT_VECTORS[axis], travelMm * openFraction);
  return mat4.translate(matrix, matrix, offset);
}

export function listFronts(module) {
  return module.parts.filter((part) => part.motion);
}

/** Returns the front of a rigid group, or undefined if the group is fixed. */
export function findFront(module, groupKey) {
  return module.parts.find((part) => part.motion && part.groupKey === groupKey);
}

/** Returns the box of the fully open front, in module coordinates and whole mm. */
export function getOpenBox(front) {
  const { minX, maxX, minY, maxY, minZ, maxZ } = getPartBox(front);
  const matrix = applyMotion(mat4.identity([]), front, 1);
  const corners = [
    [minX, minY, minZ],
    [maxX, maxY, maxZ],
  ];
  return enclosePoints(
    corners.map((corner) => vec3.transformMat4(corner, corner, matrix).map(Math.round)),
  );
}

/** Returns the matrix that converts the points of a closed group to room coordinates. */
export function getPoseMatrix({ module, front, openFraction }) {
  const matrix = mat4.fromTranslation([], [module.xMm, module.yMm, module.zMm]);
  mat4.rotateY(matrix, matrix, glMatrix.toRadian(module.rotationDeg));
  return front ? applyMotion(matrix, front, openFraction) : matrix;
}

export function convertToRoomPoint(pose, point) {
  return vec3.transformMat4([], point, getPoseMatrix(pose));
}
