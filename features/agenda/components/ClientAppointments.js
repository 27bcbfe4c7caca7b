import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import QueryResult from '../../../components/common/QueryResult';
import Section from '../../../components/common/Section';
import { useFormatters } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import useToday from '../../../hooks/useToday';
import { listClientAppointments } from '../../../repositories/appointments';
import AppointmentRow from './AppointmentRow';

const PAGE_SIZE = 10;

export default function ClientAppointments({ client: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // One extra row tells whether there is another page.
  const result = useQuery(listClientAppointments, { clientId: id, limit: rowCount + 1 });

  function renderRow(appointment) {
    const { startsAt, projectName } = appointment;
    return (
      <AppointmentRow
        key={appointment.id}
        appointment={appointment}
        today={today}
        title={formatDate(startsAt)}
        subtitle={[formatTime(startsAt), projectName].filter(Boolean).join(' · ')}
      />
    );
  }

  return (
    <Section title={t('agenda.appointments')}>
      <QueryResult result={result}>
        {(appointments) =>
          appointments.length > 0 && (
            <Card isList>{appointments.slice(0, rowCount).map(renderRow)}</Card>
          )
        }
      </QueryResult>
      {result.data?.length > rowCount && (
        <Button
          variant="secondary"
          label={t('agenda.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('agenda.add')}
        onPress={() => navigation.navigate('AppointmentForm', { client: { id, name } })}
      />
    </Section>
  );
}
