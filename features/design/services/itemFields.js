// A field is a size or distance of an item that can be typed: { name, valueMm, minMm }.
import findKey from 'lodash/findKey';
import { MIN_LENGTH_MM } from '../../../constants/limits';
import { getItemPosition, positionItem } from '../../../lib/placement/moveItem';
import { resizeItem, SIZE_FIELDS_BY_AXIS } from '../../../lib/placement/resizeItem';
import { getItemWall, getRunDirection, getSide } from '../../../lib/placement/walls';
import { isInWall, isObstacle, MIN_OBSTACLE_SIZE_MM } from '../../../lib/rooms/obstacleTypes';

/** Returns the name of a field. alongWallMm is named after the corner that it is measured from. */
export function getFieldLabel(t, name, item) {
  if (name !== 'alongWallMm') return t([`design.fields.${name}`, `common.sizes.${name}`]);
  return t(`design.fields.alongWallMm.${getSide(-getRunDirection(getItemWall(item)))}`);
}

export function listSizeFields(item) {
  return Object.entries(SIZE_FIELDS_BY_AXIS)
    .filter(([axis]) => axis !== 'z' || !isInWall(item))
    .map(([, name]) => ({
      name,
      valueMm: item[name],
      minMm: isObstacle(item) ? MIN_OBSTACLE_SIZE_MM : MIN_LENGTH_MM,
    }));
}

export function listPositionFields(item, room) {
  return Object.entries(getItemPosition(room, item))
    .filter(
      ([name, valueMm]) => Number.isFinite(valueMm) && (name !== 'fromWallMm' || !isInWall(item)),
    )
    .map(([name, valueMm]) => ({ name, valueMm, minMm: 0 }));
}

/** Returns design with the field name of an item set to valueMm. */
export function setItemField(design, itemId, { name, valueMm }) {
  const axis = findKey(SIZE_FIELDS_BY_AXIS, (sizeField) => sizeField === name);
  return axis
    ? resizeItem(design, itemId, { axis, sizeMm: valueMm })
    : positionItem(design, itemId, { [name]: valueMm });
}
