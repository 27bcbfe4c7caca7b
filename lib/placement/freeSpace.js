// space is the result of getWallSpace, and every box is in its coordinates.
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { getRange, isInPath, isInside, translateBox } from '../geometry/boxes';
import { findSmallestShift, getRangeLength, subtractRanges } from '../geometry/ranges';
import { getModuleBox } from './moduleBox';
import { getWallSpace } from './walls';

// The space beside a wall in which free width is measured: up to the worktop, as deep as a wall
// module.
const WORKTOP_HEIGHTS = { minY: 0, maxY: 870 };
const WALL_STRIP_DEPTH_MM = 350;

/** Returns the free ranges along axis for something with the cross-section of box. */
export function listFreeRanges({ roomBox, obstacles }, box, axis) {
  const occupiedRanges = obstacles
    .filter((obstacle) => isInPath(box, obstacle.box, axis))
    .map((obstacle) => getRange(obstacle.box, axis));
  return subtractRanges(getRange(roomBox, axis), occupiedRanges);
}

/** Returns whether box is inside roomBox, whatever the ceiling. */
export function isBetweenWalls(box, roomBox) {
  return isInside(box, { ...roomBox, maxY: Infinity });
}

/** Returns box moved inside roomBox along axes. A box that is too large starts at the minimum. */
export function moveIntoRoom(box, roomBox, axes) {
  return axes.reduce((movedBox, axis) => {
    const range = getRange(box, axis);
    const limits = getRange(roomBox, axis);
    const shiftMm = Math.max(Math.min(0, limits.max - range.max), limits.min - range.min);
    return translateBox(movedBox, { [axis]: shiftMm });
  }, box);
}

/** Returns box at the nearest free position along one of axes, or null if there is none. */
export function findNearestFreeBox(space, box, axes) {
  const moves = axes
    .map((axis) => ({
      axis,
      shiftMm: findSmallestShift(getRange(box, axis), listFreeRanges(space, box, axis)),
    }))
    .filter((move) => move.shiftMm !== undefined);
  const move = minBy(moves, ({ shiftMm }) => Math.abs(shiftMm));
  return move ? translateBox(box, { [move.axis]: move.shiftMm }) : null;
}

/**
 * Returns the width that is free on wall at the height of module, or at floor level without one.
 * It is Infinity if the length of wall is not set.
 */
export function getFreeWidthMm(design, wall, module) {
  const space = getWallSpace(design, wall);
  const { minY, maxY } = module ? getModuleBox(module) : WORKTOP_HEIGHTS;
  const strip = { ...space.roomBox, minY, maxY, maxZ: space.roomBox.minZ + WALL_STRIP_DEPTH_MM };
  return sumBy(listFreeRanges(space, strip, 'x'), getRangeLength);
}
