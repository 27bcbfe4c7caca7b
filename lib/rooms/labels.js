// Names that the user sees. t is the i18next translation function.
import { getModuleName } from '../furniture/labels';
import { isObstacle } from './obstacleTypes';

export function getItemName(t, item) {
  return isObstacle(item) ? t(`rooms.obstacles.${item.type}`) : getModuleName(t, item);
}

/** Names a result of listProjectDimensions: "Sink wall · Width". */
export function getDimensionName(t, { noteTitle, label, number }) {
  return `${noteTitle} · ${label || t('design.measurement.dimension', { number })}`;
}
