/*
 * Builders return drafts, which createPart turns into parts. A draft is
 * { key, role, plane, box, material?, bandedEdges?, grainAxis?, groupKey?, motion?, grooveEdge?,
 * hardwareItems?, jointsMm?, isSplitAtEveryJoint? }.
 *
 * box is { minX, maxX, minY, maxY, minZ, maxZ } in module coordinates. material is 'carcass' (the
 * default), 'front', 'back' or 'metal'. jointsMm lists the x positions where the board may be split.
 *
 * An "opening" is the box of an empty space in the carcass. A "face" is the
 * { minX, maxX, minY, maxY } that fronts cover, gaps included.
 */
import range from 'lodash/range';

export const GROOVE_DEPTH_MM = 8;
const GROOVE_PLAY_MM = 1;

/** The width of stretchers, hanging rails, uprights and battens. */
export const STRIP_WIDTH_MM = 80;

/** Thrown by a builder when the module is too small for its options. */
export class SpaceError extends Error {}

export function requireSpace(availableMm, requiredMm) {
  if (availableMm < requiredMm) {
    throw new SpaceError(`availableMm must be at least ${requiredMm}, got ${availableMm}`);
  }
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

/** Returns how far a back or drawer bottom enters the groove of a board of thicknessMm. */
export function getGrooveInsertMm(thicknessMm) {
  return Math.min(GROOVE_DEPTH_MM, thicknessMm) - GROOVE_PLAY_MM;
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

/** Returns count faces of equal width across face. The remainder widens the gaps between them. */
export function divideFace(face, count) {
  const widthMm = face.maxX - face.minX;
  return range(count).map((index) => {
    const minX = face.minX + Math.floor((index * widthMm) / count);
    return { ...face, minX, maxX: minX + Math.floor(widthMm / count) };
  });
}
