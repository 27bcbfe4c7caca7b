// A cost line has a priceType, its unit priceCents and its costCents. Both are null without a price.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { scaleHalfUp } from './quoteTotal';
import { findFallbackPrice, getEffectiveSheetPrice } from './sheetPrices';

const MM_PER_METRE = 1000;

function buildSheetLine(material, sheetPrices) {
  const priceCents = getEffectiveSheetPrice(sheetPrices, material);
  const sheetCount = material.sheets.length;
  return {
    priceType: 'sheet',
    thicknessMm: material.thicknessMm,
    finish: material.finish,
    decorName: material.decorName,
    fallbackThicknessMm: findFallbackPrice(sheetPrices, material)?.thicknessMm ?? null,
    sheetCount,
    priceCents,
    costCents: priceCents === null ? null : priceCents * sheetCount,
  };
}

function buildBandingLine(lengthMm, priceCents) {
  const costCents = priceCents === null ? null : scaleHalfUp(priceCents, lengthMm, MM_PER_METRE);
  return { priceType: 'banding', lengthMm, priceCents, costCents };
}

function listHardwareLines(hardwareItems, hardwarePrices) {
  return Object.entries(groupBy(hardwareItems, 'type')).map(([type, items]) => {
    const priceCents = hardwarePrices[type] ?? null;
    const qty = sumBy(items, 'qty');
    const costCents = priceCents === null ? null : priceCents * qty;
    return { priceType: 'hardware', type, qty, priceCents, costCents };
  });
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
