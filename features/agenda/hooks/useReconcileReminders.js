import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { reconcileReminders } from '../services/reconcileReminders';

/** Returns reconcileReminders({ isForced }) in the current language. It shows its own errors. */
export default function useReconcileReminders() {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();
  const { showError } = useToast();
  return useCallback(
    (options) => reconcileReminders(services, { t, formatters, ...options }).catch(showError),
    [services, t, formatters, showError],
  );
}
