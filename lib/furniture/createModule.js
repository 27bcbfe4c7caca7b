import find from 'lodash/find';
import { getBoardSize } from './builders/buildBody';
import { MODULE_PRESETS } from './presetCatalogue';
import { constructionOptionsSchema } from './schemas';
import { createInterior } from './zones/zoneTree';

/**
 * Returns a module, without parts, with the defaults of kind, or with those of
 * properties.presetKey. properties override any field.
 */
export function createModule(kind, properties = {}) {
  const { presetKey } = properties;
  const preset = find(MODULE_PRESETS, presetKey ? { key: presetKey } : { kind });
  const constructionOptions = constructionOptionsSchema.parse({
    ...preset.options,
    ...properties.constructionOptions,
  });
  return {
    id: null,
    number: 1,
    kind: preset.kind,
    name: null,
    xMm: 0,
    zMm: 0,
    rotationDeg: 0,
    leftCover: false,
    rightCover: false,
    railClearanceMm: null,
    interior: preset.rootZone ? createInterior(preset.rootZone) : null,
    partOverrides: {},
    ...preset.fields,
    ...getBoardSize(constructionOptions),
    ...properties,
    presetKey: preset.key,
    constructionOptions,
  };
}
