// An editor view is what a 2D canvas shows: { wall, projection, bounds, roomShapes, entries, labels,
// dimensions }. wall and dimensions are null for the plan. entries is [{ item, rect }] in painting
// order; labels.js describes labels.
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { DRAWING_COLORS } from '../../constants/drawing';
import { getModuleTraits } from '../furniture/traits';
import { mergeBoxes, rotateBox, rotateVector } from '../geometry/boxes';
import { listItems } from '../placement/designItems';
import { getItemBox } from '../placement/moduleBox';
import {
  convertToWallBox,
  getRoomBox,
  listCarcassEnds,
  listRoomWalls,
  WALL_ROTATIONS,
} from '../placement/walls';
import { isInWall, isObstacle, isPoint } from '../rooms/obstacleTypes';
import { listWorktops } from '../rooms/worktops';
import {
  buildHeightMarks,
  buildWidthChain,
  HEIGHT_MARKS_EXTENT_EM,
  WIDTH_CHAIN_EXTENT_EM,
} from './dimensionChains';
import {
  getFloorRect,
  listSideViews,
  listSideViewShapes,
  listWallItems,
  listWorktopRects,
} from './frontView';
import { isRaised } from './moduleShapes';
import { WALL_THICKNESS_MM } from './obstacleShapes';
import { PLAN_PROJECTION, WALL_PROJECTIONS } from './projections';
import { createShape, expandRect, getEdgeCenter, getRectCenter, mergeRects } from './shapes';

// A room size that is not set is drawn past the furniture, in steps, so few edits rescale the view.
const MIN_OPEN_ROOM = { widthMm: 2000, depthMm: 1200, heightMm: 2400 };
const OPEN_ROOM_STEP_MM = 600;
const OPEN_CEILING_MARGIN_MM = 200;

const CENTERED = { x: 0, y: 0 };
const BELOW = { x: 0, y: 1 };

// From the wall to its chains, as multiples of the font size. The lower one runs behind the labels.
const CHAIN_DISTANCES_EM = { top: 0.6, right: 0.2, bottom: 0.95 };
const BOTTOM_LABEL_GAP_EM = 0.55;

/** The margin around each view for its labels and dimensions, as multiples of the font size. */
export const VIEW_MARGINS_EM = {
  plan: { top: 2.2, right: 3.8, bottom: 2.2, left: 3.8 },
  front: {
    top: CHAIN_DISTANCES_EM.top + WIDTH_CHAIN_EXTENT_EM,
    right: CHAIN_DISTANCES_EM.right + HEIGHT_MARKS_EXTENT_EM,
    bottom: CHAIN_DISTANCES_EM.bottom + BOTTOM_LABEL_GAP_EM + WIDTH_CHAIN_EXTENT_EM,
    // Fits the handle beside a small module in the corner.
    left: 1.4,
  },
};

function getDrawnRoomBox(design) {
  const { room } = design;
  const { maxX, maxY, maxZ } = listItems(design)
    .map(getItemBox)
    .reduce(mergeBoxes, getRoomBox(MIN_OPEN_ROOM));
  const roundUp = (lengthMm) => (Math.floor(lengthMm / OPEN_ROOM_STEP_MM) + 1) * OPEN_ROOM_STEP_MM;
  return getRoomBox({
    widthMm: room.widthMm ?? roundUp(maxX),
    depthMm: room.depthMm ?? roundUp(maxZ),
    heightMm: room.heightMm ?? maxY + OPEN_CEILING_MARGIN_MM,
  });
}

function listEntries(items, { projectBox }) {
  return items.map((item) => ({ item, rect: projectBox(getItemBox(item)) }));
}

function getBounds(roomRect, entries) {
  return entries.map((entry) => entry.rect).reduce(mergeRects, roomRect);
}

function createWidthLabel({ item, rect }, layout) {
  const anchor = getRectCenter(rect);
  return {
    key: item.id,
    item,
    text: String(item.widthMm),
    rect,
    anchor,
    direction: CENTERED,
    ...layout,
  };
}

/** Returns whether item is on the wall, above or behind whatever stands on the floor. */
function isWallMounted(item) {
  return isRaised(item) || (!isObstacle(item) && getModuleTraits(item).body === 'panel');
}

// The floor stays empty: a label lies on its module, or behind the wall from which the module hangs.
function createPlanLabel(entry) {
  const { item, rect } = entry;
  if (isObstacle(item)) return createWidthLabel(entry, { isHidden: true });
  const direction = PLAN_PROJECTION.projectVector(rotateVector({ z: -1 }, item.rotationDeg));
  if (isWallMounted(item)) {
    const anchor = getEdgeCenter(expandRect(rect, WALL_THICKNESS_MM), direction);
    return createWidthLabel(entry, { anchor, direction, target: getRectCenter(rect) });
  }
  const anchor = getEdgeCenter(rect, { x: 0 - direction.x, y: 0 - direction.y });
  return createWidthLabel(entry, { anchor, direction });
}

function isOnBottomChain(item) {
  return !isWallMounted(item) && !isPoint(item);
}

function createFrontLabel(entry) {
  if (!isOnBottomChain(entry.item))
    return createWidthLabel(entry, { isHidden: isObstacle(entry.item) });
  return createWidthLabel(entry, {
    anchor: { x: getRectCenter(entry.rect).x, y: 0 },
    direction: BELOW,
  });
}

