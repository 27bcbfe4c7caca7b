import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import SavedQuoteRow from '../features/quotes/components/SavedQuoteRow';
import useQuery from '../hooks/useQuery';
import { listProjectQuotes } from '../repositories/quotes';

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
