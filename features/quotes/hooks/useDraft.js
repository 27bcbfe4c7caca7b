import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters, useSettings } from '../../../contexts/SettingsContext';
import useCutPlan from '../../../hooks/useCutPlan';
import { buildClientDocument } from '../../../lib/pricing/buildClientDocument';
import { calculateCosts } from '../../../lib/pricing/calculateCosts';
import { listDraftWarnings, listUnpricedLines } from '../../../lib/pricing/draftWarnings';
import { calculateAmounts } from '../../../lib/pricing/quoteTotal';
import { getQuoteDetails } from '../../../repositories/quotes';
import { UserError } from '../../../utils/UserError';
import useAmountFields from './useAmountFields';

/**
 * Prices a quote from the current design, the price list and the typed amounts. Until the sheet
 * layout has finished, the result has only layout (the result of useCutPlan) and amountFields.
 */
export default function useDraft(quote) {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  const formatters = useFormatters();
  const layout = useCutPlan(quote.projectId);
  const amountFields = useAmountFields(quote);
  if (!layout.data) return { layout, amountFields };

  const { design, cutPlan } = layout.data;
  const { typedValues, invalidField } = amountFields;
  const costs = calculateCosts(cutPlan, settings);
  const amounts = calculateAmounts(costs, typedValues);
  const unpricedLines = listUnpricedLines(costs, typedValues);
  const warnings = listDraftWarnings(t, { quote, design, cutPlan, unpricedLines });

  async function buildSnapshot() {
    if (invalidField) {
      throw new UserError('quotes.errors.invalidAmount', {
        label: t(`quotes.fields.${invalidField}`),
      });
    }
    await layout.assertIsCurrent();
    // quote lags behind the database for a moment after the Terms screen closes.
    const details = await database.runQuery(getQuoteDetails, quote.id);
    const clientDocument = buildClientDocument(
      { t, ...formatters },
      { ...details, settings, design, costs, amounts, issuedAt: new Date() },
    );
    return { currency: settings.currency, materialLines: costs.materialLines, clientDocument };
  }

  return { layout, amountFields, costs, amounts, unpricedLines, warnings, buildSnapshot };
}
