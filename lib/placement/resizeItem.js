import { getThicknessField } from '../furniture/builders/buildBody';
import { rebuildModule } from '../furniture/buildModuleParts';
import { getModuleTraits } from '../furniture/traits';
import { getCenter } from '../geometry/boxes';
import { isInWall, isObstacle } from '../rooms/obstacleTypes';
import { findItem, getMountingType } from './designItems';
import { replaceItem } from './replaceItem';
import { getItemSpace, getSideGapMm } from './space';
import { getRunDirection, getWallBox, translateOnWall } from './walls';

/** The size of an item along each axis of wall coordinates. */
export const SIZE_FIELDS_BY_AXIS = { x: 'widthMm', y: 'heightMm', z: 'depthMm' };

/** Returns false for the thickness of a panel or board, and of what is part of a wall. */
export function isStretchable(item, axis) {
  if (isObstacle(item)) return axis !== 'z' || !isInWall(item);
  return getThicknessField(item.constructionOptions) !== SIZE_FIELDS_BY_AXIS[axis];
}

/** Returns whether item is a module outside any run that is centred on an obstacle of its wall. */
function isCenteredOnObstacle({ obstacles }, item) {
  if (isObstacle(item) || getModuleTraits(item).runGroup) return false;
  const centerX = getCenter(getWallBox(item), 'x');
  return obstacles.some(
    (obstacle) =>
      obstacle.rotationDeg === item.rotationDeg &&
      Math.abs(getCenter(getWallBox(obstacle), 'x') - centerX) <= 1,
  );
}

// A typed width keeps the side that touches something. A fridge housing stays centred in its gap,
// a vanity on its drain and a headboard on its bed.
function chooseWidthDirection(design, item) {
  if (isCenteredOnObstacle(design, item)) return 0;
  const space = getItemSpace(design, item);
  const direction = getRunDirection(space.wall);
  const gapBehindMm = getSideGapMm(space, getWallBox(item), -direction);
  const gapAheadMm = getSideGapMm(space, getWallBox(item), direction);
  const isCentered = !isObstacle(item) && getModuleTraits(item).isCenteredInSlot;
  if (isCentered && Math.abs(gapBehindMm - gapAheadMm) <= 1) return 0;
  return gapBehindMm > 0 && gapAheadMm === 0 ? -direction : direction;
}

function chooseDirection(design, item, axis) {
  if (axis === 'x') return chooseWidthDirection(design, item);
  return axis === 'y' && getMountingType(item) === 'ceiling' ? -1 : 1;
}

/**
 * Returns design with the size of an item along axis set to sizeMm. direction (1 or -1) names the
 * face that moves; without it, the item grows forwards, towards its free side, or upwards unless it
 * hangs from the ceiling.
 */
export function resizeItem(design, itemId, { axis, sizeMm, direction }) {
  const item = findItem(design, itemId);
  const growthMm = sizeMm - item[SIZE_FIELDS_BY_AXIS[axis]];
  if (growthMm === 0) return design;

  const growthDirection = direction ?? chooseDirection(design, item, axis);
  const originShiftMm = Math.round((growthMm * (growthDirection - 1)) / 2);
  const size = { [SIZE_FIELDS_BY_AXIS[axis]]: sizeMm };
  const resizedItem = isObstacle(item) ? { ...item, ...size } : rebuildModule(item, size);
  return replaceItem(design, translateOnWall(resizedItem, { [axis]: originShiftMm }));
}
