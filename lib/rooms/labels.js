// Names that the user sees. t is the i18next translation function.
import uniq from 'lodash/uniq';
import { foldText } from '../../utils/text';
import { getModuleName, getPartName } from '../furniture/labels';
import { listLostEdits } from '../furniture/partEdits';
import { indexItems } from '../placement/designItems';
import { isObstacle } from './obstacleTypes';

export function getItemName(t, item) {
  return isObstacle(item) ? t(`rooms.obstacles.${item.type}`) : getModuleName(t, item);
}

/** Names a result of listProjectDimensions: "Sink wall · Width". */
export function getProjectDimensionName(t, { noteTitle, label, number }) {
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

/** Returns the sentences about the part edits of design that nextDesign has lost. */
export function listLostEditNotes(t, design, nextDesign) {
  const nextModulesById = indexItems(nextDesign.modules);
  const losses = design.modules.flatMap((module) => {
    const nextModule = nextModulesById.get(module.id) ?? { parts: [], partOverrides: {} };
    return nextModule.parts === module.parts ? [] : listLostEdits(module, nextModule);
  });
  const listNotes = (messageKey, parts) => {
    const names = uniq(parts.map((part) => getPartName(t, part))).join(', ');
    return parts.length > 0 ? [t(messageKey, { count: parts.length, names })] : [];
  };
  return [
    ...listNotes(
      'design.editedPartsRemoved',
      losses.flatMap((loss) => loss.editedParts),
    ),
    ...listNotes(
      'furniture.returnedParts',
      losses.flatMap((loss) => loss.returnedParts),
    ),
  ];
}
