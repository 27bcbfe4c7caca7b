import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import useForeground from '../../../hooks/useForeground';
import { hasAppointments } from '../../../repositories/appointments';
import { createReminderReconciler } from '../services/createReminderReconciler';

const ReconcileRemindersContext = createContext(null);

/** Provides reconcileReminders({ isForced }) in the current language. It shows its own errors. */
export function RemindersProvider({ children }) {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();
  const { showError } = useToast();
  const [runReconciler] = useState(() => createReminderReconciler(services));
  const reconcileReminders = useCallback(
    (options) => runReconciler({ t, formatters, ...options }).catch(showError),
    [runReconciler, t, formatters, showError],
  );
  return (
    <ReconcileRemindersContext value={reconcileReminders}>{children}</ReconcileRemindersContext>
  );
}

/** Keeps reminders scheduled and opens a tapped one. Call it once, in a screen that stays mounted. */
export default function useReminders() {
  const navigation = useNavigation();
  const { database, notifications } = useServices();
  const reconcileReminders = use(ReconcileRemindersContext);

  // This runs at launch and after a change of language.
  useEffect(() => {
    reconcileReminders({ isForced: true });
  }, [reconcileReminders]);

  useForeground(() => reconcileReminders({ isForced: true }));

  useEffect(() => database.subscribe(reconcileReminders), [database, reconcileReminders]);

  // The number of scheduled reminders is limited, so each delivery lets one more be scheduled.
  useEffect(
    () => notifications.subscribeToDeliveries(reconcileReminders),
    [notifications, reconcileReminders],
  );

  useEffect(() => {
    const openAppointment = (appointmentId) =>
      navigation.navigate('Appointment', { appointmentId });
    return notifications.subscribeToTaps(openAppointment);
  }, [notifications, navigation]);
}

/**
 * Returns an action that schedules every reminder. It first shows the system's permission prompt,
 * if there are appointments and the prompt is needed and available.
 */
export function useEnableReminders() {
  const { database, notifications } = useServices();
  const reconcileReminders = use(ReconcileRemindersContext);
  const [enableReminders] = useAction(async () => {
    const { status, canAskAgain } = await notifications.getPermission();
    const needsPrompt =
      status !== 'granted' && canAskAgain && (await database.runQuery(hasAppointments));
    if (needsPrompt) await notifications.requestPermission();
    await reconcileReminders({ isForced: true });
  });
  return enableReminders;
}

/**
 * Reads the system's state. systemState is { permission, isExact, scheduledIds }, or null until it
 * has been read. permissionFix is the { actionLabel, onAction } that lets reminders be scheduled.
 */
export function useNotificationState() {
  const { t } = useTranslation();
  const { database, linking, notifications } = useServices();
  const { showError } = useToast();
  const [systemState, setSystemState] = useState(null);
  const enableReminders = useEnableReminders();
  const [openSystemSettings] = useAction(() => linking.openSystemSettings());

  const reloadState = useCallback(() => {
    Promise.all([
      notifications.getPermission(),
      notifications.canScheduleExactly(),
      notifications.listScheduledIds(),
    ]).then(
      ([permission, isExact, scheduledIds]) =>
        setSystemState({ permission, isExact, scheduledIds }),
      showError,
    );
  }, [notifications, showError]);

  // The reconciler commits the notification ids after it has changed what is scheduled.
  useFocusEffect(
    useCallback(() => {
      reloadState();
      return database.subscribe(reloadState);
    }, [database, reloadState]),
  );
  useForeground(reloadState);

  const scheduleReminders = () => enableReminders().then(reloadState);
  // iOS lists no notification switch in Settings until the app has made its first request.
  const permissionFix =
    systemState?.permission.status === 'undetermined'
      ? { actionLabel: t('agenda.reminders.allow'), onAction: scheduleReminders }
      : { actionLabel: t('common.openSystemSettings'), onAction: openSystemSettings };
  return { systemState, permissionFix, scheduleReminders };
}
