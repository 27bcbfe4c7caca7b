// A push is { axis, direction, distanceMm }: one face of a box advances, and modules give way along
// their own wall, or forwards if they face the same way. Nothing moves vertically. Walls are fixed,
// and so are obstacles, except one that stands in the hollow of a module that moves.
import { AXES, getFace, isInPath, rotateVector, translateBox } from '../geometry/boxes';
import { isObstacle, isStructure } from '../rooms/obstacleTypes';
import { findItem, findModule, setItems } from './designItems';
import { listNestedItems } from './hollows';
import { getItemBox, translateItem } from './moduleBox';
import { getItemSpace, getSideGapMm, listTouchingOccupants } from './space';
import { getWallBox, translateOnWall, WALL_ROTATIONS } from './walls';

/**
 * Returns [{ occupant, box, distanceMm, reach, isNested }] for each occupant that push meets, fixed
 * or not. reach is where its leading face ends up, on a scale that grows in the direction of push.
 */
function listDisplacements({ occupants }, box, { axis, direction, distanceMm }) {
  if (distanceMm <= 0) return [];
  const { min, max } = AXES[axis];
  const [trailing, leading] = direction > 0 ? [min, max] : [max, min];
  const start = direction * box[leading];
  const occupantsAhead = occupants
    .filter((occupant) => direction * occupant.box[trailing] >= start)
    .sort((a, b) => direction * (a.box[trailing] - b.box[trailing]));

  const displacements = [];
  let pushers = [{ box, distanceMm, reach: start + distanceMm }];
  for (const occupant of occupantsAhead) {
    const position = direction * occupant.box[trailing];
    pushers = pushers.filter((pusher) => pusher.reach > position);
    if (pushers.length === 0) break;

    let shiftMm = 0;
    let isNested = false;
    for (const pusher of pushers) {
      if (!isInPath(pusher.box, occupant.box, axis)) continue;
      const isInsidePusher = pusher.reach - position > pusher.distanceMm;
      // A module that is already in a clearance may move on through it.
      if (isInsidePusher && occupant.isClearance) continue;
      isNested ||= isInsidePusher;
      shiftMm = Math.max(shiftMm, isInsidePusher ? pusher.distanceMm : pusher.reach - position);
    }
    if (shiftMm === 0) continue;
    const reach = direction * occupant.box[leading] + shiftMm;
    const displacement = { occupant, box: occupant.box, distanceMm: shiftMm, reach, isNested };
    displacements.push(displacement);
    if (!occupant.isFixed) pushers.push(displacement);
  }
  return displacements;
}

function isMovable({ occupant: { item, isFixed }, isNested }, wall, axis) {
  if (isFixed || axis === 'y') return false;
  if (isNested) return !isStructure(item);
  const relativeRotationDeg = item.rotationDeg - WALL_ROTATIONS[wall];
  return (
    !isObstacle(item) &&
    (relativeRotationDeg === 0 || (axis === 'z' && relativeRotationDeg % 180 !== 0))
  );
}

/** Returns how much of push.distanceMm there is space for. A face can always retreat. */
export function getAllowedPushMm(space, box, push) {
  const { axis, direction, distanceMm } = push;
  const wallPosition = direction * getFace(space.roomBox, axis, direction);
  const wallGapMm = Math.max(0, wallPosition - direction * getFace(box, axis, direction));
  const excessesMm = listDisplacements(space, box, push).map((displacement) =>
    isMovable(displacement, space.wall, axis)
      ? Math.min(displacement.distanceMm, displacement.reach - wallPosition)
      : displacement.distanceMm,
  );
  return distanceMm - Math.max(0, distanceMm - wallGapMm, ...excessesMm);
}

/**
 * Returns the item that stops a push for which there is no space: a fixed one, or else the first of
 * a run that has reached the wall. Returns undefined if only the wall does.
 */
export function findPushBlocker(space, box, push) {
  const distanceMm = getAllowedPushMm(space, box, push) + 1;
  const displacements = listDisplacements(space, box, { ...push, distanceMm });
  const fixed = displacements.find((moved) => !isMovable(moved, space.wall, push.axis));
  return (fixed ?? displacements[0])?.occupant.item;
}

/** Returns the items that an allowed push moves, at their new positions. */
export function listPushedItems(space, box, push) {
  return listDisplacements(space, box, push).map(({ occupant, distanceMm }) => {
    const offset = { [push.axis]: push.direction * distanceMm };
    return translateItem(occupant.item, rotateVector(offset, WALL_ROTATIONS[space.wall]));
  });
}

/** Returns the new boxes of the items that an allowed push moves. */
export function listPushedBoxes(space, box, push) {
  return listDisplacements(space, box, push).map((displacement) =>
    translateBox(displacement.box, { [push.axis]: push.direction * displacement.distanceMm }),
  );
}

/** Returns the modules of the same run that touch module on the side that faces direction. */
export function listTouchingModules(design, module, direction) {
  return listTouchingOccupants(getItemSpace(design, module), getWallBox(module), direction)
    .filter(({ item, isFixed }) => !isFixed && !isObstacle(item))
    .map(({ item }) => item)
    .filter((other) => other.rotationDeg === module.rotationDeg);
}

/** Returns movedItem followed by what stands in its hollows in design, moved and rotated with it. */
export function listMovedItems(design, movedItem) {
  const item = findItem(design, movedItem.id);
  const relativeRotationDeg = (movedItem.rotationDeg - item.rotationDeg + 360) % 360;
  const nestedItems = listNestedItems(design, item).map((nested) => {
    const { x, z } = rotateVector(
      { x: nested.xMm - item.xMm, z: nested.zMm - item.zMm },
      relativeRotationDeg,
    );
    const riseMm = getItemBox(nested).minY === 0 ? 0 : movedItem.yMm - item.yMm;
    return {
      ...nested,
      xMm: movedItem.xMm + x,
      yMm: nested.yMm + riseMm,
      zMm: movedItem.zMm + z,
      rotationDeg: (nested.rotationDeg + relativeRotationDeg) % 360,
    };
  });
  return [movedItem, ...nestedItems];
}

/** Slides a module up to distanceMm along its wall, followed by those that touch its other side. */
export function slideRun(design, moduleId, direction, distanceMm) {
  const module = findModule(design, moduleId);
  const gapMm = getSideGapMm(getItemSpace(design, module), getWallBox(module), direction);
  const slideMm = Math.min(distanceMm, gapMm);
  if (slideMm === 0) return design;
  return listTouchingModules(design, module, -direction).reduce(
    (result, follower) => slideRun(result, follower.id, direction, slideMm),
    setItems(design, listMovedItems(design, translateOnWall(module, { x: direction * slideMm }))),
  );
}
