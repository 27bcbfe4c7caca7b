import findLast from 'lodash/findLast';
import { createPresetModule } from '../../../lib/furniture/presets';

// Kitchens often have one decor below and another above, so each level continues its own.
function findPreviousModule(design, preset) {
  const modules = design.modules.filter((module) => !module.damagedColumns);
  const isSameLevel = (module) => (module.kind === 'wall') === (preset.kind === 'wall');
  return findLast(modules, isSameLevel) ?? modules.at(-1);
}

/** Returns the module that preset would add to design, in the materials used so far. */
export function buildPresetModule(design, preset, settings) {
  return createPresetModule(preset, {
    settings,
    previousModule: findPreviousModule(design, preset),
  });
}
