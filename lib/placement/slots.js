// A slot is free width along a wall, over the whole height and depth of a module: { start,
// direction, widthMm }. It runs from the x coordinate start, and widthMm is Infinity if it is open.
import { UserError } from '../../utils/UserError';
import { rebuildModule } from '../furniture/buildModuleParts';
import { findMinimumMm } from '../furniture/minimumSize';
import { extendBox, getFace, getLength, isInPath, setRange } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { COVERED_KINDS, isSideFree, removeCover } from './covers';
import { listFreeRanges } from './freeSpace';
import { getSideGapMm } from './neighbours';
import { createInsufficientSpaceError } from './replaceModule';
import { getRunDirection, getWallBox, translateOnWall } from './walls';

// A module is narrowed to fit a slot only down to this share of its width.
const MIN_NARROWING_RATIO = 0.5;

export function getOuterWidthMm(module) {
  return getLength(getWallBox(module), 'x');
}

/** Returns the box, of no width, where module would start in slot. */
export function getSlotStartBox(module, { start }) {
  return setRange(getWallBox(module), 'x', { min: start, max: start });
}

/** Returns the slots for module, in order from the corner where a run starts. */
export function listSlots(space, module) {
  const direction = getRunDirection(space.wall);
  const slots = listFreeRanges(space, getWallBox(module), 'x').map((range) => ({
    start: direction > 0 ? range.min : range.max,
    direction,
    widthMm: getRangeLength(range),
  }));
  return direction > 0 ? slots : slots.reverse();
}

/** Returns the slot beside neighbour, past any module above or below it that reaches further. */
export function findSlotBeside(space, module, neighbour, direction) {
  const boxesInPath = space.obstacles
    .map(({ box }) => box)
    .filter((box) => isInPath(getWallBox(module), box, 'x'));
  const findBoxAcross = (x) => boxesInPath.find((box) => box.minX < x && x < box.maxX);

  let start = getFace(getWallBox(neighbour), 'x', direction);
  for (let box = findBoxAcross(start); box; box = findBoxAcross(start)) {
    start = getFace(box, 'x', direction);
  }
  return {
    start,
    direction,
    widthMm: getSideGapMm(space, getSlotStartBox(module, { start }), direction),
  };
}

/** Returns a tower or wardrobe without its covers on the sides that are not free in slot. */
export function removeHiddenCovers(space, module, slot) {
  if (!COVERED_KINDS.includes(module.kind)) return module;
  const { direction, widthMm } = slot;
  const startBox = getSlotStartBox(module, slot);
  const startModule = isSideFree(space, startBox, -direction)
    ? module
    : removeCover(module, -direction);
  const isEndFree =
    getOuterWidthMm(startModule) < widthMm ||
    isSideFree(space, extendBox(startBox, 'x', direction, widthMm), direction);
  return isEndFree ? startModule : removeCover(startModule, direction);
}

/**
 * Returns module at most freeMm wide, narrowed if canAdapt allows it. Otherwise throws a UserError.
 */
function fitWidth(module, freeMm, { canAdapt }) {
  const neededMm = getOuterWidthMm(module);
  if (neededMm <= freeMm) return module;
  if (module.kind === 'fridge')
    throw new UserError('design.errors.fridgeSlot', { neededMm, freeMm });

  const widthMm = module.widthMm - (neededMm - freeMm);
  const isUsable =
    canAdapt &&
    widthMm >= module.widthMm * MIN_NARROWING_RATIO &&
    widthMm >= findMinimumMm(module, 'widthMm');
  if (!isUsable) throw createInsufficientSpaceError(module, 'x', freeMm);
  return rebuildModule(module, { widthMm });
}

/** Returns a module at the start of slot. A fridge housing is centred if the slot has two ends. */
export function fitIntoSlot(fullModule, { start, direction, widthMm }, options) {
  const module = fitWidth(fullModule, widthMm, options);
  const isCentered = module.kind === 'fridge' && Number.isFinite(widthMm);
  const marginMm = isCentered ? Math.floor((widthMm - getOuterWidthMm(module)) / 2) : 0;
  return translateOnWall(module, {
    x: start + direction * marginMm - getFace(getWallBox(module), 'x', -direction),
  });
}
