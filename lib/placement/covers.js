import { rebuildModule } from '../furniture/buildModuleParts';
import { getWallGapMm, listTouchingObstacles } from './neighbours';
import { getSide, WALL_ROTATIONS } from './walls';

/** The kinds that start with a cover on each free side. */
export const COVERED_KINDS = ['tower', 'wardrobe'];

export function hasCover(module, direction) {
  return module[`${getSide(direction)}Cover`];
}

export function removeCover(module, direction) {
  return hasCover(module, direction)
    ? rebuildModule(module, { [`${getSide(direction)}Cover`]: false })
    : module;
}

/** A side is not free against a wall, a neighbour's cover, or a neighbour that hides its height. */
export function isSideFree(space, box, direction) {
  const isCovered = ({ module }) =>
    module.rotationDeg === WALL_ROTATIONS[space.wall] && hasCover(module, -direction);
  const isAsTall = (obstacle) => obstacle.box.minY <= box.minY && obstacle.box.maxY >= box.maxY;
  return (
    getWallGapMm(space, box, direction) > 0 &&
    !listTouchingObstacles(space, box, direction).some(
      (obstacle) => isCovered(obstacle) || isAsTall(obstacle),
    )
  );
}
