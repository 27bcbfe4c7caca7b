import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import ScrollBody from '../../../components/common/ScrollBody';
import ContactButtons from '../../../components/ContactButtons';
import { APPOINTMENT_STATUS_COLORS } from '../../../constants/appointmentColors';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useToday from '../../../hooks/useToday';
import { getAppointmentStatus } from '../../../lib/agenda/appointments';
import { formatLeadTime } from '../../../lib/agenda/leadTimes';
import DoneButton from './DoneButton';
import NearbyAppointmentsBanner from './NearbyAppointmentsBanner';

function ScheduleCard({ appointment: { startsAt, leadMin, address, city }, status }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const fullAddress = [address, city].filter(Boolean).join(' · ');
  return (
    <Card>
      <View style={styles.timeRow}>
        <AppText variant="total">{formatTime(startsAt)}</AppText>
        <AppText weight="medium" color={APPOINTMENT_STATUS_COLORS[status]}>
          {t(`agenda.statuses.${status}`)}
        </AppText>
      </View>
      <AppText>{upperFirst(formatLongDate(startsAt))}</AppText>
      {fullAddress !== '' && <AppText selectable>{fullAddress}</AppText>}
      {status === 'scheduled' && (
        <AppText variant="secondary">
          {t('agenda.fields.reminder')}: {formatLeadTime(t, leadMin)}
        </AppText>
      )}
    </Card>
  );
}

function ExactAlarmLink() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const [openSettings] = useAction(() => notifications.openExactAlarmSettings());
  if (!notifications.hasExactAlarmSetting) return null;
  return (
    <Card isList>
      <ListRow
        leading={<Icon name="alarm-outline" />}
        title={t('agenda.reminders.lateTitle')}
        subtitle={t('agenda.reminders.lateMessage')}
        onPress={openSettings}
      />
    </Card>
  );
}

export default function AppointmentDetails({ appointment }) {
  const navigation = useNavigation();
  const status = getAppointmentStatus(appointment, useToday());
  const { clientId, projectId, phone } = appointment;
  return (
    <ScrollBody>
      <ScheduleCard appointment={appointment} status={status} />
      {/* Away from the action bar, so that a double tap on "Mark as done" does not undo it. */}
      {status === 'done' && <DoneButton appointment={appointment} />}
      {status === 'scheduled' && (
        <NearbyAppointmentsBanner appointmentId={appointment.id} startsAt={appointment.startsAt} />
      )}
      <Card isList>
        <ListRow
          leading={<Icon name="person-outline" />}
          title={appointment.clientName}
          onPress={() => navigation.navigate('Client', { clientId })}
        />
        {projectId && (
          <ListRow
            leading={<Icon name="albums-outline" />}
            title={appointment.projectName}
            onPress={() => navigation.navigate('Project', { projectId })}
          />
        )}
      </Card>
      <ContactButtons phone={phone} />
      {status === 'scheduled' && <ExactAlarmLink />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
