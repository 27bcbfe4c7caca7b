// Names that the user sees. t is the i18next translation function.
import { foldText } from '../../utils/text';
import { getSurfaceName } from '../furniture/labels';

export function getDecorName(t, decor) {
  return getSurfaceName(t, { finish: decor.finish, decor });
}

/** Returns the decor of that finish whose name differs at most in case, accents and spaces. */
export function findDecorByName(t, decors, { finish, name }) {
  const foldedName = foldText(name);
  return decors.find(
    (decor) => decor.finish === finish && foldText(getDecorName(t, decor)) === foldedName,
  );
}
