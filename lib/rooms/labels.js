// Names that the user sees. t is the i18next translation function.
import { foldText } from '../../utils/text';
import { getModuleName } from '../furniture/labels';
import { isObstacle } from './obstacleTypes';

export function getItemName(t, item) {
  return isObstacle(item) ? t(`rooms.obstacles.${item.type}`) : getModuleName(t, item);
}

/** Names a result of listProjectDimensions: "Sink wall · Width". */
export function getDimensionName(t, { noteTitle, label, number }) {
  return `${noteTitle} · ${label || t('design.measurement.dimension', { number })}`;
}

/** Returns the group of presets that the name of room suggests, such as 'bedroom', or undefined. */
export function findRoomGroup(t, room) {
  const name = foldText(room.name);
  // "Suite bathroom" is a bathroom, so that comes first.
  return ['bathroom', 'bedroom', 'livingRoom'].find((group) =>
    t(`rooms.groupWords.${group}`)
      .split(' ')
      .some((word) => name.includes(word)),
  );
}
