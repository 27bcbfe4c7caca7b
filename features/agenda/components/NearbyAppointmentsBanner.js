import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useFormatters } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import { listNearbyAppointments } from '../../../repositories/appointments';

export default function NearbyAppointmentsBanner({ appointmentId, startsAt }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { data: appointments = [] } = useQuery(listNearbyAppointments, {
    id: appointmentId,
    startsAt,
  });
  if (appointments.length === 0) return null;

  const lines = appointments.map((other) =>
    [formatTime(other.startsAt), t(`common.appointmentTypes.${other.type}`), other.clientName].join(
      ' · ',
    ),
  );
  return <Banner message={[t('agenda.nearby'), ...lines].join('\n')} />;
}
