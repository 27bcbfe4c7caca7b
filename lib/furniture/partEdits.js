import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { BOARD_FINISHES, GLAZING_FINISHES } from '../../constants/materials';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from './buildModuleParts';
import { getBoardKey, getPartType, isCustomKey } from './partKeys';

const HEIGHT_ADJUSTABLE_TYPES = ['shelf', 'shoeShelf', 'dishShelf', 'hanger'];
const METAL_ROLES = ['foot', 'hanger', 'dishShelf'];
const MIRROR_ROLES = ['door', 'drawerFront', 'cover', 'back', 'custom'];
const GLAZING_TYPES = [
  'door',
  'flapDoor',
  'slidingDoor',
  'drawerFront',
  'shelf',
  'shoeShelf',
  'panel',
  'custom',
];
// A new finish resets these fields, so they count as edited even if they keep their values.
const FINISH_FIELDS = ['decor', 'grainLocked'];
// The pieces of a split board share these.
const BOARD_FIELDS = ['thicknessMm', 'isDoubled'];

export function isHeightAdjustable(part) {
  return HEIGHT_ADJUSTABLE_TYPES.includes(getPartType(part));
}

/** Metal is offered for what can be bought as hardware, and glazing for what takes no screws. */
export function listPartFinishes(part) {
  if (METAL_ROLES.includes(part.role)) return ['metal', ...BOARD_FINISHES];
  return GLAZING_TYPES.includes(getPartType(part))
    ? [...BOARD_FINISHES, ...GLAZING_FINISHES]
    : BOARD_FINISHES;
}

/** A mirror can be glued on a board that faces the room. */
export function canHaveMirror(part) {
  return MIRROR_ROLES.includes(part.role) && part.plane === 'front';
}

function listOverrideKeys(module, partKey) {
  return [partKey, getBoardKey(partKey)].filter((key) => key in module.partOverrides);
}

export function isPartEdited(module, part) {
  return part.role !== 'custom' && listOverrideKeys(module, part.key).length > 0;
}

function requireValidSizes({ widthMm, heightMm, thicknessMm }) {
  const sizesMm = [widthMm, heightMm, thicknessMm];
  if (sizesMm.some((sizeMm) => sizeMm < MIN_LENGTH_MM)) {
    throw new UserError('common.validation.lengthTooSmall', { minMm: MIN_LENGTH_MM });
  }
  if (sizesMm.some((sizeMm) => sizeMm > MAX_LENGTH_MM)) {
    throw new UserError('common.validation.lengthTooLarge', { maxMm: MAX_LENGTH_MM });
  }
}

function mergeOverride(partOverrides, key, fields) {
  if (Object.keys(fields).length === 0) return partOverrides;
  return { ...partOverrides, [key]: { ...partOverrides[key], ...fields } };
}

/**
 * Returns module rebuilt with those of changes that differ from the part as an override.
 * changes.yMm is in module coordinates.
 */
export function editPart(module, partKey, changes) {
  requireValidSizes(changes);
  const part = module.parts.find(({ key }) => key === partKey);
  const hasNewFinish = 'finish' in changes && changes.finish !== part.finish;
  const changedFields = pickBy(
    changes,
    (value, field) =>
      !isEqual(value, part[field]) || (hasNewFinish && FINISH_FIELDS.includes(field)),
  );
  if (isEmpty(changedFields)) return module;

  const boardKey = getBoardKey(partKey);
  // The thickness of a panel's board is the depth of its module.
  const setsDepth = boardKey === 'panel' && 'thicknessMm' in changedFields;
  const boardFields = pick(changedFields, setsDepth ? ['isDoubled'] : BOARD_FIELDS);
  const partOverrides = mergeOverride(
    mergeOverride(module.partOverrides, partKey, omit(changedFields, BOARD_FIELDS)),
    boardKey,
    boardFields,
  );
  return rebuildModule(module, {
    partOverrides,
    ...(setsDepth && { depthMm: changes.thicknessMm }),
  });
}

function dropOverrides(module, keys) {
  const partOverrides = pickBy(module.partOverrides, (_, key) => !keys.includes(key));
  return rebuildModule(module, { partOverrides });
}

/** Drops the edits of a part, and those of the board that it is a piece of. */
export function resetPart(module, partKey) {
  return dropOverrides(module, listOverrideKeys(module, partKey));
}

export function removePart(module, partKey) {
  // Placement reads the module's cover fields, so a cover is removed through them.
  if (partKey === 'leftCover' || partKey === 'rightCover') {
    return rebuildModule(module, { [partKey]: false });
  }
  if (isCustomKey(partKey)) return dropOverrides(module, [partKey]);
  const partOverrides = { ...module.partOverrides, [partKey]: { isRemoved: true } };
  return rebuildModule(module, { partOverrides });
}

export function restorePart(module, partKey) {
  return dropOverrides(module, [partKey]);
}

export function listRemovedPartKeys({ partOverrides }) {
  return Object.keys(partOverrides).filter((key) => partOverrides[key].isRemoved);
}

/** Adds a loose part, which is cut and priced but not drawn. fields hold its name and sizes. */
export function addCustomPart(module, fields) {
  requireValidSizes(fields);
  let number = 1;
  while (`custom${number}` in module.partOverrides) number += 1;
  return rebuildModule(module, {
    partOverrides: { ...module.partOverrides, [`custom${number}`]: fields },
  });
}

/** Returns the edited parts of the module before that its change into after removed. */
export function listRemovedEditedParts(before, after) {
  return before.parts.filter(
    (part) =>
      part.role !== 'custom' &&
      listOverrideKeys(before, part.key).some((key) => !(key in after.partOverrides)) &&
      !after.parts.some(({ key }) => key === part.key),
  );
}
