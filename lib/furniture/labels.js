// Names that the user sees. t is the i18next translation function.

export function getKindName(t, module) {
  return t(`furniture.kinds.${module.kind}`);
}

export function getModuleName(t, module) {
  return `${module.number} ${getKindName(t, module)}`;
}

/** Returns the name that identical parts share in the part table: "Side", not "Left side". */
export function getPartName(t, part) {
  return part.name ?? t(`furniture.roles.${part.role}`);
}

export function getMaterialName(t, { thicknessMm, finish, decorName }) {
  return `${decorName ?? t(`common.finishes.${finish}`)} ${thicknessMm} mm`;
}

export function getHardwareName(t, { type, lengthMm }) {
  const name = t(`furniture.hardware.${type}`);
  return lengthMm ? `${name} ${lengthMm} mm` : name;
}
