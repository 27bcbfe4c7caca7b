// An oblique view from the front, the right and above. Depth runs down and to the left.
import compact from 'lodash/compact';
import meanBy from 'lodash/meanBy';
import uniqBy from 'lodash/uniqBy';
import { placeCallouts } from '../cutList/callouts';
import { createSquare, mergeRects } from '../drawing/shapes';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import {
  getCenter,
  getFace,
  getLength,
  isOverlapping,
  mergeBoxes,
  translateBox,
} from '../geometry/boxes';
import { WHITE } from './figures';

const DEPTH_SLOPE = { x: 0.5, y: 0.35 };
// The outermost parts move out by this share of the mean size of the whole.
const SPREAD_SHARE = 0.3;
// Where a number's leader may end, as fractions of a part's sizes: on its large face from the middle
// outwards, and last on the front edge, which is all that shows of a side behind its cover.
const FACE_SHARES = [0.5, 0.75, 0.25, 0.93, 0.07];
const ANCHOR_POSITIONS = [
  ...FACE_SHARES.flatMap((height) => FACE_SHARES.map((width) => ({ width, height, thickness: 1 }))),
  { width: 1, height: 0.6, thickness: 0.3 },
];
const ANCHOR_MARGIN_MM = 60;
// One number stands for all the identical parts of these roles.
const REPEATED_ROLES = ['slat', 'foot', 'plinth', 'filler'];

function projectPoint({ x, y, z }) {
  return { x: Math.round(x - DEPTH_SLOPE.x * z), y: Math.round(DEPTH_SLOPE.y * z - y) };
}

/** The coordinate of a projected point across the direction of depth. */
function getDiagonal({ x, y }) {
  return DEPTH_SLOPE.y * x + DEPTH_SLOPE.x * y;
}

/** Returns the hexagon that box projects to, as a box whose z is the diagonal coordinate. */
function getSilhouette({ minX, maxX, minY, maxY, minZ, maxZ }) {
  return {
    minX: minX - DEPTH_SLOPE.x * maxZ,
    maxX: maxX - DEPTH_SLOPE.x * minZ,
    minY: DEPTH_SLOPE.y * minZ - maxY,
    maxY: DEPTH_SLOPE.y * maxZ - minY,
    minZ: getDiagonal({ x: minX, y: -maxY }),
    maxZ: getDiagonal({ x: maxX, y: -minY }),
  };
}

/** Returns [{ part, box, silhouette }], each moved from the middle in proportion to its distance. */
function spreadParts(parts) {
  const bounds = parts.map(getPartBox).reduce(mergeBoxes);
  const spreadMm = SPREAD_SHARE * meanBy(['x', 'y', 'z'], (axis) => getLength(bounds, axis));
  return parts.map((part) => {
    const closedBox = getPartBox(part);
    const getOffsetMm = (axis) =>
      (2 * spreadMm * (getCenter(closedBox, axis) - getCenter(bounds, axis))) /
      getLength(bounds, axis);
    const box = translateBox(closedBox, {
      x: getOffsetMm('x'),
      y: getOffsetMm('y'),
      z: getOffsetMm('z'),
    });
    return { part, box, silhouette: getSilhouette(box) };
  });
}

/** Returns whether front covers some of rear. */
function coversLayer(front, rear) {
  return (
    (rear.box.maxX <= front.box.minX ||
      rear.box.maxY <= front.box.minY ||
      rear.box.maxZ <= front.box.minZ) &&
    isOverlapping(front.silhouette, rear.silhouette)
  );
}

/** Returns layers with each one after all that it covers. */
function sortForPainting(layers) {
  const visitedLayers = new Set();
  const sortedLayers = [];
  function visitLayer(layer) {
    if (visitedLayers.has(layer)) return;
    visitedLayers.add(layer);
    layers.filter((other) => coversLayer(layer, other)).forEach(visitLayer);
    sortedLayers.push(layer);
  }
  layers.forEach(visitLayer);
  return sortedLayers;
}

/** Returns the front, top and right faces of box. */
function createBoxShape({ minX, maxX, minY, maxY, minZ, maxZ }) {
  const corner = projectPoint({ x: maxX, y: maxY, z: maxZ });
  const depth = projectPoint({ x: 0, y: 0, z: minZ - maxZ });
  const [width, height] = [Math.round(maxX - minX), Math.round(maxY - minY)];
  const faces = [
    `h${-width}v${height}h${width}`,
    `h${-width}l${depth.x} ${depth.y}h${width}`,
    `v${height}l${depth.x} ${depth.y}v${-height}`,
  ];
  return { path: faces.map((face) => `M${corner.x} ${corner.y}${face}z`).join(''), fill: WHITE };
}

/** Returns the first of ANCHOR_POSITIONS on layer that is marginMm clear of all that covers it. */
function findVisiblePoint(layer, layers, marginMm) {
  const { part, box } = layer;
  const axes = PLANE_AXES[part.plane];
  const coveringLayers = layers.filter((other) => coversLayer(other, layer));
  const getLevel = (axis, share) => getFace(box, axis, -1) + share * getLength(box, axis);
  for (const { width, height, thickness } of ANCHOR_POSITIONS) {
    const { x, y } = projectPoint({
      [axes.width]: getLevel(axes.width, width),
      [axes.height]: getLevel(axes.height, height),
      [axes.thickness]: getLevel(axes.thickness, thickness),
    });
    const z = getDiagonal({ x, y });
    const square = createSquare({ x, y }, marginMm);
    const area = { ...square, minZ: z - marginMm / 2, maxZ: z + marginMm / 2 };
    if (!coveringLayers.some(({ silhouette }) => isOverlapping(silhouette, area))) return { x, y };
  }
  return undefined;
}

/** Returns the figure of parts drawn apart, each with its number. */
export function buildExplodedFigure(parts, getVariant) {
  const layers = sortForPainting(spreadParts(parts));
  const requests = uniqBy(
    layers
      .map((layer) => ({
        part: layer.part,
        text: getVariant(layer.part).label,
        anchors: compact([
          findVisiblePoint(layer, layers, ANCHOR_MARGIN_MM) ?? findVisiblePoint(layer, layers, 0),
        ]),
      }))
      .filter(({ anchors }) => anchors.length > 0)
      .reverse(),
    ({ part, text }) => (REPEATED_ROLES.includes(part.role) ? text : part),
  );
  return {
    bounds: layers.map(({ silhouette }) => silhouette).reduce(mergeRects),
    shapes: layers.map(({ box }) => createBoxShape(box)),
    listAnnotations: (fontSizeMm) => [placeCallouts(requests, { fontSizeMm })],
  };
}
