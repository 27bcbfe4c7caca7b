import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { DRAWING_COLORS } from '../../constants/drawing';
import { getModuleBox } from '../placement/moduleBox';
import { getModuleWall, getWallBox, WALLS } from '../placement/walls';
import { listFrontShapes } from './moduleShapes';
import { WALL_PROJECTIONS } from './projections';
import { createShape, mergeRects, rectSchema, shapeSchema } from './shapes';

const FLOOR_THICKNESS_MM = 16;
const FLOOR_OVERHANG_MM = 80;

export const frontViewSchema = z.object({
  wall: z.enum(WALLS),
  bounds: rectSchema,
  shapes: z.array(shapeSchema),
});

/** Returns the walls that have modules. Each is named by the translation of design.walls.<wall>. */
export function listFurnishedWalls(design) {
  return WALLS.filter((wall) => design.modules.some((module) => getModuleWall(module) === wall));
}

/** Returns the modules that face away from wall, from back to front. */
export function listWallModules(design, wall) {
  const modules = design.modules.filter((module) => getModuleWall(module) === wall);
  return sortBy(modules, (module) => getWallBox(module).minZ);
}

/** Returns the floor line below rect. */
export function getFloorRect({ minX, maxX }) {
  return {
    minX: minX - FLOOR_OVERHANG_MM,
    maxX: maxX + FLOOR_OVERHANG_MM,
    minY: 0,
    maxY: FLOOR_THICKNESS_MM,
  };
}

/** Returns { bounds, shapes } for module alone, seen from the front. */
export function buildModuleDrawing(module, options) {
  return {
    bounds: WALL_PROJECTIONS[getModuleWall(module)].projectBox(getModuleBox(module)),
    shapes: listFrontShapes(module, options),
  };
}

/** Returns { wall, bounds, shapes } for the furniture of a furnished wall, in painting order. */
export function buildFrontView(design, wall) {
  const drawings = listWallModules(design, wall).map((module) => buildModuleDrawing(module));
  const furnitureRect = drawings.map((drawing) => drawing.bounds).reduce(mergeRects);
  const floorRect = getFloorRect(furnitureRect);
  return {
    wall,
    bounds: mergeRects(furnitureRect, floorRect),
    shapes: [
      createShape(floorRect, DRAWING_COLORS.floor),
      ...drawings.flatMap((drawing) => drawing.shapes),
    ],
  };
}
