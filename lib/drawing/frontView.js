// A front view faces one wall. Its x is the x of wall coordinates, and its y is 0 at the floor.
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { DRAWING_COLORS } from '../../constants/drawing';
import { getPartColor } from '../furniture/partColor';
import { getPartBox } from '../furniture/partGeometry';
import { convertToRoomBox, getModuleBox } from '../placement/moduleBox';
import { convertToWallBox, getModuleWall, getWallBox, WALLS } from '../placement/walls';
import { createShape, mergeRects, rectSchema, shapeSchema } from './shapes';

const FLOOR_THICKNESS_MM = 16;
const FLOOR_OVERHANG_MM = 100;

export const frontViewSchema = z.object({
  wall: z.enum(WALLS),
  bounds: rectSchema,
  shapes: z.array(shapeSchema),
});

function projectOnWall(roomBox, wall) {
  const { minX, maxX, minY, maxY } = convertToWallBox(roomBox, wall);
  return { minX, maxX, minY: 0 - maxY, maxY: 0 - minY };
}

function listFrontShapes(module) {
  const wall = getModuleWall(module);
  return sortBy(module.parts, (part) => getPartBox(part).maxZ).map((part) =>
    createShape(
      projectOnWall(convertToRoomBox(module, getPartBox(part)), wall),
      getPartColor(module, part),
    ),
  );
}

/** Returns the walls that have modules. The name of each is the translation of design.walls.<wall>. */
export function listFurnishedWalls(design) {
  return WALLS.filter((wall) => design.modules.some((module) => getModuleWall(module) === wall));
}

/** Returns { wall, bounds, shapes } for the furniture on a furnished wall, in painting order. */
export function buildFrontView(design, wall) {
  const modules = sortBy(
    design.modules.filter((module) => getModuleWall(module) === wall),
    (module) => getWallBox(module).minZ,
  );
  const rect = modules
    .map((module) => projectOnWall(getModuleBox(module), wall))
    .reduce(mergeRects);
  const floor = {
    minX: rect.minX - FLOOR_OVERHANG_MM,
    maxX: rect.maxX + FLOOR_OVERHANG_MM,
    minY: 0,
    maxY: FLOOR_THICKNESS_MM,
  };
  return {
    wall,
    bounds: mergeRects(rect, floor),
    shapes: [createShape(floor, DRAWING_COLORS.floor), ...modules.flatMap(listFrontShapes)],
  };
}
