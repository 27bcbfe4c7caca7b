// Money arithmetic, exact in integer cents. A percentage has at most two decimal places.
import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

const BASIS_POINTS_PER_UNIT = 10000;
const WEIGHT_SCALE = 1e6;

/** Returns value × numerator / denominator, rounded half-up. */
export function scaleHalfUp(value, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

function calculatePercentCents(amountCents, percent) {
  return scaleHalfUp(amountCents, Math.round(percent * 100), BASIS_POINTS_PER_UNIT);
}

export function addPercent(amountCents, percent) {
  return amountCents + calculatePercentCents(amountCents, percent);
}

/** Returns percent of wholeCents or, without one, amountCents. It never exceeds wholeCents. */
export function calculateShareCents(wholeCents, { percent, amountCents }) {
  const shareCents = percent ? calculatePercentCents(wholeCents, percent) : (amountCents ?? 0);
  return Math.min(shareCents, wholeCents);
}

function scaleWeight(weight) {
  const fraction = Math.round((weight % 1) * WEIGHT_SCALE);
  return BigInt(Math.trunc(weight)) * BigInt(WEIGHT_SCALE) + BigInt(fraction);
}

/**
 * Returns integers in proportion to weights that sum to totalCents. The leftover cents go to the
 * largest remainders, the earlier one first. Weights that are all zero count as equal.
 */
export function allocateCents(totalCents, weights) {
  const hasWeight = weights.some((weight) => scaleWeight(weight) > 0n);
  const scaledWeights = weights.map((weight) => (hasWeight ? scaleWeight(weight) : 1n));
  const totalWeight = scaledWeights.reduce((total, weight) => total + weight, 0n);
  const products = scaledWeights.map((weight) => weight * BigInt(totalCents));
  const shares = products.map((product) => Number(product / totalWeight));

  const raisedIndexes = [...shares.keys()]
    .sort((a, b) => Number((products[b] % totalWeight) - (products[a] % totalWeight)) || a - b)
    .slice(0, totalCents - sum(shares));
  return shares.map((share, index) => (raisedIndexes.includes(index) ? share + 1 : share));
}

/** items is [{ costCents, hasMargin }]. */
export function calculateSubtotalCents({
  materialCents,
  labourCents,
  hardwareCents,
  marginPct,
  items = [],
}) {
  const [marginItems, atCostItems] = partition(items, 'hasMargin');
  const costCents = materialCents + labourCents + hardwareCents + sumBy(marginItems, 'costCents');
  return addPercent(costCents, marginPct) + sumBy(atCostItems, 'costCents');
}

export function calculateQuoteTotalCents({ discountPct, discountCents, ...amounts }) {
  const subtotalCents = calculateSubtotalCents(amounts);
  const discount = { percent: discountPct, amountCents: discountCents };
  return subtotalCents - calculateShareCents(subtotalCents, discount);
}

export function calculateProfitCents({
  materialCents,
  labourCents,
  hardwareCents,
  itemsCents,
  totalCents,
}) {
  return totalCents - materialCents - labourCents - hardwareCents - itemsCents;
}
