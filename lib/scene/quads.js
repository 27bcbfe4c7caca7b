// Everything in the scene is made of quads: { corners, normals, uvs, surface }. The corners run
// counter-clockwise seen from outside. An edge line is drawn where a uv coordinate is an integer.
import range from 'lodash/range';
import { AXES, getCenter, getFace, getLength, mergeBoxes, setRange } from '../geometry/boxes';
import { AXIS_INDICES } from '../geometry/points';

const FACE_UVS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export const UVS_WITHOUT_EDGES = Array(4).fill([0.5, 0.5]);

/** The two other axes of each axis, in right-handed order. */
export const CROSS_AXES = { x: ['y', 'z'], y: ['z', 'x'], z: ['x', 'y'] };

/** Each returns the point at level along its axis, and at u and v along its CROSS_AXES. */
const POINT_FACTORIES = {
  x: (level, u, v) => [level, u, v],
  y: (level, u, v) => [v, level, u],
  z: (level, u, v) => [u, v, level],
};

/** The six faces of a box. direction (1 or -1) is that of the face's normal along axis. */
export const BOX_FACES = Object.keys(CROSS_AXES).flatMap((axis) =>
  [-1, 1].map((direction) => ({
    axis,
    direction,
    normals: Array(4).fill(POINT_FACTORIES[axis](direction, 0, 0)),
  })),
);

export function getBoxFace(axis, direction) {
  return BOX_FACES.find((face) => face.axis === axis && face.direction === direction);
}

/** Returns one face of box, as a box with no length along face.axis. */
export function getFaceRectangle(box, { axis, direction }) {
  const level = getFace(box, axis, direction);
  return setRange(box, axis, { min: level, max: level });
}

export function createFaceQuad(box, { axis, direction, normals }, surface) {
  const createPoint = POINT_FACTORIES[axis];
  const level = getFace(box, axis, direction);
  const u = AXES[CROSS_AXES[axis][0]];
  const v = AXES[CROSS_AXES[axis][1]];
  const minCorner = createPoint(level, box[u.min], box[v.min]);
  const uCorner = createPoint(level, box[u.max], box[v.min]);
  const maxCorner = createPoint(level, box[u.max], box[v.max]);
  const vCorner = createPoint(level, box[u.min], box[v.max]);
  const corners =
    direction > 0
      ? [minCorner, uCorner, maxCorner, vCorner]
      : [minCorner, vCorner, maxCorner, uCorner];
  return { corners, normals, uvs: FACE_UVS, surface };
}

/** Returns the quads of a face that is drawn in pieces. The edge lines follow their common outline. */
export function buildPieceQuads(pieces, face, surface) {
  if (pieces.length === 0) return [];
  const outline = pieces.reduce(mergeBoxes);
  const getUv = (corner) =>
    CROSS_AXES[face.axis].map(
      (axis) => (corner[AXIS_INDICES[axis]] - outline[AXES[axis].min]) / getLength(outline, axis),
    );
  return pieces.map((piece) => {
    const { corners, normals } = createFaceQuad(piece, face, surface);
    return { corners, normals, uvs: corners.map(getUv), surface };
  });
}

/** Returns a face of box as it is seen from inside. */
export function createInnerQuad(box, face, surface) {
  const oppositeFace = getBoxFace(face.axis, -face.direction);
  return createFaceQuad(getFaceRectangle(box, face), oppositeFace, surface);
}

export function buildBoxQuads(box, surface) {
  return BOX_FACES.map((face) => createFaceQuad(box, face, surface));
}

function buildCapQuads(ring, { normals }, surface) {
  return range(1, ring.length - 1, 2).map((index) => ({
    corners: [ring[0], ring[index], ring[index + 1], ring[index + 2]],
    normals,
    uvs: UVS_WITHOUT_EDGES,
    surface,
  }));
}

/** Returns a closed cylinder along axis that fills box. segmentCount must be even. */
export function buildCylinderQuads(box, axis, surface, segmentCount = 8) {
  const createPoint = POINT_FACTORIES[axis];
  const [uCenter, vCenter] = CROSS_AXES[axis].map((crossAxis) => getCenter(box, crossAxis));
  const [uRadius, vRadius] = CROSS_AXES[axis].map((crossAxis) => getLength(box, crossAxis) / 2);
  const anglesRad = range(segmentCount).map((index) => (2 * Math.PI * index) / segmentCount);
  const normals = anglesRad.map((angle) => createPoint(0, Math.cos(angle), Math.sin(angle)));
  const [startRing, endRing] = [getFace(box, axis, -1), getFace(box, axis, 1)].map((level) =>
    anglesRad.map((angle) =>
      createPoint(level, uCenter + uRadius * Math.cos(angle), vCenter + vRadius * Math.sin(angle)),
    ),
  );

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
