import findLast from 'lodash/findLast';
import { alignWithRun } from '../../../lib/furniture/alignWithRun';
import { createPresetModule } from '../../../lib/furniture/presets';

// Kitchens often have one decor below and another above, so each level continues its own.
function findPreviousModule(modules, preset) {
  const isSameLevel = (module) => (module.kind === 'wall') === (preset.kind === 'wall');
  return findLast(modules, isSameLevel) ?? modules.at(-1);
}

/** Returns the module that preset would add to design, in the materials and sizes used so far. */
export function buildPresetModule({ modules }, preset, settings) {
  const previousModule = findPreviousModule(modules, preset);
  return alignWithRun(createPresetModule(preset, { settings, previousModule }), modules);
}
