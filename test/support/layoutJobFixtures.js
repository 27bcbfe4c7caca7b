export function buildJobPart(lengthMm, widthMm, fields = {}) {
  return { lengthMm, widthMm, qty: 1, grainLocked: false, ...fields };
}

export function buildLayoutJob(parts, fields = {}) {
  return { sheet: { lengthMm: 2750, widthMm: 1840 }, kerfMm: 3, parts, ...fields };
}
