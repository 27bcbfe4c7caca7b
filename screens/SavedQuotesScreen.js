import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ListRow from '../components/common/ListRow';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import { QUOTE_STATUS_COLORS } from '../constants/statuses';
import { priceQuote } from '../features/quotes/services/priceQuote';
import useI18n from '../hooks/useI18n';
import useLoader from '../hooks/useLoader';
import useQuery from '../hooks/useQuery';
import { getQuoteStatusName } from '../lib/pricing/labels';
import { listProjectQuotes } from '../repositories/quotes';

function SavedQuoteRow({ quote, onPress }) {
  const { t, formatDate, formatMoney } = useI18n(quote.currency);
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

/** Opens from a quote, so the list is never empty. */
export default function SavedQuotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const insets = useSafeAreaInsets();
  const result = useQuery(listProjectQuotes, projectId);

  function renderQuote({ item: quote }) {
    return (
      <SavedQuoteRow
        quote={quote}
        onPress={() => navigation.popTo('Quote', { projectId, quoteId: quote.id })}
      />
    );
  }

  return (
    <ProjectFrame projectId={projectId} title={t('quotes.saved')}>
      <QueryResult result={result}>
        {(quotes) => (
          <FlatList
            data={quotes}
            renderItem={renderQuote}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryResult>
    </ProjectFrame>
  );
}
