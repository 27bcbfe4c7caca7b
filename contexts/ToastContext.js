import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../components/common/Banner';
import { COLORS, SPACING } from '../constants/theme';
import { getErrorMessage, UserError } from '../utils/UserError';
import { useDoubleTapGuard } from './DoubleTapContext';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
const ERROR_DURATION_MS = 12000;
// The screen moves up when a toast closes, so a toast stays at least this long after any touch.
const MIN_IDLE_MS = 2500;

const ToastContext = createContext(null);

function useDismissalTimer({ durationMs, dismissToast }) {
  const { subscribeToTouches } = useDoubleTapGuard();

  useEffect(() => {
    const deadlineMs = Date.now() + durationMs;
    let timeoutId = setTimeout(dismissToast, durationMs);
    const unsubscribe = subscribeToTouches(() => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(dismissToast, Math.max(deadlineMs - Date.now(), MIN_IDLE_MS));
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [durationMs, dismissToast, subscribeToTouches]);
}

/** A row of its own above the screen: it covers no control, and moves none at the bottom. */
function Toast({ toast }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { error, onUndo, dismissToast } = toast;
  const message = error ? getErrorMessage(t, error) : toast.message;
  useDismissalTimer(toast);

  useEffect(() => {
    if (toast.error && !(toast.error instanceof UserError)) console.warn(toast.error);
    AccessibilityInfo.announceForAccessibility(message);
  }, [toast, message]);

  function runAction() {
    dismissToast();
    onUndo?.();
  }

  // The negative margin overlaps the padding that the screen's header leaves for the status bar.
  const insetStyle = { paddingTop: insets.top + SPACING.xs, marginBottom: -insets.top };
  return (
    <View testID="toast" style={[styles.toast, insetStyle]}>
      <Banner
        tone={error ? 'error' : 'info'}
        message={message}
        actionLabel={t(onUndo ? 'common.undo' : 'common.ok')}
        onAction={runAction}
      />
    </View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(() => {
    function showToast(content) {
      const dismissToast = () => setToast((current) => (current === newToast ? null : current));
      const newToast = { ...content, dismissToast };
      setToast(newToast);
      return dismissToast;
    }
    return {
      showMessage(message) {
        showToast({ message, durationMs: MESSAGE_DURATION_MS });
      },
      showError(error) {
        showToast({ error, durationMs: ERROR_DURATION_MS });
      },
      showUndoMessage: (message, onUndo) =>
        showToast({ message, onUndo, durationMs: UNDO_DURATION_MS }),
    };
  }, []);

  return (
    <ToastContext value={actions}>
      {toast && <Toast toast={toast} />}
      <View style={styles.screen}>{children}</View>
    </ToastContext>
  );
}

/**
 * Returns showMessage(text), showError(error) and showUndoMessage(text, onUndo), which returns the
 * function that dismisses it. An editor uses the last through useStepMessage.
 */
export function useToast() {
  return use(ToastContext);
}

const styles = StyleSheet.create({
  toast: { zIndex: 1, paddingHorizontal: SPACING.sm, backgroundColor: COLORS.navigation },
  screen: { flex: 1 },
});
