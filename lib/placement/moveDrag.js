// A drag is { getStep, applyStep }. getStep(offset, snapDistanceMm) takes the whole travel of the
// finger, in whole mm of room coordinates, and changes nothing. It returns a step, or null where
// the drag is not possible. applyStep(step) returns the design in which the drag ends at that step.
//
// A step is { box, values, snapKey }: the dragged bounds in room coordinates, the sizes or
// distances to show, and a key that differs for each snap and is null without one. A step that
// drags a whole module or obstacle also has it as item, to be drawn stretched to box, and may have
// pushedBoxes.
import minBy from 'lodash/minBy';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { getModuleTraits } from '../furniture/traits';
import {
  getCenter,
  getLength,
  getRange,
  isOverlapping,
  isOverlappingOnAxis,
  translateBox,
} from '../geometry/boxes';
import { isInWall, isObstacle } from '../rooms/obstacleTypes';
import { findItem, getMountingType, listItems } from './designItems';
import { getItemBox, translateItem } from './moduleBox';
import {
  FLOOR_AXES,
  getItemPosition,
  getMoveSpace,
  moveItem,
  moveToBox,
  setItemRotation,
} from './moveItem';
import { findSnapShift, listFaces } from './snapping';
import {
  findNearestFreeBox,
  isBetweenWalls,
  listFreeShifts,
  listOccupants,
  moveIntoRoom,
} from './space';
import {
  convertToWallBox,
  getItemWall,
  getWallBox,
  translateOnWall,
  WALL_ROTATIONS,
  WALLS,
} from './walls';

// Sideways travel within this many snap distances is ignored, so a drag along a run stays in line.
const DRIFT_RATIO = 2;

function getAlongWallAxis(item) {
  return item.rotationDeg % 180 === 0 ? 'x' : 'z';
}

function removeDrift(offset, axes, snapDistanceMm) {
  const minorAxis = minBy(axes, (axis) => Math.abs(offset[axis]));
  return Math.abs(offset[minorAxis]) <= DRIFT_RATIO * snapDistanceMm
    ? { ...offset, [minorAxis]: 0 }
    : offset;
}

/**
 * Returns, for each wall, { wallZ, boxes } in its coordinates. boxes are what item can stand against
 * instead of that wall: a panel on it, or a face of a column that is at least half as wide as item.
 */
function listBackings({ roomBox, occupants }, item) {
  const isPanel = (other) => !isObstacle(other) && getModuleTraits(other).body === 'panel';
  const items = occupants
    .map((occupant) => occupant.item)
    .filter((other) => other.type === 'column' || isPanel(other));
  return WALLS.map((wall) => ({
    wall,
    wallZ: convertToWallBox(roomBox, wall).minZ,
    boxes: listOccupants(items, wall)
      .filter((other) =>
        isObstacle(other.item)
          ? 2 * getLength(other.box, 'x') >= item.widthMm
          : getItemWall(other.item) === wall,
      )
      .map(({ box }) => box),
  }));
}

/** Returns the distance from item back to the wall of backing, or to the box behind its centre. */
function measureBackGap(item, { wall, wallZ, boxes }) {
  const box = convertToWallBox(getItemBox(item), wall);
  const centerX = getCenter(box, 'x');
  const facesZ = boxes
    .filter((other) => other.minX <= centerX && centerX <= other.maxX)
    .filter((other) => isOverlappingOnAxis(box, other, 'y') && other.minZ < getCenter(box, 'z'))
    .map((other) => other.maxZ);
  return box.minZ - Math.max(wallZ, ...facesZ);
}

/** Returns item against the backing that it has reached, or null. Its own wall takes precedence. */
function attachToBacking(item, backings, snapDistanceMm) {
  const reached = backings.filter((backing) => measureBackGap(item, backing) <= snapDistanceMm);
  const backing =
    reached.find(({ wall }) => wall === getItemWall(item)) ??
    minBy(reached, (candidate) => measureBackGap(item, candidate));
  return backing ? moveToBacking(item, backing) : null;
}

/** Returns a window, door or point in the wall that is nearest to its centre. */
function attachToNearestWall(obstacle, backings) {
  const measureDistance = ({ wall, wallZ }) =>
    getCenter(convertToWallBox(getItemBox(obstacle), wall), 'z') - wallZ;
  return moveToBacking(obstacle, minBy(backings, measureDistance));
}

