/** Returns value × numerator / denominator, rounded half-up, in exact integer arithmetic. */
export function scaleHalfUp(value, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** marginPct has at most two decimal places. */
export function addMargin(costCents, marginPct) {
  return scaleHalfUp(costCents, 10000 + Math.round(marginPct * 100), 10000);
}

export function calculateQuoteTotalCents({ materialCents, labourCents, hardwareCents, marginPct }) {
  return addMargin(materialCents + labourCents + hardwareCents, marginPct);
}
