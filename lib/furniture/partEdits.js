import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { BOARD_FINISHES, GLAZING_FINISHES } from '../../constants/materials';
import { UserError } from '../../utils/UserError';
import { canBuild, getThicknessField } from './builders/buildBody';
import { listRemovedParts, rebuildModule } from './buildModuleParts';
import { getBoardKey, isCustomKey, isWithinKey, swapSides } from './partKeys';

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
  'positionedCustom',
];
// A new finish resets these fields, so they count as edited even if they keep their values.
const FINISH_FIELDS = ['decor', 'grainLocked'];
// The pieces of a split board share these.
const BOARD_FIELDS = ['thicknessMm', 'isDoubled'];
const POSITION_FIELDS = ['plane', 'xMm', 'yMm', 'zMm'];

export function isHeightAdjustable(part) {
  return HEIGHT_ADJUSTABLE_TYPES.includes(part.type);
}

/** Metal is offered for what can be bought as hardware, and glazing for what takes no screws. */
export function listPartFinishes(part) {
  if (METAL_ROLES.includes(part.role)) return ['metal', ...BOARD_FINISHES];
  return GLAZING_TYPES.includes(part.type)
    ? [...BOARD_FINISHES, ...GLAZING_FINISHES]
    : BOARD_FINISHES;
}

/** A mirror can be glued on a board that faces the room. */
export function canHaveMirror(part) {
  return MIRROR_ROLES.includes(part.role) && part.plane === 'front';
}

function listOverrideKeys(module, partKey) {
  return Object.keys(module.partOverrides).filter((key) => isWithinKey(partKey, key));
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

/** Returns partOverrides with override for key, or without key if override is empty. */
export function setOverride(partOverrides, key, override) {
  return pickBy({ ...partOverrides, [key]: override }, (fields) => !isEmpty(fields));
}

/** Returns partOverrides with one field of a part set, or dropped if value is undefined. */
function setField(partOverrides, partKey, field, value) {
  const key = BOARD_FIELDS.includes(field) ? getBoardKey(partKey) : partKey;
  const override = { ...partOverrides[key], [field]: value };
  return setOverride(partOverrides, key, value === undefined ? omit(override, field) : override);
}

/** Returns module without the override of one field, if its parts are the same without it. */
function dropRedundantField(module, partKey, field) {
  const partOverrides = setField(module.partOverrides, partKey, field, undefined);
  if (!canBuild({ ...module, partOverrides })) return module;
  const plainModule = rebuildModule(module, { partOverrides });
  return isEqual(plainModule.parts, module.parts) ? plainModule : module;
}

/** The override of an added part holds all its fields. Without a plane, it has no position. */
function setCustomPart(module, key, fields) {
  requireValidSizes(fields);
  const override = fields.plane ? fields : omit(fields, POSITION_FIELDS);
  return rebuildModule(module, { partOverrides: { ...module.partOverrides, [key]: override } });
}

/** Adds a part. fields hold its name and sizes and, if it is to be drawn, its plane and position. */
export function addCustomPart(module, fields) {
  let number = 1;
  while (`custom${number}` in module.partOverrides) number += 1;
  return setCustomPart(module, `custom${number}`, fields);
}

/**
 * Returns module rebuilt with those of changes that differ from the calculated part as an override.
 * Positions are in module coordinates.
 */
export function editPart(module, partKey, changes) {
  if (isCustomKey(partKey)) {
    return setCustomPart(module, partKey, { ...module.partOverrides[partKey], ...changes });
  }
  requireValidSizes(changes);
  const part = module.parts.find(({ key }) => key === partKey);
  const hasNewFinish = 'finish' in changes && changes.finish !== part.finish;
  const changedFields = Object.keys(changes).filter(
    (field) =>
      !isEqual(changes[field], part[field]) || (hasNewFinish && FINISH_FIELDS.includes(field)),
  );
  if (changedFields.length === 0) return module;

  // The thickness of a panel or a single board is a size of its module.
  const options = module.constructionOptions;
  const setsSize = getBoardKey(partKey) === options.body && changedFields.includes('thicknessMm');
  const fields = changedFields.filter((field) => !setsSize || field !== 'thicknessMm');
  const editedModule = rebuildModule(module, {
    partOverrides: fields.reduce(
      (partOverrides, field) => setField(partOverrides, partKey, field, changes[field]),
      module.partOverrides,
    ),
    ...(setsSize && { [getThicknessField(options)]: changes.thicknessMm }),
  });
  return fields.reduce((result, field) => dropRedundantField(result, partKey, field), editedModule);
}

function dropOverrides(module, keys) {
  const partOverrides = pickBy(module.partOverrides, (_, key) => !keys.includes(key));
  return rebuildModule(module, { partOverrides });
}

/** Drops the edits of a part, and those of the board that it is a piece of. */
export function resetPart(module, partKey) {
  return dropOverrides(module, listOverrideKeys(module, partKey));
}

/** A removed part keeps its edits, so the parts around it stay as they are. */
export function removePart(module, partKey) {
  // Placement reads the module's cover fields, so a cover is removed through them.
  if (partKey === 'leftCover' || partKey === 'rightCover') {
    return rebuildModule(module, { [partKey]: false });
  }
  if (isCustomKey(partKey)) return dropOverrides(module, [partKey]);
  const partOverrides = setField(module.partOverrides, partKey, 'isRemoved', true);
  return rebuildModule(module, { partOverrides });
}

export function restorePart(module, partKey) {
  const partOverrides = setField(module.partOverrides, partKey, 'isRemoved', undefined);
  return rebuildModule(module, { partOverrides });
}

/**
 * Returns what changing the module before into after undid: { editedParts, returnedParts }, the
 * edited parts that are gone, and the removed pieces whose board is now split in another way.
 */
export function listLostEdits(before, after) {
  // Mirroring moves an edit to the key of the other side.
  const isMirrored = (key) =>
    swapSides(key) in after.partOverrides && !(swapSides(key) in before.partOverrides);
  const lostKeys = Object.keys(before.partOverrides).filter(
    (key) =>
      !(key in after.partOverrides || isCustomKey(key) || isMirrored(key)) &&
      !after.parts.some((part) => isWithinKey(part.key, key)),
  );
  if (lostKeys.length === 0) return { editedParts: [], returnedParts: [] };

  const isLost = (part) => lostKeys.some((key) => isWithinKey(part.key, key));
  const hasReturned = (part) =>
    after.parts.some(
      ({ key }) =>
        getBoardKey(key) === getBoardKey(part.key) &&
        !before.parts.some((other) => other.key === key),
    );
  return {
    editedParts: before.parts.filter(isLost),
    returnedParts:
      after.parts.length > 0 ? listRemovedParts(before).filter(isLost).filter(hasReturned) : [],
  };
}
