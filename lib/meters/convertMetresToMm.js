/** Returns whole millimetres, rounded half-up, or null if metres is not finite. */
export function convertMetresToMm(metres) {
  if (!Number.isFinite(metres)) return null;
  // float32 stores 0.8605 as 0.86049998. Quantising to 0.01 mm first restores the tie.
  const hundredthsOfMm = Math.round(metres * 100000);
  return Math.floor((hundredthsOfMm + 50) / 100);
}
