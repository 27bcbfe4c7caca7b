import filter from 'lodash/filter';
import maxBy from 'lodash/maxBy';
import { UserError } from '../../utils/UserError';
import { getModuleTraits } from '../furniture/traits';
import { isOverlapping, isOverlappingOnAxis } from '../geometry/boxes';
import { getNextModuleNumber } from '../rooms/design';
import { addClearances } from './clearances';
import { findItem, findModule, insertItem, setItems } from './designItems';
import { attemptEdit, finishEdit } from './finishEdit';
import { getAllowedPushMm, listPushedItems } from './pushing';
import { addNeededFillers, removeFillers, setFiller } from './sideParts';
import {
  findSlotBeside,
  fitIntoSlot,
  getSlotStartBox,
  listSlots,
  orientItem,
  removeHiddenCovers,
} from './slots';
import { findNearestFreeItem, getItemSpace, getSideGapMm, getWallSpace } from './space';
import { clearHobs, placeAbove, placeBelow, placeOverhead } from './stacking';
import { placeAtUsualPosition } from './usualPositions';
import {
  centerOn,
  getItemWall,
  getOuterWidthMm,
  getRunDirection,
  getSide,
  getWallBox,
  listRoomWalls,
  SIDE_DIRECTIONS,
} from './walls';

// In order of preference.
const POINT_TYPES_BY_FIXTURE = {
  sink: ['water', 'drain'],
  basin: ['drain', 'water'],
  cooktop: ['gas'],
};

// The functions that place a module return it followed by the items that it pushed.

/**
 * Returns placeInSpace(space) for the space that keeps module out of every clearance. If that is
 * refused, it may stand in the way of a front: the warning then offers a blind corner or a move.
 */
function placeOutsideClearances(design, space, module, placeInSpace) {
  return (
    attemptEdit(() => placeInSpace(addClearances(design, space, module))) ??
    placeInSpace(addClearances(design, space, module, { avoidsFronts: false }))
  );
}

/** Returns module in the first of slots that is wide enough, or else narrowed into the widest. */
function fitIntoBestSlot(space, module, slots, options) {
  const isWideEnough = (slot) =>
    slot.widthMm >= module.widthMm &&
    slot.widthMm >= getOuterWidthMm(removeHiddenCovers(space, module, slot));
  const slot = slots.find(isWideEnough) ?? maxBy(slots, 'widthMm');
  if (!slot) throw new UserError('design.errors.wallFull');
  return fitIntoSlot(space, removeHiddenCovers(space, module, slot), slot, options);
}

/** Returns a housing around a free-standing fridge of its wall, or null if none fits in it. */
function placeAroundFridge(space, module) {
  if (!getModuleTraits(module).isCenteredInSlot) return null;
  const fridge = space.occupants.find(
    ({ item }) => item.type === 'fridge' && item.rotationDeg === module.rotationDeg,
  );
  const housing = fridge && findNearestFreeItem(space, centerOn(module, fridge.box));
  return housing && isOverlapping(getWallBox(housing), fridge.box) ? housing : null;
}

/** Returns a module with a sink or cooktop moved onto the point that serves it, if that is free. */
function moveToServicePoint(design, space, module) {
  const pointTypes = POINT_TYPES_BY_FIXTURE[getModuleTraits(module).fixtureType] ?? [];
  const { rotationDeg } = module;
  const [point] = pointTypes.flatMap((type) => filter(design.obstacles, { type, rotationDeg }));
  const isAtPoint = (placed) =>
    placed && isOverlappingOnAxis(getWallBox(placed), getWallBox(point), 'x');
  if (!point) return module;
  // A gap in a run is worse than a point off its centre.
  if (getModuleTraits(module).runGroup && isAtPoint(module)) return module;
  const movedModule = findNearestFreeItem(space, centerOn(module, getWallBox(point)));
  return isAtPoint(movedModule) ? movedModule : module;
}

function placeInFirstSlot(design, space, newModule, options) {
  const anchoredItems = options.canAdapt && placeAtUsualPosition(design, space, newModule);
  if (anchoredItems) return anchoredItems;

  const module = orientItem(space, newModule);
  const placeInSpace = (clearSpace) =>
    moveToServicePoint(
      design,
      clearSpace,
      fitIntoBestSlot(clearSpace, module, listSlots(clearSpace, module), options),
    );
  return [
    (options.canAdapt && placeOverhead(design, space, newModule)) ||
      placeAroundFridge(space, module) ||
      placeOutsideClearances(design, space, module, placeInSpace),
  ];
}

