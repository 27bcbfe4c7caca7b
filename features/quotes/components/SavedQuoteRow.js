import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import { QUOTE_STATUS_COLORS } from '../../../constants/quoteStatuses';
import { useFormatters } from '../../../contexts/SettingsContext';
import useLoader from '../../../hooks/useLoader';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import useMoneyFormatter from '../hooks/useMoneyFormatter';
import { priceQuote } from '../services/priceQuote';

export default function SavedQuoteRow({ quote, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter(quote.frozenCurrency);
  const { data: pricing } = useLoader(priceQuote, quote.id);
  return (
    <ListRow
      title={t('quotes.title', { number: quote.number })}
      subtitle={formatDate(quote.frozenAt ?? quote.createdAt)}
      status={getQuoteStatusName(t, quote)}
      statusColor={QUOTE_STATUS_COLORS[quote.status]}
      detail={pricing && formatMoney(pricing.amounts.totalCents)}
      onPress={onPress}
    />
  );
}
