import { buildCutList } from '../../../lib/cutList/cutPlan';
import { buildClientDocument } from '../../../lib/pricing/buildClientDocument';
import { calculateCosts } from '../../../lib/pricing/calculateCosts';
import { listDraftWarnings } from '../../../lib/pricing/draftWarnings';
import { calculateAmounts } from '../../../lib/pricing/quoteTotal';
import { quoteAmountsSchema } from '../../../lib/records/quote';
import { listProjectDesigns } from '../../../repositories/designs';
import { getQuoteDetails } from '../../../repositories/quotes';
import { getSettings } from '../../../repositories/settings';
import { UserError } from '../../../utils/UserError';
import { planCuts } from '../../cutPlan/services/loadCutPlan';
import { listPrintedPictures } from '../../pictures/services/roomPictures';

async function readQuoteInputs(connection, quoteId) {
  const details = await getQuoteDetails(connection, quoteId);
  if (!details) throw new UserError('quotes.errors.noLongerDraft');
  if (details.quote.frozenAt) return details;
  return {
    ...details,
    settings: await getSettings(connection),
    designs: await listProjectDesigns(connection, details.project.id),
  };
}

/**
 * Resolves to { quote, project, client, amounts }. A frozen quote has its stored amounts. A draft is
 * priced from the stored design and price list, and also gets { settings, designs, cutPlan, costs }.
 * options are those of planCuts.
 */
export async function priceQuote(services, quoteId, options) {
  const inputs = await services.database.runQuery(readQuoteInputs, quoteId);
  const { quote, project, settings, designs } = inputs;
  if (quote.frozenAt) return { ...inputs, amounts: quoteAmountsSchema.parse(quote) };

  const cutList = buildCutList(
    designs.flatMap((design) => design.modules),
    settings,
    project,
  );
  const cutPlan = await planCuts(services, { projectId: quote.projectId, cutList }, options);
  const costs = calculateCosts(cutPlan, settings);
  return { ...inputs, cutPlan, costs, amounts: calculateAmounts(costs, quote) };
}

/**
 * Resolves to the result of priceQuote with the { snapshot, logoPath, pictures } that its document
 * shows, and the warnings to confirm before issuing it. i18n is that of buildClientDocument.
 */
export async function loadQuoteDocument(services, quoteId, i18n) {
  const pricing = await priceQuote(services, quoteId);
  const { quote, settings, costs } = pricing;
  const { logoPath } = quote.frozenAt ? quote : settings;
  const isLogoMissing = logoPath !== null && !services.files.hasFile(logoPath);
  const snapshot = quote.frozenAt
    ? quote.snapshot
    : {
        currency: settings.currency,
        materialLines: costs.materialLines,
        clientDocument: buildClientDocument(i18n, { ...pricing, issuedAt: new Date() }),
      };
  const warnings = [
    ...(quote.frozenAt ? [] : listDraftWarnings(i18n.t, pricing)),
    ...(isLogoMissing ? [{ type: 'missingLogo' }] : []),
  ];
  const pictures = await listPrintedPictures(services, pricing);
  return { ...pricing, snapshot, logoPath: isLogoMissing ? null : logoPath, pictures, warnings };
}
