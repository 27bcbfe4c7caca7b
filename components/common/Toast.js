import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { getErrorMessage, UserError } from '../../utils/UserError';
import Banner from './Banner';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 12000;
// The height of the header and two rows of controls, such as the Design screen's tabs and wall bar.
const TOP_CLEARANCE = 156;

/**
 * toast is { message } or { error }. It shows where no keyboard covers it. Touches pass through it,
 * except on the button that dismisses an error.
 */
export default function Toast({ toast, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const message = toast.error ? getErrorMessage(t, toast.error) : toast.message;

  useEffect(() => {
    if (toast.error && !(toast.error instanceof UserError)) console.warn(toast.error);
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(onDismiss, toast.error ? ERROR_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, message, onDismiss]);

  return (
    <Banner
      tone={toast.error ? 'error' : 'info'}
      message={message}
      actionLabel={t('common.ok')}
      onAction={toast.error ? onDismiss : undefined}
      isTouchTransparent
      style={[styles.toast, { top: insets.top + TOP_CLEARANCE }]}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    boxShadow: '0 4px 16px rgba(15, 23, 42, 0.2)',
  },
});
