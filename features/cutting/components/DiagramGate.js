import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import useEntitlement from '../../../hooks/useEntitlement';

/** Renders children only with a subscription. */
export default function DiagramGate({ children }) {
  const { t } = useTranslation();
  const { isEntitled, requireEntitlement } = useEntitlement();
  if (isEntitled) return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('cutting.locked.title')}
      message={t('cutting.locked.message')}
      actionLabel={t('cutting.locked.action')}
      onAction={() => requireEntitlement()}
    />
  );
}
