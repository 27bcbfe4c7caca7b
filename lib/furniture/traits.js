// What placement, drawing and pricing may ask of a module. They never test its kind.
import { rebuildModule } from './buildModuleParts';
import { findPreset, MODULE_PRESETS } from './presets';

const RUN_GROUPS = ['lower', 'upper', 'tall'];
const WORKTOP_KINDS = ['base', 'drawerBank', 'spiceRack'];

export function getPreset(key) {
  return MODULE_PRESETS.find((preset) => preset.key === key);
}

/**
 * body: 'cabinet', 'panel' or 'board'.
 * mountingType: 'floor' or 'wall'.
 * runGroup: the kitchen run that the module lines up with: 'lower', 'upper', 'tall' or null.
 * hasWorktop: whether stone covers it. fixtureType: the 'sink' or 'cooktop' in that stone, or null.
 * blindSide, adjoiningDepthMm: the end that another run stands in front of, and its depth, or null.
 * isCenteredInSlot: it is never narrowed, and stands in the middle of its free width.
 * sharesCovers: it has a cover on each free side, and none where it meets another such module.
 * showsInterior: the client's document also draws it without doors.
 */
export function getModuleTraits(module) {
  const { kind, constructionOptions: options } = module;
  const { variant } = options;
  const isBlind = variant === 'blindCorner';
  const isHung = kind === 'wall' || kind === 'panel' || variant === 'low';
  const group = findPreset(module)?.group;
  return {
    body: kind === 'panel' ? 'panel' : 'cabinet',
    mountingType: isHung && options.support === 'none' ? 'wall' : 'floor',
    runGroup: RUN_GROUPS.includes(group) ? group : null,
    hasWorktop: WORKTOP_KINDS.includes(kind) && variant !== 'low',
    fixtureType: variant === 'sink' || variant === 'cooktop' ? variant : null,
    blindSide: isBlind ? options.blindSide : null,
    adjoiningDepthMm: isBlind ? options.adjoiningDepthMm : null,
    isCenteredInSlot: kind === 'fridge',
    sharesCovers: kind === 'tower' || kind === 'wardrobe',
    showsInterior: kind === 'wardrobe',
  };
}

/** Returns whether setBlindCorner accepts module. */
export function canHaveBlindCorner(module) {
  return module.constructionOptions.variant === 'blindCorner';
}

/** Returns module with a fixed panel on side, wide enough for a run of adjoiningDepthMm. */
export function setBlindCorner(module, { side, adjoiningDepthMm }) {
  return rebuildModule(module, { constructionOptions: { blindSide: side, adjoiningDepthMm } });
}
