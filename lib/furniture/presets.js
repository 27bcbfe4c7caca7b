import pick from 'lodash/pick';
import { splitAtSheetSize } from '../materials/splitAtSheetSize';
import { createModule } from './createModule';
import { APPEARANCE_OPTIONS } from './schemas';

/** The entries of the palette, named by furniture.presets.<key> and furniture.presetGroups.<group>. */
export const MODULE_PRESETS = [
  { key: 'base', group: 'lower', kind: 'base', variant: 'standard' },
  { key: 'drawerBank', group: 'lower', kind: 'drawerBank', variant: 'standard' },
  { key: 'sinkBase', group: 'lower', kind: 'base', variant: 'sink' },
  { key: 'cooktopBase', group: 'lower', kind: 'base', variant: 'cooktop' },
  { key: 'cornerBase', group: 'lower', kind: 'base', variant: 'blindCorner' },
  { key: 'spiceRack', group: 'lower', kind: 'spiceRack', variant: 'standard' },
  { key: 'wall', group: 'upper', kind: 'wall', variant: 'hinged' },
  { key: 'flapWall', group: 'upper', kind: 'wall', variant: 'flap' },
  { key: 'openWall', group: 'upper', kind: 'wall', variant: 'open' },
  { key: 'cornerWall', group: 'upper', kind: 'wall', variant: 'blindCorner' },
  { key: 'tower', group: 'tall', kind: 'tower', variant: 'oven' },
  { key: 'pantryTower', group: 'tall', kind: 'tower', variant: 'pantry' },
  { key: 'fridge', group: 'tall', kind: 'fridge', variant: 'standard' },
  { key: 'wardrobe', group: 'bedroom', kind: 'wardrobe', variant: 'hinged' },
  { key: 'slidingWardrobe', group: 'bedroom', kind: 'wardrobe', variant: 'sliding' },
  { key: 'panel', group: 'livingRoom', kind: 'panel', variant: 'plain' },
  { key: 'slattedPanel', group: 'livingRoom', kind: 'panel', variant: 'slatted' },
  { key: 'lowUnit', group: 'livingRoom', kind: 'base', variant: 'low' },
];

/** Returns the palette entry of a module's kind and variant, or undefined. */
export function findPreset({ kind, constructionOptions }) {
  return MODULE_PRESETS.find(
    (preset) => preset.kind === kind && preset.variant === constructionOptions?.variant,
  );
}

/**
 * Returns a module with its parts, built with the workshop's construction defaults and sheet size,
 * and with the materials and handle style of previousModule.
 */
export function createPresetModule(preset, { settings, previousModule }) {
  const module = createModule(preset.kind, {
    constructionOptions: {
      ...settings.constructionDefaults,
      ...pick(previousModule?.constructionOptions, APPEARANCE_OPTIONS),
      variant: preset.variant,
    },
  });
  return splitAtSheetSize(module, settings);
}
