import { createContext, use, useCallback, useMemo, useState } from 'react';
import Toast from '../components/common/Toast';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const actions = useMemo(
    () => ({
      showMessage: (message) => setToast({ message }),
      showError: (error) => setToast({ error }),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

/** Returns showMessage(text) and showError(error). */
export function useToast() {
  return use(ToastContext);
}
