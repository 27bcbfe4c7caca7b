// Everything about a picture that needs no GL context.
import { mat4, vec3 } from 'gl-matrix';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { mergeBoxes } from '../geometry/boxes';
import { enclosePoints, getCenterPoint, UNIT_VECTORS } from '../geometry/points';
import { getCameraPosition, getProjectionMatrix, getViewMatrix } from '../scene/camera';
import { isModuleClosed, listDrawRanges } from '../scene/drawRanges';
import { getGroupPose } from '../scene/frontStates';
import { getModuleMesh } from '../scene/moduleMeshes';
import { convertToRoomPoint, getPoseMatrix } from '../scene/motion';
import { getFaceRectangle } from '../scene/quads';
import { listHiddenIds } from '../scene/sceneModel';
import { getDefaultCamera } from './defaultCamera';
import { getHalton, planLighting } from './lighting';

// Mirrors this near to one plane, such as two sliding doors, share its reflection.
export const MIRROR_TOLERANCE_MM = 80;
const MIRROR_CLEARANCE_MM = 5;
// Maps the distance from the mirror to a depth that stays short of the far plane.
const MIRROR_DEPTH_SCALE = 0.5;

/** A batch is one draw call: { vertexArrays, start, end, matrix, isGlass, castsShadow, ownerId }. */
function listModuleBatches(module, { filledHousingIds }, frontStates) {
  const ranges = listDrawRanges(module, {
    isClosed: isModuleClosed(frontStates, module),
    areDoorsVisible: true,
    areFixturesVisible: !filledHousingIds.includes(module.id),
  });
  return ranges.map(({ groupKey, isGlass, start, end }) => ({
    vertexArrays: getModuleMesh(module).vertexArrays,
    start,
    end,
    matrix: getPoseMatrix(getGroupPose(frontStates, module, groupKey)),
    isGlass,
    castsShadow: !isGlass,
    ownerId: module.id,
  }));
}

/** Returns { plane, visibleArea } of the outer face of part. A plane is [...normal, offsetMm]. */
function measureMirror(module, part, { camera, frontStates }) {
  const axis = PLANE_AXES[part.plane].thickness;
  const localCenter = getCenterPoint(getFaceRectangle(getPartBox(part), { axis, direction: 1 }));
  const pose = getGroupPose(frontStates, module, part.groupKey);
  const center = convertToRoomPoint(pose, localCenter);
  const tip = convertToRoomPoint(pose, vec3.add([], localCenter, UNIT_VECTORS[axis]));
  const normal = vec3.subtract([], tip, center);
  const toCamera = vec3.normalize([], vec3.subtract([], getCameraPosition(camera), center));
  return {
    plane: [...normal, -vec3.dot(normal, center) - MIRROR_CLEARANCE_MM],
    visibleArea: part.widthMm * part.heightMm * vec3.dot(normal, toCamera),
  };
}

/** Returns the plane of the mirror that shows most, or of one just in front of it, or null. */
function findMirrorPlane(modules, view) {
  const mirrors = modules.flatMap((module) =>
    listDrawnParts(module)
      .filter((part) => part.hasMirror || part.finish === 'mirror')
      .map((part) => measureMirror(module, part, view)),
  );
  const largest = maxBy(mirrors, 'visibleArea');
  if (!(largest?.visibleArea > 0)) return null;
  const nearPlanes = mirrors
    .map(({ plane }) => plane)
    .filter((plane) => vec3.dot(plane, largest.plane) > 0.999)
    .filter((plane) => Math.abs(plane[3] - largest.plane[3]) < MIRROR_TOLERANCE_MM);
  return maxBy(nearPlanes, (plane) => -plane[3]);
}

/**
 * Returns the view-projection that shows what viewProjection sees in the mirror plane, and nothing
 * behind that. Its image is flipped in x, so that front faces keep their winding.
 */
export function getMirrorViewProjection(viewProjection, plane) {
  const reflection = mat4.identity([]).map((value, index) => {
    const [column, row] = [Math.floor(index / 4), index % 4];
    return row === 3 ? value : value - 2 * plane[row] * plane[column];
  });
  const matrix = mat4.multiply([], viewProjection, reflection);
  plane.forEach((coefficient, column) => {
    matrix[4 * column] *= -1;
    matrix[4 * column + 2] = MIRROR_DEPTH_SCALE * coefficient - matrix[4 * column + 3];
  });
  return matrix;
}

/** Returns the view-projection of a pass. It moves within a pixel, which smooths the edges. */
export function getPassViewProjection({ camera, sceneBox }, size, passIndex) {
  const [x, y] = [3, 11].map((base) => 2 * getHalton(passIndex * 4 + 1, base) - 1);
  const matrix = mat4.fromTranslation([], [x / size.width, y / size.height, 0]);
  mat4.multiply(matrix, matrix, getProjectionMatrix(camera, size, sceneBox));
  return mat4.multiply(matrix, matrix, getViewMatrix(camera));
}

/** Returns the box of the walls that show: a side that the camera is outside of lies far away. */
function getEnclosureBox({ roomBox, box }, camera) {
  const cameraBox = enclosePoints([getCameraPosition(camera)]);
  const mergedBox = mergeBoxes(roomBox, cameraBox);
  return mapValues(roomBox, (levelMm, key) => (mergedBox[key] === levelMm ? levelMm : box[key]));
}

/**
 * Returns { camera, sceneBox, enclosureBox, roomVertexArrays, batches, lighting, mirrorPlane } for a
 * presentation model. The view defaults to the default camera, with every front closed. A batch
 * that isHidden shows only in a mirror.
 */
export function planPicture(model, { camera = getDefaultCamera(model), frontStates = {} } = {}) {
  const { modules } = model.design;
  const hiddenIds = listHiddenIds(model, camera);
  const visibleModules = modules.filter(({ id }) => !hiddenIds.includes(id));
  const batches = [
    ...modules.flatMap((module) => listModuleBatches(module, model, frontStates)),
    ...model.objects,
  ];
  return {
    camera,
    sceneBox: model.box,
    enclosureBox: getEnclosureBox(model, camera),
    roomVertexArrays: model.roomVertexArrays,
    batches: batches.map((batch) => ({ ...batch, isHidden: hiddenIds.includes(batch.ownerId) })),
    lighting: planLighting(model, visibleModules),
    mirrorPlane: findMirrorPlane(visibleModules, { camera, frontStates }),
  };
}
