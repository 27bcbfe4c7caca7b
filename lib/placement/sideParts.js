// The covers and fillers beside a carcass: where they are needed, and the edits that fit them.
import { rebuildModule } from '../furniture/buildModuleParts';
import { changeOptions } from '../furniture/changeOptions';
import { isFrontPart } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import {
  extendBox,
  getFace,
  getGap,
  getLength,
  getRange,
  isOverlapping,
  isOverlappingOnAxis,
  setRange,
} from '../geometry/boxes';
import { subtractBoxes } from '../geometry/boxSets';
import { getSurfaceKey } from '../materials/surfaces';
import { isObstacle, isStructure } from '../rooms/obstacleTypes';
import { addClearances } from './clearances';
import { findModule } from './designItems';
import { attemptEdit } from './finishEdit';
import { getCarcassBox, memoizeByParts } from './moduleBox';
import { getAllowedPushMm } from './pushing';
import { replaceItem } from './replaceItem';
import {
  getItemSpace,
  getSideGapMm,
  getWallGapMm,
  getWallSpace,
  listTouchingOccupants,
} from './space';
import {
  alignFace,
  getItemWall,
  getOuterWidthMm,
  getSide,
  getWallBox,
  getWallCarcassBox,
  WALL_ROTATIONS,
} from './walls';

/** The width of a filler that lets a door or drawer open beside a wall or a corner. */
export const FILLER_MM = 50;
// A door or drawer needs this much beside it to clear a wall and its trim.
export const MIN_FRONT_GAP_MM = 30;
// A side does not show through a narrower gap, nor as a narrower strip beside a smaller neighbour.
const MIN_VISIBLE_MM = 110;

export function hasCover(module, direction) {
  return module[`${getSide(direction)}Cover`];
}

export function setCover(module, direction, isCovered) {
  return hasCover(module, direction) === isCovered
    ? module
    : changeOptions(module, { [`${getSide(direction)}Cover`]: isCovered });
}

export function getFillerMm(module, direction) {
  return module.constructionOptions[`${getSide(direction)}FillerMm`];
}

export function setFiller(module, direction, fillerMm) {
  return getFillerMm(module, direction) === fillerMm
    ? module
    : changeOptions(module, { [`${getSide(direction)}FillerMm`]: fillerMm });
}

export function removeFillers(module) {
  return changeOptions(module, { leftFillerMm: 0, rightFillerMm: 0 });
}

/** A side is not free against a wall, a neighbour's cover, or a neighbour that hides its height. */
export function isSideFree(space, box, direction) {
  const isHiding = ({ item, box: other }) =>
    !isObstacle(item) &&
    ((other.minY <= box.minY && other.maxY >= box.maxY) ||
      (item.rotationDeg === WALL_ROTATIONS[space.wall] && hasCover(item, -direction)));
  const isWall = ({ item, box: other }) => isStructure(item) && other.maxZ >= box.maxZ;
  return (
    getWallGapMm(space, box, direction) > 0 &&
    !listTouchingOccupants(space, box, direction).some(
      (occupant) => !occupant.isClearance && (isHiding(occupant) || isWall(occupant)),
    )
  );
}

/**
 * Returns whether box, a part of module, is within MIN_FRONT_GAP_MM of a wall in direction. A column
 * or the adjoining run counts as one if it reaches past the front of module.
 */
export function isInCorner(space, module, box, direction) {
  const frontZ = getWallBox(module).maxZ;
  const isTooNear = (gapMm) => gapMm >= 0 && gapMm < MIN_FRONT_GAP_MM;
  return (
    isTooNear(getWallGapMm(space, box, direction)) ||
    space.occupants.some(
      ({ item, box: other }) =>
        other.minZ <= frontZ &&
        other.maxZ > frontZ &&
        (item.rotationDeg !== module.rotationDeg || isStructure(item)) &&
        isOverlappingOnAxis(box, other, 'y') &&
        isTooNear(getGap(box, other, 'x', direction)),
    )
  );
}

/** Sliding doors, and drawers inside the carcass, need no space beside it. */
const listOutwardFrontBoxes = memoizeByParts(({ parts, depthMm }) =>
  parts
    .filter(({ motion, zMm }) => motion && motion.axis !== 'x' && zMm >= depthMm)
    .map(getPartBox),
);

/** Returns whether a door or drawer of module opens against a wall or corner in direction. */
export function needsFiller(space, module, direction) {
  const sideX = getFace(getCarcassBox(module), 'x', direction);
  return (
    isInCorner(space, module, getWallCarcassBox(module), direction) &&
    listOutwardFrontBoxes(module).some(
      (box) => Math.abs(getFace(box, 'x', direction) - sideX) < MIN_FRONT_GAP_MM,
    )
  );
}

