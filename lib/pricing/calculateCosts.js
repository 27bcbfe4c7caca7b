// A cost line has a priceType, its unit priceCents and its costCents. Both are null without a price.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { isPricedPerMetre } from './hardwarePrices';
import { scaleHalfUp } from './quoteTotal';
import { findFallbackPrice, getEffectiveSheetPrice } from './sheetPrices';

const MM_PER_METRE = 1000;

function calculateUnitCost(priceCents, unitCount) {
  return priceCents === null ? null : priceCents * unitCount;
}

function calculateLengthCost(priceCentsPerM, lengthMm) {
  return priceCentsPerM === null ? null : scaleHalfUp(priceCentsPerM, lengthMm, MM_PER_METRE);
}

function sumLengthsMm(hardwareItems) {
  return sumBy(hardwareItems, ({ lengthMm, qty }) => lengthMm * qty);
}

function buildSheetLine(material, sheetPrices) {
  const priceCents = getEffectiveSheetPrice(sheetPrices, material);
  const sheetCount = material.sheets.length;
  return {
    priceType: 'sheet',
    thicknessMm: material.thicknessMm,
    finish: material.finish,
    decor: material.decor,
    fallbackThicknessMm: findFallbackPrice(sheetPrices, material)?.thicknessMm ?? null,
    sheetCount,
    priceCents,
    costCents: calculateUnitCost(priceCents, sheetCount),
  };
}

function buildBandingLine(lengthMm, priceCents) {
  const costCents = calculateLengthCost(priceCents, lengthMm);
  return { priceType: 'banding', lengthMm, priceCents, costCents };
}

function buildHardwareLine(type, items, priceCents = null) {
  const qty = sumBy(items, 'qty');
  const costCents = isPricedPerMetre(type)
    ? calculateLengthCost(priceCents, sumLengthsMm(items))
    : calculateUnitCost(priceCents, qty);
  return { priceType: 'hardware', type, qty, priceCents, costCents };
}

function listHardwareLines(hardwareItems, hardwarePrices) {
  return Object.entries(groupBy(hardwareItems, 'type')).map(([type, items]) =>
    buildHardwareLine(type, items, hardwarePrices[type]),
  );
}

function sumCosts(lines) {
  return sumBy(lines, (line) => line.costCents ?? 0);
}

/** Prices what cutPlan uses. A line without a price adds nothing to its sum. */
export function calculateCosts(cutPlan, { sheetPrices, bandPriceCentsPerM, hardwarePrices }) {
  const materialLines = cutPlan.materials
    .filter((material) => material.sheets.length > 0)
    .map((material) => buildSheetLine(material, sheetPrices));
  if (cutPlan.bandingMm > 0) {
    materialLines.push(buildBandingLine(cutPlan.bandingMm, bandPriceCentsPerM));
  }
  const hardwareLines = listHardwareLines(cutPlan.hardwareItems, hardwarePrices);
  return {
    materialLines,
    hardwareLines,
    materialCents: sumCosts(materialLines),
    hardwareCents: sumCosts(hardwareLines),
  };
}
