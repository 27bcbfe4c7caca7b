// A space is what limits an item, in the coordinates of a wall: { wall, roomBox, occupants }. An
// occupant is { item, box }. Its box is the bounds of its item unless it has isFixed: it is then one
// solid piece of a hollow module or, with isClearance, space that its item needs to have free.
//
// Every box here is in the coordinates of the space, and a direction is 1 or -1 along x.
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import {
  AXES,
  getFace,
  getGap,
  getRange,
  isInPath,
  isInside,
  isOverlapping,
  translateBox,
} from '../geometry/boxes';
import { getRangeLength, subtractRanges } from '../geometry/ranges';
import { isSolid } from '../rooms/obstacleTypes';
import { listItems } from './designItems';
import { canCollide, hasHollows, listSolidBoxes } from './hollows';
import { getItemBox, getModuleBox } from './moduleBox';
import { alignFace, convertToWallBox, getItemWall, getRoomBox, getWallBox } from './walls';

// The strip along a wall in which free width is measured: up to the worktop, as deep as a wall
// module.
const WORKTOP_HEIGHTS = { minY: 0, maxY: 870 };
const WALL_STRIP_DEPTH_MM = 350;

export function listOccupants(items, wall) {
  return items.map((item) => ({ item, box: convertToWallBox(getItemBox(item), wall) }));
}

/** Returns the space of what item can collide with or, without item, of everything solid. */
export function getWallSpace(design, wall, item) {
  const isOccupant = item ? (other) => other.id !== item.id && canCollide(item, other) : isSolid;
  return {
    wall,
    roomBox: convertToWallBox(getRoomBox(design.room), wall),
    occupants: listOccupants(listItems(design).filter(isOccupant), wall),
  };
}

/** Returns space with the solid pieces of each module whose hollow box reaches into. */
export function splitHollowOccupants(space, box) {
  const [hosts, others] = partition(
    space.occupants,
    (occupant) => isOverlapping(box, occupant.box) && hasHollows(occupant.item),
  );
  const pieces = hosts.flatMap((host) =>
    listSolidBoxes(host, space.wall).map((solidBox) => ({ ...host, box: solidBox, isFixed: true })),
  );
  return { ...space, occupants: others.concat(pieces) };
}

/** Returns the space in which item, where it stands, can grow. */
export function getItemSpace(design, item) {
  return splitHollowOccupants(getWallSpace(design, getItemWall(item), item), getWallBox(item));
}

export function getWallGapMm({ roomBox }, box, direction) {
  return direction * (getFace(roomBox, 'x', direction) - getFace(box, 'x', direction));
}

/** Returns the distance from box to the nearest occupant or wall in direction. */
export function getSideGapMm(space, box, direction) {
  const gapsMm = space.occupants
    .filter((occupant) => isInPath(box, occupant.box, 'x'))
    .map((occupant) => getGap(box, occupant.box, 'x', direction))
    .filter((gapMm) => gapMm >= 0);
  return Math.min(Math.max(0, getWallGapMm(space, box, direction)), ...gapsMm);
}

export function listTouchingOccupants({ occupants }, box, direction) {
  return occupants.filter(
    (occupant) =>
      getGap(box, occupant.box, 'x', direction) === 0 && isInPath(box, occupant.box, 'x'),
  );
}

/** Returns the free ranges along axis for something with the cross-section of box. */
export function listFreeRanges({ roomBox, occupants }, box, axis) {
  const occupiedRanges = occupants
    .filter((occupant) => isInPath(box, occupant.box, axis))
    .map((occupant) => getRange(occupant.box, axis));
  return subtractRanges(getRange(roomBox, axis), occupiedRanges);
}

/**
 * Returns the ranges, with both ends included, of the shifts along axis after which body, which is
 * { item, box }, is free. Where it overlaps an occupant, one may stand in the other's hollow.
 */
export function listFreeShifts({ wall, roomBox, occupants }, body, axis) {
  const { min, max } = AXES[axis];
  // Until the last line, the whole shift s is the range from s to s + 1.
  const blockedShifts = [];
  function blockShifts(box, other) {
    if (!isInPath(box, other, axis)) return;
    blockedShifts.push({ min: other[min] - box[max] + 1, max: other[max] - box[min] });
  }
  for (const occupant of occupants) {
    if (isOverlapping(body.box, occupant.box)) {
      const otherBoxes = listSolidBoxes(occupant, wall);
      for (const box of listSolidBoxes(body, wall)) {
        otherBoxes.forEach((other) => blockShifts(box, other));
      }
    } else {
      blockShifts(body.box, occupant.box);
    }
  }
  const limits = { min: roomBox[min] - body.box[min], max: roomBox[max] - body.box[max] + 1 };
  return subtractRanges(limits, blockedShifts).map((range) => ({ ...range, max: range.max - 1 }));
}

/** Returns the shift nearest to 0 in each result of listFreeShifts. */
export function listNearestShifts(space, body, axis) {
  return listFreeShifts(space, body, axis).map(({ min, max }) => clamp(0, min, max));
}

/** Returns body.box at the nearest free position along one of axes, or null if there is none. */
export function findNearestFreeBox(space, body, axes) {
  const moves = axes.flatMap((axis) =>
    listNearestShifts(space, body, axis).map((shiftMm) => ({ axis, shiftMm })),
  );
  const move = minBy(moves, ({ shiftMm }) => Math.abs(shiftMm));
  return move ? translateBox(body.box, { [move.axis]: move.shiftMm }) : null;
}

/** Returns item, which faces away from the wall of space, at the nearest free position, or null. */
export function findNearestFreeItem(space, item) {
  const box = findNearestFreeBox(space, { item, box: getWallBox(item) }, ['x']);
  return box && alignFace(item, -1, box.minX);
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