/** Inserts a module by pushing the run ahead of it and, once that is blocked, the run behind it. */
function insertAtSlot(space, coveredModule, slot, options) {
  if (getModuleTraits(coveredModule).isCenteredInSlot) {
    return [fitIntoSlot(space, coveredModule, slot, options)];
  }
  const { start, direction } = slot;
  const startBox = getSlotStartBox(coveredModule, slot);
  const limitPush = (pushDirection, distanceMm) => {
    const push = { axis: 'x', direction: pushDirection, distanceMm };
    return { ...push, distanceMm: getAllowedPushMm(space, startBox, push) };
  };

  const module = removeHiddenCovers(space, coveredModule, slot);
  const pushAhead = limitPush(direction, getOuterWidthMm(module));
  const pushBehind = limitPush(-direction, getOuterWidthMm(module) - pushAhead.distanceMm);
  const openedSlot = {
    start: start - direction * pushBehind.distanceMm,
    direction,
    widthMm: pushAhead.distanceMm + pushBehind.distanceMm,
  };
  return [
    fitIntoSlot(space, module, openedSlot, options),
    ...listPushedItems(space, startBox, pushAhead),
    ...listPushedItems(space, startBox, pushBehind),
  ];
}

/** Places a module next to neighbour or, if an obstacle leaves no space there, beyond that. */
function placeBeside(design, space, newModule, { neighbour, side, ...options }) {
  const module = orientItem(space, newModule, getWallBox(neighbour).minZ);
  const direction = SIDE_DIRECTIONS[side];

  function placeBeyond(clearSpace, { start }) {
    const slots = listSlots(clearSpace, module, direction).filter(
      (slot) => direction * (slot.start - start) > 0,
    );
    return [fitIntoBestSlot(clearSpace, module, slots, options)];
  }

  return placeOutsideClearances(design, space, module, (clearSpace) => {
    const slot = findSlotBeside(clearSpace, module, neighbour, direction);
    try {
      return insertAtSlot(clearSpace, module, slot, options);
    } catch (error) {
      const items = error instanceof UserError && attemptEdit(() => placeBeyond(clearSpace, slot));
      if (!items || getModuleTraits(module).isCenteredInSlot) throw error;
      return items;
    }
  });
}

function placeInFront(design, space, newModule, { neighbour }) {
  const neighbourBox = getWallBox(neighbour);
  const module = orientItem(space, newModule, neighbourBox.maxZ);
  const placedModule = findNearestFreeItem(space, centerOn(module, neighbourBox));
  if (!placedModule || getWallBox(module).minZ < neighbourBox.maxZ) {
    throw new UserError('design.errors.noSpaceInFront');
  }
  return [placedModule];
}

const PLACERS_BY_SIDE = {
  left: placeBeside,
  right: placeBeside,
  front: placeInFront,
  above: (...parameters) => [placeAbove(...parameters)],
  below: (...parameters) => [placeBelow(...parameters)],
};

/**
 * Returns design with module as its last one, or throws a UserError. With side, a key of
 * PLACERS_BY_SIDE, it goes next to the item neighbourId; without, to the first free position on
 * wall. Unless canAdapt is false, it is narrowed where it is too wide. fillsToCeiling applies to
 * 'above'.
 */
export function addModule(
  design,
  module,
  { wall = 'back', side, neighbourId, canAdapt = true, fillsToCeiling = false } = {},
) {
  const neighbour = side && findItem(design, neighbourId);
  const space = getWallSpace(design, side ? getItemWall(neighbour) : wall);
  const placeModule = side ? PLACERS_BY_SIDE[side] : placeInFirstSlot;
  const [placedModule, ...pushedItems] = placeModule(
    design,
    space,
    { ...module, number: getNextModuleNumber(design) },
    { neighbour, side, canAdapt, fillsToCeiling },
  );
  const nextDesign = finishEdit(design, insertItem(setItems(design, pushedItems), placedModule));
  return clearHobs(nextDesign, module.id);
}

/** addModule that leaves fillers only where they are needed: none behind it, one in its corner. */
export function addFittedModule(design, module, placement) {
  const neighbour = findModule(design, placement.neighbourId);
  const direction = SIDE_DIRECTIONS[placement.side];
  const openedDesign =
    neighbour && direction ? setItems(design, [setFiller(neighbour, direction, 0)]) : design;
  return addNeededFillers(addModule(openedDesign, module, placement), module.id);
}

/** Returns design with a copy of a module beside it, on a side that has space if possible. */
export function duplicateModule(design, moduleId, copyId) {
  const module = findModule(design, moduleId);
  const space = addClearances(design, getItemSpace(design, module), module, {
    avoidsFronts: false,
  });
  const copy = { ...removeFillers(module), id: copyId };
  const hasFreeSpace = (direction) =>
    getSideGapMm(space, getWallBox(module), direction) >= getOuterWidthMm(copy);
  const runDirection = getRunDirection(space.wall);
  const side = getSide([runDirection, -runDirection].find(hasFreeSpace) ?? runDirection);
  return addFittedModule(design, copy, { side, neighbourId: moduleId, canAdapt: false });
}

/** Returns design with a copy of a module from another room, on the first wall that has space. */
export function addModuleCopy(design, module, copyId) {
  const copy = { ...removeFillers(module), id: copyId };
  const addToWall = (wall) => addFittedModule(design, copy, { wall, canAdapt: false });
  const walls = listRoomWalls(design.room);
  return addToWall(walls.find((wall) => attemptEdit(() => addToWall(wall))) ?? walls[0]);
}
