// A drag is { endName, anchor, point, grabOffset } in screen points. point follows the finger and
// anchor stays. endName is the moved end of the active line, 'start' or 'end'; null draws a new line.
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { clampPoint, getDistance, snapToAxis } from './geometry';
import { convertToPagePoint } from './page';

const MIN_LINE_LENGTH = 16;

/** activeLine may be null. */
export function startLineDrag(touchPoint, activeLine) {
  'worklet';
  if (activeLine) {
    const { start, end } = activeLine;
    const isStartNearer = getDistance(touchPoint, start) < getDistance(touchPoint, end);
    const [endName, point, anchor] = isStartNearer ? ['start', start, end] : ['end', end, start];
    if (getDistance(touchPoint, point) <= TOUCH_TARGET_SIZE / 2) {
      const grabOffset = { x: point.x - touchPoint.x, y: point.y - touchPoint.y };
      return { endName, anchor, point, grabOffset };
    }
  }
  return { endName: null, anchor: touchPoint, point: touchPoint, grabOffset: { x: 0, y: 0 } };
}

export function moveLineDrag(drag, touchPoint, size) {
  'worklet';
  const point = { x: touchPoint.x + drag.grabOffset.x, y: touchPoint.y + drag.grabOffset.y };
  return { ...drag, point: snapToAxis(drag.anchor, clampPoint(point, size)) };
}

/**
 * Returns the line that drag leaves, or null if it is too short to be intended. The result and
 * activeLine are in page coordinates.
 */
export function finishLineDrag({ endName, anchor, point }, activeLine, viewport) {
  if (getDistance(anchor, point) < MIN_LINE_LENGTH) return null;
  const pagePoint = convertToPagePoint(viewport, point);
  if (endName) return { ...activeLine, [endName]: pagePoint };
  return { start: convertToPagePoint(viewport, anchor), end: pagePoint };
}
