import { vec3 } from 'gl-matrix';
import { SCENE_COLORS } from '../../constants/drawing';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { getFace, getRange, isInPath, setRange } from '../geometry/boxes';
import { AXIS_INDICES, UNIT_VECTORS } from '../geometry/points';
import { getSurfaceColor } from '../materials/surfaces';
import { BOX_FACES, buildPieceQuads, createFaceQuad, CROSS_AXES, getFaceRectangle } from './quads';
import { createSurface } from './surfaces';

const CORE_SURFACE = createSurface(SCENE_COLORS.boardCore);

/** Returns { name, lengthDimension } of the edge of part at face, or null for its two large faces. */
function findEdge(part, { axis, direction }) {
  if (axis === PLANE_AXES[part.plane].width) {
    return { name: direction > 0 ? 'right' : 'left', lengthDimension: 'height' };
  }
  if (axis === PLANE_AXES[part.plane].height) {
    return { name: direction > 0 ? 'top' : 'bottom', lengthDimension: 'width' };
  }
  return null;
}

/** Returns the surface of a board or band of { finish, decor }, with any grain along grainAxis. */
function createDecorSurface(decorOwner, grainAxis) {
  const grain = { material: 'veneer', grainDirection: UNIT_VECTORS[grainAxis] };
  return createSurface(getSurfaceColor(decorOwner), decorOwner.finish === 'woodgrain' ? grain : {});
}

// Banding is the surface of the edge face itself. With no second layer, it cannot z-fight.
function getEdgeSurface(part, { name, lengthDimension }, band) {
  if (!part.bandEdges[name]) return CORE_SURFACE;
  return createDecorSurface(band, PLANE_AXES[part.plane][lengthDimension]);
}

function isFaceCovered(boardBox, { axis, direction }, { box, hasPriority }) {
  const level = getFace(boardBox, axis, direction);
  if (level === getFace(box, axis, direction)) return hasPriority;
  return level > getFace(box, axis, -1) && level < getFace(box, axis, 1);
}

/** Returns the pieces of rectangle, which is normal to axis, that lie outside box. */
function subtractBox(rectangle, axis, box) {
  if (!isInPath(rectangle, box, axis)) return [rectangle];
  const pieces = [];
  let remainder = rectangle;
  for (const crossAxis of CROSS_AXES[axis]) {
    const { min, max } = getRange(remainder, crossAxis);
    const cutMin = Math.max(min, getFace(box, crossAxis, -1));
    const cutMax = Math.min(max, getFace(box, crossAxis, 1));
    if (min < cutMin) pieces.push(setRange(remainder, crossAxis, { min, max: cutMin }));
    if (cutMax < max) pieces.push(setRange(remainder, crossAxis, { min: cutMax, max }));
    remainder = setRange(remainder, crossAxis, { min: cutMin, max: cutMax });
  }
  return pieces;
}

function buildFaceQuads(box, face, surface, intersectingBoards) {
  const coveringBoards = intersectingBoards.filter((other) => isFaceCovered(box, face, other));
  if (coveringBoards.length === 0) return [createFaceQuad(box, face, surface)];

  let pieces = [getFaceRectangle(box, face)];
  for (const other of coveringBoards) {
    pieces = pieces.flatMap((piece) => subtractBox(piece, face.axis, other.box));
  }
  return buildPieceQuads(pieces, face, surface);
}

/** Cuts the 45° handle groove: the outer face keeps its size, and the edge slopes to the rear. */
function bevelGrooveEdge(part, quads) {
  const box = getPartBox(part);
  const grooveFace = BOX_FACES.find((face) => findEdge(part, face)?.name === part.grooveEdge);
  const { axis, direction } = grooveFace;
  const { min, max } = getRange(box, axis);
  const thicknessAxis = PLANE_AXES[part.plane].thickness;
  const slopeNormal = vec3.subtract([], grooveFace.normals[0], UNIT_VECTORS[thicknessAxis]);
  vec3.normalize(slopeNormal, slopeNormal);

  function bevelCorner(corner) {
    const depthMm = getFace(box, thicknessAxis, 1) - corner[AXIS_INDICES[thicknessAxis]];
    const insetMm = Math.min(depthMm, max - min);
    return corner.map((level, index) => {
      if (index !== AXIS_INDICES[axis]) return level;
      return direction > 0 ? Math.min(level, max - insetMm) : Math.max(level, min + insetMm);
    });
  }

  return quads.map((quad) => ({
    ...quad,
    corners: quad.corners.map(bevelCorner),
    normals: quad.normals === grooveFace.normals ? Array(4).fill(slopeNormal) : quad.normals,
  }));
}

/**
 * Returns the quads of a board part. A banded edge shows band, which is { finish, decor }, and a
 * bare one the board's core.
 *
 * intersectingBoards is [{ box, hasPriority }]. Nothing is drawn inside them, and where two faces
 * are coplanar only the board with priority draws its own.
 */
export function buildBoardQuads(part, band, intersectingBoards) {
  const box = getPartBox(part);
  const decorSurface = createDecorSurface(part, PLANE_AXES[part.plane][part.grainAxis]);
  const quads = BOX_FACES.flatMap((face) => {
    const edge = findEdge(part, face);
    const surface = edge ? getEdgeSurface(part, edge, band) : decorSurface;
    return buildFaceQuads(box, face, surface, intersectingBoards);
  });
  return part.grooveEdge ? bevelGrooveEdge(part, quads) : quads;
}
