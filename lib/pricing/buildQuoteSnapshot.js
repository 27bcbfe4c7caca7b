import sumBy from 'lodash/sumBy';
import { addMargin, calculateQuoteTotalCents, scaleHalfUp } from './quoteTotal';
import { getEffectiveSheetPrice } from './sheetPrices';

/** Prices quote from the current cut plan and settings. */
export function buildQuoteSnapshot({ quote, project, cutPlan, settings }) {
  const materialLines = cutPlan.materials.map(({ key, thicknessMm, finish, decorName, sheets }) => {
    const priceCents = getEffectiveSheetPrice(settings.sheetPrices, { thicknessMm, finish });
    return {
      key,
      thicknessMm,
      finish,
      decorName,
      sheetCount: sheets.length,
      costCents: priceCents === null ? null : priceCents * sheets.length,
    };
  });
  const materialCents =
    sumBy(materialLines, (line) => line.costCents ?? 0) +
    scaleHalfUp(settings.bandPriceCentsPerM ?? 0, cutPlan.bandingMm, 1000);
  const hardwareCents = quote.hardwareOverrideCents ?? 0;
  const totalCents = calculateQuoteTotalCents({ ...quote, materialCents, hardwareCents });
  // Differences of rounded running totals sum exactly to totalCents.
  const afterMaterialCents = addMargin(materialCents, quote.marginPct);
  const afterHardwareCents = addMargin(materialCents + hardwareCents, quote.marginPct);
  return {
    number: quote.number,
    workshopName: settings.workshopName,
    clientName: project.clientName,
    materialLines,
    materialCents,
    hardwareCents,
    totalCents,
    sellingLines: [
      { type: 'material', amountCents: afterMaterialCents },
      { type: 'hardware', amountCents: afterHardwareCents - afterMaterialCents },
      { type: 'labour', amountCents: totalCents - afterHardwareCents },
    ],
  };
}
