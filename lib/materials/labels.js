// Names that the user sees. t is the i18next translation function.
import { foldText } from '../../utils/text';
import { getMaterialName, getSurfaceName } from '../furniture/labels';
import { isFramed } from './surfaces';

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

/** Returns the name of a roll: "Walnut 22 × 1 mm". */
export function getBandName(t, band) {
  const { widthMm, thicknessMm } = band;
  return `${getSurfaceName(t, band)} ${t('materials.bands.size', { widthMm, thicknessMm })}`;
}

/** Returns the name of the price of an entry of BAND_TYPES. */
export function getBandTypeName(t, surface, type) {
  return `${t(`materials.bands.types.${type}`)} · ${getSurfaceName(t, surface)}`;
}

/** Returns what a client reads that part is made of. */
export function describePartMaterial(t, part) {
  if (isFramed(part)) return t('materials.glazing.inFrame', { name: getSurfaceName(t, part) });
  const name = getMaterialName(t, part);
  return part.hasMirror ? t('materials.glazing.mirrorOn', { name }) : name;
}
