// Placing a module above or below another item, and keeping modules clear of a hob.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from '../furniture/buildModuleParts';
import { changeOptions } from '../furniture/changeOptions';
import { canHaveBlindCorner, getModuleTraits, setBlindCorner } from '../furniture/traits';
import {
  getLength,
  getRange,
  isInPath,
  isInside,
  isOverlapping,
  setRange,
  translateBox,
} from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { isObstacle } from '../rooms/obstacleTypes';
import { addClearances, getAirGapClearance, listHobClearances } from './clearances';
import { describeBlocker, findItem, getMountingType, hasSupport } from './designItems';
import { attemptEdit } from './finishEdit';
import { listHollows } from './hollows';
import { convertToRoomBox, getItemBox, getModuleBox } from './moduleBox';
import { positionItem } from './moveItem';
import { createInsufficientSpaceError } from './replaceItem';
import { isStretchable, resizeItem, SIZE_FIELDS_BY_AXIS } from './resizeItem';
import { canShrinkTo, orientItem } from './slots';
import { findNearestFreeBox, findNearestFreeItem, listFreeRanges } from './space';
import {
  convertToWallBox,
  getItemWall,
  getWallBox,
  getWallCarcassBox,
  translateOnWall,
} from './walls';

// The top of something up to this height is worked on, so what goes above it keeps its own height.
const MAX_WORK_SURFACE_MM = 1000;
// A cabinet that starts this high is an overhead box, and also takes the depth of the one below.
const MIN_OVERHEAD_MM = 1900;
const SHELF_SPACING_MM = 300;
const MIN_SHORTENED_HEIGHT_MM = 300;

function hasBody(item, body) {
  return !isObstacle(item) && getModuleTraits(item).body === body;
}

function getSpacingMm(module, neighbour) {
  return hasBody(module, 'board') || hasBody(neighbour, 'board') ? SHELF_SPACING_MM : 0;
}

function getOuterHeightMm(module) {
  return getLength(getWallBox(module), 'y');
}

/** Returns module with the covers, fillers and blind corner of the cabinet that it continues. */
function matchSides(module, neighbour) {
  const sidedModule = changeOptions(module, {
    ...pick(neighbour, ['leftCover', 'rightCover']),
    ...pick(neighbour.constructionOptions, ['leftFillerMm', 'rightFillerMm']),
  });
  const { blindSide: side, adjoiningDepthMm } = getModuleTraits(neighbour);
  return side && canHaveBlindCorner(sidedModule)
    ? setBlindCorner(sidedModule, { side, adjoiningDepthMm })
    : sidedModule;
}

/** Returns the range of x that a module above or below neighbour takes. */
export function getMatchedRange({ wall, roomBox }, neighbour) {
  const box = isObstacle(neighbour)
    ? getAirGapClearance(neighbour, wall).box
    : getWallCarcassBox(neighbour);
  return { min: Math.max(box.minX, roomBox.minX), max: Math.min(box.maxX, roomBox.maxX) };
}

/** Returns module with the width of neighbour and in line with it, as far as the walls allow. */
function matchNeighbour(space, module, neighbour, { isStacked, isOverhead = false }) {
  const range = getMatchedRange(space, neighbour);
  const continuesCabinet = isStacked && hasBody(module, 'cabinet') && hasBody(neighbour, 'cabinet');
  const sizedModule = rebuildModule(module, {
    widthMm: isStretchable(module, 'x') ? getRangeLength(range) : module.widthMm,
    depthMm: continuesCabinet && isOverhead ? neighbour.depthMm : module.depthMm,
  });
  const matchedModule = continuesCabinet ? matchSides(sizedModule, neighbour) : sizedModule;
  const x = range.min - getWallCarcassBox(matchedModule).minX;
  const innerModule = findNearestFreeItem(
    { ...space, occupants: [] },
    translateOnWall(matchedModule, { x }),
  );
  if (!innerModule)
    throw createInsufficientSpaceError(matchedModule, 'x', getLength(space.roomBox, 'x'));
  return innerModule;
}

