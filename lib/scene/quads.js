// Everything in the scene is made of quads: { corners, normals, uvs, surface }. The corners run
// counter-clockwise seen from outside. An edge line is drawn where a uv coordinate is an integer.
import range from 'lodash/range';
import { encloseBounds, getCenter, getSize, replaceExtent } from './bounds';
import { AXES, CROSS_AXES, replaceCoordinate, rotateVector, UNIT_VECTORS } from './vectors';

const ZERO_VECTOR = [0, 0, 0];
// The uvs of a whole face, in the corner order of a positive and of a negative face.
const POSITIVE_FACE_UVS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const NEGATIVE_FACE_UVS = POSITIVE_FACE_UVS.map(([u, v]) => [v, u]);

export const UVS_WITHOUT_EDGES = Array(4).fill([0.5, 0.5]);

/** The six faces of a box. sign is that of the face's normal along axis. */
export const BOX_FACES = AXES.flatMap((axis) =>
  [-1, 1].map((sign) => ({
    axis,
    sign,
    normals: Array(4).fill(replaceCoordinate(ZERO_VECTOR, axis, sign)),
  })),
);

export function getBoxFace(axis, sign) {
  return BOX_FACES.find((face) => face.axis === axis && face.sign === sign);
}

/** Converts #RRGGBB to [red, green, blue], each from 0 to 1. */
export function parseColor(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

/** gloss runs from 0 (matt) to 1 (polished metal). A null grainDirection means no grain. */
export function createSurface(hexColor, gloss = 0) {
  return { color: parseColor(hexColor), gloss, grainDirection: null };
}

/** Returns one face of bounds, as bounds with no extent along face.axis. */
export function getFaceRectangle(bounds, { axis, sign }) {
  const level = sign > 0 ? bounds.max[axis] : bounds.min[axis];
  return replaceExtent(bounds, axis, level, level);
}

export function createRectangleQuad({ min, max }, { axis, sign, normals }, surface) {
  const [uAxis, vAxis] = CROSS_AXES[axis];
  const uCorner = replaceCoordinate(min, uAxis, max[uAxis]);
  const vCorner = replaceCoordinate(min, vAxis, max[vAxis]);
  return sign > 0
    ? { corners: [min, uCorner, max, vCorner], normals, uvs: POSITIVE_FACE_UVS, surface }
    : { corners: [min, vCorner, max, uCorner], normals, uvs: NEGATIVE_FACE_UVS, surface };
}

/** Returns the quads of a face that is drawn in pieces. The edge lines follow their common outline. */
export function buildPieceQuads(pieces, face, surface) {
  const [uAxis, vAxis] = CROSS_AXES[face.axis];
  const outline = encloseBounds(pieces);
  const size = getSize(outline);
  const getUv = (corner) => [
    (corner[uAxis] - outline.min[uAxis]) / size[uAxis],
    (corner[vAxis] - outline.min[vAxis]) / size[vAxis],
  ];
  return pieces.map((piece) => {
    const { corners, normals } = createRectangleQuad(piece, face, surface);
    return { corners, normals, uvs: corners.map(getUv), surface };
  });
}

/** Returns the face of bounds, turned to be seen from inside them. */
export function createInnerQuad(bounds, face, surface) {
  const oppositeFace = getBoxFace(face.axis, -face.sign);
  return createRectangleQuad(getFaceRectangle(bounds, face), oppositeFace, surface);
}

export function buildBoxQuads(bounds, surface) {
  return BOX_FACES.map((face) =>
    createRectangleQuad(getFaceRectangle(bounds, face), face, surface),
  );
}

/** Returns a closed cylinder along axis that fills bounds. segmentCount must be even. */
export function buildCylinderQuads(bounds, axis, surface, segmentCount = 8) {
  const [uAxis, vAxis] = CROSS_AXES[axis];
  const center = getCenter(bounds);
  const size = getSize(bounds);
  const normals = range(segmentCount).map((index) =>
    rotateVector(UNIT_VECTORS[uAxis], axis, (2 * Math.PI * index) / segmentCount),
  );
  const startRing = normals.map((normal) => {
    const point = replaceCoordinate(center, axis, bounds.min[axis]);
    point[uAxis] += (normal[uAxis] * size[uAxis]) / 2;
    point[vAxis] += (normal[vAxis] * size[vAxis]) / 2;
    return point;
  });
  const endRing = startRing.map((point) => replaceCoordinate(point, axis, bounds.max[axis]));

  const sideQuads = normals.map((normal, index) => {
    const nextIndex = (index + 1) % segmentCount;
    return {
      corners: [startRing[index], startRing[nextIndex], endRing[nextIndex], endRing[index]],
      normals: [normal, normals[nextIndex], normals[nextIndex], normal],
      uvs: UVS_WITHOUT_EDGES,
      surface,
    };
  });
  return sideQuads.concat(
    buildCapQuads([...startRing].reverse(), getBoxFace(axis, -1), surface),
    buildCapQuads(endRing, getBoxFace(axis, 1), surface),
  );
}

function buildCapQuads(ring, { normals }, surface) {
  return range(1, ring.length - 1, 2).map((index) => ({
    corners: [ring[0], ring[index], ring[index + 1], ring[index + 2]],
    normals,
    uvs: UVS_WITHOUT_EDGES,
    surface,
  }));
}
