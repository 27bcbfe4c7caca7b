import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Renders children(data) for a useQuery result, or its loading, error or deleted-record state. */
export default function QueryResult({ result: { data, error, reloadData }, children }) {
  const { t } = useTranslation();
  if (error) return <ErrorState error={error} onRetry={reloadData} />;
  if (data === undefined) return <LoadingState />;
  if (data === null) {
    return (
      <EmptyState
        icon="trash-outline"
        title={t('common.deletedTitle')}
        message={t('common.deletedMessage')}
      />
    );
  }
  return children(data);
}
