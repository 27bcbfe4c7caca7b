import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import { QUOTE_STATUS_COLORS } from '../../../constants/quoteStatuses';
import { useFormatters } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import { parseDay } from '../../../lib/agenda/days';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { countProjectRecords } from '../../../repositories/projects';

/** The rows that open the terms of a draft, the status menu and the project's other quotes. */
export default function QuoteLinks({ quote, canChangeStatus, onChangeStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { data: counts } = useQuery(countProjectRecords, quote.projectId);
  const { validityDays, deliveryDate, paymentTerms } = quote.terms;
  const termSummaries = [
    t('quotes.terms.validFor', { count: validityDays }),
    deliveryDate && t('quotes.terms.deliveryOn', { date: formatDate(parseDay(deliveryDate)) }),
    paymentTerms?.split('\n')[0],
  ];

  return (
    <Card isList>
      {!quote.frozenAt && (
        <ListRow
          title={t('quotes.terms.title')}
          subtitle={termSummaries.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('QuoteTerms', { quoteId: quote.id })}
        />
      )}
      <ListRow
        title={t('quotes.status')}
        status={getQuoteStatusName(t, quote)}
        statusColor={QUOTE_STATUS_COLORS[quote.status]}
        disabled={!canChangeStatus}
        onPress={onChangeStatus}
      />
      <ListRow
        title={t('quotes.saved')}
        detail={counts?.quoteCount}
        onPress={() => navigation.navigate('SavedQuotes', { projectId: quote.projectId })}
      />
    </Card>
  );
}
