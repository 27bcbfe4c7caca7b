import { DEFAULT_SHEET_SIZE } from '../../constants/materials';

export const FALLBACK_THICKNESS_BY_THICKNESS = { 18: 15 };

function findSheetPrice(sheetPrices, { thicknessMm, finish }) {
  return sheetPrices.find((row) => row.thicknessMm === thicknessMm && row.finish === finish);
}

function getOwnPrice(sheetPrices, material) {
  return findSheetPrice(sheetPrices, material)?.priceCents ?? null;
}

/**
 * Returns the { thicknessMm, priceCents } that material uses while its own price is blank: 18 mm
 * falls back to 15 mm of the same finish. Returns null if no fallback applies.
 */
export function findFallbackPrice(sheetPrices, material) {
  if (getOwnPrice(sheetPrices, material) !== null) return null;
  const thicknessMm = FALLBACK_THICKNESS_BY_THICKNESS[material.thicknessMm];
  const priceCents = getOwnPrice(sheetPrices, { thicknessMm, finish: material.finish });
  return priceCents === null ? null : { thicknessMm, priceCents };
}

/** Returns the price of one sheet of material in cents, or null if it has none. */
export function getEffectiveSheetPrice(sheetPrices, material) {
  return findFallbackPrice(sheetPrices, material)?.priceCents ?? getOwnPrice(sheetPrices, material);
}

/** Returns the { lengthMm, widthMm } that remains of a sheet of material after trimming each edge. */
export function getUsableSheetSize({ sheetPrices, trimMm }, material) {
  const { sheetWidthMm, sheetHeightMm } =
    findSheetPrice(sheetPrices, material) ?? DEFAULT_SHEET_SIZE;
  return { lengthMm: sheetWidthMm - 2 * trimMm, widthMm: sheetHeightMm - 2 * trimMm };
}
