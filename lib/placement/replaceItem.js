import sortBy from 'lodash/sortBy';
import { UserError } from '../../utils/UserError';
import {
  getLength,
  getRange,
  isInPath,
  isOverlapping,
  rotateVector,
  setRange,
} from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { isObstacle } from '../rooms/obstacleTypes';
import {
  describeBlocker,
  describeSubject,
  findItem,
  findModule,
  hasSupport,
  setItems,
} from './designItems';
import { finishEdit } from './finishEdit';
import { isColliding, listNestedItems } from './hollows';
import { getItemBox, translateItem } from './moduleBox';
import { findPushBlocker, getAllowedPushMm, listPushedItems, slideRun } from './pushing';
import { findNearestFreeItem, getWallSpace, moveIntoRoom, splitHollowOccupants } from './space';
import {
  alignFace,
  centerOn,
  getItemWall,
  getWallBox,
  getWallCarcassBox,
  translateOnWall,
} from './walls';

const NO_SPACE_KEYS = { x: 'noWidth', y: 'noHeight', z: 'noDepth' };

/**
 * Returns the error for an item that is longer along axis than the freeMm available to it. blocker
 * is the item in the way, or undefined for a wall or the ceiling.
 */
export function createInsufficientSpaceError(item, axis, freeMm, blocker) {
  const neededMm = getLength(getWallBox(item), axis);
  const key = axis === 'x' && neededMm > item.widthMm ? 'noWidthWithCovers' : NO_SPACE_KEYS[axis];
  return new UserError(`design.errors.${key}`, {
    ...describeSubject(item),
    ...describeBlocker(blocker, axis === 'y' ? 'ceiling' : 'wall'),
    neededMm,
    freeMm,
  });
}

/** Returns the range nearest to target that box can grow to. It is shorter if there is no space. */
function findReachableRange(space, box, axis, target) {
  const current = getRange(box, axis);
  const length = getRangeLength(target);
  const limitMax = (max) =>
    current.max +
    getAllowedPushMm(space, box, { axis, direction: 1, distanceMm: max - current.max });
  const limitMin = (min) =>
    current.min -
    getAllowedPushMm(space, box, { axis, direction: -1, distanceMm: current.min - min });
  const max = limitMax(target.max);
  const min = limitMin(max - length);
  return { min, max: max - min === length ? max : limitMax(min + length) };
}

/** Gives box the length of item along axis, and pushes the neighbours in design to make space. */
function fitAxis({ design, box }, item, axis) {
  const current = getRange(box, axis);
  const target = getRange(getWallBox(item), axis);
  if (target.min >= current.min && target.max <= current.max) {
    return { design, box: setRange(box, axis, target) };
  }

  const space = splitHollowOccupants(getWallSpace(design, getItemWall(item), item), box);
  // A module that is taller than the room stands on the floor and gets a warning.
  const maxY = Math.max(space.roomBox.maxY, isObstacle(item) ? 0 : getRangeLength(target));
  const range = findReachableRange(
    { ...space, roomBox: { ...space.roomBox, maxY } },
    box,
    axis,
    target,
  );
  if (getRangeLength(range) < getRangeLength(target)) {
    const findBlocker = (direction) =>
      findPushBlocker(space, box, { axis, direction, distanceMm: getRangeLength(target) });
    const blocker = findBlocker(1) ?? findBlocker(-1);
    throw createInsufficientSpaceError(item, axis, getRangeLength(range), blocker);
  }
  const pushedItems = [
    ...listPushedItems(space, box, { axis, direction: 1, distanceMm: range.max - current.max }),
    ...listPushedItems(space, box, { axis, direction: -1, distanceMm: current.min - range.min }),
  ];
  return { design: setItems(design, pushedItems), box: setRange(box, axis, range) };
}

/** Returns design with the adjoining run slid up to item, whose front was that of previousBox. */
function closeCornerGap(design, item, previousBox) {
  const gapMm = previousBox.maxZ - getWallBox(item).maxZ;
  if (gapMm <= 0) return design;
  return getWallSpace(design, getItemWall(item), item)
    .occupants.filter(({ box }) => box.minZ === previousBox.maxZ && isInPath(previousBox, box, 'z'))
    .reduce((result, { item: other }) => {
      const { x: direction } = rotateVector({ z: -1 }, item.rotationDeg - other.rotationDeg);
      const isAdjoining = direction !== 0 && !isObstacle(other);
      return isAdjoining ? slideRun(result, other.id, direction, gapMm) : result;
    }, design);
}

/** Returns design with an item moved sideways clear of host, in whose hollow it stood. */
function keepInHollow(design, item, host) {
  if (item.rotationDeg !== host.rotationDeg || !isColliding(item, host)) return design;
  const hostBox = getWallCarcassBox(host);
  // An appliance needs air on both sides.
  const preferredItem = isObstacle(item)
    ? centerOn(item, hostBox)
    : alignFace(item, -1, moveIntoRoom(getWallBox(item), hostBox, ['x']).minX);
  const movedItem = findNearestFreeItem(
    getWallSpace(design, getItemWall(item), item),
    preferredItem,
  );
  const isInHollow = movedItem && isOverlapping(getItemBox(movedItem), getItemBox(host));
  return isInHollow ? setItems(design, [movedItem]) : design;
}

function fitItem(design, changedItem) {
  const previousItem = findItem(design, changedItem.id);
  const previousBox = getWallBox(previousItem);
  const { minY, minZ } = getWallBox(changedItem);
  // The back stays where it was, also when a panel gains or loses the battens behind it. Feet stay
  // on the floor, whatever their length.
  const item = translateOnWall(changedItem, {
    y: previousBox.minY === 0 && hasSupport(changedItem) ? 0 - minY : 0,
    z: previousBox.minZ - minZ,
  });
  const targetBox = getWallBox(item);
  // Shrinking first frees the space that growth along another axis may need.
  const axes = sortBy(
    ['x', 'y', 'z'],
    (axis) => getLength(targetBox, axis) - getLength(previousBox, axis),
  );
  const fitted = axes.reduce((state, axis) => fitAxis(state, item, axis), {
    design,
    box: previousBox,
  });
  const movedItem = translateOnWall(item, {
    x: fitted.box.minX - targetBox.minX,
    y: fitted.box.minY - targetBox.minY,
    z: fitted.box.minZ - targetBox.minZ,
  });
  return listNestedItems(design, previousItem).reduce(
    (result, { id }) => keepInHollow(result, findItem(result, id), movedItem),
    closeCornerGap(setItems(fitted.design, [movedItem]), movedItem, previousBox),
  );
}

/**
 * Returns design with a rebuilt module, or a resized obstacle, in place of its previous version.
 * Where it has grown, it pushes its neighbours, and then moves the other way. Throws a UserError if
 * there is no space.
 */
export function replaceItem(design, changedItem) {
  return finishEdit(design, fitItem(design, changedItem));
}

/** replaceItem for several modules. Each keeps the distance by which an earlier one pushed it. */
export function replaceModules(design, modules) {
  function fitModule(fittedDesign, module) {
    const start = findModule(design, module.id);
    const { xMm, zMm } = findModule(fittedDesign, module.id);
    return fitItem(fittedDesign, translateItem(module, { x: xMm - start.xMm, z: zMm - start.zMm }));
  }
  return finishEdit(design, modules.reduce(fitModule, design));
}
