import omit from 'lodash/omit';
import { toDay } from '../../../lib/agenda/days';
import { buildCutList } from '../../../lib/cutList/cutPlan';
import { sumPayments } from '../../../lib/payments/instalments';
import { buildClientDocument, getExpiryDay } from '../../../lib/pricing/buildClientDocument';
import { calculateQuoteCosts } from '../../../lib/pricing/calculateCosts';
import { calculatePrices } from '../../../lib/pricing/calculatePrices';
import { listDraftWarnings } from '../../../lib/pricing/draftWarnings';
import { quoteAmountsSchema } from '../../../lib/records/quote';
import { listProjectDesigns } from '../../../repositories/designs';
import { listPayments } from '../../../repositories/payments';
import { getQuoteDetails, summarizeDesign } from '../../../repositories/quotes';
import { getSettings } from '../../../repositories/settings';
import { UserError } from '../../../utils/UserError';
import { planCuts } from '../../cutPlan/services/loadCutPlan';
import { listPrintedPictures } from '../../pictures/services/roomPictures';

async function readQuoteInputs(connection, quoteId) {
  const details = await getQuoteDetails(connection, quoteId);
  if (!details) throw new UserError('quotes.errors.noLongerDraft');
  const { quote } = details;
  if (quote.frozenAt) return details;

  const roomIds = quote.rooms.filter((room) => room.isIncluded).map((room) => room.roomId);
  const designs = await listProjectDesigns(connection, quote.projectId, { roomIds });
  return { ...details, settings: await getSettings(connection), designs };
}

/**
 * Resolves to { quote, project, client, amounts }. A frozen quote has its stored amounts. A draft is
 * priced from the price list and the designs of its included rooms, and also gets
 * { settings, designs, cutPlan, costs, prices }. options are those of planCuts.
 */
export async function priceQuote(services, quoteId, options) {
  const inputs = await services.database.runQuery(readQuoteInputs, quoteId);
  const { quote, project, settings, designs } = inputs;
  if (quote.frozenAt) return { ...inputs, amounts: quoteAmountsSchema.parse(quote) };

  const modules = designs.flatMap((design) => design.modules);
  const cutList = buildCutList(modules, settings, project);
  const cutPlan = await planCuts(services, { projectId: quote.projectId, cutList }, options);
  const costs = calculateQuoteCosts(cutPlan, designs, settings);
  return { ...inputs, cutPlan, costs, ...calculatePrices(costs, quote) };
}

/** Resolves to { snapshot, warnings, frozenFields }. Freezing writes the last with the snapshot. */
async function buildDraftDocument({ database }, pricing, i18n) {
  const { quote, settings, costs, amounts, prices } = pricing;
  const { currency } = settings;
  const issuedOn = toDay(new Date());
  const expiresOn = getExpiryDay(quote, issuedOn);
  const receivedCents = sumPayments(
    await database.runQuery(listPayments, quote.projectId),
    currency,
  );
  const designSummary = await database.runQuery(summarizeDesign, quote);
  const clientDocument = buildClientDocument(i18n, {
    ...pricing,
    issuedOn,
    receivedCents,
  });
  return {
    snapshot: { materialLines: costs.materialLines, prices: omit(prices, 'lines'), clientDocument },
    warnings: listDraftWarnings(i18n.t, pricing, issuedOn),
    frozenFields: { ...amounts, currency, expiresOn, designSummary },
  };
}

/**
 * Resolves to the quote with the { snapshot, logoPath, pictures } that its document shows, and the
 * warnings to confirm before issuing it. i18n is that of buildClientDocument.
 */
export async function loadQuoteDocument(services, quoteId, i18n) {
  const pricing = await priceQuote(services, quoteId);
  const { quote, settings } = pricing;
  const { warnings, ...content } = quote.frozenAt
    ? { snapshot: quote.snapshot, warnings: [] }
    : await buildDraftDocument(services, pricing, i18n);
  const { logoPath } = quote.frozenAt ? quote : settings;
  const isLogoMissing = logoPath !== null && !services.files.hasFile(logoPath);
  return {
    ...content,
    quote,
    logoPath: isLogoMissing ? null : logoPath,
    pictures: await listPrintedPictures(services, pricing),
    warnings: isLogoMissing ? [...warnings, { type: 'missingLogo' }] : warnings,
  };
}
