import findLast from 'lodash/findLast';
import { alignWithRun } from '../furniture/alignWithRun';
import { rebuildModule } from '../furniture/buildModuleParts';
import { createPresetModule, createTemplateModule } from '../furniture/presets';
import { getModuleTraits, getPreset } from '../furniture/traits';
import { getLength } from '../geometry/boxes';
import { getNextModuleNumber } from '../rooms/design';
import { getModuleBox } from './moduleBox';
import { createInsufficientSpaceError } from './replaceItem';
import { canShrinkTo } from './slots';
import { getRoomBox } from './walls';

// Kitchens often have one decor below and another above, so each level continues its own.
function findPreviousModule(modules, preset) {
  const isSameLevel = (module) =>
    (getModuleTraits(module).level === 'upper') === (preset.traits?.level === 'upper');
  // An overhead box can have the materials of the wall cabinets, so no base continues it.
  const isContinued = (module) =>
    isSameLevel(module) && (module.presetKey !== 'overheadBox' || preset.key === 'overheadBox');
  return findLast(modules, isContinued) ?? modules.at(-1);
}

/** Returns the greatest height at which module fits under ceilingMm and can be stood up there. */
export function getMaxStandingHeightMm(module, ceilingMm) {
  const supportMm = getLength(getModuleBox(module), 'y') - module.heightMm;
  const tiltedMm = Math.sqrt(Math.max(0, ceilingMm ** 2 - module.depthMm ** 2));
  return Math.min(ceilingMm - supportMm, Math.ceil(tiltedMm) - 1);
}

function fitUnderCeiling(module, ceilingMm) {
  const heightMm = getMaxStandingHeightMm(module, ceilingMm);
  if (heightMm >= module.heightMm) return module;
  if (!canShrinkTo(module, 'heightMm', heightMm)) {
    throw createInsufficientSpaceError(module, 'y', ceilingMm);
  }
  return rebuildModule(module, { heightMm });
}

/**
 * Returns the module that preset would add to design: in the materials of previousModule, at the
 * sizes of its run, and low enough for the room. Throws a UserError if the ceiling is too low for it.
 */
export function buildPresetModule(
  design,
  preset,
  settings,
  previousModule = findPreviousModule(design.modules, preset),
) {
  const { room, modules } = design;
  const module = alignWithRun(createPresetModule(preset, { settings, previousModule }), modules);
  return fitUnderCeiling({ ...module, number: getNextModuleNumber(design) }, getRoomBox(room).maxY);
}

/** buildPresetModule for a template, which keeps its own sizes where the ceiling allows. */
export function buildTemplateModule(design, template, settings) {
  const previousModule = findPreviousModule(design.modules, getPreset(template.module.presetKey));
  const module = createTemplateModule(template, { settings, previousModule });
  return fitUnderCeiling(
    { ...module, number: getNextModuleNumber(design) },
    getRoomBox(design.room).maxY,
  );
}