/**
 * Returns module in the first free height from startY in direction, shortened if it must be. With
 * fillsHeight it takes all of that height; with isAnchored it must start at startY.
 */
function fitIntoFreeHeight(space, module, { startY, direction, fillsHeight, isAnchored }) {
  const box = getWallBox(module);
  const limits = { ...space.roomBox, [direction > 0 ? 'minY' : 'maxY']: startY };
  const ranges = listFreeRanges({ ...space, roomBox: limits }, box, 'y').filter(
    (range) => !isAnchored || range.min === startY,
  );
  if (direction < 0) ranges.reverse();
  const getHeightMm = (range) => module.heightMm + getRangeLength(range) - getLength(box, 'y');
  const range = ranges.find((free) => canShrinkTo(module, 'heightMm', getHeightMm(free)));
  if (!range) {
    const occupantsAhead = space.occupants.filter((occupant) =>
      isOverlapping(setRange(box, 'y', getRange(limits, 'y')), occupant.box),
    );
    const blocker = minBy(occupantsAhead, (occupant) => direction * occupant.box.minY);
    const freeMm = Math.max(0, ...ranges.map(getRangeLength));
    throw createInsufficientSpaceError(module, 'y', freeMm, blocker?.item);
  }

  const isFilled = fillsHeight && Number.isFinite(range.max) && isStretchable(module, 'y');
  const heightMm = Math.min(getHeightMm(range), isFilled ? Infinity : module.heightMm);
  const sizedModule = rebuildModule(module, { heightMm });
  const minY = direction > 0 ? range.min : range.max - getOuterHeightMm(sizedModule);
  return translateOnWall(sizedModule, { y: minY - getWallBox(sizedModule).minY });
}

/** Returns a module on top of neighbour or, over a work surface, at its own usual height. */
export function placeAbove(design, space, newModule, { neighbour, fillsToCeiling }) {
  const { maxY, minZ } = getWallBox(neighbour);
  const moduleWithoutSupport = hasSupport(newModule)
    ? changeOptions(newModule, { support: 'none' })
    : newModule;
  const isStacked = maxY > MAX_WORK_SURFACE_MM || newModule.yMm <= maxY;
  const module = matchNeighbour(space, orientItem(space, moduleWithoutSupport, minZ), neighbour, {
    isStacked,
    isOverhead: maxY >= MIN_OVERHEAD_MM,
  });
  return fitIntoFreeHeight(addClearances(design, space, module, { avoidsFronts: false }), module, {
    startY: isStacked ? maxY + getSpacingMm(module, neighbour) : newModule.yMm,
    direction: 1,
    fillsHeight: fillsToCeiling,
  });
}

/** Returns the cabinets of wall that end high enough for an overhead box, from left to right. */
export function listHighCabinets(design, wall) {
  const modules = design.modules.filter(
    (module) =>
      getItemWall(module) === wall &&
      getModuleBox(module).maxY >= MIN_OVERHEAD_MM &&
      hasBody(module, 'cabinet'),
  );
  return sortBy(modules, (module) => getWallBox(module).minX);
}

/**
 * Returns an overhead box on the first high cabinet that has space for it. Any other module gives
 * null.
 */
export function placeOverhead(design, space, module) {
  if (module.yMm < MIN_OVERHEAD_MM) return null;
  for (const neighbour of listHighCabinets(design, space.wall)) {
    const placedModule =
      neighbour.yMm < MIN_OVERHEAD_MM &&
      attemptEdit(() => placeAbove(design, space, module, { neighbour }));
    if (placedModule && placedModule.yMm === getModuleBox(neighbour).maxY) return placedModule;
  }
  return null;
}

