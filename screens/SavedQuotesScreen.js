import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import { useSettings } from '../contexts/SettingsContext';
import SavedQuoteRow from '../features/quotes/components/SavedQuoteRow';
import useCutPlan from '../hooks/useCutPlan';
import useQuery from '../hooks/useQuery';
import { calculateCosts } from '../lib/pricing/calculateCosts';
import { listProjectQuotes } from '../repositories/quotes';

/** Opens from a quote, so the list is never empty. */
export default function SavedQuotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const insets = useSafeAreaInsets();
  const settings = useSettings();
  const result = useQuery(listProjectQuotes, projectId);
  const { data: layout } = useCutPlan(projectId);
  const currentCosts = layout && calculateCosts(layout.cutPlan, settings);

  function renderQuote({ item: quote }) {
    return (
      <SavedQuoteRow
        quote={quote}
        currentCosts={currentCosts}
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
