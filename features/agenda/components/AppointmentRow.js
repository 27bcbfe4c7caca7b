import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import ListRow from '../../../components/common/ListRow';
import { APPOINTMENT_STATUS_COLORS, APPOINTMENT_TYPE_COLORS } from '../../../constants/statuses';
import { getAppointmentStatus } from '../../../lib/agenda/appointments';

/** A ListRow that shows the appointment's type and, if it is done or overdue, its status. */
export default function AppointmentRow({ appointment, today, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getAppointmentStatus(appointment, today);
  return (
    <ListRow
      status={t(`common.appointmentTypes.${appointment.type}`)}
      statusColor={APPOINTMENT_TYPE_COLORS[appointment.type]}
      detail={
        status !== 'scheduled' && (
          <AppText variant="secondary" weight="medium" color={APPOINTMENT_STATUS_COLORS[status]}>
            {t(`agenda.statuses.${status}`)}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
      {...rowProps}
    />
  );
}
