// priceList is the settings, or any object with their price fields. A price is cents, or null.
import max from 'lodash/max';
import { BOARD_FINISHES } from '../../constants/materials';
import { STANDARD_BAND_WIDTH_MM } from '../materials/bands';
import {
  FALLBACK_THICKNESS_BY_THICKNESS,
  findFallbackPrice,
  getEffectiveSheetPrice,
} from './sheetPrices';

const BAND_TYPES_BY_THICKNESS = { 0.45: 'thin', 1: 'medium', 2: 'thick' };
const FIRST_KITCHEN_HARDWARE_TYPES = ['hinge', 'slide', 'handle', 'foot', 'shelfPin'];

/** The field of the settings that prices each glazing finish. */
export const GLAZING_PRICE_FIELDS = {
  glass: 'glassPriceCentsPerM2',
  mirror: 'mirrorPriceCentsPerM2',
};

function findDecor({ decors }, surface) {
  return surface.decor && decors?.find(({ id }) => id === surface.decor.id);
}

/** Returns { priceCents, fallbackThicknessMm }, which is null unless a thinner sheet gave the price. */
export function getSheetPrice(priceList, material) {
  const decorPrices = findDecor(priceList, material)?.sheetPrices ?? {};
  if (material.thicknessMm in decorPrices) {
    return { priceCents: decorPrices[material.thicknessMm], fallbackThicknessMm: null };
  }

  const priceCents = getEffectiveSheetPrice(priceList.sheetPrices, material);
  const thinnerMm = FALLBACK_THICKNESS_BY_THICKNESS[material.thicknessMm];
  // A decor's 18 mm sheet never costs less than its 15 mm one.
  if (thinnerMm in decorPrices && (priceCents === null || decorPrices[thinnerMm] > priceCents)) {
    return { priceCents: decorPrices[thinnerMm], fallbackThicknessMm: thinnerMm };
  }
  const fallback = findFallbackPrice(priceList.sheetPrices, material);
  return { priceCents, fallbackThicknessMm: fallback?.thicknessMm ?? null };
}

/** Returns the entries of BAND_TYPES that describe band, the one that decides its price first. */
export function listBandTypes({ thicknessMm, widthMm }) {
  const thicknessType = BAND_TYPES_BY_THICKNESS[thicknessMm];
  return widthMm > STANDARD_BAND_WIDTH_MM ? ['wide', thicknessType] : [thicknessType];
}

/**
 * Returns the price of a metre of band in surface: that of its decor, else of its finish, else the
 * general one. A band without a price of its own never costs less than the thin one of its decor.
 */
export function getBandPrice(priceList, surface, bandTypes) {
  const findPrice = (prices = {}) =>
    [...bandTypes, 'thin'].map((type) => prices[type]).find(Number.isInteger);
  const decorPrices = findDecor(priceList, surface)?.bandPrices;
  const finishCents =
    findPrice(priceList.bandPrices?.[surface.finish]) ?? priceList.bandPriceCentsPerM;
  return decorPrices?.[bandTypes[0]] ?? max([findPrice(decorPrices), finishCents]) ?? null;
}

/** Returns the entries that a kitchen of preset modules needs, as cost lines with their priceCents. */
export function listFirstKitchenPrices(settings) {
  const boards = [
    ...BOARD_FINISHES.map((finish) => ({ thicknessMm: 15, finish })),
    { thicknessMm: settings.constructionDefaults.backThicknessMm, finish: 'white' },
  ];
  return [
    ...boards.map((board) => ({
      priceType: 'sheet',
      ...board,
      priceCents: getSheetPrice(settings, board).priceCents,
    })),
    { priceType: 'banding', priceCents: settings.bandPriceCentsPerM },
    ...FIRST_KITCHEN_HARDWARE_TYPES.map((type) => ({
      priceType: 'hardware',
      type,
      priceCents: settings.hardwarePrices[type] ?? null,
    })),
  ];
}
