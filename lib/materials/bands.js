// A band is { finish, decor, thicknessMm, widthMm }: one roll as it is bought.
import { BAND_THICKNESSES_MM } from '../../constants/materials';
import { countBandedEdges } from '../cutList/partOrientation';
import { getBandSurface, getSurfaceKey, hasFrontBand, isBoard } from './surfaces';

const [STANDARD_THICKNESS_MM] = BAND_THICKNESSES_MM;
export const STANDARD_BAND_WIDTH_MM = 22;
const ROLL_WIDTHS_MM = [STANDARD_BAND_WIDTH_MM, 29, 35, 45, 64, 100];
// A band overhangs its board, and is trimmed flush.
const MIN_OVERHANG_MM = 3;

function getBandWidthMm({ thicknessMm }) {
  const minWidthMm = thicknessMm + MIN_OVERHANG_MM;
  return ROLL_WIDTHS_MM.find((widthMm) => widthMm >= minWidthMm) ?? minWidthMm;
}

/** Returns the band on the edges of part, or null. The thicknesses are those of its project. */
export function getPartBand(
  module,
  part,
  {
    frontBandThicknessMm = STANDARD_THICKNESS_MM,
    otherBandThicknessMm = STANDARD_THICKNESS_MM,
  } = {},
) {
  if (!isBoard(part) || !Object.values(part.bandEdges).includes(true)) return null;
  const { finish, decor } = getBandSurface(module, part);
  const thicknessMm = hasFrontBand(module, part) ? frontBandThicknessMm : otherBandThicknessMm;
  return { finish, decor, thicknessMm, widthMm: getBandWidthMm(part) };
}

export function getBandKey(band) {
  return `${getSurfaceKey(band)}|${band.thicknessMm}|${band.widthMm}`;
}

/** Returns whether band is the thin, narrow one in the part's own surface, which needs no note. */
export function isStandardBand(band, part) {
  return (
    band.thicknessMm === STANDARD_THICKNESS_MM &&
    band.widthMm === STANDARD_BAND_WIDTH_MM &&
    getSurfaceKey(band) === getSurfaceKey(part)
  );
}

/** Returns the { widthMm, heightMm } to saw. The 0.45 mm band is not deducted. */
export function getCutSize({ widthMm, heightMm, bandEdges }, band) {
  const deductionMm = Math.floor(band?.thicknessMm ?? 0);
  const { widthEdgeCount, heightEdgeCount } = countBandedEdges(bandEdges);
  return {
    widthMm: Math.max(1, widthMm - heightEdgeCount * deductionMm),
    heightMm: Math.max(1, heightMm - widthEdgeCount * deductionMm),
  };
}

/** Returns the length of band that one part takes. */
export function getBandingMm({ widthMm, heightMm, bandEdges }, overlengthMm) {
  const { widthEdgeCount, heightEdgeCount } = countBandedEdges(bandEdges);
  return widthEdgeCount * (widthMm + overlengthMm) + heightEdgeCount * (heightMm + overlengthMm);
}
