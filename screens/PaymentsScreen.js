import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import PaymentsDetail from '../features/payments/components/PaymentsDetail';
import useQuery from '../hooks/useQuery';
import useToday from '../hooks/useToday';
import { getProjectAccount } from '../repositories/payments';

export default function PaymentsScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const today = useToday();
  const result = useQuery(getProjectAccount, projectId, today);
  const quote = result.data?.quote;

  return (
    <ProjectFrame
      projectId={projectId}
      title={t('payments.title')}
      detail={quote && t('quotes.title', { number: quote.number })}
    >
      <QueryResult result={result}>
        {(account) => <PaymentsDetail projectId={projectId} account={account} today={today} />}
      </QueryResult>
    </ProjectFrame>
  );
}
