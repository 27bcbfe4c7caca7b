// A stroke is { path, bounds }. path is an SVG polyline in page coordinates: "M0 0L10 5 20 5".
import { getDistance, getDistanceToLine, interpolateLine } from './geometry';

export const STROKE_PATH_PATTERN = /^M-?\d+ -?\d+L-?\d+ -?\d+(?: -?\d+ -?\d+)*$/;

/** Returns x and y of each point in turn. */
function parseCoordinates(path) {
  return path.slice(1).replace('L', ' ').split(' ').map(Number);
}

export function parseStroke(path) {
  const coordinates = parseCoordinates(path);
  let [minX, minY] = coordinates;
  let [maxX, maxY] = coordinates;
  for (let index = 2; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { path, bounds: { minX, minY, maxX, maxY } };
}

/** A single point becomes a line of no length, which is drawn as a dot. */
export function createStroke(points) {
  const [first, ...others] = points.map(({ x, y }) => `${x} ${y}`);
  return parseStroke(`M${first}L${others.join(' ') || first}`);
}

function isStrokeNear({ path, bounds }, point, radius) {
  if (point.x < bounds.minX - radius || point.x > bounds.maxX + radius) return false;
  if (point.y < bounds.minY - radius || point.y > bounds.maxY + radius) return false;
  const coordinates = parseCoordinates(path);
  for (let index = 2; index < coordinates.length; index += 2) {
    const start = { x: coordinates[index - 2], y: coordinates[index - 1] };
    const end = { x: coordinates[index], y: coordinates[index + 1] };
    if (getDistanceToLine(point, { start, end }) <= radius) return true;
  }
  return false;
}

/** Returns the strokes that an eraser of radius touches as it moves along line. */
export function listTouchedStrokes(strokes, line, radius) {
  const stepCount = Math.max(1, Math.ceil(getDistance(line.start, line.end) / radius));
  const centres = Array.from({ length: stepCount + 1 }, (_, stepIndex) =>
    interpolateLine(line, stepIndex / stepCount),
  );
  return strokes.filter((stroke) => centres.some((centre) => isStrokeNear(stroke, centre, radius)));
}