/** Returns module on the floor in hollowBox, at its right end or as near to that as is free. */
function placeInHollow(space, newModule, hollowBox, host) {
  const newBox = getWallBox(newModule);
  const size = Object.entries(SIZE_FIELDS_BY_AXIS).map(([axis, field]) => {
    const excessMm = Math.max(0, getLength(newBox, axis) - getLength(hollowBox, axis));
    if (!canShrinkTo(newModule, field, newModule[field] - excessMm)) {
      throw createInsufficientSpaceError(newModule, axis, getLength(hollowBox, axis), host);
    }
    return [field, newModule[field] - excessMm];
  });
  const module = rebuildModule(newModule, Object.fromEntries(size));
  const box = getWallBox(module);
  const offset = { x: hollowBox.maxX - box.maxX, z: hollowBox.maxZ - box.maxZ };
  const endBox = translateBox(box, offset);
  const freeBox = findNearestFreeBox(space, { item: module, box: endBox }, ['x']);
  if (!freeBox || !isInside(freeBox, hollowBox)) {
    const blocker = space.occupants.find(
      (occupant) => occupant.item !== host && isOverlapping(occupant.box, hollowBox),
    );
    throw new UserError('design.errors.overlap', describeBlocker(blocker?.item));
  }
  return translateOnWall(module, { ...offset, x: freeBox.minX - box.minX });
}

/**
 * Returns a module under neighbour. A floor module stands on the floor, in the hollow of neighbour
 * if that reaches the floor. Any other hangs from it or, if it is a work surface, at its own height.
 */
export function placeBelow(design, space, newModule, { neighbour }) {
  const { minY, minZ } = getWallBox(neighbour);
  const orientedModule = orientItem(space, newModule, minZ);
  const isOnFloor = getMountingType(newModule) === 'floor';
  const floorHollows = (isObstacle(neighbour) ? [] : listHollows(neighbour))
    .map((box) => convertToWallBox(convertToRoomBox(neighbour, box), space.wall))
    .filter((box) => box.minY === 0);
  if (isOnFloor && floorHollows.length > 0) {
    const hollowBox = maxBy(floorHollows, (box) => getLength(box, 'x'));
    return placeInHollow(space, orientedModule, hollowBox, neighbour);
  }

  const usualMaxY = getWallBox(orientedModule).maxY;
  const isStacked = !isOnFloor && (usualMaxY > MAX_WORK_SURFACE_MM || usualMaxY >= minY);
  const module = matchNeighbour(space, orientedModule, neighbour, { isStacked });
  return fitIntoFreeHeight(
    addClearances(design, space, module, { avoidsFronts: false }),
    module,
    isOnFloor
      ? { startY: 0, direction: 1, isAnchored: true }
      : { startY: isStacked ? minY - getSpacingMm(module, neighbour) : usualMaxY, direction: -1 },
  );
}

/** Returns design with the underside of an item at minY. A tall enough module keeps its top. */
export function raiseUnderside(design, itemId, minY) {
  const item = findItem(design, itemId);
  const sizeMm = item.heightMm - (minY - getItemBox(item).minY);
  return !isObstacle(item) && sizeMm >= MIN_SHORTENED_HEIGHT_MM
    ? resizeItem(design, itemId, { axis: 'y', direction: -1, sizeMm })
    : positionItem(design, itemId, { aboveFloorMm: minY });
}

/** Returns design with each of modules that hangs in one of boxes raised above it, where possible. */
export function raiseModulesAbove(design, modules, boxes) {
  return modules.reduce((result, module) => {
    const overlappedBoxes = boxes.filter((box) => isOverlapping(box, getModuleBox(module)));
    if (overlappedBoxes.length === 0 || getMountingType(module) === 'floor') return result;
    const minY = Math.max(...overlappedBoxes.map((box) => box.maxY));
    return attemptEdit(() => raiseUnderside(result, module.id, minY)) ?? result;
  }, design);
}

/** Returns design with a new item clear of the hobs below it, and the modules clear of its own. */
export function clearHobs(design, itemId) {
  const item = findItem(design, itemId);
  const itemBox = getItemBox(item);
  const isNear = (other) => isInPath(itemBox, getItemBox(other), 'y');
  const modules = design.modules.filter(isNear);
  const hobs = listHobClearances({ modules, obstacles: design.obstacles.filter(isNear) }, 'back');
  const isHob = hobs.some((hob) => hob.item === item);
  return raiseModulesAbove(
    design,
    modules.filter((module) => isHob || module === item),
    hobs.map(({ box }) => box),
  );
}
