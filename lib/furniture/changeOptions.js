// "Option values" are one flat object: a module's construction options and its MODULE_OPTIONS.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from './buildModuleParts';
import { requireUndamaged } from './damage';
import { APPEARANCE_OPTIONS } from './schemas';

const MODULE_OPTIONS = ['leftCover', 'rightCover', 'railClearanceMm'];
// Drawings and lists read these beside the stored parts.
const PART_INDEPENDENT_OPTIONS = ['railClearanceMm', 'isSoftClose', 'hasFrontBandOnCarcass'];

export function getOptionValues({ constructionOptions, leftCover, rightCover, railClearanceMm }) {
  return { ...constructionOptions, leftCover, rightCover, railClearanceMm: railClearanceMm ?? 0 };
}

/**
 * Returns module with values, which may be partial, or module itself if none differs. A change of
 * PART_INDEPENDENT_OPTIONS alone keeps the stored parts.
 */
export function changeOptions(module, values) {
  requireUndamaged(module);
  const currentValues = getOptionValues(module);
  const changedNames = Object.keys(values).filter(
    (name) => !isEqual(values[name], currentValues[name]),
  );
  if (changedNames.length === 0) return module;

  const changedValues = pick(values, changedNames);
  const changes = {
    ...pick(changedValues, MODULE_OPTIONS),
    constructionOptions: { ...module.constructionOptions, ...omit(changedValues, MODULE_OPTIONS) },
  };
  const keepsParts = changedNames.every((name) => PART_INDEPENDENT_OPTIONS.includes(name));
  return keepsParts ? { ...module, ...changes } : rebuildModule(module, changes);
}

/** Returns 'upper' for what hangs on the wall, and 'lower' for everything else. */
export function getModuleLevel({ kind }) {
  return kind === 'wall' || kind === 'panel' ? 'upper' : 'lower';
}

function changeAppearance(module, values) {
  try {
    return changeOptions(module, pick(values, APPEARANCE_OPTIONS));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    const messageValues = {
      ...error.messageValues,
      causeKey: error.messageKey,
      number: module.number,
    };
    throw new UserError('furniture.errors.inModule', messageValues, { cause: error });
  }
}

/**
 * Returns the modules that change when module gets values, and the others in scope get its
 * materials and handle style. scope is 'module', 'lower', 'upper' or 'all'.
 */
export function listChangedModules({ module, modules, values, scope }) {
  const others = modules.filter(
    (other) => other.id !== module.id && (scope === 'all' || scope === getModuleLevel(other)),
  );
  const unchangedModules = new Set([module, ...others]);
  return [
    changeOptions(module, values),
    ...others.map((other) => changeAppearance(other, values)),
  ].filter((result) => !unchangedModules.has(result));
}
