// A cost line has a priceType, its unit priceCents and its costCents. Both are null without a price.
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { countHardware } from '../cutList/countHardware';
import { getBandingMm, getBandKey } from '../materials/bands';
import { countBlanks, getSurfaceKey } from '../materials/surfaces';
import { getHardwarePrice, isPricedPerMetre } from './hardwarePrices';
import { getBandPrice, getSheetPrice, GLAZING_PRICE_FIELDS, listBandTypes } from './materialPrices';
import { allocateCents, scaleHalfUp } from './quoteTotal';

const MM_PER_METRE = 1000;

/** Returns the cost of quantity, of which priceCents buys unitSize. */
function calculateCost(priceCents, quantity, unitSize = 1) {
  return priceCents === null ? null : scaleHalfUp(priceCents, quantity, unitSize);
}

function listSheetLines(materials, priceList) {
  return materials
    .filter(({ sheets }) => sheets.length > 0)
    .map(({ thicknessMm, finish, decor, sheets }) => {
      const material = { thicknessMm, finish, decor };
      const price = getSheetPrice(priceList, material);
      const costCents = calculateCost(price.priceCents, sheets.length);
      return { priceType: 'sheet', ...material, sheetCount: sheets.length, ...price, costCents };
    });
}

/** Bands of one price share a line, so that their cost is rounded once. */
function listBandingLines(allBands, priceList) {
  const getPrice = (band) => getBandPrice(priceList, band, listBandTypes(band));
  return Object.values(groupBy(allBands, getPrice)).map((bands) => {
    const priceCents = getPrice(bands[0]);
    const lengthMm = sumBy(bands, 'lengthMm');
    const costCents = calculateCost(priceCents, lengthMm, MM_PER_METRE);
    return { priceType: 'banding', bands, lengthMm, priceCents, costCents };
  });
}

function listGlazingLines(glassRows, priceList) {
  return Object.entries(groupBy(glassRows, 'part.finish')).map(([finish, rows]) => {
    const priceCents = priceList[GLAZING_PRICE_FIELDS[finish]];
    const areaMm2 = sumBy(rows, ({ part, qty }) => qty * part.widthMm * part.heightMm);
    const costCents = calculateCost(priceCents, areaMm2, MM_PER_METRE ** 2);
    return { priceType: 'glazing', finish, areaMm2, priceCents, costCents };
  });
}

function buildUnitHardwareLine(item, hardwarePrices) {
  const priceCents = getHardwarePrice(hardwarePrices, item);
  return {
    priceType: 'hardware',
    ...item,
    priceCents,
    costCents: calculateCost(priceCents, item.qty),
  };
}

function buildBarHardwareLine(type, items, hardwarePrices) {
  const priceCents = getHardwarePrice(hardwarePrices, { type });
  const totalMm = sumBy(items, ({ lengthMm, qty }) => lengthMm * qty);
  const costCents = calculateCost(priceCents, totalMm, MM_PER_METRE);
  return { priceType: 'hardware', type, qty: sumBy(items, 'qty'), priceCents, costCents };
}

function listHardwareLines(hardwareItems, { hardwarePrices }) {
  return Object.entries(groupBy(hardwareItems, 'type')).flatMap(([type, items]) =>
    isPricedPerMetre(type)
      ? [buildBarHardwareLine(type, items, hardwarePrices)]
      : items.map((item) => buildUnitHardwareLine(item, hardwarePrices)),
  );
}

function sumCosts(lines) {
  return sumBy(lines, (line) => line.costCents ?? 0);
}

/** Prices what cutPlan uses. A line without a price adds nothing to its sum. */
export function calculateCosts(cutPlan, priceList) {
  const materialLines = [
    ...listSheetLines(cutPlan.materials, priceList),
    ...listBandingLines(cutPlan.bands, priceList),
    ...listGlazingLines(cutPlan.glassRows, priceList),
  ];
  const hardwareLines = listHardwareLines(cutPlan.hardwareItems, priceList);
  return {
    materialLines,
    hardwareLines,
    materialCents: sumCosts(materialLines),
    hardwareCents: sumCosts(hardwareLines),
  };
}

/** Returns the rows of the part table that the material line pays for. */
function listLineRows({ materials, glassRows }, line) {
  if (line.priceType === 'glazing')
    return glassRows.filter(({ part }) => part.finish === line.finish);
  if (line.priceType === 'banding') {
    const bandKeys = line.bands.map(getBandKey);
    return materials
      .flatMap(({ rows }) => rows)
      .filter(({ band }) => band && bandKeys.includes(getBandKey(band)));
  }
  const { rows, oversizeRows } = materials.find(
    (material) =>
      material.thicknessMm === line.thicknessMm && getSurfaceKey(material) === getSurfaceKey(line),
  );
  return difference(rows, oversizeRows);
}

/** Returns the cents of line for each of designs: bands by length, sheets and glass by part area. */
function divideAmongRooms(cutPlan, line, designs) {
  const roomIndexesByModule = new Map(
    designs.flatMap(({ modules }, roomIndex) => modules.map((module) => [module, roomIndex])),
  );
  const weights = designs.map(() => 0);
  for (const { part, unitModules } of listLineRows(cutPlan, line)) {
    const weight =
      line.priceType === 'banding'
        ? getBandingMm(part, cutPlan.bandOverlengthMm) / countBlanks(part)
        : part.widthMm * part.heightMm;
    for (const module of unitModules) weights[roomIndexesByModule.get(module)] += weight;
  }
  return allocateCents(line.costCents ?? 0, weights);
}

/**
 * Returns { materialLines, hardwareLines, rooms } for the cutPlan of designs. Each entry of rooms is
 * { roomId, materialCents, hardwareLines, hardwareCents, hardwareQty }.
 */
export function calculateQuoteCosts(cutPlan, designs, priceList) {
  const { materialLines, hardwareLines } = calculateCosts(cutPlan, priceList);
  const lineShares = materialLines.map((line) => divideAmongRooms(cutPlan, line, designs));
  const rooms = designs.map(({ room, modules }, roomIndex) => {
    const roomHardwareLines = listHardwareLines(countHardware(modules), priceList);
    return {
      roomId: room.id,
      materialCents: sumBy(lineShares, (shares) => shares[roomIndex]),
      hardwareLines: roomHardwareLines,
      hardwareCents: sumCosts(roomHardwareLines),
      hardwareQty: sumBy(roomHardwareLines, 'qty'),
    };
  });
  return { materialLines, hardwareLines, rooms };
}
