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
import { APPOINTMENT_STATUS_COLORS } from '../../../constants/statuses';
import { useFormatters } from '../../../contexts/SettingsContext';
import useToday from '../../../hooks/useToday';
import { getAppointmentStatus } from '../../../lib/agenda/appointments';
import NearbyAppointmentsBanner from './NearbyAppointmentsBanner';
import { AppointmentReminder } from './ReminderBanner';

function ScheduleCard({ appointment, status }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const { startsAt, address, city } = appointment;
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
      {status === 'scheduled' && <AppointmentReminder appointment={appointment} />}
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
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
