import clamp from 'lodash/clamp';
import without from 'lodash/without';
import { MAX_LENGTH_MM } from '../../constants/limits';
import { findMinimumMm } from '../furniture/minimumSize';
import { extendBox, getFace, getGap, isInPath, rotateBox, rotateVector } from '../geometry/boxes';
import { isObstacle, MIN_OBSTACLE_SIZE_MM } from '../rooms/obstacleTypes';
import { findItem, listItems } from './designItems';
import { canCollide } from './hollows';
import { getAllowedPushMm, listPushedBoxes } from './pushing';
import { resizeItem, SIZE_FIELDS_BY_AXIS } from './resizeItem';
import { findSnapShift, listFaces } from './snapping';
import { getItemSpace, listOccupants } from './space';
import { getWallBox } from './walls';

/** Returns the growths at which a face meets the wall or a neighbour, or lines up with an item. */
function listSnapGrowths(design, { wall, roomBox, occupants }, item, { axis, direction }) {
  const box = getWallBox(item);
  const measureGrowth = (face) => direction * (face - getFace(box, axis, direction));
  const gapsAheadMm = occupants
    .filter((occupant) => isInPath(box, occupant.box, axis))
    .map((occupant) => getGap(box, occupant.box, axis, direction))
    .filter((gapMm) => gapMm >= 0);
  const occupantsAside = listOccupants(without(listItems(design), item), wall).filter(
    (other) => !isInPath(box, other.box, axis) || !canCollide(item, other.item),
  );
  return [
    Math.min(measureGrowth(getFace(roomBox, axis, direction)), ...gapsAheadMm),
    ...listFaces(occupantsAside, axis).map(measureGrowth),
  ];
}

/** Returns the drag (see moveDrag.js) of the face { axis, direction } of an item. */
export function createResizeDrag(design, itemId, { axis, direction }) {
  const item = findItem(design, itemId);
  const field = SIZE_FIELDS_BY_AXIS[axis];
  const minSizeMm = isObstacle(item) ? MIN_OBSTACLE_SIZE_MM : findMinimumMm(item, field);
  const space = getItemSpace(design, item);
  const box = getWallBox(item);
  const snapGrowthsMm = listSnapGrowths(design, space, item, { axis, direction });

  function getStep(offset, snapDistanceMm) {
    const travelMm = direction * rotateVector(offset, -item.rotationDeg)[axis];
    const snapShiftMm = findSnapShift([travelMm], snapGrowthsMm, snapDistanceMm);
    const sizeMm = clamp(item[field] + travelMm + (snapShiftMm ?? 0), minSizeMm, MAX_LENGTH_MM);
    const growthMm = getAllowedPushMm(space, box, {
      axis,
      direction,
      distanceMm: sizeMm - item[field],
    });
    const pushedBoxes = listPushedBoxes(space, box, { axis, direction, distanceMm: growthMm });
    return {
      item,
      box: rotateBox(extendBox(box, axis, direction, growthMm), item.rotationDeg),
      pushedBoxes: pushedBoxes.map((pushedBox) => rotateBox(pushedBox, item.rotationDeg)),
      values: { [field]: item[field] + growthMm },
      snapKey: snapShiftMm === null ? null : growthMm,
    };
  }

  return {
    getStep,
    applyStep: (step) =>
      resizeItem(design, itemId, { axis, direction, sizeMm: step.values[field] }),
  };
}
