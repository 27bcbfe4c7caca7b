import { SCENE_COLORS } from '../../constants/sceneColors';
import { getOverlap, getPartAxis, getPartBounds, replaceExtent } from './bounds';
import {
  BOX_FACES,
  buildPieceQuads,
  createRectangleQuad,
  createSurface,
  getFaceRectangle,
} from './quads';
import { CROSS_AXES, replaceCoordinate, UNIT_VECTORS } from './vectors';

const CORE_SURFACE = createSurface(SCENE_COLORS.boardCore);

/** Returns { name, lengthDimension } of the edge of part at face, or null for its two large faces. */
function findEdge(part, { axis, sign }) {
  if (axis === getPartAxis(part, 'width')) {
    return { name: sign > 0 ? 'right' : 'left', lengthDimension: 'height' };
  }
  if (axis === getPartAxis(part, 'height')) {
    return { name: sign > 0 ? 'top' : 'bottom', lengthDimension: 'width' };
  }
  return null;
}

// Banding is the surface of the edge face itself. With no second layer, it cannot z-fight.
function getFaceSurface(part, edge, decorSurface) {
  if (edge && !part.bandEdges[edge.name]) return CORE_SURFACE;
  if (part.finish !== 'woodgrain') return decorSurface;
  const grainAxis = getPartAxis(part, edge ? edge.lengthDimension : part.grainAxis);
  return { ...decorSurface, grainDirection: UNIT_VECTORS[grainAxis] };
}

function isFaceCovered(rectangle, { axis, sign }, { bounds, hasPriority }) {
  const level = rectangle.min[axis];
  const isCoplanar = level === (sign > 0 ? bounds.max[axis] : bounds.min[axis]);
  return isCoplanar ? hasPriority : level > bounds.min[axis] && level < bounds.max[axis];
}

/** Returns the pieces of rectangle, which is normal to axis, that lie outside bounds. */
function subtractBounds(rectangle, axis, bounds) {
  if (CROSS_AXES[axis].some((crossAxis) => getOverlap(rectangle, bounds, crossAxis) <= 0)) {
    return [rectangle];
  }
  const pieces = [];
  let remainder = rectangle;
  for (const crossAxis of CROSS_AXES[axis]) {
    const start = remainder.min[crossAxis];
    const end = remainder.max[crossAxis];
    const cutStart = Math.max(start, bounds.min[crossAxis]);
    const cutEnd = Math.min(end, bounds.max[crossAxis]);
    if (start < cutStart) pieces.push(replaceExtent(remainder, crossAxis, start, cutStart));
    if (cutEnd < end) pieces.push(replaceExtent(remainder, crossAxis, cutEnd, end));
    remainder = replaceExtent(remainder, crossAxis, cutStart, cutEnd);
  }
  return pieces;
}

function buildFaceQuads(rectangle, face, surface, obstacles) {
  const coveringObstacles = obstacles.filter((other) => isFaceCovered(rectangle, face, other));
  if (coveringObstacles.length === 0) return [createRectangleQuad(rectangle, face, surface)];

  let pieces = [rectangle];
  for (const { bounds } of coveringObstacles) {
    pieces = pieces.flatMap((piece) => subtractBounds(piece, face.axis, bounds));
  }
  return buildPieceQuads(pieces, face, surface);
}

/** Cuts the 45° handle groove: the outer face keeps its size, and the edge slopes to the rear. */
function bevelGrooveEdge(part, quads) {
  const { min, max } = getPartBounds(part);
  const grooveFace = BOX_FACES.find((face) => findEdge(part, face)?.name === part.grooveEdge);
  const { axis, sign } = grooveFace;
  const thicknessAxis = getPartAxis(part, 'thickness');
  const slopeNormal = [0, 0, 0];
  slopeNormal[axis] = sign * Math.SQRT1_2;
  slopeNormal[thicknessAxis] = -Math.SQRT1_2;

  function bevelCorner(corner) {
    const insetMm = Math.min(max[thicknessAxis] - corner[thicknessAxis], max[axis] - min[axis]);
    const level =
      sign > 0
        ? Math.min(corner[axis], max[axis] - insetMm)
        : Math.max(corner[axis], min[axis] + insetMm);
    return replaceCoordinate(corner, axis, level);
  }

  return quads.map((quad) => ({
    ...quad,
    corners: quad.corners.map(bevelCorner),
    normals: quad.normals === grooveFace.normals ? Array(4).fill(slopeNormal) : quad.normals,
  }));
}

/**
 * Returns the quads of a board part. A banded edge shows the decor, and a bare one the board's core.
 *
 * obstacles lists the parts that intersect it, as { bounds, hasPriority }. Nothing is drawn inside
 * them, and where two faces are coplanar only the part with priority draws its own.
 */
export function buildBoardQuads(part, hexColor, obstacles) {
  const bounds = getPartBounds(part);
  const decorSurface = createSurface(hexColor);
  const quads = BOX_FACES.flatMap((face) => {
    const surface = getFaceSurface(part, findEdge(part, face), decorSurface);
    return buildFaceQuads(getFaceRectangle(bounds, face), face, surface, obstacles);
  });
  return part.grooveEdge ? bevelGrooveEdge(part, quads) : quads;
}