/** Returns, by direction, whether a cabinet's outer side differs from the surface of its fronts. */
const findContrastingSides = memoizeByParts((module) => {
  const { frontFinish: finish, frontDecor: decor } = module.constructionOptions;
  const sideBoxes = module.parts
    .filter((part) => part.role === 'side')
    .filter((part) => getSurfaceKey(part) !== getSurfaceKey({ finish, decor }))
    .map(getPartBox);
  const hasFronts = module.parts.some(isFrontPart);
  return {
    left: hasFronts && sideBoxes.some((box) => box.minX === 0),
    right: hasFronts && sideBoxes.some((box) => box.maxX === module.widthMm),
  };
});

export function isSideExposed(space, module, direction) {
  const box = getWallCarcassBox(module);
  if (getWallGapMm(space, box, direction) < MIN_VISIBLE_MM) return false;
  const nearBox = extendBox(box, 'x', direction, MIN_VISIBLE_MM);
  const hiddenBoxes = space.occupants
    .filter((other) => other.item !== module && isOverlapping(nearBox, other.box))
    .map((other) => setRange(other.box, 'x', getRange(box, 'x')));
  return subtractBoxes(box, hiddenBoxes).some(
    (strip) => Math.min(getLength(strip, 'y'), getLength(strip, 'z')) >= MIN_VISIBLE_MM,
  );
}

/** Returns whether a side of module that does not match its fronts shows in direction. */
export function needsCover(space, module, direction) {
  return (
    findContrastingSides(module)[getSide(direction)] &&
    !hasCover(module, direction) &&
    getFillerMm(module, direction) === 0 &&
    isSideExposed(space, module, direction)
  );
}

/**
 * Returns design with changedModule, which has a new part on its side in direction. It pushes its
 * run to make space, though into no clearance, and is narrowed by what is still missing.
 */
function fitSidePart(design, changedModule, direction) {
  const module = findModule(design, changedModule.id);
  const box = getWallBox(module);
  const space = addClearances(design, getItemSpace(design, module), module);
  const getPushMm = (pushDirection, distanceMm) =>
    getAllowedPushMm(space, box, { axis: 'x', direction: pushDirection, distanceMm });
  const growthMm = getOuterWidthMm(changedModule) - getOuterWidthMm(module);
  const outwardMm = getPushMm(direction, growthMm);
  const missingMm = growthMm - outwardMm - getPushMm(-direction, growthMm - outwardMm);
  const fittedModule =
    missingMm > 0
      ? rebuildModule(changedModule, { widthMm: module.widthMm - missingMm })
      : changedModule;
  const faceX = getFace(box, 'x', direction) + direction * outwardMm;
  return replaceItem(design, alignFace(fittedModule, direction, faceX));
}

/** The filler replaces a cover on that side, which it would hide. */
export function addFiller(design, moduleId, direction) {
  const module = setCover(findModule(design, moduleId), direction, false);
  return fitSidePart(design, setFiller(module, direction, FILLER_MM), direction);
}

export function addCover(design, moduleId, direction) {
  return fitSidePart(design, setCover(findModule(design, moduleId), direction, true), direction);
}

/** Returns design with the fillers that a module needs, as far as there is space for them. */
export function addNeededFillers(design, moduleId) {
  const module = findModule(design, moduleId);
  const space = getWallSpace(design, getItemWall(module), module);
  const direction = [-1, 1].find((side) => needsFiller(space, module, side));
  const filledDesign = direction && attemptEdit(() => addFiller(design, moduleId, direction));
  if (!filledDesign) return design;
  const isNarrowed = findModule(filledDesign, moduleId).widthMm < module.widthMm;
  if (isNarrowed && getModuleTraits(module).isCenteredInSlot) return design;
  // The first filler may have moved the other side into a corner.
  return getFillerMm(module, direction) === 0
    ? addNeededFillers(filledDesign, moduleId)
    : filledDesign;
}

/**
 * Returns movedModule without a filler that stood in a corner in design and no longer does. The
 * carcass takes the filler's position unless its other side touches something.
 */
export function removeUnneededFillers(design, movedModule) {
  const module = findModule(design, movedModule.id);
  const isFillerInCorner = (placed, direction) =>
    isInCorner(getItemSpace(design, placed), placed, getWallBox(placed), direction);
  return [-1, 1]
    .filter((direction) => getFillerMm(module, direction) > 0)
    .filter((side) => isFillerInCorner(module, side) && !isFillerInCorner(movedModule, side))
    .reduce((result, direction) => {
      const box = getWallBox(result);
      const moduleWithoutFiller = setFiller(result, direction, 0);
      const isTouching = getSideGapMm(getItemSpace(design, result), box, -direction) === 0;
      return isTouching
        ? moduleWithoutFiller
        : alignFace(moduleWithoutFiller, direction, getFace(box, 'x', direction));
    }, movedModule);
}
