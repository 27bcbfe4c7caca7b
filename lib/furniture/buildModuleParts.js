import pickBy from 'lodash/pickBy';
import { MAX_LENGTH_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { getDecorOfFinish } from '../materials/decors';
import { buildBody, getBoardSize, getThicknessField } from './builders/buildBody';
import { applyEdits, createCustomSpec, createPart } from './createPart';
import { requireUndamaged } from './damage';
import { addSizedHardware } from './hardware';
import { createTooSmallError, SIZE_FIELDS } from './minimumSize';
import { isCustomKey, isWithinKey } from './partKeys';
import { MAX_THICKNESS_MM } from './schemas';
import { canBeSplit, splitPart } from './splitPart';

function isRemoved(module, part) {
  return module.partOverrides[part.key]?.isRemoved === true;
}

/** Returns { module, allParts }: unfitted with its bays fitted, and its parts, removed ones too. */
function buildAllParts(unfitted) {
  const { module, specs, spaceError } = buildBody(unfitted);
  if (spaceError) throw createTooSmallError(unfitted, spaceError);
  const customSpecs = Object.keys(module.partOverrides)
    .filter(isCustomKey)
    .map((key) => createCustomSpec(key, module.partOverrides[key]));
  const allParts = [];
  for (const spec of specs.concat(customSpecs)) {
    const part = addSizedHardware(applyEdits(module, createPart(module, spec)));
    if (canBeSplit(part, spec)) allParts.push(...splitPart(module, part, spec));
    else allParts.push(part);
  }
  return { module, allParts };
}

/** Returns the parts of module. Throws a UserError that names the minimum if it is too small. */
export function buildModuleParts(module) {
  const { module: fitted, allParts } = buildAllParts(module);
  return allParts.filter((part) => !isRemoved(fitted, part));
}

/** Returns the parts that the joiner removed from module. */
export function listRemovedParts(module) {
  if (!Object.values(module.partOverrides).some((override) => override.isRemoved)) return [];
  return buildAllParts(module).allParts.filter((part) => isRemoved(module, part));
}

function requireValidSize(module) {
  for (const field of SIZE_FIELDS) {
    if (!Number.isInteger(module[field])) {
      throw new RangeError(`${field} must be an integer, got ${module[field]}`);
    }
    const maxMm =
      field === getThicknessField(module.constructionOptions) ? MAX_THICKNESS_MM : MAX_LENGTH_MM;
    if (module[field] > maxMm) throw new UserError('common.validation.lengthTooLarge', { maxMm });
  }
}

/** Returns the module fields that follow when its options become options. */
function getDependentFields({ constructionOptions: previous }, options) {
  const hasNewSupport =
    options.support !== previous.support || options.supportHeightMm !== previous.supportHeightMm;
  const hasNewBoard = options.frontThicknessMm !== previous.frontThicknessMm;
  return {
    ...(hasNewSupport && options.support !== 'none' && { yMm: options.supportHeightMm }),
    ...(hasNewBoard && getBoardSize(options)),
  };
}

/** A decor belongs to one finish, so it leaves with it. */
function dropMismatchedDecors(options) {
  return {
    ...options,
    frontDecor: getDecorOfFinish(options.frontDecor, options.frontFinish),
    carcassDecor: getDecorOfFinish(options.carcassDecor, options.carcassFinish),
  };
}

/**
 * Returns module with changes applied and its parts rebuilt. changes.constructionOptions may be
 * partial. Overrides of parts that no longer exist are dropped, so they never return unnoticed.
 */
export function rebuildModule(module, changes = {}) {
  requireUndamaged(module);
  const constructionOptions = dropMismatchedDecors({
    ...module.constructionOptions,
    ...changes.constructionOptions,
  });
  const changed = {
    ...module,
    ...getDependentFields(module, constructionOptions),
    ...changes,
    constructionOptions,
  };
  requireValidSize(changed);

  const { module: fitted, allParts } = buildAllParts(changed);
  const parts = allParts.filter((part) => !isRemoved(fitted, part));
  if (parts.every((part) => part.role === 'custom'))
    throw new UserError('furniture.errors.lastPart');
  const partOverrides = pickBy(fitted.partOverrides, (_, key) =>
    allParts.some((part) => isWithinKey(part.key, key)),
  );
  return { ...fitted, partOverrides, parts };
}
