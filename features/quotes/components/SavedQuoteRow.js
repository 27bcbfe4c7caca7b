import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import { QUOTE_STATUS_COLORS } from '../../../constants/quoteStatuses';
import { useFormatters } from '../../../contexts/SettingsContext';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { calculateAmounts } from '../../../lib/pricing/quoteTotal';
import useMoneyFormatter from '../hooks/useMoneyFormatter';

/** A draft's total comes from currentCosts, which is undefined until the layout has finished. */
export default function SavedQuoteRow({ quote, currentCosts, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter(quote.frozenCurrency);
  const amounts = quote.frozenAt ? quote : currentCosts && calculateAmounts(currentCosts, quote);
  return (
    <ListRow
      title={t('quotes.title', { number: quote.number })}
      subtitle={formatDate(quote.frozenAt ?? quote.createdAt)}
      status={getQuoteStatusName(t, quote)}
      statusColor={QUOTE_STATUS_COLORS[quote.status]}
      detail={amounts && formatMoney(amounts.totalCents)}
      onPress={onPress}
    />
  );
}
