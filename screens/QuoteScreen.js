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
  const { quote, project } = result.data ?? {};

  if (quote) return <QuoteDetail key={quote.id} quote={quote} project={project} />;
  return (
    <ProjectFrame projectId={projectId} title={t('quotes.tile')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}
