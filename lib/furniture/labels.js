// Names that the user sees. t is the i18next translation function.

// Where the edges of a part face in the assembled module, if their own names do not say it.
const EDGE_DIRECTIONS = {
  front: {},
  side: { right: 'front', left: 'back' },
  horizontal: { top: 'front', bottom: 'back' },
};

/** Returns the joiner's name for module, or else that of its palette entry. */
export function getKindName(t, { name, presetKey }) {
  return name ?? t(`furniture.presets.${presetKey}`);
}

export function getModuleName(t, module) {
  return `${module.number} ${getKindName(t, module)}`;
}

/** Returns the name that identical parts share in the part table: "Side", not "Left side". */
export function getPartName(t, part) {
  return part.name ?? t(`furniture.partTypes.${part.type}`);
}

/** Returns the name that identifies a part within its module: "Drawer 2 · Left side". */
export function getPartTitle(t, { label, name }) {
  const translateSegment = (segment) => {
    const [, segmentName, number] = segment.match(/^(\D*)(.*)$/);
    return `${t(`furniture.labelSegments.${segmentName}`)} ${number}`.trim();
  };
  return name ?? label.split('.').map(translateSegment).join(' · ');
}

export function getEdgeName(t, part, edge) {
  return t(`furniture.edges.${EDGE_DIRECTIONS[part.plane][edge] ?? edge}`);
}

export function getSurfaceName(t, { finish, decor }) {
  if (!decor) return t(`common.finishes.${finish}`);
  return decor.name ?? t(`materials.swatches.${decor.id}`);
}

export function getMaterialName(t, material) {
  return `${getSurfaceName(t, material)} ${material.thicknessMm} mm`;
}

/** Names an entry of countHardware as a shop does: "Cranked hinge (soft-close)". */
export function getHardwareName(t, { type, lengthMm, arm, isSoftClose }) {
  const name = t(arm ? `materials.hinges.${arm}` : `furniture.hardware.${type}`);
  const sizedName = lengthMm ? `${name} ${lengthMm} mm` : name;
  return isSoftClose ? t('materials.softClose', { name: sizedName }) : sizedName;
}
