// The editor's plan and wall views in black and white, with module numbers and every width.
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { DRAWING_COLORS } from '../../constants/drawing';
import { placeCallouts } from '../cutList/callouts';
import { buildWidthChain } from '../drawing/dimensionChains';
import { buildPlanView, buildWallView } from '../drawing/editorViews';
import {
  buildModuleDrawing,
  hasOwnFridge,
  listSideViews,
  listWallItems,
} from '../drawing/frontView';
import { isRaised, listPlanShapes } from '../drawing/moduleShapes';
import { listObstaclePlanShapes } from '../drawing/obstacleShapes';
import { createItemProjector, PLAN_PROJECTION } from '../drawing/projections';
import { createLineShape, createShape, getRectCenter } from '../drawing/shapes';
import { sliceBox } from '../geometry/boxes';
import { formatLetters } from '../machining/variants';
import { getCarcassBox } from '../placement/moduleBox';
import { listCarcassEnds } from '../placement/walls';
import { isObstacle, isPoint, isStructure } from '../rooms/obstacleTypes';
import { BLACK, listLabelRects, markHeights, stackWidthChains, WHITE } from './figures';

// Any other fill becomes white.
const ROOM_FILLS = {
  [DRAWING_COLORS.wall]: BLACK,
  [DRAWING_COLORS.floor]: BLACK,
  [DRAWING_COLORS.worktopEdge]: BLACK,
};
const ITEM_FILLS = {
  none: 'none',
  [DRAWING_COLORS.glassPane]: 'none',
  [DRAWING_COLORS.interiorShade]: 'none',
};

function convertToMonochrome(roomShapes, itemShapes) {
  return [
    ...roomShapes.map((shape) => ({ ...shape, fill: ROOM_FILLS[shape.fill] ?? WHITE })),
    ...itemShapes.map((shape) => ({ ...shape, fill: ITEM_FILLS[shape.fill] ?? WHITE })),
  ];
}

/** The number of a module on the floor stands near its front, which no wall module covers. */
function createPlanRequest(module) {
  const box = sliceBox(getCarcassBox(module), { z: isRaised(module) ? [0, 1] : [0.66, 1] });
  const anchor = getRectCenter(createItemProjector(PLAN_PROJECTION, module)(box));
  return { text: String(module.number), anchors: [anchor], mayCoverAnchor: true };
}

/** Returns the plan of design, with the room's size and the distance of each carcass from the walls. */
export function buildPlanFigure(design) {
  const { room, modules } = design;
  const { bounds, roomShapes, entries } = buildPlanView(design, null);
  const [alongWidth, alongDepth] = partition(modules, ({ rotationDeg }) => rotationDeg % 180 === 0);
  const getRect = (module) => createItemProjector(PLAN_PROJECTION, module)(getCarcassBox(module));
  const levelsX = alongDepth.map(getRect).flatMap(({ minX, maxX }) => [minX, maxX]);
  const levelsY = alongWidth.map(getRect).flatMap(({ minY, maxY }) => [minY, maxY]);

  function listAnnotations(fontSizeMm) {
    const widthSpans = room.widthMm ? [[0, room.widthMm]] : [];
    const chains = [
      ...stackWidthChains(widthSpans, { y: bounds.minY, fontSizeMm }),
      buildWidthChain(levelsX.length > 0 ? [0, room.widthMm ?? 0, ...levelsX] : [], {
        y: bounds.maxY + fontSizeMm,
        fontSizeMm,
        isLabelBelow: true,
        keepsAllLabels: true,
      }),
    ];
    // Distances from the back wall run down the plan, so they are marked as negative heights.
    const depthsMm = [0, room.depthMm ?? 0, ...levelsY].map((depthMm) => 0 - depthMm);
    const { lines, labels } = markHeights(depthsMm, { bounds, chains, fontSizeMm });
    const dimensions = [
      ...chains,
      { lines, labels: labels.map((label) => ({ ...label, text: String(0 - label.heightMm) })) },
    ];
    const takenRects = listLabelRects(dimensions);
    return [
      ...dimensions,
      placeCallouts(modules.map(createPlanRequest), { fontSizeMm, takenRects }),
    ];
  }

  const itemShapes = entries.flatMap(({ item }) =>
    isObstacle(item) ? listObstaclePlanShapes(item) : listPlanShapes(item),
  );
  return { bounds, shapes: convertToMonochrome(roomShapes, itemShapes), listAnnotations };
}

