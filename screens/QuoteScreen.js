import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import QuoteDetail from '../features/quotes/components/QuoteDetail';
import useQuery from '../hooks/useQuery';
import { getQuoteDetails } from '../repositories/quotes';

function StoredQuote({ projectId, quoteId }) {
  const { t } = useTranslation();
  const result = useQuery(getQuoteDetails, quoteId);

  if (result.data) return <QuoteDetail {...result.data} onReload={result.reloadData} />;
  return (
    <ProjectFrame projectId={projectId} title={t('quotes.tile')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}

/** Revising replaces quoteId. The key removes the previous quote before the next one has loaded. */
export default function QuoteScreen({ route }) {
  const { projectId, quoteId } = route.params;
  return <StoredQuote key={quoteId} projectId={projectId} quoteId={quoteId} />;
}
