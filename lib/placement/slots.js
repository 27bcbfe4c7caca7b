// A slot is free width along a wall, over the whole height and depth of a module: { start,
// direction, widthMm }. It runs from the x coordinate start, and widthMm is Infinity if it is open.
import { UserError } from '../../utils/UserError';
import { getThicknessField } from '../furniture/builders/buildBody';
import { rebuildModule } from '../furniture/buildModuleParts';
import { findMinimumMm } from '../furniture/minimumSize';
import { getModuleTraits } from '../furniture/traits';
import { extendBox, getFace, getLength, isInPath, setRange, translateBox } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { isObstacle } from '../rooms/obstacleTypes';
import { createInsufficientSpaceError } from './replaceItem';
import { isSideFree, setCover } from './sideParts';
import { getSideGapMm, listFreeRanges, listTouchingOccupants, moveIntoRoom } from './space';
import {
  alignFace,
  getOuterWidthMm,
  getRunDirection,
  getWallBox,
  translateOnWall,
  WALL_ROTATIONS,
} from './walls';

// A module is made smaller to fit only down to this share of its size.
const MIN_SHRINKING_RATIO = 0.5;

/** Returns whether module is still useful, and can be built, with field reduced to sizeMm. */
export function canShrinkTo(module, field, sizeMm) {
  if (sizeMm >= module[field]) return true;
  return (
    field !== getThicknessField(module.constructionOptions) &&
    sizeMm >= module[field] * MIN_SHRINKING_RATIO &&
    sizeMm >= findMinimumMm(module, field)
  );
}

/**
 * Returns item facing away from the wall of space, below the ceiling, with its back at backZ if the
 * room allows it. Throws a UserError if there is no such wall, or the room is too shallow.
 */
export function orientItem({ wall, roomBox }, item, backZ = roomBox.minZ) {
  if (!Number.isFinite(backZ)) throw new UserError('design.errors.noWall');
  const rotatedItem = { ...item, rotationDeg: WALL_ROTATIONS[wall] };
  const box = getWallBox(rotatedItem);
  if (getLength(box, 'z') > getLength(roomBox, 'z')) {
    throw createInsufficientSpaceError(rotatedItem, 'z', getLength(roomBox, 'z'));
  }
  const wallBox = translateBox(box, { z: backZ - box.minZ });
  const { minY, minZ } = moveIntoRoom(wallBox, roomBox, ['y', 'z']);
  return translateOnWall(rotatedItem, { y: minY - box.minY, z: minZ - box.minZ });
}

/** Returns the box, of no width, where module would start in slot. */
export function getSlotStartBox(module, { start }) {
  return setRange(getWallBox(module), 'x', { min: start, max: start });
}

/** Returns the slots for item in direction, which by default leads from where a run starts. */
export function listSlots(space, item, direction = getRunDirection(space.wall)) {
  const slots = listFreeRanges(space, getWallBox(item), 'x').map((range) => ({
    start: direction > 0 ? range.min : range.max,
    direction,
    widthMm: getRangeLength(range),
  }));
  return direction > 0 ? slots : slots.reverse();
}

/** Returns the slot beside neighbour, past anything above or below it that reaches further. */
export function findSlotBeside(space, module, neighbour, direction) {
  const moduleBox = getWallBox(module);
  const boxesInPath = space.occupants
    .map(({ box }) => box)
    .filter((box) => isInPath(moduleBox, box, 'x'));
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

/** Returns a module that shares covers without those on the sides that are not free in slot. */
export function removeHiddenCovers(space, module, slot) {
  if (!getModuleTraits(module).sharesCovers) return module;
  const { direction, widthMm } = slot;
  const startBox = getSlotStartBox(module, slot);
  const startModule = isSideFree(space, startBox, -direction)
    ? module
    : setCover(module, -direction, false);
  const isEndFree =
    getOuterWidthMm(startModule) < widthMm ||
    isSideFree(space, extendBox(startBox, 'x', direction, widthMm), direction);
  return isEndFree ? startModule : setCover(startModule, direction, false);
}

/** Returns the error for an item that is wider than slot. It names what ends or starts slot. */
export function createNarrowSlotError(space, item, slot) {
  const { direction, widthMm } = slot;
  const slotBox = extendBox(getSlotStartBox(item, slot), 'x', direction, widthMm);
  const items = [direction, -direction]
    .flatMap((side) => listTouchingOccupants(space, slotBox, side))
    .map((occupant) => occupant.item);
  return createInsufficientSpaceError(item, 'x', widthMm, items.find(isObstacle) ?? items[0]);
}

/** Returns module no wider than slot, narrowed if canAdapt allows it, or throws a UserError. */
function fitWidth(space, module, slot, { canAdapt }) {
  const freeMm = slot.widthMm;
  const neededMm = getOuterWidthMm(module);
  if (neededMm <= freeMm) return module;
  if (getModuleTraits(module).isCenteredInSlot) {
    throw new UserError('design.errors.fridgeSlot', { neededMm, freeMm });
  }
  const widthMm = module.widthMm - (neededMm - freeMm);
  if (!canAdapt || !canShrinkTo(module, 'widthMm', widthMm)) {
    throw createNarrowSlotError(space, module, slot);
  }
  return rebuildModule(module, { widthMm });
}

/** Returns a module at the start of slot. A fridge housing is centred if the slot has two ends. */
export function fitIntoSlot(space, fullModule, slot, options) {
  const { start, direction, widthMm } = slot;
  const module = fitWidth(space, fullModule, slot, options);
  const isCentered = getModuleTraits(module).isCenteredInSlot && Number.isFinite(widthMm);
  const marginMm = isCentered ? Math.floor((widthMm - getOuterWidthMm(module)) / 2) : 0;
  return alignFace(module, -direction, start + direction * marginMm);
}
