// What a touch means on a canvas. canvas is { view, selected, showsInteriors, scale }: an editor
// view, the selection as in handles.js or null, and the points per mm. Points are in content units.
import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import union from 'lodash/union';
import { isHeightAdjustable } from '../furniture/partEdits';
import { createMoveDrag } from '../placement/moveDrag';
import { createPartResizeDrag, createShelfDrag } from '../placement/partDrags';
import { createResizeDrag } from '../placement/resizeDrag';
import { getSelectedRect, listHandles } from './handles';
import { listFrontViewParts } from './moduleShapes';
import { containsPoint, getRectCenter } from './shapes';

// A board seen edge-on is a point or two wide, so it is touched as if it were this many points.
const MIN_TOUCH_SIZE = 20;

function enlargeForTouch({ minX, minY, maxX, maxY }, scale) {
  const marginX = Math.max(0, MIN_TOUCH_SIZE / scale - (maxX - minX)) / 2;
  const marginY = Math.max(0, MIN_TOUCH_SIZE / scale - (maxY - minY)) / 2;
  return { minX: minX - marginX, minY: minY - marginY, maxX: maxX + marginX, maxY: maxY + marginY };
}

function listPartTargets({ view, showsInteriors, scale }, module) {
  if (!view.wall) return [];
  return listFrontViewParts(module, { showsInteriors }).map((part) => ({
    part,
    rect: enlargeForTouch(getSelectedRect(view.projection, { module, part }), scale),
  }));
}

/** Returns the modules under point, nearest to the viewer first. */
function listModulesAt({ view, scale }, point) {
  return view.items
    .filter(({ rect }) => containsPoint(enlargeForTouch(rect, scale), point))
    .map(({ module }) => module)
    .reverse();
}

/**
 * Returns the selection { moduleId, partKey } that a tap makes, or null. A tap on the selected
 * module picks a part where its interior shows, and otherwise the next module underneath.
 * labelledModule is the module whose label is at point, if any.
 */
export function findTappedSelection(canvas, point, labelledModule) {
  const { selected, showsInteriors } = canvas;
  const modules = union(labelledModule ? [labelledModule] : [], listModulesAt(canvas, point));
  if (modules.length === 0) return null;

  const selectedIndex = modules.indexOf(selected?.module);
  if (selectedIndex >= 0 && (showsInteriors || selected.part)) {
    const target = findLast(listPartTargets(canvas, selected.module), ({ rect }) =>
      containsPoint(rect, point),
    );
    if (target) return { moduleId: selected.module.id, partKey: target.part.key };
  }
  return { moduleId: modules[(selectedIndex + 1) % modules.length].id, partKey: null };
}

/** Returns the rects in which one finger drags something instead of panning. */
export function listDragRects(canvas) {
  return [
    ...listHandles(canvas).map((handle) => handle.touchRect),
    ...canvas.view.items.map(({ rect }) => enlargeForTouch(rect, canvas.scale)),
  ];
}

function startHandleDrag(design, canvas, point) {
  const touchedHandles = listHandles(canvas).filter(({ touchRect }) =>
    containsPoint(touchRect, point),
  );
  const handle = minBy(touchedHandles, (touched) =>
    Math.hypot(touched.point.x - point.x, touched.point.y - point.y),
  );
  if (!handle) return null;
  const { module, part } = canvas.selected;
  const drag = part
    ? createPartResizeDrag(design, { moduleId: module.id, partKey: part.key }, handle.face.axis)
    : createResizeDrag(design, module.id, handle.face);
  return { ...drag, moduleId: module.id };
}

function findTouchedShelf(canvas, module, point) {
  const isDraggable = (part) =>
    isHeightAdjustable(part) &&
    (canvas.showsInteriors ||
      (module === canvas.selected?.module && part.key === canvas.selected.part?.key));
  const targets = listPartTargets(canvas, module).filter(
    ({ part, rect }) => isDraggable(part) && containsPoint(rect, point),
  );
  return minBy(targets, ({ rect }) => Math.abs(getRectCenter(rect).y - point.y))?.part;
}

function startModuleDrag(design, canvas, point, travel) {
  const modules = listModulesAt(canvas, point);
  const module = modules.find((touched) => touched === canvas.selected?.module) ?? modules[0];
  if (!module) return null;
  const shelf = Math.abs(travel.y) > Math.abs(travel.x) && findTouchedShelf(canvas, module, point);
  const drag = shelf
    ? createShelfDrag(design, { moduleId: module.id, partKey: shelf.key })
    : createMoveDrag(design, module.id, { isOnWall: Boolean(canvas.view.wall) });
  return { ...drag, moduleId: module.id };
}

/** Returns the drag, with its moduleId, of a finger that went down at point and moved by travel. */
export function startDrag(design, canvas, point, travel) {
  return startHandleDrag(design, canvas, point) ?? startModuleDrag(design, canvas, point, travel);
}
