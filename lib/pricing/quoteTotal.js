const BASIS_POINTS_PER_UNIT = 10000;

/** Returns value × numerator / denominator, rounded half-up, in exact integer arithmetic. */
export function scaleHalfUp(value, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** percent has at most two decimal places. */
export function addPercent(amountCents, percent) {
  const basisPoints = Math.round(percent * 100);
  return scaleHalfUp(amountCents, BASIS_POINTS_PER_UNIT + basisPoints, BASIS_POINTS_PER_UNIT);
}

export function calculateQuoteTotalCents({ materialCents, labourCents, hardwareCents, marginPct }) {
  return addPercent(materialCents + labourCents + hardwareCents, marginPct);
}

export function calculateProfitCents({ materialCents, labourCents, hardwareCents, totalCents }) {
  return totalCents - materialCents - labourCents - hardwareCents;
}

/** Returns every amount column of a quote, from the result of calculateCosts and the typed values. */
export function calculateAmounts(costs, { labourCents, hardwareOverrideCents, marginPct }) {
  const amounts = {
    materialCents: costs.materialCents,
    labourCents,
    hardwareCents: hardwareOverrideCents ?? costs.hardwareCents,
    hardwareOverrideCents,
    marginPct,
  };
  return { ...amounts, totalCents: calculateQuoteTotalCents(amounts) };
}

/**
 * Returns the client's [{ type, amountCents }], margin included, without the lines of zero. They are
 * differences of rounded running totals, so they sum exactly to the quote total.
 */
export function listSellingLines(amounts) {
  const { materialCents, hardwareCents, marginPct } = amounts;
  const afterMaterialCents = addPercent(materialCents, marginPct);
  const afterHardwareCents = addPercent(materialCents + hardwareCents, marginPct);
  return [
    { type: 'material', amountCents: afterMaterialCents },
    { type: 'hardware', amountCents: afterHardwareCents - afterMaterialCents },
    { type: 'labour', amountCents: calculateQuoteTotalCents(amounts) - afterHardwareCents },
  ].filter((line) => line.amountCents > 0);
}
