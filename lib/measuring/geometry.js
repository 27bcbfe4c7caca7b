// A point is { x, y } and a line is { start, end }. Functions marked 'worklet' run in gestures.
import { clampValue } from '../drawing/viewport';

// A line within about 4 degrees of an axis is drawn along it.
const MAX_STRAIGHTENED_SLOPE = 0.07;

export function getDistance(first, second) {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** fraction is 0 at the start of the line and 1 at its end. */
export function interpolateLine({ start, end }, fraction) {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistanceToLine(point, line) {
  'worklet';
  const { start, end } = line;
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolateLine(line, clampValue(fraction, 0, 1)));
}

/** Returns point, moved level with or plumb to anchor if it nearly is. */
export function snapToAxis(anchor, point) {
  'worklet';
  const spanX = Math.abs(point.x - anchor.x);
  const spanY = Math.abs(point.y - anchor.y);
  if (spanY <= spanX * MAX_STRAIGHTENED_SLOPE) return { x: point.x, y: anchor.y };
  if (spanX <= spanY * MAX_STRAIGHTENED_SLOPE) return { x: anchor.x, y: point.y };
  return point;
}

export function clampPoint({ x, y }, { width, height }) {
  'worklet';
  return { x: clampValue(x, 0, width), y: clampValue(y, 0, height) };
}

/** Returns the part of line inside a view of size, or null if none is. */
export function clipLine(line, { width, height }) {
  let minFraction = 0;
  let maxFraction = 1;
  for (const [axis, limit] of Object.entries({ x: width, y: height })) {
    const origin = line.start[axis];
    const delta = line.end[axis] - origin;
    if (delta === 0 && (origin < 0 || origin > limit)) return null;
    if (delta === 0) continue;
    const edgeFractions = [-origin / delta, (limit - origin) / delta];
    minFraction = Math.max(minFraction, Math.min(...edgeFractions));
    maxFraction = Math.min(maxFraction, Math.max(...edgeFractions));
  }
  if (minFraction > maxFraction) return null;
  return { start: interpolateLine(line, minFraction), end: interpolateLine(line, maxFraction) };
}

/** Returns the SVG path of line with a tick of tickLength across each end. */
export function buildDimensionPath({ start, end }, tickLength) {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const offsetX = Math.round((-Math.sin(angle) * tickLength) / 2);
  const offsetY = Math.round((Math.cos(angle) * tickLength) / 2);
  const buildTick = ({ x, y }) => `M${x - offsetX} ${y - offsetY}L${x + offsetX} ${y + offsetY}`;
  return `M${start.x} ${start.y}L${end.x} ${end.y}${buildTick(start)}${buildTick(end)}`;
}
