import clamp from 'lodash/clamp';
import { SCENE_COLORS } from '../../constants/drawing';
import { getFace, setRange } from '../geometry/boxes';
import { getModuleBox } from '../placement/moduleBox';
import { listRoomWalls } from '../placement/walls';
import { getDrawnRoomBox } from './framing';
import { createInnerQuad, getBoxFace } from './quads';
import { createSurface, parseColor } from './surfaces';
import { buildVertexArrays } from './vertexArrays';

const FLOOR_FACE = getBoxFace('y', -1);
const FACES_BY_WALL = {
  back: getBoxFace('z', -1),
  right: getBoxFace('x', 1),
  front: getBoxFace('z', 1),
  left: getBoxFace('x', -1),
};
const FLOOR_SURFACE = createSurface(SCENE_COLORS.floor);
const WALL_SURFACE = createSurface(SCENE_COLORS.wall);
const FLOOR_TILE_MM = 600;

const SHADOW_COLOR = parseColor(SCENE_COLORS.shadow);
const SHADOW_OPACITY = 0.24;
const SHADOW_BLUR_MM = 90;
// A shadow fades out as its module moves this far away.
const FLOOR_SHADOW_RANGE_MM = 700;
const WALL_SHADOW_RANGE_MM = 150;

/**
 * Returns the vertex arrays of the floor and walls. They face inwards, so back-face culling hides
 * a wall that is between the camera and the furniture.
 */
export function buildRoomVertexArrays(design) {
  const roomBox = getDrawnRoomBox(design);
  const floor = createInnerQuad(roomBox, FLOOR_FACE, FLOOR_SURFACE);
  const tileUvs = floor.corners.map(([xMm, , zMm]) => [xMm / FLOOR_TILE_MM, zMm / FLOOR_TILE_MM]);
  const walls = listRoomWalls(design.room).map((wall) =>
    createInnerQuad(roomBox, FACES_BY_WALL[wall], WALL_SURFACE),
  );
  return buildVertexArrays([{ ...floor, uvs: tileUvs }, ...walls]);
}

// A shadow has an inner and an outer ring of four corners. Its triangles fill the inner ring, and
// the border between the rings, in which it fades.
const SHADOW_INDICES = [
  [0, 1, 2, 3],
  [0, 4, 5, 1],
  [1, 5, 6, 2],
  [2, 6, 7, 3],
  [3, 7, 4, 0],
].flatMap(([a, b, c, d]) => [a, b, c, a, c, d]);
const SHADOW_CORNER_COUNT = 8;

/** Returns { corners, opacity } of the shadow of moduleBox on a face of roomBox, or null. */
function findShadow(moduleBox, roomBox, face) {
  const { axis, direction } = face;
  const level = getFace(roomBox, axis, direction);
  const gapMm = Math.abs(getFace(moduleBox, axis, direction) - level);
  const strength = 1 - gapMm / (face === FLOOR_FACE ? FLOOR_SHADOW_RANGE_MM : WALL_SHADOW_RANGE_MM);
  if (strength <= 0) return null;

  function listRingCorners(marginMm) {
    const box = {
      minX: clamp(moduleBox.minX - marginMm, 0, roomBox.maxX),
      maxX: clamp(moduleBox.maxX + marginMm, 0, roomBox.maxX),
      minY: clamp(moduleBox.minY - marginMm, 0, roomBox.maxY),
      maxY: clamp(moduleBox.maxY + marginMm, 0, roomBox.maxY),
      minZ: clamp(moduleBox.minZ - marginMm, 0, roomBox.maxZ),
      maxZ: clamp(moduleBox.maxZ + marginMm, 0, roomBox.maxZ),
    };
    const rectangle = setRange(box, axis, { min: level, max: level });
    return createInnerQuad(rectangle, face).corners;
  }

  return {
    corners: [...listRingCorners(0), ...listRingCorners(SHADOW_BLUR_MM)],
    opacity: SHADOW_OPACITY * strength,
  };
}

/** Returns the vertex arrays of the soft shadows that modules cast on a nearby floor or wall. */
export function buildShadowVertexArrays(modules, roomBox) {
  const faces = [FLOOR_FACE, ...Object.values(FACES_BY_WALL)];
  const shadows = modules
    .flatMap((module) => faces.map((face) => findShadow(getModuleBox(module), roomBox, face)))
    .filter(Boolean);
  const vertexCount = shadows.length * SHADOW_CORNER_COUNT;
  const position = { array: new Float32Array(vertexCount * 3), itemSize: 3 };
  const color = { array: new Float32Array(vertexCount * 4), itemSize: 4 };
  const indices = new Uint32Array(shadows.length * SHADOW_INDICES.length);
  shadows.forEach(({ corners, opacity }, shadowIndex) => {
    const firstVertex = shadowIndex * SHADOW_CORNER_COUNT;
    const innerColors = Array(4).fill([...SHADOW_COLOR, opacity]);
    const outerColors = Array(4).fill([...SHADOW_COLOR, 0]);
    position.array.set([].concat(...corners), firstVertex * 3);
    color.array.set([].concat(...innerColors, ...outerColors), firstVertex * 4);
    indices.set(
      SHADOW_INDICES.map((index) => firstVertex + index),
      shadowIndex * SHADOW_INDICES.length,
    );
  });
  return { indices, attributes: { position, color } };
}
