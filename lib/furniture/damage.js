// A damaged module has a JSON column that failed validation. It reads as an ordinary module with
// default options and its stored parts, so it is drawn, moved, cut and priced like any other. It is
// never rebuilt, which would replace those parts with a guess.
import { UserError } from '../../utils/UserError';

const DAMAGE_MESSAGE_KEY = 'furniture.errors.damaged';

export function isDamaged(module) {
  return module.unreadableJson !== undefined;
}

export function requireUndamaged(module) {
  if (isDamaged(module)) throw new UserError(DAMAGE_MESSAGE_KEY);
}

export function listDamageWarnings(module) {
  return isDamaged(module) ? [{ messageKey: DAMAGE_MESSAGE_KEY }] : [];
}
