// What a touch means on a canvas. canvas is { view, selected, showsInteriors, scale }: an editor
// view, the selection as in handles.js or null, and the points per mm. Points are in content units.
import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import union from 'lodash/union';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { isHeightAdjustable } from '../furniture/partEdits';
import { createMoveDrag } from '../placement/moveDrag';
import { createPartResizeDrag, createShelfDrag } from '../placement/partDrags';
import { createResizeDrag } from '../placement/resizeDrag';
import { isObstacle } from '../rooms/obstacleTypes';
import { getSelectedRect, listHandles } from './handles';
import { listFrontViewLayers } from './moduleShapes';
import { containsPoint, getRectCenter } from './shapes';

// A board seen edge-on is a point or two wide, so it is touched as if it were this many points.
const MIN_TOUCH_SIZE = 20;

function enlargeForTouch({ minX, minY, maxX, maxY }, scale, size = MIN_TOUCH_SIZE) {
  const marginX = Math.max(0, size / scale - (maxX - minX)) / 2;
  const marginY = Math.max(0, size / scale - (maxY - minY)) / 2;
  return { minX: minX - marginX, minY: minY - marginY, maxX: maxX + marginX, maxY: maxY + marginY };
}

function listPartTargets({ view, showsInteriors, scale }, item) {
  if (!view.wall || isObstacle(item)) return [];
  return listFrontViewLayers(item, { showsInteriors }).map(({ part }) => ({
    part,
    rect: enlargeForTouch(getSelectedRect(view.projection, { item, part }), scale),
  }));
}

/**
 * Returns the items under point, nearest to the viewer first. A small one, such as a socket, has a
 * whole touch target where nothing else is.
 */
function listItemsAt({ view, scale }, point) {
  const listWithin = (size) =>
    view.entries
      .filter(({ rect }) => containsPoint(enlargeForTouch(rect, scale, size), point))
      .map(({ item }) => item)
      .reverse();
  const items = listWithin(MIN_TOUCH_SIZE);
  return items.length > 0 ? items : listWithin(TOUCH_TARGET_SIZE);
}

/** Returns the editor's selection of a whole module or obstacle. */
export function createSelection(item) {
  return isObstacle(item) ? { obstacleId: item.id } : { moduleId: item.id, partKey: null };
}

/**
 * Returns the selection that a tap makes, or null. A tap on the selected item picks a part where its
 * interior shows, and otherwise the next item underneath. labelledItem is the item whose label is
 * at point, if any.
 */
export function findTappedSelection(canvas, point, labelledItem) {
  const { selected, showsInteriors } = canvas;
  const items = union(labelledItem ? [labelledItem] : [], listItemsAt(canvas, point));
  if (items.length === 0) return null;

  const selectedIndex = items.indexOf(selected?.item);
  if (selectedIndex >= 0 && (showsInteriors || selected.part)) {
    const target = findLast(listPartTargets(canvas, selected.item), ({ rect }) =>
      containsPoint(rect, point),
    );
    if (target) return { moduleId: selected.item.id, partKey: target.part.key };
  }
  return createSelection(items[(selectedIndex + 1) % items.length]);
}

/** Returns the rects in which one finger drags something instead of panning. */
export function listDragRects(canvas) {
  return [
    ...listHandles(canvas).map((handle) => handle.touchRect),
    ...canvas.view.entries.map(({ rect }) =>
      enlargeForTouch(rect, canvas.scale, TOUCH_TARGET_SIZE),
    ),
  ];
}

function findHandleDrag(design, canvas, point) {
  const touchedHandles = listHandles(canvas).filter(({ touchRect }) =>
    containsPoint(touchRect, point),
  );
  const handle = minBy(touchedHandles, (touched) =>
    Math.hypot(touched.point.x - point.x, touched.point.y - point.y),
  );
  if (!handle) return null;
  const { item, part } = canvas.selected;
  const drag = part
    ? createPartResizeDrag(design, { moduleId: item.id, partKey: part.key }, handle.face.axis)
    : createResizeDrag(design, item.id, handle.face);
  return { ...drag, item };
}

function findTouchedShelf(canvas, item, point) {
  const isDraggable = (part) =>
    isHeightAdjustable(part) &&
    (canvas.showsInteriors ||
      (item === canvas.selected?.item && part.key === canvas.selected.part?.key));
  const targets = listPartTargets(canvas, item).filter(
    ({ part, rect }) => isDraggable(part) && containsPoint(rect, point),
  );
  return minBy(targets, ({ rect }) => Math.abs(getRectCenter(rect).y - point.y))?.part;
}

/**
 * Returns the drags that a finger at point starts by moving { sideways, vertically }, or null. Each
 * also has its item.
 */
export function findDrags(design, canvas, point) {
  const handleDrag = findHandleDrag(design, canvas, point);
  if (handleDrag) return { sideways: handleDrag, vertically: handleDrag };

  const items = listItemsAt(canvas, point);
  const item = items.find((touched) => touched === canvas.selected?.item) ?? items[0];
  if (!item) return null;
  const moveDrag = createMoveDrag(design, item.id, { isOnWall: Boolean(canvas.view.wall) });
  const shelf = findTouchedShelf(canvas, item, point);
  const shelfDrag = shelf && createShelfDrag(design, { moduleId: item.id, partKey: shelf.key });
  return { sideways: { ...moveDrag, item }, vertically: { ...(shelfDrag ?? moveDrag), item } };
}
