import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import {
  fitLeadTime,
  formatLeadTime,
  getReminderDate,
  getReminderStatus,
  MAX_SCHEDULED_COUNT,
} from '../../../lib/agenda/reminders';
import { hasAppointments, updateAppointment } from '../../../repositories/appointments';
import { useNotificationState } from '../hooks/useReminders';

function ExactAlarmBanner({ style }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const [openSettings] = useAction(() => notifications.openExactAlarmSettings());
  return (
    <Banner
      tone="info"
      message={t('agenda.reminders.exactAlarms')}
      actionLabel={t('common.openSystemSettings')}
      style={style}
      onAction={openSettings}
    />
  );
}

function PassedReminderBanner({ appointment }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const leadMin = fitLeadTime(appointment);
  const [shortenLeadTime] = useAction(() =>
    database.runTransaction(updateAppointment, appointment.id, {
      leadMin: fitLeadTime(appointment),
    }),
  );
  return (
    <Banner
      tone="info"
      message={t('agenda.reminders.none', {
        lead: formatLeadTime(t, appointment.leadMin).toLowerCase(),
      })}
      actionLabel={t('agenda.reminders.shorten', {
        lead: formatLeadTime(t, leadMin).toLowerCase(),
      })}
      onAction={leadMin < appointment.leadMin ? shortenLeadTime : null}
    />
  );
}

/** Shows the reminder that the system holds for appointment, or why there is none and the fix. */
export function AppointmentReminder({ appointment }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { systemState, permissionFix, scheduleReminders } = useNotificationState();
  if (!systemState) return null;

  const date = getReminderDate(appointment);
  const values = {
    lead: formatLeadTime(t, appointment.leadMin),
    date: formatDate(date),
    time: formatTime(date),
  };
  switch (getReminderStatus(appointment, systemState)) {
    case 'scheduled':
      return (
        <>
          <AppText variant="secondary">{t('agenda.reminders.scheduled', values)}</AppText>
          {!systemState.isExact && <ExactAlarmBanner />}
        </>
      );
    case 'passed':
      return <PassedReminderBanner appointment={appointment} />;
    case 'denied':
      return <Banner message={t('agenda.reminders.denied')} {...permissionFix} />;
    case 'queued':
      return (
        <Banner
          tone="info"
          message={t('agenda.reminders.queued', { ...values, maxCount: MAX_SCHEDULED_COUNT })}
        />
      );
    default:
      return (
        <Banner
          message={t('agenda.reminders.missing')}
          actionLabel={t('agenda.reminders.schedule')}
          onAction={scheduleReminders}
        />
      );
  }
}

/** Names the system setting, if any, that stops or delays reminders, and links to it. */
export default function ReminderBanner() {
  const { t } = useTranslation();
  const { systemState, permissionFix } = useNotificationState();
  const { data: isAgendaInUse } = useQuery(hasAppointments);
  if (!systemState) return null;

  const { permission, isExact } = systemState;
  if (permission.status === 'granted') {
    return isAgendaInUse && !isExact && <ExactAlarmBanner style={styles.banner} />;
  }
  // Saving the first appointment will show the prompt.
  if (permission.canAskAgain && !isAgendaInUse) return null;
  return <Banner message={t('agenda.reminders.denied')} style={styles.banner} {...permissionFix} />;
}

const styles = StyleSheet.create({ banner: { margin: SPACING.sm } });
