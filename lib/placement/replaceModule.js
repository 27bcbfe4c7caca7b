import sortBy from 'lodash/sortBy';
import { UserError } from '../../utils/UserError';
import { getLength, getRange, setRange } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { findModule, setModules } from './designModules';
import { getAllowedPushMm, listPushedModules } from './pushing';
import { getModuleWall, getWallBox, getWallSpace, translateOnWall } from './walls';

const NO_ROOM_KEYS = { x: 'noWidth', y: 'noHeight', z: 'noDepth' };

/** Returns the error for a module that is longer along axis than the freeMm available to it. */
export function createInsufficientSpaceError(module, axis, freeMm) {
  const neededMm = getLength(getWallBox(module), axis);
  const key = axis === 'x' && neededMm > module.widthMm ? 'noWidthWithCovers' : NO_ROOM_KEYS[axis];
  return new UserError(`design.errors.${key}`, { number: module.number, neededMm, freeMm });
}

/** Returns the range nearest to target that box can grow to. It is shorter if there is no room. */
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

/** Gives box the length of module along axis, and pushes the neighbours in design to make room. */
function fitAxis({ design, box }, module, axis) {
  const current = getRange(box, axis);
  const target = getRange(getWallBox(module), axis);
  if (target.min >= current.min && target.max <= current.max) {
    return { design, box: setRange(box, axis, target) };
  }

  const space = getWallSpace(design, getModuleWall(module), module.id);
  // A module that is taller than the room stands on the floor and gets a warning.
  const maxY = Math.max(space.roomBox.maxY, getLength(getWallBox(module), 'y'));
  const range = findReachableRange(
    { ...space, roomBox: { ...space.roomBox, maxY } },
    box,
    axis,
    target,
  );
  if (getRangeLength(range) < getRangeLength(target)) {
    throw createInsufficientSpaceError(module, axis, getRangeLength(range));
  }
  const pushedModules = [
    ...listPushedModules(space, box, { axis, direction: 1, distanceMm: range.max - current.max }),
    ...listPushedModules(space, box, { axis, direction: -1, distanceMm: current.min - range.min }),
  ];
  return { design: setModules(design, pushedModules), box: setRange(box, axis, range) };
}

/**
 * Returns design with a rebuilt module in place of its previous version. Where it has grown, it
 * pushes its neighbours, and then moves the other way. Throws a UserError if there is no room.
 */
export function replaceModule(design, rebuiltModule) {
  const previousBox = getWallBox(findModule(design, rebuiltModule.id));
  // The back stays where it was, also when a panel gains or loses the battens behind it.
  const module = translateOnWall(rebuiltModule, {
    z: previousBox.minZ - getWallBox(rebuiltModule).minZ,
  });
  const targetBox = getWallBox(module);
  // Shrinking first frees the room that growth along another axis may need.
  const axes = sortBy(
    ['x', 'y', 'z'],
    (axis) => getLength(targetBox, axis) - getLength(previousBox, axis),
  );
  const fitted = axes.reduce((state, axis) => fitAxis(state, module, axis), {
    design,
    box: previousBox,
  });
  const movedModule = translateOnWall(module, {
    x: fitted.box.minX - targetBox.minX,
    y: fitted.box.minY - targetBox.minY,
    z: fitted.box.minZ - targetBox.minZ,
  });
  return setModules(fitted.design, [movedModule]);
}

export function replaceModules(design, modules) {
  return modules.reduce(replaceModule, design);
}
