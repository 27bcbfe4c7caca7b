/*
 * Builders return part specs, which createPart turns into parts. A spec is
 * { key, label?, type, plane, box, material?, bandedEdges?, grainAxis?, groupKey?, motion?,
 * grooveEdge?, hardwareItems?, isDoubled?, bays?, isSplitPerBay? }.
 *
 * label defaults to key. box is { minX, maxX, minY, maxY, minZ, maxZ } in module coordinates.
 * material is 'carcass' (the default), 'front', 'back' or 'metal'. bays, [{ id, maxX }], lists where
 * the board may be split.
 *
 * An "opening" is the box of an empty space in the carcass. A "face" is the
 * { minX, maxX, minY, maxY } that fronts cover, gaps included.
 */
import range from 'lodash/range';

const GROOVE_CLEARANCE_MM = 1;

export const MIN_OPENING_MM = 80;
/** The width of hanging rails, uprights and battens. */
export const STRIP_WIDTH_MM = 80;
/** How far loose shelves and inner drawers stand behind the front of the carcass. */
export const SETBACK_MM = 20;

/** Thrown by a builder when subject, a key of furniture.errors.noSpaceFor, has too little space. */
export class SpaceError extends Error {
  constructor(subject) {
    super(`The module has too little space for ${subject}`);
    this.subject = subject;
  }
}

export function requireSpace(availableMm, requiredMm, subject = 'opening') {
  if (availableMm < requiredMm) throw new SpaceError(subject);
}

/** Returns the { key, label } of the part called name in group, which is also a { key, label }. */
export function nameMember(group, name) {
  return { key: `${group.key}.${name}`, label: `${group.label}.${name}` };
}

/** Returns the first of keys that is not removed. Its part carries the hardware that they share. */
export function findHardwareKey(module, keys) {
  return keys.find((key) => !module.partOverrides[key]?.isRemoved);
}

/** Returns the edited thickness of the part with key, or else defaultMm. */
export function getThicknessMm(
  module,
  key,
  defaultMm = module.constructionOptions.carcassThicknessMm,
) {
  return module.partOverrides[key]?.thicknessMm ?? defaultMm;
}

export function getFrontThicknessMm(module, key) {
  return getThicknessMm(module, key, module.constructionOptions.frontThicknessMm);
}

export function getBackThicknessMm(module, key) {
  return getThicknessMm(module, key, module.constructionOptions.backThicknessMm);
}

/** Returns the grainAxis that the joiner chose for the fronts, if any. */
export function getFrontGrainAxis({ constructionOptions }) {
  return { vertical: 'height', horizontal: 'width' }[constructionOptions.frontGrain];
}

/** Returns how far a back or drawer bottom enters the groove of a board of thicknessMm. */
export function getGrooveInsertMm(module, thicknessMm) {
  return Math.min(module.constructionOptions.grooveDepthMm, thicknessMm) - GROOVE_CLEARANCE_MM;
}

/** Returns count whole lengths that sum to totalMm. The first ones take the remainder. */
export function divideLength(totalMm, count) {
  const lengthMm = Math.floor(totalMm / count);
  return range(count).map((index) => lengthMm + (index < totalMm % count ? 1 : 0));
}

/** Returns the { minX, maxX } of widthMm centred in span. */
export function centerSpan(span, widthMm) {
  const minX = Math.floor((span.minX + span.maxX - widthMm) / 2);
  return { minX, maxX: minX + widthMm };
}

export function getWholeFace({ widthMm, heightMm }) {
  return { minX: 0, maxX: widthMm, minY: 0, maxY: heightMm };
}

/** Returns face without the gap that separates it from the adjoining fronts. */
export function subtractDoorGap(module, face) {
  const { doorGapMm } = module.constructionOptions;
  const startGapMm = Math.floor(doorGapMm / 2);
  const endGapMm = doorGapMm - startGapMm;
  return {
    minX: face.minX + startGapMm,
    maxX: face.maxX - endGapMm,
    minY: face.minY + startGapMm,
    maxY: face.maxY - endGapMm,
  };
}