/** Returns the [{ letter, obstacle }] of a wall, from left to right. */
export function listLetteredObstacles(design, wall) {
  const obstacles = listWallItems(design, wall).filter(isObstacle);
  return sortBy(obstacles, (obstacle) => listCarcassEnds(obstacle)[0]).map((obstacle, index) => ({
    letter: formatLetters(index),
    obstacle,
  }));
}

function createCrossShape({ minX, minY, maxX, maxY }) {
  return createLineShape([
    { x1: minX, y1: minY, x2: maxX, y2: maxY },
    { x1: minX, y1: maxY, x2: maxX, y2: minY },
  ]);
}

/**
 * Returns the elevation of a wall. Modules have their numbers and obstacles their letters, and a point
 * that needs one of cutOuts is crossed. What hangs is chained above, and what stands below.
 */
export function buildWallFigure(design, wall, cutOuts) {
  const { bounds, roomShapes, entries, dimensions } = buildWallView(design, wall);
  const { wallEndsX } = dimensions;
  const items = entries.map(({ item }) => item);
  const modules = items.filter((item) => !isObstacle(item));
  const getRect = (item) => entries.find((entry) => entry.item === item).rect;
  const [raisedItems, floorItems] = partition(
    sortBy(
      items.filter((item) => !isPoint(item)),
      isObstacle,
    ),
    isRaised,
  );
  const columnSpans = listSideViews(design, wall)
    .filter(({ item }) => isStructure(item) && !isRaised(item))
    .map(({ rect }) => [rect.minX, rect.maxX]);
  const upperSpans = [
    ...raisedItems.map(listCarcassEnds),
    ...(wallEndsX.length === 2 ? [wallEndsX] : []),
  ];
  const lowerSpans = [...floorItems.map(listCarcassEnds), ...columnSpans];
  const heightsMm = [0, ...dimensions.heightsMm, ...modules.map(({ yMm }) => yMm)];
  const createRequest = (item, text) => ({
    text,
    anchors: [getRectCenter(getRect(item))],
    mayCoverAnchor: !isPoint(item),
  });
  const requests = [
    ...modules.map((module) => createRequest(module, String(module.number))),
    ...listLetteredObstacles(design, wall).map(({ letter, obstacle }) =>
      createRequest(obstacle, letter),
    ),
  ];

  function listAnnotations(fontSizeMm) {
    const chainOptions = { endsX: wallEndsX, fontSizeMm };
    const chains = [
      ...stackWidthChains(upperSpans, { ...chainOptions, y: bounds.minY }),
      ...stackWidthChains(lowerSpans, { ...chainOptions, y: bounds.maxY, isBelow: true }),
    ];
    const marks = [...chains, markHeights(heightsMm, { bounds, chains, fontSizeMm })];
    const takenRects = [...listLabelRects(marks), ...items.filter(isPoint).map(getRect)];
    return [...marks, placeCallouts(requests, { fontSizeMm, takenRects })];
  }

  const itemShapes = items.flatMap((item) =>
    cutOuts.some(({ obstacle }) => obstacle === item)
      ? [createShape(getRect(item), WHITE), createCrossShape(getRect(item))]
      : buildModuleDrawing(item, { hasOwnFridge: hasOwnFridge(design, item) }).shapes,
  );
  return { bounds, shapes: convertToMonochrome(roomShapes, itemShapes), listAnnotations };
}
