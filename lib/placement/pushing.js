// A push is { axis, direction, distanceMm }: one face of a box advances, and the modules of the
// same wall give way. Walls and modules that face another way are fixed, and nothing moves
// vertically.
import { AXES, getFace, isInPath, translateBox } from '../geometry/boxes';
import { translateOnWall, WALL_ROTATIONS } from './walls';

/**
 * Returns [{ module, box, distanceMm, reach }] for each obstacle that push meets, fixed or not.
 * reach is where its leading face ends up, on a scale that grows in the direction of push.
 */
function listDisplacements({ obstacles }, box, { axis, direction, distanceMm }) {
  if (distanceMm <= 0) return [];
  const { min, max } = AXES[axis];
  const [trailing, leading] = direction > 0 ? [min, max] : [max, min];
  const start = direction * box[leading];
  const obstaclesAhead = obstacles
    .filter((obstacle) => direction * obstacle.box[trailing] >= start)
    .sort((a, b) => direction * (a.box[trailing] - b.box[trailing]));

  const displacements = [];
  let pushers = [{ box, reach: start + distanceMm }];
  for (const { module, box: obstacleBox } of obstaclesAhead) {
    const position = direction * obstacleBox[trailing];
    pushers = pushers.filter((pusher) => pusher.reach > position);
    if (pushers.length === 0) break;

    let shiftMm = 0;
    for (const pusher of pushers) {
      if (isInPath(pusher.box, obstacleBox, axis))
        shiftMm = Math.max(shiftMm, pusher.reach - position);
    }
    if (shiftMm === 0) continue;
    const displacement = {
      module,
      box: obstacleBox,
      distanceMm: shiftMm,
      reach: direction * obstacleBox[leading] + shiftMm,
    };
    displacements.push(displacement);
    pushers.push(displacement);
  }
  return displacements;
}

/** Returns how much of push.distanceMm there is room for. A face can always retreat. */
export function getAllowedPushMm(space, box, push) {
  const { axis, direction, distanceMm } = push;
  const wallPosition = direction * getFace(space.roomBox, axis, direction);
  const wallGapMm = Math.max(0, wallPosition - direction * getFace(box, axis, direction));
  const isMovable = (module) => axis !== 'y' && module.rotationDeg === WALL_ROTATIONS[space.wall];
  const excessesMm = listDisplacements(space, box, push).map(
    ({ module, reach, distanceMm: shiftMm }) =>
      isMovable(module) ? Math.min(shiftMm, reach - wallPosition) : shiftMm,
  );
  return distanceMm - Math.max(0, distanceMm - wallGapMm, ...excessesMm);
}

/** Returns the modules that an allowed push moves, at their new positions. */
export function listPushedModules(space, box, push) {
  return listDisplacements(space, box, push).map(({ module, distanceMm }) =>
    translateOnWall(module, { [push.axis]: push.direction * distanceMm }),
  );
}

/** Returns the new boxes of the modules that an allowed push moves. */
export function listPushedBoxes(space, box, push) {
  return listDisplacements(space, box, push).map((displacement) =>
    translateBox(displacement.box, { [push.axis]: push.direction * displacement.distanceMm }),
  );
}
