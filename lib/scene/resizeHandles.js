import clamp from 'lodash/clamp';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { applyOverride } from '../furniture/createPart';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { getFace } from '../geometry/boxes';
import { AXIS_INDICES, getCenterPoint } from '../geometry/points';
import { projectPoint } from './camera';
import { getGroupPose } from './frontStates';
import { convertToRoomPoint } from './motion';

const DIMENSIONS_BY_FIELD = { widthMm: 'width', heightMm: 'height' };
// An axis that is foreshortened below this fraction points too nearly at the camera to drag along.
const MIN_FORESHORTENING = 0.25;

export const RESIZE_FIELDS = Object.keys(DIMENSIONS_BY_FIELD);

/** Returns part with field set to sizeMm, positioned as that edit would position it. */
function stretchPart(module, part, field, sizeMm) {
  return applyOverride({ ...module, partOverrides: { [part.key]: { [field]: sizeMm } } }, part);
}

/** Returns part at the size to which a handle is being dragged. resizeDrag is null if none is. */
export function getDraggedPart(module, part, resizeDrag) {
  return resizeDrag ? stretchPart(module, part, resizeDrag.field, resizeDrag.sizeMm) : part;
}

/**
 * Returns the handle that stretches field of part, as { x, y, step, isUsable }. It is at the middle
 * of the edge that moves, and step is its movement on the screen for 1 mm of growth.
 */
export function getResizeHandle({ camera, viewport, frontStates }, module, part, field) {
  const pose = getGroupPose(frontStates, module, part.groupKey);
  const axis = PLANE_AXES[part.plane][DIMENSIONS_BY_FIELD[field]];
  const box = getPartBox(part);
  const grownBox = getPartBox(stretchPart(module, part, field, part[field] + 1));
  const direction = getFace(grownBox, axis, 1) > getFace(box, axis, 1) ? 1 : -1;
  const [start, end] = [box, grownBox].map((edgeBox) => {
    const point = getCenterPoint(box);
    point[AXIS_INDICES[axis]] = getFace(edgeBox, axis, direction);
    return projectPoint(camera, viewport, convertToRoomPoint(pose, point));
  });
  const step = { x: end.x - start.x, y: end.y - start.y };
  const foreshortening = Math.hypot(step.x, step.y) / start.pointsPerMm;
  return {
    x: start.x,
    y: start.y,
    step,
    isUsable: start.depthMm > 0 && foreshortening >= MIN_FORESHORTENING,
  };
}

/** Returns the size, in whole mm, after a handle with the given step has been moved by drag. */
export function getDraggedSizeMm(startSizeMm, step, drag) {
  const growthMm = (drag.x * step.x + drag.y * step.y) / (step.x ** 2 + step.y ** 2);
  return clamp(Math.round(startSizeMm + growthMm), MIN_LENGTH_MM, MAX_LENGTH_MM);
}
