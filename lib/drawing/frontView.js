import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { DRAWING_COLORS } from '../../constants/drawing';
import { isOverlapping } from '../geometry/boxes';
import { listItems } from '../placement/designItems';
import { getItemBox } from '../placement/moduleBox';
import { getWallSpace } from '../placement/space';
import { getItemWall, getWallBox, WALLS } from '../placement/walls';
import { isObstacle, isPoint, isSolid, isStructure } from '../rooms/obstacleTypes';
import { listWorktops } from '../rooms/worktops';
import { listFrontShapes } from './moduleShapes';
import { listHatchedShapes, listObstacleFrontShapes } from './obstacleShapes';
import { WALL_PROJECTIONS } from './projections';
import { createShape, mergeRects, rectSchema, shapeSchema } from './shapes';

const FLOOR_THICKNESS_MM = 16;
const FLOOR_OVERHANG_MM = 80;
// Something of another wall that stands this near takes up this wall too.
const SIDE_VIEW_DISTANCE_MM = 100;

export const frontViewSchema = z.object({
  wall: z.enum(WALLS),
  bounds: rectSchema,
  shapes: z.array(shapeSchema),
});

/** Returns the walls that have modules. Each is named by the translation of design.walls.<wall>. */
export function listFurnishedWalls(design) {
  return WALLS.filter((wall) => design.modules.some((module) => getItemWall(module) === wall));
}

/** Returns the wall with the largest area of modules, or else of obstacles, or undefined if none. */
export function findMainWall({ modules, obstacles }) {
  const itemsByWall = groupBy(modules.length > 0 ? modules : obstacles, getItemWall);
  return maxBy(Object.keys(itemsByWall), (wall) =>
    sumBy(itemsByWall[wall], ({ widthMm, heightMm }) => widthMm * heightMm),
  );
}

// A point is painted over the module that hides it, because its position matters there.
function getPaintingDepth(item) {
  if (isSolid(item)) return getWallBox(item).minZ;
  return isPoint(item) ? Infinity : -Infinity;
}

/** Returns the modules and obstacles that face away from wall, in painting order. */
export function listWallItems(design, wall) {
  return sortBy(
    listItems(design).filter((item) => getItemWall(item) === wall),
    getPaintingDepth,
  );
}

export function listWallModules(design, wall) {
  return listWallItems(design, wall).filter((item) => !isObstacle(item));
}

/** Returns [{ item, rect }] for what is seen from its side when one faces wall. */
export function listSideViews(design, wall) {
  const { roomBox, occupants } = getWallSpace(design, wall);
  return occupants
    .filter(
      ({ item, box }) =>
        getItemWall(item) !== wall && box.minZ - roomBox.minZ <= SIDE_VIEW_DISTANCE_MM,
    )
    .map(({ item }) => ({ item, rect: WALL_PROJECTIONS[wall].projectBox(getItemBox(item)) }));
}

export function listSideViewShapes({ item, rect }) {
  return isStructure(item) ? listHatchedShapes(rect) : [createShape(rect, DRAWING_COLORS.sideView)];
}

export function listWorktopRects(design, wall) {
  return listWorktops(design)
    .filter((worktop) => worktop.wall === wall)
    .map(({ box }) => WALL_PROJECTIONS[wall].projectBox(box));
}

/** Returns whether a free-standing fridge of design stands in item. */
export function hasOwnFridge({ obstacles }, item) {
  return obstacles.some(
    (obstacle) =>
      obstacle.type === 'fridge' && isOverlapping(getItemBox(obstacle), getItemBox(item)),
  );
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

/** Returns { bounds, shapes } for a module or obstacle alone, seen from the front. */
export function buildModuleDrawing(item, options) {
  return {
    bounds: WALL_PROJECTIONS[getItemWall(item)].projectBox(getItemBox(item)),
    shapes: isObstacle(item) ? listObstacleFrontShapes(item) : listFrontShapes(item, options),
  };
}

/**
 * Returns { wall, bounds, shapes } for the modules, worktops and obstacles of a wall that has some,
 * and the columns and beams that meet it. The shapes are in painting order.
 */
export function buildFrontView(design, wall) {
  const drawings = [
    ...listSideViews(design, wall)
      .filter(({ item }) => isStructure(item))
      .map((sideView) => ({ bounds: sideView.rect, shapes: listSideViewShapes(sideView) })),
    ...listWallItems(design, wall).map((item) =>
      buildModuleDrawing(item, { hasOwnFridge: hasOwnFridge(design, item) }),
    ),
    ...listWorktopRects(design, wall).map((rect) => ({
      bounds: rect,
      shapes: [createShape(rect, DRAWING_COLORS.worktopEdge)],
    })),
  ];
  const contentRect = drawings.map((drawing) => drawing.bounds).reduce(mergeRects);
  const floorRect = getFloorRect(contentRect);
  return {
    wall,
    bounds: mergeRects(contentRect, floorRect),
    shapes: [createShape(floorRect, DRAWING_COLORS.floor)].concat(
      drawings.flatMap((drawing) => drawing.shapes),
    ),
  };
}
