import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import ErrorBoundary from '../../../components/common/ErrorBoundary';
import InteractiveScene from './InteractiveScene';

function SceneFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('scene.failureTitle')}
      message={t('scene.failureMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

/**
 * The 3D view of design; it fills its parent. selection is { moduleId, partKey } or null, and
 * onSelect receives the same. onResizePart receives { widthMm } or { heightMm } when a handle of the
 * selected part is released. A GL failure replaces only this view with a message.
 */
export default function SceneView(props) {
  return (
    <ErrorBoundary FallbackComponent={SceneFailure}>
      <InteractiveScene {...props} />
    </ErrorBoundary>
  );
}
