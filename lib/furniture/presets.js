import { rebuildModule } from './buildModuleParts';
import { createModule, MODULE_KINDS } from './createModule';

/** The entries of the palette. The name of each is the translation of furniture.presets.<key>. */
export const MODULE_PRESETS = MODULE_KINDS.map((kind) => ({ key: kind, kind }));

/** Returns a module with its parts, built with the workshop's construction defaults. */
export function createPresetModule(preset, { settings }) {
  return rebuildModule(
    createModule(preset.kind, { constructionOptions: settings.constructionDefaults }),
  );
}
