// An editor view is what a 2D canvas shows: { wall, projection, bounds, roomShapes, items, labels
// }. wall is null for the plan. items is [{ module, rect }] in painting order; labels.js describes
// labels.
import sortBy from 'lodash/sortBy';
import { DRAWING_COLORS } from '../../constants/drawing';
import { mergeBoxes, rotateBox, rotateVector } from '../geometry/boxes';
import { getModuleBox } from '../placement/moduleBox';
import {
  convertToWallBox,
  getModuleWall,
  getRoomBox,
  getWallSpace,
  listRoomWalls,
  WALL_ROTATIONS,
} from '../placement/walls';
import { getFloorRect, listWallModules } from './frontView';
import { isRaised } from './moduleShapes';
import { PLAN_PROJECTION, WALL_PROJECTIONS } from './projections';
import { createShape, expandRect, getEdgeCenter, getRectCenter, mergeRects } from './shapes';

const WALL_THICKNESS_MM = 80;
const DIMENSION_OFFSET_MM = 140;
const DIMENSION_TICK_MM = 40;
// A module of another wall that stands this near is drawn from its side, since it takes up the
// wall.
const SIDE_VIEW_DISTANCE_MM = 100;

// A room size that is not set is drawn past the furniture, in steps, so few edits rescale the view.
const MIN_OPEN_ROOM = { widthMm: 2000, depthMm: 1200, heightMm: 2400 };
const OPEN_ROOM_STEP_MM = 600;
const OPEN_CEILING_MARGIN_MM = 200;

const CENTERED = { x: 0, y: 0 };
const BELOW = { x: 0, y: 1 };

function getDrawnRoomBox({ room, modules }) {
  const { maxX, maxY, maxZ } = modules
    .map(getModuleBox)
    .reduce(mergeBoxes, getRoomBox(MIN_OPEN_ROOM));
  const roundUp = (lengthMm) => (Math.floor(lengthMm / OPEN_ROOM_STEP_MM) + 1) * OPEN_ROOM_STEP_MM;
  return getRoomBox({
    widthMm: room.widthMm ?? roundUp(maxX),
    depthMm: room.depthMm ?? roundUp(maxZ),
    heightMm: room.heightMm ?? maxY + OPEN_CEILING_MARGIN_MM,
  });
}

function listItems(modules, { projectBox }) {
  return modules.map((module) => ({ module, rect: projectBox(getModuleBox(module)) }));
}

function getBounds(roomRect, items) {
  return items.map((item) => item.rect).reduce(mergeRects, roomRect);
}

function createWidthLabel({ module, rect }, anchor, direction) {
  return { key: module.id, module, text: String(module.widthMm), rect, anchor, direction };
}

function createPlanLabel(item) {
  const forward = PLAN_PROJECTION.projectVector(rotateVector({ z: 1 }, item.module.rotationDeg));
  const direction = isRaised(item.module) ? CENTERED : forward;
  return createWidthLabel(item, getEdgeCenter(item.rect, direction), direction);
}

function createFrontLabel(item) {
  const center = getRectCenter(item.rect);
  return isRaised(item.module) || item.module.kind === 'panel'
    ? createWidthLabel(item, center, CENTERED)
    : createWidthLabel(item, { x: center.x, y: 0 }, BELOW);
}

function createWallShape(roomBox, wall, fill) {
  const box = convertToWallBox(roomBox, wall);
  const wallBox = {
    ...box,
    minX: box.minX - WALL_THICKNESS_MM,
    maxX: box.maxX + WALL_THICKNESS_MM,
    minZ: box.minZ - WALL_THICKNESS_MM,
    maxZ: box.minZ,
  };
  return createShape(PLAN_PROJECTION.projectBox(rotateBox(wallBox, WALL_ROTATIONS[wall])), fill);
}

/** Returns the view from above, in which currentWall is marked. */
export function buildPlanView(design, currentWall) {
  const roomBox = getDrawnRoomBox(design);
  const floorRect = PLAN_PROJECTION.projectBox(roomBox);
  const walls = sortBy(listRoomWalls(design.room), (wall) => wall === currentWall);
  const items = listItems(
    sortBy(design.modules, (module) => getModuleBox(module).minY),
    PLAN_PROJECTION,
  );
  return {
    wall: null,
    projection: PLAN_PROJECTION,
    bounds: getBounds(expandRect(floorRect, WALL_THICKNESS_MM), items),
    roomShapes: [
      createShape(floorRect, DRAWING_COLORS.room),
      ...walls.map((wall) =>
        createWallShape(
          roomBox,
          wall,
          wall === currentWall ? DRAWING_COLORS.currentWall : DRAWING_COLORS.wall,
        ),
      ),
    ],
    items,
    labels: items.map(createPlanLabel),
  };
}

/** Returns { shapes, label } for the dimension line above wallRect. */
function buildWallDimension({ minX, maxX, minY }) {
  const y = minY - DIMENSION_OFFSET_MM;
  const rect = { minX, maxX, minY: y - DIMENSION_TICK_MM, maxY: y + DIMENSION_TICK_MM };
  const lines = [
    { ...rect, minY: y, maxY: y + 1 },
    { ...rect, maxX: minX + 1 },
    { ...rect, minX: maxX - 1 },
  ];
  return {
    shapes: lines.map((line) => createShape(line, DRAWING_COLORS.outline)),
    label: {
      key: 'wall',
      text: String(maxX - minX),
      rect,
      anchor: getRectCenter(rect),
      direction: CENTERED,
    },
  };
}

/** Returns the view that faces wall. */
export function buildWallView(design, wall) {
  const projection = WALL_PROJECTIONS[wall];
  const { roomBox, obstacles } = getWallSpace(design, wall);
  const wallRect = projection.projectBox(getDrawnRoomBox(design));
  const floorRect = getFloorRect(wallRect);
  const dimension = Number.isFinite(roomBox.maxX - roomBox.minX)
    ? buildWallDimension(wallRect)
    : null;
  const sideViewModules = obstacles
    .filter(
      ({ module, box }) =>
        getModuleWall(module) !== wall && box.minZ - roomBox.minZ <= SIDE_VIEW_DISTANCE_MM,
    )
    .map(({ module }) => module);
  const items = listItems(listWallModules(design, wall), projection);
  return {
    wall,
    projection,
    bounds: getBounds(mergeRects(dimension?.label.rect ?? wallRect, floorRect), items),
    roomShapes: [
      createShape(wallRect, DRAWING_COLORS.room),
      createShape(floorRect, DRAWING_COLORS.floor),
      ...(dimension?.shapes ?? []),
      ...listItems(sideViewModules, projection).map(({ rect }) =>
        createShape(rect, DRAWING_COLORS.sideView),
      ),
    ],
    items,
    labels: [...items.map(createFrontLabel), ...(dimension ? [dimension.label] : [])],
  };
}
