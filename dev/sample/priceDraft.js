import { buildClientDocument } from '../../lib/pricing/buildClientDocument';
import { calculateCosts } from '../../lib/pricing/calculateCosts';
import { calculateAmounts } from '../../lib/pricing/quoteTotal';
import { createI18n } from '../../locales';
import { getDesign } from '../../repositories/designs';
import { getQuoteDetails } from '../../repositories/quotes';
import { getSettings } from '../../repositories/settings';
import { createFormatters } from '../../utils/formatters';
import { buildCutPlan } from '../buildCutPlan';

/** Prices a draft from the stored records. Resolves to { quote, cutPlan, content }. */
export async function priceDraft({ database }, quoteId, language = 'en') {
  const details = await database.runQuery(getQuoteDetails, quoteId);
  const settings = await database.runQuery(getSettings);
  const design = await database.runQuery(getDesign, details.project.id);
  const { currency, logoPath } = settings;
  const cutPlan = await buildCutPlan(design.modules, settings);
  const costs = calculateCosts(cutPlan, settings);
  const amounts = calculateAmounts(costs, details.quote);
  const clientDocument = buildClientDocument(
    { t: createI18n(language).t, ...createFormatters({ locale: language, currency }) },
    { ...details, settings, design, costs, amounts, issuedAt: new Date() },
  );
  const snapshot = { currency, materialLines: costs.materialLines, clientDocument };
  return { quote: details.quote, cutPlan, content: { amounts, snapshot, logoPath } };
}
