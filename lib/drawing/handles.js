// selected is { item, part }, in which part is undefined when a whole module or obstacle is selected.
import clamp from 'lodash/clamp';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { getPartBox, getResizeDirection, PLANE_AXES } from '../furniture/partGeometry';
import { rotateVector } from '../geometry/boxes';
import { convertToRoomBox, getItemBox } from '../placement/moduleBox';
import { isStretchable } from '../placement/resizeItem';
import { isPoint } from '../rooms/obstacleTypes';
import { createSquare, getEdgeCenter } from './shapes';
import { convertToScreenPoint } from './viewport';

export const HANDLE_RADIUS = 8;

export function getSelectedRect({ projectBox }, { item, part }) {
  return projectBox(part ? convertToRoomBox(item, getPartBox(part)) : getItemBox(item));
}

function listStretchableFaces({ item, part }) {
  if (part) {
    const { width, height } = PLANE_AXES[part.plane];
    return [width, height].map((axis) => ({ axis, direction: getResizeDirection(part, axis) }));
  }
  if (isPoint(item)) return [];
  return [
    { axis: 'x', direction: -1 },
    { axis: 'x', direction: 1 },
    { axis: 'y', direction: 1 },
    getItemBox(item).minY > 0 && { axis: 'y', direction: -1 },
    { axis: 'z', direction: 1 },
  ].filter((face) => face && isStretchable(item, face.axis));
}

/**
 * Returns the { point, touchRect } of the handle at the outward edge of rect. The middle of rect
 * must stay draggable, so the handle lies outside a rect that is shorter than a touch target.
 */
function placeHandle(rect, outward, scale) {
  const edgeCenter = getEdgeCenter(rect, outward);
  const getOutwardPoint = (distance) => ({
    x: edgeCenter.x + (outward.x * distance) / scale,
    y: edgeCenter.y + (outward.y * distance) / scale,
  });
  const touchRadius = TOUCH_TARGET_SIZE / 2;
  const length = scale * (outward.x === 0 ? rect.maxY - rect.minY : rect.maxX - rect.minX);
  const spareLength = length - TOUCH_TARGET_SIZE;
  const inwardReach = spareLength < 0 ? 0 : clamp(spareLength / 2, HANDLE_RADIUS, touchRadius);
  return {
    point: getOutwardPoint(Math.max(0, HANDLE_RADIUS - inwardReach)),
    touchRect: createSquare(getOutwardPoint(touchRadius - inwardReach), touchRadius / scale),
  };
}

/** Returns [{ face, point, touchRect }], in content units, for each face that view can stretch. */
export function listHandles({ view: { projection }, selected, scale }) {
  if (!selected) return [];
  const rect = getSelectedRect(projection, selected);
  return listStretchableFaces(selected).flatMap((face) => {
    const outward = projection.projectVector(
      rotateVector({ [face.axis]: face.direction }, selected.item.rotationDeg),
    );
    if (outward.x === 0 && outward.y === 0) return [];
    return [{ face, ...placeHandle(rect, outward, scale) }];
  });
}

/** Returns the screen rects that the drawn handles cover. */
export function listHandleRects(canvas, viewport) {
  return listHandles(canvas).map(({ point }) =>
    createSquare(convertToScreenPoint(viewport, point), HANDLE_RADIUS),
  );
}