/** Returns a label for each entry. Wall modules of one width, one above the other, share one. */
function listLabels(entries, createLabel) {
  const wallMountedModules = entries
    .map(({ item }) => item)
    .filter((item) => isWallMounted(item) && !isObstacle(item));
  const labelledModules = uniqBy(sortBy(wallMountedModules, 'yMm'), (module) =>
    String([module.rotationDeg, ...listCarcassEnds(module)]),
  );
  const stackedModules = new Set(difference(wallMountedModules, labelledModules));
  return entries.map((entry) =>
    stackedModules.has(entry.item)
      ? createWidthLabel(entry, { isHidden: true })
      : createLabel(entry),
  );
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
  const items = sortBy(listItems(design), [isInWall, (item) => getItemBox(item).minY]);
  const entries = listEntries(items, PLAN_PROJECTION);
  return {
    wall: null,
    projection: PLAN_PROJECTION,
    bounds: getBounds(expandRect(floorRect, WALL_THICKNESS_MM), entries),
    roomShapes: [
      createShape(floorRect, DRAWING_COLORS.room),
      ...walls.map((wall) =>
        createWallShape(
          roomBox,
          wall,
          wall === currentWall ? DRAWING_COLORS.currentWall : DRAWING_COLORS.wall,
        ),
      ),
      ...listWorktops(design).map(({ box }) =>
        createShape(PLAN_PROJECTION.projectBox(box), DRAWING_COLORS.worktop),
      ),
    ],
    entries,
    labels: listLabels(entries, createPlanLabel),
    dimensions: null,
  };
}

/** Returns the heights of the underside and the top of item, other than the floor. A point has one. */
function listLevels(item) {
  const { minY, maxY } = getItemBox(item);
  if (isPoint(item)) return [minY];
  return minY > 0 ? [minY, maxY] : [maxY];
}

/** Returns the view that faces wall. */
export function buildWallView(design, wall) {
  const projection = WALL_PROJECTIONS[wall];
  const roomBox = convertToWallBox(getRoomBox(design.room), wall);
  const wallRect = projection.projectBox(getDrawnRoomBox(design));
  const floorRect = getFloorRect(wallRect);
  const sideViews = listSideViews(design, wall);
  const worktopRects = listWorktopRects(design, wall);
  const items = listWallItems(design, wall);
  const entries = listEntries(items, projection);
  const wallEndsX = [roomBox.minX, roomBox.maxX].filter(Number.isFinite);
  // The top of a base is given as that of its worktop.
  const itemLevelsMm = difference(
    items.filter((item) => !isPoint(item)).flatMap(listLevels),
    worktopRects.map((rect) => -rect.maxY),
  );
  return {
    wall,
    projection,
    bounds: getBounds(mergeRects(wallRect, floorRect), entries),
    roomShapes: [
      createShape(wallRect, DRAWING_COLORS.room),
      createShape(floorRect, DRAWING_COLORS.floor),
      ...sideViews.flatMap(listSideViewShapes),
      ...worktopRects.map((rect) => createShape(rect, DRAWING_COLORS.worktopEdge)),
    ],
    entries,
    labels: listLabels(entries, createFrontLabel),
    dimensions: {
      rect: getBounds(wallRect, entries),
      wallEndsX,
      floorRanges: items.filter(isOnBottomChain).map(listCarcassEnds),
      heightsMm: [roomBox.maxY, ...worktopRects.map((rect) => -rect.minY), ...itemLevelsMm].filter(
        Number.isFinite,
      ),
    },
  };
}

/**
 * Returns the { lines, labels } around a wall view: its length above, divided at selectedItem if
 * that is not on the floor; the widths along the floor; and the heights. The labels of selectedItem
 * have isSelected.
 */
export function buildWallDimensions(
  { rect, wallEndsX, floorRanges, heightsMm },
  selectedItem,
  fontSizeMm,
) {
  const distances = mapValues(CHAIN_DISTANCES_EM, (distanceEm) => distanceEm * fontSizeMm);
  const selectedEndsX =
    selectedItem && !isOnBottomChain(selectedItem) ? listCarcassEnds(selectedItem) : [];
  const selectedLevelsMm = selectedItem ? listLevels(selectedItem) : [];
  const labelledRanges = new Set(floorRanges.map(String));
  const marks = [
    buildWidthChain([...wallEndsX, ...selectedEndsX], { y: rect.minY - distances.top, fontSizeMm }),
    buildWidthChain(floorRanges.length > 0 ? [...wallEndsX, ...floorRanges.flat()] : [], {
      y: distances.bottom,
      fontSizeMm,
      isLabelBelow: true,
      labelGapMm: BOTTOM_LABEL_GAP_EM * fontSizeMm,
      hasLabel: ({ minX, maxX }) => !labelledRanges.has(String([minX, maxX])),
    }),
    buildHeightMarks([...heightsMm, ...selectedLevelsMm], {
      x: rect.maxX + distances.right,
      fontSizeMm,
    }),
  ];
  const isSelected = ({ heightMm, minX, maxX }) =>
    selectedLevelsMm.includes(heightMm) || isEqual([minX, maxX], selectedEndsX);
  return {
    lines: marks.flatMap(({ lines }) => lines),
    labels: marks
      .flatMap(({ labels }) => labels)
      .map((label) => ({ ...label, isSelected: isSelected(label) })),
  };
}
