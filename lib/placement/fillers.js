import { rebuildModule } from '../furniture/buildModuleParts';
import { changeOptions } from '../furniture/changeOptions';
import { findModule } from './designModules';
import { listTouchingObstacles } from './neighbours';
import { getAllowedPushMm } from './pushing';
import { replaceModule } from './replaceModule';
import { getSlotStartBox } from './slots';
import { getModuleWall, getSide, getWallBox, getWallSpace } from './walls';

/** The width of a filler that lets a door or drawer open beside a wall or a corner. */
export const FILLER_MM = 50;

/** Sliding doors, and drawers inside the carcass, need no room beside it. */
export function hasOutwardFront({ parts, depthMm }) {
  return parts.some(({ motion, zMm }) => motion && motion.axis !== 'x' && zMm >= depthMm);
}

function attachFiller(module, side) {
  return changeOptions(module, { [`${side}FillerMm`]: FILLER_MM });
}

export function removeFillers(module) {
  return changeOptions(module, { leftFillerMm: 0, rightFillerMm: 0 });
}

/** Returns module with a filler if slot starts at a blind corner of the adjoining wall. */
export function addCornerFiller(space, module, slot) {
  const startsAtCorner = listTouchingObstacles(
    space,
    getSlotStartBox(module, slot),
    -slot.direction,
  ).some(
    ({ module: other }) =>
      other.constructionOptions?.variant === 'blindCorner' &&
      other.rotationDeg !== module.rotationDeg,
  );
  const needsFiller = startsAtCorner && hasOutwardFront(module);
  return needsFiller ? attachFiller(module, getSide(-slot.direction)) : module;
}

/** Returns how much of growthMm module can gain by pushing its neighbours on both sides. */
function getAllowedGrowthMm(design, module, growthMm) {
  const space = getWallSpace(design, getModuleWall(module), module.id);
  const getPushMm = (direction) =>
    getAllowedPushMm(space, getWallBox(module), { axis: 'x', direction, distanceMm: growthMm });
  return Math.min(growthMm, getPushMm(-1) + getPushMm(1));
}

/**
 * Returns design with a filler on side ('left' or 'right') of a module. On a full wall, the module
 * is narrowed to make room.
 */
export function addFiller(design, moduleId, side) {
  const module = findModule(design, moduleId);
  const growthMm = Math.max(0, FILLER_MM - module.constructionOptions[`${side}FillerMm`]);
  const missingMm = growthMm - getAllowedGrowthMm(design, module, growthMm);
  const narrowedModule = rebuildModule(module, { widthMm: module.widthMm - missingMm });
  return replaceModule(design, attachFiller(narrowedModule, side));
}
