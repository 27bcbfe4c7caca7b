import pickBy from 'lodash/pickBy';
import { MAX_LENGTH_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { getDecorOfFinish } from '../materials/decors';
import { applyMaterialRules, applyOverride, createPart, CUSTOM_DRAFT } from './createPart';
import { requireUndamaged } from './damage';
import { addSizedHardware } from './hardware';
import { buildDrafts } from './kinds';
import { createTooSmallError, SIZE_FIELDS } from './minimumSize';
import { isCustomKey } from './partKeys';
import { MAX_THICKNESS_MM } from './schemas';
import { splitPart } from './splitPart';

function isRemoved(module, part) {
  return module.partOverrides[part.key]?.isRemoved === true;
}

function buildDraftParts(module, draft) {
  const applyEdits = (part) => applyMaterialRules(applyOverride(module, part));
  const part = addSizedHardware(applyEdits(createPart(module, draft)));
  if (isRemoved(module, part)) return [part];
  const pieces = splitPart(module, part, draft);
  return pieces.length === 1 ? pieces : pieces.map(applyEdits);
}

/** Returns every part of module, including those that the joiner removed. */
function buildAllParts(module) {
  const drafts = buildDrafts(module);
  if (!drafts) throw createTooSmallError(module);
  const customDrafts = Object.keys(module.partOverrides)
    .filter(isCustomKey)
    .map((key) => ({ ...CUSTOM_DRAFT, key }));
  return [...drafts, ...customDrafts].flatMap((draft) => buildDraftParts(module, draft));
}

/** Returns the parts of module. Throws a UserError that names the minimum if it is too small. */
export function buildModuleParts(module) {
  return buildAllParts(module).filter((part) => !isRemoved(module, part));
}

function requireValidSize(module) {
  for (const field of SIZE_FIELDS) {
    if (!Number.isInteger(module[field])) {
      throw new RangeError(`${field} must be an integer, got ${module[field]}`);
    }
    const isThickness = module.kind === 'panel' && field === 'depthMm';
    const maxMm = isThickness ? MAX_THICKNESS_MM : MAX_LENGTH_MM;
    if (module[field] > maxMm) throw new UserError('common.validation.lengthTooLarge', { maxMm });
  }
}

/** Returns the module fields that follow when its options become options. */
function getDependentFields({ kind, constructionOptions: previous }, options) {
  const hasNewSupport =
    options.support !== previous.support || options.supportHeightMm !== previous.supportHeightMm;
  const hasNewBoard = kind === 'panel' && options.frontThicknessMm !== previous.frontThicknessMm;
  return {
    ...(hasNewSupport && options.support !== 'none' && { yMm: options.supportHeightMm }),
    ...(hasNewBoard && { depthMm: options.frontThicknessMm }),
  };
}

/** A decor belongs to one finish, so it leaves with it. */
function dropForeignDecors(options) {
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
  const constructionOptions = dropForeignDecors({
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

  const allParts = buildAllParts(changed);
  const parts = allParts.filter((part) => !isRemoved(changed, part));
  if (parts.every((part) => part.role === 'custom'))
    throw new UserError('furniture.errors.lastPart');
  const partOverrides = pickBy(changed.partOverrides, (_, key) =>
    allParts.some((part) => part.key === key || part.key === `${key}.piece1`),
  );
  return { ...changed, partOverrides, parts };
}
