// A drag is { type, anchor, point, grabOffset } in screen points, where point follows the finger.
// type is 'draw' for a new line, 'move' for all of the active line, or its end 'start' or 'end'.
// A corner is { point, pagePoint, isOnActiveLine }: an end of a line, to which a drag snaps.
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { clampPoint, getDistance, getDistanceToLine, snapToAxis } from './geometry';
import { convertToPagePoint } from './page';

const MIN_LINE_LENGTH = 16;
const SNAP_RADIUS = 16;
const GRAB_RADIUS = TOUCH_TARGET_SIZE / 2;

/** Returns the corners of layouts, a result of layoutDimensions. */
export function listLineCorners(layouts, activeLayout) {
  return layouts.flatMap((layout) =>
    ['start', 'end'].map((endName) => ({
      point: layout.line[endName],
      pagePoint: layout.dimension.line[endName],
      isOnActiveLine: layout === activeLayout,
    })),
  );
}

function findNearestCorner(corners, point, radius) {
  'worklet';
  let nearestCorner = null;
  let minDistance = radius;
  for (const corner of corners) {
    const distance = getDistance(corner.point, point);
    if (distance <= minDistance) {
      nearestCorner = corner;
      minDistance = distance;
    }
  }
  return nearestCorner;
}

/**
 * activeLine may be null. Its ends move only while it has handles: without them, a drag from one
 * starts the next line there.
 */
export function startLineDrag(touchPoint, { activeLine, hasHandles, corners }) {
  'worklet';
  if (activeLine) {
    const { start, end } = activeLine;
    const isStartNearer = getDistance(touchPoint, start) < getDistance(touchPoint, end);
    const [endName, point, anchor] = isStartNearer ? ['start', start, end] : ['end', end, start];
    const grabOffset = { x: point.x - touchPoint.x, y: point.y - touchPoint.y };
    const isAtEnd = getDistance(touchPoint, point) <= GRAB_RADIUS;
    if (isAtEnd && hasHandles) return { type: endName, anchor, point, grabOffset };
    if (!isAtEnd && getDistanceToLine(touchPoint, activeLine) <= SNAP_RADIUS) {
      const endOffset = { x: end.x - touchPoint.x, y: end.y - touchPoint.y };
      return { type: 'move', anchor: start, point: end, grabOffset: endOffset };
    }
  }
  const anchor = findNearestCorner(corners, touchPoint, GRAB_RADIUS)?.point ?? touchPoint;
  return { type: 'draw', anchor, point: anchor, grabOffset: { x: 0, y: 0 } };
}

export function moveLineDrag(drag, touchPoint, { corners, size }) {
  'worklet';
  const { type, anchor, grabOffset } = drag;
  const { x, y } = clampPoint(touchPoint, size);
  const point = { x: x + grabOffset.x, y: y + grabOffset.y };
  if (type === 'move') {
    const movedAnchor = {
      x: anchor.x + point.x - drag.point.x,
      y: anchor.y + point.y - drag.point.y,
    };
    return { ...drag, anchor: movedAnchor, point };
  }
  const targets = type === 'draw' ? corners : corners.filter((corner) => !corner.isOnActiveLine);
  const corner = findNearestCorner(targets, point, SNAP_RADIUS);
  return { ...drag, point: corner?.point ?? snapToAxis(anchor, clampPoint(point, size)) };
}

/**
 * Returns the line that drag leaves, or null if it is too short to be intended. The result and
 * pageLine, the active line, are in page coordinates.
 */
export function finishLineDrag({ type, anchor, point }, { pageLine, corners, viewport }) {
  if (type === 'move') {
    const end = convertToPagePoint(viewport, point);
    const start = {
      x: pageLine.start.x + end.x - pageLine.end.x,
      y: pageLine.start.y + end.y - pageLine.end.y,
    };
    return { start, end };
  }
  if (getDistance(anchor, point) < MIN_LINE_LENGTH) return null;

  // Converting back from the screen can be off by one, so a snapped coordinate is copied instead.
  const findPagePoint = (screenPoint) =>
    findNearestCorner(corners, screenPoint, 0)?.pagePoint ??
    convertToPagePoint(viewport, screenPoint);
  const start = findPagePoint(anchor);
  const { x, y } = findPagePoint(point);
  const end = { x: point.x === anchor.x ? start.x : x, y: point.y === anchor.y ? start.y : y };
  return type === 'draw' ? { start, end } : { ...pageLine, [type]: end };
}
