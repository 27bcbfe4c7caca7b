// A damaged module has a JSON column that failed validation. It reads as an ordinary module with
// default options and its stored parts, so it is drawn, moved, cut and priced like any other. It is
// never rebuilt, which would replace those parts with a guess.
import { UserError } from '../../utils/UserError';
import { createModule } from './createModule';
import { createInterior } from './zones/zoneTree';

const DAMAGE_MESSAGE_KEY = 'furniture.errors.damaged';

/** Returns module, whose unreadable fields are undefined, with defaults and an empty interior. */
export function markDamaged(module, unreadableJson) {
  const defaults = createModule(module.kind, { presetKey: module.presetKey });
  return {
    ...module,
    constructionOptions: module.constructionOptions ?? defaults.constructionOptions,
    interior: defaults.interior && createInterior(),
    partOverrides: module.partOverrides ?? {},
    unreadableJson,
  };
}

export function isDamaged(module) {
  return module.unreadableJson !== undefined;
}

export function requireUndamaged(module) {
  if (isDamaged(module)) throw new UserError(DAMAGE_MESSAGE_KEY);
}

export function listDamageWarnings(module) {
  return isDamaged(module) ? [{ messageKey: DAMAGE_MESSAGE_KEY }] : [];
}
