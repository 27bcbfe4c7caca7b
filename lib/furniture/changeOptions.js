// "Option values" are one flat object: a module's construction options, its MODULE_OPTIONS, its
// presetKey and its quick counts.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { UserError } from '../../utils/UserError';
import { canHaveSupport } from './builders/buildSupport';
import { rebuildModule } from './buildModuleParts';
import { requireUndamaged } from './damage';
import { mirrorCarcass } from './mirrorModule';
import { switchPreset } from './presets';
import { APPEARANCE_OPTIONS } from './schemas';
import { getModuleTraits } from './traits';
import { getQuickCounts, setQuickCounts } from './zones/quickCounts';

const MODULE_OPTIONS = ['leftCover', 'rightCover', 'railClearanceMm'];
// Drawings and lists read these beside the stored parts.
const PART_INDEPENDENT_OPTIONS = ['railClearanceMm', 'isSoftClose', 'hasFrontBandOnCarcass'];

/** Returns the option values of module, apart from its quick counts. */
export function getOptionValues(module) {
  return {
    ...module.constructionOptions,
    ...pick(module, ['presetKey', ...MODULE_OPTIONS]),
    railClearanceMm: module.railClearanceMm ?? 0,
  };
}

/** The other blind side takes the other hand of the whole carcass. */
function mirrorForBlindSide(module, blindSide) {
  const previousSide = module.constructionOptions.blindSide;
  return previousSide && blindSide && blindSide !== previousSide ? mirrorCarcass(module) : module;
}

/**
 * Returns module with values, which may be partial, or module itself if none differs. A change of
 * PART_INDEPENDENT_OPTIONS alone keeps the stored parts.
 */
export function changeOptions(module, values) {
  requireUndamaged(module);
  const switched = switchPreset(module, values.presetKey ?? module.presetKey);
  const currentValues = getOptionValues(switched);
  const changedValues = pickBy(
    values,
    (value, name) => name in currentValues && !isEqual(value, currentValues[name]),
  );
  const currentCounts = getQuickCounts(switched);
  const changedCounts = pickBy(
    values,
    (count, name) => name in currentCounts && count !== currentCounts[name].value,
  );
  const changedNames = Object.keys({ ...changedValues, ...changedCounts });
  if (switched !== module) changedNames.push('presetKey');
  if (changedNames.length === 0) return module;

  const arranged = setQuickCounts(
    mirrorForBlindSide(switched, changedValues.blindSide),
    changedCounts,
  );
  const options = {
    ...arranged.constructionOptions,
    ...pick(changedValues, Object.keys(module.constructionOptions)),
  };
  if (canHaveSupport(module.constructionOptions) && !canHaveSupport(options)) {
    options.support = 'none';
  }
  const changes = { ...pick(changedValues, MODULE_OPTIONS), constructionOptions: options };
  const keepsParts = changedNames.every((name) => PART_INDEPENDENT_OPTIONS.includes(name));
  return keepsParts ? { ...module, ...changes } : rebuildModule(arranged, changes);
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
    (other) =>
      other.id !== module.id && (scope === 'all' || scope === getModuleTraits(other).level),
  );
  const unchangedModules = new Set([module, ...others]);
  return [
    changeOptions(module, values),
    ...others.map((other) => changeAppearance(other, values)),
  ].filter((result) => !unchangedModules.has(result));
}
