import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/UserError';
import EmptyState from './EmptyState';

export default function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title ?? t('common.errors.loadTitle')}
      message={getErrorMessage(t, error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
