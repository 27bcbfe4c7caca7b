import clamp from 'lodash/clamp';
import { SCENE_COLORS } from '../../constants/sceneColors';
import { getFace, setRange } from '../geometry/boxes';
import { getModuleBox } from '../placement/moduleBox';
import { listRoomWalls } from '../placement/walls';
import { getDrawnRoomBox } from './framing';
import { createInnerQuad, getBoxFace } from './quads';
import { createSurface, parseColor } from './surfaces';
import { buildQuadIndices, buildVertexArrays } from './vertexArrays';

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

/** Returns { point, opacity } for the corners of five quads: a core and its four fading borders. */
function listShadowVertices(moduleBox, roomBox, face) {
  const { axis, direction } = face;
  const level = getFace(roomBox, axis, direction);
  const gapMm = Math.abs(getFace(moduleBox, axis, direction) - level);
  const strength = 1 - gapMm / (face === FLOOR_FACE ? FLOOR_SHADOW_RANGE_MM : WALL_SHADOW_RANGE_MM);
  if (strength <= 0) return [];

  function listRingVertices(marginMm, opacity) {
    const box = {
      minX: clamp(moduleBox.minX - marginMm, 0, roomBox.maxX),
      maxX: clamp(moduleBox.maxX + marginMm, 0, roomBox.maxX),
      minY: clamp(moduleBox.minY - marginMm, 0, roomBox.maxY),
      maxY: clamp(moduleBox.maxY + marginMm, 0, roomBox.maxY),
      minZ: clamp(moduleBox.minZ - marginMm, 0, roomBox.maxZ),
      maxZ: clamp(moduleBox.maxZ + marginMm, 0, roomBox.maxZ),
    };
    const rectangle = setRange(box, axis, { min: level, max: level });
    return createInnerQuad(rectangle, face).corners.map((point) => ({ point, opacity }));
  }

  const inner = listRingVertices(0, SHADOW_OPACITY * strength);
  const outer = listRingVertices(SHADOW_BLUR_MM, 0);
  const borders = inner.flatMap((vertex, index) => {
    const nextIndex = (index + 1) % inner.length;
    return [vertex, outer[index], outer[nextIndex], inner[nextIndex]];
  });
  return inner.concat(borders);
}

/** Returns the vertex arrays of the soft shadows that modules cast on a nearby floor or wall. */
export function buildShadowVertexArrays(modules, roomBox) {
  const faces = [FLOOR_FACE, ...Object.values(FACES_BY_WALL)];
  const vertices = modules.flatMap((module) =>
    faces.flatMap((face) => listShadowVertices(getModuleBox(module), roomBox, face)),
  );
  const position = { array: new Float32Array(vertices.length * 3), itemSize: 3 };
  const color = { array: new Float32Array(vertices.length * 4), itemSize: 4 };
  vertices.forEach(({ point, opacity }, index) => {
    position.array.set(point, index * 3);
    color.array.set(SHADOW_COLOR, index * 4);
    color.array[index * 4 + 3] = opacity;
  });
  return { indices: buildQuadIndices(vertices.length / 4), attributes: { position, color } };
}