function moveToBacking(item, backing) {
  const rotatedItem = setItemRotation(item, WALL_ROTATIONS[backing.wall]);
  // An item that was dragged through the wall is measured from the wall.
  const wallGapMm = getWallBox(rotatedItem).minZ - backing.wallZ;
  const innerItem = translateOnWall(rotatedItem, { z: Math.max(0, -wallGapMm) });
  const gapMm = measureBackGap(innerItem, backing);
  return Number.isFinite(gapMm) ? translateOnWall(innerItem, { z: 0 - gapMm }) : innerItem;
}

/** Snaps a free body along axis: to contact with a wall or neighbour, or else in line with a face. */
function findFreeSnapShift(space, body, axis, { alignmentFaces, snapDistanceMm }) {
  const free = listFreeShifts(space, body, axis).find(({ min, max }) => min <= 0 && max >= 0);
  if (!free) return null;
  const faces = Object.values(getRange(body.box, axis));
  return (
    findSnapShift([0], [free.min, free.max], snapDistanceMm) ??
    findSnapShift(faces, alignmentFaces[axis], snapDistanceMm)
  );
}

/** Returns { box, snapKey } for the free, snapped position nearest to item along axes, or null. */
function resolveBox(space, item, axes, snapOptions) {
  let box = moveIntoRoom(getItemBox(item), space.roomBox, axes);
  if (axes.length > 0 && space.occupants.some((occupant) => isOverlapping(box, occupant.box))) {
    box = findNearestFreeBox(space, { item, box }, axes);
  }
  if (!box) return null;

  const snaps = [];
  for (const axis of axes) {
    const shiftMm = findFreeSnapShift(space, { item, box }, axis, snapOptions);
    if (shiftMm === null) continue;
    box = translateBox(box, { [axis]: shiftMm });
    snaps.push(`${axis}${getRange(box, axis).min}`);
  }
  return { box, snapKey: snaps.join() || null };
}

/**
 * Returns the drag of an item over the floor, or over its wall if isOnWall. What stands on the floor
 * keeps its height.
 */
export function createMoveDrag(design, itemId, { isOnWall = false } = {}) {
  const item = findItem(design, itemId);
  const space = getMoveSpace(design, item);
  const axes = isOnWall ? [getAlongWallAxis(item), 'y'] : FLOOR_AXES;
  const lockedOffset = getMountingType(item) === 'floor' ? { y: 0 } : {};
  const otherItems = listOccupants(without(listItems(design), item), 'back');
  const alignmentFaces = Object.fromEntries(
    axes.map((axis) => [axis, listFaces(otherItems, axis)]),
  );
  const backings = listBackings(space, item);
  const attachItem = isInWall(item) ? attachToNearestWall : attachToBacking;
  // Each rotation keeps its identity from step to step, so its drawing is rendered once.
  const itemsByRotation = {};

  function getStep(dragOffset, snapDistanceMm) {
    const offset = removeDrift({ ...dragOffset, ...lockedOffset }, axes, snapDistanceMm);
    const draggedItem = translateItem(item, offset);
    const attachedItem = isOnWall ? null : attachItem(draggedItem, backings, snapDistanceMm);
    const target = attachedItem ?? draggedItem;
    const freeAxes = attachedItem
      ? [getAlongWallAxis(target)]
      : axes.filter((axis) => offset[axis] !== 0);
    const resolved = resolveBox(space, target, freeAxes, { alignmentFaces, snapDistanceMm });
    if (!resolved || !isBetweenWalls(resolved.box, space.roomBox)) return null;

    itemsByRotation[target.rotationDeg] ??= setItemRotation(item, target.rotationDeg);
    const position = getItemPosition(design.room, moveToBox(target, resolved.box));
    return {
      ...resolved,
      item: itemsByRotation[target.rotationDeg],
      values: pick(position, ['alongWallMm', isOnWall ? 'aboveFloorMm' : 'fromWallMm']),
    };
  }

  return { getStep, applyStep: (step) => moveItem(design, moveToBox(step.item, step.box)) };
}
