import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import QuoteDetail from '../features/quotes/components/QuoteDetail';
import useQuery from '../hooks/useQuery';
import { getQuoteDetails } from '../repositories/quotes';

export default function QuoteScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, quoteId } = route.params;
  const result = useQuery(getQuoteDetails, quoteId);

  if (result.data) return <QuoteDetail key={result.data.quote.id} {...result.data} />;
  return (
    <ProjectFrame projectId={projectId} title={t('quotes.tile')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}
