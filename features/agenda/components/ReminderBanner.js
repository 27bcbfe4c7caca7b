import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/common/Banner';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import useForeground from '../../../hooks/useForeground';
import useQuery from '../../../hooks/useQuery';
import { hasAppointments } from '../../../repositories/appointments';
import usePreference from '../hooks/usePreference';
import useRequestReminderPermission from '../hooks/useRequestReminderPermission';

/** Returns [permission, reloadPermission]. permission is null until it has been read. */
function useNotificationPermission() {
  const { notifications } = useServices();
  const { showError } = useToast();
  const [permission, setPermission] = useState(null);

  const reloadPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, showError);
  }, [notifications, showError]);
  useFocusEffect(reloadPermission);
  useForeground(reloadPermission);

  return [permission, reloadPermission];
}

function PermissionBanner({ status, onRequested }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const requestPermission = useRequestReminderPermission();
  const [openSystemSettings] = useAction(() => linking.openSystemSettings());
  // iOS lists no notification switch in Settings until the app has made its first request.
  const needsRequest = status === 'undetermined';
  return (
    <Banner
      message={t('agenda.reminders.denied')}
      actionLabel={t(needsRequest ? 'agenda.reminders.allow' : 'common.openSystemSettings')}
      style={styles.banner}
      onAction={needsRequest ? () => requestPermission().then(onRequested) : openSystemSettings}
    />
  );
}

function ExactAlarmBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const [openedAt, storeOpenedAt] = usePreference('agenda.exactAlarmSettingsOpenedAt');
  const [openSettings] = useAction(async () => {
    await notifications.openExactAlarmSettings();
    storeOpenedAt(new Date().toISOString());
  });

  if (!notifications.hasExactAlarmSetting || openedAt !== null) return null;
  return (
    <Banner
      tone="info"
      message={t('agenda.reminders.exactAlarms')}
      actionLabel={t('common.openSystemSettings')}
      style={styles.banner}
      onAction={openSettings}
    />
  );
}

/** Names the system setting, if any, that stops or delays reminders, and links to it. */
export default function ReminderBanner() {
  const [permission, reloadPermission] = useNotificationPermission();
  const { data: isAgendaInUse } = useQuery(hasAppointments);

  if (!permission) return null;
  if (permission.status === 'granted') return isAgendaInUse && <ExactAlarmBanner />;
  // Saving the first appointment will show the prompt.
  if (permission.canAskAgain && !isAgendaInUse) return null;
  return <PermissionBanner status={permission.status} onRequested={reloadPermission} />;
}

const styles = StyleSheet.create({ banner: { margin: SPACING.sm } });
