// Makes modules from the palette's presets and from the joiner's templates.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { UserError } from '../../utils/UserError';
import { splitAtSheetSize } from '../materials/splitAtSheetSize';
import { createModule } from './createModule';
import { MODULE_PRESETS } from './presetCatalogue';
import { APPEARANCE_OPTIONS } from './schemas';
import { fitBays } from './zones/automaticCounts';
import { changeSplit, listZones, removeFronts, setRootZone } from './zones/zoneTree';

export { MODULE_PRESETS };

export const PRESETS_BY_KEY = keyBy(MODULE_PRESETS, 'key');

/** A handle style that a preset imposes, as a mirror door does, is not passed on. */
function getSharedAppearance(module) {
  if (!module) return {};
  const imposedOptions = PRESETS_BY_KEY[module.presetKey].options;
  return pickBy(
    pick(module.constructionOptions, APPEARANCE_OPTIONS),
    (value, name) => value !== imposedOptions[name],
  );
}

/**
 * Returns a module with its parts, built with the workshop's construction defaults and sheet size,
 * and with the materials and handle style of previousModule.
 */
export function createPresetModule(preset, { settings, previousModule }) {
  const constructionOptions = {
    ...settings.constructionDefaults,
    ...getSharedAppearance(previousModule),
    ...preset.options,
  };
  const module = createModule(preset.kind, { presetKey: preset.key, constructionOptions });
  return splitAtSheetSize(module, settings);
}

/** Returns a module as template saved it, but in the materials and handles of previousModule. */
export function createTemplateModule({ name, module: fields }, { settings, previousModule }) {
  if (!fields) throw new UserError('furniture.templates.damaged');
  const imposedOptions = PRESETS_BY_KEY[fields.presetKey].options;
  const constructionOptions = {
    ...fields.constructionOptions,
    ...pickBy(getSharedAppearance(previousModule), (_, option) => !(option in imposedOptions)),
  };
  const module = createModule(fields.kind, { ...fields, name, constructionOptions });
  return splitAtSheetSize(module, settings);
}

/** Returns the presets that module can be turned into, its own included. */
export function listRelatedPresets({ presetKey }) {
  const { family } = PRESETS_BY_KEY[presetKey];
  return MODULE_PRESETS.filter((preset) => family && preset.family === family);
}

/** Returns the root zone of a module that turns from one preset's root into another's. */
function switchRootZone(rootZone, previousRoot, nextRoot) {
  if (isEqual(previousRoot, nextRoot)) return rootZone;
  const listContents = (root) => listZones(root).map((zone) => zone.contents);
  const keepsContents =
    rootZone.split?.axis === 'x' && isEqual(listContents(previousRoot), listContents(nextRoot));
  if (!keepsContents) return nextRoot;

  const { distribution, maxBayWidthMm, childZones: nextBays } = nextRoot.split;
  const rootWithoutFronts = removeFronts(rootZone);
  return changeSplit(
    { ...rootWithoutFronts, front: nextRoot.front },
    {
      ...(rootZone.split.maxBayWidthMm && { distribution, maxBayWidthMm }),
      childZones: rootWithoutFronts.split.childZones.map((bay) => ({
        ...bay,
        front: nextBays[0].front,
      })),
    },
  );
}

/**
 * Returns module, not yet rebuilt, with whatever tells the preset presetKey from its own. Where the
 * two differ only in their fronts, it keeps what its zones hold.
 */
export function switchPreset(module, presetKey) {
  if (presetKey === module.presetKey) return module;
  const [previous, next] = [module.presetKey, presetKey].map((key) => PRESETS_BY_KEY[key]);
  const nextOptions = createModule(next.kind, { presetKey }).constructionOptions;
  const constructionOptions = {
    ...module.constructionOptions,
    ...pickBy(nextOptions, (_, name) => next.options[name] !== previous.options[name]),
  };
  const switched = { ...module, presetKey, constructionOptions };
  if (!module.interior) return switched;
  const rootZone = switchRootZone(module.interior.rootZone, previous.rootZone, next.rootZone);
  return fitBays(setRootZone(switched, rootZone));
}
