// A surface is the { finish, decor } of a part, a sheet or a band. decor is null for a plain finish.
import { BOARD_FINISHES, GLAZING_COLORS, GLAZING_FINISHES } from '../../constants/materials';
import { FINISH_COLORS } from '../../constants/theme';
import { isFrontPart } from '../furniture/drawnParts';

/** The face width of an aluminium frame, which lies inside the box of its part. */
export const FRAME_WIDTH_MM = 45;

const CARCASS_ROLES = [
  'side',
  'divider',
  'bottom',
  'top',
  'stretcher',
  'shelf',
  'shoeShelf',
  'dishShelf',
];

/** Returns whether part is cut from a sheet. */
export function isBoard({ finish }) {
  return BOARD_FINISHES.includes(finish);
}

export function isGlazing({ finish }) {
  return GLAZING_FINISHES.includes(finish);
}

/** A door or drawer front of glass or mirror stands in an aluminium frame. */
export function isFramed(part) {
  return isGlazing(part) && isFrontPart(part);
}

/** Returns the #RRGGBB colour in which every view draws a surface. */
export function getSurfaceColor({ finish, decor }) {
  return decor?.color ?? FINISH_COLORS[finish] ?? GLAZING_COLORS[finish];
}

/** Parts share a sheet or a band only if their surfaces have the same key. */
export function getSurfaceKey({ finish, decor }) {
  return `${finish}|${decor?.id ?? ''}`;
}

function isBandedLikeFronts(module, part) {
  return module.constructionOptions.hasFrontBandOnCarcass && CARCASS_ROLES.includes(part.role);
}

/** Returns whether part takes the band thickness of the fronts. An inner drawer's front does not. */
export function hasFrontBand(module, part) {
  if (part.role === 'drawerFront') return part.zMm >= module.depthMm;
  return part.role === 'door' || part.type === 'fixedPanel' || isBandedLikeFronts(module, part);
}

/** Returns the surface of the band on the edges of part. */
export function getBandSurface(module, part) {
  const { frontFinish, frontDecor } = module.constructionOptions;
  return isBandedLikeFronts(module, part)
    ? { finish: frontFinish, decor: frontDecor }
    : { finish: part.finish, decor: part.decor };
}

/** Returns how many blanks are cut for one part. A doubled board is glued up from two. */
export function countBlanks(part) {
  return part.isDoubled ? 2 : 1;
}

/** Returns the thickness of the sheet from which part is cut. */
export function getBlankThicknessMm(part) {
  return part.thicknessMm / countBlanks(part);
}

/** Returns the material of the sheet from which part is cut. */
export function getBlankMaterial(part) {
  return { thicknessMm: getBlankThicknessMm(part), finish: part.finish, decor: part.decor };
}
