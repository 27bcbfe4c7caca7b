import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { MAX_MODULE_COUNT } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from '../furniture/buildModuleParts';
import { getCenter, translateBox } from '../geometry/boxes';
import { findModule, setModules } from './designModules';
import { addCornerFiller, removeFillers } from './fillers';
import { findNearestFreeBox, moveIntoRoom } from './freeSpace';
import { getSideGapMm, getWallGapMm } from './neighbours';
import { getAllowedPushMm, listPushedModules } from './pushing';
import {
  findSlotBeside,
  fitIntoSlot,
  getOuterWidthMm,
  getSlotStartBox,
  listSlots,
  removeHiddenCovers,
} from './slots';
import {
  getModuleWall,
  getRunDirection,
  getSide,
  getWallBox,
  getWallSpace,
  SIDE_DIRECTIONS,
  translateOnWall,
  WALL_ROTATIONS,
} from './walls';

// The functions that place a module return it followed by the modules that it pushed.

/** Returns module facing away from the wall, with its back at backZ if the room allows it. */
function orientModule({ wall, roomBox }, module, backZ) {
  const rotatedModule = { ...module, rotationDeg: WALL_ROTATIONS[wall] };
  const box = getWallBox(rotatedModule);
  const { minY, minZ } = moveIntoRoom(translateBox(box, { z: backZ - box.minZ }), roomBox, [
    'y',
    'z',
  ]);
  return translateOnWall(rotatedModule, { y: minY - box.minY, z: minZ - box.minZ });
}

function placeInFirstSlot(space, newModule, options) {
  if (!Number.isFinite(space.roomBox.minZ)) throw new UserError('design.errors.noWall');
  const module = orientModule(space, newModule, space.roomBox.minZ);
  const slots = listSlots(space, module);
  const adaptSides = (slot) =>
    addCornerFiller(space, removeHiddenCovers(space, module, slot), slot);
  const isWideEnough = (slot) =>
    slot.widthMm >= module.widthMm && slot.widthMm >= getOuterWidthMm(adaptSides(slot));
  const slot = slots.find(isWideEnough) ?? maxBy(slots, 'widthMm');
  if (!slot) throw new UserError('design.errors.wallFull');
  return [fitIntoSlot(adaptSides(slot), slot, options)];
}

/** Inserts a module by pushing the run ahead of it and, once that is blocked, the run behind it. */
function insertAtSlot(space, coveredModule, slot, options) {
  const { start, direction } = slot;
  const startBox = getSlotStartBox(coveredModule, slot);
  const limitPush = (pushDirection, distanceMm) => {
    const push = { axis: 'x', direction: pushDirection, distanceMm };
    return { ...push, distanceMm: getAllowedPushMm(space, startBox, push) };
  };

  const module = removeHiddenCovers(space, coveredModule, slot);
  const pushAhead = limitPush(direction, getOuterWidthMm(module));
  const pushBehind = limitPush(-direction, getOuterWidthMm(module) - pushAhead.distanceMm);
  const widthMm = pushAhead.distanceMm + pushBehind.distanceMm;
  return [
    fitIntoSlot(
      module,
      { start: start - direction * pushBehind.distanceMm, direction, widthMm },
      options,
    ),
    ...listPushedModules(space, startBox, pushAhead),
    ...listPushedModules(space, startBox, pushBehind),
  ];
}

function placeBeside(space, newModule, { neighbour, side, ...options }) {
  const module = orientModule(space, newModule, getWallBox(neighbour).minZ);
  const slot = findSlotBeside(space, module, neighbour, SIDE_DIRECTIONS[side]);
  return module.kind === 'fridge'
    ? [fitIntoSlot(module, slot, options)]
    : insertAtSlot(space, module, slot, options);
}

function placeInFront(space, newModule, { neighbour }) {
  const neighbourBox = getWallBox(neighbour);
  const module = orientModule(space, newModule, neighbourBox.maxZ);
  const box = getWallBox(module);
  const centeredBox = translateBox(box, {
    x: Math.round(getCenter(neighbourBox, 'x') - getCenter(box, 'x')),
  });
  const freeBox = findNearestFreeBox(space, centeredBox, ['x']);
  if (!freeBox || box.minZ < neighbourBox.maxZ) throw new UserError('design.errors.noRoomInFront');
  return [translateOnWall(module, { x: freeBox.minX - box.minX })];
}

/** Returns a blind corner with its blind end towards the nearer side wall. */
function orientBlindCorner(space, module) {
  if (module.constructionOptions.variant !== 'blindCorner') return module;
  const direction = minBy([-1, 1], (side) => getWallGapMm(space, getWallBox(module), side));
  return rebuildModule(module, { constructionOptions: { blindSide: getSide(direction) } });
}

const PLACERS_BY_SIDE = { left: placeBeside, right: placeBeside, front: placeInFront };

/**
 * Returns design with module as its last one, or throws a UserError. With side ('left', 'right' or
 * 'front') it goes next to the module neighbourId; without, to the first free position on wall.
 * Unless canAdapt is false, it is narrowed where it is too wide, and a blind corner is mirrored.
 */
export function addModule(
  design,
  module,
  { wall = 'back', side, neighbourId, canAdapt = true } = {},
) {
  if (design.modules.length >= MAX_MODULE_COUNT) {
    throw new UserError('design.errors.moduleLimit', { maxCount: MAX_MODULE_COUNT });
  }
  const number = Math.max(0, ...design.modules.map((other) => other.number)) + 1;
  const neighbour = side && findModule(design, neighbourId);
  const space = getWallSpace(design, side ? getModuleWall(neighbour) : wall);
  const placeModule = side ? PLACERS_BY_SIDE[side] : placeInFirstSlot;
  const [placedModule, ...pushedModules] = placeModule(
    space,
    { ...module, number },
    { neighbour, side, canAdapt },
  );
  const addedModule = canAdapt ? orientBlindCorner(space, placedModule) : placedModule;
  return { ...design, modules: [...setModules(design, pushedModules).modules, addedModule] };
}

/**
 * Returns design with a copy of a module beside it, on a side that has room if possible. The copy
 * has no fillers, because they belong to the end of a run.
 */
export function duplicateModule(design, moduleId, copyId) {
  const module = findModule(design, moduleId);
  const space = getWallSpace(design, getModuleWall(module), moduleId);
  const copy = { ...removeFillers(module), id: copyId };
  const hasFreeSpace = (direction) =>
    getSideGapMm(space, getWallBox(module), direction) >= getOuterWidthMm(copy);
  const runDirection = getRunDirection(space.wall);
  const side = getSide([runDirection, -runDirection].find(hasFreeSpace) ?? runDirection);
  return addModule(design, copy, { side, neighbourId: moduleId, canAdapt: false });
}
