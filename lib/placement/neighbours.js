// space is the result of getWallSpace, box is in its coordinates, and direction is 1 or -1 along x.
import { getFace, getGap, isInPath } from '../geometry/boxes';

export function getWallGapMm({ roomBox }, box, direction) {
  return direction * (getFace(roomBox, 'x', direction) - getFace(box, 'x', direction));
}

/** Returns the distance from box to the nearest module or wall in direction. */
export function getSideGapMm(space, box, direction) {
  const gapsMm = space.obstacles
    .filter((obstacle) => isInPath(box, obstacle.box, 'x'))
    .map((obstacle) => getGap(box, obstacle.box, 'x', direction))
    .filter((gapMm) => gapMm >= 0);
  return Math.min(Math.max(0, getWallGapMm(space, box, direction)), ...gapsMm);
}

export function listTouchingObstacles({ obstacles }, box, direction) {
  return obstacles.filter(
    (obstacle) =>
      getGap(box, obstacle.box, 'x', direction) === 0 && isInPath(box, obstacle.box, 'x'),
  );
}
